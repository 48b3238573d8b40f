import { sql } from "kysely";

import type { PageMark } from "@/contract/pages";
import type { RemoteSession } from "@/contract/sessions";
import { deriveProgress } from "@/rules/status";
import { groupBy } from "@/server/collections";
import type { Database } from "@/server/db/tables";
import { toRemotePage } from "@/server/pages/remotePage";
import { deriveCaptureSets, listPageMarks } from "@/server/pages/sessionCaptures";

import type { SessionRoster } from "./sessionRosters";

// Parsing and formatting thousands of dates in Node would take a sixth of the request's time.
const CAPTURED_AT_ISO = sql<string>`to_char(captured_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

function listCaptures(db: Database, sessionIds: readonly string[]) {
  return db
    .selectFrom("captures")
    .select(["id", "sessionId", "studentId", "supersedes"])
    .select(["pageNo", "sha256", "flags", "paperCodeRead", "bookletId"])
    .select(CAPTURED_AT_ISO.as("capturedAt"))
    .where("sessionId", "in", sessionIds)
    .orderBy("pageNo")
    .orderBy("receivedAt")
    .orderBy("id")
    .execute();
}

function buildRemoteSession(
  roster: SessionRoster,
  captures: Awaited<ReturnType<typeof listCaptures>>,
  marks: readonly { captureId: string; mark: PageMark }[],
): RemoteSession {
  const { inactiveIds, checkedIds } = deriveCaptureSets(captures, marks);
  const activeCaptures = captures.filter(({ id }) => !inactiveIds.has(id));
  const capturesByStudent = groupBy(activeCaptures, ({ studentId }) => studentId);
  const absenceMarksByStudent = groupBy(roster.absenceMarks, ({ studentId }) => studentId);

  const students = roster.students.map((student) => {
    const pages = (capturesByStudent.get(student.id) ?? []).map((capture) =>
      toRemotePage(capture, checkedIds.has(capture.id)),
    );
    const absenceMarks = (absenceMarksByStudent.get(student.id) ?? []).map(
      ({ id, knownCaptureIds, isWithdrawn }) => ({ id, knownCaptureIds, isWithdrawn }),
    );
    const currentMarks = absenceMarks.filter(({ isWithdrawn }) => !isWithdrawn);
    const { status } = deriveProgress(roster.pageCount, pages, currentMarks);
    return { ...student, status, pages, absenceMarks };
  });

  const { examId, title, paperCode, pageCount } = roster;
  return {
    id: roster.id,
    revision: roster.revision,
    dueAt: roster.dueAt.toISOString(),
    updatedAt: roster.updatedAt.toISOString(),
    isClosed: roster.closedAt !== null,
    classGroup: { id: roster.classId, name: roster.className },
    exam: { id: examId, title, paperCode, pageCount },
    students,
    inactiveCaptureIds: [...inactiveIds].sort(),
    otherClasses: roster.otherClasses,
  };
}

/** Adds pages and statuses to `rosters` with two queries, however many sessions there are. */
export async function loadRemoteSessions(
  db: Database,
  rosters: readonly SessionRoster[],
): Promise<RemoteSession[]> {
  if (rosters.length === 0) return [];

  const sessionIds = rosters.map(({ id }) => id);
  const captures = await listCaptures(db, sessionIds);
  const marks = await listPageMarks(db, sessionIds);

  const capturesBySession = groupBy(captures, ({ sessionId }) => sessionId);
  const marksBySession = groupBy(marks, ({ sessionId }) => sessionId);
  return rosters.map((roster) =>
    buildRemoteSession(
      roster,
      capturesBySession.get(roster.id) ?? [],
      marksBySession.get(roster.id) ?? [],
    ),
  );
}
