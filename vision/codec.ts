import type { SkImage } from "@shopify/react-native-skia";

import type { Size } from "./types";

/** An image whose header has been read. Its size is measured after EXIF orientation is applied. */
export interface EncodedImage extends Size {
  /** Decodes it upright at `size`, which is at most its own. The caller disposes the result. */
  decode(size: Size): Promise<SkImage>;
  dispose(): void;
}

/** The platform's image codec. */
export interface ImageCodec {
  /** Rejects with `UnreadablePhotoError` if `bytes` is not an image. */
  openImage(bytes: Uint8Array): Promise<EncodedImage>;
  /** `image` is gray and opaque. `quality` is from 0 to 1. */
  encodeJpeg(image: SkImage, quality: number): Promise<Uint8Array>;
}
