import { MIN_SMOOTH_STEP } from "./shadedAreas";
import type { GrayImage } from "./types";

function listBorderVertices({ width, height }: GrayImage): number[] {
  const vertices: number[] = [];
  for (let x = 0; x < width; x++) vertices.push(x, (height - 1) * width + x);
  for (let y = 1; y < height - 1; y++) vertices.push(y * width, (y + 1) * width - 1);
  return vertices;
}

/**
 * Marks with 1 the vertices of `levels` that show bare paper. A shadow either enters from the
 * border or darkens gradually, so a flood fill from the border that never steps abruptly down
 * reaches all of it. What remains is content: a picture, a shaded area, a QR code.
 */
export function createPaperMask(levels: GrayImage): Uint8Array {
  const { data, width } = levels;
  const isPaper = new Uint8Array(data.length);
  const queue = listBorderVertices(levels);
  for (const vertex of queue) isPaper[vertex] = 1;

  // A step that wraps around a row ends on a border vertex, which is already marked.
  const steps = [-1, 1, -width, width];
  for (let position = 0; position < queue.length; position++) {
    const vertex = queue[position];
    const minLevel = data[vertex] * MIN_SMOOTH_STEP - 1;
    for (let stepIndex = 0; stepIndex < 4; stepIndex++) {
      const neighbor = vertex + steps[stepIndex];
      if (isPaper[neighbor] !== 0 || data[neighbor] < minLevel) continue;
      isPaper[neighbor] = 1;
      queue.push(neighbor);
    }
  }
  return isPaper;
}
