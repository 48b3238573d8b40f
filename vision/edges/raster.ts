import type { Point, Quad, RgbaImage } from "@/vision/types";

/**
 * Every length in this folder is in units of 1/256 of the photo's long side, with the origin at
 * the photo's centre, so no threshold depends on a buffer's resolution. One unit is about 1.4 mm
 * on an A4 page that nearly fills the frame.
 */
export const UNITS_PER_LONG_SIDE = 256;

/** An image that is addressed in units. */
export interface Raster extends RgbaImage {
  pixelsPerUnit: number;
  halfWidth: number;
  halfHeight: number;
}

/** Logarithmic, so that a shadow shifts `brightness` by a constant and leaves the rest alone. */
export interface Color {
  brightness: number;
  /** Red against blue. */
  warmth: number;
  /** Green against magenta. */
  tint: number;
}

/** Added before the logarithm, so that sensor noise in black does not count as contrast. */
export const BLACK_OFFSET = 24;

export const LOG_LEVELS = Float64Array.from({ length: 256 }, (_, level) =>
  Math.log(level + BLACK_OFFSET),
);

export function createRaster(
  { data, width, height }: RgbaImage,
  pixelsPerUnit = Math.max(width, height) / UNITS_PER_LONG_SIDE,
): Raster {
  const halfWidth = width / pixelsPerUnit / 2;
  const halfHeight = height / pixelsPerUnit / 2;
  return { data, width, height, pixelsPerUnit, halfWidth, halfHeight };
}

/** The index in `data` of the pixel at (x, y), or of the nearest pixel inside the image. */
export function getPixelIndex(raster: Raster, x: number, y: number): number {
  const { width, height, pixelsPerUnit } = raster;
  const column = (x * pixelsPerUnit + width / 2) | 0;
  const row = (y * pixelsPerUnit + height / 2) | 0;
  const clampedColumn = column < 0 ? 0 : column >= width ? width - 1 : column;
  const clampedRow = row < 0 ? 0 : row >= height ? height - 1 : row;
  return (clampedRow * width + clampedColumn) * 4;
}

/** The bilinear green level at (x, y), or 0 outside the image. */
export function interpolateGreen(
  { data, width, height, pixelsPerUnit }: Raster,
  x: number,
  y: number,
): number {
  const column = x * pixelsPerUnit + (width - 1) / 2;
  const row = y * pixelsPerUnit + (height - 1) / 2;
  if (column < 0 || row < 0 || column >= width - 1 || row >= height - 1) return 0;
  const upperIndex = ((row | 0) * width + (column | 0)) * 4 + 1;
  const lowerIndex = upperIndex + width * 4;
  const fraction = column - (column | 0);
  const upper = data[upperIndex] + fraction * (data[upperIndex + 4] - data[upperIndex]);
  const lower = data[lowerIndex] + fraction * (data[lowerIndex + 4] - data[lowerIndex]);
  return upper + (row - (row | 0)) * (lower - upper);
}

export function getColor({ data }: Raster, pixelIndex: number): Color {
  const red = LOG_LEVELS[data[pixelIndex]];
  const green = LOG_LEVELS[data[pixelIndex + 1]];
  const blue = LOG_LEVELS[data[pixelIndex + 2]];
  return {
    brightness: (red + green + blue) / 3,
    warmth: red - blue,
    tint: green - (red + blue) / 2,
  };
}

export function getChromaDistance(first: Color, second: Color): number {
  const warmth = first.warmth - second.warmth;
  const tint = first.tint - second.tint;
  return Math.sqrt(warmth * warmth + 2 * tint * tint);
}

export function getFrameCorners({ halfWidth, halfHeight }: Raster): Quad {
  return [
    { x: -halfWidth, y: -halfHeight },
    { x: halfWidth, y: -halfHeight },
    { x: halfWidth, y: halfHeight },
    { x: -halfWidth, y: halfHeight },
  ];
}

/** The largest crop of `raster` that has `center` at its centre, in the same units. */
export function cropAround(raster: Raster, center: Point): Raster {
  const { pixelsPerUnit } = raster;
  const shiftX = Math.round(2 * center.x * pixelsPerUnit);
  const shiftY = Math.round(2 * center.y * pixelsPerUnit);
  const width = raster.width - Math.abs(shiftX);
  const height = raster.height - Math.abs(shiftY);
  const data = new Uint8Array(width * height * 4);
  for (let row = 0; row < height; row++) {
    const start = ((row + Math.max(0, shiftY)) * raster.width + Math.max(0, shiftX)) * 4;
    data.set(raster.data.subarray(start, start + width * 4), row * width * 4);
  }
  return createRaster({ data, width, height }, pixelsPerUnit);
}
