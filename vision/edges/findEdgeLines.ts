import { getDistance } from "@/vision/math";
import type { Point } from "@/vision/types";

import { sampleCrossSection, sampleSurface } from "./crossSection";
import { fitLine, getOffset, getPosition, joinPoints, type Line } from "./geometry";
import { type Color, getChromaDistance, type Raster } from "./raster";
import type { SearchLimits } from "./searchLimits";
import { type Channel, traceEdges } from "./traceEdges";

/** A straight or gently bowed edge, and the traced points that it was fitted to. */
export interface EdgeLine {
  line: Line;
  points: Point[];
  /** The traced length, weighted by how much it looks like a page's edge. */
  weight: number;
}

const MIN_SEGMENT_POINT_COUNT = 5;
/** Straight traces of this length occur by chance in writing, so it earns no weight. */
const CHANCE_LENGTH = 8;
const MIN_EDGE_WEIGHT = 1.5;
/** A line closer than this to the centre has no clear inside. */
export const MIN_CENTER_DISTANCE = 6;
/** 37 degrees. */
const SAME_DIRECTION_COSINE = 0.8;
/** 8 degrees. */
const COLLINEAR_COSINE = 0.99;
/** Positions between an edge, at 1, and the centre, at 0. */
const INTERIOR_FRACTIONS = [1, 0.9, 0.75];

/** How far a point may lie from its line: the noise of a trace, plus a bow that grows with length. */
const SPLIT_TOLERANCE = { base: 0.5, perUnit: 0.02 };
const MERGE_TOLERANCE = { base: 0.45, perUnit: 0.012 };

/** Its threshold is two levels of white paper, about the step from paper to a white desk. */
const LUMINANCE: Channel = { red: 0.25, green: 0.4, blue: 0.35, minContrast: 0.008 };

/** Blue against red, balanced so that paper, its shadows and black ink are all zero. */
function createChromaChannel(paper: Color): Channel {
  const balance = Math.exp(paper.warmth / 2);
  return { red: -1 / balance, green: 0, blue: balance, minContrast: 0.014 };
}

/** Splits a trace at its sharpest bend until every part is nearly straight. */
function splitTrace(points: Point[]): Point[][] {
  if (points.length < MIN_SEGMENT_POINT_COUNT) return [];
  const last = points[points.length - 1];
  const chord = joinPoints(points[0], last);
  let maxDeviation = 0;
  let splitIndex = 0;
  for (let index = 1; index < points.length - 1; index++) {
    const deviation = Math.abs(getOffset(chord, points[index]));
    if (deviation > maxDeviation) {
      maxDeviation = deviation;
      splitIndex = index;
    }
  }
  if (maxDeviation <= SPLIT_TOLERANCE.base + SPLIT_TOLERANCE.perUnit * getDistance(points[0], last))
    return [points];
  return [...splitTrace(points.slice(0, splitIndex + 1)), ...splitTrace(points.slice(splitIndex))];
}

/** The worst match with the paper on the way from `point` to the centre. */
function measureInteriorMatch(frame: Raster, paper: Color, line: Line, point: Point): number {
  let match = 1;
  for (const fraction of INTERIOR_FRACTIONS) {
    const color = sampleSurface(
      frame,
      { x: point.x * fraction, y: point.y * fraction },
      -line.normalX,
      -line.normalY,
    );
    const difference =
      Math.abs(color.brightness - paper.brightness) + 4 * getChromaDistance(color, paper);
    match = Math.min(match, 1 / (1 + (difference / 0.4) ** 2));
  }
  return match;
}

