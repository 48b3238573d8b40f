import { getDistance } from "@/vision/math";
import type { Point, Quad, Size } from "@/vision/types";

// In this directory an outline is a Quad in fractions of the still's width and height, so that
// stills, preview frames and live codes of different sizes share one coordinate system.

export const FULL_FRAME: Quad = [
  { x: 0, y: 0 },
  { x: 1, y: 0 },
  { x: 1, y: 1 },
  { x: 0, y: 1 },
];

export function mapQuad(quad: Quad, transform: (point: Point, index: number) => Point): Quad {
  return [
    transform(quad[0], 0),
    transform(quad[1], 1),
    transform(quad[2], 2),
    transform(quad[3], 3),
  ];
}

export function toOutline(corners: Quad, image: Size): Quad {
  return mapQuad(corners, ({ x, y }) => ({ x: x / image.width, y: y / image.height }));
}

export function getCenter(points: readonly Point[]): Point {
  return {
    x: points.reduce((sum, { x }) => sum + x, 0) / points.length,
    y: points.reduce((sum, { y }) => sum + y, 0) / points.length,
  };
}

export function getArea([a, b, c, d]: Quad): number {
  return Math.abs((c.x - a.x) * (d.y - b.y) - (d.x - b.x) * (c.y - a.y)) / 2;
}

/** `quad` must be convex and clockwise. */
export function containsPoint(quad: Quad, { x, y }: Point): boolean {
  return quad.every((start, index) => {
    const end = quad[(index + 1) % 4];
    return (end.x - start.x) * (y - start.y) - (end.y - start.y) * (x - start.x) >= 0;
  });
}

/** Returns the largest distance between corresponding corners. */
export function getCornerShift(a: Quad, b: Quad): number {
  return Math.max(...a.map((corner, index) => getDistance(corner, b[index])));
}

/** Returns `quad` starting at whichever corner pairs it most closely with `reference`. */
export function alignCorners(quad: Quad, reference: Quad): Quad {
  return [0, 1, 2, 3]
    .map((offset) => mapQuad(quad, (_, index) => quad[(index + offset) % 4]))
    .sort((a, b) => getCornerShift(a, reference) - getCornerShift(b, reference))[0];
}
