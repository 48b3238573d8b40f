import type { Point, Quad } from "@/vision/types";

import { sumBy } from "./collections";

/** A smaller part of the photo has too few pixels to make a readable page. */
const MIN_AREA_FRACTION = 0.03;

export interface Size {
  width: number;
  height: number;
}

export function getFrameCorners({ width, height }: Size): Quad {
  return [
    { x: 0, y: 0 },
    { x: width, y: 0 },
    { x: width, y: height },
    { x: 0, y: height },
  ];
}

/** Moves one corner by `offset`, and keeps it inside `frame`. */
export function moveCorner(corners: Quad, cornerIndex: number, offset: Point, frame: Size): Quad {
  const { x, y } = corners[cornerIndex];
  const movedCorners: Quad = [...corners];
  movedCorners[cornerIndex] = {
    x: Math.min(Math.max(x + offset.x, 0), frame.width),
    y: Math.min(Math.max(y + offset.y, 0), frame.height),
  };
  return movedCorners;
}

/** A concave or counter-clockwise outline would warp into a folded or mirrored page. */
export function isValidCrop(corners: Quad, frame: Size): boolean {
  const crossProducts = corners.map((a, index) => {
    const b = corners[(index + 1) % 4];
    const c = corners[(index + 2) % 4];
    return (b.x - a.x) * (c.y - b.y) - (b.y - a.y) * (c.x - b.x);
  });
  // Each cross product is twice a corner's triangle, and the four triangles cover the area twice.
  const area = sumBy(crossProducts, (product) => product) / 4;
  return (
    crossProducts.every((product) => product > 0) &&
    area >= MIN_AREA_FRACTION * frame.width * frame.height
  );
}
