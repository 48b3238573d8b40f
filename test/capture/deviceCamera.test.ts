import sharp from "sharp";
import { describe, expect, test } from "vitest";

import { mapAndroidCodePoint, mapIosCodePoint } from "@/device/camera/codePoints";
import { alignStillWithPreview } from "@/device/camera/stillOrientation";

async function createJpeg(width: number, height: number, orientation?: number) {
  const image = sharp({ create: { width, height, channels: 3, background: "white" } });
  return (orientation ? image.withMetadata({ orientation }) : image).jpeg().toBuffer();
}

describe("alignStillWithPreview", () => {
  test.each([
    [6, 0],
    [1, 1],
    [8, 2],
    [3, 3],
  ])(
    "EXIF orientation %i becomes portrait after %i quarter turns",
    async (orientation, quarterTurns) => {
      const jpeg = await createJpeg(40, 30, orientation);

      expect(alignStillWithPreview(jpeg)).toBe(quarterTurns);
      expect((await sharp(jpeg).metadata()).orientation).toBe(6);
    },
  );

  test("it rewrites big-endian EXIF, as iOS writes it", async () => {
    const plain = await createJpeg(40, 30);
    const exifSegment = Buffer.from(
      [
        "ffe10022",
        "457869660000",
        "4d4d002a00000008",
        "0001",
        "011200030000000100030000",
        "00000000",
      ].join(""),
      "hex",
    );
    const jpeg = Buffer.concat([plain.subarray(0, 2), exifSegment, plain.subarray(2)]);

    expect(alignStillWithPreview(jpeg)).toBe(3);
    expect((await sharp(jpeg).metadata()).orientation).toBe(6);
  });

  test.each([
    ["portrait pixels", () => createJpeg(30, 40, 1)],
    ["no EXIF", () => createJpeg(40, 30)],
    ["no bytes", async () => Buffer.alloc(0)],
  ])("a still with %s is unchanged", async (_, createStill) => {
    const jpeg = await createStill();
    const original = Buffer.from(jpeg);

    expect(alignStillWithPreview(jpeg)).toBe(0);
    expect(jpeg).toEqual(original);
  });
});

describe("a code at 75% across and 25% down the preview", () => {
  const size = { width: 360, height: 480 };
  const expectedPoint = { x: 0.75, y: 0.25 };

  test("is located on iOS however the phone is held", () => {
    expect(mapIosCodePoint({ x: 270, y: 120 }, { ...size, quarterTurns: 1 })).toEqual(
      expectedPoint,
    );
  });

  // In landscape, Android scales a 640 × 480 frame over the view, with an x offset of -140.
  test.each([
    [0, { x: 270, y: 120 }],
    [1, { x: 20, y: 120 }],
    [2, { x: 90, y: 360 }],
    [3, { x: 340, y: 360 }],
  ] as const)("is located on Android at %i quarter turns", (quarterTurns, point) => {
    expect(mapAndroidCodePoint(point, { ...size, quarterTurns })).toEqual(expectedPoint);
  });
});
