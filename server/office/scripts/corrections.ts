import { randomUUID } from "node:crypto";

import type { PageMark } from "@/contract/pages";
import type { PageFlag } from "@/rules/flags";
import { isExtraSheet } from "@/rules/status";
import { FormError } from "@/server/office/http/formValues";
import { RequestRefusedError } from "@/server/office/http/requestRefusedError";
import { applyChange, type Change, type Office } from "@/server/office/office";
import { getCapturePath, getScriptPath } from "@/server/office/paths";
import { describeSession, type Session } from "@/server/office/sessions/sessionQueries";
import { formatCount } from "@/server/office/wording";
import { saveAbsenceMark, savePageMark } from "@/server/pages/marks";
import type { SessionCapture } from "@/server/pages/sessionCaptures";

import { describePosition, isSameSlot } from "./script";
import { getCapture, getScript, listScripts, type StoredScript } from "./scriptStore";
import { listVersions } from "./versions";

// No capture is ever updated or deleted: a correction adds a capture or a mark.

export interface Correction extends Change {
  /** The page that shows the result. */
  url: string;
}

export interface PageTarget {
  studentId: string;
  pageNo: number;
  isExtra: boolean;
}

/** Reloads the scripts under the school's lock, so that a repeated request sees the first one. */
function applyCorrection(
  office: Office,
  session: Session,
  correct: (office: Office, scripts: StoredScript[]) => Promise<Correction>,
): Promise<Correction> {
  return applyChange(office, async (transaction) => {
    const correction = await correct(transaction, await listScripts(transaction, session));
    return { ...correction, summary: `${correction.summary} (${describeSession(session)}).` };
  });
}

function describePage(
  scripts: readonly StoredScript[],
  page: Pick<SessionCapture, "studentId" | "pageNo" | "flags">,
): string {
  return `${getScript(scripts, page.studentId).student.displayName}’s ${describePosition(page).toLowerCase()}`;
}

function createStalePageError(capture: SessionCapture): RequestRefusedError {
  const message = "This page has been replaced, moved or set aside since you opened it.";
  return new RequestRefusedError(409, message, getCapturePath(capture));
}

function getActivePage(scripts: readonly StoredScript[], captureId: string): SessionCapture {
  const capture = getCapture(scripts, captureId);
  if (!capture.isActive) throw createStalePageError(capture);
  return capture;
}

function getTargetScript(scripts: readonly StoredScript[], studentId: string): StoredScript {
  const script = scripts.find(({ student }) => student.id === studentId);
  if (!script) throw new FormError({ studentId: "Choose a student of this class." });
  return script;
}

/** Inserts a capture that shares the stored image of `source`. */
async function insertCopy(
  { db, userId }: Office,
  source: SessionCapture,
  changes: Partial<Pick<SessionCapture, "studentId" | "pageNo" | "flags" | "supersedes">>,
) {
  const { isActive, isSetAside, isChecked, receivedAt, ...columns } = {
    ...source,
    supersedes: [source.id],
    ...changes,
  };
  const copy = {
    ...columns,
    id: randomUUID(),
    // Whether the copy is a duplicate is derived from its new position.
    flags: columns.flags.filter((flag) => flag !== "duplicate"),
    capturedBy: userId,
    capturedAt: new Date(),
  };
  await db.insertInto("captures").values(copy).execute();
  return copy;
}

/** If the target already has that page, both are kept and flagged as duplicates. */
export function movePage(
  office: Office,
  session: Session,
  captureId: string,
  target: PageTarget,
): Promise<Correction> {
  const { studentId, pageNo, isExtra } = target;
  return applyCorrection(office, session, async (transaction, scripts) => {
    const page = getActivePage(scripts, captureId);
    getTargetScript(scripts, studentId);
    const isRenumbered = pageNo !== page.pageNo || isExtra !== isExtraSheet(page);
    if (studentId === page.studentId && !isRenumbered) {
      throw new FormError({ pageNo: "Choose another student or another page number." });
    }

    const flags: PageFlag[] = page.flags.filter(
      (flag) => flag !== "extra" && !(isRenumbered && flag === "manual_page"),
    );
    const copy = await insertCopy(transaction, page, {
      studentId,
      pageNo,
      flags: isExtra ? [...flags, "extra"] : flags,
    });
    const summary = `Moved ${describePage(scripts, page)} to ${describePage(scripts, copy)}`;
    return { action: "page.move", summary, url: getCapturePath(copy) };
  });
}

