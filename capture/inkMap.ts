import type { GrayImage, Quad } from "@/vision/types";

import { sampleOutline } from "./outline";

// Two students' copies of a page carry the same plain marker, so only the writing tells them apart.

/** One cell is about 1.75 mm of an A4 sheet. */
const MAP_WIDTH = 120;
const MAP_HEIGHT = 170;
const BLOCK_SIZE = 10;
/** Thumbs, staples and the page's own edge lie in this border, which is not compared. */
const BORDER_SIZE = 10;
/** How far a block may be displaced by a bowed page or an inexact outline. */
const MAX_SHIFT = 3;
const BACKGROUND_RADIUS = 3;
/** Below this sum of squares, a difference between two blocks is sensor noise. */
const MIN_RESIDUAL = 1500;
const MIN_RESIDUAL_FRACTION = 0.45;

/** The contrast of each cell against its row neighbours, in percent. Light and ruling cancel out. */
export type InkMap = Int8Array;

export function computeInkMap(frame: GrayImage, outline: Quad): InkMap {
  const samples = sampleOutline(frame, outline, MAP_WIDTH, MAP_HEIGHT);
  const inkMap = new Int8Array(samples.length);
  const windowSize = 2 * BACKGROUND_RADIUS + 1;

  let windowSum = samples.subarray(0, windowSize - 1).reduce((sum, sample) => sum + sample);
  for (let index = BACKGROUND_RADIUS; index < samples.length - BACKGROUND_RADIUS; index++) {
    windowSum += samples[index + BACKGROUND_RADIUS];
    const background = windowSum / windowSize + 1;
    inkMap[index] = Math.round(Math.max(-100, 100 * (1 - (samples[index] + 1) / background)));
    windowSum -= samples[index - BACKGROUND_RADIUS];
  }
  return inkMap;
}

/** Counts the blocks, each about 17 mm square, whose writing differs. Stops counting at `limit`. */
export function countDifferentBlocks(a: InkMap, b: InkMap, limit: number): number {
  let count = 0;
  for (let row = BORDER_SIZE; row < MAP_HEIGHT - BORDER_SIZE; row += BLOCK_SIZE) {
    for (let column = BORDER_SIZE; column < MAP_WIDTH - BORDER_SIZE; column += BLOCK_SIZE) {
      if (!hasMatchingBlock(a, b, row * MAP_WIDTH + column)) count++;
      if (count === limit) return count;
    }
  }
  return count;
}

/** Index offsets of every displacement, the smallest first, so that most searches end early. */
const SHIFT_OFFSETS = Array.from({ length: (2 * MAX_SHIFT + 1) ** 2 }, (_, index) => ({
  x: (index % (2 * MAX_SHIFT + 1)) - MAX_SHIFT,
  y: Math.floor(index / (2 * MAX_SHIFT + 1)) - MAX_SHIFT,
}))
  .sort((a, b) => Math.hypot(a.x, a.y) - Math.hypot(b.x, b.y))
  .map(({ x, y }) => y * MAP_WIDTH + x);

function hasMatchingBlock(a: InkMap, b: InkMap, blockIndex: number): boolean {
  return SHIFT_OFFSETS.some((offset) => {
    let energy = 0;
    let residual = 0;
    for (let row = 0; row < BLOCK_SIZE; row++) {
      const rowIndex = blockIndex + row * MAP_WIDTH;
      for (let index = rowIndex; index < rowIndex + BLOCK_SIZE; index++) {
        const inkA = a[index];
        const inkB = b[index + offset];
        energy += inkA * inkA + inkB * inkB;
        residual += (inkA - inkB) * (inkA - inkB);
      }
    }
    return residual < MIN_RESIDUAL || residual < MIN_RESIDUAL_FRACTION * energy;
  });
}
