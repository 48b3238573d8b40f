import { getArea } from "@/vision/edges/polygon";
import { clamp } from "@/vision/math";
import { isConvexClockwise } from "@/vision/pageGeometry";
import type { Point, Quad, Size } from "@/vision/types";

/** A smaller part of the photo has too few pixels to make a readable page. */
const MIN_AREA_FRACTION = 0.03;

/** Moves one corner by `offset`, and keeps it inside `frame`. */
export function moveCorner(corners: Quad, cornerIndex: number, offset: Point, frame: Size): Quad {
  const { x, y } = corners[cornerIndex];
  const movedCorners: Quad = [...corners];
  movedCorners[cornerIndex] = {
    x: clamp(x + offset.x, 0, frame.width),
    y: clamp(y + offset.y, 0, frame.height),
  };
  return movedCorners;
}

/** A concave or counter-clockwise outline would warp into a folded or mirrored page. */
export function isValidCrop(corners: Quad, { width, height }: Size): boolean {
  return isConvexClockwise(corners) && getArea(corners) >= MIN_AREA_FRACTION * width * height;
}
