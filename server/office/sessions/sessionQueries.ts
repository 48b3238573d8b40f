import { sql } from "kysely";
import { jsonArrayFrom } from "kysely/helpers/postgres";

import { createNotFoundError, type Office, ROW_COUNT } from "@/server/office/office";
import { IS_ARCHIVED } from "@/server/sessions/sessionAccess";

export const SESSION_STATES = ["open", "closed", "archived"] as const;
export type SessionState = (typeof SESSION_STATES)[number];
export const SESSIONS_PER_PAGE = 36;

export interface SessionFilter {
  state: SessionState;
  search: string;
  /** From 1. */
  page: number;
}

export type Session = Awaited<ReturnType<typeof getSession>>;

const STATE = sql<SessionState>`case when ${IS_ARCHIVED} then 'archived' when sessions.closed_at is not null then 'closed' else 'open' end`;

function joinSessions({ db, schoolId }: Office, search = "") {
  const searchText = sql`lower(concat_ws(' ', classes.name, exams.title, exams.paper_code))`;
  return db
    .selectFrom("sessions")
    .innerJoin("classes", "classes.id", "sessions.classId")
    .innerJoin("exams", "exams.id", "sessions.examId")
    .where("sessions.schoolId", "=", schoolId)
    .where((eb) =>
      eb.and(
        search
          .split(" ")
          .filter(Boolean)
          .map((word) => sql<boolean>`strpos(${searchText}, lower(${word})) > 0`),
      ),
    );
}

function selectSessions(office: Office, search?: string) {
  return joinSessions(office, search).select((eb) => [
    "sessions.id",
    "sessions.classId",
    "sessions.examId",
    "sessions.dueAt",
    "sessions.archivedAt",
    STATE.as("state"),
    "classes.name as className",
    "classes.archivedAt as classArchivedAt",
    "exams.title as examTitle",
    "exams.archivedAt as examArchivedAt",
    "exams.paperCode",
    "exams.pageCount",
    jsonArrayFrom(
      eb
        .selectFrom("sessionTeachers")
        .innerJoin("users", "users.id", "sessionTeachers.userId")
        .select([
          "users.id",
          "users.displayName",
          sql<boolean>`users.is_teacher and users.disabled_at is null`.as("canSignIn"),
        ])
        .whereRef("sessionTeachers.sessionId", "=", "sessions.id")
        .orderBy("users.displayName"),
    ).as("teachers"),
  ]);
}

export function getSession(office: Office, sessionId: string) {
  return selectSessions(office)
    .where("sessions.id", "=", sessionId)
    .executeTakeFirstOrThrow(createNotFoundError);
}

export function listExamSessions(office: Office, examId: string): Promise<Session[]> {
  return selectSessions(office)
    .where("sessions.examId", "=", examId)
    .orderBy("sessions.dueAt")
    .execute();
}

/** Open sessions are ordered by what is due first, and the others by what was due last. */
export function listSessions(
  office: Office,
  { state, search, page }: SessionFilter,
): Promise<Session[]> {
  return selectSessions(office, search)
    .where(STATE, "=", state)
    .orderBy("sessions.dueAt", state === "open" ? "asc" : "desc")
    .orderBy("classes.name")
    .orderBy("sessions.id")
    .limit(SESSIONS_PER_PAGE)
    .offset((page - 1) * SESSIONS_PER_PAGE)
    .execute();
}

export async function countSessions(
  office: Office,
  search: string,
): Promise<Record<SessionState, number>> {
  const rows = await joinSessions(office, search)
    .select([STATE.as("state"), ROW_COUNT])
    .groupBy("state")
    .execute();
  const counts = { open: 0, closed: 0, archived: 0 };
  for (const { state, rowCount } of rows) counts[state] = rowCount;
  return counts;
}

export function describeSession({
  className,
  examTitle,
}: Pick<Session, "className" | "examTitle">): string {
  return `${examTitle} for ${className}`;
}
