import { type Box, getHeight, getWidth, mergeBoxes } from "@/vision/box";
import type { GrayImage } from "@/vision/types";

import type { PageView } from "./pageView";

export interface RegionLayout {
  /** Runs of words on one baseline. A gap wider than a word space starts a new line. */
  lines: Box[];
  /** Ink that is too tall or too flat to be a line, such as a border, a code or a fingertip. */
  graphics: Box[];
}

export interface ScanOptions {
  pixelsPerMm: number;
  maxWordGapMm: number;
}

/** A row of ink pixels from `left` up to `right`, as a node of a union-find forest. */
interface Run {
  left: number;
  right: number;
  parent: Run | null;
  /** The component's bounds in pixels. Current only for a root. */
  bounds: Box;
}

/** Ink is below this fraction of the paper's level, less a margin for sensor noise. */
const INK_RATIO = 0.925;
const NOISE_LEVELS = 4;
const PAPER_DECAY_PER_PIXEL = 0.988;
const MAX_RUN_GAP_PX = 2;
const MAX_SPECK_SIZE_MM = 1;
const MIN_LINE_HEIGHT_MM = 1.5;
const MAX_LINE_HEIGHT_MM = 9;

/** Finds the lines of text in `region`, at a resolution at which words are only smudges. */
export function findTextLines(
  view: PageView,
  region: Box,
  { pixelsPerMm, maxWordGapMm }: ScanOptions,
): RegionLayout {
  const image = view.renderBox(region, pixelsPerMm);
  const [scaleX, scaleY] = [getWidth(region) / image.width, getHeight(region) / image.height];
  const components = findInkComponents(image).map(({ left, top, right, bottom }) => ({
    left: region.left + left * scaleX,
    top: region.top + top * scaleY,
    right: region.left + right * scaleX,
    bottom: region.top + bottom * scaleY,
  }));

  const lines = groupWords(components.filter(hasLineHeight), maxWordGapMm);
  const graphics: Box[] = [];
  for (const box of components) {
    if (hasLineHeight(box) || attachDash(lines, box, maxWordGapMm)) continue;
    if (Math.round(Math.max(getWidth(box), getHeight(box))) > MAX_SPECK_SIZE_MM) graphics.push(box);
  }
  return { lines, graphics };
}

function hasLineHeight(box: Box): boolean {
  return getHeight(box) >= MIN_LINE_HEIGHT_MM && getHeight(box) <= MAX_LINE_HEIGHT_MM;
}

function groupWords(words: Box[], maxWordGapMm: number): Box[] {
  const lines: Box[] = [];
  for (const word of words.sort((first, second) => first.left - second.left)) {
    const index = lines.findIndex(
      (line) =>
        word.left - line.right <= maxWordGapMm &&
        Math.min(line.bottom, word.bottom) - Math.max(line.top, word.top) >=
          Math.min(getHeight(line), getHeight(word)) / 2,
    );
    if (index === -1) lines.push(word);
    else lines[index] = mergeBoxes(lines[index], word);
  }
  return lines;
}

/** Extends the line that `mark` is beside, or joins the two that it is between. */
function attachDash(lines: Box[], mark: Box, maxWordGapMm: number): boolean {
  const middle = (mark.top + mark.bottom) / 2;
  if (getHeight(mark) >= MIN_LINE_HEIGHT_MM || getWidth(mark) > 2 * maxWordGapMm) return false;
  const [first, ...others] = lines.filter(
    (line) =>
      middle > line.top &&
      middle < line.bottom &&
      Math.max(mark.left - line.right, line.left - mark.right) <= maxWordGapMm,
  );
  if (!first) return false;
  lines[lines.indexOf(first)] = [mark, ...others].reduce(mergeBoxes, first);
  for (const line of others) lines.splice(lines.indexOf(line), 1);
  return true;
}

function findInkComponents(image: GrayImage): Box[] {
  const allRuns: Run[] = [];
  let previousRuns: Run[] = [];
  for (let y = 0; y < image.height; y++) {
    const runs = findInkRuns(image, y);
    for (const run of runs) {
      for (let index = 0; index < previousRuns.length; index++) {
        const above = previousRuns[index];
        if (above.left > run.right) break;
        if (above.right >= run.left) uniteRuns(above, run);
      }
      allRuns.push(run);
    }
    previousRuns = runs;
  }
  return allRuns.filter((run) => run.parent === null).map((run) => run.bounds);
}

/** Returns the columns of row `y` that have brighter paper on their right, from right to left. */
function findDarkColumns({ data, width }: GrayImage, y: number): number[] {
  const rowOffset = y * width;
  const columns: number[] = [];
  let paper = 0;
  for (let x = width - 1, count = 0; x >= 0; x--) {
    const level = data[rowOffset + x];
    paper *= PAPER_DECAY_PER_PIXEL;
    if (level > paper) paper = level;
    else if (level + NOISE_LEVELS < paper * INK_RATIO) columns[count++] = x;
  }
  return columns;
}

/**
 * A pixel is ink if there is brighter paper on both its left and its right. Shadow edges,
 * horizontal rules and the desk beyond the page all fail that test.
 */
function findInkRuns(image: GrayImage, y: number): Run[] {
  const { data, width } = image;
  const rowOffset = y * width;
  const runs: Run[] = [];
  let run: Run | null = null;
  let paper = 0;
  let level = 0;
  let offset = rowOffset;
  const darkColumns = findDarkColumns(image, y);
  for (let index = darkColumns.length - 1; index >= 0; index--) {
    const x = darkColumns[index];
    for (const end = rowOffset + x; offset <= end; offset++) {
      level = data[offset];
      paper *= PAPER_DECAY_PER_PIXEL;
      if (level > paper) paper = level;
    }
    if (level + NOISE_LEVELS >= paper * INK_RATIO) continue;

    if (run === null || x - run.right > MAX_RUN_GAP_PX) {
      run = {
        left: x,
        right: x,
        parent: null,
        bounds: { left: x, top: y, right: x, bottom: y + 1 },
      };
      runs.push(run);
    }
    run.right = run.bounds.right = x + 1;
  }
  return runs;
}

function uniteRuns(first: Run, second: Run): void {
  const firstRoot = findRoot(first);
  const secondRoot = findRoot(second);
  if (firstRoot === secondRoot) return;
  secondRoot.parent = firstRoot;
  firstRoot.bounds = mergeBoxes(firstRoot.bounds, secondRoot.bounds);
}

function findRoot(run: Run): Run {
  let root = run;
  while (root.parent) root = root.parent;
  return root;
}
