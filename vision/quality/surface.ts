import type { Color, ColorReader } from "@/vision/colorReader";
import { createSize, getBytePercentile } from "@/vision/math";
import { PAGE_LONG_SIDE_MM, projectGrid } from "@/vision/pageGeometry";
import type { PageGeometry, Point, Size } from "@/vision/types";

import { CLIPPED_LEVEL } from "./glare";

export const SAMPLE_SPACING_MM = 8;
/** Keeps the outermost samples on the paper. */
const INNER_PAGE = { left: 0.015, top: 0.015, right: 0.985, bottom: 0.985 };

/** A coarse grid of colour samples across the page, cheap enough for every preview. */
export interface PageSurface extends Size {
  points: Point[];
  colors: Color[];
  /** The colour of well-lit blank paper. */
  paper: Color;
}

function estimatePaperColor(allColors: Color[]): Color {
  // Overexposed paper is white whatever the colour of the light.
  const unclippedColors = allColors.filter(({ red }) => red < CLIPPED_LEVEL);
  const colors = unclippedColors.length >= allColors.length / 4 ? unclippedColors : allColors;
  const levels = colors.map(({ level }) => level);
  // Darker samples are ink, shadow or skin. The brightest may be glare.
  const minLevel = getBytePercentile(levels, 0.6);
  const maxLevel = getBytePercentile(levels, 0.9);
  const samples = colors.filter(({ level }) => level >= minLevel && level <= maxLevel);
  const getMean = (channel: keyof Color) =>
    samples.reduce((sum, color) => sum + color[channel], 0) / samples.length;
  return {
    red: getMean("red"),
    green: getMean("green"),
    blue: getMean("blue"),
    level: getMean("level"),
  };
}

export function samplePageSurface(
  geometry: Required<PageGeometry>,
  readColor: ColorReader,
): PageSurface {
  const cellCount = createSize(geometry.aspectRatio, PAGE_LONG_SIDE_MM / SAMPLE_SPACING_MM);
  const points = projectGrid(geometry, INNER_PAGE, cellCount);
  const colors = points.map(readColor);
  const paper = estimatePaperColor(colors);
  return { width: cellCount.width + 1, height: cellCount.height + 1, points, colors, paper };
}
