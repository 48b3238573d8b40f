import type { Point } from "@/vision/types";

import { describeEdge, EDGE_FEATURE_COUNT } from "./edgeFeatures";
import { getPoint, type Line } from "./geometry";
import type { Color, Raster } from "./raster";
import {
  CORNER_STATION_COUNT,
  getMeanSupport,
  getSupportAfter,
  getSupportBefore,
  getStationPosition,
  type SideCandidate,
  STATION_COUNT,
} from "./sideCandidates";
import { getCellIndex, type SurfaceMap } from "./surfaceMap";

export interface PhotoEvidence {
  detail: Raster;
  paper: Color;
  surfaces: SurfaceMap;
}

const SURROUNDING_FEATURE_COUNT = 9;
const STATION_FEATURE_COUNT = EDGE_FEATURE_COUNT + SURROUNDING_FEATURE_COUNT;
const NO_EDGE_FEATURES = new Array<number>(EDGE_FEATURE_COUNT).fill(0);
/** Adjacent stations say nearly the same, so features are measured once for each group. */
const STATIONS_PER_GROUP = 3;

/** Paper and ink on both sides of a point. A page has a blank margin inside, and no ink outside. */
function describeSurroundings(
  surfaces: SurfaceMap,
  { normalX, normalY }: Line,
  { x, y }: Point,
): number[] {
  const { paper, ink } = surfaces;
  const margin = getCellIndex(surfaces, x - 5 * normalX, y - 5 * normalY);
  const body = getCellIndex(surfaces, x - 15 * normalX, y - 15 * normalY);
  const near = getCellIndex(surfaces, x + 6 * normalX, y + 6 * normalY);
  const middle = getCellIndex(surfaces, x + 15 * normalX, y + 15 * normalY);
  const far = getCellIndex(surfaces, x + 30 * normalX, y + 30 * normalY);
  const nearPaper = near < 0 ? 0 : paper[near];
  const middlePaper = middle < 0 ? 0 : Math.min(nearPaper, paper[middle]);
  return [
    // Whether anything outside is in view.
    near < 0 ? 0 : 1,
    margin < 0 ? 0 : 1 - paper[margin],
    body < 0 ? 0 : 1 - paper[body],
    margin < 0 ? 0 : ink[margin],
    body < 0 ? 0 : ink[body],
    nearPaper,
    middlePaper,
    near < 0 ? 0 : ink[near],
    (middlePaper * ((middle < 0 ? 0 : ink[middle]) + (far < 0 ? 0 : ink[far]))) / 2,
  ];
}

function describeGroup(
  evidence: PhotoEvidence,
  { line, samples }: SideCandidate,
  group: number,
): number[] {
  const station = group * STATIONS_PER_GROUP + 1;
  const sample = samples[station];
  const point = sample?.point ?? getPoint(line, getStationPosition(station), 0);
  const edgeFeatures = sample
    ? describeEdge(evidence.detail, evidence.paper, line, sample)
    : NO_EDGE_FEATURES;
  return edgeFeatures.concat(describeSurroundings(evidence.surfaces, line, point));
}

/** Element i holds the totals of each feature over the station groups before i. */
export function accumulateFeatures(evidence: PhotoEvidence, side: SideCandidate): number[][] {
  const totals = [new Array<number>(STATION_FEATURE_COUNT).fill(0)];
  for (let group = 0; group * STATIONS_PER_GROUP < STATION_COUNT; group++) {
    const previous = totals[group];
    const station = group * STATIONS_PER_GROUP + 1;
    if (station < side.firstVisibleStation || station > side.lastVisibleStation) {
      totals.push(previous);
      continue;
    }
    const features = describeGroup(evidence, side, group);
    for (let index = 0; index < STATION_FEATURE_COUNT; index++) features[index] += previous[index];
    totals.push(features);
  }
  return totals;
}

/** The evidence that `side` is a page's edge from station `start` up to station `end`. */
export function describeSide(
  side: SideCandidate,
  totals: number[][],
  start: number,
  end: number,
): number[] {
  const startGroup = Math.round(start / STATIONS_PER_GROUP);
  const endGroup = Math.round(end / STATIONS_PER_GROUP);
  const startTotals = totals[startGroup];
  const features = totals[endGroup].map(
    (total, index) => (total - startTotals[index]) / (endGroup - startGroup),
  );
  // A page's edge reaches both corners and stops there. A desk's edge or a ruled line runs on.
  const startSupport = getMeanSupport(side, start, start + CORNER_STATION_COUNT);
  const endSupport = getMeanSupport(side, end - CORNER_STATION_COUNT, end);
  const startOverrun = getSupportBefore(side, start);
  const endOverrun = getSupportAfter(side, end);
  const visibleCount =
    Math.min(end, side.lastVisibleStation + 1) - Math.max(start, side.firstVisibleStation);
  features.push(
    side.isFrameBorder ? 1 : 0,
    1 - visibleCount / (end - start),
    getMeanSupport(side, start, end),
    Math.min(startSupport, endSupport),
    Math.max(startSupport, endSupport),
    Math.min(startOverrun, endOverrun),
    Math.max(startOverrun, endOverrun),
    (end - start) / 50,
    side.line.distance / 100,
  );
  return features;
}
