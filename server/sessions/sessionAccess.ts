import { sql } from "kysely";
import { z } from "zod";

import type { RefusalCode } from "@/contract/refusals";
import type { Database } from "@/server/db/tables";
import { RefusalError } from "@/server/http/errors";

const idSchema = z.guid().toLowerCase();
export const sessionParamsSchema = z.object({ sessionId: idSchema });
export const studentParamsSchema = sessionParamsSchema.extend({ studentId: idSchema });

/** Archiving a class or an exam also archives its sessions. */
export const IS_ARCHIVED = sql<boolean>`(coalesce(sessions.archived_at, classes.archived_at, exams.archived_at) is not null)`;

/** Every query of the API reaches sessions through this join. */
export function selectAssignedSessions(db: Database, userId: string) {
  return db
    .selectFrom("sessionTeachers")
    .innerJoin("sessions", "sessions.id", "sessionTeachers.sessionId")
    .innerJoin("classes", "classes.id", "sessions.classId")
    .innerJoin("exams", "exams.id", "sessions.examId")
    .where("sessionTeachers.userId", "=", userId);
}

export interface SessionAccess {
  pageCount: number;
  /** Why a new write is refused, or null. A repeat of a stored write still succeeds. */
  writeRefusal: RefusalCode | null;
}

/**
 * Throws unless the session is assigned to `userId` and `studentId`, if given, belongs to its
 * class. An unknown session gets the same refusal as another teacher's.
 */
export async function authorizeSession(
  db: Database,
  userId: string,
  { sessionId, studentId }: { sessionId: string; studentId?: string },
): Promise<SessionAccess> {
  const row = await selectAssignedSessions(db, userId)
    .leftJoin("students", (join) =>
      join
        .onRef("students.classId", "=", "sessions.classId")
        .on("students.id", "=", studentId ?? null),
    )
    .where("sessions.id", "=", sessionId)
    .select([
      "exams.pageCount",
      "sessions.closedAt",
      IS_ARCHIVED.as("isArchived"),
      "students.id as studentId",
      "students.archivedAt as studentArchivedAt",
    ])
    .executeTakeFirst();
  if (!row) throw new RefusalError("session_not_assigned");
  if (studentId !== undefined && row.studentId === null)
    throw new RefusalError("student_not_in_class");

  let writeRefusal: RefusalCode | null = null;
  if (row.closedAt !== null || row.isArchived) writeRefusal = "session_closed";
  else if (row.studentArchivedAt !== null) writeRefusal = "student_not_in_class";
  return { pageCount: row.pageCount, writeRefusal };
}
