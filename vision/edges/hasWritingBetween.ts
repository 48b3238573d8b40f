import { evaluatePolynomial, type Polynomial } from "./polynomial";
import { interpolateGreen, type Raster } from "./raster";
import { convertFromStrip, type SideStrip, spreadStations } from "./sideStrip";
import { getMedian, getQuantile } from "./statistics";

const STATIONS = spreadStations(24);
const STROKE_SAMPLE_SPACING = 0.3;
const MIN_STROKE_CONTRAST = 0.05;
const MIN_WRITING_STROKE_COUNT = 4;

/** The green levels along `curve`, moved outwards by `offset`, from `startX` to `endX`. */
function sampleAlong(
  detail: Raster,
  strip: SideStrip,
  curve: Polynomial,
  offset: number,
  startX: number,
  endX: number,
): number[] {
  const from = convertFromStrip(strip, startX, evaluatePolynomial(curve, startX) + offset);
  const to = convertFromStrip(strip, endX, evaluatePolynomial(curve, endX) + offset);
  const count = Math.ceil(((endX - startX) * strip.halfLength) / STROKE_SAMPLE_SPACING);
  const levels: number[] = [];
  for (let index = -2; index < count + 2; index++) {
    const fraction = index / count;
    levels.push(
      interpolateGreen(
        detail,
        from.x + fraction * (to.x - from.x),
        from.y + fraction * (to.y - from.y),
      ),
    );
  }
  return levels;
}

/** Counts narrow dark dips between pixels as bright as the paper. */
function countStrokes(levels: number[], paperLevel: number, minDepth: number): number {
  let count = 0;
  for (let index = 2; index < levels.length - 2; index++) {
    const shoulder = Math.min(levels[index - 2], levels[index + 2]);
    if (shoulder > 0.88 * paperLevel && shoulder - levels[index] > minDepth) {
      count++;
      index += 2;
    }
  }
  return count;
}

/** Whether pen or pencil strokes lie on paper between two curves of a strip. */
export function hasWritingBetween(
  detail: Raster,
  strip: SideStrip,
  inner: Polynomial,
  outer: Polynomial,
): boolean {
  const halfSpacing = 1 / STATIONS.length;
  let strokeCount = 0;
  // The edges of lower sheets cross the band at its two ends.
  for (const x of STATIONS.slice(1, -1)) {
    const sampleAt = (offset: number) =>
      sampleAlong(detail, strip, inner, offset, x - halfSpacing, x + halfSpacing);
    const paperLevels = sampleAt(-1);
    const paperLevel = getMedian(paperLevels);
    const noise = getQuantile(paperLevels, 0.84) - paperLevel;
    const minDepth = MIN_STROKE_CONTRAST * paperLevel + 3 * noise;
    const bandWidth = evaluatePolynomial(outer, x) - evaluatePolynomial(inner, x);
    for (let offset = 0.9; offset < bandWidth - 0.7; offset += 0.7) {
      strokeCount += countStrokes(sampleAt(offset), paperLevel, minDepth);
    }
    if (strokeCount >= MIN_WRITING_STROKE_COUNT) return true;
  }
  return false;
}
