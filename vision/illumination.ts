import { filterRows } from "./grayImage";
import type { GrayImage } from "./types";

/** Dark marks narrower than this many cells (handwriting, highlighter) never count as shadow. */
const CLOSING_CELL_COUNT = 3;
/** From one vertex to the next, a soft shadow keeps at least this share of the light. */
const MIN_SHADOW_STEP = 0.955;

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

/**
 * Marks the vertices that show bare paper. A shadow either enters from the border or darkens
 * gradually, so a flood fill from the border that never steps sharply down reaches all of it. What
 * remains is content: a picture, a shaded box, a QR code.
 */
function findPaper({ data, width, height }: GrayImage): Uint8Array {
  const isPaper = new Uint8Array(data.length);
  const stack: number[] = [];
  const visit = (index: number, minLevel: number) => {
    if (data[index] < minLevel) return;
    isPaper[index] = 1;
    stack.push(index);
  };
  for (let x = 0; x < width; x++) {
    visit(x, 0);
    visit((height - 1) * width + x, 0);
  }
  for (let y = 1; y < height - 1; y++) {
    visit(y * width, 0);
    visit(y * width + width - 1, 0);
  }
  // A neighbour index that wraps around a row is a border vertex, which is already marked.
  for (let index = stack.pop(); index !== undefined; index = stack.pop()) {
    const minLevel = data[index] * MIN_SHADOW_STEP - 1;
    if (isPaper[index - 1] === 0) visit(index - 1, minLevel);
    if (isPaper[index + 1] === 0) visit(index + 1, minLevel);
    if (isPaper[index - width] === 0) visit(index - width, minLevel);
    if (isPaper[index + width] === 0) visit(index + width, minLevel);
  }
  return isPaper;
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
  inpaintContent(illumination, findPaper(illumination));
  return illumination;
}
