import type { FooterSampler } from "./footer/types";
import { extractGreen } from "./grayImage";
import { orientGeometry } from "./pageGeometry";
import type { PageSampler } from "./skia/sampler";
import type { PageGeometry, Point } from "./types";

/** Converts page coordinates to those of the same page with side `topSideIndex` as its top. */
function orientPoint(point: Point, topSideIndex: number): Point {
  return topSideIndex === 0 ? point : orientPoint({ x: point.y, y: 1 - point.x }, topSideIndex - 1);
}

/** Adapts `samplePage` for the footer reader, which asks for quarter-turned rectangles. */
export function createFooterSampler(
  samplePage: PageSampler,
  geometry: Required<PageGeometry>,
  hasOutline: boolean,
): FooterSampler {
  return {
    aspectRatio: geometry.aspectRatio,
    hasOutline,
    renderRegion([topLeft, topRight, bottomRight], width, height) {
      const angle = Math.atan2(topRight.y - topLeft.y, topRight.x - topLeft.x);
      const topSideIndex = (Math.round(angle / (Math.PI / 2)) + 4) % 4;
      const { x: left, y: top } = orientPoint(topLeft, topSideIndex);
      const { x: right, y: bottom } = orientPoint(bottomRight, topSideIndex);
      const oriented = orientGeometry(geometry, topSideIndex);
      const region = { left, top, right, bottom };
      return extractGreen(
        samplePage(oriented, region, { width, height }, { isClippedToPhoto: true }),
      );
    },
  };
}
