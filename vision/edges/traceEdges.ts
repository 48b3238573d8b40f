import type { Point } from "@/vision/types";

import { BLACK_OFFSET, type Raster } from "./raster";

/** A weighted sum of a pixel's components, and the weakest edge that is traced in it. */
export interface Channel {
  red: number;
  green: number;
  blue: number;
  /** A fraction of the local luminance. */
  minContrast: number;
}

/** The image seen along one axis: a trace advances in `along` and drifts in `across`. */
interface Sweep {
  data: Uint8Array;
  channel: Channel;
  alongCount: number;
  acrossCount: number;
  alongStride: number;
  acrossStride: number;
  /** Pixels between consecutive points of a trace. */
  step: number;
  /** Marks the points of earlier traces, by step index and `across`. */
  visited: Uint8Array;
}

const STEP_UNITS = 2.5;
const STEPS_PER_SCANLINE = 4;
const MIN_POINT_COUNT = 7;
const SEED_CONTRAST_FACTOR = 1.5;
const MAX_SLOPE = 1.2;
const MAX_GAP_STEPS = 2;
const SLOPE_WINDOW_STEPS = 5;

function readChannel({ data, channel }: Sweep, index: number): number {
  return (
    data[index] * channel.red + data[index + 1] * channel.green + data[index + 2] * channel.blue
  );
}

/** The slope of the edge through a pixel, from the Sobel gradient. */
function estimateSlope(sweep: Sweep, index: number): number {
  const { alongStride, acrossStride } = sweep;
  const diagonal =
    readChannel(sweep, index + alongStride + acrossStride) -
    readChannel(sweep, index - alongStride - acrossStride);
  const antidiagonal =
    readChannel(sweep, index + alongStride - acrossStride) -
    readChannel(sweep, index - alongStride + acrossStride);
  const along = readChannel(sweep, index + alongStride) - readChannel(sweep, index - alongStride);
  const across =
    readChannel(sweep, index + acrossStride) - readChannel(sweep, index - acrossStride);
  return -(2 * along + diagonal + antidiagonal) / (2 * across + diagonal - antidiagonal);
}

/**
 * Appends points to `trace`, from its last point in `direction`, while the gradient peak stays
 * where the slope so far predicts it. Points hold `along` in x and `across` in y.
 */
function extendTrace(
  sweep: Sweep,
  trace: Point[],
  direction: number,
  initialSlope: number,
  seedGradient: number,
): number {
  const { data, alongCount, acrossCount, alongStride, acrossStride, step, visited } = sweep;
  const sign = seedGradient > 0 ? 1 : -1;
  const red = sweep.channel.red * sign;
  const green = sweep.channel.green * sign;
  const blue = sweep.channel.blue * sign;
  const { minContrast } = sweep.channel;
  let { x: lastAlong, y: lastAcross } = trace[trace.length - 1];
  let slope = initialSlope;
  let strength = seedGradient * sign;
  let gapSteps = 0;
  for (
    let along = lastAlong + direction * step;
    along >= 0 && along < alongCount;
    along += direction * step
  ) {
    const predicted = lastAcross + slope * (along - lastAlong);
    const base = predicted | 0;
    if (base < 2 || base > acrossCount - 4) break;
    let index = along * alongStride + (base - 2) * acrossStride;
    const v0 = data[index] * red + data[index + 1] * green + data[index + 2] * blue;
    index += acrossStride;
    const v1 = data[index] * red + data[index + 1] * green + data[index + 2] * blue;
    index += acrossStride;
    const level = data[index + 1];
    const v2 = data[index] * red + level * green + data[index + 2] * blue;
    index += acrossStride;
    const v3 = data[index] * red + data[index + 1] * green + data[index + 2] * blue;
    index += acrossStride;
    const v4 = data[index] * red + data[index + 1] * green + data[index + 2] * blue;
    index += acrossStride;
    const v5 = data[index] * red + data[index + 1] * green + data[index + 2] * blue;
    const isUpper = v4 - v2 > v3 - v1;
    const before = isUpper ? v3 - v1 : v2 - v0;
    const peak = isUpper ? v4 - v2 : v3 - v1;
    const after = isUpper ? v5 - v3 : v4 - v2;
    const curvature = 2 * peak - before - after;
    const across = base + (isUpper ? 1 : 0) + (after - before) / (2 * curvature);
    const error = across - predicted;
    if (
      curvature > 0 &&
      error < 0.9 &&
      error > -0.9 &&
      peak >= minContrast * (level + BLACK_OFFSET) &&
      peak > 0.3 * strength
    ) {
      const count = trace.length;
      slope += error / (along - lastAlong) / (count < 3 ? count + 0.5 : 3.5);
      strength += (peak - strength) / 2;
      lastAlong = along;
      lastAcross = count < 3 ? across : predicted + 0.7 * error;
      gapSteps = 0;
      trace.push({ x: along, y: across });
      const visitedIndex = (along / step) * acrossCount + ((across + 0.5) | 0);
      if (visited[visitedIndex] > 1) break;
      visited[visitedIndex]++;
    } else if (++gapSteps > (trace.length < SLOPE_WINDOW_STEPS ? 0 : MAX_GAP_STEPS)) {
      break;
    }
  }
  return slope;
}

