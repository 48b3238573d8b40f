import type { Point, Quad } from "@/vision/types";

/**
 * The points p with p · normal = distance. The unit normal points away from the origin, so the
 * inside of a line is the half-plane that holds the origin.
 */
export interface Line {
  normalX: number;
  normalY: number;
  distance: number;
}

/** Maps `value` linearly so that `zeroAt` gives 0 and `oneAt` gives 1, and clamps the result. */
export function normalize(value: number, zeroAt: number, oneAt: number): number {
  const fraction = (value - zeroAt) / (oneAt - zeroAt);
  return fraction < 0 ? 0 : fraction > 1 ? 1 : fraction;
}

/** Positive outside the line. */
export function getOffset(line: Line, point: Point): number {
  return point.x * line.normalX + point.y * line.normalY - line.distance;
}

/** The coordinate of `point` along the line. It grows clockwise around the origin. */
export function getPosition(line: Line, point: Point): number {
  return point.y * line.normalX - point.x * line.normalY;
}

/** The inverse of `getPosition` and `getOffset`. */
export function getPoint(line: Line, position: number, offset: number): Point {
  const distance = line.distance + offset;
  return {
    x: line.normalX * distance - line.normalY * position,
    y: line.normalY * distance + line.normalX * position,
  };
}

function createLine(point: Point, directionAngle: number): Line {
  const normalX = Math.sin(directionAngle);
  const normalY = -Math.cos(directionAngle);
  const distance = point.x * normalX + point.y * normalY;
  return distance >= 0
    ? { normalX, normalY, distance }
    : { normalX: -normalX, normalY: -normalY, distance: -distance };
}

export function joinPoints(from: Point, to: Point): Line {
  return createLine(from, Math.atan2(to.y - from.y, to.x - from.x));
}

/** The total least squares line through at least two points. */
export function fitLine(points: Point[]): Line {
  const count = points.length;
  let sumX = 0;
  let sumY = 0;
  let sumXX = 0;
  let sumXY = 0;
  let sumYY = 0;
  for (let index = 0; index < count; index++) {
    const { x, y } = points[index];
    sumX += x;
    sumY += y;
    sumXX += x * x;
    sumXY += x * y;
    sumYY += y * y;
  }
  const x = sumX / count;
  const y = sumY / count;
  const angle = Math.atan2(2 * (sumXY - sumX * y), sumXX - sumX * x - (sumYY - sumY * y)) / 2;
  return createLine({ x, y }, angle);
}

/** The lines must not be parallel. */
export function intersectLines(first: Line, second: Line): Point {
  const determinant = first.normalX * second.normalY - first.normalY * second.normalX;
  return {
    x: (first.distance * second.normalY - second.distance * first.normalY) / determinant,
    y: (second.distance * first.normalX - first.distance * second.normalX) / determinant,
  };
}

/** Corner i is where side i starts. `sides` holds four lines in clockwise order. */
export function intersectSides(sides: Line[]): Quad {
  return sides.map((side, index) => intersectLines(sides[(index + 3) % 4], side)) as Quad;
}
