import { assert, integer, property, uint8Array } from "fast-check";
import sharp from "sharp";
import { beforeAll, expect, it } from "vitest";

import { JpegInspector } from "@/server/uploads/jpegInspector";
import { createJpeg } from "@/test/support/apiClient";

const DIMENSIONS = { width: 30, height: 42 };
let jpeg: Buffer;

beforeAll(async () => {
  jpeg = await createJpeg(DIMENSIONS.width, DIMENSIONS.height);
});

function inspectBytes(bytes: Buffer, chunkSize = 65_536) {
  const inspector = new JpegInspector();
  for (let offset = 0; offset < bytes.length; offset += chunkSize) {
    inspector.update(bytes.subarray(offset, offset + chunkSize));
  }
  return inspector.getDimensions();
}

/** Embeds a complete JPEG in an APP1 segment, as a camera does with its thumbnail. */
async function embedThumbnail(image: Buffer): Promise<Buffer> {
  const thumbnail = await createJpeg(8, 8);
  const segmentHeader = Buffer.from([0xff, 0xe1, 0, 0]);
  segmentHeader.writeUInt16BE(thumbnail.length + 2, 2);
  return Buffer.concat([image.subarray(0, 2), segmentHeader, thumbnail, image.subarray(2)]);
}

const ENCODINGS: [string, () => Promise<Buffer>][] = [
  ["baseline", async () => jpeg],
  ["progressive", () => sharp(jpeg).jpeg({ progressive: true }).toBuffer()],
  ["single-channel", () => sharp(jpeg).toColourspace("b-w").jpeg().toBuffer()],
  ["ICC-tagged", () => sharp(jpeg).withIccProfile("p3").jpeg().toBuffer()],
  ["thumbnail-bearing", () => embedThumbnail(jpeg)],
];

it.each(ENCODINGS)("measures a %s JPEG however it is split into chunks", async (_name, encode) => {
  const bytes = await encode();
  for (let chunkSize = 1; chunkSize <= bytes.length; chunkSize++) {
    expect(inspectBytes(bytes, chunkSize), `chunk size ${chunkSize}`).toEqual(DIMENSIONS);
  }
});

it.each(ENCODINGS)("rejects a %s JPEG truncated at any byte", async (_name, encode) => {
  const bytes = await encode();
  for (let length = 0; length < bytes.length; length++) {
    expect(inspectBytes(bytes.subarray(0, length)), `length ${length}`).toBeNull();
  }
});

it("accepts a camera's trailer after the end marker", () => {
  expect(inspectBytes(Buffer.concat([jpeg, Buffer.from("trailer")]))).toEqual(DIMENSIONS);
});

it("rejects random bytes between a start and an end marker", () => {
  assert(
    property(uint8Array({ maxLength: 300 }), integer({ min: 1, max: 64 }), (bytes, chunkSize) => {
      const file = Buffer.from([0xff, 0xd8, 0xff, ...bytes, 0xff, 0xd9]);
      expect(inspectBytes(file, chunkSize)).toBeNull();
    }),
  );
});
