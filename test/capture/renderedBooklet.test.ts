import { beforeAll, expect, test } from "vitest";

import { photographOpenBooklet, renderAnswerSheet } from "@/dev/bench/class/answerSheets";
import { auditPages } from "@/dev/bench/class/audit";
import { createPile, type PilePage } from "@/dev/bench/class/pile";
import { createNodePageReader } from "@/dev/node/pageReader";
import { toSharp } from "@/dev/scenes/image";
import type { SceneOptions } from "@/dev/scenes/scene";
import { startCaptureRig } from "@/test/support/captureRig";
import type { CameraView } from "@/test/support/fakeCamera";
import { createLiveCode } from "@/test/support/scriptedViews";
import type { PageReader } from "@/vision/types";

// The engine, the real page reader and the real offline client, on rendered photos.

const pile = createPile({ kind: "plain", studentCount: 2, pageCount: 12, seed: 3 });
const [annPages, benPages] = pile.map(({ pages }) => pages);
let pageReader: PageReader;

beforeAll(async () => {
  pageReader = await createNodePageReader();
});

async function renderView(
  page: PilePage,
  options: Partial<SceneOptions> = {},
): Promise<CameraView> {
  return { jpeg: await photographOpenBooklet(page, { seed: 3, ...options }), codes: [] };
}

async function auditStoredPages(rig: Awaited<ReturnType<typeof startCaptureRig>>) {
  rig.loop.setSource(null);
  await rig.advanceTime(1000);
  const storedPages = [];
  for (const page of rig.listPages()) {
    const uri = await rig.account.images.loadImageUri(page, "full");
    const jpeg = Buffer.from(
      await rig.phone.files.readFile(uri.replace(rig.phone.files.rootUri, "")),
    );
    storedPages.push({ rosterNo: page.studentId === "ann" ? 1 : 2, pageNo: page.pageNo, jpeg });
  }
  return auditPages(storedPages, pile);
}

test("12 turned pages, with a hand, a blur and a pause, give 12 sharp images that match their slots", async () => {
  const rig = await startCaptureRig({ pageReader, initialView: await renderView(annPages[0]) });
  for (const page of annPages) {
    if (page.pageNo === 3)
      await rig.showView(await renderView(page, { hand: "over-writing" }), 800);
    if (page.pageNo === 6) await rig.showView(await renderView(page, { defocusMm: 0.8 }), 800);
    await rig.showView(await renderView(page), 1300);
    if (page.pageNo === 9)
      await rig.showView(await renderView(page, { shift: { x: 0.04, y: 0.02 } }), 1300);
  }

  expect(await auditStoredPages(rig)).toEqual({ filed: 12, misfiled: 0, doubled: 0 });
  expect(rig.feedback).not.toContain("problem");
}, 180_000);

test("the crop and the marker come from the still, not from the preview before it", async () => {
  const preview = await renderView(annPages[3], { fill: 0.6, shift: { x: -0.12, y: 0.1 } });
  const rig = await startCaptureRig({
    pageReader,
    isHandsFree: false,
    initialView: { ...preview, codes: [createLiveCode("MTH7B2|4|12", 0.45)] },
  });
  await rig.advanceTime(300);
  rig.camera.view = await renderView(annPages[4]);
  rig.loop.pressShutter();
  await rig.advanceTime(300);

  expect(rig.listSlots()).toEqual(["ann 5"]);
  expect(await auditStoredPages(rig)).toMatchObject({ filed: 1 });
});

test("blurred writing is warned of even though the code reads", async () => {
  const page = renderAnswerSheet(annPages[0], { marker: { text: "MTH7B2|1|12", sizeMm: 45 } });
  const initialView = await renderView(annPages[0], { page, defocusMm: 0.6 });
  const rig = await startCaptureRig({ pageReader, isHandsFree: false, initialView });
  rig.loop.pressShutter();
  await rig.advanceTime(600);

  expect(rig.listPendingShots()).toMatchObject([
    { facts: { marker: { pageNo: 1 } }, warning: { qualityFlags: ["blurred"] } },
  ]);
});

test("handwriting alone tells the next student's page 1 from the last one, moved", async () => {
  const rig = await startCaptureRig({ pageReader, initialView: await renderView(annPages[0]) });
  await rig.advanceTime(900);
  rig.workflow.selectStudent("ben");
  await rig.showView(await renderView(annPages[0], { rotation: 8, fill: 0.72 }), 1300);
  await rig.showView(await renderView(benPages[0]), 1300);

  expect(await auditStoredPages(rig)).toEqual({ filed: 2, misfiled: 0, doubled: 0 });
});

test("the audit counts another student's page as misfiled, and a second copy as doubled", async () => {
  const jpeg = await toSharp(renderAnswerSheet(annPages[0])).jpeg().toBuffer();
  const slots = [
    { rosterNo: 1, pageNo: 1 },
    { rosterNo: 1, pageNo: 1 },
    { rosterNo: 2, pageNo: 1 },
    { rosterNo: 1, pageNo: 2 },
  ];

  expect(
    await auditPages(
      slots.map((slot) => ({ ...slot, jpeg })),
      pile,
    ),
  ).toEqual({ filed: 1, misfiled: 2, doubled: 1 });
});
