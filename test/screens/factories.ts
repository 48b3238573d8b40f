import type { JobView, PageView, QueueView, SessionView, StudentView } from "@/offline/views";
import { deriveProgress, isStudentDone } from "@/rules/status";

const PAGE_COUNT = 3;

export function createPage(pageNo: number, overrides: Partial<PageView> = {}): PageView {
  return {
    id: `page-${pageNo}`,
    sessionId: "session",
    studentId: "student-1",
    pageNo,
    flags: [],
    isChecked: false,
    needsCheck: false,
    bookletId: null,
    photoSha256: null,
    capturedAt: 1,
    uploadState: "done",
    lastError: null,
    canReplace: false,
    isUncropped: false,
    ...overrides,
  };
}

export function createBooklet(overrides: Partial<PageView> = {}): PageView[] {
  return [1, 2, 3].map((pageNo) => createPage(pageNo, overrides));
}

export function createStudent(
  rosterNo: number,
  { pages = [] as PageView[], isAbsent = false, displayName = `Student ${rosterNo}` } = {},
): StudentView {
  const absenceMarks = isAbsent ? [{ id: "mark", knownCaptureIds: [] }] : [];
  return {
    id: `student-${rosterNo}`,
    rosterNo,
    displayName,
    bookletId: null,
    pages,
    progress: deriveProgress(PAGE_COUNT, pages, absenceMarks),
  };
}

export function createSession(
  students: StudentView[],
  overrides: Partial<SessionView> = {},
): SessionView {
  return {
    id: "session",
    className: "Class 7B",
    exam: { id: "exam", title: "Mathematics", paperCode: "MTH7B2", pageCount: PAGE_COUNT },
    dueAt: 0,
    isClosed: false,
    students,
    otherClasses: [],
    doneStudentCount: students.filter(({ progress }) => isStudentDone(progress.status)).length,
    uploadedPageCount: 0,
    ...overrides,
  };
}

export function createJob(overrides: Partial<JobView> = {}): JobView {
  return {
    id: "job",
    kind: "page",
    state: "waiting",
    sessionId: "session",
    studentId: "student-1",
    studentName: "Student 1",
    className: "Class 7B",
    pageId: "page-1",
    pageNo: 1,
    attempts: 0,
    lastError: null,
    refusalCode: null,
    nextTryAt: null,
    ...overrides,
  };
}

export function createQueue(overrides: Partial<QueueView> = {}): QueueView {
  return {
    jobs: [],
    unsentPageCount: 0,
    unsentChangeCount: 0,
    uploadedTodayCount: 0,
    estimatedSecondsLeft: null,
    ...overrides,
  };
}
