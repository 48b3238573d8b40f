import { findEdgePeaks } from "./findEdgePeaks";
import { findStraightEdges, type StraightEdge } from "./findStraightEdges";
import { hasWritingBetween } from "./hasWritingBetween";
import { evaluatePolynomial, type Polynomial } from "./polynomial";
import type { Raster } from "./raster";
import { type CurvedSide, type SideStrip, spreadStations } from "./sideStrip";
import { getMedian, getQuantile } from "./statistics";

/** A line inside one side of the outline that could be the edge of the top sheet. */
interface InnerEdge {
  curve: Polynomial;
  /** Its mean distance from the side, as a fraction of the page's width. */
  depth: number;
  /** Its angle to the side on the desk, in radians. Printed lines are parallel to the side. */
  tilt: number;
}

const STATIONS = spreadStations(32);
/** Nothing but a thumb hides the top sheet's edge, while lower sheets hide each other's. */
const MIN_COVERAGE = 0.65;
/** The same, over the stretch where the edge is apart from the outline of the pile. */
const MIN_APART_COVERAGE = 0.72;
const MAX_PEAKS_PER_STATION = 8;
/** The contact shadow of one sheet on another measures 0.03 to 0.11. */
const MIN_CONTRAST = 0.012;
const MAX_CONTRAST = 0.25;
/** Two curves that are closer than this, in units, follow the same edge. */
const MIN_GAP = 0.8;
/** Closer than this, the blur of a strong edge can hide a faint one. */
const MIN_RESOLVABLE_GAP = 1.3;

// Fractions of the page's width.
/** 19 mm on A4. A notebook's margin line lies deeper. */
const MAX_DEPTH = 0.09;
/** 4 mm on A4, which office printers leave blank. */
const UNPRINTABLE_DEPTH = 0.019;
/** 13 mm on A4. */
const MAX_RULING_SPACING = 0.06;

// Radians. The sheets of a loose pile measure 0.017 to 0.05.
const MAX_TILT = 0.15;
const MIN_PILE_TILT = 0.013;
const MIN_SHEET_TILT = 0.003;

function findEdgesInside(detail: Raster, strip: SideStrip, pageWidth: number): StraightEdge[] {
  const minOffset = -(MAX_DEPTH + MAX_RULING_SPACING) * pageWidth;
  const peaks = STATIONS.flatMap((x) => findEdgePeaks(detail, strip, x, minOffset, 4)).filter(
    (peak) => peak.isDarkerOutside && peak.isSharp,
  );
  const keptFraction = Math.min(1, (MAX_PEAKS_PER_STATION * STATIONS.length) / peaks.length);
  const minContrast = Math.max(
    MIN_CONTRAST,
    getQuantile(
      peaks.map(({ contrast }) => contrast),
      1 - keptFraction,
    ),
  );
  return findStraightEdges(
    peaks.filter(({ contrast }) => contrast >= minContrast),
    {
      minOffset,
      maxOffset: 1,
      maxSlope: MAX_TILT * strip.halfLength,
      minPeakCount: MIN_COVERAGE * STATIONS.length,
    },
  );
}

/** The faint, complete lines inside side `sideIndex` that are not a page's ruling, innermost first. */
function findInnerEdges(detail: Raster, sides: CurvedSide[], sideIndex: number): InnerEdge[] {
  const { strip, curve: outerCurve, isFrameBorder } = sides[sideIndex];
  if (isFrameBorder) return [];
  const lengths = sides.map((side) => 2 * side.strip.halfLength);
  const pageWidth = Math.min(...lengths);
  // In perspective, the gap between parallel lines grows as the page does from one end to the other.
  const [startLength, endLength] = [lengths[(sideIndex + 3) % 4], lengths[(sideIndex + 1) % 4]];
  const taper = (endLength - startLength) / (endLength + startLength);

  function measureSeparation(inner: Polynomial, outer: Polynomial) {
    const [start, middle, end] = [-0.75, 0, 0.75].map(
      (x) => (evaluatePolynomial(outer, x) - evaluatePolynomial(inner, x)) / (1 + taper * x),
    );
    return {
      depth: (start + middle + end) / 3 / pageWidth,
      tilt: (Math.abs(start - middle) + Math.abs(end - middle)) / (1.5 * strip.halfLength),
    };
  }

  function isFaintSeparateEdge({ curve, peaks }: StraightEdge): boolean {
    const getGap = (x: number) => evaluatePolynomial(outerCurve, x) - evaluatePolynomial(curve, x);
    const contrasts = peaks.filter(({ x }) => getGap(x) > MIN_GAP).map(({ contrast }) => contrast);
    const resolvableCount = STATIONS.filter((x) => getGap(x) > MIN_RESOLVABLE_GAP).length;
    return (
      contrasts.length >= Math.max(3, MIN_APART_COVERAGE * resolvableCount) &&
      getMedian(contrasts) < MAX_CONTRAST
    );
  }

  const edges = findEdgesInside(detail, strip, pageWidth);

  function isRuling({ curve }: StraightEdge): boolean {
    return edges
      .map((other) => measureSeparation(other.curve, curve))
      .some(
        ({ depth, tilt }) =>
          tilt < MIN_PILE_TILT / 2 && depth > UNPRINTABLE_DEPTH && depth < MAX_RULING_SPACING,
      );
  }

  return edges
    .filter((edge) => isFaintSeparateEdge(edge) && !isRuling(edge))
    .map(({ curve }) => ({ curve, ...measureSeparation(curve, outerCurve) }))
    .filter(({ depth }) => depth < MAX_DEPTH)
    .sort((a, b) => b.depth - a.depth);
}

/**
 * On a pile, the strongest edges belong to lower sheets. This moves each side in to the faint edge
 * of the top sheet, unless that line could be printed or has writing beyond it.
 */
export function findTopSheet(detail: Raster, sides: CurvedSide[]): CurvedSide[] {
  const innerEdges = sides.map((_, index) => findInnerEdges(detail, sides, index));
  const isPile = innerEdges.flat().some(({ tilt }) => tilt > MIN_PILE_TILT);
  return sides.map((side, index) => {
    const topSheetEdge = innerEdges[index]
      .filter(({ depth, tilt }) => depth < UNPRINTABLE_DEPTH || (isPile && tilt > MIN_SHEET_TILT))
      .find(({ curve }) => !hasWritingBetween(detail, side.strip, curve, side.curve));
    return topSheetEdge ? { ...side, curve: topSheetEdge.curve } : side;
  });
}
