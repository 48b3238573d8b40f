import type { AcceptedShotRow, CaptureRow, JobRow } from "@/offline/storage/rows";
import type { PageView } from "@/offline/views";

/** A page with its stored flags, before marks and the student's other pages are considered. */
export type StoredPage = Omit<PageView, "needsCheck">;

/** An accepted shot or a capture on this phone, active or not. */
export interface LocalPage {
  page: StoredPage;
  supersedes: string[];
}

export function describeShot(shot: AcceptedShotRow, renderError: string | null): LocalPage {
  const { filing } = shot.verdict;
  return {
    supersedes: filing.supersedes,
    page: {
      id: shot.id,
      sessionId: shot.sessionId,
      studentId: filing.studentId,
      pageNo: filing.pageNo,
      flags: filing.flags,
      bookletId: filing.bookletId,
      photoSha256: shot.facts.photoSha256,
      capturedAt: shot.capturedAt,
      uploadState: renderError === null ? "processing" : "failed",
      lastError: renderError,
      canReplace: true,
      isChecked: false,
      isUncropped: shot.photo.corners === null,
    },
  };
}

export function describeCapture(capture: CaptureRow, job: JobRow): LocalPage {
  return {
    supersedes: capture.supersedes,
    page: {
      id: capture.id,
      sessionId: capture.sessionId,
      studentId: capture.studentId,
      pageNo: capture.pageNo,
      flags: capture.flags,
      bookletId: capture.bookletId,
      photoSha256: capture.photoSha256,
      capturedAt: capture.capturedAt,
      uploadState: job.state,
      lastError: job.lastError,
      canReplace: !job.hasStarted,
      isChecked: false,
      isUncropped: capture.isUncropped,
    },
  };
}
