import type { StillFiles } from "@/device/camera/expoCamera";

/** In a browser a still is a base64 data URI, so there is no file to delete. */
export const browserStillFiles: StillFiles = {
  async readStill(uri) {
    const binary = atob(uri.slice(uri.indexOf(",") + 1));
    const bytes = new Uint8Array(binary.length);
    for (let index = 0; index < binary.length; index++) bytes[index] = binary.charCodeAt(index);
    return bytes;
  },
  deleteStill: async () => {},
  sweepStills: async () => {},
};
