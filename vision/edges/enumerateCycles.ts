import { getPosition, intersectLines } from "./geometry";
import type { Raster } from "./raster";
import {
  getStationIndex,
  getSupportAfter,
  getSupportBefore,
  type SideCandidate,
} from "./sideCandidates";

/** Four candidates in clockwise order. */
export interface Cycle {
  sides: SideCandidate[];
  support: number;
  /** The sum of the sides' distances from the centre. */
  totalDistance: number;
}

/** Where one candidate ends and the next one clockwise starts. */
interface Corner {
  nextIndex: number;
  endStation: number;
  nextStartStation: number;
  /** Positive where both lines run on past the corner, as inside a table. */
  crossingPenalty: number;
}

/** Corners from 43 to 137 degrees, which covers a camera tilted by 45. */
const MIN_CORNER_SINE = 0.68;
/** How far outside the frame a corner may lie. */
const MAX_CORNER_OVERHANG = 48;
const MIN_SIDE_STATIONS = 8;
/** About a sixth of a side must be traced. */
const MIN_MEAN_SUPPORT = -0.25;
/** A side as long as the frame counts twice as much as a very short one. */
const LENGTH_WEIGHT = 1 / 60;

function findCorners(frame: Raster, candidates: SideCandidate[], side: SideCandidate): Corner[] {
  const { line } = side;
  const corners: Corner[] = [];
  candidates.forEach((next, nextIndex) => {
    if (line.normalX * next.line.normalY - line.normalY * next.line.normalX < MIN_CORNER_SINE)
      return;
    const point = intersectLines(line, next.line);
    const overhang = Math.max(
      Math.abs(point.x) - frame.halfWidth,
      Math.abs(point.y) - frame.halfHeight,
    );
    if (overhang > MAX_CORNER_OVERHANG) return;
    const endStation = getStationIndex(getPosition(line, point));
    const nextStartStation = getStationIndex(getPosition(next.line, point)) + 1;
    const overrun = Math.min(
      getSupportAfter(side, endStation),
      getSupportBefore(next, nextStartStation),
    );
    corners.push({
      nextIndex,
      endStation,
      nextStartStation,
      crossingPenalty: Math.max(0, overrun),
    });
  });
  return corners;
}

function getSideSupport({ cumulativeSupport }: SideCandidate, start: Corner, end: Corner): number {
  if (end.endStation - start.nextStartStation < MIN_SIDE_STATIONS) return -Infinity;
  const total = cumulativeSupport[end.endStation] - cumulativeSupport[start.nextStartStation];
  const mean = total / (end.endStation - start.nextStartStation);
  return mean < MIN_MEAN_SUPPORT ? -Infinity : mean + total * LENGTH_WEIGHT - end.crossingPenalty;
}

/** Every cycle of four candidates with some support. Each starts at its lowest index, so it occurs once. */
export function enumerateCycles(frame: Raster, candidates: SideCandidate[]): Cycle[] {
  const cornersFrom = candidates.map((candidate) => findCorners(frame, candidates, candidate));
  const found: Cycle[] = [];
  candidates.forEach((first, firstIndex) => {
    const closingCorners = cornersFrom.map((corners) =>
      corners.find(({ nextIndex }) => nextIndex === firstIndex),
    );
    for (const a of cornersFrom[firstIndex]) {
      if (a.nextIndex < firstIndex) continue;
      const second = candidates[a.nextIndex];
      const firstSupports = closingCorners.map((d) =>
        d ? getSideSupport(first, d, a) : -Infinity,
      );
      for (const b of cornersFrom[a.nextIndex]) {
        const secondSupport = getSideSupport(second, a, b);
        if (b.nextIndex < firstIndex || secondSupport === -Infinity) continue;
        const third = candidates[b.nextIndex];
        const thirdCorners = cornersFrom[b.nextIndex];
        const distance = first.line.distance + second.line.distance + third.line.distance;
        for (let cornerIndex = 0; cornerIndex < thirdCorners.length; cornerIndex++) {
          const c = thirdCorners[cornerIndex];
          const d = closingCorners[c.nextIndex];
          const firstSupport = firstSupports[c.nextIndex];
          if (!d || c.nextIndex < firstIndex || firstSupport === -Infinity) continue;
          const fourth = candidates[c.nextIndex];
          const support =
            firstSupport +
            secondSupport +
            getSideSupport(third, b, c) +
            getSideSupport(fourth, c, d);
          if (support <= 0) continue;
          found.push({
            sides: [first, second, third, fourth],
            support,
            totalDistance: distance + fourth.line.distance,
          });
        }
      }
    }
  });
  return found;
}
