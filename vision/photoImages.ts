import type { SkImage } from "@shopify/react-native-skia";

import type { EncodedPhoto, ImageCodec } from "./codec";
import { limitSize } from "./math";
import type { SkiaApi } from "./skia/api";
import { scaleImage } from "./skia/images";
import type { Size } from "./types";

const REDUCED_LONG_SIDE = 800;
/** Twice the stored page. A larger photo would only cost memory. */
const FULL_LONG_SIDE = 4096;

/** The decoded versions of one photo. */
export interface PhotoImages {
  readonly skia: SkiaApi;
  readonly photoSize: Size;
  /** For the outline and the overview. */
  readonly reduced: SkImage;
  /** For fine detail and the stored page. Decoded on first use: a preview never needs it. */
  loadFull(): Promise<SkImage>;
  /** No call to `loadFull` may be pending. */
  dispose(): void;
}

export async function loadPhotoImages(
  skia: SkiaApi,
  codec: ImageCodec,
  photo: EncodedPhoto,
): Promise<PhotoImages> {
  let full: SkImage | undefined;
  let fullPromise: Promise<SkImage> | undefined;

  async function decodeFull() {
    try {
      full = await codec.decodePhoto(photo, limitSize(photo, FULL_LONG_SIDE));
      return full;
    } catch (error) {
      // A full disk can fail the codec, so the next call tries again.
      fullPromise = undefined;
      throw error;
    }
  }
  const loadFull = () => (fullPromise ??= decodeFull());

  const reducedSize = limitSize(photo, REDUCED_LONG_SIDE);
  const reduced =
    photo.width * photo.height < codec.minShrinkPixelCount
      ? scaleImage(skia, await loadFull(), reducedSize)
      : await codec.decodePhoto(photo, reducedSize);

  return {
    skia,
    photoSize: { width: photo.width, height: photo.height },
    reduced,
    loadFull,
    dispose() {
      reduced.dispose();
      full?.dispose();
    },
  };
}
