import { deriveProgress, isExtraSheet } from "@/rules/status";
import { groupBy } from "@/server/collections";
import { createNotFoundError, type Office } from "@/server/office/office";
import { listStaleBooklets } from "@/server/office/printing/bookletStore";
import type { Session } from "@/server/office/sessions/sessionQueries";
import {
  deriveCaptureSets,
  listPageMarks,
  listSessionCaptures,
  type SessionCapture,
} from "@/server/pages/sessionCaptures";

import { countTotals, type Script, type ScriptCapture } from "./script";

export interface StoredScript extends Script<SessionCapture> {
  /** The roster number on the student's booklet, if that is no longer their number. */
  staleRosterNo: number | null;
}
type Rosters = Awaited<ReturnType<typeof loadRosters>>;

async function loadRosters({ db, schoolId }: Office, sessions: readonly Session[]) {
  const students = await db
    .selectFrom("students")
    .select(["id", "classId", "rosterNo", "displayName", "externalId", "archivedAt"])
    .where("schoolId", "=", schoolId)
    .where(
      "classId",
      "in",
      sessions.map(({ classId }) => classId),
    )
    .orderBy("archivedAt", (order) => order.asc().nullsFirst())
    .orderBy("rosterNo")
    .execute();
  const absenceMarks = await db
    .selectFrom("absenceMarks")
    .select(["id", "sessionId", "studentId", "knownCaptureIds"])
    .where(
      "sessionId",
      "in",
      sessions.map(({ id }) => id),
    )
    .where("isWithdrawn", "is", false)
    .execute();
  return {
    studentsByClass: groupBy(students, ({ classId }) => classId),
    absenceMarksByScript: groupBy(
      absenceMarks,
      ({ sessionId, studentId }) => `${sessionId} ${studentId}`,
    ),
  };
}

/** A removed student is included only if they have captures, so that no page becomes unreachable. */
function buildScripts<Capture extends ScriptCapture>(
  session: Session,
  rosters: Rosters,
  sessionCaptures: readonly Capture[],
): Script<Capture>[] {
  const capturesByStudent = groupBy(sessionCaptures, ({ studentId }) => studentId);
  return (rosters.studentsByClass.get(session.classId) ?? [])
    .filter(({ id, archivedAt }) => !archivedAt || capturesByStudent.has(id))
    .map((student) => {
      const captures = capturesByStudent.get(student.id) ?? [];
      const pages = captures
        .filter(({ isActive }) => isActive)
        .sort((a, b) => a.pageNo - b.pageNo || Number(isExtraSheet(a)) - Number(isExtraSheet(b)));
      const absenceMarks = rosters.absenceMarksByScript.get(`${session.id} ${student.id}`) ?? [];
      return {
        student,
        pages,
        captures,
        absenceMarks,
        progress: deriveProgress(session.pageCount, pages, absenceMarks),
      };
    });
}

/** By roster number, with removed students last. */
export async function listScripts(office: Office, session: Session): Promise<StoredScript[]> {
  const scripts = buildScripts(
    session,
    await loadRosters(office, [session]),
    await listSessionCaptures(office.db, session.id),
  );
  const staleBooklets = await listStaleBooklets(office, session.id);
  const staleRosterNos = new Map(
    staleBooklets.map(({ studentId, printedRosterNo }) => [studentId, printedRosterNo]),
  );
  return scripts.map((script) => ({
    ...script,
    staleRosterNo: staleRosterNos.get(script.student.id) ?? null,
  }));
}

export function getScript(scripts: readonly StoredScript[], studentId: string): StoredScript {
  const script = scripts.find(({ student }) => student.id === studentId);
  if (!script) throw createNotFoundError();
  return script;
}

export function getCapture(scripts: readonly StoredScript[], captureId: string): SessionCapture {
  const capture = scripts.flatMap(({ captures }) => captures).find(({ id }) => id === captureId);
  if (!capture) throw createNotFoundError();
  return capture;
}

/** Four queries, however many sessions there are. */
export async function summariseSessions(office: Office, sessions: readonly Session[]) {
  if (sessions.length === 0) return [];

  const { db, schoolId } = office;
  const sessionIds = sessions.map(({ id }) => id);
  const rosters = await loadRosters(office, sessions);
  const captures = await db
    .selectFrom("captures")
    .select(["id", "sessionId", "studentId", "pageNo", "flags", "supersedes"])
    .where("schoolId", "=", schoolId)
    .where("sessionId", "in", sessionIds)
    .execute();
  const marks = await listPageMarks(db, sessionIds);
  const capturesBySession = groupBy(captures, ({ sessionId }) => sessionId);
  const marksBySession = groupBy(marks, ({ sessionId }) => sessionId);

  return sessions.map((session) => {
    const rows = capturesBySession.get(session.id) ?? [];
    const { inactiveIds, setAsideIds, checkedIds } = deriveCaptureSets(
      rows,
      marksBySession.get(session.id) ?? [],
    );
    const sessionCaptures = rows.map((row) => ({
      ...row,
      isActive: !inactiveIds.has(row.id),
      isSetAside: setAsideIds.has(row.id),
      isChecked: checkedIds.has(row.id),
    }));
    return { session, totals: countTotals(buildScripts(session, rosters, sessionCaptures)) };
  });
}
