import { parseMarker } from "@/rules/marker";
import { deriveProgress } from "@/rules/status";
import type { HandsFreeFacts, ShotFacts, VerdictPage, VerdictSession } from "@/rules/verdictTypes";

interface StudentFixture {
  /** In the order of capture. A number is a plain page. Page ids have the form "ann-4". */
  pages?: (number | (Partial<VerdictPage> & { pageNo: number }))[];
  bookletId?: string;
  isAbsent?: boolean;
}

/** Creates a class for the exam MTH7B2. The keys of `students` are their ids, in roster order. */
export function createSession(
  students: Record<string, StudentFixture>,
  pageCount = 12,
): VerdictSession {
  return {
    exam: { paperCode: "MTH7B2", pageCount },
    otherClasses: [{ className: "Class 7A", bookletIds: ["OTHER1"] }],
    students: Object.entries(students).map(([id, student], studentIndex) => {
      const pages = (student.pages ?? [])
        .map((page) => (typeof page === "number" ? { pageNo: page } : page))
        .map((page, index) => ({
          id: `${id}-${page.pageNo}`,
          flags: [],
          isChecked: false,
          bookletId: null,
          photoSha256: `hash-${id}-${index}`,
          capturedAt: index,
          ...page,
        }));
      const absenceMarks = student.isAbsent ? [{ id: "mark", knownCaptureIds: [] }] : [];
      const progress = deriveProgress(pageCount, pages, absenceMarks);
      return {
        id,
        rosterNo: studentIndex + 1,
        bookletId: student.bookletId ?? null,
        pages,
        progress,
      };
    }),
  };
}

/** Creates a one-shot photo, taken with "ann" on screen. */
export function createFacts(
  markerText: string | null,
  overrides: Partial<ShotFacts> = {},
): ShotFacts {
  return {
    studentId: "ann",
    intent: { kind: "page" },
    marker: markerText === null ? null : parseMarker(markerText),
    hasConflictingMarkers: false,
    footer: null,
    qualityFlags: [],
    photoSha256: "new-hash",
    ...overrides,
  };
}

export function createHandsFreeFacts(
  markerText: string | null,
  { studentId = "ann", ...overrides }: Partial<HandsFreeFacts> & { studentId?: string } = {},
): ShotFacts {
  const handsFree = {
    previousStudentId: "ann",
    resemblesPreviousSheet: false,
    followsPendingShot: false,
    ...overrides,
  };
  return createFacts(markerText, { studentId, handsFree });
}

/** Returns the page numbers from `first` to `last`, descending if `last` is lower. */
export function listRange(first: number, last: number): number[] {
  const step = last < first ? -1 : 1;
  return Array.from({ length: Math.abs(last - first) + 1 }, (_, index) => first + index * step);
}
