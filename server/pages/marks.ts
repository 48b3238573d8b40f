import { sql } from "kysely";

import type { AbsenceUpdate, PageMark } from "@/contract/pages";
import type { Database } from "@/server/db/tables";

export interface NewPageMark {
  sessionId: string;
  captureId: string;
  mark: PageMark;
  markedBy: string;
}

export interface NewAbsenceMark extends AbsenceUpdate {
  id: string;
  sessionId: string;
  studentId: string;
  markedBy: string;
}

export async function savePageMark(db: Database, pageMark: NewPageMark): Promise<void> {
  await db
    .insertInto("pageMarks")
    .values(pageMark)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function isPageMarkSaved(
  db: Database,
  { sessionId, captureId, mark }: NewPageMark,
): Promise<boolean> {
  const saved = await db
    .selectFrom("pageMarks")
    .select("mark")
    .where((eb) => eb.and({ sessionId, captureId, mark }))
    .executeTakeFirst();
  return saved !== undefined;
}

/** Withdrawal is permanent, so the order of a mark and its withdrawal does not matter. */
export async function saveAbsenceMark(db: Database, absenceMark: NewAbsenceMark): Promise<void> {
  await db
    .insertInto("absenceMarks")
    .values(absenceMark)
    .onConflict((conflict) =>
      conflict
        .columns(["sessionId", "studentId", "id"])
        .doUpdateSet({ isWithdrawn: sql`absence_marks.is_withdrawn or excluded.is_withdrawn` }),
    )
    .execute();
}

/** Whether `saveAbsenceMark` would change nothing. */
export async function isAbsenceMarkSaved(
  db: Database,
  { id, sessionId, studentId, isWithdrawn }: NewAbsenceMark,
): Promise<boolean> {
  const saved = await db
    .selectFrom("absenceMarks")
    .select("isWithdrawn")
    .where((eb) => eb.and({ id, sessionId, studentId }))
    .executeTakeFirst();
  return saved !== undefined && (saved.isWithdrawn || !isWithdrawn);
}
