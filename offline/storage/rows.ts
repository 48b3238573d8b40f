import type { AbsenceUpdate, PageMark } from "@/contract/pages";
import type { RemoteSession } from "@/contract/sessions";
import type { JobState } from "@/offline/views";
import type { Filing, ShotAnswer, ShotFacts, Verdict } from "@/rules/verdictTypes";
import type { PageGeometry, Quad } from "@/vision/types";

export interface SessionRow {
  id: string;
  body: RemoteSession;
}

/** An original photo in the durable file store. */
export interface StoredPhoto {
  path: string;
  width: number;
  height: number;
  byteCount: number;
  corners: Quad | null;
}

/** Stored with each shot and job, because the student or the session may be removed. */
export interface DisplayNames {
  studentName: string;
  className: string;
}

/** A photo that is not yet a capture: it awaits an answer or, once accepted, rendering. */
export interface ShotRow extends DisplayNames {
  id: string;
  sessionId: string;
  photo: StoredPhoto;
  geometry: PageGeometry;
  facts: ShotFacts;
  answers: ShotAnswer[];
  /** The verdict at the time of the shot or of its latest answer. `accepted` is final. */
  verdict: Verdict;
  capturedAt: number;
}

export type AcceptedShotRow = ShotRow & { verdict: { kind: "accepted"; filing: Filing } };

export function isAcceptedShot(shot: ShotRow): shot is AcceptedShotRow {
  return shot.verdict.kind === "accepted";
}

export interface CaptureRow extends Filing {
  id: string;
  sessionId: string;
  /** Both are relative to the durable file store, and null after the retention period. */
  localUri: string | null;
  thumbnailUri: string | null;
  width: number;
  height: number;
  /** Of the page and its thumbnail together. */
  byteCount: number;
  sha256: string;
  /** Corrections of one page share its photo. Null once the photo is evicted. */
  photo: StoredPhoto | null;
  photoSha256: string | null;
  isUncropped: boolean;
  capturedAt: number;
}

export type JobPayload =
  | { kind: "page" | PageMark; captureId: string; pageNo: number; absence: null }
  | { kind: "absence"; captureId: null; pageNo: null; absence: AbsenceUpdate & { id: string } };

/**
 * A request to deliver. A page job has the id of its capture. A job of any other kind is also the
 * phone's only record of that mark.
 */
export type JobRow = JobPayload &
  DisplayNames & {
    id: string;
    sessionId: string;
    studentId: string;
    state: JobState;
    /** The job was claimed at least once, so the server may hold it. */
    hasStarted: boolean;
    attempts: number;
    lastError: string | null;
    refusalCode: string | null;
    /** The session's `updatedAt`, as the phone knew it when the latest attempt began. */
    sessionUpdatedAt: string | null;
    nextTryAt: number | null;
    remoteKey: string | null;
    doneAt: number | null;
  };

export interface DownloadRow {
  id: string;
  byteCount: number;
  downloadedAt: number;
}

/** Rows to upsert and delete in one transaction. */
export interface RowChanges {
  shots?: ShotRow[];
  captures?: CaptureRow[];
  jobs?: JobRow[];
  deletedShotIds?: string[];
  deletedCaptureIds?: string[];
  deletedJobIds?: string[];
}
