import type { Point } from "@/vision/types";

import {
  createRotation,
  getBounds,
  invertMatrix,
  type Matrix,
  multiplyMatrices,
  projectRectangle,
  type Size,
} from "./camera";
import type { RgbaImage } from "./image";

/** Texture displacements in pixels, which curve a sheet's edges and leave its corners fixed. */
export interface Bow {
  /** Vertical displacement at the top edge, by column. */
  top: Float32Array;
  /** Vertical displacement at the bottom edge, by column. */
  bottom: Float32Array;
  /** Horizontal displacement, by row. */
  side: Float32Array;
}

/** A flat object on the desk. */
export interface Layer {
  texture: RgbaImage;
  pixelsPerMm: number;
  /** The texture's centre, in millimetres from the page's centre. */
  center: Point;
  /** Degrees clockwise. */
  rotation: number;
  bow?: Bow;
}

// A pixel is one 32-bit word. Masking alternate bytes lets one multiplication scale two channels.
const EVEN_BYTES = 0x00ff00ff;
const ODD_BYTES = ~EVEN_BYTES;

/** Projects `layers`, listed front to back, into a new frame. Uncovered pixels stay transparent. */
export function compositeLayers(
  layers: Layer[],
  camera: Matrix,
  { width, height }: Size,
): RgbaImage {
  const frame = { data: new Uint8Array(width * height * 4), width, height };
  for (const layer of layers) drawLayerBehind(frame, layer, camera);
  return frame;
}

function drawLayerBehind(frame: RgbaImage, layer: Layer, camera: Matrix): void {
  const { texture, center, bow } = layer;
  const { width, height } = texture;
  const scale = 1 / layer.pixelsPerMm;
  const textureToFrame = multiplyMatrices(
    camera,
    [1, 0, center.x, 0, 1, center.y, 0, 0, 1],
    createRotation(layer.rotation),
    [scale, 0, (-width / 2) * scale, 0, scale, (-height / 2) * scale, 0, 0, 1],
  );
  const margin = bow ? height * 0.04 : 0;
  const bounds = getBounds(
    projectRectangle(textureToFrame, {
      left: -margin,
      top: -margin,
      width: width + 2 * margin,
      height: height + 2 * margin,
    }),
  );
  const left = Math.max(0, Math.floor(bounds.left));
  const top = Math.max(0, Math.floor(bounds.top));
  const right = Math.min(frame.width, Math.ceil(bounds.left + bounds.width));
  const bottom = Math.min(frame.height, Math.ceil(bounds.top + bounds.height));

  // The half-pixel translations convert between pixel indices and pixel centres.
  const frameToTexture = Float64Array.from(
    multiplyMatrices(
      [1, 0, -0.5, 0, 1, -0.5, 0, 0, 1],
      invertMatrix(textureToFrame),
      [1, 0, 0.5, 0, 1, 0.5, 0, 0, 1],
    ),
  );
  const source = { pixels: viewPixels(texture), width, height, bow };
  const target = viewPixels(frame);
  for (let y = top; y < bottom; y++) {
    const row = target.subarray(y * frame.width, (y + 1) * frame.width);
    drawRowBehind(row, y, left, right, source, frameToTexture);
  }
}

function drawRowBehind(
  row: Int32Array,
  y: number,
  left: number,
  right: number,
  { pixels, width, height, bow }: Size & { pixels: Int32Array; bow?: Bow },
  matrix: Float64Array,
): void {
  const originU = matrix[1] * y + matrix[2];
  const originV = matrix[4] * y + matrix[5];
  const originDepth = matrix[7] * y + matrix[8];
  for (let x = left; x < right; x++) {
    const front = row[x];
    const frontAlpha = front >>> 24;
    if (frontAlpha === 255) continue;

    const inverseDepth = 1 / (matrix[6] * x + originDepth);
    let u = (matrix[0] * x + originU) * inverseDepth;
    let v = (matrix[3] * x + originV) * inverseDepth;
    if (bow) {
      const column = Math.min(width - 1, Math.max(0, u | 0));
      u += bow.side[Math.min(height - 1, Math.max(0, v | 0))];
      v += bow.top[column] + ((bow.bottom[column] - bow.top[column]) * v) / height;
    }
    if (u < 0 || v < 0 || u >= width - 1 || v >= height - 1) continue;

    const index = (v | 0) * width + (u | 0);
    const weightU = (u * 256) & 255;
    const sample = mixPixels(
      mixPixels(pixels[index], pixels[index + 1], weightU),
      mixPixels(pixels[index + width], pixels[index + width + 1], weightU),
      (v * 256) & 255,
    );
    row[x] = frontAlpha === 0 ? sample : front + mixPixels(sample, 0, frontAlpha);
  }
}

/** Interpolates all four channels. `weight` is the share of `second`, from 0 to 256. */
function mixPixels(first: number, second: number, weight: number): number {
  const rest = 256 - weight;
  const even = Math.imul(first & EVEN_BYTES, rest) + Math.imul(second & EVEN_BYTES, weight);
  const odd =
    Math.imul((first >>> 8) & EVEN_BYTES, rest) + Math.imul((second >>> 8) & EVEN_BYTES, weight);
  return ((even >>> 8) & EVEN_BYTES) | (odd & ODD_BYTES);
}

function viewPixels({ data, width, height }: RgbaImage): Int32Array {
  return new Int32Array(data.buffer, data.byteOffset, width * height);
}
