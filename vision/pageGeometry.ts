import { createHomography, projectPoint } from "./homography";
import { clamp, createSize, getDistance } from "./math";
import type { PageGeometry, Point, Quad, Size } from "./types";

export const PAGE_LONG_SIDE_MM = 297;
export const A4_ASPECT_RATIO = 210 / 297;

/** A phone's main camera (about 28 mm equivalent), as a fraction of the photo's long side. */
const TYPICAL_FOCAL_LENGTH = 0.8;

/** A rectangle in page coordinates, which run from 0 to 1 across and down the page. */
export interface PageRegion {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export const WHOLE_PAGE: PageRegion = { left: 0, top: 0, right: 1, bottom: 1 };

export function createFrameGeometry({ width, height }: Size): Required<PageGeometry> {
  const corners: Quad = [
    { x: 0, y: 0 },
    { x: width, y: 0 },
    { x: width, y: height },
    { x: 0, y: height },
  ];
  return resolveGeometry({ corners, aspectRatio: width / height }, { width, height });
}

export function isConvexClockwise(corners: Quad): boolean {
  return corners.every((a, index) => {
    const b = corners[(index + 1) % 4];
    const c = corners[(index + 2) % 4];
    return (b.x - a.x) * (c.y - b.y) - (b.y - a.y) * (c.x - b.x) > 0;
  });
}

/** Fills in the defaults of `geometry`. */
export function resolveGeometry(geometry: PageGeometry, photoSize: Size): Required<PageGeometry> {
  const { corners } = geometry;
  const isLandscape = estimateAspectRatio(corners, photoSize) > 1;
  return {
    corners,
    aspectRatio: geometry.aspectRatio ?? (isLandscape ? 1 / A4_ASPECT_RATIO : A4_ASPECT_RATIO),
    sideOffsets: geometry.sideOffsets ?? corners.map(() => [0, 0]),
  };
}

/** The width / height of the rectangle whose image is `corners`, corrected for foreshortening. */
export function estimateAspectRatio(corners: Quad, { width, height }: Size): number {
  const [a, b, , d, e, , g, h] = createHomography(corners);
  const focalLength = TYPICAL_FOCAL_LENGTH * Math.max(width, height);
  const getAxisLength = (x: number, y: number, depth: number) =>
    Math.hypot(x - (depth * width) / 2, y - (depth * height) / 2, depth * focalLength);
  return getAxisLength(a, d, g) / getAxisLength(b, e, h);
}

/** Returns the same region with side `topSideIndex` (0 to 3, clockwise) as its top. */
export function orientGeometry(
  { corners, aspectRatio, sideOffsets }: Required<PageGeometry>,
  topSideIndex: number,
): Required<PageGeometry> {
  const rotateItems = <T>(items: T[]) => items.map((_, index) => items[(index + topSideIndex) % 4]);
  return {
    corners: rotateItems(corners) as Quad,
    aspectRatio: topSideIndex % 2 === 0 ? aspectRatio : 1 / aspectRatio,
    sideOffsets: rotateItems(sideOffsets),
  };
}

/** The page's size in millimetres, assuming that its long side is that of A4. */
export function getPageSizeMm({ aspectRatio }: Required<PageGeometry>): Size {
  return createSize(aspectRatio, PAGE_LONG_SIDE_MM);
}

/** The mean resolution of the photo on the page. */
export function getPixelsPerMm(geometry: Required<PageGeometry>): number {
  const [p0, p1, p2, p3] = geometry.corners;
  const { width, height } = getPageSizeMm(geometry);
  return (getDistance(p0, p2) + getDistance(p1, p3)) / (2 * Math.hypot(width, height));
}

function interpolateOffset(offsets: number[], fraction: number): number {
  const position = clamp(fraction, 0, 1) * (offsets.length - 1);
  const index = Math.min(Math.floor(position), offsets.length - 2);
  return offsets[index] + (offsets[index + 1] - offsets[index]) * (position - index);
}

/**
 * Divides `region` into `cellCount` cells and returns the photo position of every vertex, in
 * row-major order. The offsets of opposite sides blend linearly across the page, which straightens
 * the lines of a bowed page along with its edges.
 */
export function projectGrid(
  { corners, sideOffsets }: Required<PageGeometry>,
  region: PageRegion,
  cellCount: Size,
): Point[] {
  const homography = createHomography(corners);
  const [topOffsets, rightOffsets, bottomOffsets, leftOffsets] = sideOffsets;
  const columns = Array.from({ length: cellCount.width + 1 }, (_, column) => {
    const u = region.left + ((region.right - region.left) * column) / cellCount.width;
    const top = -interpolateOffset(topOffsets, u);
    return { u, top, height: 1 + interpolateOffset(bottomOffsets, 1 - u) - top };
  });

  const points: Point[] = [];
  for (let row = 0; row <= cellCount.height; row++) {
    const v = region.top + ((region.bottom - region.top) * row) / cellCount.height;
    const left = -interpolateOffset(leftOffsets, 1 - v);
    const width = 1 + interpolateOffset(rightOffsets, v) - left;
    for (const { u, top, height } of columns) {
      points.push(projectPoint(homography, left + u * width, top + v * height));
    }
  }
  return points;
}
