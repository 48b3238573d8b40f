import { type Box, expandBox, getHeight } from "@/vision/box";
import type { GrayImage } from "@/vision/types";

import { TOKENS, LINE_STYLES, type LineStyle } from "./classes";
import { computeLabelProbability, decodeBestPath } from "./ctc";
import model from "./model.json";
import {
  applyLayer,
  getTokenProbabilities,
  getStyleProbabilities,
  packLayer,
  type Sequence,
} from "./network";
import { CROP_HEIGHT, CROP_PADDING, normalizeLine } from "./normalizeLine";
import type { PageView } from "./pageView";

const LAYERS = model.map(packLayer);

export type StyleProbabilities = Record<LineStyle, number>;

export interface LineReading {
  /** Spelled in `TOKENS`, so "Page 4 of 12" is "page4of12" and "[4]" is "x4x". */
  text: string;
  textProbability: number;
  labels: number[];
  /** One distribution over `TOKENS` for each frame. */
  frames: number[][];
  styles: StyleProbabilities;
}

export function cropLine(view: PageView, line: Box): GrayImage {
  const height = getHeight(line);
  const box = expandBox(line, height * CROP_PADDING.x, height * CROP_PADDING.y);
  return view.renderBox(box, CROP_HEIGHT / getHeight(box));
}

/** Returns null if the crop holds no whole line of ink. */
export function recognizeLine(crop: GrayImage): LineReading | null {
  const output = runModel(crop);
  if (!output) return null;
  const frames = getTokenProbabilities(output);
  const labels = decodeBestPath(frames);
  return {
    text: spellLabels(labels),
    textProbability: computeLabelProbability(frames, labels),
    labels,
    frames,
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
  return input && !input.isClipped ? LAYERS.reduce<Sequence>(applyLayer, input) : null;
}

function getStyles(output: Sequence): StyleProbabilities {
  const probabilities = getStyleProbabilities(output);
  return Object.fromEntries(
    LINE_STYLES.map((style, index) => [style, probabilities[index]]),
  ) as StyleProbabilities;
}

export function spellLabels(labels: number[]): string {
  return labels.map((label) => TOKENS[label]).join("");
}
