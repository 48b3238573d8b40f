import type { RemotePage } from "@/contract/pages";
import type { RemoteStudent } from "@/contract/sessions";
import type { JobRow } from "@/offline/storage/rows";
import type { StudentView } from "@/offline/views";
import {
  type AbsenceMark,
  deriveProgress,
  getEffectiveFlags,
  isExtraSheet,
  listPagesSharingNumber,
  needsCheck,
} from "@/rules/status";

import type { StoredPage } from "./localPage";
import { reuseEqualItems, reuseIfEqual } from "./structuralSharing";

export interface StudentSources {
  sessionId: string;
  pageCount: number;
  remote: RemoteStudent;
  localPages: StoredPage[];
  /** This phone's absence, set-aside and checked jobs for the student, sent or not. */
  markJobs: JobRow[];
  /** Superseded or set aside, according to the server or to this phone. */
  inactiveIds: ReadonlySet<string>;
}

/** Merges the server's record of a student with this phone's. Every merge is a set union. */
export function buildStudentView(sources: StudentSources, previous?: StudentView): StudentView {
  const { remote, markJobs } = sources;
  const activePages = listActivePages(sources);
  const pagesSharingNumber = listPagesSharingNumber(activePages);
  const pages = activePages.map((page) => ({
    ...page,
    flags: getEffectiveFlags(page, pagesSharingNumber),
    needsCheck: needsCheck(page, pagesSharingNumber),
  }));
  return reuseIfEqual(previous, {
    id: remote.id,
    rosterNo: remote.rosterNo,
    displayName: remote.displayName,
    bookletId: remote.bookletId,
    pages: reuseEqualItems(previous?.pages, pages),
    progress: deriveProgress(sources.pageCount, activePages, listAbsenceMarks(remote, markJobs)),
  });
}

/** Lists the marks that neither the server nor this phone knows to be withdrawn. */
export function listAbsenceMarks(remote: RemoteStudent, markJobs: JobRow[]): AbsenceMark[] {
  const marks = [...remote.absenceMarks, ...markJobs.flatMap((job) => job.absence ?? [])];
  const marksById = new Map(marks.map((mark) => [mark.id, mark]));
  for (const mark of marks) {
    if (mark.isWithdrawn) marksById.delete(mark.id);
  }
  return [...marksById.values()];
}

function listActivePages({ sessionId, remote, localPages, markJobs, inactiveIds }: StudentSources) {
  const localIds = new Set(localPages.map((page) => page.id));
  const remotePages = remote.pages
    .filter((page) => !localIds.has(page.id))
    .map((page) => describeRemotePage(page, sessionId, remote.id));
  const checkedIds = new Set([
    ...remote.pages.filter((page) => page.isChecked).map((page) => page.id),
    ...markJobs.filter((job) => job.kind === "checked").map((job) => job.captureId),
  ]);
  return [...localPages, ...remotePages]
    .filter((page) => !inactiveIds.has(page.id))
    .map((page) => (checkedIds.has(page.id) ? { ...page, isChecked: true } : page))
    .sort(comparePages);
}

function describeRemotePage(page: RemotePage, sessionId: string, studentId: string): StoredPage {
  return {
    id: page.id,
    sessionId,
    studentId,
    pageNo: page.pageNo,
    flags: page.flags,
    bookletId: page.bookletId,
    photoSha256: null,
    capturedAt: Date.parse(page.capturedAt),
    uploadState: "done",
    lastError: null,
    canReplace: false,
    isUncropped: false,
    isChecked: false,
  };
}

function comparePages(a: StoredPage, b: StoredPage): number {
  return (
    a.pageNo - b.pageNo ||
    Number(isExtraSheet(a)) - Number(isExtraSheet(b)) ||
    a.capturedAt - b.capturedAt ||
    (a.id < b.id ? -1 : 1)
  );
}
