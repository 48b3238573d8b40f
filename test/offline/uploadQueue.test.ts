import { describe, expect, vi } from "vitest";

import { AMPLE_FREE_BYTES } from "@/dev/standins/phone/memoryStores";
import { createRefusal } from "@/dev/standins/standInApi";

import { DAY_MS, MINUTE_MS, NETWORK_ERROR, OTHER_STUDENT, STUDENT, test } from "./phoneTest";

describe("scheduling", () => {
  test("runs two uploads at a time, also during the background task", async ({ phone }) => {
    phone.holdUploads();
    for (const pageNo of [1, 2, 3]) await phone.capturePage(pageNo);
    void phone.client.drainQueue();
    await phone.advanceTime(100);
    expect(phone.jobs.map(({ state }) => state)).toEqual(["uploading", "uploading", "waiting"]);
  });

  test("sends an absence ahead of waiting pages", async ({ phone, school }) => {
    const heldUploads = phone.holdUploads();
    for (const pageNo of [1, 2, 3]) await phone.capturePage(pageNo);
    await phone.account.corrections.setAbsence(OTHER_STUDENT, true);
    await heldUploads[0]();
    expect(school.getStudent(OTHER_STUDENT).status).toBe("absent");
  });

  test("drains everything in a background launch", async ({ phone }) => {
    await phone.setOnline(false);
    for (const pageNo of [1, 2, 3, 4, 5]) await phone.capturePage(pageNo);
    phone.launchApp();
    await phone.setOnline(true);
    await phone.client.drainQueue();
    expect(phone.state.queue).toMatchObject({ unsentPageCount: 0, uploadedTodayCount: 5 });
  });
});

describe("offline", () => {
  test("jobs wait without spending attempts", async ({ phone }) => {
    await phone.setOnline(false);
    await phone.capturePage(1);
    await phone.advanceTime(60 * MINUTE_MS);
    expect(phone.jobs).toMatchObject([{ state: "waiting", attempts: 0 }]);
  });

  test("an interrupted upload spends no attempt", async ({ phone }) => {
    const heldUploads = phone.holdUploads();
    await phone.capturePage(1);
    await phone.setOnline(false);
    await heldUploads[0](NETWORK_ERROR);
    expect(phone.jobs).toMatchObject([{ state: "waiting", attempts: 0 }]);
  });

  test("regaining the connection clears the wait", async ({ phone }) => {
    phone.uploadPage.mockRejectedValueOnce(NETWORK_ERROR);
    await phone.capturePage(1);
    await phone.setOnline(false);
    await phone.setOnline(true);
    expect(phone.jobs).toMatchObject([{ state: "done" }]);
  });
});

describe("failures", () => {
  test("are retried with a doubling wait, eight times in all", async ({ phone }) => {
    const attemptTimes: number[] = [];
    phone.uploadPage.mockImplementation(async () => {
      attemptTimes.push(phone.hardware.clock.getMonotonicTime() / 1000);
      throw createRefusal("internal_error");
    });
    await phone.capturePage(1);
    await phone.advanceTime(120 * MINUTE_MS);
    const waitsInSeconds = attemptTimes
      .slice(1)
      .map((time, index) => Math.round(time - attemptTimes[index]));
    expect(waitsInSeconds).toEqual([30, 60, 120, 240, 480, 960, 1800]);
  });

  test("need a manual retry after the eighth attempt", async ({ phone }) => {
    phone.uploadPage.mockRejectedValue(NETWORK_ERROR);
    const { id } = await phone.capturePage(1);
    await phone.advanceTime(70 * MINUTE_MS);
    phone.uploadPage.mockReset();
    await phone.setOnline(false);
    await phone.setOnline(true);
    await phone.restartApp();
    expect(phone.jobs).toMatchObject([{ state: "failed", attempts: 8, nextTryAt: null }]);

    await phone.account.retryJobs([id]);
    await phone.advanceTime(0);
    expect(phone.jobs).toMatchObject([{ state: "done" }]);
  });

  test("keep their wait through a restart", async ({ phone }) => {
    phone.uploadPage.mockRejectedValueOnce(createRefusal("rate_limited"));
    await phone.capturePage(1);
    await phone.restartApp();
    expect(phone.jobs).toMatchObject([{ state: "failed" }]);
    await phone.advanceTime(29_000);
    expect(phone.jobs).toMatchObject([{ state: "done" }]);
  });

  test("of the disk delay the outcome of an upload without repeating it", async ({ phone }) => {
    const heldUploads = phone.holdUploads();
    await phone.capturePage(1);
    phone.hardware.disk.freeBytes = 0;
    await heldUploads[0]();
    phone.hardware.disk.freeBytes = AMPLE_FREE_BYTES;
    await phone.advanceTime(5_000);
    expect(phone.jobs).toMatchObject([{ state: "done" }]);
    expect(phone.uploadPage).toHaveBeenCalledOnce();
  });
});

describe("a clock that is set back a year", () => {
  test("does not stall the foreground queue", async ({ phone }) => {
    phone.uploadPage.mockRejectedValueOnce(NETWORK_ERROR);
    await phone.capturePage(1);
    phone.shiftWallClock(-365 * DAY_MS);
    await phone.advanceTime(30_000);
    expect(phone.jobs).toMatchObject([{ state: "done" }]);
  });

  test("does not stall the background task", async ({ phone }) => {
    phone.uploadPage.mockRejectedValueOnce(NETWORK_ERROR);
    await phone.capturePage(1);
    phone.launchApp();
    phone.shiftWallClock(-365 * DAY_MS);
    await phone.client.drainQueue();
    expect(phone.jobs).toMatchObject([{ state: "done" }]);
  });
});

