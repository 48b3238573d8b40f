import type { ColorReader } from "./colorReader";
import type { PageOutline } from "./edges/types";
import { createHomography, invertHomography, projectPoint } from "./homography";
import { getDistance } from "./math";
import {
  estimateAspectRatio,
  getPageSizeMm,
  orientGeometry,
  projectGrid,
  resolveGeometry,
} from "./pageGeometry";
import type { PageGeometry, Quad, Size } from "./types";

const OFFSET_SAMPLE_COUNT = 25;
const SAFETY_MARGIN_MM = 2.5;
const PROBE_DISTANCE_MM = 2;
const PROBE_COUNT = 12;
/** A page cut by the frame keeps its own proportions if A4 would stretch it by more than this. */
const MAX_PARTIAL_PAGE_STRETCH = 0.1;

/** Converts the bow of the top side of `corners` from photo pixels to page coordinates. */
function convertBow(corners: Quad, bow: number[]): number[] {
  const [start, end] = corners;
  const length = getDistance(start, end);
  const photoToPage = invertHomography(createHomography(corners));
  const edgePoints = bow.map((distance, index) => {
    const along = index / (bow.length - 1);
    const outward = distance / length;
    return projectPoint(
      photoToPage,
      start.x + (end.x - start.x) * along + (end.y - start.y) * outward,
      start.y + (end.y - start.y) * along - (end.x - start.x) * outward,
    );
  });

  // Perspective spaces the points unevenly on the page, so they are resampled.
  return Array.from({ length: OFFSET_SAMPLE_COUNT }, (_, sampleIndex) => {
    const u = sampleIndex / (OFFSET_SAMPLE_COUNT - 1);
    let index = 1;
    while (index < edgePoints.length - 1 && edgePoints[index].x < u) index++;
    const [before, after] = [edgePoints[index - 1], edgePoints[index]];
    return -(before.y + ((after.y - before.y) * (u - before.x)) / (after.x - before.x));
  });
}

/** The page up to its paper edges. */
export function createOutlineGeometry(
  { corners, sides }: PageOutline,
  photoSize: Size,
): Required<PageGeometry> {
  const a4Geometry = resolveGeometry({ corners }, photoSize);
  const sideOffsets = sides.map(({ bow }, sideIndex) =>
    convertBow(orientGeometry(a4Geometry, sideIndex).corners, bow),
  );
  const visibleAspectRatio = estimateAspectRatio(corners, photoSize);
  const isPartial =
    sides.some((side) => side.isCutByFrame) &&
    Math.abs(Math.log(visibleAspectRatio / a4Geometry.aspectRatio)) > MAX_PARTIAL_PAGE_STRETCH;
  return {
    corners,
    sideOffsets,
    aspectRatio: isPartial ? visibleAspectRatio : a4Geometry.aspectRatio,
  };
}

/** Whether the surface beyond the top side is light enough to be more of the page. */
function hasPaperAbove(geometry: Required<PageGeometry>, readColor: ColorReader): boolean {
  const distance = PROBE_DISTANCE_MM / getPageSizeMm(geometry).height;
  const region = { left: 0.03, right: 0.97, top: -distance, bottom: distance };
  const levels = projectGrid(geometry, region, { width: PROBE_COUNT - 1, height: 1 }).map(
    (point) => readColor(point).level,
  );
  const insideLevels = levels.slice(PROBE_COUNT);
  // A thumb or a torn corner is dark on both sides of the edge, and is no evidence of paper.
  const minLevel = Math.max(...insideLevels) / 2;
  return insideLevels.some((inside, index) => levels[index] > Math.max(0.8 * inside, minLevel));
}

/**
 * Widens the page on each side whose edge is uncertain. Against a darker desk the edge is certain,
 * and a margin would only frame the stored page in black.
 */
export function addSafetyMargins(
  { sides }: PageOutline,
  geometry: Required<PageGeometry>,
  readColor: ColorReader,
): Required<PageGeometry> {
  const sideOffsets = geometry.sideOffsets.map((offsets, sideIndex) => {
    const oriented = orientGeometry(geometry, sideIndex);
    if (sides[sideIndex].isCutByFrame || !hasPaperAbove(oriented, readColor)) return offsets;
    const margin = SAFETY_MARGIN_MM / getPageSizeMm(oriented).height;
    return offsets.map((offset) => offset + margin);
  });
  return { ...geometry, sideOffsets };
}
