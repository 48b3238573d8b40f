import { describe, expect, test } from "vitest";

import { IDLE_TIMEOUT_MS } from "@/capture/stillLoop";
import { startCaptureRig } from "@/test/support/captureRig";
import { PLATFORMS } from "@/test/support/fakeCamera";
import { createLiveCode, createView, EMPTY_DESK } from "@/test/support/scriptedViews";

const PAGE_1 = "MTH7B2|1|12";
const PAGE_2 = "MTH7B2|2|12";
const ONLY_PAGE = "MTH7B2|1|1";

describe.each(PLATFORMS)("on %s", (platform) => {
  test("each turned page is shot once, and the last one buzzes differently", async () => {
    const rig = await startCaptureRig({ platform, pageCount: 3 });
    for (const pageNo of [1, 2, 3]) await rig.showView(createView(`MTH7B2|${pageNo}|3`), 5000);

    expect(rig.listSlots()).toEqual(["ann 1", "ann 2", "ann 3"]);
    expect(rig.feedback).toEqual(["page_done", "page_done", "student_done"]);
  });

  test("the facing page's live code does not decide the page", async () => {
    const rig = await startCaptureRig({ platform });
    await rig.showView(
      createView(PAGE_2, {}, [createLiveCode(PAGE_1, -0.03), createLiveCode(PAGE_2)]),
    );

    expect(rig.listSlots()).toEqual(["ann 2"]);
  });

  test("a wrong paper is warned of once from the preview, and not shot", async () => {
    const rig = await startCaptureRig({ platform });
    await rig.showView(createView("ENG7A1|2|8"), 5000);

    expect(rig.getHint()).toEqual({ kind: "wrong_paper", paperCode: "ENG7A1" });
    expect(rig.feedback).toEqual(["problem"]);
    expect(rig.listPendingShots()).toEqual([]);
  });
});

describe("steadiness", () => {
  test("a moving sheet is not shot", async () => {
    const rig = await startCaptureRig();
    for (let step = 0; step < 20; step++)
      await rig.showView(createView(PAGE_1, { offset: step * 0.02 - 0.3 }), 100);

    expect(rig.listSlots()).toEqual([]);
  });

  test("a motionless live code lets a slow camera shoot its first still", async () => {
    const rig = await startCaptureRig();
    rig.loop.setPaused(true);
    await rig.advanceTime(500);
    await rig.showView(createView(PAGE_1), 500);
    rig.camera.stillDurationMs = 1000;
    rig.loop.setPaused(false);
    await rig.advanceTime(1300);

    expect(rig.listSlots()).toEqual(["ann 1"]);
  });

  test("a sheet with only a footer is shot", async () => {
    const rig = await startCaptureRig();
    await rig.showView(createView(null, { footer: { pageNo: 1, pageCount: 12 } }), 3000);

    expect(rig.listSlots()).toEqual(["ann 1"]);
  });
});

describe("re-arming", () => {
  test("a hand that passes over a captured page does not repeat it", async () => {
    const rig = await startCaptureRig();
    await rig.showView(createView(PAGE_1));
    await rig.showView(createView(null, { hasEdges: false, isOccluded: true }), 2000);
    await rig.showView(createView(PAGE_1), 3000);

    expect(rig.feedback).toEqual(["page_done"]);
  });

  test("the sheet still in view is not filed under the next student", async () => {
    const rig = await startCaptureRig({ pageCount: 1 });
    await rig.showView(createView(ONLY_PAGE));
    rig.workflow.selectStudent("ben");
    await rig.advanceTime(10_000);

    expect(rig.feedback).toEqual(["student_done"]);
  });

  test("the sheet still in view is not shot when the camera reopens for the next student", async () => {
    const rig = await startCaptureRig({ pageCount: 1 });
    await rig.showView(createView(ONLY_PAGE));
    rig.reopenCamera("ben");
    await rig.advanceTime(10_000);

    expect(rig.feedback).toEqual(["student_done"]);
  });

  test("a one-page exam works on a pile, where the view is never empty", async () => {
    const rig = await startCaptureRig({ pageCount: 1 });
    for (const writer of ["ann", "ben", "cai"]) {
      rig.workflow.selectStudent(writer);
      await rig.showView(createView(ONLY_PAGE, { writer }), 3500);
    }

    expect(rig.listSlots()).toEqual(["ann 1", "ben 1", "cai 1"]);
  });

  test("a finished booklet's cover is questioned after Next student", async () => {
    const rig = await startCaptureRig({ pageCount: 2 });
    for (const pageNo of [1, 2]) await rig.showView(createView(`MTH7B2|${pageNo}|2`));
    rig.workflow.selectStudent("ben");
    await rig.showView(createView("MTH7B2|1|2"));

    expect(rig.listPendingShots()).toMatchObject([{ warning: { doubt: "previous_booklet" } }]);
  });

  test("leafing back through captured pages raises no banner", async () => {
    const rig = await startCaptureRig();
    for (const markerText of [PAGE_1, PAGE_2, PAGE_1]) await rig.showView(createView(markerText));

    expect(rig.feedback).toEqual(["page_done", "page_done"]);
  });

  test("an undone page is shot again only after it has left the view", async () => {
    const rig = await startCaptureRig();
    await rig.showView(createView(PAGE_1));
    await rig.workflow.undoShot(rig.workflow.store.getState().latestShot!);
    await rig.advanceTime(5000);
    expect(rig.listSlots()).toEqual([]);

    await rig.showView(EMPTY_DESK, 2000);
    await rig.showView(createView(PAGE_1));
    expect(rig.listSlots()).toEqual(["ann 1"]);
  });
});

