import type { Color, ColorReader } from "@/vision/colorReader";
import type { Point } from "@/vision/types";

import { type PageSurface, SAMPLE_SPACING_MM } from "./surface";

/**
 * Relative to paper, skin of every tone reflects at least this much less green and blue than red.
 */
const MIN_GREEN_DEFICIT = 0.07;
const MIN_BLUE_DEFICIT = 0.11;
/** Fingers that hold a page down stay within this distance of its edges. */
const HOLDING_DEPTH_MM = 40;
const MIN_COVERED_SAMPLE_COUNT = 3;
/** The number of steps between two neighbouring samples when tracing a boundary. */
const BOUNDARY_STEP_COUNT = 5;

/** How much less of `channel` than of red is reflected, relative to paper. Shade leaves it at 0. */
function getDeficit(color: Color, paper: Color, channel: "green" | "blue"): number {
  return 1 - ((color[channel] + 1) * (paper.red + 1)) / ((paper[channel] + 1) * (color.red + 1));
}

function isSkinColored(color: Color, paper: Color): boolean {
  return (
    getDeficit(color, paper, "green") >= MIN_GREEN_DEFICIT &&
    getDeficit(color, paper, "blue") >= MIN_BLUE_DEFICIT
  );
}

/** The distance of a sample from the nearest edge of the page, in samples. */
function getDepth({ width, height }: PageSurface, index: number): number {
  const x = index % width;
  const y = (index - x) / width;
  return Math.min(x, y, width - 1 - x, height - 1 - y);
}

function getNeighbors(index: number, width: number): number[] {
  return [index - 1, index + 1, index - width, index + width];
}

/**
 * Flood-fills skin colour from the border: a hand enters from outside, unlike a printed picture.
 */
function findSkinRegion({ width, height, colors, paper }: PageSurface) {
  const region = new Set<number>();
  const boundary: [inside: number, outside: number][] = [];
  const addIfSkin = (index: number) => {
    const isSkin = isSkinColored(colors[index], paper);
    if (isSkin) region.add(index);
    return isSkin;
  };
  for (let x = 0; x < width; x++) [x, (height - 1) * width + x].forEach(addIfSkin);
  for (let y = 0; y < height; y++) [y * width, (y + 1) * width - 1].forEach(addIfSkin);

  // Iterating a Set also visits the items that are added meanwhile.
  for (const index of region) {
    for (const neighbor of getNeighbors(index, width)) {
      if (neighbor < 0 || neighbor >= colors.length || region.has(neighbor)) continue;
      if (!addIfSkin(neighbor)) boundary.push([index, neighbor]);
    }
  }
  return { region, boundary };
}

/**
 * Whether the colour changes from skin to paper within about 3 mm, somewhere between two points.
 */
function isAbruptChange(from: Point, to: Point, paper: Color, readColor: ColorReader): boolean {
  const deficits: number[] = [];
  for (let step = -1; step <= BOUNDARY_STEP_COUNT + 1; step++) {
    const fraction = step / BOUNDARY_STEP_COUNT;
    const point = {
      x: from.x + (to.x - from.x) * fraction,
      y: from.y + (to.y - from.y) * fraction,
    };
    // Blue ink has a negative deficit, which must not count as a change.
    deficits.push(Math.max(0, getDeficit(readColor(point), paper, "blue")));
  }
  return deficits.slice(2).some((deficit, index) => deficits[index] - deficit >= MIN_BLUE_DEFICIT);
}

/** Whether a hand reaches into the writing area. */
export function detectOcclusion(surface: PageSurface, readColor: ColorReader): boolean {
  const isInWritingArea = (index: number) =>
    getDepth(surface, index) * SAMPLE_SPACING_MM >= HOLDING_DEPTH_MM;
  const { region, boundary } = findSkinRegion(surface);
  const isSolid = (index: number) =>
    getNeighbors(index, surface.width).filter((neighbor) => region.has(neighbor)).length >= 3;
  const coveredCount = [...region].filter(isInWritingArea).filter(isSolid).length;
  if (coveredCount < MIN_COVERED_SAMPLE_COUNT) return false;

  // A shadow filled by a warm lamp has the colour of skin, but its boundary is gradual.
  const { points, paper } = surface;
  const innerBoundary = boundary.filter(([inside]) => isInWritingArea(inside));
  const abruptBoundary = innerBoundary.filter(([inside, outside]) =>
    isAbruptChange(points[inside], points[outside], paper, readColor),
  );
  return abruptBoundary.length >= innerBoundary.length / 2;
}
