import type { EdgePeak } from "./findEdgePeaks";
import { evaluatePolynomial, fitPolynomial, type Polynomial } from "./polynomial";

export interface StraightEdge {
  /** In strip coordinates. */
  curve: Polynomial;
  peaks: EdgePeak[];
}

export interface StraightEdgeSearch {
  minOffset: number;
  maxOffset: number;
  maxSlope: number;
  minPeakCount: number;
}

const BIN_SIZE = 0.5;
const INLIER_DISTANCE = 0.35;
const MAX_HYPOTHESIS_COUNT = 14;

/** A Hough transform. Returns lines as [offset, slope], with the most votes first. */
function voteForLines(
  peaks: EdgePeak[],
  { minOffset, maxOffset, maxSlope, minPeakCount }: StraightEdgeSearch,
): Polynomial[] {
  const binCount = Math.ceil((maxOffset - minOffset) / BIN_SIZE);
  const peakCount = peaks.length;
  const votes = new Uint8Array(binCount);
  const lines: { curve: Polynomial; voteCount: number }[] = [];
  for (let slope = -maxSlope; slope <= maxSlope; slope += BIN_SIZE) {
    votes.fill(0);
    for (let index = 0; index < peakCount; index++) {
      const { x, y } = peaks[index];
      const bin = (y - slope * x - minOffset) / BIN_SIZE;
      if (bin >= 0 && bin < binCount) votes[bin | 0]++;
    }
    for (let bin = 1; bin < binCount; bin++) {
      const voteCount = votes[bin - 1] + votes[bin];
      if (voteCount >= 0.8 * minPeakCount)
        lines.push({ curve: [minOffset + bin * BIN_SIZE, slope], voteCount });
    }
  }
  return lines.sort((a, b) => b.voteCount - a.voteCount).map(({ curve }) => curve);
}

function selectPeaks(peaks: EdgePeak[], curve: Polynomial, maxDistance: number): EdgePeak[] {
  return peaks.filter(({ x, y }) => Math.abs(y - evaluatePolynomial(curve, x)) <= maxDistance);
}

/** Finds nearly straight rows of peaks. Every peak has one vote, so a faint edge counts in full. */
export function findStraightEdges(peaks: EdgePeak[], search: StraightEdgeSearch): StraightEdge[] {
  const edges: StraightEdge[] = [];
  const triedLines: Polynomial[] = [];
  for (const line of voteForLines(peaks, search)) {
    if (triedLines.length === MAX_HYPOTHESIS_COUNT) break;
    if (
      triedLines.some(
        (tried) => Math.abs(tried[0] - line[0]) + Math.abs(tried[1] - line[1]) < 2.5 * BIN_SIZE,
      )
    )
      continue;
    const nearbyPeaks = selectPeaks(peaks, line, 3 * BIN_SIZE);
    const roughCurve = fitPolynomial(selectPeaks(nearbyPeaks, line, BIN_SIZE), 2, 0.5);
    const curve = fitPolynomial(selectPeaks(nearbyPeaks, roughCurve, INLIER_DISTANCE), 2, 0.5);
    triedLines.push(curve);
    const inliers = selectPeaks(nearbyPeaks, curve, INLIER_DISTANCE);
    // In noise or small print, peaks lie as densely beside any line as on it.
    const insidePeakCount = selectPeaks(
      nearbyPeaks,
      [curve[0] - 1, curve[1], curve[2]],
      INLIER_DISTANCE,
    ).length;
    if (inliers.length >= search.minPeakCount && insidePeakCount < inliers.length / 2) {
      edges.push({ curve, peaks: inliers });
    }
  }
  return edges;
}
