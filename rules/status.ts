import type { PageFlag } from "./flags";

export const STUDENT_STATUSES = ["pending", "in_progress", "complete", "absent"] as const;
export type StudentStatus = (typeof STUDENT_STATUSES)[number];

/** A capture that is neither superseded nor set aside. */
export interface ActivePage {
  id: string;
  pageNo: number;
  flags: readonly PageFlag[];
  /** Someone marked the page "Looks fine". */
  isChecked: boolean;
}

/** An absence mark that has not been withdrawn. */
export interface AbsenceMark {
  id: string;
  /** The student's active pages, as known to whoever made the mark. */
  knownCaptureIds: readonly string[];
}

export interface StudentProgress {
  status: StudentStatus;
  /** Distinct page numbers, without extra sheets. */
  capturedCount: number;
  missingPageNos: number[];
  /** Captures of one page count once. Each extra sheet counts by itself. */
  toCheckCount: number;
}

export function isExtraSheet(page: Pick<ActivePage, "flags">): boolean {
  return page.flags.includes("extra");
}

/**
 * Returns the stored flags, plus `duplicate` while another of `studentPages` has the same number.
 * Deriving the flag keeps it independent of the order in which two phones upload.
 */
export function getEffectiveFlags(
  page: ActivePage,
  studentPages: readonly ActivePage[],
): PageFlag[] {
  const hasDuplicate =
    !isExtraSheet(page) &&
    studentPages.some(
      (other) => other.id !== page.id && other.pageNo === page.pageNo && !isExtraSheet(other),
    );
  return hasDuplicate && !page.flags.includes("duplicate")
    ? [...page.flags, "duplicate"]
    : [...page.flags];
}

/**
 * Lists the pages whose number occurs more than once. Passing this usually empty list as
 * `studentPages` gives the same flags without comparing every pair of pages.
 */
export function listPagesSharingNumber<Page extends ActivePage>(pages: readonly Page[]): Page[] {
  const countsByPageNo: number[] = [];
  for (const { pageNo } of pages) countsByPageNo[pageNo] = (countsByPageNo[pageNo] ?? 0) + 1;
  return pages.filter(({ pageNo }) => countsByPageNo[pageNo] > 1);
}

export function needsCheck(page: ActivePage, studentPages: readonly ActivePage[]): boolean {
  return !page.isChecked && getEffectiveFlags(page, studentPages).some((flag) => flag !== "extra");
}

/** A page that an absence mark did not know of overrides that mark, whichever arrived first. */
function isAbsent(pages: readonly ActivePage[], absenceMarks: readonly AbsenceMark[]): boolean {
  return absenceMarks.some((mark) => pages.every((page) => mark.knownCaptureIds.includes(page.id)));
}

/** The single definition of a student's status, used by both the phone and the server. */
export function deriveProgress(
  pageCount: number,
  pages: readonly ActivePage[],
  absenceMarks: readonly AbsenceMark[],
): StudentProgress {
  const capturedPageNos = new Set(
    pages.filter((page) => !isExtraSheet(page)).map((page) => page.pageNo),
  );
  const missingPageNos = listPageNos(pageCount).filter((pageNo) => !capturedPageNos.has(pageNo));
  const pagesSharingNumber = listPagesSharingNumber(pages);
  const cellsToCheck = pages
    .filter((page) => needsCheck(page, pagesSharingNumber))
    .map((page) => (isExtraSheet(page) ? page.id : page.pageNo));

  let status: StudentStatus = "pending";
  if (isAbsent(pages, absenceMarks)) status = "absent";
  else if (missingPageNos.length === 0) status = "complete";
  else if (pages.length > 0) status = "in_progress";

  return {
    status,
    capturedCount: pageCount - missingPageNos.length,
    missingPageNos,
    toCheckCount: new Set(cellsToCheck).size,
  };
}

/** Whether the student counts toward session progress. */
export function isStudentDone(status: StudentStatus): boolean {
  return status === "complete" || status === "absent";
}

export function listPageNos(pageCount: number): number[] {
  return Array.from({ length: pageCount }, (_, index) => index + 1);
}
