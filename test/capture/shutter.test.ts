import { describe, expect, test } from "vitest";

import { CameraError, STILL_TIMEOUT_MS } from "@/capture/stills";
import { startCaptureRig } from "@/test/support/captureRig";
import { PLATFORMS } from "@/test/support/fakeCamera";
import { createLiveCode, createView } from "@/test/support/scriptedViews";

const PAGE_4 = "MTH7B2|4|12";
const PAGE_5 = "MTH7B2|5|12";

describe.each(PLATFORMS)("on %s", (platform) => {
  const options = { platform, isHandsFree: false };

  test("a press during a silent still gets a still of its own, without overlap", async () => {
    const rig = await startCaptureRig({ ...options, initialView: createView(PAGE_4) });
    await rig.advanceTime(200);
    rig.loop.pressShutter();
    await rig.showView(createView(PAGE_5), 400);

    expect(rig.listSlots()).toEqual(["ann 5"]);
    expect(rig.camera.overlapCount).toBe(0);
  });

  test("a press waits for a camera that is still starting", async () => {
    const rig = await startCaptureRig(options);
    rig.camera.isBound = false;
    await rig.pressShutter(createView(PAGE_4));
    rig.camera.isBound = true;
    await rig.advanceTime(STILL_TIMEOUT_MS);

    expect(rig.listSlots()).toEqual(["ann 4"]);
  });

  test("a camera that never answers is reported", async () => {
    const rig = await startCaptureRig(options);
    rig.camera.isBound = false;
    await rig.pressShutter(createView(PAGE_4));
    await rig.advanceTime(15_000);

    expect(rig.workflow.store.getState().failure?.error).toBeInstanceOf(CameraError);
  });

  test("a live marker inside the outline stands in for one that the still lacks", async () => {
    const rig = await startCaptureRig(options);
    await rig.pressShutter(createView(null, {}, [createLiveCode(PAGE_4)]));

    expect(rig.listSlots()).toEqual(["ann 4"]);
  });
});

test("a black first frame is taken again", async () => {
  const initialView = createView(null, { hasEdges: false, brightness: 0 });
  const rig = await startCaptureRig({ isHandsFree: false, initialView });
  rig.loop.pressShutter();
  await rig.advanceTime(500);
  await rig.showView(createView(PAGE_4));

  expect(rig.listSlots()).toEqual(["ann 4"]);
});

describe("a live marker is not used", () => {
  test("if the still shows another", async () => {
    const rig = await startCaptureRig({ isHandsFree: false });
    await rig.pressShutter(createView(PAGE_5, {}, [createLiveCode(PAGE_4)]));

    expect(rig.listSlots()).toEqual(["ann 5"]);
  });

  test("if it lies outside the outline", async () => {
    const rig = await startCaptureRig({ isHandsFree: false });
    await rig.pressShutter(createView(null, {}, [createLiveCode(PAGE_4, -0.03)]));

    expect(rig.listPendingShots()).toMatchObject([{ warning: { kind: "needs_page_no" } }]);
  });

  test("if it was seen only before the shot", async () => {
    const rig = await startCaptureRig({ isHandsFree: false });
    await rig.showView(createView(PAGE_4));
    await rig.pressShutter(createView(null));

    expect(rig.listPendingShots()).toMatchObject([{ warning: { kind: "needs_page_no" } }]);
  });
});

describe("the one-shot flow", () => {
  test("takes no shot by itself", async () => {
    const rig = await startCaptureRig({ isHandsFree: false });
    await rig.showView(createView(PAGE_4), 5000);

    expect(rig.listSlots()).toEqual([]);
  });

  test("finishes only once its warning is answered", async () => {
    const rig = await startCaptureRig({ isHandsFree: false });
    await rig.pressShutter(createView("ENG7A1|2|8"));
    expect(rig.workflow.store.getState().isFinished).toBe(false);

    await rig.workflow.answerShot(rig.listPendingShots()[0], { kind: "keep_wrong_paper" });
    expect(rig.workflow.store.getState().isFinished).toBe(true);
  });

  test("applies to a retake even with Hands-free on", async () => {
    const rig = await startCaptureRig();
    await rig.showView(createView(PAGE_4));
    rig.reopenCamera("ann", { kind: "retake", pageId: rig.listPages()[0].id });
    await rig.pressShutter(createView(PAGE_4));

    expect(rig.workflow.store.getState().isFinished).toBe(true);
  });
});

describe("going to the background", () => {
  test("saves a still that was already exposed", async () => {
    const rig = await startCaptureRig({ isHandsFree: false });
    await rig.showView(createView(PAGE_4), 300);
    rig.loop.pressShutter();
    await rig.advanceTime(200);
    rig.loop.setSource(null);
    await rig.advanceTime(1000);

    expect(rig.listSlots()).toEqual(["ann 4"]);
  });

  test("reports a press that got no still, instead of shooting whatever is there later", async () => {
    const rig = await startCaptureRig({ isHandsFree: false, initialView: createView(PAGE_4) });
    rig.loop.pressShutter();
    rig.loop.setSource(null);
    await rig.showView(createView(PAGE_5));
    rig.loop.setSource(rig.camera);
    await rig.advanceTime(2000);

    expect(rig.listSlots()).toEqual([]);
    expect(rig.workflow.store.getState().failure?.error).toBeInstanceOf(CameraError);
  });
});

test("in hands-free, a page that the shutter took is not shot again", async () => {
  const rig = await startCaptureRig();
  await rig.pressShutter(createView(PAGE_4));
  await rig.advanceTime(5000);

  expect(rig.feedback).toEqual(["page_done"]);
});
