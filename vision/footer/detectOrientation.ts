import { type Box, getHeight, getWidth } from "@/vision/box";

import { findTextLines } from "./findTextLines";
import type { PageView } from "./pageView";
import { classifyLine, cropLine } from "./recognizeLine";

/** The word gap is under the gap between lines, so that sideways text rarely forms a line. */
const SCAN_OPTIONS = { pixelsPerMm: 1.6, maxWordGapMm: 3.2 };
const EDGE_INSET_MM = 6;
const STRIP_COUNT = 5;
const MAX_LINES_PER_STRIP = 3;
const MAX_LINE_COUNT = 7;
const MIN_LINE_HEIGHT_MM = 1.8;
/** Widths in multiples of a line's height. */
const MIN_LINE_ASPECT = 4;
const SAMPLE_ASPECT = 4;

/** Bounds one line's log-odds to about ±4, so that no single line decides. */
const PROBABILITY_FLOOR = 0.02;
const DECISIVE_LOG_ODDS = 6;
/** Enough to confirm the prior on a page with little text, but not to overrule it. */
const SUFFICIENT_LOG_ODDS = 3;
/** The model has seen handwriting fonts only, so it is trusted less on handwriting. */
const HANDWRITING_WEIGHT = 0.15;
/** Suppresses hesitant answers, which pictures and illegible text produce. */
const SHARPENING_EXPONENT = 8;

/**
 * Judges from the page's text whether `view` is upright. `priorLogOdds` is positive if other
 * evidence says that it is. Returns null if unsure, or if the text is sideways.
 */
export function detectOrientation(
  view: PageView,
  priorLogOdds: number,
): "upright" | "inverted" | null {
  if (priorLogOdds >= DECISIVE_LOG_ODDS) return "upright";
  let logOdds = priorLogOdds;
  let lineCount = 0;
  // Most pages are decided by their first strip, which saves scanning the others.
  for (let stripIndex = 0; stripIndex < STRIP_COUNT && lineCount < MAX_LINE_COUNT; stripIndex++) {
    for (const line of findSampleLines(view, stripIndex)) {
      logOdds += getUprightLogOdds(view, line);
      lineCount++;
      if (Math.abs(logOdds) >= DECISIVE_LOG_ODDS) return logOdds > 0 ? "upright" : "inverted";
    }
  }
  if (logOdds * Math.sign(priorLogOdds) < SUFFICIENT_LOG_ODDS) return null;
  return logOdds > 0 ? "upright" : "inverted";
}

/** Returns the start of the strip's smallest lines, because print is smaller than handwriting. */
function findSampleLines(view: PageView, stripIndex: number): Box[] {
  const stripHeight = (view.heightMm - 2 * EDGE_INSET_MM) / STRIP_COUNT;
  const top = EDGE_INSET_MM + stripIndex * stripHeight;
  const strip = {
    left: EDGE_INSET_MM,
    top,
    right: view.widthMm - EDGE_INSET_MM,
    bottom: top + stripHeight,
  };
  return findTextLines(view, strip, SCAN_OPTIONS)
    .lines.filter(
      (line) =>
        getHeight(line) >= MIN_LINE_HEIGHT_MM &&
        getWidth(line) >= MIN_LINE_ASPECT * getHeight(line),
    )
    .filter((line) => line.top > strip.top && line.bottom < strip.bottom - 0.1)
    .sort((first, second) => getHeight(first) - getHeight(second))
    .slice(0, MAX_LINES_PER_STRIP)
    .map((line) => ({
      ...line,
      right: Math.min(line.right, line.left + SAMPLE_ASPECT * getHeight(line)),
    }));
}

function getUprightLogOdds(view: PageView, line: Box): number {
  const styles = classifyLine(cropLine(view, line));
  if (!styles) return 0;
  return Math.log(
    weighEvidence(styles.print, styles.handwriting) /
      weighEvidence(styles.invertedPrint, styles.invertedHandwriting),
  );
}

function weighEvidence(printProbability: number, handwritingProbability: number): number {
  return (
    PROBABILITY_FLOOR +
    printProbability ** SHARPENING_EXPONENT +
    HANDWRITING_WEIGHT * handwritingProbability ** SHARPENING_EXPONENT
  );
}
