import { normalize } from "./geometry";
import { getPaperLikeness } from "./paperColor";
import { BLACK_OFFSET, type Color, getColor, type Raster } from "./raster";

export const CELL_SIZE = 7;

/** A coarse grid over the photo. Each value is from 0 to 1, in row-major order. */
export interface SurfaceMap {
  columnCount: number;
  rowCount: number;
  /** Whether the cell's background has the colour of the page. */
  paper: Float64Array;
  /** Whether a thin dark stroke crosses the cell on such a background. */
  ink: Float64Array;
}

const SAMPLES_PER_CELL = 20;

export function createSurfaceMap(detail: Raster, paperColor: Color): SurfaceMap {
  const { data, width, height, pixelsPerUnit } = detail;
  const columnCount = Math.floor((2 * detail.halfWidth) / CELL_SIZE);
  const rowCount = Math.floor((2 * detail.halfHeight) / CELL_SIZE);
  const cellPixels = CELL_SIZE * pixelsPerUnit;
  // Samples lie on a cell's diagonal, which crosses both horizontal and vertical strokes.
  const sampleOffsets = Array.from(
    { length: SAMPLES_PER_CELL },
    (_, sample) => Math.floor((sample * (cellPixels - 1)) / SAMPLES_PER_CELL) * (width + 1) * 4,
  );
  const paper = new Float64Array(columnCount * rowCount);
  const ink = new Float64Array(columnCount * rowCount);
  for (let row = 0, cell = 0; row < rowCount; row++) {
    const top = Math.floor(height / 2 + (row - rowCount / 2) * cellPixels);
    for (let column = 0; column < columnCount; column++, cell++) {
      const start = (top * width + ((width / 2 + (column - columnCount / 2) * cellPixels) | 0)) * 4;
      let brightestIndex = start;
      let maxLevel = 0;
      let valleyLevel = 0;
      let maxDepth = 0;
      for (let sample = 0; sample < SAMPLES_PER_CELL; sample++) {
        const index = start + sampleOffsets[sample];
        const level = data[index + 1];
        // A valley has bright pixels on both sides, so the step at a shadow's edge has no depth.
        const depth = (level < maxLevel ? level : maxLevel) - valleyLevel;
        if (depth > maxDepth) maxDepth = depth;
        if (level > maxLevel) {
          maxLevel = valleyLevel = level;
          brightestIndex = index;
        } else if (level < valleyLevel) {
          valleyLevel = level;
        }
      }
      const likeness = getPaperLikeness(getColor(detail, brightestIndex), paperColor);
      paper[cell] = likeness;
      ink[cell] = likeness * normalize(maxDepth / (maxLevel + BLACK_OFFSET), 0.05, 0.25);
    }
  }
  return { columnCount, rowCount, paper, ink };
}

/** The index of the cell at (x, y), or -1 outside the map. */
export function getCellIndex({ columnCount, rowCount }: SurfaceMap, x: number, y: number): number {
  const column = x / CELL_SIZE + columnCount / 2;
  const row = y / CELL_SIZE + rowCount / 2;
  if (column < 0 || row < 0 || column >= columnCount || row >= rowCount) return -1;
  return (row | 0) * columnCount + (column | 0);
}