function createSegment(frame: Raster, paper: Color, points: Point[]): EdgeLine {
  const line = fitLine(points);
  const sampleCount = points.length < 12 ? 1 : 3;
  let strength = 0;
  let interiorMatch = 0;
  for (let index = 0; index < sampleCount; index++) {
    const point = points[Math.floor(((index + 0.5) / sampleCount) * points.length)];
    strength += sampleCrossSection(frame, paper, line, point).strength / sampleCount;
    interiorMatch = Math.max(interiorMatch, measureInteriorMatch(frame, paper, line, point));
  }
  const length = getDistance(points[0], points[points.length - 1]);
  return {
    line,
    points,
    weight: strength ** 1.5 * (length - CHANCE_LENGTH) * (0.25 + interiorMatch),
  };
}

function isCollinear(edge: EdgeLine, segment: EdgeLine): boolean {
  const { line } = edge;
  if (line.normalX * segment.line.normalX + line.normalY * segment.line.normalY < COLLINEAR_COSINE)
    return false;
  const first = segment.points[0];
  const last = segment.points[segment.points.length - 1];
  const center = getPosition(line, edge.points[edge.points.length >> 1]);
  return [first, last].every((point) => {
    const reach = Math.abs(getPosition(line, point) - center);
    return (
      Math.abs(getOffset(line, point)) < MERGE_TOLERANCE.base + MERGE_TOLERANCE.perUnit * reach
    );
  });
}

/** Joins the parts of an edge that a thumb, a shadow or a patch of equal colour interrupts. */
function mergeSegments(segments: EdgeLine[]): EdgeLine[] {
  const merged = new Set<EdgeLine>();
  const edges: EdgeLine[] = [];
  for (let seedIndex = 0; seedIndex < segments.length; seedIndex++) {
    let edge = segments[seedIndex];
    if (merged.has(edge)) continue;
    // Both channels may trace the same stretch, so only points in empty bins are added.
    const axis = edge.line;
    const getBin = (point: Point) => Math.floor(getPosition(axis, point) / 4);
    const bins = new Set(edge.points.map(getBin));
    for (let index = seedIndex + 1; index < segments.length; index++) {
      const segment = segments[index];
      if (!isCollinear(edge, segment)) continue;
      merged.add(segment);
      const added = segment.points.filter((point) => !bins.has(getBin(point)));
      if (added.length === 0) continue;
      added.forEach((point) => bins.add(getBin(point)));
      const points = edge.points.concat(added);
      edge = {
        line: fitLine(points),
        points,
        weight: edge.weight + (segment.weight * added.length) / segment.points.length,
      };
    }
    edges.push(edge);
  }
  return edges;
}

/** Keeps the best few lines that face each way, so that ruled lines cannot crowd out a faint side. */
function selectEdges(edges: EdgeLine[], linesPerDirection: number): EdgeLine[] {
  // The page's edge lies beyond everything printed on it, so distance from the centre counts.
  const getPriority = (edge: EdgeLine) => edge.weight * (edge.line.distance + 40);
  const selected: EdgeLine[] = [];
  for (const edge of edges.sort((a, b) => getPriority(b) - getPriority(a))) {
    if (edge.weight < MIN_EDGE_WEIGHT) continue;
    const { normalX, normalY } = edge.line;
    const rivals = selected.filter(
      ({ line }) => line.normalX * normalX + line.normalY * normalY > SAME_DIRECTION_COSINE,
    );
    if (rivals.length < linesPerDirection) selected.push(edge);
  }
  return selected;
}

/** Finds the lines that could be sides of the page. */
export function findEdgeLines(frame: Raster, paper: Color, limits: SearchLimits): EdgeLine[] {
  const segments = [LUMINANCE, createChromaChannel(paper)]
    .flatMap((channel) => traceEdges(frame, channel, limits.stepsPerScanline))
    .flatMap(splitTrace)
    .sort((a, b) => b.length - a.length)
    .slice(0, 2 * limits.segmentCount)
    .map((points) => createSegment(frame, paper, points))
    .filter(({ line }) => line.distance >= MIN_CENTER_DISTANCE)
    .sort((a, b) => b.weight - a.weight)
    .slice(0, limits.segmentCount);
  return selectEdges(mergeSegments(segments), limits.linesPerDirection);
}
