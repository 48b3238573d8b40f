import { decodeQR } from "qr/decode.js";

export function getLevel({ data, width }, { x, y }) {
  return data[(Math.floor(y) * width + Math.floor(x)) * 4 + 1];
}

/** Returns the darkest green level in a box given in fractions of the image. */
export function getDarkestLevel(image, [left, top, right, bottom]) {
  let darkest = 255;
  for (let y = top * image.height; y < bottom * image.height; y++) {
    for (let x = left * image.width; x < right * image.width; x++)
      darkest = Math.min(darkest, getLevel(image, { x, y }));
  }
  return darkest;
}

export function getMeanDifference(first, second) {
  let sum = 0;
  for (let index = 0; index < first.length; index++) sum += Math.abs(first[index] - second[index]);
  return sum / first.length;
}

export function decodeCode({ data, width, height }) {
  return decodeQR({ data, width, height });
}
