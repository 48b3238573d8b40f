import { type Box, padBox, summarizeBox } from "@/vision/grayImage";
import { getBytePercentile } from "@/vision/math";
import type { PageOverview } from "@/vision/pageOverview";

export const CLIPPED_LEVEL = 251;
/** If most of the paper is brighter than this, the photo is high-key rather than glaring. */
const MAX_PAPER_LEVEL = 244;
/** In cells: 9 mm, the height of one handwritten line. */
const BLOCK_SIZE = 3;
const MIN_BLOCK_COUNT = 4;
/** Sunlight or a lamp on one side of the page reaches its border. A reflection is a spot. */
const MAX_BORDER_BLOCK_SHARE = 0.1;
/** Of 255: the mean ink coverage around a spot that shows it lies among writing. */
const MIN_SURROUNDING_COVERAGE = 1;
const SURROUNDING_CELL_COUNT = 6;

/** Returns the blocks in which the sensor clipped and no mark survives. */
function findBlownOutBlocks({ illumination, ink }: PageOverview): Box[] {
  const blocks: Box[] = [];
  for (let top = 0; top + BLOCK_SIZE <= ink.height; top += BLOCK_SIZE) {
    for (let left = 0; left + BLOCK_SIZE <= ink.width; left += BLOCK_SIZE) {
      if (illumination.data[top * illumination.width + left] < CLIPPED_LEVEL) continue;
      const block = { left, top, right: left + BLOCK_SIZE, bottom: top + BLOCK_SIZE };
      const isClipped = summarizeBox(illumination, block).minimum >= CLIPPED_LEVEL;
      if (isClipped && summarizeBox(ink, block).maximum <= 255 - CLIPPED_LEVEL) blocks.push(block);
    }
  }
  return blocks;
}

/** Whether a reflection has erased part of the writing. */
export function detectGlare(overview: PageOverview): boolean {
  const { illumination, ink } = overview;
  const blocks = findBlownOutBlocks(overview);
  if (blocks.length < MIN_BLOCK_COUNT) return false;
  if (getBytePercentile(illumination.data, 0.5) > MAX_PAPER_LEVEL) return false;

  const borderBlocks = blocks
    .map((block) => padBox(block, BLOCK_SIZE))
    .filter(
      ({ left, top, right, bottom }) =>
        left <= 0 || top <= 0 || right >= ink.width || bottom >= ink.height,
    );
  const perimeterBlockCount = (4 * (ink.width + ink.height)) / BLOCK_SIZE;
  if (borderBlocks.length > MAX_BORDER_BLOCK_SHARE * perimeterBlockCount) return false;

  const blankCoverage = getBytePercentile(ink.data, 0.25);
  const blocksInWriting = blocks.filter((block) => {
    const { mean } = summarizeBox(ink, padBox(block, SURROUNDING_CELL_COUNT));
    return mean - blankCoverage >= MIN_SURROUNDING_COVERAGE;
  });
  return blocksInWriting.length >= MIN_BLOCK_COUNT;
}
