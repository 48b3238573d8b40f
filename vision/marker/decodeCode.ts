import { decodeQR, type Image as ModuleGrid } from "qr/decode.js";

import { createHomography, projectPoint } from "@/vision/homography";
import { clamp } from "@/vision/math";
import type { Quad, RgbaImage } from "@/vision/types";

/** Fixed and without a time limit, so that a slow phone tries as hard as a fast one. */
const DECODER_OPTIONS = { effort: 3, timeLimit: Infinity };

export interface DecodedCode {
  text: string;
  /** The direction of the code's top edge, in quarter turns clockwise, from -2 to 2. */
  quarterTurns: number;
}

/** Whether the pixels inside `bounds` match the transposed modules better than the modules. */
function isMirrored(
  { data, width, height }: RgbaImage,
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
      correlation += difference * data[4 * index];
    }
  }
  return correlation < 0;
}

/** Returns null if the gray `image` has no readable QR code. */
export function decodeCode(image: RgbaImage): DecodedCode | null {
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
