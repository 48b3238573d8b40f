import { filterRows } from "./grayImage";
import { createPaperMask } from "./paperMask";
import { liftShadedAreas } from "./shadedAreas";
import type { GrayImage } from "./types";

/** Dark marks narrower than this many cells (handwriting, highlighter) never count as shadow. */
const CLOSING_CELL_COUNT = 3;

/**
 * A morphological closing, evaluated at the cells' corners. It removes narrow dark marks and keeps
 * the edge of a shadow where it is. Windows overhang the border, which preserves a gutter's shadow.
 */
function closeCells(cells: GrayImage): GrayImage {
  const overhang = CLOSING_CELL_COUNT - 1;
  const dilateRows = (image: GrayImage) =>
    filterRows(image, "maximum", [-overhang, 0], image.width + overhang);
  const erodeRows = (image: GrayImage) =>
    filterRows(image, "minimum", [-1, overhang], image.width - overhang + 1);
  return erodeRows(erodeRows(dilateRows(dilateRows(cells))));
}

/** Replaces the level of each content vertex by interpolating the nearest paper on both axes. */
function inpaintContent({ data, width }: GrayImage, isPaper: Uint8Array): void {
  const steps = [-1, 1, -width, width];
  for (let index = isPaper.indexOf(0); index !== -1; index = isPaper.indexOf(0, index + 1)) {
    let levelSum = 0;
    let weightSum = 0;
    for (const step of steps) {
      let distance = 1;
      while (isPaper[index + distance * step] === 0) distance++;
      levelSum += data[index + distance * step] / distance;
      weightSum += 1 / distance;
    }
    data[index] = Math.max(data[index], levelSum / weightSum);
  }
}

/**
 * Estimates the gray level that blank paper would have at each vertex of a grid, given the level of
 * the brightest pixel in each cell. The result is one column wider and one row taller.
 */
export function estimateIllumination(cellMaxima: GrayImage): GrayImage {
  const illumination = closeCells(cellMaxima);
  liftShadedAreas(illumination);
  inpaintContent(illumination, createPaperMask(illumination));
  return illumination;
}
