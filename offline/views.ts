import type { Exam } from "@/contract/sessions";
import type { PageFlag } from "@/rules/flags";
import type {
  ShotFacts,
  ShotWarning,
  VerdictPage,
  VerdictSession,
  VerdictStudent,
} from "@/rules/verdictTypes";
import type { Quad } from "@/vision/types";

// The read models that screens render. Times are epoch milliseconds. An object keeps its identity
// until its content changes, so selectors and memoised rows skip unchanged students and pages.

export type JobState = "waiting" | "uploading" | "failed" | "done";

/** An active page, captured on this phone or on another. */
export interface PageView extends VerdictPage {
  sessionId: string;
  studentId: string;
  /** Includes the derived `duplicate` flag. */
  flags: PageFlag[];
  needsCheck: boolean;
  capturedAt: number;
  /** `processing`: the photo is on disk and accepted, and its page is still being rendered. */
  uploadState: "processing" | JobState;
  lastError: string | null;
  /** No upload of this page has begun. */
  canReplace: boolean;
  /** No page edges were found, so the whole frame was kept. */
  isUncropped: boolean;
}

export interface StudentView extends VerdictStudent {
  displayName: string;
  /** Ordered by page number, each page before its extra sheets. */
  pages: PageView[];
}

export interface SessionView extends VerdictSession {
  id: string;
  className: string;
  exam: Exam;
  dueAt: number;
  isClosed: boolean;
  /** Ordered by roster number. */
  students: StudentView[];
  /** Students who are complete or absent. */
  doneStudentCount: number;
  /** Active pages that the server holds. */
  uploadedPageCount: number;
}

/** A saved shot that waits for the teacher's answer. */
export interface PendingShot {
  /** Becomes the page id once the shot is filed. */
  id: string;
  sessionId: string;
  /** Stored with the shot, because its session may be unassigned. */
  className: string;
  facts: ShotFacts;
  warning: ShotWarning;
  capturedAt: number;
}

/** A photo and the outline that was cropped from it. */
export interface SourcePhoto {
  uri: string;
  width: number;
  height: number;
  corners: Quad | null;
}

/** A superseded or set-aside capture. */
export interface EarlierVersion {
  id: string;
  sessionId: string;
  studentId: string;
  pageNo: number;
  flags: PageFlag[];
  capturedAt: number;
}

export interface JobView {
  id: string;
  kind: "page" | "absence" | "set_aside" | "checked";
  state: JobState;
  sessionId: string;
  studentId: string;
  /** Names are stored with the job, because the student or the session may be removed. */
  studentName: string;
  className: string;
  pageId: string | null;
  pageNo: number | null;
  attempts: number;
  lastError: string | null;
  /** Set if the server refused the job. */
  refusalCode: string | null;
  /** Null if no automatic retry is scheduled. */
  nextTryAt: number | null;
}

export interface QueueView {
  /** Every unfinished job, and those done today. */
  jobs: JobView[];
  /** Pages not yet on the server: unfinished page jobs, pages being rendered and pending shots. */
  unsentPageCount: number;
  /** Unfinished jobs of the other kinds. */
  unsentChangeCount: number;
  uploadedTodayCount: number;
  /** Null until a transfer rate has been measured, and while offline. */
  estimatedSecondsLeft: number | null;
}

export interface AccountSettings {
  isHandsFree: boolean;
  wasHandsFreeOffered: boolean;
}

export interface AccountState {
  /** Null until the first successful sync of this account on this phone. */
  sessions: SessionView[] | null;
  lastSyncedAt: number | null;
  isRefreshing: boolean;
  /** Why the latest refresh failed. */
  syncError: "unreachable" | "server_error" | null;
  isOnline: boolean;
  isStorageLow: boolean;
  /** Oldest first. */
  pendingShots: PendingShot[];
  queue: QueueView;
  /** Fraction sent of each running upload, by job id. */
  uploadProgress: Record<string, number>;
  settings: AccountSettings;
}
