import { createAreaSum } from "@/vision/grayImage";
import type { GrayImage } from "@/vision/types";

/** A 16 mm code covers at least this many whole cells in each direction. */
const CORE_CELL_COUNT = 4;
/** Half of a code is ink, so this coverage (of 255) admits ink only 10% darker than the paper. */
const MIN_COVERAGE = 12;

/** A square of the page that may hold a QR code, in cells of the ink grid. */
export interface CodeCandidate {
  centerX: number;
  centerY: number;
  side: number;
  /** The mean ink coverage, from 0 to 1. */
  coverage: number;
  score: number;
}

/**
 * At one pixel per millimetre a QR code is an evenly gray square on blank paper, whereas writing has
 * gaps between its words and lines. Returns such squares, the most likely first.
 */
export function findCodeCandidates(ink: GrayImage, maxCount: number): CodeCandidate[] {
  const { data, width, height } = ink;
  const sumArea = createAreaSum(ink);
  const squares: CodeCandidate[] = [];
  for (let top = 0; top + CORE_CELL_COUNT <= height; top++) {
    for (let left = 0; left + CORE_CELL_COUNT <= width; left++) {
      let minimum = data[top * width + left];
      for (let side = 2; minimum >= MIN_COVERAGE && side <= 16; side++) {
        const right = left + side;
        const bottom = top + side;
        if (right > width || bottom > height) break;
        for (let step = 0; step < side; step++) {
          minimum = Math.min(
            minimum,
            data[(bottom - 1) * width + left + step],
            data[(top + step) * width + right - 1],
          );
        }
        if (side < CORE_CELL_COUNT || minimum < MIN_COVERAGE) continue;
        const mean = sumArea(left, top, right, bottom) / side ** 2;
        const sumPadded = (pad: number) =>
          sumArea(
            Math.max(0, left - pad),
            Math.max(0, top - pad),
            Math.min(width, right + pad),
            Math.min(height, bottom + pad),
          );
        const surround = (sumPadded(2) - sumPadded(1)) / (4 * side + 12);
        squares.push({
          centerX: left + side / 2,
          centerY: top + side / 2,
          side,
          coverage: mean / 255,
          score: (mean + minimum) / 2 - surround,
        });
      }
    }
  }
  const candidates: CodeCandidate[] = [];
  for (const square of squares.sort((a, b) => b.score - a.score)) {
    if (candidates.length === maxCount || square.score < 8) break;
    const isOverlapping = candidates.some(
      ({ centerX, centerY, side }) =>
        Math.max(Math.abs(centerX - square.centerX), Math.abs(centerY - square.centerY)) <
        (side + square.side) / 2,
    );
    if (!isOverlapping) candidates.push(square);
  }
  return candidates;
}
