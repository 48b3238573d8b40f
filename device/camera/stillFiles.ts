import { Directory, File, Paths } from "expo-file-system";

import type { StillFiles } from "./expoCamera";

/** The cache subdirectory into which expo-camera writes, on both iOS and Android. */
const STILL_DIRECTORY_NAME = "Camera";

export const stillFiles: StillFiles = {
  readStill: (uri) => new File(uri).bytes(),

  async deleteStill(uri) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },

  async sweepStills() {
    const directory = new Directory(Paths.cache, STILL_DIRECTORY_NAME);
    if (directory.exists) directory.delete();
  },
};
