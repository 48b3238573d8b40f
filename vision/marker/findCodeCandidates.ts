import { type Box, expandBox } from "@/vision/box";
import { filterRows, summarizeBox } from "@/vision/grayImage";
import { clamp } from "@/vision/math";
import { CELL_SIZE, type PageOverview } from "@/vision/pageOverview";
import type { GrayImage } from "@/vision/types";

/**
 * Half of a code is ink, so this admits a code 16% darker than the paper. A fainter one may be the
 * next sheet's code showing through.
 */
const MIN_CODE_COVERAGE = 0.08;
const MAX_CODE_COVERAGE = 0.72;
const MIN_SCORE = 0.22;
/** Of 255. */
const MIN_CELL_COVERAGE = 9;
/** A box grows while the next row or column has this share of its coverage. */
const GROWTH_SHARE = 0.5;
const STRICT_GROWTH_SHARE = 0.72;
/** In cells. The upper bound is a 60 mm code. */
const MIN_SIDE = 4;
const MAX_SIDE = 21;

/** A part of the page that may hold a QR code. */
export interface CodeCandidate {
  /** In cells of the ink grid. */
  box: Box;
  /** The mean ink coverage, from 0 to 1. */
  coverage: number;
  /** From 0 to 1. */
  score: number;
}

/** Returns the cells at the centre of a fully inked 3×3 block, the darkest first. */
function findSeedCells(ink: GrayImage): number[] {
  const erodeRows = (image: GrayImage) => filterRows(image, "minimum", [-1, 1], image.width);
  const { data } = erodeRows(erodeRows(ink));
  const seeds: number[] = [];
  for (let index = 0, count = data.length; index < count; index++) {
    if (data[index] >= MIN_CELL_COVERAGE) seeds.push(index);
  }
  return seeds.sort((a, b) => data[b] - data[a] || a - b);
}

function isOversized({ left, top, right, bottom }: Box): boolean {
  return Math.max(right - left, bottom - top) > MAX_SIDE;
}

function growBox(ink: GrayImage, x: number, y: number, growthShare: number): Box {
  const box = { left: x - 1, top: y - 1, right: x + 2, bottom: y + 2 };
  const minCoverage = growthShare * summarizeBox(ink, box).mean;
  const isInked = (left: number, top: number, right: number, bottom: number) =>
    summarizeBox(ink, { left, top, right, bottom }).mean >= minCoverage;

  let previousArea = 0;
  for (;;) {
    const area = (box.right - box.left) * (box.bottom - box.top);
    if (area === previousArea || isOversized(box)) return box;
    previousArea = area;
    if (isInked(box.left - 1, box.top, box.left, box.bottom)) box.left--;
    if (isInked(box.left, box.top - 1, box.right, box.top)) box.top--;
    if (isInked(box.right, box.top, box.right + 1, box.bottom)) box.right++;
    if (isInked(box.left, box.bottom, box.right, box.bottom + 1)) box.bottom++;
  }
}

/** From 0 for lines of text, which have blank pixel rows between them, to 1 for a code. */
function measureRowEvenness({ pixels, illumination }: PageOverview, box: Box): number {
  const paperLevel = summarizeBox(illumination, box).mean;
  const [left, right] = [box.left * CELL_SIZE, box.right * CELL_SIZE];
  const rowInks: number[] = [];
  for (let top = box.top * CELL_SIZE; top < box.bottom * CELL_SIZE; top++) {
    rowInks.push(paperLevel - summarizeBox(pixels, { left, top, right, bottom: top + 1 }).mean);
  }
  rowInks.sort((a, b) => a - b);
  const lowerQuartile = rowInks[Math.floor(rowInks.length / 4)];
  const upperQuartile = rowInks[Math.floor((3 * rowInks.length) / 4)];
  return clamp((lowerQuartile / Math.max(1, upperQuartile) - 0.3) / 0.3, 0, 1);
}

/** The score ignores how dark the box is, so that a faded code outranks bold handwriting. */
function createCandidate(overview: PageOverview, box: Box): CodeCandidate {
  const { ink } = overview;
  const shortSide = Math.min(box.right - box.left, box.bottom - box.top);
  const longSide = Math.max(box.right - box.left, box.bottom - box.top);
  const { mean } = summarizeBox(ink, box);
  const core = summarizeBox(ink, expandBox(box, -1));
  // The first ring of cells straddles the code's edge. The second is its quiet zone.
  const inner = summarizeBox(ink, expandBox(box, 1));
  const outer = summarizeBox(ink, expandBox(box, 2));
  const ringMean = (outer.sum - inner.sum) / Math.max(1, outer.count - inner.count);

  const squareness = Math.min(1, (shortSide + 1) / longSide);
  const isolation = Math.max(0, 1 - ringMean / mean);
  const evenness = Math.min(1, 0.6 + core.minimum / core.mean);
  const sizeFit = Math.min(1, (shortSide - 1) / MIN_SIDE);
  const coverage = core.mean / 255;
  const shapeScore = squareness * isolation * evenness * sizeFit;
  const isPlausible =
    coverage >= MIN_CODE_COVERAGE && coverage <= MAX_CODE_COVERAGE && shapeScore >= MIN_SCORE;
  return { box, coverage, score: isPlausible ? shapeScore * measureRowEvenness(overview, box) : 0 };
}

/**
 * On the ink grid a QR code is an evenly gray square on blank paper, whereas writing has gaps
 * between its words and lines. Returns such squares, the most likely first.
 */
export function findCodeCandidates(overview: PageOverview): CodeCandidate[] {
  const { ink } = overview;
  const { width, height } = ink;
  const isClaimed = new Uint8Array(width * height);
  const candidates: CodeCandidate[] = [];
  for (const seed of findSeedCells(ink)) {
    if (isClaimed[seed]) continue;
    const [seedX, seedY] = [seed % width, Math.floor(seed / width)];
    const box = growBox(ink, seedX, seedY, GROWTH_SHARE);
    for (let y = Math.max(0, box.top); y < Math.min(height, box.bottom); y++) {
      isClaimed.fill(1, y * width + Math.max(0, box.left), y * width + Math.min(width, box.right));
    }
    // A box that spread into dense print may have started in a code that is only a little darker.
    const codeBox = isOversized(box) ? growBox(ink, seedX, seedY, STRICT_GROWTH_SHARE) : box;
    const seedBox = { left: seedX, top: seedY, right: seedX + 1, bottom: seedY + 1 };
    candidates.push(
      createCandidate(overview, isOversized(codeBox) ? expandBox(seedBox, MIN_SIDE) : codeBox),
    );
  }
  return candidates.filter(({ score }) => score >= MIN_SCORE).sort((a, b) => b.score - a.score);
}
