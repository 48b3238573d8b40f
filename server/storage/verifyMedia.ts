import { createHash } from "node:crypto";

import type { Database } from "@/server/db/tables";

import { type MediaStorage, MissingObjectError } from "./mediaStorage";

const BATCH_SIZE = 1000;
const READ_CONCURRENCY = 16;
const NIL_UUID = "00000000-0000-0000-0000-000000000000";

/** A row that points at a stored object. */
export interface MediaReference {
  table: "captures" | "exams";
  id: string;
  storageKey: string;
  /** Null if the row records no hash. */
  sha256: string | null;
}

export interface MediaCheck extends MediaReference {
  result: "intact" | "missing" | "corrupt";
}

/** Pages through the tables by id, so that memory use does not grow with them. */
export async function* listMediaReferences(db: Database): AsyncIterable<MediaReference[]> {
  const queries = {
    captures: db.selectFrom("captures").select(["id", "storageKey", "sha256"]),
    exams: db
      .selectFrom("exams")
      .select((eb) => [
        "id",
        eb.ref("sourcePdfKey").$notNull().as("storageKey"),
        eb.lit(null).as("sha256"),
      ])
      .where("sourcePdfKey", "is not", null),
  };

  for (const table of ["captures", "exams"] as const) {
    let lastId: string | undefined;
    do {
      const rows = await db
        .selectFrom(queries[table].$castTo<Omit<MediaReference, "table">>().as("reference"))
        .selectAll()
        .where("id", lastId === undefined ? ">=" : ">", lastId ?? NIL_UUID)
        .orderBy("id")
        .limit(BATCH_SIZE)
        .execute();
      yield rows.map((row) => ({ ...row, table }));
      lastId = rows.at(-1)?.id;
    } while (lastId !== undefined);
  }
}

async function checkReference(
  storage: MediaStorage,
  reference: MediaReference,
): Promise<MediaCheck> {
  try {
    const sha256 = createHash("sha256")
      .update(await storage.read(reference.storageKey))
      .digest("hex");
    const isIntact = reference.sha256 === null || reference.sha256 === sha256;
    return { ...reference, result: isIntact ? "intact" : "corrupt" };
  } catch (error) {
    if (error instanceof MissingObjectError) return { ...reference, result: "missing" };
    throw error;
  }
}

/** Reads the stored bytes of every row and compares them with the row's hash. */
export async function* verifyMedia(db: Database, storage: MediaStorage): AsyncIterable<MediaCheck> {
  for await (const references of listMediaReferences(db)) {
    for (let index = 0; index < references.length; index += READ_CONCURRENCY) {
      const group = references.slice(index, index + READ_CONCURRENCY);
      yield* await Promise.all(group.map((reference) => checkReference(storage, reference)));
    }
  }
}
