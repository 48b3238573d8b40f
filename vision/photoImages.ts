import type { SkImage } from "@shopify/react-native-skia";

import type { EncodedImage } from "./codec";
import { OUTLINE_DETAIL_LONG_SIDE, OUTLINE_FRAME_LONG_SIDE } from "./edges/findPageOutline";
import { limitSize } from "./math";
import type { SkiaApi } from "./skia/api";
import { getImageSize, readPixels, scaleImage } from "./skia/images";
import type { RgbaImage, Size } from "./types";

/** Twice the stored page. A larger photo would only cost memory. */
const FULL_LONG_SIDE = 4096;

/** The decoded versions of one photo. Each is made once, however often the photo is read. */
export interface PhotoImages {
  readonly skia: SkiaApi;
  readonly photoSize: Size;
  /** For the outline and the overview. */
  readonly reduced: SkImage;
  getReducedPixels(): RgbaImage;
  /** Half the size of a large photo's `reduced`, with thin strokes averaged. */
  getCoarse(): SkImage;
  /** For fine detail and the stored page. Decoded on first use: a preview never needs it. */
  loadFull(): Promise<SkImage>;
  dispose(): void;
}

/** Takes ownership of `source`. */
export async function loadPhotoImages(skia: SkiaApi, source: EncodedImage): Promise<PhotoImages> {
  let reduced: SkImage;
  try {
    reduced = await source.decode(limitSize(source, OUTLINE_DETAIL_LONG_SIDE));
  } catch (error) {
    source.dispose();
    throw error;
  }

  let reducedPixels: RgbaImage | undefined;
  let coarse: SkImage | undefined;
  let fullPromise: Promise<SkImage> | undefined;
  const decodeFull = () =>
    source.decode(limitSize(source, FULL_LONG_SIDE)).catch((error: unknown) => {
      // A full disk can fail the codec, so the next call tries again.
      fullPromise = undefined;
      throw error;
    });

  return {
    skia,
    photoSize: { width: source.width, height: source.height },
    reduced,
    getReducedPixels: () => (reducedPixels ??= readPixels(reduced, getImageSize(reduced))),
    getCoarse: () =>
      (coarse ??= scaleImage(skia, reduced, limitSize(source, OUTLINE_FRAME_LONG_SIDE.shot))),
    loadFull: () => (fullPromise ??= decodeFull()),
    dispose() {
      // A failed decode has nothing to dispose, and `loadFull` has reported it.
      fullPromise?.then(
        (full) => full.dispose(),
        () => {},
      );
      coarse?.dispose();
      reduced.dispose();
      source.dispose();
    },
  };
}
