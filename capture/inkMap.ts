import { clamp } from "@/vision/math";
import type { GrayImage } from "@/vision/types";

// Two students' copies of a page carry the same plain marker, so only the writing tells them apart.
// All lengths are in millimetres, which are also pixels.

const STROKE_RADIUS = 2;
const NEIGHBOR_DISTANCE = 4;
const BLOCK_SIZE = 20;
const SAMPLE_STEP = 2;
/** Thumbs, staples and the page's own edge lie in this border, which is not compared. */
const BORDER_SIZE = 25;
/** How far a block may be displaced by a bowed page or an inexact outline. */
const MAX_SHIFT = 6;
/** Below this sum of squares, a difference between two blocks is sensor noise. */
const MIN_RESIDUAL = 1500;
/** On rendered booklets, one sheet shot twice then differs in 0 to 2 blocks, and two writers in over 30. */
const MIN_RESIDUAL_FRACTION = 0.3;

/** Every displacement, the smallest first, so that most searches end early. */
const SHIFTS = Array.from({ length: (2 * MAX_SHIFT + 1) ** 2 }, (_, index) => ({
  x: (index % (2 * MAX_SHIFT + 1)) - MAX_SHIFT,
  y: Math.floor(index / (2 * MAX_SHIFT + 1)) - MAX_SHIFT,
})).sort((a, b) => Math.hypot(a.x, a.y) - Math.hypot(b.x, b.y));

/** Darkness against the neighbours in the same row, in thousandths. Light and ruling cancel out. */
export interface InkMap {
  data: Int16Array;
  width: number;
  height: number;
}

/** `page` is the flattened page at one pixel per millimetre. */
export function computeInkMap({ data: pixels, width, height }: GrayImage): InkMap {
  const data = new Int16Array(width * height);
  const prefixSums = new Int32Array(width + 1);
  const sumWindow = (x: number) => prefixSums[x + STROKE_RADIUS] - prefixSums[x - STROKE_RADIUS];
  const margin = BORDER_SIZE - MAX_SHIFT;

  for (let y = margin; y < height - margin; y++) {
    for (let x = 0; x < width; x++) {
      let sum = prefixSums[x];
      for (let row = y - STROKE_RADIUS; row < y + STROKE_RADIUS; row++)
        sum += pixels[row * width + x];
      prefixSums[x + 1] = sum;
    }
    for (let x = margin; x < width - margin; x++) {
      const left = sumWindow(x - NEIGHBOR_DISTANCE);
      const stroke = sumWindow(x);
      const right = sumWindow(x + NEIGHBOR_DISTANCE);
      // The median of the three, so that the steady slope of a shadow's edge has no contrast.
      const background = clamp(stroke, Math.min(left, right), Math.max(left, right));
      data[y * width + x] = 1000 * (1 - stroke / background);
    }
  }
  return { data, width, height };
}

export function rotateInkMapHalfTurn(inkMap: InkMap): InkMap {
  return { ...inkMap, data: inkMap.data.slice().reverse() };
}

/** Counts the blocks whose writing differs, up to `limit`. An A4 page has 96 blocks. */
export function countDifferentBlocks(a: InkMap, b: InkMap, limit: number): number {
  if (a.width !== b.width || a.height !== b.height) return limit;

  let count = 0;
  for (let y = BORDER_SIZE; y + BLOCK_SIZE <= a.height - BORDER_SIZE; y += BLOCK_SIZE) {
    for (let x = BORDER_SIZE; x + BLOCK_SIZE <= a.width - BORDER_SIZE; x += BLOCK_SIZE) {
      const blockIndex = y * a.width + x;
      if (!SHIFTS.some((shift) => isBlockMatch(a, b, blockIndex, shift.y * a.width + shift.x)))
        count++;
      if (count === limit) return count;
    }
  }
  return count;
}

function isBlockMatch(a: InkMap, b: InkMap, blockIndex: number, offset: number): boolean {
  let energy = 0;
  let residual = 0;
  for (let y = 0; y < BLOCK_SIZE; y += SAMPLE_STEP) {
    const rowIndex = blockIndex + y * a.width;
    for (let index = rowIndex; index < rowIndex + BLOCK_SIZE; index += SAMPLE_STEP) {
      const inkA = a.data[index];
      const inkB = b.data[index + offset];
      energy += inkA * inkA + inkB * inkB;
      residual += (inkA - inkB) * (inkA - inkB);
    }
  }
  return residual < MIN_RESIDUAL + MIN_RESIDUAL_FRACTION * energy;
}
