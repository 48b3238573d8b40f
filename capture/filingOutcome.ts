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

/** `session` already includes `filing`. `previousFiling` is the one before it at this camera. */
export function describeFiling(
  filing: Filing,
  previousFiling: Filing | null,
  hasEdges: boolean,
  session: VerdictSession,
): FilingOutcome {
  const { studentId, pageNo } = filing;
  const getProgress = (id: string) =>
    session.students.find((student) => student.id === id)?.progress;

  if (previousFiling) {
    const missingPageNos = getProgress(previousFiling.studentId)?.missingPageNos ?? [];
    const pageNos =
      previousFiling.studentId === studentId
        ? missingPageNos.filter((skipped) => skipped > previousFiling.pageNo && skipped < pageNo)
        : missingPageNos;
    if (pageNos.length > 0) {
      return {
        feedback: "problem",
        notice: { kind: "pages_missing", studentId: previousFiling.studentId, pageNos },
      };
    }
  }

  const isStudentComplete = getProgress(studentId)?.status === "complete" && !isExtraSheet(filing);
  return {
    feedback: isStudentComplete ? "student_done" : "page_done",
    notice: hasEdges ? null : { kind: "edges_not_found", studentId, pageNo },
  };
}
