import { findNextStudent } from "./nextStudent";
import { isExtraSheet } from "./status";
import type { VerdictPage, VerdictStudent } from "./verdictTypes";

// A plain marker names no student, so the order of page numbers is the only evidence of where one
// booklet ends and the next begins.

/** A booklet may open on page 2, when its cover is skipped. */
const LAST_OPENING_PAGE_NO = 2;

function listPagesInCaptureOrder(student: VerdictStudent): VerdictPage[] {
  return student.pages
    .filter((page) => !isExtraSheet(page))
    .sort((a, b) => a.capturedAt - b.capturedAt);
}

/** Whether `pageNos` go through a booklet from its last page toward its first. */
function isBackToFront(pageNos: readonly number[], pageCount: number): boolean {
  return (
    pageCount > 2 && pageNos[0] >= pageCount - 1 && pageNos[1] === pageNos[0] - 1 && pageNos[1] > 1
  );
}

/** Whether `pageNo` jumps back to where a booklet opens, against the order of `student`'s pages. */
export function isJumpToOpening(
  student: VerdictStudent,
  pageNo: number,
  pageCount: number,
): boolean {
  const pageNos = listPagesInCaptureOrder(student).map((page) => page.pageNo);
  const latestPageNo = pageNos.at(-1);
  if (latestPageNo === undefined) return false;

  if (isBackToFront([...pageNos, pageNo], pageCount)) {
    return pageNo > latestPageNo && pageNo >= pageNos[0];
  }
  return pageNo < latestPageNo && pageNo <= Math.max(LAST_OPENING_PAGE_NO, Math.min(...pageNos));
}

/**
 * Decides whether a second `pageNo` for `student` belongs to a new booklet. That booklet's first
 * pages may already have filled gaps of `student`, in which case their ids are returned.
 */
export function detectRestart(
  student: VerdictStudent,
  pageNo: number,
  { pageCount, isHandsFree }: { pageCount: number; isHandsFree: boolean },
): { filedPageIds: string[] } | null {
  if (pageNo === 1 || isJumpToOpening(student, pageNo, pageCount)) return { filedPageIds: [] };

  const pages = listPagesInCaptureOrder(student);
  const leadingPages = pages.slice(-(pageNo - 1));
  const precedingPageNo = pages.at(-pageNo)?.pageNo ?? 0;
  const hasRestarted =
    (precedingPageNo > pageNo || precedingPageNo === pageCount) &&
    leadingPages.every((page, index) => page.pageNo === index + 1);
  if (hasRestarted) return { filedPageIds: leadingPages.map((page) => page.id) };

  // Hands-free passes over a student's own filed pages, and may have missed the opening of the next.
  const followsCompleteBooklet =
    student.progress.status === "complete" && pageNo !== pages.at(-1)?.pageNo;
  return isHandsFree && followsCompleteBooklet ? { filedPageIds: [] } : null;
}

/** Whether `pageNo`, the first page after a change of student, may still be `previous`'s. */
export function mayContinuePreviousBooklet(
  student: VerdictStudent,
  previous: VerdictStudent,
  pageNo: number,
): boolean {
  if (student.pages.length > 0) {
    return pageNo !== 1 && previous.progress.missingPageNos.includes(pageNo);
  }
  const previousPages = listPagesInCaptureOrder(previous);
  const opensLikePrevious = previousPages.length > 1 && previousPages[0].pageNo === pageNo;
  return pageNo !== 1 && !opensLikePrevious;
}

/** Returns the likely owner of a booklet that opens on `pageNo` after that of `previousStudentId`. */
export function suggestBookletOwner<Student extends VerdictStudent>(
  students: readonly Student[],
  options: { previousStudentId: string; currentStudentId: string; pageNo: number },
): Student | null {
  const { previousStudentId, currentStudentId, pageNo } = options;
  const currentIndex = students.findIndex(({ id }) => id === currentStudentId);
  // The search includes the current student, because Next student may have been tapped mid-shot.
  const candidates = [...students.slice(currentIndex), ...students.slice(0, currentIndex)].filter(
    ({ id, progress }) => id !== previousStudentId && progress.missingPageNos.includes(pageNo),
  );
  return findNextStudent(candidates, null);
}
