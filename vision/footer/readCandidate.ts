import { type Box, doBoxesOverlap, expandBox, getHeight, getWidth } from "@/vision/box";

import { TOKENS } from "./classes";
import type { RegionLayout } from "./findTextLines";
import {
  getCenterOffset,
  hasCoveredEnd,
  hasInkBeyondEnd,
  isPageNumberPosition,
} from "./footerLayout";
import { CROP_PADDING } from "./normalizeLine";
import { computeNumberConfidence } from "./numberConfidence";
import type { PageView } from "./pageView";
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
const LABEL_WIDTH_IN_DIGITS = 3.7;

const MIN_NUMBER_CONFIDENCE = 0.98;
const MIN_CONFIRMABLE_CONFIDENCE = 0.9;
/** Nothing else resembles "Page 4 of 12", but "Page 4" could be "Paper 4" and "58" could be "5B". */
const MIN_TEXT_PROBABILITY = {
  labelledWithCount: 0.25,
  labelled: 0.75,
  punctuated: 0.75,
  bare: 0.9,
};
/** Per digit and for the label, in line heights. A narrower "p. 4" is a code such as "P4". */
const MIN_LABELLED_ASPECT = { label: 0.9, digit: 0.5 };

const MIN_CANDIDATE_TEXT_PROBABILITY = 0.15;
const MIN_CANDIDATE_PRINT_PROBABILITY = 0.3;
const MIN_OFF_CENTER_PRINT_PROBABILITY = 0.6;
/** Handwriting is rarely centred this exactly, so there the style needs less proof. */
const EXACT_CENTER_OFFSET_MM = 2;
const REVERSIBLE_TEXT_PATTERN = /^[-/01689]+$/;

export function readCandidate(view: PageView, layout: RegionLayout, line: Box): Candidate | null {
  const isTooShortForLabel = !hasRoomForLabel(line, 1);
  if (isTooShortForLabel && !isPageNumberPosition(view, layout, line, false)) return null;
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
  if (reading.textProbability < MIN_CANDIDATE_TEXT_PROBABILITY) return null;
  if (!isLabelled && !isPageNumberPosition(view, layout, line, isBare)) return null;

  if (isLabelled && !hasRoomForLabel(line, String(parsed.pageNo).length)) return null;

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
      !hasInkBeyondEnd(view, line) &&
      isReadingCertain(view, tail, reading, parsed),
    uprightEvidence: isReversible ? "weak" : irreversibleEvidence,
  };
}

function isReadingCertain(
  view: PageView,
  line: Box,
  reading: LineReading,
  { form, pageCount }: ParsedFooter,
): boolean {
  const minTextProbability =
    MIN_TEXT_PROBABILITY[form === "labelled" && pageCount !== null ? "labelledWithCount" : form];
  if (reading.textProbability < minTextProbability) return false;

  const confidence = computeNumberConfidence(reading);
  const numberText = /^page(\|?\d.*)$/.exec(reading.text)?.[1];
  if (!numberText) return confidence >= MIN_NUMBER_CONFIDENCE;
  // The descender in "Page" shrinks the digits until a 3 can pass for a 5 or an 8.
  if (confidence >= MIN_NUMBER_CONFIDENCE && !/[58]/.test(numberText)) return true;
  return confidence >= MIN_CONFIRMABLE_CONFIDENCE && areDigitsConfirmed(view, line, numberText);
}

/** Reads the line again without its label, which shows the digits at full height. */
function areDigitsConfirmed(view: PageView, line: Box, numberText: string): boolean {
  const spaceWidths = numberText.includes("of") ? 1.1 : 0.5;
  const labelFraction =
    LABEL_WIDTH_IN_DIGITS / (LABEL_WIDTH_IN_DIGITS + spaceWidths + numberText.length);
  const left = line.left + labelFraction * getWidth(line) + CROP_PADDING.x * getHeight(line);
  const reading = recognizeLine(cropLine(view, { ...line, left }));
  const getDigits = (value: string) => value.replace(/\D/g, "");
  const isThreeOrFiveAmbiguous = (probabilities: number[]) =>
    Math.min(probabilities[TOKENS.indexOf("3")], probabilities[TOKENS.indexOf("5")]) >
    1 - MIN_NUMBER_CONFIDENCE;
  return (
    reading !== null &&
    getDigits(reading.text).endsWith(getDigits(numberText)) &&
    !reading.frames.some(isThreeOrFiveAmbiguous)
  );
}

export function hasRoomForLabel(line: Box, digitCount: number): boolean {
  return (
    getWidth(line) >=
    (MIN_LABELLED_ASPECT.label + digitCount * MIN_LABELLED_ASPECT.digit) * getHeight(line)
  );
}

function endsWithDigit(view: PageView, line: Box): boolean {
  const reading = recognizeLine(cropLine(view, getLineEnd(line, SCREENING_ASPECT)));
  return (
    reading !== null &&
    /\d$/.test(reading.text) &&
    reading.styles.print >= MIN_CANDIDATE_PRINT_PROBABILITY
  );
}

function getLineEnd(line: Box, maxAspect: number): Box {
  return { ...line, left: Math.max(line.left, line.right - maxAspect * getHeight(line)) };
}
