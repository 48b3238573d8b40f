import type { Point } from "@/vision/types";

import { BLACK_OFFSET, type Raster } from "./raster";
import { interpolatePeak } from "./statistics";

/** A weighted sum of a pixel's components, and the weakest edge that is traced in it. */
export interface Channel {
  red: number;
  green: number;
  blue: number;
  /** A fraction of the local luminance. */
  minContrast: number;
}

/**
 * The image, or its transpose. A trace advances in x and drifts in y, so one sweep finds the edges
 * that are nearer horizontal and the other finds those that are nearer vertical.
 */
interface Sweep extends Channel {
  data: Uint8Array;
  width: number;
  height: number;
  strideX: number;
  strideY: number;
  /** Pixels in x between consecutive points of a trace. */
  step: number;
  /** How many traces pass through each point, by x / `step` and y. */
  visitCounts: Uint8Array;
}

interface TracePoint extends Point {
  /** The signed difference between the pixels at y + 1 and y - 1. */
  gradient: number;
}

const STEP_UNITS = 2.5;
/** 21 mm on the page, longer than the strokes of handwriting. */
const MIN_POINT_COUNT = 7;
const SEED_CONTRAST_FACTOR = 1.5;
/** Just over 1, so that the two sweeps overlap at the diagonals. */
const MAX_SLOPE = 1.2;
const MAX_PREDICTION_ERROR_PIXELS = 0.9;
/** A strong edge does not continue into the faint grain beyond its corner. */
const MIN_RELATIVE_GRADIENT = 0.15;
const MAX_GAP_STEPS = 4;
const MIN_POINT_COUNT_BEFORE_GAP = 5;
const MAX_VISIT_COUNT = 2;

function readChannel({ data, red, green, blue }: Sweep, index: number): number {
  return data[index] * red + data[index + 1] * green + data[index + 2] * blue;
}

/** The channel at `index` + `offset`, minus the channel at `index` - `offset`. */
function readDifference({ data, red, green, blue }: Sweep, index: number, offset: number): number {
  const to = index + offset;
  const from = index - offset;
  return (
    (data[to] - data[from]) * red +
    (data[to + 1] - data[from + 1]) * green +
    (data[to + 2] - data[from + 2]) * blue
  );
}

/** The slope of the edge through a seed, from the Sobel gradient. */
function estimateSlope(sweep: Sweep, { x, y, gradient }: TracePoint): number {
  const { strideX, strideY } = sweep;
  const index = x * strideX + ((y + 0.5) | 0) * strideY;
  const diagonal = readDifference(sweep, index, strideX + strideY);
  const antidiagonal = readDifference(sweep, index, strideX - strideY);
  return (
    -(2 * readDifference(sweep, index, strideX) + diagonal + antidiagonal) /
    (2 * gradient + diagonal - antidiagonal)
  );
}

/** The gradient peak with the given `sign` in column `x`, if there is one close to `predictedY`. */
function findPeakNear(
  sweep: Sweep,
  x: number,
  predictedY: number,
  sign: number,
): TracePoint | null {
  const { strideY } = sweep;
  const row = predictedY | 0;
  if (row < 2 || row > sweep.height - 4) return null;
  const index = x * sweep.strideX + row * strideY;
  const gradient = sign * readDifference(sweep, index, strideY);
  const nextGradient = sign * readDifference(sweep, index + strideY, strideY);
  const isInNextRow = nextGradient > gradient;
  const peak = isInNextRow ? nextGradient : gradient;
  if (peak < sweep.minContrast * (sweep.data[index + 1] + BLACK_OFFSET)) return null;

  const before = isInNextRow ? gradient : sign * readDifference(sweep, index - strideY, strideY);
  const after = isInNextRow
    ? sign * readDifference(sweep, index + 2 * strideY, strideY)
    : nextGradient;
  if (2 * peak <= before + after) return null;
  const y = (isInNextRow ? row + 1 : row) + interpolatePeak(before, peak, after);
  const isClose =
    y < predictedY + MAX_PREDICTION_ERROR_PIXELS && y > predictedY - MAX_PREDICTION_ERROR_PIXELS;
  return isClose ? { x, y, gradient: sign * peak } : null;
}

