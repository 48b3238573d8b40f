import type { SkCanvas, SkColor, SkColorFilter, SkImage } from "@shopify/react-native-skia";

import type { Point, Size } from "@/vision/types";

import {
  BLEND_MODULATE,
  BLEND_OVERLAY,
  BLEND_SOURCE,
  BLEND_SOURCE_OVER,
  FILTER_LINEAR,
  MIPMAP_NONE,
  runInScope,
  type SkiaApi,
  TILE_CLAMP,
  TILE_DECAL,
  type TrackResource,
  VERTEX_TRIANGLES,
} from "./api";

/** A grid of vertices in row-major order. */
export interface Mesh {
  cellCount: Size;
  /** From `createTriangleIndices`. Meshes with the same `cellCount` can share them. */
  indices: number[];
  /** On the canvas. */
  positions: Point[];
  /** In the photo. */
  photoPoints: Point[];
  /** Multiplied with the photo's pixels. */
  colors?: SkColor[];
}

/** Converts to gray: `gain × mean(red, green, blue) + offset`, with levels from 0 to 1. */
export interface GrayTransform {
  gain: number;
  offset: number;
  /** Then bends the tone curve so that 0.5 becomes this level. Black and white stay as they are. */
  midtone?: number;
}

export interface TextureOptions {
  grayTransform?: GrayTransform;
  /** Outside the photo, leave the canvas unchanged instead of repeating the photo's border. */
  isClippedToPhoto?: boolean;
}

export interface MeshTexture extends TextureOptions {
  /** The photo, at any scale. */
  image: SkImage;
  photoSize: Size;
}

/** An overhang below this fraction of the photo is too narrow to show. */
const MAX_UNCLIPPED_OVERHANG = 0.005;

export function createGridPositions(size: Size, cellCount: Size): Point[] {
  const cellWidth = size.width / cellCount.width;
  const positions: Point[] = [];
  for (let row = 0; row <= cellCount.height; row++) {
    const y = (row * size.height) / cellCount.height;
    for (let column = 0; column <= cellCount.width; column++) {
      positions.push({ x: column * cellWidth, y });
    }
  }
  return positions;
}

export function createTriangleIndices({ width, height }: Size): number[] {
  const indices: number[] = [];
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      const upper = row * (width + 1) + column;
      const lower = upper + width + 1;
      indices.push(upper, upper + 1, lower, upper + 1, lower + 1, lower);
    }
  }
  return indices;
}

function createGrayFilter(
  skia: SkiaApi,
  track: TrackResource,
  { gain, offset, midtone }: GrayTransform,
): SkColorFilter {
  // The channels weigh the same: with luma weights, yellow highlighter is as light as paper.
  const row = [gain / 3, gain / 3, gain / 3, 0, offset];
  const linear = track(skia.ColorFilter.MakeMatrix([...row, ...row, ...row, 0, 0, 0, 1, 0]));
  if (midtone === undefined) return linear;
  const color = Float32Array.of(midtone, midtone, midtone, 1);
  const curve = track(skia.ColorFilter.MakeBlend(color, BLEND_OVERLAY));
  return track(skia.ColorFilter.MakeCompose(curve, linear));
}

function extendsBeyondPhoto({ photoPoints, cellCount }: Mesh, { width, height }: Size): boolean {
  const lastIndex = photoPoints.length - 1;
  const limit = 0.5 + MAX_UNCLIPPED_OVERHANG;
  return [0, cellCount.width, lastIndex - cellCount.width, lastIndex]
    .map((index) => photoPoints[index])
    .some(({ x, y }) => Math.abs(x / width - 0.5) > limit || Math.abs(y / height - 0.5) > limit);
}

export function drawMesh(skia: SkiaApi, canvas: SkCanvas, mesh: Mesh, texture: MeshTexture): void {
  const { image, photoSize, grayTransform } = texture;
  // Decal tiling halves Skia's speed, so it is used only where it changes the result.
  const isClipped = texture.isClippedToPhoto && extendsBeyondPhoto(mesh, photoSize);
  runInScope((track) => {
    const imageToPhoto = track(skia.Matrix());
    imageToPhoto.scale(photoSize.width / image.width(), photoSize.height / image.height());
    const tileMode = isClipped ? TILE_DECAL : TILE_CLAMP;
    const paint = track(skia.Paint());
    paint.setBlendMode(isClipped ? BLEND_SOURCE_OVER : BLEND_SOURCE);
    paint.setShader(
      track(image.makeShaderOptions(tileMode, tileMode, FILTER_LINEAR, MIPMAP_NONE, imageToPhoto)),
    );
    if (grayTransform) paint.setColorFilter(createGrayFilter(skia, track, grayTransform));

    const { positions, photoPoints, colors, indices } = mesh;
    const vertices = track(
      skia.MakeVertices(VERTEX_TRIANGLES, positions, photoPoints, colors, indices),
    );
    canvas.drawVertices(vertices, BLEND_MODULATE, paint);
  });
}
