import type { SkColor, SkImage } from "@shopify/react-native-skia";

import { createSize, getBytePercentile } from "./math";
import { projectGrid, WHOLE_PAGE } from "./pageGeometry";
import type { PageOverview } from "./pageOverview";
import type { SkiaApi } from "./skia/api";
import { createSurface } from "./skia/images";
import {
  createGridPositions,
  createTriangleIndices,
  drawMesh,
  type GrayTransform,
} from "./skia/mesh";
import type { Size } from "./types";

const PAGE_LONG_SIDE = 2000;

/** The reflectances, relative to blank paper, that become white and black. */
const WHITE_POINT = 0.985;
const BLACK_POINT = 0.2;
/** Doubles the contrast of light marks such as pencil, and leaves dark tones distinct. */
const MIDTONE = 0.18;
/** Caps the correction for sensor noise, so that a densely written page cannot inflate it. */
const MAX_NOISE_COVERAGE = 0.04;
/** The deepest shadow that is lifted to white, relative to the brightest paper. */
const MIN_RELATIVE_ILLUMINATION = 0.2;

/** The page is drawn in bands of mesh rows, so that the camera screen stays responsive. */
const BAND_ROW_COUNT = 3;
const TIME_SLICE_MS = 25;

/** Native Skia reads a colour from the start of its buffer, and truncates it to 8 bits. */
const GRAY_COLORS: SkColor[] = Array.from({ length: 256 }, (_, level) => {
  const value = Math.min(1, (level + 0.25) / 255);
  return Float32Array.of(value, value, value, 1);
});

/** The part of an overview that rendering needs. */
export type RenderPlan = Omit<PageOverview, "pixels">;

/**
 * Dividing by the illumination is split in two, because a vertex colour cannot exceed 1: the
 * colours dim the whole page to its darkest level, and the gray transform lifts that level to
 * white.
 */
function createLightCorrection({ illumination: { data }, ink }: RenderPlan): {
  colors: SkColor[];
  grayTransform: GrayTransform;
} {
  const darkestLevel = Math.max(
    1,
    getBytePercentile(data, 0),
    MIN_RELATIVE_ILLUMINATION * getBytePercentile(data, 0.95),
  );
  const colorByLevel = GRAY_COLORS.map(
    (_, level) => GRAY_COLORS[Math.round((255 * darkestLevel) / Math.max(level, darkestLevel))],
  );
  const colors: SkColor[] = [];
  for (let index = 0, count = data.length; index < count; index++) {
    colors.push(colorByLevel[data[index]]);
  }
  // Noise raises the illumination estimate, which shows as ink coverage in blank cells.
  const noiseCoverage = Math.min(MAX_NOISE_COVERAGE, getBytePercentile(ink.data, 0.25) / 255);
  const contrast = 1 / (WHITE_POINT - noiseCoverage - BLACK_POINT);
  return {
    colors,
    grayTransform: {
      gain: (contrast * 255) / darkestLevel,
      offset: -contrast * BLACK_POINT,
      midtone: MIDTONE,
    },
  };
}

function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Warps the page, divides out the light and converts it to gray, in one pass over its pixels. */
export async function renderCleanPage(
  skia: SkiaApi,
  image: SkImage,
  photoSize: Size,
  plan: RenderPlan,
  waitToResume?: () => Promise<void>,
): Promise<SkImage> {
  const { geometry, illumination } = plan;
  const size = createSize(geometry.aspectRatio, PAGE_LONG_SIDE);
  const cellCount = { width: illumination.width - 1, height: illumination.height - 1 };
  const positions = createGridPositions(size, cellCount);
  const photoPoints = projectGrid(geometry, WHOLE_PAGE, cellCount);
  const { colors, grayTransform } = createLightCorrection(plan);
  const bandIndices = createTriangleIndices({ width: cellCount.width, height: BAND_ROW_COUNT });

  const surface = createSurface(skia, size);
  try {
    const canvas = surface.getCanvas();
    canvas.clear(GRAY_COLORS[255]);
    let sliceStartMs = performance.now();
    for (let row = 0; row < cellCount.height; row += BAND_ROW_COUNT) {
      const rowCount = Math.min(BAND_ROW_COUNT, cellCount.height - row);
      const bandCellCount = { width: cellCount.width, height: rowCount };
      const start = row * illumination.width;
      const end = (row + rowCount + 1) * illumination.width;
      const band = {
        cellCount: bandCellCount,
        indices: rowCount === BAND_ROW_COUNT ? bandIndices : createTriangleIndices(bandCellCount),
        positions: positions.slice(start, end),
        photoPoints: photoPoints.slice(start, end),
        colors: colors.slice(start, end),
      };
      drawMesh(skia, canvas, band, { image, photoSize, grayTransform, isClippedToPhoto: true });

      if (performance.now() - sliceStartMs >= TIME_SLICE_MS) {
        await yieldToEventLoop();
        await waitToResume?.();
        sliceStartMs = performance.now();
      }
    }
    return surface.makeImageSnapshot();
  } finally {
    surface.dispose();
  }
}
