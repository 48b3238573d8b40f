import type { PageOutline } from "@/vision/edges/types";
import {
  A4_ASPECT_RATIO,
  estimateAspectRatio,
  getPageSizeMm,
  projectGrid,
} from "@/vision/pageGeometry";
import type { PageOverview } from "@/vision/pageOverview";
import type { GrayImage, PageGeometry, Size } from "@/vision/types";

/** The tip of a corner may leave the frame, up to this distance from both of its edges. */
const CORNER_TOLERANCE_MM = 15;
/** The share of the page that may be missing if no writing is cut: a 20 mm margin. */
const MAX_MISSING_SHARE = 0.07;
/** Short side over long side. Letter paper has 0.77. */
const MAX_WHOLE_PAGE_RATIO = 0.79;
/** Of 255. */
const MIN_WRITING_COVERAGE = 14;
const MIN_CUT_STROKE_COUNT = 4;

function isCornerMissing(geometry: Required<PageGeometry>, { width, height }: Size): boolean {
  const sizeMm = getPageSizeMm(geometry);
  const left = CORNER_TOLERANCE_MM / sizeMm.width;
  const top = CORNER_TOLERANCE_MM / sizeMm.height;
  const region = { left, top, right: 1 - left, bottom: 1 - top };
  return projectGrid(geometry, region, { width: 1, height: 1 }).some(
    ({ x, y }) => x < 0 || y < 0 || x > width || y > height,
  );
}

/** Counts the separate marks in the second row or column of cells from a side. */
function countMarksAlongSide({ data, width, height }: GrayImage, sideIndex: number): number {
  const start = [width, width - 2, (height - 2) * width, 1][sideIndex];
  const [stride, cellCount] = sideIndex % 2 === 0 ? [1, width] : [width, height];
  const isInked = (position: number) => data[start + position * stride] >= MIN_WRITING_COVERAGE;
  let markCount = 0;
  for (let position = 2; position < cellCount - 2; position++) {
    if (isInked(position) && !isInked(position - 1)) markCount++;
  }
  return markCount;
}

/** How much of an A4 sheet would lie beyond the side, judged by the proportions of the rest. */
function estimateMissingShare(
  { corners }: PageOutline,
  sideIndex: number,
  photoSize: Size,
): number {
  const aspectRatio = estimateAspectRatio(corners, photoSize);
  const depth = sideIndex % 2 === 0 ? 1 / aspectRatio : aspectRatio;
  const isLongSide = depth < MAX_WHOLE_PAGE_RATIO;
  return 1 - depth / (isLongSide ? A4_ASPECT_RATIO : 1 / A4_ASPECT_RATIO);
}

/** Whether the frame cuts off more of the page than a blank margin. */
export function detectCutOff(
  outline: PageOutline,
  { geometry, ink }: PageOverview,
  photoSize: Size,
): boolean {
  const isSideMissing = outline.sides.some(
    ({ isCutByFrame }, sideIndex) =>
      isCutByFrame &&
      (countMarksAlongSide(ink, sideIndex) >= MIN_CUT_STROKE_COUNT ||
        estimateMissingShare(outline, sideIndex, photoSize) > MAX_MISSING_SHARE),
  );
  return isSideMissing || isCornerMissing(geometry, photoSize);
}
