import { describe, expect, it } from "vitest";

import { isQueueSending, listUploadSections } from "@/utils/uploadGroups";
import {
  describeJobs,
  describeNextStep,
  describeQueue,
  describeUnsentWork,
  measureQueueProgress,
} from "@/utils/uploadText";

import { createJob, createQueue } from "./factories";

describe("listUploadSections", () => {
  it("orders the four groups by urgency", () => {
    const jobs = (["done", "waiting", "uploading", "failed"] as const).map((state) =>
      createJob({ state }),
    );
    expect(listUploadSections(jobs).map(({ title }) => title)).toEqual([
      "Failed",
      "Uploading",
      "Waiting",
      "Done today",
    ]);
  });

  it("groups rows by student", () => {
    const [section] = listUploadSections([
      createJob({ pageNo: 1 }),
      createJob({ pageNo: 7, studentId: "student-2" }),
      createJob({ pageNo: 2 }),
    ]);
    expect(section.data.map(({ jobs }) => describeJobs(jobs))).toEqual(["Pages 1, 2", "Page 7"]);
  });

  it("separates one student's failures by error", () => {
    const [section] = listUploadSections([
      createJob({ state: "failed", lastError: "Session closed" }),
      createJob({ state: "failed", lastError: "No connection" }),
    ]);
    expect(section.data).toHaveLength(2);
  });
});

it("describeJobs names each kind of change", () => {
  const jobs = [
    createJob({ kind: "absence", pageNo: null }),
    createJob({ kind: "set_aside", pageNo: 5 }),
    createJob({ pageNo: 1 }),
  ];
  expect(describeJobs(jobs)).toBe("Page 1 · Page 5 set aside · Attendance");
});

it.each([
  [{ refusalCode: "session_closed" }, true, "Ask the office to reopen this session."],
  [{ refusalCode: "from_a_newer_server" }, true, "Tell the school office, then tap Retry."],
  [{ nextTryAt: 30_000 }, true, "Next try in 30 s"],
  [{ nextTryAt: 30_000 }, false, "Next try when you are back online"],
  [{ attempts: 8 }, true, "Sheaf has stopped trying. Tap Retry."],
])("describeNextStep(%j, isOnline=%s) returns %j", (overrides, isOnline, expected) => {
  expect(describeNextStep(createJob({ state: "failed", ...overrides }), isOnline, 0)).toBe(
    expected,
  );
});

describe("describeQueue", () => {
  it("lets the teacher leave when nothing is unsent, even offline", () => {
    expect(describeQueue(createQueue({ uploadedTodayCount: 3 }), false, 0).text).toBe(
      "You can leave now.",
    );
  });

  it("asks the teacher to stay for an unsent absence mark", () => {
    expect(describeQueue(createQueue({ unsentChangeCount: 1 }), true, 0).text).toBe(
      "Keep Sheaf open.",
    );
  });

  it("does not suggest waiting when a job will not be retried", () => {
    const queue = createQueue({ unsentPageCount: 1, jobs: [createJob({ state: "failed" })] });
    expect(describeQueue(queue, true, 0).tone).toBe("failed");
  });
});

it("measureQueueProgress counts changes on a day with no pages", () => {
  const queue = createQueue({ unsentChangeCount: 1, jobs: [createJob({ kind: "absence" })] });
  expect(measureQueueProgress(queue)).toEqual({ sentCount: 0, totalCount: 1, noun: "change" });
});

it.each([
  [0, 0, null],
  [1, 0, "1 page is not uploaded"],
  [0, 2, "2 changes are not uploaded"],
  [16, 1, "16 pages and 1 change are not uploaded"],
])(
  "describeUnsentWork with %i pages and %i changes returns %j",
  (unsentPageCount, unsentChangeCount, expected) => {
    expect(describeUnsentWork(createQueue({ unsentPageCount, unsentChangeCount }))).toBe(expected);
  },
);

it.each([
  [{ state: "waiting" }, true],
  [{ state: "failed", nextTryAt: 1 }, true],
  [{ state: "failed", nextTryAt: null }, false],
  [{ state: "done" }, false],
] as const)("isQueueSending with a job %j returns %s", (overrides, expected) => {
  expect(isQueueSending([createJob(overrides)])).toBe(expected);
});
