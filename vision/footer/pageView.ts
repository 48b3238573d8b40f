import type { GrayImage, Point } from "@/vision/types";

import type { PageSampler, QuarterTurns } from "./types";

/** A rectangle in millimetres on a `PageView`. */
export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** The page in one of its four orientations, measured as if it were A4. */
export interface PageView {
  topLeftIndex: QuarterTurns;
  widthMm: number;
  heightMm: number;
  renderBox(box: Box, pixelsPerMm: number): GrayImage;
}

const LONG_SIDE_MM = 297;

export function createPageView(page: PageSampler, topLeftIndex: QuarterTurns): PageView {
  const aspectRatio = topLeftIndex % 2 === 0 ? page.aspectRatio : 1 / page.aspectRatio;
  const widthMm = LONG_SIDE_MM * Math.min(1, aspectRatio);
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

export function getWidth(box: Box): number {
  return box.right - box.left;
}

export function getHeight(box: Box): number {
  return box.bottom - box.top;
}

export function expandBox(
  { left, top, right, bottom }: Box,
  marginX: number,
  marginY: number,
): Box {
  return {
    left: left - marginX,
    top: top - marginY,
    right: right + marginX,
    bottom: bottom + marginY,
  };
}

export function mergeBoxes(first: Box, second: Box): Box {
  return {
    left: Math.min(first.left, second.left),
    top: Math.min(first.top, second.top),
    right: Math.max(first.right, second.right),
    bottom: Math.max(first.bottom, second.bottom),
  };
}

export function doBoxesOverlap(first: Box, second: Box): boolean {
  return (
    first.left < second.right &&
    second.left < first.right &&
    first.top < second.bottom &&
    second.top < first.bottom
  );
}
