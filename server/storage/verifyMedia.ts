import { createHash } from "node:crypto";

import type { NotNull } from "kysely";

import type { Database } from "@/server/db/tables";

import { type MediaStorage, MissingObjectError } from "./mediaStorage";

/** Also the number of objects read at once. */
const BATCH_SIZE = 32;

export type ObjectState = "intact" | "missing" | "corrupt";

export interface MediaCheck {
  table: "captures" | "exams";
  id: string;
  storageKey: string;
  state: ObjectState;
}

/** Without `expectedSha256`, any readable object is intact. */
export async function checkObject(
  storage: MediaStorage,
  key: string,
  expectedSha256?: string,
): Promise<ObjectState> {
  try {
    const sha256 = createHash("sha256")
      .update(await storage.read(key))
      .digest("hex");
    return expectedSha256 === undefined || expectedSha256 === sha256 ? "intact" : "corrupt";
  } catch (error) {
    if (error instanceof MissingObjectError) return "missing";
    throw error;
  }
}

async function* verifyCaptures(db: Database, storage: MediaStorage): AsyncIterable<MediaCheck> {
  const query = db
    .selectFrom("captures")
    .select(["id", "storageKey", "sha256"])
    .orderBy("id")
    .limit(BATCH_SIZE);

  let rows = await query.execute();
  while (rows.length > 0) {
    yield* await Promise.all(
      rows.map(async ({ id, storageKey, sha256 }): Promise<MediaCheck> => {
        const state = await checkObject(storage, storageKey, sha256);
        return { table: "captures", id, storageKey, state };
      }),
    );
    rows = await query.where("id", ">", rows[rows.length - 1].id).execute();
  }
}

async function* verifyExamPapers(db: Database, storage: MediaStorage): AsyncIterable<MediaCheck> {
  const rows = await db
    .selectFrom("exams")
    .select(["id", "sourcePdfKey as storageKey"])
    .where("sourcePdfKey", "is not", null)
    .$narrowType<{ storageKey: NotNull }>()
    .execute();
  for (const { id, storageKey } of rows) {
    yield { table: "exams", id, storageKey, state: await checkObject(storage, storageKey) };
  }
}

/** Reads the stored bytes of every row that has any. */
export async function* verifyMedia(db: Database, storage: MediaStorage): AsyncIterable<MediaCheck> {
  yield* verifyCaptures(db, storage);
  yield* verifyExamPapers(db, storage);
}