function traceSweep(sweep: Sweep): Point[][] {
  const { data, alongCount, acrossCount, alongStride, acrossStride, step, visited } = sweep;
  const { red, green, blue } = sweep.channel;
  const seedContrast = sweep.channel.minContrast * SEED_CONTRAST_FACTOR;
  const traces: Point[][] = [];
  for (let along = 2 * step; along < alongCount - 1; along += step * STEPS_PER_SCANLINE) {
    const start = along * alongStride;
    let current = readChannel(sweep, start + acrossStride);
    let next = readChannel(sweep, start + 2 * acrossStride);
    let before = 0;
    let gradient = next - readChannel(sweep, start);
    for (let across = 1; across < acrossCount - 2; across++) {
      const aheadIndex = start + (across + 2) * acrossStride;
      const level = data[aheadIndex + 1];
      const ahead = data[aheadIndex] * red + level * green + data[aheadIndex + 2] * blue;
      const after = ahead - current;
      const threshold = seedContrast * (level + BLACK_OFFSET);
      const isPeak =
        gradient > threshold
          ? gradient > before && gradient >= after
          : gradient < -threshold && gradient < before && gradient <= after;
      if (isPeak && visited[(along / step) * acrossCount + across] === 0) {
        const slope = estimateSlope(sweep, start + across * acrossStride);
        if (slope < MAX_SLOPE && slope > -MAX_SLOPE) {
          const trace = [
            { x: along, y: across + (after - before) / (2 * (2 * gradient - before - after)) },
          ];
          extendTrace(sweep, trace, 1, slope, gradient);
          const reference = trace[Math.min(trace.length - 1, SLOPE_WINDOW_STEPS)];
          const backwardSlope =
            trace.length > 1 ? (reference.y - trace[0].y) / (reference.x - along) : slope;
          extendTrace(sweep, trace.reverse(), -1, backwardSlope, gradient);
          if (trace.length >= MIN_POINT_COUNT) traces.push(trace);
        }
      }
      current = next;
      next = ahead;
      before = gradient;
      gradient = after;
    }
  }
  return traces;
}

/**
 * Finds smooth edges as chains of points, in units. Traces start on sparse scanlines, so most
 * pixels are never read, and handwriting ends a trace within a few steps.
 */
export function traceEdges(frame: Raster, channel: Channel): Point[][] {
  const { data, width, height, pixelsPerUnit } = frame;
  const step = Math.max(1, Math.round(STEP_UNITS * pixelsPerUnit));
  const createSweep = (
    alongCount: number,
    acrossCount: number,
    alongStride: number,
    acrossStride: number,
  ): Sweep => {
    const visited = new Uint8Array(Math.ceil(alongCount / step) * acrossCount);
    return { data, channel, alongCount, acrossCount, alongStride, acrossStride, step, visited };
  };
  const toUnits = (column: number, row: number): Point => ({
    x: (column + 0.5 - width / 2) / pixelsPerUnit,
    y: (row + 0.5 - height / 2) / pixelsPerUnit,
  });
  return [
    ...traceSweep(createSweep(width, height, 4, width * 4)).map((trace) =>
      trace.map(({ x, y }) => toUnits(x, y)),
    ),
    ...traceSweep(createSweep(height, width, width * 4, 4)).map((trace) =>
      trace.map(({ x, y }) => toUnits(y, x)),
    ),
  ];
}
