import sharp from "sharp";
import { describe, expect, test } from "vitest";

import { createNodePageReader } from "@/dev/node/pageReader";
import { renderSheet } from "@/dev/scenes/sheet";
import {
  createBoxMm,
  decodeGray,
  fillRectangles,
  getLevel,
  MARKER_TEXT,
  openPhoto,
  photographSheet,
  storeSheet,
} from "@/test/support/pageScenes";
import { getDistance } from "@/vision/math";
import type { GrayImage } from "@/vision/types";

/** A black square near the top left corner shows which way up a page is stored. */
const drawSquare = fillRectangles("#000", [20, 50, 16, 16]);
const SQUARE_CENTER = createBoxMm(25, 55, 6, 6);

/** The angle of the one dark line that lies within 15 mm of `yMm`. */
function measureLineDegrees({ data, width, height }: GrayImage, yMm: number): number {
  const findDarkestRow = (x: number) => {
    const rows = Array.from(
      { length: 200 },
      (_, row) => Math.round((yMm / 297) * height) - 100 + row,
    );
    return rows.reduce((best, y) => (data[y * width + x] < data[best * width + x] ? y : best));
  };
  return (Math.atan2(findDarkestRow(1100) - findDarkestRow(300), 800) * 180) / Math.PI;
}

/** How far the corner that becomes the stored page's top left is from the sheet's, in pixels. */
async function measureTopLeftError(...options: Parameters<typeof photographSheet>) {
  const scene = await photographSheet(...options);
  const photo = await openPhoto(scene.jpeg);
  const { geometry } = await photo.readPage().finally(() => photo.dispose());
  return getDistance(geometry.corners[0], scene.corners[0]);
}

describe("the stored page", () => {
  test("is an A4 JPEG of 2000 px, with a thumbnail", async () => {
    const { page } = await storeSheet();
    expect(await sharp(page.jpeg).metadata()).toMatchObject({
      format: "jpeg",
      width: 1414,
      height: 2000,
    });
    expect(await sharp(page.thumbnail).metadata()).toMatchObject({ width: 283, height: 400 });
  });

  test("shows every thin line in its thumbnail", async () => {
    const lineYs = Array.from({ length: 20 }, (_, index) => 50 + 10.1 * index);
    const draw = fillRectangles("#000", ...lineYs.map((y) => [35, y, 140, 0.2]));
    const thumbnail = await decodeGray(
      (await storeSheet({ layout: "blank", draw })).page.thumbnail,
    );
    const levels = lineYs.map((y) => getLevel(thumbnail, createBoxMm(100, y - 4, 10, 8), 0));
    expect(Math.max(...levels)).toBeLessThan(220);
  });

  test("is the whole frame, unstretched, if no edges are in view", async () => {
    const { reading, page } = await storeSheet({ layout: "table" }, { kind: "overfill" });
    expect(reading.corners).toBeNull();
    expect(page).toMatchObject({ width: 1500, height: 2000 });
  });

  test.each(["torn", "dog-ear", "stapled", "covered-corner", "corner-out"])(
    "is level in the scene '%s'",
    async (kind) => {
      const lineYs = [70, 150, 230];
      const draw = fillRectangles("#000", ...lineYs.map((y) => [35, y, 140, 0.6]));
      const { stored } = await storeSheet(
        { layout: "blank", draw },
        { kind, tilt: 25, rotation: 8 },
      );
      for (const y of lineYs) {
        expect(getLevel(stored, createBoxMm(40, y - 5, 130, 10), 0.02)).toBeLessThan(100);
        expect(Math.abs(measureLineDegrees(stored, y))).toBeLessThanOrEqual(1);
      }
    },
  );

  test.each(["tilt30", "white-desk", "stack", "booklet"])(
    "keeps marks 4 mm from every edge in the scene '%s'",
    async (kind) => {
      const marks = [4, 104, 204].flatMap((x) => [4, 148, 291].map((y) => [x, y, 2, 2]));
      const draw = fillRectangles("#000", ...marks);
      const { stored } = await storeSheet({ layout: "blank", footer: null, draw }, { kind });
      for (const [x, y] of marks) {
        // The box stops short of the page's border, where a sliver of desk could pass for the mark.
        expect(getLevel(stored, createBoxMm(x - 2.5, y - 2.5, 7, 7), 0.03)).toBeLessThan(100);
      }
    },
  );

  test("is the page of an open booklet whose marker is filed", async () => {
    const otherPage = renderSheet({ seed: 2, marker: "MTH7B2|3|12" });
    const scene = { kind: "booklet", gutter: "left", fill: 0.66, otherPage };
    const { reading, stored } = await storeSheet({ draw: drawSquare }, scene);
    expect(reading.marker?.pageNo).toBe(4);
    expect(getLevel(stored, SQUARE_CENTER, 1)).toBeLessThan(60);
  });

  test("follows manually placed corners", async () => {
    const { jpeg, corners } = await photographSheet(
      { draw: drawSquare },
      { rotation: 90, tilt: 30 },
    );
    const photo = await openPhoto(jpeg);
    const page = await photo.renderPage({ corners }).finally(() => photo.dispose());
    expect(page).toMatchObject({ width: 1414, height: 2000 });
    expect(getLevel(await decodeGray(page.jpeg), SQUARE_CENTER, 1)).toBeLessThan(60);
  });
});

describe("orientation", () => {
  test.each([
    [90, 3],
    [180, 6],
    [270, 5],
  ])(
    "stores a page turned by %i° with EXIF orientation %i upright",
    async (rotation, exifOrientation) => {
      const { stored } = await storeSheet({ draw: drawSquare }, { rotation, exifOrientation });
      expect(getLevel(stored, SQUARE_CENTER, 1)).toBeLessThan(60);
    },
  );

  test.each([2, 4, 7, 8])("applies EXIF orientation %i", async (exifOrientation) => {
    expect(await measureTopLeftError({}, { exifOrientation })).toBeLessThan(20);
  });

  test.each([90, 180, 270])("turns a page at %i° upright by its footer", async (rotation) => {
    const sheet = { marker: null, footer: "Page 4 of 12" };
    expect(await measureTopLeftError(sheet, { rotation })).toBeLessThan(20);
  });

  test("takes the orientation from the footer if the code is at 45°", async () => {
    const sheet = { marker: { text: MARKER_TEXT, rotation: 45, position: { x: 170, y: 40 } } };
    expect(await measureTopLeftError(sheet, { rotation: 180 })).toBeLessThan(20);
  });

  test("stores a landscape page as landscape", async () => {
    const { page } = await storeSheet({ isLandscape: true }, { rotation: 90 });
    expect(page).toMatchObject({ width: 2000, height: 1414 });
  });

  test.each([
    [1, [0.9, 0, 1, 0.1], 300],
    [2, [0.9, 0.9, 1, 1], 200],
    [3, [0, 0.9, 0.1, 1], 300],
  ])(
    "rotatePage moves the top left corner clockwise by %i quarter turns",
    async (quarterTurns, expectedBox, expectedWidth) => {
      const jpeg = await sharp({
        create: { width: 50, height: 50, channels: 3, background: "#000" },
      })
        .extend({ right: 150, bottom: 250, background: "#fff" })
        .jpeg()
        .toBuffer();
      const page = await (await createNodePageReader()).rotatePage(jpeg, quarterTurns);
      expect(page.width).toBe(expectedWidth);
      expect(getLevel(await decodeGray(page.jpeg), expectedBox, 1)).toBeLessThan(20);
    },
  );
});
