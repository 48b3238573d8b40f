import type { Quad } from "@/vision/types";

import { normalize } from "./geometry";
import { getArea } from "./polygon";
import type { QuadProposal } from "./proposeQuads";
import { type Color, UNITS_PER_LONG_SIDE } from "./raster";
import { accumulateValues } from "./statistics";
import { CELL_SIZE, type SurfaceMap } from "./surfaceMap";

/** A phone's main camera: 26 to 30 mm in 35 mm terms. */
const FOCAL_LENGTH = 0.82 * UNITS_PER_LONG_SIDE;

/** Running totals over the cells of a surface map, for sums over any span of a row. */
export interface SurfaceTotals {
  columnCount: number;
  rowCount: number;
  paper: Float64Array;
  ink: Float64Array;
}

export function accumulateSurfaces({
  columnCount,
  rowCount,
  paper,
  ink,
}: SurfaceMap): SurfaceTotals {
  return { columnCount, rowCount, paper: accumulateValues(paper), ink: accumulateValues(ink) };
}

/**
 * The parallelogram on the desk that a camera sees as `quad`: its long side over its short side,
 * and the absolute cosine of its corner angle. A sheet of A4 gives 1.414 and 0.
 */
export function estimateTrueShape([a, b, c, d]: Quad): { aspectRatio: number; skew: number } {
  // A parallelogram's diagonals bisect each other, which fixes the relative depth of each corner:
  // it is proportional to the area of the triangle of the other three.
  const depthA = (c.x - b.x) * (d.y - b.y) - (c.y - b.y) * (d.x - b.x);
  const depthB = (d.x - c.x) * (a.y - c.y) - (d.y - c.y) * (a.x - c.x);
  const depthD = (b.x - a.x) * (c.y - a.y) - (b.y - a.y) * (c.x - a.x);
  const u = {
    x: b.x * depthB - a.x * depthA,
    y: b.y * depthB - a.y * depthA,
    z: FOCAL_LENGTH * (depthB - depthA),
  };
  const v = {
    x: d.x * depthD - a.x * depthA,
    y: d.y * depthD - a.y * depthA,
    z: FOCAL_LENGTH * (depthD - depthA),
  };
  const width = Math.hypot(u.x, u.y, u.z);
  const height = Math.hypot(v.x, v.y, v.z);
  return {
    aspectRatio: Math.max(width / height, height / width),
    skew: Math.abs(u.x * v.x + u.y * v.y + u.z * v.z) / (width * height),
  };
}

function sumInterior(totals: SurfaceTotals, { sides }: QuadProposal) {
  const { columnCount, rowCount } = totals;
  const lines = sides.map(({ line }) => line);
  let cellCount = 0;
  let paper = 0;
  let ink = 0;
  for (let row = 0; row < rowCount; row++) {
    const y = (row + 0.5 - rowCount / 2) * CELL_SIZE;
    let left = 0;
    let right = columnCount;
    for (let index = 0; index < 4; index++) {
      const { normalX, normalY, distance } = lines[index];
      const clearance = distance - normalY * y;
      const column = clearance / normalX / CELL_SIZE + columnCount / 2 + 0.5;
      if (normalX > 0 && column < right) right = column;
      else if (normalX < 0 && column > left) left = column;
      else if (normalX === 0 && clearance < 0) right = 0;
    }
    if (right <= left) continue;
    const start = row * columnCount + (left | 0);
    const end = row * columnCount + (right | 0);
    cellCount += end - start;
    paper += totals.paper[end] - totals.paper[start];
    ink += totals.ink[end] - totals.ink[start];
  }
  return { cellCount, paper, ink };
}

/** The evidence in a proposal as a whole: its shape, and what it encloses and leaves out. */
export function describeQuad(
  totals: SurfaceTotals,
  paperColor: Color,
  proposal: QuadProposal,
): number[] {
  const { corners, sides } = proposal;
  const cellCount = totals.columnCount * totals.rowCount;
  const interior = sumInterior(totals, proposal);
  const exteriorCellCount = cellCount - interior.cellCount;
  const exteriorPaper = totals.paper[cellCount] - interior.paper;
  const exteriorInk = totals.ink[cellCount] - interior.ink;
  const { aspectRatio, skew } = estimateTrueShape(corners);
  const aspectError = Math.log(aspectRatio / Math.SQRT2);
  const borderCount = sides.filter((side) => side.isFrameBorder).length;
  const [a, b, c, d] = corners;
  return [
    Math.sqrt(getArea(corners) / cellCount) / CELL_SIZE,
    Math.hypot(a.x + b.x + c.x + d.x, a.y + b.y + c.y + d.y) / 160,
    normalize(aspectError, 0, 0.6),
    normalize(aspectError, 0, -0.35),
    normalize(Math.abs(aspectError), 0.12, 0.04),
    normalize(skew, 0.02, 0.12),
    normalize(skew, 0.12, 0.5),
    interior.paper / (interior.cellCount + 1),
    interior.ink / (interior.cellCount + 1),
    exteriorPaper / (exteriorCellCount + 10),
    exteriorInk / (exteriorCellCount + 10),
    exteriorInk / (totals.ink[cellCount] + 10),
    (2 * exteriorPaper) / cellCount,
    normalize(Math.abs(paperColor.warmth) + Math.abs(paperColor.tint), 0.2, 0.9),
    borderCount === 0 ? 1 : 0,
    borderCount === 4 ? 1 : 0,
  ];
}
