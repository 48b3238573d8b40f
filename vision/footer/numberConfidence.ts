import { TOKENS } from "./classes";
import { computeLabelProbability } from "./ctc";
import { parseFooter } from "./parseFooter";
import { type LineReading, spellLabels } from "./recognizeLine";

const DIGIT_LABELS = [..."0123456789"].map((digit) => TOKENS.indexOf(digit));
/** A digit that no frame rates above this cannot compete, so it is not tried. */
const NEGLIGIBLE_PROBABILITY = 0.0005;

/**
 * Returns the probability of `reading` relative to every valid footer that differs from it by one
 * replaced, missing or extra digit. Doubt that could not change the page number does not count.
 */
export function computeNumberConfidence({
  frames,
  labels,
  text,
  textProbability,
}: LineReading): number {
  const digits = DIGIT_LABELS.filter((digit) =>
    frames.some((probabilities) => probabilities[digit] > NEGLIGIBLE_PROBABILITY),
  );
  const footer = parseFooter(text);
  const seenTexts = new Set<string>();
  let totalProbability = textProbability;
  for (const alternative of listDigitEdits(labels, digits)) {
    const alternativeText = spellLabels(alternative);
    const rival = parseFooter(alternativeText);
    if (!rival || seenTexts.has(alternativeText)) continue;
    if (rival.pageNo === footer?.pageNo && rival.pageCount === footer.pageCount) continue;
    seenTexts.add(alternativeText);
    totalProbability += computeLabelProbability(frames, alternative);
  }
  return textProbability / totalProbability;
}

function listDigitEdits(labels: number[], digits: number[]): number[][] {
  const edits: number[][] = [];
  for (let index = 0; index <= labels.length; index++) {
    const before = labels.slice(0, index);
    for (const digit of digits) edits.push(before.concat(digit, labels.slice(index)));
    if (!DIGIT_LABELS.includes(labels[index])) continue;
    const after = labels.slice(index + 1);
    edits.push(before.concat(after));
    for (const digit of digits) edits.push(before.concat(digit, after));
  }
  return edits;
}
