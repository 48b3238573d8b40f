import type { Point } from "@/vision/types";

/** Positive for a clockwise polygon, with y pointing down. */
export function getArea(polygon: Point[]): number {
  let area = 0;
  polygon.forEach((point, index) => {
    const next = polygon[(index + 1) % polygon.length];
    area += (point.x * next.y - point.y * next.x) / 2;
  });
  return area;
}

/** Sutherland-Hodgman clipping. Both polygons are clockwise, and `clip` is convex. */
export function intersectPolygons(subject: Point[], clip: Point[]): Point[] {
  return clip.reduce((polygon, from, clipIndex) => {
    const to = clip[(clipIndex + 1) % clip.length];
    const depths = polygon.map(
      ({ x, y }) => (to.x - from.x) * (y - from.y) - (to.y - from.y) * (x - from.x),
    );
    const clipped: Point[] = [];
    polygon.forEach((point, index) => {
      const nextIndex = (index + 1) % polygon.length;
      if (depths[index] >= 0) clipped.push(point);
      if (depths[index] * depths[nextIndex] >= 0) return;
      const next = polygon[nextIndex];
      const fraction = depths[index] / (depths[index] - depths[nextIndex]);
      clipped.push({
        x: point.x + fraction * (next.x - point.x),
        y: point.y + fraction * (next.y - point.y),
      });
    });
    return clipped;
  }, subject);
}

/** Cutting off a part of the page costs this many times as much as keeping as much of the desk. */
const CUT_PENALTY = 3;

/** The cost of cropping to an outline when the page is another polygon, from their areas. */
export function getCropCost(outlineArea: number, pageArea: number, commonArea: number): number {
  const unionArea = outlineArea + pageArea - commonArea;
  return (CUT_PENALTY * (pageArea - commonArea) + outlineArea - commonArea) / unionArea;
}
