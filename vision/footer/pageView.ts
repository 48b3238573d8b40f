import type { Box } from "@/vision/box";
import { PAGE_LONG_SIDE_MM } from "@/vision/pageGeometry";
import type { GrayImage, Point } from "@/vision/types";

import type { FooterSampler, QuarterTurns } from "./types";

/** The page in one of its four orientations, measured as if it were A4. */
export interface PageView {
  topLeftIndex: QuarterTurns;
  widthMm: number;
  heightMm: number;
  /** `box` is in millimetres. */
  renderBox(box: Box, pixelsPerMm: number): GrayImage;
}

export function createPageView(page: FooterSampler, topLeftIndex: QuarterTurns): PageView {
  const aspectRatio = topLeftIndex % 2 === 0 ? page.aspectRatio : 1 / page.aspectRatio;
  const widthMm = PAGE_LONG_SIDE_MM * Math.min(1, aspectRatio);
  const heightMm = widthMm / aspectRatio;

  function toSamplerPoint(xMm: number, yMm: number): Point {
    let point = { x: xMm / widthMm, y: yMm / heightMm };
    for (let turn = 0; turn < topLeftIndex; turn++) point = { x: 1 - point.y, y: point.x };
    return point;
  }

  return {
    topLeftIndex,
    widthMm,
    heightMm,
    renderBox: ({ left, top, right, bottom }, pixelsPerMm) =>
      page.renderRegion(
        [
          toSamplerPoint(left, top),
          toSamplerPoint(right, top),
          toSamplerPoint(right, bottom),
          toSamplerPoint(left, bottom),
        ],
        Math.round((right - left) * pixelsPerMm),
        Math.round((bottom - top) * pixelsPerMm),
      ),
  };
}
