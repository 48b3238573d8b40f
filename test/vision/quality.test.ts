import { describe, expect, test } from "vitest";

import { SKIN_TONES } from "@/dev/scenes/settings";
import { fillRectangles, MARKER_TEXT, previewSheet, readSheet } from "@/test/support/pageScenes";
import { getDistance } from "@/vision/math";

const PREVIEW_SIZE = { width: 600, height: 800 };

describe("quality flags", () => {
  test("warns of blurred writing even when the code reads", async () => {
    const reading = await readSheet(
      { marker: { text: MARKER_TEXT, sizeMm: 36 } },
      { defocusMm: 0.5 },
    );
    expect(reading).toMatchObject({ marker: { pageNo: 4 }, qualityFlags: ["blurred"] });
  });

  test.each([
    ["blurred", "camera shake", { motionBlurMm: 3 }],
    ["blurred", "defocus in dim, noisy light", { kind: "dim", defocusMm: 0.7 }],
    ["glare", "a reflection on the writing", { kind: "glare" }],
    ["cut_off", "a side outside the frame", { kind: "side-out" }],
  ])("raises '%s' for %s", async (flag, _description, scene) => {
    expect((await readSheet({}, scene)).qualityFlags).toEqual([flag]);
  });

  const ruledLines = Array.from({ length: 28 }, (_, index) => [20, 45 + 8 * index, 170, 0.25]);

  test.each([
    ["a blank page under a shadow", { layout: "blank", marker: null }, { shadow: 0.5 }],
    ["a nearly blank, creased page", { layout: "nearly-blank" }, { kind: "creased" }],
    [
      "an unused ruled page",
      { layout: "blank", draw: fillRectangles("#555", ...ruledLines) },
      { kind: "booklet" },
    ],
    ["faint pencil in dim light", { pencilDarkness: 0.1 }, { kind: "dim" }],
    ["slightly soft focus", {}, { defocusMm: 0.2 }],
    ["very bright paper", {}, { brightness: 1, lightColor: [1, 1, 1] }],
    ["the tip of a corner outside the frame", {}, { kind: "corner-out" }],
  ])("raises nothing for %s", async (_description, sheet, scene) => {
    expect((await readSheet(sheet, scene)).qualityFlags).toEqual([]);
  });
});

describe("the preview", () => {
  test("finds the page's corners", async () => {
    const { scene, preview } = await previewSheet({}, PREVIEW_SIZE);
    const errors = scene.corners.map((corner, index) =>
      getDistance(corner, preview.corners[index]),
    );
    expect(Math.max(...errors)).toBeLessThan(10);
  });

  test("measures the brightness of the page, not of the desk", async () => {
    const lit = await previewSheet(
      {},
      { ...PREVIEW_SIZE, desk: "dark", fill: 0.55, brightness: 0.9 },
    );
    const dim = await previewSheet({}, { ...PREVIEW_SIZE, brightness: 0.3 });
    expect(lit.preview.brightness).toBeGreaterThan(0.7);
    expect(dim.preview.brightness).toBeLessThan(0.35);
  });

  test.each(SKIN_TONES)("sees a hand of skin tone %s over the writing", async (skinTone) => {
    const { preview } = await previewSheet({}, { ...PREVIEW_SIZE, hand: "over-writing", skinTone });
    expect(preview.isOccluded).toBe(true);
  });

  test.each([
    ["thumbs on the margins", {}, { hand: "two-thumbs" }],
    ["fingers on an edge", {}, { hand: "fingers" }],
    ["a shadow under a warm lamp", {}, { shadow: 0.6, lightColor: [1, 0.82, 0.58] }],
    ["a skin-coloured picture", { draw: fillRectangles("#c68c62", [50, 100, 110, 80]) }, {}],
  ])("does not take %s for a hand over the writing", async (_description, sheet, scene) => {
    const { preview } = await previewSheet(sheet, { ...PREVIEW_SIZE, ...scene });
    expect(preview).toMatchObject({ corners: expect.any(Array), isOccluded: false });
  });
});
