import { rename, writeFile } from "node:fs/promises";

import sharp from "sharp";

const FRAME_WIDTH = 1500;
const FRAME_HEIGHT = 2000;
const Y4M_HEADER = `YUV4MPEG2 W${FRAME_WIDTH} H${FRAME_HEIGHT} F5:1 Ip A1:1 C420jpeg\nFRAME\n`;

export interface FakeVideoDevice {
  chromiumArgs: string[];
  /** Chromium opens the file when a camera starts, so call this while no camera is open. */
  showPhoto(photo: Uint8Array): Promise<void>;
}

/** A one-frame video file for Chromium's fake camera. */
export async function createFakeVideoDevice(videoPath: string): Promise<FakeVideoDevice> {
  async function writeFrame(rgb: Uint8Array): Promise<void> {
    await writeFile(`${videoPath}.tmp`, [Y4M_HEADER, convertRgbToI420(rgb)]);
    await rename(`${videoPath}.tmp`, videoPath);
  }
  await writeFrame(new Uint8Array(FRAME_WIDTH * FRAME_HEIGHT * 3));

  return {
    chromiumArgs: [
      "--use-fake-device-for-media-stream",
      `--use-file-for-fake-video-capture=${videoPath}`,
    ],
    async showPhoto(photo) {
      await writeFrame(
        await sharp(photo)
          .resize(FRAME_WIDTH, FRAME_HEIGHT, { fit: "contain" })
          .toColorspace("srgb")
          .removeAlpha()
          .raw()
          .toBuffer(),
      );
    },
  };
}

/** BT.601, limited range. Chroma is sampled at the top-left pixel of each 2×2 block. */
function convertRgbToI420(rgb: Uint8Array): Uint8Array {
  const pixelCount = FRAME_WIDTH * FRAME_HEIGHT;
  const planes = new Uint8Array(pixelCount * 1.5);
  let chromaIndex = pixelCount;
  for (let y = 0, index = 0; y < FRAME_HEIGHT; y++) {
    for (let x = 0; x < FRAME_WIDTH; x++, index++) {
      const red = rgb[index * 3];
      const green = rgb[index * 3 + 1];
      const blue = rgb[index * 3 + 2];
      planes[index] = 16.5 + 0.257 * red + 0.504 * green + 0.098 * blue;
      if (x % 2 === 0 && y % 2 === 0) {
        planes[chromaIndex] = 128.5 - 0.148 * red - 0.291 * green + 0.439 * blue;
        planes[chromaIndex + pixelCount / 4] = 128.5 + 0.439 * red - 0.368 * green - 0.071 * blue;
        chromaIndex++;
      }
    }
  }
  return planes;
}
