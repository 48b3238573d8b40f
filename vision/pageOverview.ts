import { convertToGray } from "./grayImage";
import { estimateIllumination } from "./illumination";
import { createSize } from "./math";
import { PAGE_LONG_SIDE_MM, type PageRegion, WHOLE_PAGE } from "./pageGeometry";
import type { PageSampler } from "./skia/sampler";
import type { GrayImage, PageGeometry, Point } from "./types";

/** The side of a cell, in millimetres and in overview pixels. */
export const CELL_SIZE = 3;

/** The flattened page at one pixel per millimetre, and its statistics on a grid of cells. */
export interface PageOverview {
  geometry: Required<PageGeometry>;
  pixels: GrayImage;
  /** The gray level of blank paper at each vertex of the grid. */
  illumination: GrayImage;
  /** The mean ink coverage of each cell, from 0 (blank paper) to 255 (black). */
  ink: GrayImage;
}

function summarizeCells({ data, width, height }: GrayImage) {
  const cellCount = { width: width / CELL_SIZE, height: height / CELL_SIZE };
  const maxima = new Uint8Array(cellCount.width * cellCount.height);
  const sums = new Uint16Array(maxima.length);
  for (let row = 0, cell = 0; row < cellCount.height; row++) {
    const rowStart = row * CELL_SIZE * width;
    for (let start = rowStart; start < rowStart + width; start += CELL_SIZE, cell++) {
      let maximum = 0;
      let sum = 0;
      for (let index = start, end = start + CELL_SIZE * width; index < end; index += width) {
        const left = data[index];
        const middle = data[index + 1];
        const right = data[index + 2];
        sum += left + middle + right;
        if (left > maximum) maximum = left;
        if (middle > maximum) maximum = middle;
        if (right > maximum) maximum = right;
      }
      maxima[cell] = maximum;
      sums[cell] = sum;
    }
  }
  return { maxima: { data: maxima, ...cellCount }, sums };
}

function measureInk(cellSums: Uint16Array, illumination: GrayImage): GrayImage {
  const { data: levels, width: stride } = illumination;
  const width = stride - 1;
  const height = illumination.height - 1;
  const data = new Uint8Array(width * height);
  const scale = (255 * 4) / CELL_SIZE ** 2;
  for (let row = 0, cell = 0; row < height; row++) {
    for (let vertex = row * stride, end = vertex + width; vertex < end; vertex++, cell++) {
      const cornerSum =
        levels[vertex] + levels[vertex + 1] + levels[vertex + stride] + levels[vertex + stride + 1];
      const coverage = 255 - (scale * cellSums[cell]) / cornerSum;
      if (coverage > 0) data[cell] = coverage;
    }
  }
  return { data, width, height };
}

/** Flattens the page at one pixel per millimetre, to a whole number of cells. */
export function sampleOverviewPixels(
  samplePage: PageSampler,
  geometry: Required<PageGeometry>,
): GrayImage {
  const cellCount = createSize(geometry.aspectRatio, PAGE_LONG_SIDE_MM / CELL_SIZE);
  const size = { width: cellCount.width * CELL_SIZE, height: cellCount.height * CELL_SIZE };
  return convertToGray(samplePage(geometry, WHOLE_PAGE, size));
}

export function createPageOverview(
  samplePage: PageSampler,
  geometry: Required<PageGeometry>,
): PageOverview {
  const pixels = sampleOverviewPixels(samplePage, geometry);
  const { maxima, sums } = summarizeCells(pixels);
  const illumination = estimateIllumination(maxima);
  return { geometry, pixels, illumination, ink: measureInk(sums, illumination) };
}

/** Converts a square whose `center` and `radius` are in cells to page coordinates. */
export function getSquareRegion({ ink }: PageOverview, center: Point, radius: number): PageRegion {
  return {
    left: (center.x - radius) / ink.width,
    top: (center.y - radius) / ink.height,
    right: (center.x + radius) / ink.width,
    bottom: (center.y + radius) / ink.height,
  };
}
