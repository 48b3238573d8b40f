import { sql } from "kysely";

import { type Account, selectAccounts } from "@/server/auth/tokens";
import type { Database } from "@/server/db/tables";
import { RefusalError } from "@/server/http/errors";
import type { MediaStorage } from "@/server/storage/mediaStorage";

/**
 * One request by a signed-in administrator.
 * Every query filters on `schoolId`, or on an id loaded with it.
 */
export interface Office extends Account {
  db: Database;
  storage: MediaStorage;
  csrfToken: string;
}

export interface Change {
  /** For example "class.archive". */
  action: string;
  /** A sentence for the activity log, which also confirms the change to the user. */
  summary: string;
}

/** pg returns `count(*)`, a bigint, as a string. */
export const ROW_COUNT = sql<number>`count(*)::int`.as("rowCount");

/** Another school's row gets the same response as one that does not exist. */
export function createNotFoundError(): RefusalError {
  return new RefusalError("not_found");
}

export async function recordActivity(
  { db, schoolId, userId }: Office,
  { action, summary }: Change,
): Promise<void> {
  await db.insertInto("auditLog").values({ schoolId, actorId: userId, action, summary }).execute();
}

/**
 * Runs `makeChange` and writes its audit entry in one transaction. A school's changes run one at a
 * time, so a check inside `makeChange` still holds at commit. The lock does not block uploads.
 */
export function applyChange<Result extends Change>(
  office: Office,
  makeChange: (office: Office) => Promise<Result>,
): Promise<Result> {
  const { schoolId, userId } = office;
  return office.db.transaction().execute(async (db) => {
    await db
      .selectFrom("schools")
      .select("id")
      .where("id", "=", schoolId)
      .forNoKeyUpdate()
      .execute();

    // Stops two administrators from disabling each other at the same moment.
    const actor = await selectAccounts(db, "office")
      .where("users.id", "=", userId)
      .executeTakeFirst();
    if (!actor) throw new RefusalError("unauthenticated");

    const change = await makeChange({ ...office, db });
    await recordActivity({ ...office, db }, change);
    return change;
  });
}
