import { getBytePercentile } from "@/vision/math";
import type { Point, RgbaImage } from "@/vision/types";

export const DIRECTIONS: Point[] = [
  { x: 1, y: 0 },
  { x: 1, y: 1 },
  { x: 0, y: 1 },
  { x: -1, y: 1 },
];

/** The distance in pixels over which an edge's contrast is measured. */
const EDGE_SPAN = 6;
const SCAN_LINE_SPACING = 4;
/** Only edges with this share of the strongest contrast in their direction are measured. */
const MIN_EDGE_CONTRAST = 0.75;
/** A direction needs this share of the patch's contrast, which it lacks along a ruled line. */
const MIN_DIRECTION_CONTRAST = 0.3;
/** In standard deviations of the noise. */
const MIN_SIGNAL = 5;
const NOISE_BIAS = 0.8;

const GREEN_OFFSET = 1;
const BYTES_PER_PIXEL = 4;

interface Edge {
  /** The byte offset at which the edge starts. */
  offset: number;
  /** The level difference across `EDGE_SPAN` pixels. Negative for a falling edge. */
  contrast: number;
}

interface DirectionScan {
  stride: number;
  edges: Edge[];
  maxRise: number;
  maxFall: number;
}

/** Finds the strongest rising and falling edge on each of a set of parallel lines. */
function scanDirection({ data, width }: RgbaImage, stepX: number, stepY: number): DirectionScan {
  const stride = BYTES_PER_PIXEL * (stepY * width + stepX);
  const span = EDGE_SPAN * stride;
  const scan: DirectionScan = { stride, edges: [], maxRise: 0, maxFall: 0 };

  const scanLine = (x: number, y: number) => {
    const columnCount = stepX < 0 ? x + 1 : width - stepX * x;
    const pixelCount = Math.min(columnCount, width - stepY * y);
    let offset = BYTES_PER_PIXEL * (y * width + x) + GREEN_OFFSET;
    const rise = { offset, contrast: 0 };
    const fall = { offset, contrast: 0 };
    for (let remaining = pixelCount - EDGE_SPAN; remaining > 0; remaining--, offset += stride) {
      const contrast = data[offset + span] - data[offset];
      const edge = contrast > rise.contrast ? rise : contrast < fall.contrast ? fall : null;
      if (edge === null) continue;
      edge.offset = offset;
      edge.contrast = contrast;
    }
    scan.edges.push(rise, fall);
    scan.maxRise = Math.max(scan.maxRise, rise.contrast);
    scan.maxFall = Math.max(scan.maxFall, -fall.contrast);
  };

  for (let position = SCAN_LINE_SPACING / 2; position < width; position += SCAN_LINE_SPACING) {
    if (stepY !== 0) scanLine(position, 0);
    if (stepX !== 0) scanLine(stepX > 0 ? 0 : width - 1, position);
  }
  return scan;
}

/** The standard deviation of the sensor noise, from the flattest parts of the patch. */
function estimateNoise({ data }: RgbaImage): number {
  const curvatures: number[] = [];
  const end = data.length - 2 * BYTES_PER_PIXEL;
  for (let offset = GREEN_OFFSET; offset < end; offset += 7 * BYTES_PER_PIXEL) {
    const outerSum = data[offset] + data[offset + 2 * BYTES_PER_PIXEL];
    curvatures.push(Math.min(255, Math.abs(outerSum - 2 * data[offset + BYTES_PER_PIXEL])));
  }
  // For Gaussian noise, this percentile is two thirds of the standard deviation.
  return 1.5 * getBytePercentile(curvatures, 0.3);
}

function measureSteepness({ data }: RgbaImage, scan: DirectionScan, noise: number): number {
  const { stride, edges, maxRise, maxFall } = scan;
  const minContrast = MIN_EDGE_CONTRAST * Math.max(maxRise, maxFall);
  let stepSum = 0;
  let contrastSum = 0;
  for (const { offset, contrast } of edges) {
    if (Math.abs(contrast) < minContrast) continue;
    let maxStep = 0;
    for (let index = offset; index < offset + EDGE_SPAN * stride; index += stride) {
      maxStep = Math.max(maxStep, Math.sign(contrast) * (data[index + stride] - data[index]));
    }
    stepSum += maxStep - NOISE_BIAS * noise;
    contrastSum += Math.abs(contrast);
  }
  return stepSum / contrastSum;
}

/**
 * For each of `DIRECTIONS`, the share of an edge's contrast that falls within one pixel: from
 * 1 / `EDGE_SPAN` to 1, and the same for pencil as for ink. It is null for a direction that crosses
 * no stroke. `patch` must be square.
 */
export function measureSharpness(patch: RgbaImage): (number | null)[] {
  const scans = DIRECTIONS.map(({ x, y }) => scanDirection(patch, x, y));
  const noise = estimateNoise(patch);
  const patchContrast = Math.max(1, ...scans.flatMap(({ maxRise, maxFall }) => [maxRise, maxFall]));
  const minContrast = Math.max(MIN_DIRECTION_CONTRAST * patchContrast, MIN_SIGNAL * noise);
  // A stroke has both a falling and a rising edge. A shadow's soft boundary has only one.
  return scans.map((scan) =>
    Math.min(scan.maxRise, scan.maxFall) >= minContrast
      ? measureSteepness(patch, scan, noise)
      : null,
  );
}
