import type { Point } from "@/vision/types";

import { type Line, normalize } from "./geometry";
import { getPaperLikeness } from "./paperColor";
import { type Color, getChromaDistance, getColor, getPixelIndex, type Raster } from "./raster";

/** The surfaces on the two sides of an edge, at one point of it. */
export interface CrossSection {
  inside: Color;
  outside: Color;
  insideLikeness: number;
  /** From 0 to 1. It is highest with paper inside and another surface outside. */
  strength: number;
}

const SURFACE_OFFSETS = [1.5, 2.75, 4];

/** The brightest of a few pixels beside the edge: ink only darkens, so this skips the writing. */
export function sampleSurface(
  frame: Raster,
  point: Point,
  directionX: number,
  directionY: number,
): Color {
  let brightestIndex = 0;
  let maxLevel = -1;
  for (let sample = 0; sample < SURFACE_OFFSETS.length; sample++) {
    const offset = SURFACE_OFFSETS[sample];
    const index = getPixelIndex(
      frame,
      point.x + directionX * offset,
      point.y + directionY * offset,
    );
    const level = frame.data[index + 1];
    if (level > maxLevel) {
      maxLevel = level;
      brightestIndex = index;
    }
  }
  return getColor(frame, brightestIndex);
}

export function sampleCrossSection(
  frame: Raster,
  paper: Color,
  line: Line,
  point: Point,
): CrossSection {
  const inside = sampleSurface(frame, point, -line.normalX, -line.normalY);
  const outside = sampleSurface(frame, point, line.normalX, line.normalY);
  const insideLikeness = getPaperLikeness(inside, paper);
  return {
    inside,
    outside,
    insideLikeness,
    strength: getEdgeStrength(inside, outside, insideLikeness),
  };
}

function getEdgeStrength(inside: Color, outside: Color, insideLikeness: number): number {
  // Paper is seldom darker than its desk, and a change of hue is seldom a shadow.
  const step = inside.brightness - outside.brightness;
  const difference = (step > 0 ? step : -0.5 * step) + 2 * getChromaDistance(inside, outside);
  return (0.15 + 0.85 * insideLikeness) * (0.35 + 0.65 * normalize(difference, 0.02, 0.2));
}
