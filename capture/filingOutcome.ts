import { isExtraSheet } from "@/rules/status";
import type { Filing, VerdictPage, VerdictSession } from "@/rules/verdictTypes";

import type { Feedback } from "./shotTypes";

/** Something the teacher should know that needs no answer, so it does not stop hands-free. */
export type FilingNotice =
  | { kind: "pages_missing"; studentId: string; pageNos: number[] }
  | { kind: "edges_not_found"; studentId: string; pageNo: number };

export interface FilingOutcome {
  feedback: Feedback;
  notice: FilingNotice | null;
}

/** Returns the page that this phone captured most recently in `session`. */
export function findLatestLocalPage(
  session: VerdictSession,
): { studentId: string; page: VerdictPage } | null {
  let latest: { studentId: string; page: VerdictPage } | null = null;
  for (const { id: studentId, pages } of session.students) {
    for (const page of pages) {
      const isLater = !latest || page.capturedAt >= latest.page.capturedAt;
      if (page.photoSha256 !== null && isLater) latest = { studentId, page };
    }
  }
  return latest;
}

function findProgress(session: VerdictSession, studentId: string) {
  return session.students.find(({ id }) => id === studentId)?.progress;
}

/** Returns the pages that were passed over between two consecutive filings. */
function findSkippedPages(
  previous: Filing,
  current: Filing,
  session: VerdictSession,
): FilingNotice | null {
  function findMissingBetween(
    studentId: string,
    lowerPageNo: number,
    upperPageNo: number,
  ): FilingNotice | null {
    const missingPageNos = findProgress(session, studentId)?.missingPageNos ?? [];
    const pageNos = missingPageNos.filter((pageNo) => pageNo > lowerPageNo && pageNo < upperPageNo);
    return pageNos.length > 0 ? { kind: "pages_missing", studentId, pageNos } : null;
  }

  if (previous.studentId === current.studentId) {
    return findMissingBetween(current.studentId, previous.pageNo, current.pageNo);
  }
  const opensFromBack = current.pageNo === session.exam.pageCount;
  return (
    findMissingBetween(previous.studentId, 0, Infinity) ??
    (opensFromBack ? null : findMissingBetween(current.studentId, 0, current.pageNo))
  );
}

/** `session` already includes `filing`. `previousFiling` is the one before it at this camera. */
export function describeFiling(
  filing: Filing,
  previousFiling: Filing | null,
  hasEdges: boolean,
  session: VerdictSession,
): FilingOutcome {
  const skippedPages =
    previousFiling && !isExtraSheet(filing) && findSkippedPages(previousFiling, filing, session);
  if (skippedPages) return { feedback: "problem", notice: skippedPages };

  const { studentId, pageNo } = filing;
  const isComplete = findProgress(session, studentId)?.status === "complete";
  return {
    feedback: isComplete && !isExtraSheet(filing) ? "student_done" : "page_done",
    notice: hasEdges ? null : { kind: "edges_not_found", studentId, pageNo },
  };
}
