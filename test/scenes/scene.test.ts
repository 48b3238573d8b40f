import sharp from "sharp";
import { describe, expect, it } from "vitest";

import { encodePng } from "@/dev/scenes/image";
import { renderScene, renderScenePixels } from "@/dev/scenes/scene";
import { SCENE_KINDS } from "@/dev/scenes/settings";
import { renderSheet } from "@/dev/scenes/sheet";

import { getLevel, getMeanDifference } from "./pixels";

const page = renderSheet({ seed: 1, marker: "MTH7B2|4|12", longSide: 400 });
const baseOptions = { page, otherPage: page, seed: 1, width: 240, height: 320 };

function isOutsideFrame({ x, y }) {
  return x < 0 || y < 0 || x > baseOptions.width || y > baseOptions.height;
}

/** Returns the point `distance` pixels from corner `index` towards the opposite corner. */
function moveInward(corners, index, distance) {
  const [from, to] = [corners[index], corners[(index + 2) % 4]];
  const fraction = distance / Math.hypot(to.x - from.x, to.y - from.y);
  return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
}

describe("renderScene", () => {
  it("gives the same bytes for the same seed", async () => {
    const [first, second] = [await renderScene(baseOptions), await renderScene(baseOptions)];

    expect(first.jpeg.equals(second.jpeg)).toBe(true);
  });

  it("moves the camera with the seed", async () => {
    const [first, second] = [
      await renderScene(baseOptions),
      await renderScene({ ...baseOptions, seed: 2 }),
    ];

    expect(second.corners).not.toEqual(first.corners);
  });

  it("takes the page as PNG bytes", async () => {
    const fromPng = await renderScene({ ...baseOptions, page: await encodePng(page) });

    expect(fromPng.jpeg.equals((await renderScene(baseOptions)).jpeg)).toBe(true);
  });

  it("renders a different photo for every kind", async () => {
    const photos = new Set();
    for (const kind of SCENE_KINDS)
      photos.add((await renderScene({ ...baseOptions, kind })).jpeg.toString("base64"));

    expect(photos.size).toBe(SCENE_KINDS.length);
  });

  it.each([2, 3, 4, 5, 6, 7, 8])(
    "shows the same view once EXIF orientation %i is applied",
    async (exifOrientation) => {
      const expected = await sharp((await renderScene(baseOptions)).jpeg)
        .raw()
        .toBuffer();
      const { jpeg } = await renderScene({ ...baseOptions, exifOrientation });

      expect((await sharp(jpeg).metadata()).orientation).toBe(exifOrientation);
      expect(
        getMeanDifference(await sharp(jpeg).autoOrient().raw().toBuffer(), expected),
      ).toBeLessThan(3);
    },
  );
});

describe("the true corners", () => {
  it.each(["plain", "tilt45", "turned", "diagonal", "creased"])(
    "lie within 3 px of the paper's in a %s scene",
    async (kind) => {
      const scene = await renderScenePixels({
        ...baseOptions,
        kind,
        desk: "dark",
        clutterCount: 0,
      });

      for (const index of [0, 1, 2, 3]) {
        expect(getLevel(scene, moveInward(scene.corners, index, 3))).toBeGreaterThan(120);
        expect(getLevel(scene, moveInward(scene.corners, index, -3))).toBeLessThan(70);
      }
    },
  );

  it("start at the page's own top-left when it is upside down", async () => {
    const { corners } = await renderScene({ ...baseOptions, rotation: 180 });

    expect(corners[0].x).toBeGreaterThan(corners[2].x);
    expect(corners[0].y).toBeGreaterThan(corners[2].y);
  });

  it.each([
    ["plain", 0],
    ["tilt45", 0],
    ["corner-out", 1],
    ["side-out", 2],
  ])("of a %s scene include %i outside the frame", async (kind, expectedCount) => {
    const { corners } = await renderScene({ ...baseOptions, kind });

    expect(corners.filter(isOutsideFrame)).toHaveLength(expectedCount);
  });

  it.each(["overfill", "no-page"])("are null in a scene of kind %s", async (kind) => {
    expect((await renderScene({ ...baseOptions, kind })).corners).toBeNull();
  });
});
