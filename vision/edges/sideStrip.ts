import type { Point } from "@/vision/types";

import { getOffset, getPoint, getPosition, type Line } from "./geometry";
import type { Polynomial } from "./polynomial";

/**
 * Coordinates along one side of an outline: x runs from -1 at its first corner to 1 at its second,
 * and y is the outward offset in units.
 */
export interface SideStrip {
  line: Line;
  center: number;
  halfLength: number;
}

/** A side of an outline, as a curve in the coordinates of its strip. */
export interface CurvedSide {
  strip: SideStrip;
  curve: Polynomial;
  isFrameBorder: boolean;
}

export function createSideStrip(line: Line, from: Point, to: Point): SideStrip {
  const start = getPosition(line, from);
  const end = getPosition(line, to);
  return { line, center: (start + end) / 2, halfLength: (end - start) / 2 };
}

export function convertToStrip({ line, center, halfLength }: SideStrip, point: Point): Point {
  return { x: (getPosition(line, point) - center) / halfLength, y: getOffset(line, point) };
}

export function convertFromStrip(
  { line, center, halfLength }: SideStrip,
  x: number,
  y: number,
): Point {
  return getPoint(line, center + x * halfLength, y);
}

/** `count` evenly spaced values of x, none of them on a corner. */
export function spreadStations(count: number): number[] {
  return Array.from({ length: count }, (_, index) => (2 * index + 1) / count - 1);
}
