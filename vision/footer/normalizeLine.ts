import type { GrayImage } from "@/vision/types";

import type { Sequence } from "./network";

export interface NormalizedLine extends Sequence {
  /** The ink reaches the crop's top or bottom, so the crop holds only part of something. */
  isClipped: boolean;
}

/** The height in pixels of a line's crop, padding included. */
export const CROP_HEIGHT = 32;
/**
 * Padding around the line in its crop, in multiples of the line's height. It is wide enough to
 * take in a dash or a bracket that was too faint for the line finder.
 */
export const CROP_PADDING = { x: 1.4, y: 0.25 };
export const INPUT_HEIGHT = 18;

const INK_HEIGHT = INPUT_HEIGHT - 2;
/** Gives a narrow pair such as "11" enough frames for both digits and the blank between them. */
const HORIZONTAL_STRETCH = 1.1;
const MIN_INK_ROWS = 9;
const PAPER_ROWS = 3;
const MIN_CONTRAST = 0.12;
const SIDE_MARGIN_PX = 4;
/** These three are fractions of the line's contrast. */
const INK_COLUMN_THRESHOLD = 0.3;
const INK_ROW_THRESHOLD = 0.36;
const NOISE_FLOOR = 0.1;

/**
 * Converts a crop to the network's input: one frame per column, with the ink scaled to a fixed
 * height and to a darkness of 1. Returns null if the middle of the crop holds no line of ink.
 */
export function normalizeLine(crop: GrayImage): NormalizedLine | null {
  const { width, height } = crop;
  const { darkness, rowPeaks, paperDarkness } = measureDarkness(crop);
  const middleRow = height >> 1;
  const contrast = Math.max(...rowPeaks.slice(middleRow - 6, middleRow + 6)) - paperDarkness;
  if (contrast < MIN_CONTRAST) return null;

  // Growing from the middle leaves out a rule or a neighbouring line in the padding.
  const threshold = paperDarkness + INK_ROW_THRESHOLD * contrast;
  let top = middleRow - 3;
  let bottom = middleRow + 3;
  while (top > 0 && rowPeaks[top - 1] > threshold) top--;
  while (bottom < height && rowPeaks[bottom] > threshold) bottom++;
  if (bottom - top < MIN_INK_ROWS) return null;

  function hasInkInColumn(x: number): boolean {
    for (let y = top; y < bottom; y++) {
      if (darkness[y * width + x] > paperDarkness + INK_COLUMN_THRESHOLD * contrast) return true;
    }
    return false;
  }
  let firstColumn = 0;
  let lastColumn = width - 1;
  const canTrim = () => lastColumn - firstColumn > 2 * SIDE_MARGIN_PX;
  while (canTrim() && !hasInkInColumn(firstColumn + SIDE_MARGIN_PX)) firstColumn++;
  while (canTrim() && !hasInkInColumn(lastColumn - SIDE_MARGIN_PX - 1)) lastColumn--;

  const step = (bottom - top) / INK_HEIGHT;
  const columnStep = step / HORIZONTAL_STRETCH;
  const frameCount = Math.floor((lastColumn - firstColumn) / columnStep);
  const floor = paperDarkness + NOISE_FLOOR * contrast;
  const values = new Float32Array(frameCount * INPUT_HEIGHT);
  for (let row = 0; row < INPUT_HEIGHT; row++) {
    const y = top + (row - 0.5) * step - 0.5;
    if (y < 0 || y >= height - 1) continue;
    const rowOffset = Math.floor(y) * width;
    const weightY = y - Math.floor(y);
    for (let frame = 0; frame < frameCount; frame++) {
      const x = firstColumn + frame * columnStep;
      const offset = rowOffset + (x | 0);
      const left = darkness[offset] * (1 - weightY) + darkness[offset + width] * weightY;
      const right = darkness[offset + 1] * (1 - weightY) + darkness[offset + width + 1] * weightY;
      values[frame * INPUT_HEIGHT + row] =
        (left + (right - left) * (x - (x | 0)) - floor) / contrast;
    }
  }
  return {
    values,
    frameCount,
    channelCount: INPUT_HEIGHT,
    isClipped: top === 0 || bottom === height,
  };
}

/** Divides out the paper, which is interpolated between the crop's top and bottom rows. */
function measureDarkness(crop: GrayImage) {
  const { data, width, height } = crop;
  const topPaper = measurePaper(crop, 0);
  const bottomPaper = measurePaper(crop, height - PAPER_ROWS);
  const darkness = new Float32Array(width * height);
  const rowPeaks: number[] = [];
  let paperDarkness = 1;

  for (let y = 0; y < height; y++) {
    const weight = y / (height - 1);
    let peak = 0;
    let sum = 0;
    for (let x = 0, offset = y * width; x < width; x++, offset++) {
      const value = 1 - data[offset] / (topPaper[x] * (1 - weight) + bottomPaper[x] * weight);
      darkness[offset] = value;
      sum += value;
      if (value > peak) peak = value;
    }
    rowPeaks.push(peak);
    paperDarkness = Math.min(paperDarkness, Math.max(0, sum / width));
  }
  return { darkness, rowPeaks, paperDarkness };
}

/** Returns, by column, the brightest level nearby in the `PAPER_ROWS` rows from `firstRow`. */
function measurePaper({ data, width }: GrayImage, firstRow: number): number[] {
  const levels = new Array<number>(width).fill(1);
  for (let y = firstRow; y < firstRow + PAPER_ROWS; y++) {
    for (let x = 0; x < width; x++) {
      if (data[y * width + x] > levels[x]) levels[x] = data[y * width + x];
    }
  }
  return levels.map((level, x) => Math.max(level, levels[x - 2] ?? 0, levels[x + 2] ?? 0));
}
