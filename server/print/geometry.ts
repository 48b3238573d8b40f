export interface Size {
  width: number;
  height: number;
}

export interface Box {
  left: number;
  bottom: number;
  right: number;
  top: number;
}

/** An affine transform in PDF order: x' = ax + cy + e, y' = bx + dy + f. */
export type Matrix = [a: number, b: number, c: number, d: number, e: number, f: number];

/** Returns the bounding box of points that are given as x0, y0, x1, y1 and so on. */
export function createBox(coordinates: readonly number[]): Box {
  const xs = coordinates.filter((_, index) => index % 2 === 0);
  const ys = coordinates.filter((_, index) => index % 2 === 1);
  return {
    left: Math.min(...xs),
    bottom: Math.min(...ys),
    right: Math.max(...xs),
    top: Math.max(...ys),
  };
}

export function getBoxSize({ left, bottom, right, top }: Box): Size {
  return { width: right - left, height: top - bottom };
}

export function transformBox({ left, bottom, right, top }: Box, [a, b, c, d, e, f]: Matrix): Box {
  const corners = [left, right].flatMap((x) => [bottom, top].map((y) => [x, y]));
  return createBox(corners.flatMap(([x, y]) => [a * x + c * y + e, b * x + d * y + f]));
}

export function createPlacement(x: number, y: number, scale: number): Matrix {
  return [scale, 0, 0, scale, x, y];
}

/** Rotates `box` clockwise, then moves its bottom-left corner to the origin. */
export function createRotation(box: Box, degrees: number): Matrix {
  const cos = Math.round(Math.cos((degrees * Math.PI) / 180));
  const sin = Math.round(Math.sin((degrees * Math.PI) / 180));
  const { left, bottom } = transformBox(box, [cos, -sin, sin, cos, 0, 0]);
  return [cos, -sin, sin, cos, -left, -bottom];
}
