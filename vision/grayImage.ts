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

/** Returns a constant-time function for the sum of a rectangle that lies inside `image`. */
export function createAreaSum({ data, width, height }: GrayImage) {
  const stride = width + 1;
  const sums = new Int32Array(stride * (height + 1));
  for (let y = 0, source = 0; y < height; y++) {
    let rowSum = 0;
    for (let x = 0, target = (y + 1) * stride + 1; x < width; x++, target++) {
      rowSum += data[source++];
      sums[target] = sums[target - stride] + rowSum;
    }
  }
  return (left: number, top: number, right: number, bottom: number): number =>
    sums[bottom * stride + right] -
    sums[bottom * stride + left] -
    sums[top * stride + right] +
    sums[top * stride + left];
}
