import { type Box, doBoxesOverlap, expandBox, getHeight } from "@/vision/box";

import type { RegionLayout } from "./findTextLines";
import type { PageView } from "./pageView";

/** Digits of up to 16 pt, with the line finder's rounding. */
const MAX_DIGIT_HEIGHT_MM = 4.6;
const MAX_CENTER_OFFSET_MM = 14;
const MAX_SIDE_DISTANCE_MM = 36;
/** Above this, a number in the side margin is more likely a question number or a mark. */
const MAX_SIDE_ELEVATION_MM = 24;
const CLEARANCE_MM = { x: 14, y: 4.5 };

const END_MARGIN_MM = 2;
const END_PIXELS_PER_MM = 2;
const MIN_PAPER_STEP_RATIO = 0.8;

/** The strip beside a line that would hold its next character, even after a space. */
const NEIGHBOR_STRIP_MM = { gap: 0.75, width: 2.75 };
const NEIGHBOR_PIXELS_PER_MM = 4;
const MAX_NEIGHBOR_CONTRAST_RATIO = 0.5;

export function getCenterOffset(view: PageView, line: Box): number {
  return Math.abs((line.left + line.right - view.widthMm) / 2);
}

/**
 * Whether a number without a label stands where only a page number would: centred or in a corner,
 * and apart from other ink. Question numbers, marks, table cells and axis labels have neighbours.
 */
export function isPageNumberPosition(
  view: PageView,
  layout: RegionLayout,
  line: Box,
  isBare: boolean,
): boolean {
  const isCentered = getCenterOffset(view, line) <= MAX_CENTER_OFFSET_MM;
  const isInCorner =
    Math.min(line.left, view.widthMm - line.right) <= MAX_SIDE_DISTANCE_MM &&
    view.heightMm - line.bottom <= MAX_SIDE_ELEVATION_MM;
  if (!isCentered && !isInCorner) return false;
  if (isBare && getHeight(line) > MAX_DIGIT_HEIGHT_MM) return false;

  const row = expandBox(line, CLEARANCE_MM.x, 0);
  const surroundings = expandBox(line, CLEARANCE_MM.y, isBare ? CLEARANCE_MM.y : 0);
  return (
    layout.lines.every(
      (other) =>
        other === line || !(doBoxesOverlap(other, row) || doBoxesOverlap(other, surroundings)),
    ) && layout.graphics.every((graphic) => !doBoxesOverlap(graphic, surroundings))
  );
}

/**
 * Whether the paper ends abruptly beside the line, as at a thumb, a tear or the photo's border.
 * Any of those can hide a digit, and "Page 12" would then read as "Page 1".
 */
export function hasCoveredEnd(view: PageView, line: Box): boolean {
  const { data, width, height } = view.renderBox(
    expandBox(line, END_MARGIN_MM, 0.5),
    END_PIXELS_PER_MM,
  );
  function getPaperLevel(firstColumn: number, columnCount: number): number {
    let level = 0;
    for (let y = 0; y < height; y++) {
      for (let x = firstColumn; x < firstColumn + columnCount; x++)
        level = Math.max(level, data[y * width + x]);
    }
    return level;
  }
  const span = 2 * END_MARGIN_MM * END_PIXELS_PER_MM;
  return (
    getPaperLevel(0, 1) < MIN_PAPER_STEP_RATIO * getPaperLevel(0, span) ||
    getPaperLevel(width - 1, 1) < MIN_PAPER_STEP_RATIO * getPaperLevel(width - span, span)
  );
}

/**
 * Whether ink continues past an end of the line. The line finder can miss part of a faded line,
 * and "Page 55 of 64" would then read as "5 of 64".
 */
export function hasInkBeyondEnd(view: PageView, line: Box): boolean {
  const { data, width, height } = view.renderBox(
    expandBox(line, NEIGHBOR_STRIP_MM.gap + NEIGHBOR_STRIP_MM.width, 0),
    NEIGHBOR_PIXELS_PER_MM,
  );
  function measureContrast(firstColumn: number, endColumn: number): number {
    let darkest = 255;
    let brightest = 0;
    for (let y = 0; y < height; y++) {
      for (let x = firstColumn; x < endColumn; x++) {
        darkest = Math.min(darkest, data[y * width + x]);
        brightest = Math.max(brightest, data[y * width + x]);
      }
    }
    return brightest - darkest;
  }
  const span = NEIGHBOR_STRIP_MM.width * NEIGHBOR_PIXELS_PER_MM;
  const neighborContrast = Math.max(measureContrast(0, span), measureContrast(width - span, width));
  return neighborContrast > MAX_NEIGHBOR_CONTRAST_RATIO * measureContrast(span, width - span);
}
