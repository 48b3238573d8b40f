import type { SkCanvas, SkColor, SkImage } from "@shopify/react-native-skia";

import type { Point, Size } from "@/vision/types";

import {
  BLEND_MODULATE,
  BLEND_SOURCE,
  BLEND_SOURCE_OVER,
  FILTER_LINEAR,
  MIPMAP_NONE,
  runInScope,
  type SkiaApi,
  TILE_CLAMP,
  TILE_DECAL,
  VERTEX_TRIANGLES,
} from "./api";

/** A grid of vertices in row-major order. */
export interface Mesh {
  cellCount: Size;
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
}

export interface MeshTexture {
  /** The photo, at any scale. */
  image: SkImage;
  photoSize: Size;
  grayTransform?: GrayTransform;
  /** Outside the photo, leave the canvas unchanged instead of repeating the photo's border. */
  isClippedToPhoto?: boolean;
}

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

function createTriangleIndices({ width, height }: Size): number[] {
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

/** The channels weigh the same: with luma weights, yellow highlighter is as light as paper. */
function createGrayMatrix({ gain, offset }: GrayTransform): number[] {
  const row = [gain / 3, gain / 3, gain / 3, 0, offset];
  return [...row, ...row, ...row, 0, 0, 0, 1, 0];
}

export function drawMesh(skia: SkiaApi, canvas: SkCanvas, mesh: Mesh, texture: MeshTexture): void {
  const { image, photoSize, grayTransform, isClippedToPhoto } = texture;
  runInScope((track) => {
    const imageToPhoto = track(skia.Matrix());
    imageToPhoto.scale(photoSize.width / image.width(), photoSize.height / image.height());
    const tileMode = isClippedToPhoto ? TILE_DECAL : TILE_CLAMP;
    const paint = track(skia.Paint());
    paint.setBlendMode(isClippedToPhoto ? BLEND_SOURCE_OVER : BLEND_SOURCE);
    paint.setShader(
      track(image.makeShaderOptions(tileMode, tileMode, FILTER_LINEAR, MIPMAP_NONE, imageToPhoto)),
    );
    if (grayTransform) {
      paint.setColorFilter(track(skia.ColorFilter.MakeMatrix(createGrayMatrix(grayTransform))));
    }

    const indices = createTriangleIndices(mesh.cellCount);
    const vertices = track(
      skia.MakeVertices(VERTEX_TRIANGLES, mesh.positions, mesh.photoPoints, mesh.colors, indices),
    );
    canvas.drawVertices(vertices, BLEND_MODULATE, paint);
  });
}