describe("defects", () => {
  test.each([{ qualityFlags: ["blurred" as const] }, { isOccluded: true }])(
    "a still with %o is taken again quietly",
    async (defect) => {
      const rig = await startCaptureRig();
      await rig.showView(createView(PAGE_1, defect), 3000);
      await rig.showView(createView(PAGE_1));

      expect(rig.listPages()).toMatchObject([{ pageNo: 1, flags: [] }]);
      expect(rig.feedback).toEqual(["page_done"]);
    },
  );

  test("a lasting blur is put to the teacher", async () => {
    const rig = await startCaptureRig();
    await rig.showView(createView(PAGE_1, { qualityFlags: ["blurred"] }), 6000);

    expect(rig.listPendingShots()).toMatchObject([{ warning: { kind: "poor_quality" } }]);
  });

  test.each([
    ["move_closer", createView(PAGE_1, { size: 0.4 })],
    ["more_light", createView(PAGE_1, { brightness: 0.1 })],
    ["move_hand", createView(PAGE_1, { isOccluded: true })],
    ["move_back", createView(PAGE_1, { qualityFlags: ["cut_off"] })],
    ["no_number", createView(null)],
    ["find_page", EMPTY_DESK],
  ])("the hint %s is shown instead of a shot", async (kind, view) => {
    const rig = await startCaptureRig();
    await rig.showView(view);

    expect(rig.getHint()).toEqual({ kind });
    expect(rig.feedback).toEqual([]);
  });

  test("a coded page whose edges are never found is kept whole, with a notice", async () => {
    const rig = await startCaptureRig();
    await rig.showView(createView(PAGE_1, { hasEdges: false }), 8000);

    expect(rig.listPages()).toMatchObject([{ isUncropped: true }]);
    expect(rig.workflow.store.getState().notice?.kind).toBe("edges_not_found");
  });
});

describe("idling", () => {
  test("stills stop when nothing has been in view", async () => {
    const rig = await startCaptureRig();
    await rig.advanceTime(IDLE_TIMEOUT_MS + 1000);
    const stillCount = rig.camera.stillQualities.length;
    await rig.advanceTime(10_000);

    expect(rig.camera.stillQualities).toHaveLength(stillCount);
    expect(rig.getHint()).toEqual({ kind: "idle" });
  });

  test("a coded sheet restarts them", async () => {
    const rig = await startCaptureRig();
    await rig.advanceTime(IDLE_TIMEOUT_MS + 1000);
    await rig.showView(createView(PAGE_1));

    expect(rig.listSlots()).toEqual(["ann 1"]);
  });
});

test("between stills the outline follows the live code", async () => {
  const rig = await startCaptureRig({ isHandsFree: false });
  await rig.showView(createView(PAGE_1), 2000);
  const [cornerBefore] = rig.viewfinder.store.getState().outline!;
  rig.loop.reportCode(createLiveCode(PAGE_1, 0.75));

  expect(rig.viewfinder.store.getState().outline![0].x).toBeCloseTo(cornerBefore.x + 0.05);
});

test("only the still that becomes the shot has full quality", async () => {
  const rig = await startCaptureRig();
  await rig.advanceTime(2000);
  await rig.showView(createView(PAGE_1), 2000);

  expect(rig.camera.stillQualities.filter((quality) => quality === "full")).toHaveLength(1);
});

test("every photo is disposed", async () => {
  const rig = await startCaptureRig();
  for (const markerText of [PAGE_1, "ENG7A1|1|8", null, PAGE_2])
    await rig.showView(createView(markerText));

  expect(rig.openPhotos.size).toBe(0);
});
