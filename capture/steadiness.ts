import { createHomography, projectPoint } from "@/vision/homography";
import { clamp } from "@/vision/math";
import type { GrayImage, Quad } from "@/vision/types";

import { alignCorners, FULL_FRAME, getCornerShift } from "./outline";

/** A phone in a steady hand drifts by up to this fraction of the frame between two stills. */
const MAX_CORNER_SHIFT = 0.025;
const GRID_SIZE = 8;
const SAMPLES_PER_CELL_SIDE = 4;
/** In luminance levels. A hand or a turning page changes a cell by far more. */
const MAX_CELL_CHANGE = 18;
/** Allows for a thumb that shifts on the margin. */
const MAX_CHANGED_CELL_COUNT = 2;

export interface PreviewFrame {
  frame: GrayImage;
  outline: Quad | null;
}

/** Whether the sheet lay in the same position, with nothing moving across it, in both frames. */
export function isSteadyBetween(previous: PreviewFrame, current: PreviewFrame): boolean {
  // The detector can choose different edges in two stills of one view, so the pixels decide first.
  if (
    haveSameCells(averageCells(previous.frame, FULL_FRAME), averageCells(current.frame, FULL_FRAME))
  )
    return true;
  if (!previous.outline || !current.outline) return false;

  // Within its outline, the page looks the same despite the drift of a hand-held phone.
  const previousOutline = alignCorners(previous.outline, current.outline);
  return (
    getCornerShift(previousOutline, current.outline) <= MAX_CORNER_SHIFT &&
    haveSameCells(
      averageCells(previous.frame, previousOutline),
      averageCells(current.frame, current.outline),
    )
  );
}

function haveSameCells(a: Float32Array, b: Float32Array): boolean {
  const changedCells = a.filter((mean, index) => Math.abs(mean - b[index]) > MAX_CELL_CHANGE);
  return changedCells.length <= MAX_CHANGED_CELL_COUNT;
}

/** Returns the mean luminance of each cell of a grid that is laid over `region` in perspective. */
function averageCells({ data, width, height }: GrayImage, region: Quad): Float32Array {
  const homography = createHomography(region);
  const sampleCount = GRID_SIZE * SAMPLES_PER_CELL_SIDE;
  const means = new Float32Array(GRID_SIZE * GRID_SIZE);

  for (let row = 0; row < sampleCount; row++) {
    for (let column = 0; column < sampleCount; column++) {
      const point = projectPoint(
        homography,
        (column + 0.5) / sampleCount,
        (row + 0.5) / sampleCount,
      );
      const x = clamp(Math.floor(point.x * width), 0, width - 1);
      const y = clamp(Math.floor(point.y * height), 0, height - 1);
      const cellIndex =
        Math.floor(row / SAMPLES_PER_CELL_SIDE) * GRID_SIZE +
        Math.floor(column / SAMPLES_PER_CELL_SIDE);
      means[cellIndex] += data[y * width + x] / SAMPLES_PER_CELL_SIDE ** 2;
    }
  }
  return means;
}
