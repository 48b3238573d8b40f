import type { Canvas, SKRSContext2D } from "@napi-rs/canvas";
import sharp, { type Sharp } from "sharp";

import type { Point } from "@/vision/types";

/** 8-bit premultiplied RGBA in row-major order. */
export interface RgbaImage {
  data: Uint8Array;
  width: number;
  height: number;
}

export function readCanvas(canvas: Canvas): RgbaImage {
  // `canvas.data()` is a view of native memory, so it is copied to outlive the canvas.
  return { data: new Uint8Array(canvas.data()), width: canvas.width, height: canvas.height };
}

export function toSharp({ data, width, height }: RgbaImage): Sharp {
  return sharp(data, { raw: { width, height, channels: 4 } });
}

export async function readSharp(pipeline: Sharp): Promise<RgbaImage> {
  const { data, info } = await pipeline
    .toColourspace("srgb")
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

export function encodePng(image: RgbaImage): Promise<Buffer> {
  return toSharp(image).removeAlpha().png({ compressionLevel: 3 }).toBuffer();
}

export function tracePolygon(context: SKRSContext2D, points: Point[]): void {
  context.beginPath();
  for (const { x, y } of points) context.lineTo(x, y);
  context.closePath();
}
