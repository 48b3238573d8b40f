import type { SkCanvas, SkImage, SkSurface } from "@shopify/react-native-skia";

import { type RgbaImage, type Size, UnreadablePhotoError } from "@/vision/types";

import {
  ALPHA_UNPREMULTIPLIED,
  BLEND_SOURCE,
  COLOR_RGBA_8888,
  FILTER_LINEAR,
  MIPMAP_NEAREST,
  runInScope,
  type SkiaApi,
} from "./api";

export function getImageSize(image: SkImage): Size {
  return { width: image.width(), height: image.height() };
}

/** A CPU surface: it has no texture size limit, and iOS forbids GPU work in the background. */
export function createSurface(skia: SkiaApi, { width, height }: Size): SkSurface {
  const surface = skia.Surface.Make(width, height);
  if (!surface) throw new Error(`Could not allocate a ${width}×${height} surface`);
  return surface;
}

export function readPixels(source: SkImage | SkCanvas, { width, height }: Size): RgbaImage {
  const info = { width, height, colorType: COLOR_RGBA_8888, alphaType: ALPHA_UNPREMULTIPLIED };
  const data = source.readPixels(0, 0, info) as Uint8Array | null;
  if (!data) throw new Error(`Could not read ${width}×${height} pixels`);
  return { data, width, height };
}

/** On a phone this parses only the header, and Skia may decode the pixels again for every draw. */
export function openEncodedImage(skia: SkiaApi, bytes: Uint8Array): SkImage {
  // Native Data.fromBytes reads the whole ArrayBuffer, whatever the view's offset and length.
  const wholeBuffer = bytes.length === bytes.buffer.byteLength ? bytes : new Uint8Array(bytes);
  const image = runInScope((track) =>
    skia.Image.MakeImageFromEncoded(track(skia.Data.fromBytes(wholeBuffer))),
  );
  if (!image) {
    throw new UnreadablePhotoError("corrupt", `The ${bytes.length} bytes are not a known image`);
  }
  return image;
}

/** Copies `image` into memory, so that it is not decoded again. */
export function rasterizeImage(skia: SkiaApi, image: SkImage): SkImage {
  return rotateImage(skia, image, 0);
}

export function rotateImage(skia: SkiaApi, image: SkImage, quarterTurns: number): SkImage {
  const { width, height } = getImageSize(image);
  const size = quarterTurns % 2 === 0 ? { width, height } : { width: height, height: width };
  return runInScope((track) => {
    const surface = track(createSurface(skia, size));
    const canvas = surface.getCanvas();
    canvas.translate(size.width / 2, size.height / 2);
    canvas.rotate(90 * quarterTurns, 0, 0);
    canvas.drawImage(image, -width / 2, -height / 2);
    return surface.makeImageSnapshot();
  });
}

/** Scales through mipmaps, so that thin strokes are averaged instead of aliased. */
export function scaleImage(skia: SkiaApi, image: SkImage, size: Size): SkImage {
  return runInScope((track) => {
    const surface = track(createSurface(skia, size));
    const paint = track(skia.Paint());
    paint.setBlendMode(BLEND_SOURCE);
    const canvas = surface.getCanvas();
    // drawImageRectOptions would ignore the mipmaps, because it constrains its source strictly.
    canvas.scale(size.width / image.width(), size.height / image.height());
    canvas.drawImageOptions(image, 0, 0, FILTER_LINEAR, MIPMAP_NEAREST, paint);
    return surface.makeImageSnapshot();
  });
}

export function readScaledPixels(skia: SkiaApi, image: SkImage, size: Size): RgbaImage {
  return runInScope((track) => readPixels(track(scaleImage(skia, image, size)), size));
}
