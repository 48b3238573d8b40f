import sharp from "sharp";
import { beforeAll, describe, expect, test } from "vitest";

import { createSharpCodec } from "@/dev/node/sharpCodec";
import { loadHeadlessSkia } from "@/dev/node/skia";
import { openPhoto, photographSheet } from "@/test/support/pageScenes";
import { createPageReader } from "@/vision/pageReader";
import { runInScope } from "@/vision/skia/api";
import { getImageSize, openEncodedImage, rasterizeImage, readPixels } from "@/vision/skia/images";

let jpeg: Buffer;
beforeAll(async () => {
  ({ jpeg } = await photographSheet({}, { width: 1200, height: 1600 }));
});

async function readPageNo(bytes: Uint8Array) {
  const photo = await openPhoto(bytes);
  return (await photo.readPage().finally(() => photo.dispose())).marker?.pageNo;
}

function setJpegSize(bytes: Buffer, width: number, height: number): Buffer {
  const copy = Buffer.from(bytes);
  const frameHeaderOffset = copy.indexOf(Buffer.of(0xff, 0xc0));
  copy.writeUInt16BE(height, frameHeaderOffset + 5);
  copy.writeUInt16BE(width, frameHeaderOffset + 7);
  return copy;
}

describe("openPhoto", () => {
  test.each([
    ["an empty file", "empty", () => new Uint8Array(0)],
    ["a file that is not an image", "corrupt", () => Buffer.from("<html>Sign in to wifi</html>")],
    ["a JPEG truncated in its header", "corrupt", () => jpeg.subarray(0, 30)],
    ["a JPEG truncated in its pixels", "corrupt", () => jpeg.subarray(0, jpeg.length - 1000)],
    ["a 400 MP JPEG", "too_large", () => setJpegSize(jpeg, 20_000, 20_000)],
  ])("rejects %s as %s", async (_description, reason, createBytes) => {
    await expect(openPhoto(createBytes())).rejects.toMatchObject({
      name: "UnreadablePhotoError",
      reason,
    });
  });

  test.each([
    ["a 50 MP JPEG", () => sharp(jpeg).resize(6144, 8192, { kernel: "nearest" }).toBuffer()],
    [
      "a progressive grayscale JPEG",
      () => sharp(jpeg).toColourspace("b-w").jpeg({ progressive: true }).toBuffer(),
    ],
    [
      "a motion photo, with data after the JPEG",
      () => Buffer.concat([jpeg, Buffer.alloc(5000, 0xd9)]),
    ],
    ["a PNG", () => sharp(jpeg).png({ compressionLevel: 1 }).toBuffer()],
  ])("reads %s", async (_description, createBytes) => {
    expect(await readPageNo(await createBytes())).toBe(4);
  });

  test.each([
    [1, 1, "#fff"],
    [3000, 2, "#888"],
    [2, 3000, "#888"],
    [600, 800, "#000"],
  ])("keeps the whole frame of a plain %i×%i image in %s", async (width, height, background) => {
    const photo = await openPhoto(
      await sharp({ create: { width, height, channels: 3, background } })
        .jpeg()
        .toBuffer(),
    );
    const reading = await photo.readPage();
    const page = await photo.renderPage(reading.geometry).finally(() => photo.dispose());
    expect(reading).toMatchObject({ corners: null, marker: null, footer: null });
    expect(Math.max(page.width, page.height)).toBe(2000);
  });
});

describe("an open photo", () => {
  test("finishes a render during which it is disposed", async () => {
    const photo = await openPhoto(jpeg);
    const render = photo.renderPage((await photo.readPage()).geometry);
    photo.dispose();
    await expect(render).resolves.toMatchObject({ width: 1414, height: 2000 });
  });

  test("rejects a read after it is disposed", async () => {
    const photo = await openPhoto(jpeg);
    photo.dispose();
    await expect(photo.readPage()).rejects.toThrow("already disposed");
  });

  test.each([
    [
      "crossed",
      [
        [0, 0],
        [900, 900],
        [900, 0],
        [0, 900],
      ],
    ],
    [
      "anticlockwise",
      [
        [0, 0],
        [0, 900],
        [900, 900],
        [900, 0],
      ],
    ],
    [
      "collinear",
      [
        [0, 0],
        [100, 0],
        [200, 0],
        [300, 0],
      ],
    ],
  ])("refuses to render %s corners", async (_description, points) => {
    const photo = await openPhoto(jpeg);
    const render = photo.renderPage({ corners: points.map(([x, y]) => ({ x, y })) });
    await expect(render.finally(() => photo.dispose())).rejects.toThrow("convex and clockwise");
  });

  test("decodes again after the codec failed once", async () => {
    const skia = await loadHeadlessSkia();
    const codec = createSharpCodec(skia);
    const image = await codec.openImage(jpeg);
    let isDiskFull = false;
    const decode = (size) =>
      isDiskFull ? Promise.reject(new Error("ENOSPC")) : image.decode(size);
    const reader = createPageReader(skia, {
      ...codec,
      openImage: async () => ({ ...image, decode }),
    });
    const photo = await reader.openPhoto(jpeg);

    isDiskFull = true;
    await expect(photo.readPage()).rejects.toThrow("ENOSPC");
    isDiskFull = false;
    await expect(photo.readPage()).resolves.toMatchObject({ marker: { pageNo: 4 } });
    photo.dispose();
  });
});

describe("Skia's decoder, which the phone uses", () => {
  test.each([1, 2, 3, 4, 5, 6, 7, 8])(
    "applies EXIF orientation %i as sharp does",
    async (orientation) => {
      const bytes = await sharp(jpeg).resize(48).withMetadata({ orientation }).jpeg().toBuffer();
      const expected = await sharp(bytes).autoOrient().ensureAlpha().raw().toBuffer();
      const skia = await loadHeadlessSkia();
      const { data } = runInScope((track) => {
        const image = track(rasterizeImage(skia, track(openEncodedImage(skia, bytes))));
        return readPixels(image, getImageSize(image));
      });
      expect(
        Math.max(...data.map((level, index) => Math.abs(level - expected[index]))),
      ).toBeLessThan(12);
    },
  );
});
