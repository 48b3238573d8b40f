import { ImageFormat, Skia, type SkImage } from "@shopify/react-native-skia";
import { ImageManipulator, type ImageRef, SaveFormat } from "expo-image-manipulator";

import type { ImageCodec } from "@/vision/codec";
import { runInScope } from "@/vision/skia/api";
import { getImageSize, openEncodedImage, rasterizeImage, scaleImage } from "@/vision/skia/images";
import type { Size } from "@/vision/types";

import { listResizeSteps } from "./resizeSteps";

/** For a JPEG that only carries pixels between Skia and the manipulator. PNG is much slower. */
const TRANSFER_QUALITY = 0.98;
/** The manipulator shrinks off the JavaScript thread. For a smaller image its files cost more. */
const MIN_SHRINK_PIXEL_COUNT = 4_000_000;

/** expo-image-manipulator reads and writes only URIs, so bytes pass through temporary files. */
export interface CodecFiles {
  /** Returns the URI of a new file. */
  writeFile(bytes: Uint8Array): string;
  readFile(uri: string): Promise<Uint8Array>;
  deleteFile(uri: string): void;
  releaseImage(image: ImageRef): void;
}

export function createManipulatorCodec(files: CodecFiles): ImageCodec {
  async function saveJpeg(sourceUri: string, quality: number, sizes: Size[] = []): Promise<string> {
    const context = ImageManipulator.manipulate(sourceUri);
    let image: ImageRef | undefined;
    try {
      for (const size of sizes) context.resize(size);
      image = await context.renderAsync();
      const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
      return uri;
    } finally {
      if (image) files.releaseImage(image);
      context.release();
    }
  }

  async function transcodeImage(bytes: Uint8Array, quality: number, sizes: Size[] = []) {
    const sourceUri = files.writeFile(bytes);
    let resultUri: string | undefined;
    try {
      resultUri = await saveJpeg(sourceUri, quality, sizes);
      return await files.readFile(resultUri);
    } finally {
      files.deleteFile(sourceUri);
      if (resultUri) files.deleteFile(resultUri);
    }
  }

  async function shrinkImage(bytes: Uint8Array, sizes: Size[]): Promise<SkImage> {
    const shrunkBytes = await transcodeImage(bytes, TRANSFER_QUALITY, sizes);
    return runInScope((track) => rasterizeImage(Skia, track(openEncodedImage(Skia, shrunkBytes))));
  }

  return {
    async openImage(bytes) {
      const image = openEncodedImage(Skia, bytes);
      const { width, height } = getImageSize(image);
      return {
        width,
        height,
        async decode(size) {
          if (size.width === width && size.height === height) return rasterizeImage(Skia, image);
          if (width * height < MIN_SHRINK_PIXEL_COUNT) return scaleImage(Skia, image, size);
          return shrinkImage(bytes, listResizeSteps({ width, height }, size));
        },
        dispose: () => image.dispose(),
      };
    },

    async encodeJpeg(image, quality) {
      return transcodeImage(image.encodeToBytes(ImageFormat.JPEG, 100 * TRANSFER_QUALITY), quality);
    },
  };
}