/**
 * If the target student also has pages, the two students' pages are exchanged. `firstPageId` is the
 * page that the user saw first in the script, so that a repeated request does not swap them back.
 */
export function moveScript(
  office: Office,
  session: Session,
  sourceId: string,
  { studentId: targetId, firstPageId }: { studentId: string; firstPageId: string },
): Promise<Correction> {
  return applyCorrection(office, session, async (transaction, scripts) => {
    const [source, target] = [getScript(scripts, sourceId), getTargetScript(scripts, targetId)];
    if (source === target) throw new FormError({ studentId: "Choose another student." });
    if (!source.pages.some(({ id }) => id === firstPageId)) {
      throw new RequestRefusedError(
        409,
        "These pages have been moved or replaced since you opened them.",
        getScriptPath(session.id, sourceId),
      );
    }

    for (const page of source.pages) await insertCopy(transaction, page, { studentId: targetId });
    for (const page of target.pages) await insertCopy(transaction, page, { studentId: sourceId });

    const [sourceName, targetName] = [source.student.displayName, target.student.displayName];
    const summary =
      target.pages.length > 0
        ? `Swapped the pages of ${sourceName} and ${targetName}`
        : `Moved ${formatCount(source.pages.length, "page")} from ${sourceName} to ${targetName}`;
    return { action: "script.move", summary, url: getScriptPath(session.id, targetId) };
  });
}

/** Makes an inactive capture current again, in place of what has taken its position. */
export function restoreVersion(
  office: Office,
  session: Session,
  captureId: string,
): Promise<Correction> {
  return applyCorrection(office, session, async (transaction, scripts) => {
    const capture = getCapture(scripts, captureId);
    if (capture.isActive) throw createStalePageError(capture);

    // Under another student, only the same image is withdrawn. Any other page is their own work.
    const replacedIds = listVersions(
      capture,
      scripts.flatMap(({ captures }) => captures),
    )
      .filter(({ isActive }) => isActive)
      .filter(
        (version) =>
          version.sha256 === capture.sha256 ||
          isSameSlot(version, capture) ||
          (version.studentId === capture.studentId &&
            isExtraSheet(version) &&
            isExtraSheet(capture)),
      )
      .map(({ id }) => id);
    const copy = await insertCopy(transaction, capture, {
      supersedes: [capture.id, ...replacedIds],
    });
    const summary = `Restored an earlier version of ${describePage(scripts, capture)}`;
    return { action: "page.restore", summary, url: getCapturePath(copy) };
  });
}

export function markPage(
  office: Office,
  session: Session,
  captureId: string,
  mark: PageMark,
): Promise<Correction> {
  return applyCorrection(office, session, async ({ db, userId }, scripts) => {
    const page = getActivePage(scripts, captureId);
    await savePageMark(db, { sessionId: session.id, captureId, mark, markedBy: userId });
    const url = getScriptPath(session.id, page.studentId);
    return mark === "checked"
      ? { action: "page.check", summary: `Passed ${describePage(scripts, page)} as fine`, url }
      : { action: "page.set_aside", summary: `Set aside ${describePage(scripts, page)}`, url };
  });
}

export function setAbsence(
  office: Office,
  session: Session,
  studentId: string,
  isAbsent: boolean,
): Promise<Correction> {
  return applyCorrection(office, session, async ({ db, userId }, scripts) => {
    const { student, pages, absenceMarks } = getScript(scripts, studentId);
    const mark = {
      sessionId: session.id,
      studentId,
      markedBy: userId,
      knownCaptureIds: pages.map(({ id }) => id),
    };
    const url = getScriptPath(session.id, studentId);
    if (isAbsent) {
      await saveAbsenceMark(db, { ...mark, id: randomUUID(), isWithdrawn: false });
      return { action: "absence.mark", summary: `Marked ${student.displayName} absent`, url };
    }
    for (const { id } of absenceMarks)
      await saveAbsenceMark(db, { ...mark, id, isWithdrawn: true });
    return {
      action: "absence.withdraw",
      summary: `Undid the absence of ${student.displayName}`,
      url,
    };
  });
}
