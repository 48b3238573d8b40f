import { type Box, expandBox, mergeBoxes } from "@/vision/box";
import { summarizeBox } from "@/vision/grayImage";
import { getBytePercentile } from "@/vision/math";
import type { PageOverview } from "@/vision/pageOverview";
import type { GrayImage, Size } from "@/vision/types";

export const CLIPPED_LEVEL = 251;
/** In cells: 9 mm, the height of one handwritten line. */
const BLOCK_SIZE = 3;
const MIN_BLANK_BLOCK_COUNT = 4;
/** Sunlight or a lamp on one side of the page reaches its border. A reflection is a spot. */
const MAX_BORDER_SHARE = 0.15;
/** The light falls steeply around a reflection, and gently around overexposed paper. */
const MAX_SURROUNDING_LEVEL = 241;
/** Of 255: the ink coverage that shows that the spot lies among writing. */
const MIN_SURROUNDING_COVERAGE = 1;

function findClippedBlocks({ illumination, ink }: PageOverview): Box[] {
  const blocks: Box[] = [];
  for (let top = 0; top + BLOCK_SIZE <= ink.height; top += BLOCK_SIZE) {
    for (let left = 0; left + BLOCK_SIZE <= ink.width; left += BLOCK_SIZE) {
      if (illumination.data[top * illumination.width + left] < CLIPPED_LEVEL) continue;
      const block = { left, top, right: left + BLOCK_SIZE, bottom: top + BLOCK_SIZE };
      if (summarizeBox(illumination, block).minimum >= CLIPPED_LEVEL) blocks.push(block);
    }
  }
  return blocks;
}

/** The share of the page's perimeter that `blocks` touch. */
function measureBorderShare(blocks: Box[], { width, height }: Size): number {
  const borderBlocks = blocks.filter(
    ({ left, top, right, bottom }) =>
      Math.min(left, top, width - right, height - bottom) < BLOCK_SIZE,
  );
  return (borderBlocks.length * BLOCK_SIZE) / (2 * (width + height));
}

/** The mean of `image` within `blocks`, and around them. */
function compareWithSurroundings(image: GrayImage, blocks: Box[]) {
  const bounds = blocks.reduce(mergeBoxes);
  const total = summarizeBox(image, expandBox(bounds, 2 * BLOCK_SIZE));
  const sum = blocks.reduce((partialSum, block) => partialSum + summarizeBox(image, block).sum, 0);
  const count = blocks.length * BLOCK_SIZE ** 2;
  return { within: sum / count, around: (total.sum - sum) / (total.count - count) };
}

/** Whether a reflection has erased part of the writing. */
export function detectGlare(overview: PageOverview): boolean {
  const { illumination, ink } = overview;
  const blocks = findClippedBlocks(overview);
  const blankBlocks = blocks.filter(
    (block) => summarizeBox(ink, block).maximum <= 255 - CLIPPED_LEVEL,
  );
  if (blankBlocks.length < MIN_BLANK_BLOCK_COUNT) return false;
  if (measureBorderShare(blocks, ink) > MAX_BORDER_SHARE) return false;
  if (compareWithSurroundings(illumination, blocks).around > MAX_SURROUNDING_LEVEL) return false;

  const { within, around } = compareWithSurroundings(ink, blocks);
  const noiseCoverage = getBytePercentile(ink.data, 0.25);
  return around - noiseCoverage >= MIN_SURROUNDING_COVERAGE && within < 0.7 * around;
}
