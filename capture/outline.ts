import type { GrayImage, Point, Quad } from "@/vision/types";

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

export function toOutline(corners: Quad, image: { width: number; height: number }): Quad {
  return mapQuad(corners, ({ x, y }) => ({ x: x / image.width, y: y / image.height }));
}

export function getDistance(a: Point, b: Point): number {
  return Math.hypot(a.x - b.x, a.y - b.y);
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

/** Resamples the part of `frame` inside `outline` to a `width` × `height` grid, in perspective. */
export function sampleOutline(
  frame: GrayImage,
  outline: Quad,
  width: number,
  height: number,
): Float32Array {
  const [a, b, c, d] = mapQuad(outline, ({ x, y }) => ({
    x: x * frame.width - 0.5,
    y: y * frame.height - 0.5,
  }));
  // The homography from the unit square to the quad, with perspective terms g and h.
  const skewX = a.x - b.x + c.x - d.x;
  const skewY = a.y - b.y + c.y - d.y;
  const determinant = (b.x - c.x) * (d.y - c.y) - (d.x - c.x) * (b.y - c.y);
  const g = (skewX * (d.y - c.y) - (d.x - c.x) * skewY) / determinant;
  const h = ((b.x - c.x) * skewY - skewX * (b.y - c.y)) / determinant;
  const xPerU = b.x * (1 + g) - a.x;
  const xPerV = d.x * (1 + h) - a.x;
  const yPerU = b.y * (1 + g) - a.y;
  const yPerV = d.y * (1 + h) - a.y;

  const samples = new Float32Array(width * height);
  for (let row = 0; row < height; row++) {
    const v = (row + 0.5) / height;
    for (let column = 0; column < width; column++) {
      const u = (column + 0.5) / width;
      const depth = g * u + h * v + 1;
      const x = (a.x + xPerU * u + xPerV * v) / depth;
      const y = (a.y + yPerU * u + yPerV * v) / depth;
      samples[row * width + column] = sampleBilinear(frame, x, y);
    }
  }
  return samples;
}

function sampleBilinear({ data, width, height }: GrayImage, x: number, y: number): number {
  const clampedX = Math.min(Math.max(x, 0), width - 1.001);
  const clampedY = Math.min(Math.max(y, 0), height - 1.001);
  const column = clampedX | 0;
  const row = clampedY | 0;
  const index = row * width + column;
  const fractionX = clampedX - column;
  const top = data[index] + (data[index + 1] - data[index]) * fractionX;
  const bottom = data[index + width] + (data[index + width + 1] - data[index + width]) * fractionX;
  return top + (bottom - top) * (clampedY - row);
}
