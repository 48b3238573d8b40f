import type { Point, Size } from "./types";

export function clamp(value: number, minimum: number, maximum: number): number {
  return value < minimum ? minimum : value > maximum ? maximum : value;
}

export function getDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

/** `fraction` is from 0 (the minimum) to 1 (the maximum). Returns 0 for an empty array. */
export function getBytePercentile(values: ArrayLike<number>, fraction: number): number {
  const histogram = new Uint32Array(256);
  const valueCount = values.length;
  for (let index = 0; index < valueCount; index++) histogram[values[index]]++;

  let remainingCount = Math.floor(fraction * (valueCount - 1));
  for (let value = 0; value < 256; value++) {
    remainingCount -= histogram[value];
    if (remainingCount < 0) return value;
  }
  return 0;
}

/** The integer size with the given width / height and long side. */
export function createSize(aspectRatio: number, longSide: number): Size {
  return {
    width: Math.max(1, Math.round(longSide * Math.min(1, aspectRatio))),
    height: Math.max(1, Math.round(longSide / Math.max(1, aspectRatio))),
  };
}

/** Scales `size` down, never up, so that its long side is at most `maxLongSide`. */
export function limitSize({ width, height }: Size, maxLongSide: number): Size {
  if (Math.max(width, height) <= maxLongSide) return { width, height };
  return createSize(width / height, maxLongSide);
}

export function applySoftmax(logits: ArrayLike<number>): number[] {
  let max = -Infinity;
  for (let index = 0; index < logits.length; index++) if (logits[index] > max) max = logits[index];

  const exponentials: number[] = [];
  let sum = 0;
  for (let index = 0; index < logits.length; index++) {
    exponentials[index] = Math.exp(logits[index] - max);
    sum += exponentials[index];
  }
  return exponentials.map((value) => value / sum);
}
