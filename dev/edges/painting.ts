import { createCanvas, type SKRSContext2D } from "@napi-rs/canvas";

import type { Bounds } from "@/dev/scenes/camera";
import type { Random } from "@/dev/scenes/random";

export function createRandomColor(random: Random, minLightness = 3, maxLightness = 97): string {
  const hue = random.boolean() ? random.integer(15, 55) : random.integer(0, 359);
  const saturation = Math.round(75 * random.float(0, 1) ** 2);
  return `hsl(${hue}, ${saturation}%, ${random.integer(minLightness, maxLightness)}%)`;
}

export function formatBlack(opacity: number): string {
  return `rgba(0, 0, 0, ${opacity.toFixed(3)})`;
}

/** Darkens `bounds` by a smooth random field of `columnCount` by `rowCount` values. */
export function drawMottling(
  context: SKRSContext2D,
  random: Random,
  bounds: Bounds,
  columnCount: number,
  rowCount: number,
  maxOpacity: number,
): void {
  const canvas = createCanvas(columnCount, rowCount);
  const fieldContext = canvas.getContext("2d");
  const field = fieldContext.createImageData(columnCount, rowCount);
  for (let index = 3; index < field.data.length; index += 4)
    field.data[index] = random.float(0, 255 * maxOpacity);
  fieldContext.putImageData(field, 0, 0);
  context.imageSmoothingQuality = "low";
  context.drawImage(canvas, bounds.left, bounds.top, bounds.width, bounds.height);
}

/** Darkens a band beside the line x = 0 that fades out at x = `width`, which may be negative. */
export function drawFadingBand(
  context: SKRSContext2D,
  width: number,
  opacity: number,
  falloff: number,
): void {
  const gradient = context.createLinearGradient(0, 0, width, 0);
  gradient.addColorStop(0, formatBlack(opacity));
  gradient.addColorStop(falloff, formatBlack(opacity * 0.4));
  gradient.addColorStop(1, formatBlack(0));
  context.fillStyle = gradient;
  context.fillRect(Math.min(0, width), -1000, Math.abs(width), 2000);
}
