import { Skia } from "@shopify/react-native-skia";

import { type CodecFiles, createManipulatorCodec } from "@/device/manipulatorCodec";
import { createPageReader } from "@/vision/pageReader";
import type { PageReader } from "@/vision/types";

/** expo-file-system has no web implementation, so object URLs replace the temporary files. */
const blobFiles: CodecFiles = {
  writeFile: (bytes) => URL.createObjectURL(new Blob([new Uint8Array(bytes)])),
  async readFile(uri) {
    const response = await fetch(uri);
    return new Uint8Array(await response.arrayBuffer());
  },
  deleteFile: (uri) => URL.revokeObjectURL(uri),
  releaseImage(image) {
    // On the web, a rendered image owns an object URL that `release` does not revoke.
    if ("uri" in image && typeof image.uri === "string") URL.revokeObjectURL(image.uri);
    image.release();
  },
};

/** Import this module only after `LoadSkiaWeb` has resolved. */
export function createBrowserPageReader(): PageReader {
  return createPageReader(Skia, createManipulatorCodec(blobFiles));
}
