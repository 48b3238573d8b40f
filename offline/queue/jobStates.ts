import { ApiError, type StudentKey } from "@/offline/api";
import { DAMAGED_IMAGE_MESSAGE, DamagedImageError } from "@/offline/pages/damagedImage";
import type { DisplayNames, JobPayload, JobRow } from "@/offline/storage/rows";
import { getRetryDelayMs } from "@/rules/retry";

export type JobSubject = StudentKey & DisplayNames;

export function createJob(id: string, subject: JobSubject, payload: JobPayload): JobRow {
  return {
    ...payload,
    id,
    sessionId: subject.sessionId,
    studentId: subject.studentId,
    studentName: subject.studentName,
    className: subject.className,
    state: "waiting",
    hasStarted: false,
    attempts: 0,
    lastError: null,
    refusalCode: null,
    sessionUpdatedAt: null,
    nextTryAt: null,
    remoteKey: null,
    doneAt: null,
  };
}

/** Keeps `attempts`. */
export function markJobWaiting(job: JobRow): JobRow {
  return {
    ...job,
    state: "waiting",
    lastError: null,
    refusalCode: null,
    nextTryAt: null,
    doneAt: null,
  };
}

export function markJobDone(job: JobRow, remoteKey: string | null, now: number): JobRow {
  return { ...job, state: "done", remoteKey, doneAt: now };
}

export function markJobFailed(job: JobRow, error: unknown, now: number): JobRow {
  const attempts = job.attempts + 1;
  const isRefused = error instanceof ApiError && error.kind === "refused";
  const isPermanent = isRefused || error instanceof DamagedImageError;
  const delayMs = isPermanent ? null : getRetryDelayMs(attempts);
  return {
    ...job,
    state: "failed",
    attempts,
    lastError: describeFailure(error),
    refusalCode: isRefused ? error.code : null,
    nextTryAt: delayMs === null ? null : now + delayMs,
  };
}

/** Returns the text that the teacher sees on the failed item. */
function describeFailure(error: unknown): string {
  if (error instanceof DamagedImageError) return DAMAGED_IMAGE_MESSAGE;
  if (!(error instanceof ApiError)) return "The page could not be read from this phone";
  return error.kind === "network" ? "Could not reach the server" : error.message;
}
