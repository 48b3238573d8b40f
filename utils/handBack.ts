import type { JobView, PageView, PendingShot, SessionView, StudentView } from "@/offline/views";
import { isExtraSheet, isStudentDone } from "@/rules/status";

import { groupBy, sumBy } from "./collections";
import { formatCount } from "./format";
import { groupJobs } from "./uploadGroups";

export type HandBackItem = { key: string } & (
  | { kind: "pending_shots"; shots: PendingShot[] }
  | { kind: "missing"; student: StudentView }
  | { kind: "flagged"; student: StudentView; page: PageView }
  | { kind: "failed"; jobs: JobView[] }
  /** `pageNos` is empty if only changes, such as an absence mark, are unsent. */
  | { kind: "unsent"; student: StudentView; pageNos: number[] }
);

export interface HandBackSection {
  key: string;
  data: HandBackItem[];
}

function listMissingItems(students: StudentView[]): HandBackItem[] {
  return students.map((student) => ({ kind: "missing", key: student.id, student }));
}

function listFlaggedItems(student: StudentView): HandBackItem[] {
  // The copies of a duplicate are compared on one screen, so they share a row.
  const pageGroups = groupBy(
    student.pages.filter((page) => page.needsCheck),
    (page) => (isExtraSheet(page) ? page.id : `${student.id}/${page.pageNo}`),
  );
  return Array.from(pageGroups, ([key, [page]]) => ({ kind: "flagged", key, student, page }));
}

function listUnsentItems(student: StudentView, unfinishedJobs: JobView[]): HandBackItem[] {
  const jobs = unfinishedJobs.filter(
    (job) => job.studentId === student.id && job.state !== "failed",
  );
  // A page that is still being rendered has no job yet.
  const processingPages = student.pages.filter((page) => page.uploadState === "processing");
  if (jobs.length === 0 && processingPages.length === 0) return [];

  const pageJobs = jobs.filter((job) => job.kind === "page");
  const pageNos = [...pageJobs, ...processingPages].flatMap(({ pageNo }) => pageNo ?? []);
  return [{ kind: "unsent", key: student.id, student, pageNos }];
}

/**
 * Lists what is missing, flagged or unsent in `session`, without the empty sections. `key` is the
 * section's title. `shots` are the session's pending shots, and `jobs` may be of any session.
 */
export function listHandBackSections(
  session: SessionView,
  shots: PendingShot[],
  jobs: readonly JobView[],
): HandBackSection[] {
  const { students } = session;
  const openStudents = students.filter(({ progress }) => !isStudentDone(progress.status));
  const unfinishedJobs = jobs.filter((job) => job.state !== "done" && job.sessionId === session.id);
  const failedGroups = groupJobs(unfinishedJobs.filter((job) => job.state === "failed"));

  const sections: HandBackSection[] = [
    {
      key: "To answer",
      data: shots.length > 0 ? [{ kind: "pending_shots", key: "shots", shots }] : [],
    },
    {
      key: "Pages missing",
      data: listMissingItems(openStudents.filter(({ pages }) => pages.length > 0)),
    },
    { key: "To check", data: students.flatMap(listFlaggedItems) },
    {
      key: "Not uploaded",
      data: [
        ...failedGroups.map((group): HandBackItem => ({ kind: "failed", ...group })),
        ...students.flatMap((student) => listUnsentItems(student, unfinishedJobs)),
      ],
    },
    {
      key: "Not started",
      data: listMissingItems(openStudents.filter(({ pages }) => pages.length === 0)),
    },
  ];
  return sections.filter((section) => section.data.length > 0);
}

export function summarizeHandBack(sections: readonly HandBackSection[]): string {
  const itemCount = sumBy(sections, (section) => section.data.length);
  return itemCount === 0 ? "All clear" : `${formatCount(itemCount, "thing")} left to do`;
}
