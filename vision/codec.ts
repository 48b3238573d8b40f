import type { SkImage } from "@shopify/react-native-skia";

import type { Size } from "./types";

/** An encoded image. Its size is measured after the EXIF orientation is applied. */
export interface EncodedPhoto extends Size {
  bytes: Uint8Array;
}

/** The platform's JPEG codec, which works off the JavaScript thread. */
export interface ImageCodec {
  /** Below this pixel count, shrinking the full decode in Skia is faster than `decodePhoto`. */
  readonly minShrinkPixelCount: number;
  /** Decodes `photo` upright at `size`, which is at most its own. The caller disposes the result. */
  decodePhoto(photo: EncodedPhoto, size: Size): Promise<SkImage>;
  /** `image` is gray and opaque. `quality` is from 0 to 1. */
  encodeJpeg(image: SkImage, quality: number): Promise<Uint8Array>;
}
