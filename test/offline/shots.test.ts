import { describe, expect, vi } from "vitest";

import { createRefusal } from "@/dev/standins/standInApi";

import { OTHER_STUDENT, STUDENT, test } from "./phoneTest";

describe("an accepted shot", () => {
  test("fills its cell and counts as unsent before it is rendered", async ({ phone }) => {
    const { id } = await phone.saveShot(1);
    expect(phone.getStudent().pages).toMatchObject([{ id, pageNo: 1, uploadState: "processing" }]);
    expect(phone.state.queue.unsentPageCount).toBe(1);
  });

  test("makes a simultaneous shot of the same page a duplicate", async ({ phone }) => {
    const shots = await Promise.all([phone.saveShot(1), phone.saveShot(1, { label: "again" })]);
    expect(shots.map(({ verdict }) => verdict.kind)).toEqual(["accepted", "duplicate"]);
  });

  test("is saved while the previous page's file is still being written", async ({ phone }) => {
    phone.hardware.interceptIo = ({ target, run }) =>
      target.startsWith("pages/") ? new Promise(() => {}) : run();
    await phone.capturePage(1);
    expect((await phone.saveShot(2)).verdict.kind).toBe("accepted");
  });

  test("is rendered and sent after a kill", async ({ phone, school }) => {
    await phone.saveShot(1);
    await phone.restartApp();
    expect(school.listActivePages()).toEqual(["1: page 1"]);
  });

  test("is saved although a 401 closed the account after the shutter", async ({
    phone,
    school,
  }) => {
    const { shots, refreshSessions } = phone.account;
    const shot = phone.createShot(1);
    vi.spyOn(phone.api, "listSessions").mockRejectedValueOnce(createRefusal("unauthenticated"));
    await refreshSessions();
    await shots.saveShot(shot);
    await phone.signIn();
    expect(school.listActivePages()).toEqual(["1: page 1"]);
  });

  test("is saved although the session was unassigned after the shutter", async ({
    phone,
    school,
  }) => {
    const shot = phone.createShot(1);
    school.session.updateOfficeState({ teacherIds: [] });
    await phone.account.refreshSessions();
    await phone.account.shots.saveShot(shot);
    await phone.restartApp();
    expect(phone.jobs).toMatchObject([
      { refusalCode: "session_not_assigned", className: "Class 7B" },
    ]);
  });

  test("shows a failed rendering, and renders again on Retry", async ({ phone }) => {
    const shot = phone.createShot(1);
    vi.spyOn(shot.photo, "renderPage").mockRejectedValue(new Error("Out of memory"));
    const { shotId } = await phone.account.shots.saveShot(shot);
    await phone.advanceTime(100);
    expect(phone.jobs).toMatchObject([
      { state: "failed", lastError: expect.stringContaining("Retry") },
    ]);

    await phone.account.retryJobs([shotId]);
    await phone.advanceTime(100);
    expect(phone.jobs).toMatchObject([{ state: "done", lastError: null }]);
  });
});

test("every photo is disposed, whatever becomes of its shot", async ({ phone }) => {
  const shots = [1, 2, 2, 3, 4].map((pageNo) => phone.createShot(pageNo));
  const disposals = shots.map(({ photo }) => vi.spyOn(photo, "dispose"));
  const [rendered, queued, duplicate, interrupted, unsaved] = shots;
  const { saveShot } = phone.account.shots;

  await Promise.all([rendered, queued, duplicate].map(saveShot));
  await phone.advanceTime(200);
  await saveShot(interrupted);
  phone.hardware.disk.freeBytes = 0;
  await expect(saveShot(unsaved)).rejects.toThrow();
  await phone.client.signOut();

  expect(disposals.map((dispose) => dispose.mock.calls.length)).toEqual([1, 1, 1, 1, 1]);
});

