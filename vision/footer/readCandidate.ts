import type { RegionLayout } from "./findTextLines";
import { getCenterOffset, hasCoveredEnd, isPageNumberPosition } from "./footerLayout";
import {
  type Box,
  doBoxesOverlap,
  expandBox,
  getHeight,
  getWidth,
  type PageView,
} from "./pageView";
import { type ParsedFooter, parseFooter } from "./parseFooter";
import { cropLine, type LineReading, recognizeLine } from "./recognizeLine";

/** "weak" means that the same ink could be a number that is upside down, as with 6 and 9. */
export type UprightEvidence = "weak" | "strong" | "conclusive";

/** A line that has the form and position of a page number. */
export interface Candidate extends ParsedFooter {
  isConfident: boolean;
  uprightEvidence: UprightEvidence;
}

/** Widths in multiples of a line's height, to which recognition time is proportional. */
const MAX_READ_ASPECT = 13;
const MAX_UNSCREENED_ASPECT = 7.5;
const SCREENING_ASPECT = 1;

const CERTAIN_PROBABILITY = 0.995;
const MIN_PROBABILITY = 0.7;
const MIN_MEAN_PROBABILITY = 0.9;
const SECOND_READING_STRETCH = 1.17;

const MIN_CANDIDATE_PRINT_PROBABILITY = 0.3;
const MIN_OFF_CENTER_PRINT_PROBABILITY = 0.7;
/** Handwriting is rarely centred this exactly, so there the style needs less proof. */
const EXACT_CENTER_OFFSET_MM = 2;
const REVERSIBLE_TEXT_PATTERN = /^[-/01689]+$/;

export function readCandidate(view: PageView, layout: RegionLayout, line: Box): Candidate | null {
  // A long line can only end in its page number, as in "Biology Paper 2 - Page 4 of 12".
  if (getWidth(line) > MAX_UNSCREENED_ASPECT * getHeight(line) && !endsWithDigit(view, line))
    return null;
  const tail = getLineEnd(line, MAX_READ_ASPECT);
  const reading = recognizeLine(cropLine(view, tail));
  const parsed = reading && parseFooter(reading.text);
  if (!reading || !parsed) return null;

  const isLabelled = parsed.form === "labelled";
  const isBare = parsed.form === "bare";
  const isReversible = REVERSIBLE_TEXT_PATTERN.test(reading.text);
  const printProbability = reading.styles.print + (isReversible ? reading.styles.invertedPrint : 0);
  if (printProbability < MIN_CANDIDATE_PRINT_PROBABILITY) return null;
  if (!isLabelled && !isPageNumberPosition(view, layout, line, isBare)) return null;

  const isPrinted =
    printProbability >= MIN_OFF_CENTER_PRINT_PROBABILITY ||
    getCenterOffset(view, line) <= EXACT_CENTER_OFFSET_MM;
  const touchesGraphic = layout.graphics.some((graphic) =>
    doBoxesOverlap(graphic, expandBox(line, 2, 0)),
  );
  const irreversibleEvidence = isBare ? "strong" : "conclusive";
  return {
    ...parsed,
    isConfident:
      isPrinted &&
      !touchesGraphic &&
      !hasCoveredEnd(view, line) &&
      confirmReading(view, tail, reading, parsed),
    uprightEvidence: isReversible ? "weak" : irreversibleEvidence,
  };
}

/** Accepts a reading that is nearly certain, or that a second one at another width repeats. */
function confirmReading(
  view: PageView,
  line: Box,
  reading: LineReading,
  parsed: ParsedFooter,
): boolean {
  // Nothing else resembles "4 of 12", so only its digits are in doubt. "Page 4" could be "Paper 4".
  const isDistinctive = parsed.form === "labelled" && parsed.pageCount !== null;
  const getProbability = (item: LineReading) =>
    isDistinctive ? item.digitProbability : item.textProbability;
  if (getProbability(reading) >= CERTAIN_PROBABILITY) return true;
  if (getProbability(reading) < MIN_PROBABILITY) return false;

  const secondReading = recognizeLine(cropLine(view, line, SECOND_READING_STRETCH));
  return (
    secondReading?.text === reading.text &&
    (getProbability(reading) + getProbability(secondReading)) / 2 >= MIN_MEAN_PROBABILITY
  );
}

function endsWithDigit(view: PageView, line: Box): boolean {
  const reading = recognizeLine(cropLine(view, getLineEnd(line, SCREENING_ASPECT)));
  return reading !== null && /\d$/.test(reading.text);
}

function getLineEnd(line: Box, maxAspect: number): Box {
  return { ...line, left: Math.max(line.left, line.right - maxAspect * getHeight(line)) };
}
