import { clamp } from "@/vision/math";
import type { Point } from "@/vision/types";

import { type Line, normalize } from "./geometry";
import { getPaperLikeness } from "./paperColor";
import { type Color, getChromaDistance, getPixelIndex, LOG_LEVELS, type Raster } from "./raster";
import type { EdgeSample } from "./sideCandidates";

export const EDGE_FEATURE_COUNT = 22;

/** The range of brightness along a short run beside the edge. Writing crosses a crease, but no gutter. */
function measureTexture(
  detail: Raster,
  { normalX, normalY }: Line,
  point: Point,
  offset: number,
): number {
  const x = point.x + normalX * offset;
  const y = point.y + normalY * offset;
  let minLevel = 255;
  let maxLevel = 0;
  for (let position = -3; position <= 3; position++) {
    const level =
      detail.data[getPixelIndex(detail, x - normalY * position, y + normalX * position) + 1];
    if (level < minLevel) minLevel = level;
    if (level > maxLevel) maxLevel = level;
  }
  return LOG_LEVELS[maxLevel] - LOG_LEVELS[minLevel];
}

/** What the edge looks like in cross-section: a step, a change of hue, a thin line or a soft shadow. */
export function describeEdge(
  detail: Raster,
  paper: Color,
  line: Line,
  { point, crossSection }: EdgeSample,
): number[] {
  const { normalX, normalY } = line;
  const { inside, outside, insideLikeness } = crossSection;
  const readLevel = (offset: number) =>
    LOG_LEVELS[
      detail.data[getPixelIndex(detail, point.x + normalX * offset, point.y + normalY * offset) + 1]
    ];
  const farInside = readLevel(-6);
  const midInside = readLevel(-1.75);
  const nearInside = readLevel(-0.5);
  const nearOutside = readLevel(0.5);
  const midOutside = readLevel(1.75);
  const farOutside = readLevel(6);
  const valleyDepth =
    Math.min(midInside, midOutside) -
    Math.min(readLevel(-0.8), nearInside, nearOutside, readLevel(0.8));
  const insideTexture = measureTexture(detail, line, point, -1.5);
  const outsideTexture = measureTexture(detail, line, point, 2);
  const step = inside.brightness - outside.brightness;
  const chromaDistance = getChromaDistance(inside, outside);
  return [
    // Its mean over a side is the traced fraction.
    1,
    // The two surfaces differ. Each measure has a faint range and a strong one.
    normalize(step, 0.005, 0.06),
    normalize(step, 0.06, 0.6),
    normalize(step, -0.005, -0.06),
    normalize(step, -0.06, -0.4),
    normalize(chromaDistance, 0.008, 0.05),
    normalize(chromaDistance, 0.05, 0.3),
    // A thin dark line: a contact shadow if faint, a printed rule if strong.
    normalize(valleyDepth, 0.015, 0.1),
    normalize(valleyDepth, 0.1, 0.6),
    // Sharpness. The edge of a shadow is soft.
    clamp((nearInside - nearOutside) / (Math.abs(midInside - midOutside) + 0.03), -1, 1),
    // Shading towards the edge: outside for a drop shadow, on both sides for a gutter.
    clamp((farInside - midInside) * 10, -1, 1),
    clamp((farOutside - midOutside) * 10, -1, 1),
    normalize(Math.abs(farOutside - midOutside), 0, 0.1) -
      normalize(Math.abs(farInside - midInside), 0, 0.1),
    normalize(Math.min(farInside - midInside, farOutside - midOutside), 0.005, 0.05),
    // Writing or grain beside the edge.
    normalize(insideTexture, 0.08, 0.3),
    normalize(outsideTexture, 0.08, 0.3),
    normalize(Math.min(insideTexture, outsideTexture), 0.08, 0.3),
    (outsideTexture - insideTexture) / (outsideTexture + insideTexture + 0.02),
    // Whether each surface is paper.
    normalize(farInside - midInside, 0.1, 0.5),
    normalize(paper.brightness - inside.brightness, 0, 0.6),
    insideLikeness,
    getPaperLikeness(outside, paper),
  ];
}
