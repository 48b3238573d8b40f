import type { Student } from "@/server/office/classes/studentStore";
import type { Office } from "@/server/office/office";
import { generateCode } from "@/server/office/randomCode";

/** 40 bits. The longest marker then still fits a version 2 QR code. */
const BOOKLET_ID_LENGTH = 8;

export type StaleBooklet = Awaited<ReturnType<typeof listStaleBooklets>>[number];

/** Returns booklet ids by student id. A student keeps their id, so a reprint matches the original. */
export async function assignBookletIds(
  { db, schoolId }: Office,
  sessionId: string,
  students: readonly Student[],
): Promise<Map<string, string>> {
  // An insert that collides with an existing id is skipped, and retried by the next iteration.
  while (true) {
    const booklets = await db
      .selectFrom("booklets")
      .select(["id", "studentId"])
      .where((eb) => eb.and({ schoolId, sessionId }))
      .execute();
    const bookletIds = new Map(booklets.map(({ id, studentId }) => [studentId, id]));
    const newBooklets = students
      .filter(({ id }) => !bookletIds.has(id))
      .map(({ id: studentId }) => ({
        id: generateCode(BOOKLET_ID_LENGTH),
        schoolId,
        sessionId,
        studentId,
      }));
    if (newBooklets.length === 0) return bookletIds;
    await db
      .insertInto("booklets")
      .values(newBooklets)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}

export async function recordPrintedRosterNos(
  { db, schoolId }: Office,
  sessionId: string,
  students: readonly Student[],
): Promise<void> {
  const studentIds = students.map(({ id }) => id);
  await db
    .updateTable("booklets")
    .from("students")
    .set((eb) => ({ printedRosterNo: eb.ref("students.rosterNo") }))
    .whereRef("students.id", "=", "booklets.studentId")
    .where("booklets.schoolId", "=", schoolId)
    .where("sessionId", "=", sessionId)
    .where("studentId", "in", studentIds)
    .execute();
}

/** Returns the booklets whose student has been renumbered since they were printed. */
export function listStaleBooklets({ db, schoolId }: Office, sessionId: string) {
  return db
    .selectFrom("booklets")
    .innerJoin("students", "students.id", "booklets.studentId")
    .select(["studentId", "displayName", "rosterNo", "printedRosterNo"])
    .where("booklets.schoolId", "=", schoolId)
    .where("sessionId", "=", sessionId)
    .where("students.archivedAt", "is", null)
    .whereRef("printedRosterNo", "<>", "rosterNo")
    .orderBy("rosterNo")
    .execute();
}
