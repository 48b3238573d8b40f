export const MAX_AUTOMATIC_ATTEMPTS = 8;
const FIRST_RETRY_DELAY_MS = 30_000;
const MAX_RETRY_DELAY_MS = 30 * 60_000;

/** Returns the wait after `failedAttemptCount` failures, or null once only a manual retry is left. */
export function getRetryDelayMs(failedAttemptCount: number): number | null {
  if (failedAttemptCount >= MAX_AUTOMATIC_ATTEMPTS) return null;
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failedAttemptCount - 1), MAX_RETRY_DELAY_MS);
}

/** A wait longer than the full backoff delay means that the clock was set back, and counts as over. */
export function getRemainingDelayMs(
  failedAttemptCount: number,
  nextTryAt: number,
  now: number,
): number {
  const remainingMs = nextTryAt - now;
  return remainingMs > 0 && remainingMs <= (getRetryDelayMs(failedAttemptCount) ?? 0)
    ? remainingMs
    : 0;
}

interface RefusedJob {
  refusalCode: string | null;
  attempts: number;
  /** The session's `updatedAt` before the refusal. */
  sessionUpdatedAt: string | null;
  studentId: string;
  pageNo: number | null;
}

interface AssignedSession {
  isClosed: boolean;
  updatedAt: string;
  exam: { pageCount: number };
  students: readonly { id: string }[];
}

const REVERSIBLE_REFUSAL_CODES = new Set<string | null>([
  "session_closed",
  "session_not_assigned",
  "student_not_in_class",
  "page_out_of_range",
]);

/**
 * Whether `session`, fetched after the refusal of `job`, shows that the office has undone its cause.
 * The attempt limit still applies, so no server response can cause an endless loop.
 */
export function shouldResendRefusedJob(job: RefusedJob, session: AssignedSession): boolean {
  // Reopening a session changes its `updatedAt`.
  if (job.refusalCode === "session_closed" && session.updatedAt === job.sessionUpdatedAt) {
    return false;
  }
  return (
    REVERSIBLE_REFUSAL_CODES.has(job.refusalCode) &&
    job.attempts < MAX_AUTOMATIC_ATTEMPTS &&
    !session.isClosed &&
    session.students.some((student) => student.id === job.studentId) &&
    (job.pageNo === null || job.pageNo <= session.exam.pageCount)
  );
}
