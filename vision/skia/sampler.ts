import type { SkImage } from "@shopify/react-native-skia";

import { getPageSizeMm, getPixelsPerMm, type PageRegion, projectGrid } from "@/vision/pageGeometry";
import type { PageGeometry, RgbaImage, Size } from "@/vision/types";

import { runInScope, type SkiaApi } from "./api";
import { createSurface, readPixels } from "./images";
import { createGridPositions, createTriangleIndices, drawMesh, type TextureOptions } from "./mesh";

/** Skia maps each triangle affinely. At this density the perspective error is under 0.1 mm. */
const MESH_CELLS_PER_PAGE = 24;

/** Flattens a region of the page into a small buffer. */
export type PageSampler = (
  geometry: Required<PageGeometry>,
  region: PageRegion,
  size: Size,
  options?: TextureOptions,
) => RgbaImage;

/**
 * `images` are the photo at increasing scales. Each call uses the smallest that is sharp enough.
 */
export function createPageSampler(skia: SkiaApi, images: SkImage[], photoSize: Size): PageSampler {
  return (geometry, region, size, options) => {
    const cellCount = {
      width: Math.ceil((region.right - region.left) * MESH_CELLS_PER_PAGE),
      height: Math.ceil((region.bottom - region.top) * MESH_CELLS_PER_PAGE),
    };
    const mesh = {
      cellCount,
      indices: createTriangleIndices(cellCount),
      positions: createGridPositions(size, cellCount),
      photoPoints: projectGrid(geometry, region, cellCount),
    };
    const regionWidthMm = (region.right - region.left) * getPageSizeMm(geometry).width;
    const scale = size.width / (regionWidthMm * getPixelsPerMm(geometry));
    const image =
      images.find((item) => item.width() >= scale * photoSize.width) ?? images[images.length - 1];

    return runInScope((track) => {
      const canvas = track(createSurface(skia, size)).getCanvas();
      drawMesh(skia, canvas, mesh, { image, photoSize, ...options });
      return readPixels(canvas, size);
    });
  };
}
