import type { Point } from "@/vision/types";

import { getOffset, getPoint, getPosition, type Line } from "./geometry";
import type { Polynomial } from "./polynomial";
import { BLACK_OFFSET, type Raster } from "./raster";

/**
 * Coordinates along one side of an outline: x runs from -1 at its first corner to 1 at its second,
 * and y is the outward offset in units.
 */
export interface SideStrip {
  line: Line;
  center: number;
  halfLength: number;
}

/** A side of an outline, as a curve in the coordinates of its strip. */
export interface CurvedSide {
  strip: SideStrip;
  curve: Polynomial;
  isFrameBorder: boolean;
}

/** A local maximum of the colour gradient across a side, in strip coordinates. */
export interface EdgePeak extends Point {
  /** The colour difference as a fraction of the luminance. */
  contrast: number;
  isDarkerOutside: boolean;
  /** The darkening ends within three pixels, so this is not noise on a slope of shading or blur. */
  isSharp: boolean;
}

const SAMPLE_SPACING = 0.25;
const MIN_PEAK_CONTRAST = 0.008;

export function createSideStrip(line: Line, from: Point, to: Point): SideStrip {
  const start = getPosition(line, from);
  const end = getPosition(line, to);
  return { line, center: (start + end) / 2, halfLength: (end - start) / 2 };
}

export function convertToStrip({ line, center, halfLength }: SideStrip, point: Point): Point {
  return { x: (getPosition(line, point) - center) / halfLength, y: getOffset(line, point) };
}

export function convertFromStrip(
  { line, center, halfLength }: SideStrip,
  x: number,
  y: number,
): Point {
  return getPoint(line, center + x * halfLength, y);
}

/** The edges that cross the strip's normal at `x`, from `minOffset` to `maxOffset`. */
export function findEdgePeaks(
  detail: Raster,
  strip: SideStrip,
  x: number,
  minOffset: number,
  maxOffset: number,
): EdgePeak[] {
  const { data, width, height, pixelsPerUnit } = detail;
  const { normalX, normalY } = strip.line;
  // Walking along a pixel row or column, not along the normal, needs no interpolation.
  const isHorizontal = Math.abs(normalX) > Math.abs(normalY);
  const cosine = isHorizontal ? normalX : normalY;
  const pixelStep =
    Math.sign(cosine) * Math.max(1, Math.round(SAMPLE_SPACING * pixelsPerUnit - 0.2));
  const offsetStep = (cosine * pixelStep) / pixelsPerUnit;
  const middle = convertFromStrip(strip, x, (minOffset + maxOffset) / 2);
  const column = Math.floor(middle.x * pixelsPerUnit + width / 2);
  const row = Math.floor(middle.y * pixelsPerUnit + height / 2);
  const middleOffset = getOffset(strip.line, {
    x: (column + 0.5 - width / 2) / pixelsPerUnit,
    y: (row + 0.5 - height / 2) / pixelsPerUnit,
  });
  const walk = isHorizontal
    ? {
        start: column,
        count: width,
        stride: 4,
        lane: row,
        laneCount: height,
        laneStride: width * 4,
      }
    : {
        start: row,
        count: height,
        stride: width * 4,
        lane: column,
        laneCount: width,
        laneStride: 4,
      };
  const { start, count, stride, lane, laneStride } = walk;
  const peaks: EdgePeak[] = [];
  if (lane < 1 || lane > walk.laneCount - 2) return peaks;

  const reach = Math.ceil((maxOffset - minOffset) / 2 / offsetStep) + 2;
  const reds: number[] = [];
  const blues: number[] = [];
  let firstStep = 0;
  for (let step = -reach; step <= reach; step++) {
    const position = start + step * pixelStep;
    if (position < 0 || position >= count) continue;
    if (reds.length === 0) firstStep = step;
    const index = position * stride + lane * laneStride;
    reds.push(data[index - laneStride] + data[index] + data[index + laneStride]);
    blues.push(data[index - laneStride + 2] + data[index + 2] + data[index + laneStride + 2]);
  }

  const getDarkening = (sample: number) =>
    sample < 1 || sample > reds.length - 2
      ? 0
      : reds[sample - 1] + blues[sample - 1] - reds[sample + 1] - blues[sample + 1];
  let before = Infinity;
  let gradient = Infinity;
  for (let sample = 0; sample < reds.length - 2; sample++) {
    const red = reds[sample + 2] - reds[sample];
    const blue = blues[sample + 2] - blues[sample];
    const after = (red < 0 ? -red : red) + (blue < 0 ? -blue : blue);
    if (gradient > before && gradient >= after) {
      const insideLevel = reds[sample - 1] + blues[sample - 1];
      const contrast = gradient / (insideLevel + 6 * BLACK_OFFSET);
      if (contrast >= MIN_PEAK_CONTRAST) {
        const shift = (after - before) / (2 * (2 * gradient - before - after));
        const y = middleOffset + (firstStep + sample + shift) * offsetStep;
        const isSharp =
          Math.abs(getDarkening(sample - 3)) < gradient / 2 &&
          getDarkening(sample + 3) < gradient / 2;
        peaks.push({
          x,
          y,
          contrast,
          isSharp,
          isDarkerOutside: reds[sample + 1] + blues[sample + 1] < insideLevel,
        });
      }
    }
    before = gradient;
    gradient = after;
  }
  return peaks;
}

/** `count` evenly spaced values of x, none of them on a corner. */
export function spreadStations(count: number): number[] {
  return Array.from({ length: count }, (_, index) => (2 * index + 1) / count - 1);
}
