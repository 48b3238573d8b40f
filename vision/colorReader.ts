import { clamp } from "./math";
import type { Point, RgbaImage, Size } from "./types";

/** Channels from 0 to 255. `level` is their mean. */
export interface Color {
  red: number;
  green: number;
  blue: number;
  level: number;
}

/**
 * Returns the colour at a position in photo pixels, or at the nearest position inside the photo.
 */
export type ColorReader = (point: Point) => Color;

/** `image` is the photo at any scale. */
export function createColorReader(image: RgbaImage, photoSize: Size): ColorReader {
  const { data, width, height } = image;
  const scale = width / photoSize.width;
  return ({ x, y }) => {
    const column = clamp((x * scale) | 0, 0, width - 1);
    const offset = 4 * (clamp((y * scale) | 0, 0, height - 1) * width + column);
    const red = data[offset];
    const green = data[offset + 1];
    const blue = data[offset + 2];
    return { red, green, blue, level: ((red + green + blue) / 3) | 0 };
  };
}
