import { clamp } from "@/vision/math";
import type { Point } from "@/vision/types";

import { type CrossSection, sampleCrossSection } from "./crossSection";
import type { EdgeLine } from "./findEdgeLines";
import { getPoint, getPosition, type Line } from "./geometry";
import { getPaperLikeness } from "./paperColor";
import { type Color, getColor, getPixelIndex, type Raster } from "./raster";
import { accumulateValues } from "./statistics";

const STATION_SPACING = 4;
/** Enough stations to span the diagonal of a square photo. */
export const STATION_COUNT = 92;
/** The stations that count as near a corner. */
export const CORNER_STATION_COUNT = 5;

export interface EdgeSample {
  point: Point;
  crossSection: CrossSection;
}

/** A line that could be a side of the page, with its evidence at evenly spaced stations. */
export interface SideCandidate {
  line: Line;
  isFrameBorder: boolean;
  firstVisibleStation: number;
  lastVisibleStation: number;
  /** By station. Undefined where no edge was traced. */
  samples: (EdgeSample | undefined)[];
  /** Element i is the total support of the stations before i. */
  cumulativeSupport: Float64Array;
}

// A traced station supports its side by the edge's strength: 0.35 for a thin line on paper, and 1
// for paper against a darker desk. Any visible edge therefore outweighs a border of the frame.
const MISSING_EDGE_SUPPORT = -0.4;
const FRAME_BORDER_SUPPORT = 0.2;
/** A trace needs a few pixels on both sides, so it cannot come closer than this to a border. */
const UNTRACEABLE_BORDER = 1.5;

export function getStationIndex(position: number): number {
  return clamp(Math.round(position / STATION_SPACING + STATION_COUNT / 2), 0, STATION_COUNT - 1);
}

export function getStationPosition(index: number): number {
  return (index - STATION_COUNT / 2) * STATION_SPACING;
}

export function getMeanSupport(
  { cumulativeSupport }: SideCandidate,
  start: number,
  end: number,
): number {
  return (
    (cumulativeSupport[Math.min(end, STATION_COUNT)] - cumulativeSupport[Math.max(start, 0)]) /
    (end - start)
  );
}

/** The mean support just beyond the corner before station `start`. */
export function getSupportBefore(side: SideCandidate, start: number): number {
  return getMeanSupport(side, start - 1 - CORNER_STATION_COUNT, start - 1);
}

/** The mean support just beyond the corner at station `end`. */
export function getSupportAfter(side: SideCandidate, end: number): number {
  return getMeanSupport(side, end + 1, end + 1 + CORNER_STATION_COUNT);
}

/** The stations strictly between two corners, as a half-open range. */
export function getStationRange({ line }: SideCandidate, from: Point, to: Point): [number, number] {
  return [getStationIndex(getPosition(line, from)) + 1, getStationIndex(getPosition(line, to))];
}

/** The first and last stations of `line` that lie at least `inset` inside the frame. */
function findVisibleStations(
  { halfWidth, halfHeight }: Raster,
  line: Line,
  inset: number,
): [number, number] {
  const { x, y } = getPoint(line, 0, 0);
  const getCrossings = (origin: number, direction: number, limit: number) => [
    (-limit - origin) / direction,
    (limit - origin) / direction,
  ];
  const horizontal = getCrossings(x, -line.normalY, halfWidth - inset);
  const vertical = getCrossings(y, line.normalX, halfHeight - inset);
  return [
    getStationIndex(Math.max(Math.min(...horizontal), Math.min(...vertical))),
    getStationIndex(Math.min(Math.max(...horizontal), Math.max(...vertical))),
  ];
}

function createEdgeCandidate(
  frame: Raster,
  paper: Color,
  { line, points }: EdgeLine,
): SideCandidate {
  const [firstVisibleStation, lastVisibleStation] = findVisibleStations(
    frame,
    line,
    UNTRACEABLE_BORDER,
  );
  const support = new Float64Array(STATION_COUNT).fill(
    MISSING_EDGE_SUPPORT,
    firstVisibleStation,
    lastVisibleStation + 1,
  );
  const samples = new Array<EdgeSample | undefined>(STATION_COUNT).fill(undefined);
  for (const point of points) {
    const station = getStationIndex(getPosition(line, point));
    if (samples[station]) continue;
    // Surfaces change slowly along an edge, so each pair of stations shares one cross-section.
    const pairedStation = station % 2 === 0 ? station + 1 : station - 1;
    const crossSection =
      samples[pairedStation]?.crossSection ?? sampleCrossSection(frame, paper, line, point);
    samples[station] = { point, crossSection };
    support[station] = crossSection.strength;
  }
  return {
    line,
    isFrameBorder: false,
    firstVisibleStation,
    lastVisibleStation,
    samples,
    cumulativeSupport: accumulateValues(support),
  };
}

/** A border of the frame is supported where paper reaches it. */
function createBorderCandidate(frame: Raster, paper: Color, line: Line): SideCandidate {
  const [firstVisibleStation, lastVisibleStation] = findVisibleStations(frame, line, -0.5);
  const support = new Float64Array(STATION_COUNT);
  for (let station = firstVisibleStation; station <= lastVisibleStation; station++) {
    const { x, y } = getPoint(line, getStationPosition(station), -UNTRACEABLE_BORDER);
    const likeness = getPaperLikeness(getColor(frame, getPixelIndex(frame, x, y)), paper);
    support[station] =
      MISSING_EDGE_SUPPORT + likeness * (FRAME_BORDER_SUPPORT - MISSING_EDGE_SUPPORT);
  }
  return {
    line,
    isFrameBorder: true,
    firstVisibleStation,
    lastVisibleStation,
    samples: [],
    cumulativeSupport: accumulateValues(support),
  };
}

/** The frame's borders are candidates too: they stand for a side that is out of view. */
export function createSideCandidates(
  frame: Raster,
  paper: Color,
  edges: EdgeLine[],
): SideCandidate[] {
  const borders: Line[] = [
    { normalX: 0, normalY: -1, distance: frame.halfHeight },
    { normalX: 1, normalY: 0, distance: frame.halfWidth },
    { normalX: 0, normalY: 1, distance: frame.halfHeight },
    { normalX: -1, normalY: 0, distance: frame.halfWidth },
  ];
  return [
    ...borders.map((line) => createBorderCandidate(frame, paper, line)),
    ...edges.map((edge) => createEdgeCandidate(frame, paper, edge)),
  ];
}
