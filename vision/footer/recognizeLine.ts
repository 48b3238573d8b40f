import type { GrayImage } from "@/vision/types";

import { BLANK_INDEX, TOKENS, LINE_STYLES, type LineStyle } from "./classes";
import { computeLabelProbability, decodeBestPath } from "./ctc";
import layers from "./model.json";
import { applyLayer, getTokenProbabilities, getStyleProbabilities, type Sequence } from "./network";
import { CROP_HEIGHT, CROP_PADDING, normalizeLine } from "./normalizeLine";
import { type Box, expandBox, getHeight, type PageView } from "./pageView";

export type StyleProbabilities = Record<LineStyle, number>;

export interface LineReading {
  /** Spelled in `TOKENS`, so "Page 4 of 12" is "page4of12" and "[4]" is "x4x". */
  text: string;
  textProbability: number;
  /** The probability that the digits in `text` are right, whatever stands between them. */
  digitProbability: number;
  styles: StyleProbabilities;
}

const LAST_DIGIT_INDEX = TOKENS.indexOf("9");

export function cropLine(view: PageView, line: Box, horizontalStretch = 1): GrayImage {
  const height = getHeight(line);
  const box = expandBox(line, height * CROP_PADDING.x, height * CROP_PADDING.y);
  return view.renderBox(box, CROP_HEIGHT / getHeight(box), horizontalStretch);
}

/** Returns null if the crop holds no line of ink. */
export function recognizeLine(crop: GrayImage): LineReading | null {
  const output = runModel(crop);
  if (!output) return null;
  const frames = getTokenProbabilities(output);
  const labels = decodeBestPath(frames);
  return {
    text: labels.map((label) => TOKENS[label]).join(""),
    textProbability: computeLabelProbability(frames, labels),
    digitProbability: computeLabelProbability(
      frames.map(mergeNonDigitsIntoBlank),
      labels.filter((label) => label <= LAST_DIGIT_INDEX),
    ),
    styles: getStyles(output),
  };
}

/** Like `recognizeLine`, without the cost of decoding the text. */
export function classifyLine(crop: GrayImage): StyleProbabilities | null {
  const output = runModel(crop);
  return output && getStyles(output);
}

function runModel(crop: GrayImage): Sequence | null {
  const input = normalizeLine(crop);
  return input && layers.reduce(applyLayer, input);
}

function getStyles(output: Sequence): StyleProbabilities {
  const probabilities = getStyleProbabilities(output);
  return Object.fromEntries(
    LINE_STYLES.map((style, index) => [style, probabilities[index]]),
  ) as StyleProbabilities;
}

function mergeNonDigitsIntoBlank(probabilities: number[]): number[] {
  const merged = probabilities.slice(0, LAST_DIGIT_INDEX + 1);
  for (let index = merged.length; index < probabilities.length; index++)
    merged[BLANK_INDEX] += probabilities[index];
  return merged;
}
