import { Skia } from "@shopify/react-native-skia";
import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";

import { createPageReader } from "@/vision/pageReader";
import type { PageReader } from "@/vision/types";

import { type CodecFiles, createManipulatorCodec } from "./manipulatorCodec";

/** Where expo-image-manipulator saves on iOS and Android. Its inputs go there too. */
function getCodecDirectory(): Directory {
  return new Directory(Paths.cache, "ImageManipulator");
}

function deleteFile(uri: string): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}

const cacheFiles: CodecFiles = {
  writeFile(bytes) {
    const file = new File(getCodecDirectory(), `${randomUUID()}.jpg`);
    try {
      file.create({ intermediates: true });
      file.write(bytes);
      return file.uri;
    } catch (error) {
      deleteFile(file.uri);
      throw error;
    }
  },
  readFile: (uri) => new File(uri).bytes(),
  deleteFile,
  releaseImage: (image) => image.release(),
};

export function createDevicePageReader(): PageReader {
  return createPageReader(Skia, createManipulatorCodec(cacheFiles));
}

/** Deletes the temporary images that remain if the app is killed in the middle of a page. */
export async function clearCodecFiles(): Promise<void> {
  const directory = getCodecDirectory();
  if (directory.exists) directory.delete();
}
