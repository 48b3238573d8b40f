import type { Point, Quad } from "@/vision/types";

import { findTopSheet } from "./findTopSheet";
import { fitRobustCurve, snapCurveToEdge } from "./fitSideCurve";
import { getOffset, intersectLines, joinPoints, type Line } from "./geometry";
import { evaluatePolynomial } from "./polynomial";
import type { QuadProposal } from "./proposeQuads";
import type { Raster } from "./raster";
import { convertFromStrip, convertToStrip, createSideStrip, type CurvedSide } from "./sideStrip";

const BOW_SAMPLE_COUNT = 17;
/** A smaller bow, 0.4 mm, is within the error of the fit. */
const MIN_BOW = 0.3;

/** Fits each side of `proposal` to the points that were traced along it. */
export function fitSides({ sides, corners }: QuadProposal): CurvedSide[] {
  return sides.map(({ line, samples, isFrameBorder }, index) => {
    const strip = createSideStrip(line, corners[index], corners[(index + 1) % 4]);
    const points = samples
      .filter((sample) => sample !== undefined)
      .map(({ point }) => convertToStrip(strip, point))
      .filter(({ x }) => Math.abs(x) < 1);
    return { strip, curve: fitRobustCurve(points), isFrameBorder };
  });
}

export function refineSides(detail: Raster, sides: CurvedSide[]): CurvedSide[] {
  const snappedSides = sides.map((side) =>
    side.isFrameBorder ? side : { ...side, curve: snapCurveToEdge(detail, side.strip, side.curve) },
  );
  return findTopSheet(detail, snappedSides);
}

function getCurvePoint({ strip, curve }: CurvedSide, x: number): Point {
  return convertFromStrip(strip, x, evaluatePolynomial(curve, x));
}

function getEndTangent(side: CurvedSide, end: -1 | 1): Line {
  return joinPoints(getCurvePoint(side, 0.9 * end), getCurvePoint(side, end));
}

export function findCorners(sides: CurvedSide[]): Quad {
  return sides.map((side, index) =>
    intersectLines(getEndTangent(sides[(index + 3) % 4], 1), getEndTangent(side, -1)),
  ) as Quad;
}

/** The side's outward offsets, in units, from the chord between its corners. */
export function measureBow(side: CurvedSide, from: Point, to: Point): number[] {
  const chord = joinPoints(from, to);
  const start = convertToStrip(side.strip, from).x;
  const end = convertToStrip(side.strip, to).x;
  const lastIndex = BOW_SAMPLE_COUNT - 1;
  const bow = Array.from({ length: BOW_SAMPLE_COUNT }, (_, index) =>
    index === 0 || index === lastIndex
      ? 0
      : getOffset(chord, getCurvePoint(side, start + ((end - start) * index) / lastIndex)),
  );
  return bow.some((offset) => Math.abs(offset) > MIN_BOW) ? bow : bow.fill(0);
}
