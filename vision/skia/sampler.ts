import type { SkImage } from "@shopify/react-native-skia";

import { type PageRegion, projectGrid } from "@/vision/pageGeometry";
import type { PageGeometry, RgbaImage, Size } from "@/vision/types";

import { runInScope, type SkiaApi } from "./api";
import { createSurface, readPixels } from "./images";
import { createGridPositions, drawMesh, type GrayTransform } from "./mesh";

/** Skia maps each triangle affinely. At this density the perspective error is under 0.1 mm. */
const MESH_CELLS_PER_PAGE = 24;

/** Flattens a region of the page into a small buffer. */
export type PageSampler = (
  geometry: Required<PageGeometry>,
  region: PageRegion,
  size: Size,
  grayTransform?: GrayTransform,
) => RgbaImage;

/** `image` is the photo at any scale. */
export function createPageSampler(skia: SkiaApi, image: SkImage, photoSize: Size): PageSampler {
  return (geometry, region, size, grayTransform) =>
    runInScope((track) => {
      const cellCount = {
        width: Math.ceil((region.right - region.left) * MESH_CELLS_PER_PAGE),
        height: Math.ceil((region.bottom - region.top) * MESH_CELLS_PER_PAGE),
      };
      const mesh = {
        cellCount,
        positions: createGridPositions(size, cellCount),
        photoPoints: projectGrid(geometry, region, cellCount),
      };
      const canvas = track(createSurface(skia, size)).getCanvas();
      drawMesh(skia, canvas, mesh, { image, photoSize, grayTransform });
      return readPixels(canvas, size);
    });
}
