import type { Point } from "@/vision/types";

import { getEdgeStrength, sampleCrossSection } from "./crossSection";
import type { EdgeLine } from "./findEdgeLines";
import { clamp, getPoint, getPosition, type Line } from "./geometry";
import { getPaperLikeness } from "./paperColor";
import { type Color, getColor, getPixelIndex, type Raster } from "./raster";

export const STATION_SPACING = 4;
/** Enough stations to span the diagonal of a square photo. */
export const STATION_COUNT = 92;

/** A line that could be a side of the page, with its evidence at evenly spaced stations. */
export interface SideCandidate {
  line: Line;
  isFrameBorder: boolean;
  /** The traced edge point at each station, if there is one. */
  edgePoints: (Point | undefined)[];
  /** Element i is the total support of the stations before i. */
  cumulativeSupport: Float64Array;
}

const MISSING_EDGE_SUPPORT = -0.4;
const FRAME_BORDER_SUPPORT = 0.2;

export function getStationIndex(position: number): number {
  return clamp(Math.round(position / STATION_SPACING + STATION_COUNT / 2), 0, STATION_COUNT - 1);
}

export function getStationPosition(index: number): number {
  return (index - STATION_COUNT / 2) * STATION_SPACING;
}

function createCandidate(frame: Raster, paper: Color, line: Line, points: Point[]): SideCandidate {
  const isFrameBorder = points.length === 0;
  const edgePoints = new Array<Point | undefined>(STATION_COUNT).fill(undefined);
  for (const point of points) edgePoints[getStationIndex(getPosition(line, point))] ??= point;
  const cumulativeSupport = new Float64Array(STATION_COUNT + 1);
  for (let index = 0; index < STATION_COUNT; index++) {
    const edgePoint = edgePoints[index];
    let support = 0;
    if (edgePoint) {
      support = getEdgeStrength(sampleCrossSection(frame, paper, line, edgePoint));
    } else {
      const { x, y } = getPoint(line, getStationPosition(index), isFrameBorder ? -2 : 0);
      if (Math.abs(x) < frame.halfWidth - 1.5 && Math.abs(y) < frame.halfHeight - 1.5) {
        const likeness = isFrameBorder
          ? getPaperLikeness(getColor(frame, getPixelIndex(frame, x, y)), paper)
          : 0;
        support = MISSING_EDGE_SUPPORT + likeness * (FRAME_BORDER_SUPPORT - MISSING_EDGE_SUPPORT);
      }
    }
    cumulativeSupport[index + 1] = cumulativeSupport[index] + support;
  }
  return { line, isFrameBorder, edgePoints, cumulativeSupport };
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
    ...borders.map((line) => createCandidate(frame, paper, line, [])),
    ...edges.map(({ line, points }) => createCandidate(frame, paper, line, points)),
  ];
}
