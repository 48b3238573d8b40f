import type { Point } from "@/vision/types";

import { sampleSurface } from "./crossSection";
import { getChromaDistance, type Raster } from "./raster";
import { getQuantile } from "./statistics";

const CELL_SIZE = 10;
const MAX_NEIGHBOR_DIFFERENCE = 0.12;
const MAX_DARKENING = 0.4;
/** 4% of the frame. */
const MIN_CELL_COUNT = 20;

/** The centre of the largest bright, evenly coloured region, or null if there is none. */
export function findBrightRegion(frame: Raster): Point | null {
  const columnCount = Math.floor((2 * frame.halfWidth) / CELL_SIZE);
  const rowCount = Math.floor((2 * frame.halfHeight) / CELL_SIZE);
  const centers = Array.from({ length: columnCount * rowCount }, (_, cell) => ({
    x: ((cell % columnCount) - (columnCount - 1) / 2) * CELL_SIZE,
    y: (Math.floor(cell / columnCount) - (rowCount - 1) / 2) * CELL_SIZE,
  }));
  const colors = centers.map((center) =>
    sampleSurface(frame, { x: center.x - 2.75, y: center.y - 2.75 }, 1, 1),
  );
  const brightnesses = colors.map(({ brightness }) => brightness);
  const minBrightness = Math.max(
    getQuantile(brightnesses, 0.96) - MAX_DARKENING,
    getQuantile(brightnesses, 0.5),
  );
  const unvisited = brightnesses.map((brightness) => brightness > minBrightness);

  function floodRegion(seed: number): number[] {
    const region = [seed];
    unvisited[seed] = false;
    for (const cell of region) {
      const column = cell % columnCount;
      const neighbors = [
        cell - columnCount,
        cell + columnCount,
        column > 0 ? cell - 1 : cell,
        column < columnCount - 1 ? cell + 1 : cell,
      ];
      for (const neighbor of neighbors) {
        if (!unvisited[neighbor]) continue;
        const difference =
          Math.abs(brightnesses[cell] - brightnesses[neighbor]) +
          getChromaDistance(colors[cell], colors[neighbor]);
        if (difference > MAX_NEIGHBOR_DIFFERENCE) continue;
        unvisited[neighbor] = false;
        region.push(neighbor);
      }
    }
    return region;
  }

  // A small white page outweighs a large, barely bright part of the desk.
  let bestRegion: number[] = [];
  let maxScore = 0;
  for (let cell = 0; cell < centers.length; cell++) {
    if (!unvisited[cell]) continue;
    const region = floodRegion(cell);
    const score = region.reduce(
      (sum, member) => sum + (brightnesses[member] - minBrightness) ** 2,
      0,
    );
    if (region.length >= MIN_CELL_COUNT && score > maxScore)
      [bestRegion, maxScore] = [region, score];
  }
  if (bestRegion.length === 0) return null;
  return {
    x: bestRegion.reduce((sum, cell) => sum + centers[cell].x, 0) / bestRegion.length,
    y: bestRegion.reduce((sum, cell) => sum + centers[cell].y, 0) / bestRegion.length,
  };
}
