import type { GrayImage } from "./types";

/** From one vertex to the next, even light keeps at least this share of its level. */
export const MIN_SMOOTH_STEP = 0.955;
const MIN_VERTEX_COUNT = 3;
/** The share of an area's boundary that must be a crisp edge. The rest may be a shadow's. */
const MIN_CRISP_SHARE = 0.3;
/** Darker shading is never mistaken for paper, and lifting it would amplify its noise. */
const MAX_GAIN = 2;
/** In vertices: the width of a soft shadow's edge. */
const MAX_SLOPE_WIDTH = 16;

interface ShadedArea {
  vertices: number[];
  /** The level of the paper around the area, relative to its own. */
  gain: number;
  /** For each step that leads to a crisp edge, the coordinate of the farthest one. */
  extents: Map<number, number>;
}

/** The coordinate of `vertex` on the axis that points in the direction of `step`. */
function getCoordinate({ width }: GrayImage, vertex: number, step: number): number {
  return Math.sign(step) * (Math.abs(step) === 1 ? vertex % width : Math.floor(vertex / width));
}

/** Marks with 1 the vertices that differ abruptly from a neighbour. */
function findSlopes({ data, width }: GrayImage): Uint8Array {
  const isSlope = new Uint8Array(data.length);
  for (const step of [1, width]) {
    for (let vertex = data.length - step - 1; vertex >= 0; vertex--) {
      const level = data[vertex];
      const difference = data[vertex + step] - level;
      const tolerance = level * (1 - MIN_SMOOTH_STEP) + 1;
      if (difference <= tolerance && difference >= -tolerance) continue;
      isSlope[vertex] = 1;
      isSlope[vertex + step] = 1;
    }
  }
  return isSlope;
}

/** Going outwards, shading ends in a sudden rise, whereas a shadow gets steadily lighter. */
function isSuddenRise({ data }: GrayImage, vertex: number, step: number): boolean {
  const earlierRatio = data[vertex] / data[vertex - step];
  // The next step is skipped, because an edge through a vertex is spread over two steps.
  const laterRatio = data[vertex + 3 * step] / data[vertex + 2 * step];
  const ratio = data[vertex + step] / data[vertex];
  return ratio * MIN_SMOOTH_STEP > Math.max(earlierRatio, laterRatio);
}

function isNearBorder({ width, height }: GrayImage, vertex: number): boolean {
  const x = vertex % width;
  const y = (vertex - x) / width;
  return Math.min(x, y, width - 1 - x, height - 1 - y) <= 2;
}

/** Collects the flat area around `seed`. Returns null unless it is shading. */
function growArea(
  levels: GrayImage,
  isSlope: Uint8Array,
  isVisited: Uint8Array,
  seed: number,
): ShadedArea | null {
  const { data, width } = levels;
  const steps = [-1, 1, -width, width];
  const vertices = [seed];
  const gains: number[] = [];
  const extents = new Map<number, number>();
  let rimCount = 0;
  isVisited[seed] = 1;
  for (let position = 0; position < vertices.length; position++) {
    for (let stepIndex = 0; stepIndex < 4; stepIndex++) {
      const step = steps[stepIndex];
      const neighbor = vertices[position] + step;
      if (isVisited[neighbor] !== 0) continue;
      if (isSlope[neighbor] === 0) {
        isVisited[neighbor] = 1;
        vertices.push(neighbor);
        continue;
      }
      rimCount++;
      if (!isSuddenRise(levels, neighbor, step)) continue;
      gains.push(data[neighbor + 2 * step] / data[neighbor]);
      extents.set(
        step,
        Math.max(extents.get(step) ?? -Infinity, getCoordinate(levels, neighbor, step)),
      );
    }
  }
  if (vertices.length < MIN_VERTEX_COUNT || gains.length <= MIN_CRISP_SHARE * rimCount) return null;
  // Direct sunlight casts crisp shadows too, but they enter from the border.
  if (vertices.some((vertex) => isNearBorder(levels, vertex))) return null;
  const gain = gains.sort((a, b) => a - b)[gains.length >> 1];
  return gain > 1 && gain <= MAX_GAIN ? { vertices, gain, extents } : null;
}

/**
 * Extends `area` across the slopes of shadows as far as its own edge, and clears those slopes. It
 * moves in straight lines, so that a gap in the edge cannot let it spread over the paper.
 */
function extendArea(
  levels: GrayImage,
  isSlope: Uint8Array,
  { vertices, extents }: ShadedArea,
  maxDistance: number,
): void {
  for (const start of [...vertices]) {
    for (const step of [-1, 1, -levels.width, levels.width]) {
      const end = start + maxDistance * step;
      for (let vertex = start; vertex !== end && isSlope[vertex + step] === 1; vertex += step) {
        const isAtExtent = getCoordinate(levels, vertex, step) === extents.get(step);
        if (isAtExtent || isSuddenRise(levels, vertex, step)) break;
        isSlope[vertex + step] = 0;
        vertices.push(vertex + step);
      }
    }
  }
}

/**
 * Raises evenly shaded areas, such as the bars of a chart, to the level that blank paper would have
 * there. This also holds where a shadow crosses them, so that they are as dark as the paper nearby.
 */
export function liftShadedAreas(levels: GrayImage): void {
  const { data } = levels;
  const isSlope = findSlopes(levels);
  const isVisited = new Uint8Array(data.length);
  const areas: ShadedArea[] = [];
  for (let vertex = data.length - 1; vertex >= 0; vertex--) {
    if (isVisited[vertex] === 1 || isSlope[vertex] === 1) continue;
    const area = growArea(levels, isSlope, isVisited, vertex);
    if (area) areas.push(area);
  }
  for (const area of areas) extendArea(levels, isSlope, area, MAX_SLOPE_WIDTH);
  // One more step fills in the corners.
  for (const area of areas) extendArea(levels, isSlope, area, 1);
  for (const { vertices, gain } of areas) {
    for (const vertex of vertices) data[vertex] = Math.min(255, data[vertex] * gain);
  }
}
