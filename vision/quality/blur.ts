import { clamp } from "@/vision/math";
import { getPixelsPerMm } from "@/vision/pageGeometry";
import { CELL_SIZE, getSquareRegion, type PageOverview } from "@/vision/pageOverview";
import type { PageSampler } from "@/vision/skia/sampler";
import type { GrayImage, Point } from "@/vision/types";

import { DIRECTIONS, measureSharpness } from "./sharpness";

const PATCH_SIZE = { width: 48, height: 48 };
const PATCH_PIXELS_PER_MM = 4;
const MAX_PATCH_COUNT = 8;
/** The page is divided into this many zones each way, and each offers one patch. */
const ZONE_COUNT = 4;
/** Thumbs and the paper's own edges lie within this many cells of the border. */
const BORDER_CELL_COUNT = 5;
/** Of 255: the difference in coverage between neighbouring cells that indicates writing. */
const MIN_INK_DETAIL = 8;
/** Reached at a defocus of about 0.3 mm (Gaussian sigma), or a shake of about 1.5 mm. */
const MIN_SHARPNESS = 0.31;

/** Returns the cells with the most detail, at most one for each zone. */
function findWritingCells({ data, width, height }: GrayImage): Point[] {
  const zones = Array.from({ length: ZONE_COUNT ** 2 }, () => ({ x: 0, y: 0, detail: 0 }));
  for (let y = BORDER_CELL_COUNT; y < height - BORDER_CELL_COUNT; y++) {
    const firstZone = ZONE_COUNT * Math.floor((ZONE_COUNT * y) / height);
    for (let x = BORDER_CELL_COUNT; x < width - BORDER_CELL_COUNT; x++) {
      const index = y * width + x;
      const coverage = data[index];
      if (coverage < MIN_INK_DETAIL) continue;
      // The mixed second difference is zero for ruled lines, table borders and flat shading.
      const detail = coverage - data[index - 1] - data[index - width] + data[index - width - 1];
      const zone = zones[firstZone + Math.floor((ZONE_COUNT * x) / width)];
      if (detail > zone.detail) Object.assign(zone, { x, y, detail });
    }
  }
  return zones
    .filter(({ detail }) => detail >= MIN_INK_DETAIL)
    .sort((a, b) => b.detail - a.detail)
    .slice(0, MAX_PATCH_COUNT);
}

function getPatchResolution({ geometry }: PageOverview, hasOutline: boolean): number {
  // A page that overfills the frame is magnified, and so is its blur.
  const pixelsPerMm = hasOutline ? PATCH_PIXELS_PER_MM : 0.75 * PATCH_PIXELS_PER_MM;
  // A small photo is judged in its own pixels: a retake would not add any.
  return clamp(0.8 * getPixelsPerMm(geometry), 1, pixelsPerMm);
}

/** Judges the writing, not the page as a whole, so a blank page is never blurred. */
export function detectBlur(
  samplePage: PageSampler,
  overview: PageOverview,
  hasOutline: boolean,
): boolean {
  const { geometry, ink } = overview;
  const radius = PATCH_SIZE.width / 2 / getPatchResolution(overview, hasOutline) / CELL_SIZE;
  const patches = findWritingCells(ink).map((center) =>
    measureSharpness(samplePage(geometry, getSquareRegion(overview, center, radius), PATCH_SIZE)),
  );
  const minBlurredCount = Math.max(2, patches.length / 3);
  // Camera shake blurs only along its own direction.
  return DIRECTIONS.some((_, direction) => {
    const measurements = patches.flatMap((patch) => patch[direction] ?? []);
    const blurredCount = measurements.filter((sharpness) => sharpness < MIN_SHARPNESS).length;
    return blurredCount >= minBlurredCount && blurredCount > measurements.length / 2;
  });
}
