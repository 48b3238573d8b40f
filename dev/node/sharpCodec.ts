import sharp from "sharp";

import type { ImageCodec } from "@/vision/codec";
import { ALPHA_OPAQUE, COLOR_RGBA_8888, runInScope, type SkiaApi } from "@/vision/skia/api";
import { getImageSize, readPixels } from "@/vision/skia/images";
import { type Size, UnreadablePhotoError } from "@/vision/types";

function throwCorruptError(cause: Error): never {
  throw new UnreadablePhotoError("corrupt", `The image could not be decoded: ${cause.message}`);
}

async function decodeImage(skia: SkiaApi, bytes: Uint8Array, { width, height }: Size) {
  const pixels = await sharp(bytes, { autoOrient: true, failOn: "error" })
    .resize(width, height, { fit: "fill", kernel: "linear" })
    .toColourspace("srgb")
    .ensureAlpha()
    .raw()
    .toBuffer()
    .catch(throwCorruptError);
  const info = { width, height, colorType: COLOR_RGBA_8888, alphaType: ALPHA_OPAQUE };
  const image = runInScope((track) =>
    skia.Image.MakeImage(info, track(skia.Data.fromBytes(pixels)), width * 4),
  );
  if (!image) throw new Error(`Could not allocate a ${width}×${height} image`);
  return image;
}

/** Replaces expo-image-manipulator, which cannot run in Node. */
export function createSharpCodec(skia: SkiaApi): ImageCodec {
  return {
    async openImage(bytes) {
      // The page reader applies its own pixel limit, with its own error.
      const metadata = await sharp(bytes, { limitInputPixels: false })
        .metadata()
        .catch(throwCorruptError);
      return {
        ...metadata.autoOrient,
        decode: (size) => decodeImage(skia, bytes, size),
        dispose() {},
      };
    },

    async encodeJpeg(image, quality) {
      const { data, width, height } = readPixels(image, getImageSize(image));
      const jpeg = await sharp(data, { raw: { width, height, channels: 4 } })
        .extractChannel("red")
        .jpeg({ quality: Math.round(100 * quality) })
        .toBuffer();
      return new Uint8Array(jpeg);
    },
  };
}
