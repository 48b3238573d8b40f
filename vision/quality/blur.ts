import { convertToGray } from "@/vision/grayImage";
import { clamp } from "@/vision/math";
import { getPixelsPerMm } from "@/vision/pageGeometry";
import { CELL_SIZE, type PageOverview } from "@/vision/pageOverview";
import type { PageSampler } from "@/vision/skia/sampler";
import type { GrayImage, Point } from "@/vision/types";

const PATCH_SIZE = 48;
const PATCH_PIXELS_PER_MM = 4;
const MAX_PATCH_COUNT = 8;
/** The page is divided into this many zones each way, and each offers one patch. */
const ZONE_COUNT = 4;
/** Thumbs and the paper's own edges lie within this many cells of the border. */
const BORDER_CELL_COUNT = 5;
/** Of 255: the difference in coverage between neighbouring cells that indicates writing. */
const MIN_INK_DETAIL = 8;

/** The distance in pixels over which even a blurred edge shows its full contrast. */
const WIDE_STEP = 6;
/** A direction counts if it has this share of the patch's contrast. Along a ruled line it has not. */
const MIN_DIRECTION_CONTRAST = 0.35;
const MIN_SHARPNESS = 0.4;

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

/** The largest level differences over one pixel and over `WIDE_STEP` pixels, in one direction. */
function measureSteps({ data, width, height }: GrayImage, stride: number) {
  const reach = WIDE_STEP / 2;
  const wideStride = reach * stride;
  let narrow = 0;
  let wide = 0;
  for (let y = reach; y < height - reach; y++) {
    const rowEnd = (y + 1) * width - reach;
    // Every third pixel, staggered by row, still crosses every edge.
    for (let index = y * width + reach + (y % 3); index < rowEnd; index += 3) {
      const narrowStep = data[index + stride] - data[index];
      const wideStep = data[index + wideStride] - data[index - wideStride];
      if (narrowStep * narrowStep > narrow) narrow = narrowStep * narrowStep;
      if (wideStep * wideStep > wide) wide = wideStep * wideStep;
    }
  }
  return { narrow: Math.sqrt(narrow), wide: Math.sqrt(wide) };
}

/**
 * The share of an edge's contrast that falls within one pixel, in the patch's worst direction:
 * camera shake blurs only along its own direction. The ratio is the same for pencil and for ink.
 */
function measureSharpness(patch: GrayImage): number {
  const { width } = patch;
  const steps = [1, width - 1, width, width + 1].map((stride) => measureSteps(patch, stride));
  const minContrast = MIN_DIRECTION_CONTRAST * Math.max(1, ...steps.map(({ wide }) => wide));
  const ratios = steps
    .filter(({ wide }) => wide >= minContrast)
    .map(({ narrow, wide }) => narrow / wide);
  return Math.min(1, ...ratios);
}

export function measurePatches(samplePage: PageSampler, { geometry, ink }: PageOverview): number[] {
  // A small photo is judged in its own pixels: retaking it would not add any.
  const pixelsPerMm = clamp(getPixelsPerMm(geometry) / 1.25, 1, PATCH_PIXELS_PER_MM);
  const radius = PATCH_SIZE / 2 / pixelsPerMm / CELL_SIZE;
  return findWritingCells(ink).map(({ x, y }) => {
    const region = {
      left: (x - radius) / ink.width,
      top: (y - radius) / ink.height,
      right: (x + radius) / ink.width,
      bottom: (y + radius) / ink.height,
    };
    return measureSharpness(
      convertToGray(samplePage(geometry, region, { width: PATCH_SIZE, height: PATCH_SIZE })),
    );
  });
}

/** Judges the writing, not the page as a whole, so a blank page is never blurred. */
export function detectBlur(samplePage: PageSampler, overview: PageOverview): boolean {
  const patches = measurePatches(samplePage, overview);
  const blurredCount = patches.filter((sharpness) => sharpness < MIN_SHARPNESS).length;
  return blurredCount >= 2 && blurredCount > patches.length / 2;
}
