import { z } from "zod";

import type { Database } from "@/server/db/tables";
import { createTextSchema, personNameSchema, staffEmailSchema } from "@/server/office/fields";
import { applyChange, type Change, type Office } from "@/server/office/office";

export const AUDIT_PAGE_SIZE = 100;

/** Returns the name that `Intl` uses for the zone, or null if it does not know the zone. */
function resolveTimeZone(timeZone: string): string | null {
  try {
    return new Intl.DateTimeFormat("en", { timeZone }).resolvedOptions().timeZone;
  } catch {
    return null;
  }
}

const TIME_ZONE_MESSAGE = "Choose a time zone, such as Europe/London.";

export const schoolSchema = z.object({
  name: createTextSchema("The school’s name is missing."),
  timeZone: z
    .string(TIME_ZONE_MESSAGE)
    .transform(resolveTimeZone)
    .pipe(z.string(TIME_ZONE_MESSAGE)),
});

export const newSchoolSchema = schoolSchema.extend({
  adminName: personNameSchema,
  adminEmail: staffEmailSchema,
});

/** Creates a school and its first administrator. Rejects if `adminEmail` already has an account. */
export function createSchool(
  db: Database,
  input: z.infer<typeof newSchoolSchema>,
): Promise<{ schoolId: string; userId: string }> {
  const { name, timeZone, adminName, adminEmail } = input;
  return db.transaction().execute(async (transaction) => {
    const { id: schoolId } = await transaction
      .insertInto("schools")
      .values({ name, timeZone })
      .returning("id")
      .executeTakeFirstOrThrow();
    const { id: userId } = await transaction
      .insertInto("users")
      .values({ schoolId, email: adminEmail, displayName: adminName, isAdministrator: true })
      .onConflict((conflict) => conflict.column("email").doNothing())
      .returning("id")
      .executeTakeFirstOrThrow(
        () => new Error(`${adminEmail} already has an account. No school was created.`),
      );
    const summary = `Created ${name}, with ${adminName} as its administrator.`;
    await transaction
      .insertInto("auditLog")
      .values({ schoolId, action: "school.create", summary })
      .execute();
    return { schoolId, userId };
  });
}

export function updateSchool(office: Office, input: z.infer<typeof schoolSchema>): Promise<Change> {
  return applyChange(office, async ({ db, schoolId }) => {
    await db.updateTable("schools").set(input).where("id", "=", schoolId).execute();
    return {
      action: "school.update",
      summary: `Saved the school as ${input.name}, in the time zone ${input.timeZone}.`,
    };
  });
}

/** Newest first. `beforeId` is the id of the last entry of the previous page. */
export async function listAuditEntries({ db, schoolId }: Office, beforeId?: string) {
  let query = db
    .selectFrom("auditLog")
    .leftJoin("users", "users.id", "auditLog.actorId")
    .select([
      "auditLog.id",
      "auditLog.summary",
      "auditLog.createdAt",
      "users.displayName as actorName",
    ])
    .where("auditLog.schoolId", "=", schoolId);
  if (beforeId !== undefined) query = query.where("auditLog.id", "<", beforeId);

  const rows = await query
    .orderBy("auditLog.id", "desc")
    .limit(AUDIT_PAGE_SIZE + 1)
    .execute();
  return { entries: rows.slice(0, AUDIT_PAGE_SIZE), hasMore: rows.length > AUDIT_PAGE_SIZE };
}

export type AuditPage = Awaited<ReturnType<typeof listAuditEntries>>;
