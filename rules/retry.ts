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
  studentId: string;
  pageNo: number | null;
}

interface AssignedSession {
  isClosed: boolean;
  exam: { pageCount: number };
  students: readonly { id: string }[];
}

const REVERSIBLE_REFUSAL_CODES = new Set<string | null>([
  "session_closed",
  "session_not_assigned",
  "student_not_in_class",
  "page_out_of_range",
]);

/** Whether the office caused the refusal of `job`, and `session` would now accept it. */
export function isRefusalResolved(job: RefusedJob, session: AssignedSession): boolean {
  return (
    REVERSIBLE_REFUSAL_CODES.has(job.refusalCode) &&
    !session.isClosed &&
    session.students.some((student) => student.id === job.studentId) &&
    (job.pageNo === null || job.pageNo <= session.exam.pageCount)
  );
}