/** Appends points to `trace`, `stepX` apart, while an alpha-beta filter can predict the edge. */
function extendTrace(sweep: Sweep, trace: TracePoint[], stepX: number, initialSlope: number): void {
  const { width, height, step, visitCounts } = sweep;
  let { x: lastX, y: lastY, gradient: meanGradient } = trace[trace.length - 1];
  const sign = meanGradient > 0 ? 1 : -1;
  let slope = initialSlope;
  for (let x = lastX + stepX; x >= 0 && x < width; x += stepX) {
    const pointCount = trace.length;
    const predictedY = lastY + slope * (x - lastX);
    const peak = findPeakNear(sweep, x, predictedY, sign);
    if (!peak || peak.gradient / meanGradient <= MIN_RELATIVE_GRADIENT) {
      if (pointCount < MIN_POINT_COUNT_BEFORE_GAP || (x - lastX) / stepX > MAX_GAP_STEPS) return;
      continue;
    }

    // The seed's slope is rough, so the first points get higher gains.
    const error = peak.y - predictedY;
    const isSettled = pointCount >= 3;
    slope += error / (x - lastX) / (isSettled ? 3.5 : pointCount + 0.5);
    lastY = isSettled ? predictedY + 0.7 * error : peak.y;
    lastX = x;
    meanGradient = (meanGradient + peak.gradient) / 2;
    trace.push(peak);

    const visitIndex = (x / step) * height + ((peak.y + 0.5) | 0);
    if (visitCounts[visitIndex] === MAX_VISIT_COUNT) return;
    visitCounts[visitIndex]++;
  }
}

/** The gradient peaks in column `x` that no trace has passed through. */
function findSeeds(sweep: Sweep, x: number): TracePoint[] {
  const { data, red, green, blue, height, strideY, visitCounts } = sweep;
  const minContrast = sweep.minContrast * SEED_CONTRAST_FACTOR;
  const columnStart = x * sweep.strideX;
  const visitStart = (x / sweep.step) * height;
  const seeds: TracePoint[] = [];
  let value = readChannel(sweep, columnStart + strideY);
  let nextValue = readChannel(sweep, columnStart + 2 * strideY);
  let before = 0;
  let gradient = nextValue - readChannel(sweep, columnStart);
  for (let y = 1, index = columnStart + 3 * strideY; y < height - 2; y++, index += strideY) {
    // `readChannel` is inlined: Hermes does not inline, and this is the hottest loop.
    const level = data[index + 1];
    const valueAfterNext = data[index] * red + level * green + data[index + 2] * blue;
    const after = valueAfterNext - value;
    const threshold = minContrast * (level + BLACK_OFFSET);
    const isMaximum = gradient > threshold && gradient > before && gradient >= after;
    const isMinimum = gradient < -threshold && gradient < before && gradient <= after;
    if ((isMaximum || isMinimum) && visitCounts[visitStart + y] === 0) {
      seeds.push({ x, y: y + interpolatePeak(before, gradient, after), gradient });
    }
    value = nextValue;
    nextValue = valueAfterNext;
    before = gradient;
    gradient = after;
  }
  return seeds;
}

function traceSweep(sweep: Sweep, stepsPerScanline: number): Point[][] {
  const { step } = sweep;
  const traces: Point[][] = [];
  for (let x = 2 * step; x < sweep.width - 1; x += step * stepsPerScanline) {
    for (const seed of findSeeds(sweep, x)) {
      const slope = estimateSlope(sweep, seed);
      if (!(Math.abs(slope) < MAX_SLOPE)) continue;
      const trace = [seed];
      extendTrace(sweep, trace, step, slope);
      // Most seeds are noise. An edge that ends here was already seeded on an earlier scanline.
      if (trace.length === 1) continue;
      const reference = trace[Math.min(trace.length - 1, MIN_POINT_COUNT_BEFORE_GAP)];
      const measuredSlope = (reference.y - seed.y) / (reference.x - x);
      extendTrace(sweep, trace.reverse(), -step, measuredSlope);
      if (trace.length >= MIN_POINT_COUNT) traces.push(trace);
    }
  }
  return traces;
}

/**
 * Finds smooth edges as chains of points, in units. Traces start on sparse scanlines, so most
 * pixels are never read, and handwriting ends a trace within a few steps.
 */
export function traceEdges(frame: Raster, channel: Channel, stepsPerScanline: number): Point[][] {
  const { data, pixelsPerUnit } = frame;
  const step = Math.max(1, Math.round(STEP_UNITS * pixelsPerUnit));
  const rowStride = frame.width * 4;

  function createSweep(width: number, height: number, strideX: number, strideY: number): Sweep {
    const visitCounts = new Uint8Array(Math.ceil(width / step) * height);
    const { red, green, blue, minContrast } = channel;
    return {
      red,
      green,
      blue,
      minContrast,
      data,
      width,
      height,
      strideX,
      strideY,
      step,
      visitCounts,
    };
  }

  function convertToUnits(column: number, row: number): Point {
    return {
      x: (column + 0.5 - frame.width / 2) / pixelsPerUnit,
      y: (row + 0.5 - frame.height / 2) / pixelsPerUnit,
    };
  }

  const horizontal = traceSweep(
    createSweep(frame.width, frame.height, 4, rowStride),
    stepsPerScanline,
  );
  const vertical = traceSweep(
    createSweep(frame.height, frame.width, rowStride, 4),
    stepsPerScanline,
  );
  return [
    ...horizontal.map((trace) => trace.map(({ x, y }) => convertToUnits(x, y))),
    ...vertical.map((trace) => trace.map(({ x, y }) => convertToUnits(y, x))),
  ];
}
