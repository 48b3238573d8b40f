import { describe, expect, test } from "vitest";

import { sleep } from "@/capture/stills";
import { startCaptureRig } from "@/test/support/captureRig";
import { createView } from "@/test/support/scriptedViews";

const SLOW_WRITE_MS = 3000;

function delayPhotoWrites({ phone }: Awaited<ReturnType<typeof startCaptureRig>>): void {
  phone.interceptIo = async ({ name, target, run }) => {
    if (name === "files.writeFile" && target.startsWith("photos/"))
      await sleep(phone.clock, SLOW_WRITE_MS);
    return run();
  };
}

describe("while a save is slow", () => {
  test("the next page is shot meanwhile", async () => {
    const rig = await startCaptureRig();
    delayPhotoWrites(rig);
    for (const pageNo of [1, 2]) await rig.showView(createView(`MTH7B2|${pageNo}|12`));
    rig.loop.setSource(null);
    await rig.advanceTime(2 * SLOW_WRITE_MS);

    expect(rig.listSlots()).toEqual(["ann 1", "ann 2"]);
  });

  test("nothing buzzes until the photo is on disk", async () => {
    const rig = await startCaptureRig();
    delayPhotoWrites(rig);
    await rig.showView(createView("MTH7B2|1|12"), SLOW_WRITE_MS);

    expect(rig.feedback).toEqual([]);
  });

  test("an extra sheet that is requested meanwhile stays requested", async () => {
    const rig = await startCaptureRig();
    delayPhotoWrites(rig);
    await rig.showView(createView("MTH7B2|1|12"));
    rig.workflow.setIntent({ kind: "extra", afterPageNo: 1 });
    await rig.advanceTime(2 * SLOW_WRITE_MS);

    expect(rig.workflow.store.getState().intent).toEqual({ kind: "extra", afterPageNo: 1 });
  });

  test("a change of student moves neither the shot nor the screen back", async () => {
    const rig = await startCaptureRig();
    delayPhotoWrites(rig);
    await rig.showView(createView("MTH7B2|12|12"));
    rig.workflow.selectStudent("ben");
    await rig.advanceTime(2 * SLOW_WRITE_MS);

    expect(rig.listSlots()).toEqual(["ann 12"]);
    expect(rig.workflow.store.getState().studentId).toBe("ben");
  });
});

test("a full phone gives a failure and no buzz of success", async () => {
  const rig = await startCaptureRig({ isHandsFree: false });
  rig.phone.disk.freeBytes = 0;
  await rig.pressShutter(createView("MTH7B2|1|12"));

  expect(rig.workflow.store.getState().failure).toMatchObject({
    error: { reason: "storage_full" },
  });
  expect(rig.feedback).toEqual(["problem"]);
});

test("after New booklet, later pages go to the new student", async () => {
  const rig = await startCaptureRig({ pageCount: 2 });
  for (const pageNo of [1, 2]) await rig.showView(createView(`MTH7B2|${pageNo}|2`));
  await rig.showView(createView("MTH7B2|1|2", { writer: "cai" }));
  await rig.workflow.assignStudent(rig.listPendingShots()[0], "cai", []);
  await rig.showView(createView("MTH7B2|2|2", { writer: "cai" }));

  expect(rig.listSlots()).toEqual(["ann 1", "ann 2", "cai 1", "cai 2"]);
});

test("answering another student's leftover shot keeps the camera on the chosen student", async () => {
  const rig = await startCaptureRig({ isHandsFree: false });
  await rig.pressShutter(createView(null));
  rig.reopenCamera("ben");
  await rig.workflow.answerShot(rig.listPendingShots()[0], { kind: "set_page_no", pageNo: 3 });

  expect(rig.listSlots()).toEqual(["ann 3"]);
  expect(rig.workflow.store.getState()).toMatchObject({ studentId: "ben", isFinished: false });
});

test("a skipped page is raised at the next one", async () => {
  const rig = await startCaptureRig();
  for (const pageNo of [1, 4]) await rig.showView(createView(`MTH7B2|${pageNo}|12`));

  expect(rig.workflow.store.getState().notice).toEqual({
    kind: "pages_missing",
    studentId: "ann",
    pageNos: [2, 3],
  });
});

test("an extra sheet is one shot, after which hands-free goes on", async () => {
  const rig = await startCaptureRig();
  rig.workflow.setIntent({ kind: "extra", afterPageNo: 1 });
  await rig.pressShutter(createView(null, { writer: "loose sheet" }));
  await rig.showView(createView("MTH7B2|2|12"));

  expect(rig.listPages()).toMatchObject([
    { pageNo: 1, flags: ["extra"] },
    { pageNo: 2, flags: [] },
  ]);
});

describe("named booklets", () => {
  /** The stand-in API prints no booklets, so each id is introduced by answering for its page 1. */
  async function startWithBooklets(studentIds: string[]) {
    const rig = await startCaptureRig({ pageCount: 3 });
    for (const studentId of studentIds) {
      await rig.showView(createView(`MTH7B2|1|3|${studentId}1`));
      await rig.workflow.assignStudent(rig.listPendingShots()[0], studentId, []);
    }
    await rig.advanceTime(500);
    return rig;
  }

  test("the screen follows the booklet, and raises the missing pages of the last one", async () => {
    const rig = await startWithBooklets(["cai", "ann"]);
    await rig.showView(createView("MTH7B2|2|3|cai1"));

    expect(rig.workflow.store.getState()).toMatchObject({
      studentId: "cai",
      notice: { kind: "pages_missing", studentId: "ann", pageNos: [2, 3] },
    });
  });

  test("an extra sheet from the booklet does not stand in for the page that it follows", async () => {
    const rig = await startWithBooklets(["ann"]);
    rig.workflow.setIntent({ kind: "extra", afterPageNo: 2 });
    await rig.pressShutter(createView("MTH7B2|3|3|ann1"));
    await rig.showView(createView("MTH7B2|2|3|ann1"));

    expect(rig.workflow.getSession()?.students[0].progress.missingPageNos).toEqual([3]);
  });

  test("a booklet that is given away takes its later pages along", async () => {
    const rig = await startWithBooklets(["ann"]);
    await rig.workflow.giveBooklet([rig.listPages()[0].id], "ben");
    await rig.showView(createView("MTH7B2|2|3|ann1"));

    expect(rig.listSlots()).toEqual(["ben 1", "ben 2"]);
  });
});
