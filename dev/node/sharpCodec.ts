import sharp from "sharp";

import type { ImageCodec } from "@/vision/codec";
import { ALPHA_OPAQUE, COLOR_RGBA_8888, type SkiaApi } from "@/vision/skia/api";
import { getImageSize, readPixels } from "@/vision/skia/images";
import { type Size, UnreadablePhotoError } from "@/vision/types";

async function decodePixels(bytes: Uint8Array, { width, height }: Size): Promise<Uint8Array> {
  try {
    return await sharp(bytes, { autoOrient: true, failOn: "error" })
      .resize(width, height, { fit: "fill", kernel: "linear" })
      .toColourspace("srgb")
      .ensureAlpha()
      .raw()
      .toBuffer();
  } catch (error) {
    throw new UnreadablePhotoError("corrupt", `The image could not be decoded: ${String(error)}`);
  }
}

/** Replaces expo-image-manipulator, which cannot run in Node. */
export function createSharpCodec(skia: SkiaApi): ImageCodec {
  return {
    minShrinkPixelCount: 0,

    async decodePhoto({ bytes }, { width, height }) {
      const pixels = await decodePixels(bytes, { width, height });
      const info = { width, height, colorType: COLOR_RGBA_8888, alphaType: ALPHA_OPAQUE };
      const image = skia.Image.MakeImage(info, skia.Data.fromBytes(pixels), width * 4);
      if (!image) throw new Error(`Could not allocate a ${width}×${height} image`);
      return image;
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
