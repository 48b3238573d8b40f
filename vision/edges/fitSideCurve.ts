import type { Point } from "@/vision/types";

import { evaluatePolynomial, fitPolynomial, type Polynomial } from "./polynomial";
import type { Raster } from "./raster";
import { findEdgePeaks, type SideStrip, spreadStations } from "./sideStrip";
import { getMedian } from "./statistics";

const STATIONS = spreadStations(40);
const SNAP_RADIUS = 1.25;
const STIFFNESS = 0.01;
const MIN_POINT_COUNT = 6;

/** Fits a curve to points in strip coordinates, and again without the outliers. */
export function fitRobustCurve(points: Point[]): Polynomial {
  if (points.length < MIN_POINT_COUNT) return [0];
  const fitCurve = (inliers: Point[]) => {
    const positions = inliers.map(({ x }) => x);
    const reach = Math.min(-Math.min(...positions), Math.max(...positions));
    return fitPolynomial(inliers, reach > 0.85 ? 4 : reach > 0.6 ? 2 : 1, STIFFNESS);
  };
  const curve = fitCurve(points);
  const errors = points.map(({ x, y }) => Math.abs(y - evaluatePolynomial(curve, x)));
  const maxError = Math.max(0.2, 3 * getMedian(errors));
  const inliers = points.filter((_, index) => errors[index] <= maxError);
  return inliers.length === points.length ? curve : fitCurve(inliers);
}

/** Moves `curve` onto the strongest edge beside it in the detail image. */
export function snapCurveToEdge(detail: Raster, strip: SideStrip, curve: Polynomial): Polynomial {
  const peaks = STATIONS.flatMap((x) => {
    const offset = evaluatePolynomial(curve, x);
    return findEdgePeaks(detail, strip, x, offset - SNAP_RADIUS, offset + SNAP_RADIUS)
      .map((peak) => ({
        peak,
        score: (peak.contrast * (peak.isDarkerOutside ? 1 : 0.5)) / (1 + Math.abs(peak.y - offset)),
      }))
      .sort((a, b) => b.score - a.score)
      .slice(0, 1)
      .map(({ peak }) => peak);
  });
  const minContrast = 0.25 * getMedian(peaks.map(({ contrast }) => contrast));
  const points = peaks.filter(({ contrast }) => contrast >= minContrast);
  return points.length < STATIONS.length / 2 ? curve : fitRobustCurve(points);
}
