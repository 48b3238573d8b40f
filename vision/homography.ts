import type { Point, Quad } from "./types";

/** A 3×3 projective transform in row-major order. */
export type Homography = readonly number[];

/** Maps the corners of the unit square, clockwise from (0, 0), to the corners of `quad`. */
export function createHomography([p0, p1, p2, p3]: Quad): Homography {
  const skewX = p0.x - p1.x + p2.x - p3.x;
  const skewY = p0.y - p1.y + p2.y - p3.y;
  const determinant = (p1.x - p2.x) * (p3.y - p2.y) - (p3.x - p2.x) * (p1.y - p2.y);
  const g = (skewX * (p3.y - p2.y) - skewY * (p3.x - p2.x)) / determinant;
  const h = (skewY * (p1.x - p2.x) - skewX * (p1.y - p2.y)) / determinant;
  return [
    ...[p1.x * (1 + g) - p0.x, p3.x * (1 + h) - p0.x, p0.x],
    ...[p1.y * (1 + g) - p0.y, p3.y * (1 + h) - p0.y, p0.y],
    ...[g, h, 1],
  ];
}

/** Returns the adjugate, which is the same transform as the inverse. */
export function invertHomography([a, b, c, d, e, f, g, h, i]: Homography): Homography {
  return [
    ...[e * i - f * h, c * h - b * i, b * f - c * e],
    ...[f * g - d * i, a * i - c * g, c * d - a * f],
    ...[d * h - e * g, b * g - a * h, a * e - b * d],
  ];
}

export function projectPoint(matrix: Homography, x: number, y: number): Point {
  const depth = matrix[6] * x + matrix[7] * y + matrix[8];
  return {
    x: (matrix[0] * x + matrix[1] * y + matrix[2]) / depth,
    y: (matrix[3] * x + matrix[4] * y + matrix[5]) / depth,
  };
}
