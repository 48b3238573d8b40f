import { describe, expect, test } from "vitest";

import { startCaptureRig } from "@/test/support/captureRig";
import { createView, EMPTY_DESK } from "@/test/support/scriptedViews";

// Sheets of different students whose writing differs too little to tell them apart.

const ONLY_PAGE = "MTH7B2|1|1";
const LONG_HOLD_MS = 6000;
const NEW_BOOKLET_QUESTION = { warning: { kind: "duplicate", restart: { filedPageIds: [] } } };
const OWNER_QUESTION = { warning: { doubt: "previous_booklet" } };

async function startWithPages(pageNos: number[]) {
  const rig = await startCaptureRig({ pageCount: 4 });
  for (const pageNo of pageNos) await rig.showView(createView(`MTH7B2|${pageNo}|4`));
  return rig;
}

describe("when Next student is forgotten", () => {
  test("a cover that looks like the last booklet's is questioned", async () => {
    const rig = await startWithPages([1, 2, 3, 4]);
    await rig.showView(createView("MTH7B2|1|4"), LONG_HOLD_MS);

    expect(rig.listPendingShots()).toMatchObject([NEW_BOOKLET_QUESTION]);
  });

  test("a blank last page is questioned if the teacher works from the back", async () => {
    const rig = await startWithPages([4, 3, 2, 1]);
    await rig.showView(createView("MTH7B2|4|4"), LONG_HOLD_MS);

    expect(rig.listPendingShots()).toMatchObject([NEW_BOOKLET_QUESTION]);
  });

  test("a one-page sheet that differs by one short answer is questioned on a pile", async () => {
    const rig = await startCaptureRig({ pageCount: 1 });
    await rig.showView(createView(ONLY_PAGE));
    await rig.showView(createView(ONLY_PAGE, { shortAnswer: "ben" }), LONG_HOLD_MS);

    expect(rig.listPendingShots()).toMatchObject([NEW_BOOKLET_QUESTION]);
  });

  test("an identical one-page sheet is questioned after the desk was bare", async () => {
    const rig = await startCaptureRig({ pageCount: 1 });
    await rig.showView(createView(ONLY_PAGE));
    await rig.showView(EMPTY_DESK, 3000);
    await rig.showView(createView(ONLY_PAGE), LONG_HOLD_MS);

    expect(rig.listPendingShots()).toMatchObject([NEW_BOOKLET_QUESTION]);
  });

  test("the hint asks for it once the student is complete", async () => {
    const rig = await startWithPages([1, 2, 3, 4]);
    await rig.advanceTime(LONG_HOLD_MS);

    expect(rig.getHint()).toEqual({ kind: "next_student" });
  });
});

describe("after Next student", () => {
  test("a nearly blank page with the number of the last shot is questioned", async () => {
    const rig = await startWithPages([4]);
    rig.workflow.selectStudent("ben");
    await rig.showView(createView("MTH7B2|4|4", { shortAnswer: "ben" }), LONG_HOLD_MS);

    expect(rig.listPendingShots()).toMatchObject([OWNER_QUESTION]);
  });

  test("a sheet that cannot be told from the last one is left to the shutter", async () => {
    const rig = await startCaptureRig({ pageCount: 1 });
    await rig.showView(createView(ONLY_PAGE));
    rig.workflow.selectStudent("ben");
    await rig.advanceTime(LONG_HOLD_MS);

    expect(rig.getHint()).toEqual({ kind: "already_filed" });
  });

  test("an uncropped sheet that comes back into view is questioned", async () => {
    const rig = await startCaptureRig({ pageCount: 1 });
    await rig.showView(createView(ONLY_PAGE, { hasEdges: false }), LONG_HOLD_MS);
    await rig.showView(EMPTY_DESK, 3000);
    rig.workflow.selectStudent("ben");
    await rig.showView(createView(ONLY_PAGE));

    expect(rig.listSlots()).toEqual(["ann 1"]);
    expect(rig.listPendingShots()).toMatchObject([OWNER_QUESTION]);
  });
});

test("a cover that shows briefly as its booklet is closed raises no question", async () => {
  const rig = await startWithPages([1, 2, 3, 4, 1]);

  expect(rig.feedback).not.toContain("problem");
});

test("an undone page that stays in view is not hinted as captured", async () => {
  const rig = await startWithPages([1]);
  await rig.workflow.undoShot(rig.workflow.store.getState().latestShot!);
  await rig.advanceTime(LONG_HOLD_MS);

  expect(rig.getHint()).toEqual({ kind: "discarded" });
});

test("after Retake, a sheet whose number could not be read is shot once it can", async () => {
  const rig = await startCaptureRig();
  await rig.pressShutter(createView(null));
  await rig.workflow.retakeShot(rig.listPendingShots()[0]);
  await rig.showView(createView("MTH7B2|1|12"), LONG_HOLD_MS);

  expect(rig.listSlots()).toEqual(["ann 1"]);
});

test("a last page that briefly looks different after Next student is not shot again", async () => {
  const rig = await startWithPages([1, 2, 3, 4]);
  rig.workflow.selectStudent("ben");

  await rig.showView(createView("MTH7B2|4|4", { writer: "distorted", offset: 0.05 }), 1400);
  await rig.showView(createView("MTH7B2|1|4", { writer: "ben" }));

  expect(rig.listPendingShots()).toEqual([]);
  expect(rig.listSlots().at(-1)).toBe("ben 1");
});
