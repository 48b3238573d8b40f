import { sql } from "kysely";
import { z } from "zod";

import type { RefusalCode } from "@/contract/refusals";
import { batchQuery } from "@/server/db/batchQuery";
import type { Database } from "@/server/db/tables";
import { RefusalError } from "@/server/http/errors";

const idSchema = z.guid().toLowerCase();
export const sessionParamsSchema = z.object({ sessionId: idSchema });
export const studentParamsSchema = sessionParamsSchema.extend({ studentId: idSchema });

/** Archiving a class or an exam also archives its sessions. */
export const IS_ARCHIVED = sql<boolean>`(coalesce(sessions.archived_at, classes.archived_at, exams.archived_at) is not null)`;

/** Every query of the API reaches sessions through this join. */
export function selectAssignedSessions(db: Database, userIds: readonly string[]) {
  return db
    .selectFrom("sessionTeachers")
    .innerJoin("sessions", "sessions.id", "sessionTeachers.sessionId")
    .innerJoin("classes", "classes.id", "sessions.classId")
    .innerJoin("exams", "exams.id", "sessions.examId")
    .where("sessionTeachers.userId", "in", userIds);
}

export interface SessionAccess {
  pageCount: number;
  /** Why a new write is refused, or null. A repeat of a stored write still succeeds. */
  writeRefusal: RefusalCode | null;
}

interface AccessRequest {
  userId: string;
  sessionId: string;
  studentId?: string;
}

/** Returns the assigned session and its student for each request, in order, where they exist. */
async function findTargets(db: Database, requests: readonly AccessRequest[]) {
  const userIds = requests.map(({ userId }) => userId);
  const sessionIds = requests.map(({ sessionId }) => sessionId);
  const studentIds = requests.map(({ studentId }) => studentId ?? null);
  const rows = await selectAssignedSessions(db, userIds)
    .leftJoin("students", (join) =>
      join.onRef("students.classId", "=", "sessions.classId").on("students.id", "in", studentIds),
    )
    .where("sessions.id", "in", sessionIds)
    .select([
      "sessionTeachers.userId",
      "sessionTeachers.sessionId",
      "exams.pageCount",
      "sessions.closedAt",
      IS_ARCHIVED.as("isArchived"),
      "students.id as studentId",
      "students.archivedAt as studentArchivedAt",
    ])
    .execute();

  return requests.map(({ userId, sessionId, studentId }) => {
    const ownRows = rows.filter((row) => row.userId === userId && row.sessionId === sessionId);
    return { session: ownRows.at(0), student: ownRows.find((row) => row.studentId === studentId) };
  });
}

export function createSessionAuthorizer(db: Database) {
  const findTarget = batchQuery((requests: readonly AccessRequest[]) => findTargets(db, requests));

  /**
   * Throws unless the session is assigned to `userId` and `studentId`, if given, belongs to its
   * class. An unknown session gets the same refusal as another teacher's.
   */
  return async function authorizeSession(
    userId: string,
    { sessionId, studentId }: Omit<AccessRequest, "userId">,
  ): Promise<SessionAccess> {
    const { session, student } = await findTarget({ userId, sessionId, studentId });
    if (!session) throw new RefusalError("session_not_assigned");
    if (studentId !== undefined && !student) throw new RefusalError("student_not_in_class");

    let writeRefusal: RefusalCode | null = null;
    if (session.closedAt !== null || session.isArchived) writeRefusal = "session_closed";
    else if (student?.studentArchivedAt) writeRefusal = "student_not_in_class";
    return { pageCount: session.pageCount, writeRefusal };
  };
}
