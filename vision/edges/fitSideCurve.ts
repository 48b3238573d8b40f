import type { Point } from "@/vision/types";

import { type EdgePeak, findEdgePeaks } from "./findEdgePeaks";
import { evaluatePolynomial, fitPolynomial, type Polynomial } from "./polynomial";
import { interpolateGreen, type Raster } from "./raster";
import { convertFromStrip, type SideStrip, spreadStations } from "./sideStrip";
import { getMedian, getQuantile } from "./statistics";

const STATIONS = spreadStations(40);
const SNAP_RADIUS = 1.25;
const OUTWARD_REACH = 7;
const MIN_RELATIVE_CONTRAST = 0.25;
/** Darker than this, the side runs over a thumb or the gap of a torn corner. */
const MIN_RELATIVE_PAPER_LEVEL = 0.88;
const MAX_SLOPE = 0.33;
const MAX_SLOPE_CHANGE = 0.15;
const STIFFNESS = 0.01;
const MIN_POINT_COUNT = 6;

/** Fits a curve to points in strip coordinates, and again without the outliers. */
export function fitRobustCurve(points: Point[]): Polynomial {
  if (points.length < MIN_POINT_COUNT) return [0];
  const fitCurve = (inliers: Point[]) => {
    const positions = inliers.map(({ x }) => x);
    const reach = Math.min(-Math.min(...positions), Math.max(...positions));
    // The less of the side the points reach, the further the curve is extrapolated.
    return fitPolynomial(inliers, reach > 0.85 ? 4 : reach > 0.6 ? 2 : 1, STIFFNESS);
  };
  const curve = fitCurve(points);
  const errors = points.map(({ x, y }) => Math.abs(y - evaluatePolynomial(curve, x)));
  const maxError = Math.max(0.2, 3 * getMedian(errors));
  const inliers = points.filter((_, index) => errors[index] <= maxError);
  return inliers.length === points.length ? curve : fitCurve(inliers);
}

/** Prefers an edge that is strong, close to `offset` and, like paper on most desks, darker outside. */
function findBestPeak(
  detail: Raster,
  strip: SideStrip,
  x: number,
  offset: number,
): EdgePeak | undefined {
  const getScore = ({ y, contrast, isDarkerOutside }: EdgePeak) =>
    (isDarkerOutside ? contrast : contrast / 2) / (1 + Math.abs(y - offset));
  const peaks = findEdgePeaks(detail, strip, x, offset - SNAP_RADIUS, offset + SNAP_RADIUS);
  return peaks.sort((a, b) => getScore(b) - getScore(a))[0];
}

/**
 * Fills gaps in `peaks`, from the middle in `direction`, where the edge bends away smoothly, as it
 * does into a gutter. A thumb or a folded corner turns too sharply to be followed.
 */
function followEdge(
  detail: Raster,
  strip: SideStrip,
  peaks: (EdgePeak | undefined)[],
  minContrast: number,
  direction: 1 | -1,
): void {
  const spacing = (2 * strip.halfLength) / STATIONS.length;
  for (let index = STATIONS.length / 2; index >= 0 && index < STATIONS.length; index += direction) {
    const last = peaks[index - direction];
    const secondLast = peaks[index - 2 * direction];
    if (peaks[index] || !last || !secondLast) continue;
    const predicted = 2 * last.y - secondLast.y;
    const peak = findBestPeak(detail, strip, STATIONS[index], predicted);
    if (!peak || peak.contrast < minContrast) continue;
    const isSmooth =
      Math.abs(peak.y - predicted) < MAX_SLOPE_CHANGE * spacing &&
      Math.abs(peak.y - last.y) < MAX_SLOPE * spacing;
    if (isSmooth) peaks[index] = peak;
  }
}

/**
 * Moves `curve` onto the edge beside it in the detail image. Where it runs over bare paper, as when
 * a curled edge was traced only in part, it moves out to the next edge.
 */
export function snapCurveToEdge(detail: Raster, strip: SideStrip, curve: Polynomial): Polynomial {
  const offsets = STATIONS.map((x) => evaluatePolynomial(curve, x));
  const peaks = STATIONS.map((x, index) => findBestPeak(detail, strip, x, offsets[index]));
  const edgeContrast = getQuantile(
    peaks.map((peak) => peak?.contrast ?? 0),
    0.6,
  );
  const insideLevels = STATIONS.map((x, index) => {
    const point = convertFromStrip(strip, x, offsets[index] - SNAP_RADIUS);
    return interpolateGreen(detail, point.x, point.y);
  });
  const minPaperLevel = MIN_RELATIVE_PAPER_LEVEL * getMedian(insideLevels);

  const minContrast = MIN_RELATIVE_CONTRAST * edgeContrast;
  const edgePeaks = peaks.map((peak, index) => {
    // Dark inside and bright outside is the edge of another object.
    const isPaperEdge = peak && (peak.isDarkerOutside || insideLevels[index] >= minPaperLevel);
    return isPaperEdge && peak.contrast >= minContrast ? peak : undefined;
  });
  followEdge(detail, strip, edgePeaks, 2 * minContrast, 1);
  followEdge(detail, strip, edgePeaks, 2 * minContrast, -1);

  const points = edgePeaks
    .map((peak, index) => {
      if (peak || insideLevels[index] < minPaperLevel) return peak;
      return findEdgePeaks(
        detail,
        strip,
        STATIONS[index],
        offsets[index],
        offsets[index] + OUTWARD_REACH,
      ).find(({ contrast, isDarkerOutside }) => isDarkerOutside && contrast >= 2 * minContrast);
    })
    .filter((point) => point !== undefined);
  return points.length < STATIONS.length / 2 ? curve : fitRobustCurve(points);
}
