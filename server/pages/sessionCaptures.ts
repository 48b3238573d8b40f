import type { Selectable } from "kysely";

import type { PageMark } from "@/contract/pages";
import type { Database, Tables } from "@/server/db/tables";

export type CaptureRow = Selectable<Tables["captures"]>;

export interface SessionCapture extends CaptureRow {
  isActive: boolean;
  isSetAside: boolean;
  isChecked: boolean;
}

export function listPageMarks(db: Database, sessionIds: string[]) {
  return db
    .selectFrom("pageMarks")
    .select(["sessionId", "captureId", "mark"])
    .where("sessionId", "in", sessionIds)
    .execute();
}

/**
 * A capture is inactive if any capture of its session supersedes it, or if it is set aside. These
 * are set unions, so the order of arrival does not matter, and an id may precede its capture.
 */
export function deriveCaptureSets(
  captures: readonly { supersedes: readonly string[] }[],
  marks: readonly { captureId: string; mark: PageMark }[],
) {
  const listMarkedIds = (kind: PageMark) =>
    marks.filter(({ mark }) => mark === kind).map(({ captureId }) => captureId);
  const setAsideIds = new Set(listMarkedIds("set_aside"));
  return {
    setAsideIds,
    checkedIds: new Set(listMarkedIds("checked")),
    inactiveIds: new Set([...setAsideIds, ...captures.flatMap(({ supersedes }) => supersedes)]),
  };
}

/** Every capture of a session, by page number and then by arrival. The caller checks access. */
export async function listSessionCaptures(
  db: Database,
  sessionId: string,
): Promise<SessionCapture[]> {
  const captures = await db
    .selectFrom("captures")
    .selectAll()
    .where("sessionId", "=", sessionId)
    .orderBy("pageNo")
    .orderBy("receivedAt")
    .orderBy("id")
    .execute();
  const marks = await listPageMarks(db, [sessionId]);

  const { inactiveIds, setAsideIds, checkedIds } = deriveCaptureSets(captures, marks);
  return captures.map((capture) => ({
    ...capture,
    isActive: !inactiveIds.has(capture.id),
    isSetAside: setAsideIds.has(capture.id),
    isChecked: checkedIds.has(capture.id),
  }));
}

export async function listActivePages(db: Database, sessionId: string): Promise<SessionCapture[]> {
  return (await listSessionCaptures(db, sessionId)).filter(({ isActive }) => isActive);
}
