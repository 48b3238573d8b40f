import type { Box } from "./box";
import type { GrayImage, RgbaImage } from "./types";

/** The mean of the three channels, as in the stored page. */
export function convertToGray({ data: rgba, width, height }: RgbaImage): GrayImage {
  const pixelCount = width * height;
  const data = new Uint8Array(pixelCount);
  for (let index = 0, offset = 0; index < pixelCount; index++, offset += 4) {
    data[index] = (rgba[offset] + rgba[offset + 1] + rgba[offset + 2] + 1) / 3;
  }
  return { data, width, height };
}

/** Cheaper than `convertToGray`, for images in which only dark marks matter. */
export function extractGreen({ data: rgba, width, height }: RgbaImage): GrayImage {
  const pixelCount = width * height;
  const data = new Uint8Array(pixelCount);
  for (let index = 0; index < pixelCount; index++) data[index] = rgba[4 * index + 1];
  return { data, width, height };
}

/** Turns `image` so that side `topSideIndex` (0 to 3, clockwise) becomes its top. */
export function orientImage(image: GrayImage, topSideIndex: number): GrayImage {
  if (topSideIndex === 0) return image;
  const { data: source, width, height } = image;
  const data = new Uint8Array(source.length);
  for (let x = width - 1, index = 0; x >= 0; x--) {
    for (let y = 0; y < height; y++) data[index++] = source[y * width + x];
  }
  return orientImage({ data, width: height, height: width }, topSideIndex - 1);
}

/** Summarises the part of `box` that lies inside `image`. */
export function summarizeBox({ data, width, height }: GrayImage, box: Box) {
  const left = box.left > 0 ? box.left : 0;
  const right = box.right < width ? box.right : width;
  const bottom = box.bottom < height ? box.bottom : height;
  let minimum = 255;
  let maximum = 0;
  let sum = 0;
  let count = 0;
  for (let y = box.top > 0 ? box.top : 0; y < bottom; y++) {
    for (let index = y * width + left, end = y * width + right; index < end; index++, count++) {
      const value = data[index];
      if (value < minimum) minimum = value;
      if (value > maximum) maximum = value;
      sum += value;
    }
  }
  return { minimum, maximum, sum, count, mean: count === 0 ? 0 : sum / count };
}

type Extremum = "minimum" | "maximum";

/**
 * Filters each row with a sliding window and transposes the result, so two calls filter both axes.
 * Output column `x` covers the input columns from `x + firstOffset` to `x + lastOffset`.
 */
export function filterRows(
  { data, width, height }: GrayImage,
  extremum: Extremum,
  [firstOffset, lastOffset]: [number, number],
  outputWidth: number,
): GrayImage {
  const output = new Uint8Array(outputWidth * height);
  const isMaximum = extremum === "maximum";
  for (let x = 0, target = 0; x < outputWidth; x++) {
    const first = Math.min(width - 1, Math.max(0, x + firstOffset));
    const span = Math.max(0, Math.min(width - 1, x + lastOffset)) - first;
    for (let y = 0, start = first; y < height; y++, start += width) {
      let result = data[start];
      for (let index = start + span; index > start; index--) {
        const value = data[index];
        if (isMaximum ? value > result : value < result) result = value;
      }
      output[target++] = result;
    }
  }
  return { data: output, width: height, height: outputWidth };
}
