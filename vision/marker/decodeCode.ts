import { type DecodeOpts, decodeQR, type Image as ModuleGrid } from "qr/decode.js";

import { createHomography, projectPoint } from "@/vision/homography";
import { clamp } from "@/vision/math";
import type { GrayImage, Quad } from "@/vision/types";

/**
 * The effort is fixed and has no time limit, so that a slow phone tries as hard as a fast one. Of a
 * planar format the decoder reads only the gray plane.
 */
const DECODER_OPTIONS: DecodeOpts = { format: "I420", effort: 3, timeLimit: Infinity };

export interface DecodedCode {
  text: string;
  /** The direction of the code's top edge, in quarter turns clockwise, from -2 to 2. */
  quarterTurns: number;
}

/** Whether the pixels inside `bounds` match the transposed modules better than the modules. */
function isMirrored(
  { data, width, height }: GrayImage,
  bounds: Quad,
  modules: ModuleGrid,
): boolean {
  const homography = createHomography(bounds);
  const size = modules.width;
  let correlation = 0;
  for (let row = 0; row < size; row++) {
    for (let column = 0; column < size; column++) {
      const difference =
        modules.data[4 * (row * size + column)] - modules.data[4 * (column * size + row)];
      if (difference === 0) continue;
      const { x, y } = projectPoint(homography, (column + 0.5) / size, (row + 0.5) / size);
      const index = clamp(y | 0, 0, height - 1) * width + clamp(x | 0, 0, width - 1);
      correlation += difference * data[index];
    }
  }
  return correlation < 0;
}

/** Returns null if `image` has no readable QR code. */
export function decodeCode(image: GrayImage): DecodedCode | null {
  let bounds: Quad | undefined;
  let modules: ModuleGrid | undefined;
  let text: string;
  try {
    text = decodeQR(image, {
      ...DECODER_OPTIONS,
      pointsOnDetect: (points) => (bounds = points.bounds),
      imageOnResult: (grid) => (modules = grid),
    });
  } catch {
    // decodeQR throws if it finds no readable code.
    return null;
  }
  // A mirrored code is on the back of the sheet, and belongs to another page.
  if (!bounds || !modules || isMirrored(image, bounds, modules)) return null;
  const [from, to] = bounds;
  return { text, quarterTurns: Math.atan2(to.y - from.y, to.x - from.x) / (Math.PI / 2) };
}
