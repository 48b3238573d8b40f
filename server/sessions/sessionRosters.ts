import { createHash } from "node:crypto";

import { sql } from "kysely";
import { jsonArrayFrom } from "kysely/helpers/postgres";

import type { Database } from "@/server/db/tables";

import { IS_ARCHIVED, selectAssignedSessions } from "./sessionAccess";

/** One query for everything about a teacher's sessions except their pages, which it only counts. */
function querySessionRosters(db: Database, userId: string, sessionId?: string) {
  let query = selectAssignedSessions(db, [userId]).where(IS_ARCHIVED, "is", false);
  if (sessionId !== undefined) query = query.where("sessions.id", "=", sessionId);

  return query
    .select((eb) => [
      "sessions.id",
      "sessions.dueAt",
      "sessions.updatedAt",
      "sessions.closedAt",
      "sessions.classId",
      "classes.name as className",
      "sessions.examId",
      "exams.title",
      "exams.paperCode",
      "exams.pageCount",
      jsonArrayFrom(
        eb
          .selectFrom("students")
          .leftJoin("booklets", (join) =>
            join
              .onRef("booklets.studentId", "=", "students.id")
              .onRef("booklets.sessionId", "=", "sessions.id"),
          )
          .select([
            "students.id",
            "students.rosterNo",
            "students.displayName",
            "booklets.id as bookletId",
          ])
          .whereRef("students.classId", "=", "sessions.classId")
          .where("students.archivedAt", "is", null)
          .orderBy("students.rosterNo")
          .orderBy("students.id"),
      ).as("students"),
      jsonArrayFrom(
        eb
          .selectFrom("absenceMarks")
          .select(["absenceMarks.id", "studentId", "knownCaptureIds", "isWithdrawn"])
          .whereRef("absenceMarks.sessionId", "=", "sessions.id")
          .orderBy("absenceMarks.id"),
      ).as("absenceMarks"),
      jsonArrayFrom(
        eb
          .selectFrom("sessions as otherSession")
          .innerJoin("classes as otherClass", "otherClass.id", "otherSession.classId")
          .innerJoin("booklets", "booklets.sessionId", "otherSession.id")
          .select([
            "otherClass.name as className",
            sql<string[]>`array_agg(booklets.id order by booklets.id)`.as("bookletIds"),
          ])
          .whereRef("otherSession.examId", "=", "sessions.examId")
          .whereRef("otherSession.id", "<>", "sessions.id")
          .groupBy("otherClass.id")
          .orderBy("otherClass.id"),
      ).as("otherClasses"),
      eb
        .selectFrom("captures")
        .select(eb.fn.countAll().as("rowCount"))
        .whereRef("captures.sessionId", "=", "sessions.id")
        .as("captureCount"),
      eb
        .selectFrom("pageMarks")
        .select(eb.fn.countAll().as("rowCount"))
        .whereRef("pageMarks.sessionId", "=", "sessions.id")
        .as("pageMarkCount"),
    ])
    .orderBy("sessions.dueAt")
    .orderBy("sessions.id")
    .execute();
}

export function computeRevision(value: unknown): string {
  return createHash("sha256").update(JSON.stringify(value)).digest("base64url").slice(0, 16);
}

/**
 * Captures and page marks are insert-only, so their counts identify their content. No writer has
 * to bump a revision, and an unchanged session loads no page.
 */
export async function listSessionRosters(db: Database, userId: string, sessionId?: string) {
  const rows = await querySessionRosters(db, userId, sessionId);
  return rows.map((row) => ({ ...row, revision: computeRevision(row) }));
}

export type SessionRoster = Awaited<ReturnType<typeof listSessionRosters>>[number];
