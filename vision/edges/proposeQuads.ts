import type { Quad } from "@/vision/types";

import { type Cycle, enumerateCycles } from "./enumerateCycles";
import { intersectSides, type Line } from "./geometry";
import type { Raster } from "./raster";
import {
  getMeanSupport,
  getStationRange,
  getSupportAfter,
  getSupportBefore,
  type SideCandidate,
} from "./sideCandidates";
import { getQuantile } from "./statistics";

export interface QuadProposal {
  /** Clockwise. */
  sides: SideCandidate[];
  corners: Quad;
}

const MAX_VARIANT_COUNT = 4;
const SIZE_BIAS = 0.012;
const SCORE_SAMPLE_COUNT = 400;
const SHORTLIST_FACTOR = 5;

/**
 * The best cycles, with few variants of each. A printed rule has an edge on both of its sides, so
 * one box gives 16 cycles that would crowd out the page.
 */
function selectDistinctCycles(
  cycles: Cycle[],
  scores: number[],
  candidates: SideCandidate[],
  maxCount: number,
): Cycle[] {
  const groupIndices = new Map(
    candidates.map((candidate) => [
      candidate,
      candidates.findIndex(({ line }) => areAdjacent(line, candidate.line)),
    ]),
  );
  // There can be ten thousand cycles, so a sample of their scores sets the threshold.
  const sampleCount = Math.min(scores.length, SCORE_SAMPLE_COUNT);
  const sample = Array.from(
    { length: sampleCount },
    (_, index) => scores[Math.floor((index * scores.length) / sampleCount)],
  );
  const minScore = getQuantile(
    sample,
    Math.max(0, 1 - (SHORTLIST_FACTOR * maxCount) / cycles.length),
  );
  const shortlist: number[] = [];
  for (let index = 0; index < scores.length; index++) {
    if (scores[index] >= minScore) shortlist.push(index);
  }
  shortlist.sort((a, b) => scores[b] - scores[a]);

  const variantCounts = new Map<string, number>();
  const selected: Cycle[] = [];
  for (const index of shortlist) {
    const cycle = cycles[index];
    const key = cycle.sides
      .map((side) => groupIndices.get(side))
      .sort()
      .join();
    const variantCount = variantCounts.get(key) ?? 0;
    variantCounts.set(key, variantCount + 1);
    if (variantCount < MAX_VARIANT_COUNT) selected.push(cycle);
    if (selected.length === maxCount) break;
  }
  return selected;
}

/** The best cycle for each combination of the frame's borders. */
function selectCutCycles(cycles: Cycle[], borders: SideCandidate[]): Cycle[] {
  const bestByBorders = new Map<number, Cycle>();
  for (const cycle of cycles) {
    // Borders are the first candidates, so a cycle that has one starts with one.
    if (!cycle.sides[0].isFrameBorder) continue;
    let borderMask = 0;
    for (let index = 0; index < 4; index++) {
      if (cycle.sides[index].isFrameBorder) borderMask |= 1 << borders.indexOf(cycle.sides[index]);
    }
    if (cycle.support > (bestByBorders.get(borderMask)?.support ?? 0))
      bestByBorders.set(borderMask, cycle);
  }
  return [...bestByBorders.values()];
}

/** Within 1.4 degrees and 3.5 mm of each other. */
function areAdjacent(first: Line, second: Line): boolean {
  return (
    first.normalX * second.normalX + first.normalY * second.normalY > 0.9997 &&
    Math.abs(first.distance - second.distance) < 2.5
  );
}

/**
 * About `maxCount` quadrilaterals around the photo's centre with the most edge along their sides.
 * The first is always the whole frame.
 */
export function proposeQuads(
  frame: Raster,
  candidates: SideCandidate[],
  maxCount: number,
): QuadProposal[] {
  const borders = candidates.filter((candidate) => candidate.isFrameBorder);
  const cycles = enumerateCycles(frame, candidates);

  // The cells of a printed table outnumber and outscore a faint or cut outline around them, so some
  // proposals are chosen with a bias towards size, and some for their borders.
  const scores = cycles.map(({ support }) => support);
  const sizeBiasedScores = cycles.map(
    ({ support, totalDistance }) => support + SIZE_BIAS * totalDistance,
  );
  const selected = new Set(
    [
      ...selectDistinctCycles(cycles, scores, candidates, Math.round(0.8 * maxCount)),
      ...selectDistinctCycles(cycles, sizeBiasedScores, candidates, Math.round(0.3 * maxCount)),
      ...selectCutCycles(cycles, borders),
    ].map(({ sides }) => sides),
  );
  const crops = [...selected].filter((sides) => sides.some((side) => !side.isFrameBorder));
  return [borders, ...crops].map((sides) => ({
    sides,
    corners: intersectSides(sides.map(({ line }) => line)),
  }));
}

/** The mean support along the proposal's least supported side. */
export function getWeakestSupport({ sides, corners }: QuadProposal): number {
  return Math.min(
    ...sides.map((side, index) =>
      getMeanSupport(side, ...getStationRange(side, corners[index], corners[(index + 1) % 4])),
    ),
  );
}

/** The most support that any side has just beyond its corners. */
export function getLargestOverrun({ sides, corners }: QuadProposal): number {
  return Math.max(
    ...sides.flatMap((side, index) => {
      const [start, end] = getStationRange(side, corners[index], corners[(index + 1) % 4]);
      return [getSupportBefore(side, start), getSupportAfter(side, end)];
    }),
  );
}
