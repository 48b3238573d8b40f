import * as fc from "fast-check";
import { expect, test } from "vitest";

import { getRemainingDelayMs, getRetryDelayMs, shouldResendRefusedJob } from "@/rules/retry";

const retriedAttemptCounts = fc.integer({ min: 1, max: 7 });
const times = fc.integer({ min: 0, max: Date.UTC(2100, 0) });

test("the first wait is 30 seconds", () => {
  expect(getRetryDelayMs(1)).toBe(30_000);
});

test("each wait is twice the previous one, up to 30 minutes", () => {
  fc.assert(
    fc.property(fc.integer({ min: 2, max: 7 }), (attemptCount) => {
      expect(getRetryDelayMs(attemptCount)).toBe(
        Math.min(2 * getRetryDelayMs(attemptCount - 1)!, 1_800_000),
      );
    }),
  );
});

test("no retry follows the eighth attempt", () => {
  fc.assert(
    fc.property(fc.integer({ min: 8 }), (attemptCount) => {
      expect(getRetryDelayMs(attemptCount)).toBeNull();
    }),
  );
});

test("no clock setting makes a job wait longer than its backoff", () => {
  fc.assert(
    fc.property(retriedAttemptCounts, times, times, (attemptCount, nextTryAt, now) => {
      expect(getRemainingDelayMs(attemptCount, nextTryAt, now)).toBeLessThanOrEqual(
        getRetryDelayMs(attemptCount)!,
      );
    }),
  );
});

test("with a correct clock, a job waits for the rest of its backoff", () => {
  fc.assert(
    fc.property(
      retriedAttemptCounts,
      times,
      fc.nat(2_000_000),
      (attemptCount, failedAt, elapsedMs) => {
        const delayMs = getRetryDelayMs(attemptCount)!;
        const remainingMs = getRemainingDelayMs(
          attemptCount,
          failedAt + delayMs,
          failedAt + elapsedMs,
        );
        expect(remainingMs).toBe(Math.max(0, delayMs - elapsedMs));
      },
    ),
  );
});

const refusedJob = { attempts: 1, sessionUpdatedAt: "before", studentId: "student", pageNo: 1 };
const reopenedSession = {
  isClosed: false,
  updatedAt: "after",
  exam: { pageCount: 1 },
  students: [{ id: "student" }],
};

test.for([
  ["session_closed", true],
  ["too_large", false],
  ["capture_conflict", false],
  ["a_code_from_a_newer_server", false],
] as const)("an office change resends a job refused with %s: %s", ([refusalCode, expected]) => {
  expect(shouldResendRefusedJob({ ...refusedJob, refusalCode }, reopenedSession)).toBe(expected);
});
