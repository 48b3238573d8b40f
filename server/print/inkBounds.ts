import type { Box, Size } from "./geometry";
import type { RenderedPage } from "./pdfRendering";

/** At low resolution, a hairline is only slightly darker than the paper. */
const MAX_INK_LUMINANCE = 250;

/** Returns the bounding box of everything printed on a page of `pageSize`, or null if blank. */
export function findInkBounds({ data, width, height }: RenderedPage, pageSize: Size): Box | null {
  let [minX, minY, maxX, maxY] = [width, height, -1, -1];
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      if (data[y * width + x] > MAX_INK_LUMINANCE) continue;
      minX = Math.min(minX, x);
      maxX = Math.max(maxX, x);
      minY = Math.min(minY, y);
      maxY = y;
    }
  }
  if (maxX < 0) return null;

  return {
    left: (minX / width) * pageSize.width,
    right: ((maxX + 1) / width) * pageSize.width,
    bottom: (1 - (maxY + 1) / height) * pageSize.height,
    top: (1 - minY / height) * pageSize.height,
  };
}
