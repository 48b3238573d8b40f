import type { Quad } from "@/vision/types";

import { getPosition, intersectLines, intersectSides } from "./geometry";
import type { Raster } from "./raster";
import {
  getMeanSupport,
  getStationIndex,
  getStationRange,
  type SideCandidate,
} from "./sideCandidates";
import { getQuantile } from "./statistics";

export interface QuadProposal {
  /** Clockwise. */
  sides: SideCandidate[];
  corners: Quad;
  support: number;
}

type Cycle = Omit<QuadProposal, "corners">;

/** Where one candidate ends and the next one clockwise starts. */
interface Corner {
  nextIndex: number;
  endStation: number;
  nextStartStation: number;
}

const MIN_CORNER_SINE = 0.68;
const MAX_CORNER_OVERHANG = 48;
const MIN_SIDE_STATIONS = 9;

function findCorners(
  frame: Raster,
  candidates: SideCandidate[],
  { line }: SideCandidate,
): Corner[] {
  const corners: Corner[] = [];
  candidates.forEach(({ line: next }, nextIndex) => {
    if (line.normalX * next.normalY - line.normalY * next.normalX < MIN_CORNER_SINE) return;
    const point = intersectLines(line, next);
    const overhang = Math.max(
      Math.abs(point.x) - frame.halfWidth,
      Math.abs(point.y) - frame.halfHeight,
    );
    if (overhang > MAX_CORNER_OVERHANG) return;
    corners.push({
      nextIndex,
      endStation: getStationIndex(getPosition(line, point)),
      nextStartStation: getStationIndex(getPosition(next, point)),
    });
  });
  return corners;
}

function getSideSupport({ cumulativeSupport }: SideCandidate, start: Corner, end: Corner): number {
  if (end.endStation - start.nextStartStation < MIN_SIDE_STATIONS) return -Infinity;
  const total = cumulativeSupport[end.endStation] - cumulativeSupport[start.nextStartStation + 1];
  const mean = total / (end.endStation - start.nextStartStation - 1);
  return mean < -0.25 ? -Infinity : mean + total / 60;
}

/** Every cycle of four candidates with some support. Each starts at its lowest index, so it occurs once. */
function enumerateCycles(frame: Raster, candidates: SideCandidate[]): Cycle[] {
  const cornersFrom = candidates.map((candidate) => findCorners(frame, candidates, candidate));
  const found: Cycle[] = [];
  candidates.forEach((first, firstIndex) => {
    const closingCorners = cornersFrom.map((corners) =>
      corners.find(({ nextIndex }) => nextIndex === firstIndex),
    );
    for (const a of cornersFrom[firstIndex]) {
      if (a.nextIndex < firstIndex) continue;
      const second = candidates[a.nextIndex];
      for (const b of cornersFrom[a.nextIndex]) {
        const secondSupport = getSideSupport(second, a, b);
        if (b.nextIndex < firstIndex || secondSupport === -Infinity) continue;
        const third = candidates[b.nextIndex];
        for (const c of cornersFrom[b.nextIndex]) {
          const d = closingCorners[c.nextIndex];
          if (!d || c.nextIndex < firstIndex) continue;
          const fourth = candidates[c.nextIndex];
          const support =
            secondSupport +
            getSideSupport(third, b, c) +
            getSideSupport(fourth, c, d) +
            getSideSupport(first, d, a);
          if (support > 0) found.push({ sides: [first, second, third, fourth], support });
        }
      }
    }
  });
  return found;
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
  const minSupport = getQuantile(
    cycles.map(({ support }) => support),
    Math.max(0, 1 - maxCount / cycles.length),
  );

  // The cells of a printed table outnumber and outscore the outline of a page that the frame
  // cuts, so the best cycle for each combination of borders is kept whatever its rank.
  const bestByBorders = new Map<number, Cycle>();
  for (const cycle of cycles) {
    if (!cycle.sides[0].isFrameBorder) continue;
    let borderMask = 0;
    for (let index = 0; index < 4; index++) {
      if (cycle.sides[index].isFrameBorder) borderMask |= 1 << borders.indexOf(cycle.sides[index]);
    }
    if (cycle.support > (bestByBorders.get(borderMask)?.support ?? 0))
      bestByBorders.set(borderMask, cycle);
  }

  const selected = new Set([
    ...cycles.filter(({ support }) => support >= minSupport).slice(0, maxCount + 1),
    ...bestByBorders.values(),
  ]);
  const crops = [...selected].filter(({ sides }) => sides.some((side) => !side.isFrameBorder));
  return [{ sides: borders, support: 0 }, ...crops].map(({ sides, support }) => ({
    sides,
    support,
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