describe.for([
  ["session_closed", { isClosed: true }],
  ["session_not_assigned", { teacherIds: [] }],
  ["student_not_in_class", { removedStudentIds: [STUDENT.studentId] }],
])("a page refused with %s", ([refusalCode, officeChange]) => {
  test("stays on the phone with its reason, and is not sent again", async ({ phone, school }) => {
    school.session.updateOfficeState(officeChange);
    await phone.capturePage(1);
    await phone.restartApp();
    await phone.advanceTime(10 * MINUTE_MS);
    expect(phone.jobs).toMatchObject([
      { state: "failed", refusalCode, studentName: "Aarav Mehta", nextTryAt: null },
    ]);
    expect(phone.uploadPage).toHaveBeenCalledOnce();
  });

  test("goes by itself once the office undoes the cause", async ({ phone, school }) => {
    const originalState = school.session.office;
    school.session.updateOfficeState(officeChange);
    await phone.capturePage(1);
    school.session.updateOfficeState(originalState);
    await phone.advanceTime(30_000);
    expect(school.listActivePages()).toEqual(["1: page 1"]);
  });

  test("goes although no sync saw the cause before it was undone", async ({ phone, school }) => {
    const originalState = school.session.office;
    school.session.updateOfficeState(officeChange);
    vi.spyOn(phone.api, "listSessions").mockRejectedValueOnce(NETWORK_ERROR);
    await phone.capturePage(1);
    school.session.updateOfficeState(originalState);
    await phone.restartApp();
    expect(school.listActivePages()).toEqual(["1: page 1"]);
  });
});

test('"Session closed" is not retried while the office changes nothing', async ({
  phone,
  school,
}) => {
  school.api.setUploadBehavior({ outcome: "refuse" });
  await phone.capturePage(1);
  await phone.restartApp();
  await phone.advanceTime(40 * MINUTE_MS);
  expect(phone.jobs).toMatchObject([{ state: "failed", lastError: "Session closed" }]);
  expect(phone.uploadPage).toHaveBeenCalledOnce();
});

test("a refusal that the roster contradicts does not cause an endless loop", async ({ phone }) => {
  phone.uploadPage.mockRejectedValue(createRefusal("student_not_in_class"));
  await phone.capturePage(1);
  await phone.advanceTime(10 * MINUTE_MS);
  expect(phone.uploadPage).toHaveBeenCalledTimes(8);
});

describe.for([
  ["missing", (contents, path) => contents.delete(path)],
  ["truncated", (contents, path) => contents.set(path, contents.get(path).subarray(0, 50))],
])("an unsent page whose file is %s", ([, damageFile]) => {
  test("asks for a retake", async ({ phone }) => {
    await phone.setOnline(false);
    const { id } = await phone.capturePage(1);
    damageFile(phone.hardware.files.contents, `pages/${id}.jpg`);
    await phone.setOnline(true);
    expect(phone.getStudent().pages).toMatchObject([
      { uploadState: "failed", lastError: expect.stringContaining("retake") },
    ]);
  });

  test("stops counting as unsent once it is retaken", async ({ phone }) => {
    const { id } = await phone.saveShot(1, { marker: null });
    damageFile(phone.hardware.files.contents, `photos/${id}.jpg`);
    await phone.account.shots.answerShot(id, { kind: "set_page_no", pageNo: 1 });
    await phone.advanceTime(2 * MINUTE_MS);
    expect(phone.state.queue.unsentPageCount).toBe(1);

    await phone.capturePage(1, { label: "new", intent: { kind: "retake", pageId: id } });
    await phone.advanceTime(30_000);
    expect(phone.state.queue.unsentPageCount).toBe(0);
  });
});

describe("the queue's view", () => {
  test("shows the progress of a running upload only", async ({ phone }) => {
    const heldUploads = phone.holdUploads();
    const { id } = await phone.capturePage(1);
    phone.uploadPage.mock.lastCall![1].onProgress!(0.4);
    expect(phone.state.uploadProgress).toEqual({ [id]: 0.4 });
    await heldUploads[0]();
    expect(phone.state.uploadProgress).toEqual({});
  });

  test("estimates the time left from the measured rate", async ({ phone }) => {
    await phone.setOnline(false);
    for (const pageNo of [1, 2, 3, 4, 5]) await phone.capturePage(pageNo);
    const heldUploads = phone.holdUploads();
    await phone.setOnline(true);
    expect(phone.state.queue.estimatedSecondsLeft).toBeNull();
    await phone.advanceTime(10_000);
    await heldUploads[0]();
    expect(phone.state.queue.estimatedSecondsLeft).toBe(20);
  });

  test("drops yesterday's uploads", async ({ phone }) => {
    await phone.capturePage(1);
    phone.shiftWallClock(DAY_MS);
    await phone.advanceTime(30_000);
    expect(phone.state.queue).toMatchObject({ jobs: [], uploadedTodayCount: 0 });
  });
});