describe("a pending shot", () => {
  test("survives a kill, counts as unsent and is not uploaded", async ({ phone }) => {
    const { id } = await phone.saveShot(1, { marker: null });
    await phone.restartApp();
    expect(phone.state.pendingShots).toMatchObject([{ id, warning: { kind: "needs_page_no" } }]);
    expect(phone.state.queue).toMatchObject({ unsentPageCount: 1, jobs: [] });
  });

  test("keeps its earlier answers through a kill", async ({ phone, school }) => {
    const { id } = await phone.saveShot(1, { marker: null, qualityFlags: ["blurred"] });
    await phone.account.shots.answerShot(id, { kind: "keep_quality" });
    await phone.restartApp();
    await phone.account.shots.answerShot(id, { kind: "set_page_no", pageNo: 1 });
    await phone.advanceTime(100);
    expect(school.getStudent().pages).toMatchObject([{ id, flags: ["blurred", "manual_page"] }]);
  });

  test("leaves no file when it is discarded", async ({ phone }) => {
    const { id } = await phone.saveShot(1, { marker: null });
    await phone.account.shots.discardShot(id);
    expect(phone.state.pendingShots).toEqual([]);
    expect(phone.listFiles()).toEqual([]);
  });

  test("is not discarded by a late tap once it is filed", async ({ phone }) => {
    const { id } = await phone.saveShot(1, { marker: null });
    await phone.account.shots.answerShot(id, { kind: "set_page_no", pageNo: 1 });
    await phone.account.shots.discardShot(id);
    expect(phone.getStudent().pages).toMatchObject([{ id }]);
  });

  test("is filed by the first of two answers", async ({ phone }) => {
    const { id } = await phone.saveShot(1, { marker: null });
    await phone.account.shots.answerShot(id, { kind: "set_page_no", pageNo: 1 });
    const secondAnswer = phone.account.shots.answerShot(id, { kind: "set_page_no", pageNo: 2 });
    await expect(secondAnswer).rejects.toMatchObject({ reason: "page_changed" });
    expect(phone.getStudent().pages).toMatchObject([{ pageNo: 1 }]);
  });

  test("updates its warning as the class changes", async ({ phone }) => {
    await phone.saveShot(2, { marker: null });
    await phone.saveShot(1);
    expect(phone.state.pendingShots[0].warning).toMatchObject({ suggestedPageNo: 2 });
  });

  test("asks for confirmation when its warning lapses", async ({ phone }) => {
    const original = await phone.capturePage(1);
    const { id } = await phone.saveShot(1, { label: "again" });
    await phone.account.corrections.setPageAside(original);
    expect(phone.getStudent().pages).toEqual([]);
    expect(phone.state.pendingShots[0].warning).toMatchObject({
      kind: "confirm_filing",
      pageNo: 1,
    });

    await phone.account.shots.answerShot(id, { kind: "confirm_filing" });
    expect(phone.getStudent().pages).toMatchObject([{ id }]);
  });

  test("is kept while its session is unassigned, and filed later", async ({ phone, school }) => {
    const { id } = await phone.saveShot(1, { marker: null });
    const originalState = school.session.office;
    school.session.updateOfficeState({ teacherIds: [] });
    await phone.account.refreshSessions();
    await phone.restartApp();
    expect(phone.state.pendingShots).toMatchObject([{ id, className: "Class 7B" }]);

    school.session.updateOfficeState(originalState);
    await phone.account.refreshSessions();
    await phone.account.shots.answerShot(id, { kind: "set_page_no", pageNo: 1 });
    await phone.advanceTime(100);
    expect(school.listActivePages()).toEqual(["1: page 1"]);
  });

  test("can be given to another student after its own is removed", async ({ phone, school }) => {
    const { id } = await phone.saveShot(1, { qualityFlags: ["blurred"] });
    school.session.updateOfficeState({ removedStudentIds: [STUDENT.studentId] });
    await phone.account.refreshSessions();
    await phone.account.shots.answerShot(id, { kind: "keep_quality" });
    await phone.account.shots.answerShot(id, {
      kind: "set_student",
      studentId: OTHER_STUDENT.studentId,
    });
    expect(phone.jobs).toMatchObject([{ id, studentName: "Bella Okafor" }]);
  });
});

describe("Retake", () => {
  test("still uploads the unsent page that it supersedes", async ({ phone, school }) => {
    await phone.setOnline(false);
    const { id } = await phone.capturePage(1);
    await phone.capturePage(1, { label: "retaken", intent: { kind: "retake", pageId: id } });
    await phone.setOnline(true);
    expect(school.listStoredLabels()).toEqual(["page 1", "retaken"]);
    expect(school.listActivePages()).toEqual(["1: retaken"]);
  });
});

describe("Replace", () => {
  test("on the duplicate banner marks the old capture superseded", async ({ phone }) => {
    const original = await phone.capturePage(1);
    const { id } = await phone.saveShot(1, { label: "again" });
    await phone.account.shots.answerShot(id, { kind: "replace_duplicate", pageIds: [original.id] });
    await phone.advanceTime(100);
    expect(phone.selectRows("SELECT id, superseded FROM captures ORDER BY rowid")).toEqual([
      { id: original.id, superseded: 1 },
      { id, superseded: 0 },
    ]);
  });

  test("discards a page whose upload has not begun", async ({ phone, school }) => {
    await phone.setOnline(false);
    const { id } = await phone.capturePage(1);
    await phone.capturePage(1, { label: "new", intent: { kind: "replace", pageId: id } });
    await phone.setOnline(true);
    expect(school.listStoredLabels()).toEqual(["new"]);
    expect(phone.listFiles().filter((path) => path.includes(id))).toEqual([]);
  });

  test("keeps the old image until the new one is stored", async ({ phone }) => {
    await phone.setOnline(false);
    const { id } = await phone.capturePage(1);
    await phone.saveShot(1, { label: "new", intent: { kind: "replace", pageId: id } });
    phone.hardware.disk.freeBytes = 0;
    await phone.advanceTime(100);
    expect(phone.listFiles()).toContain(`pages/${id}.jpg`);
  });

  test("inherits what the discarded page superseded", async ({ phone, school }) => {
    const uploaded = await phone.capturePage(1);
    await phone.setOnline(false);
    const unsent = await phone.capturePage(1, {
      label: "unsent",
      intent: { kind: "retake", pageId: uploaded.id },
    });
    await phone.capturePage(1, { label: "new", intent: { kind: "replace", pageId: unsent.id } });
    await phone.setOnline(true);
    expect(school.listActivePages()).toEqual(["1: new"]);
  });

  test("supersedes a page whose upload began in the meantime", async ({ phone, school }) => {
    await phone.setOnline(false);
    const { id } = await phone.capturePage(1);
    await phone.saveShot(1, { label: "new", intent: { kind: "replace", pageId: id } });
    await phone.setOnline(true);
    await phone.advanceTime(100);
    expect(school.listStoredLabels()).toEqual(["page 1", "new"]);
    expect(school.listActivePages()).toEqual(["1: new"]);
  });
});
