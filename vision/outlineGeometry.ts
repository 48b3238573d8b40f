import type { PageOutline } from "./edges/types";
import { createHomography, invertHomography, projectPoint } from "./homography";
import { getDistance } from "./math";
import { getPageSizeMm, orientGeometry, resolveGeometry } from "./pageGeometry";
import type { PageGeometry, Quad, Size } from "./types";

const OFFSET_SAMPLE_COUNT = 25;
const MARGIN_MM = 1;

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

/** The region to store for `outline`: its bowed sides plus a safety margin. */
export function createOutlineGeometry(
  outline: PageOutline,
  photoSize: Size,
): Required<PageGeometry> {
  const geometry = resolveGeometry({ corners: outline.corners }, photoSize);
  const sideOffsets = outline.sides.map(({ bow }, sideIndex) => {
    const oriented = orientGeometry(geometry, sideIndex);
    const margin = MARGIN_MM / getPageSizeMm(oriented).height;
    return convertBow(oriented.corners, bow).map((offset) => offset + margin);
  });
  return { ...geometry, sideOffsets };
}
