import type { Quad } from "@/vision/types";

import { findEdgeLines } from "./findEdgeLines";
import { estimatePaperColor } from "./paperColor";
import { proposeQuads } from "./proposeQuads";
import { createRaster } from "./raster";
import { createSideCandidates } from "./sideCandidates";
import type { OutlineEffort, OutlineRequest, PageOutline } from "./types";

export const OUTLINE_FRAME_LONG_SIDE: Record<OutlineEffort, number> = { preview: 256, shot: 384 };
export const OUTLINE_DETAIL_LONG_SIDE = 1024;

/** Finds the page under the photo's centre. Null means that the whole frame should be kept. */
export function findPageOutline(request: OutlineRequest): PageOutline | null {
  const frame = createRaster(request.frame);
  const paper = estimatePaperColor(frame);
  const candidates = createSideCandidates(frame, paper, findEdgeLines(frame, paper));
  const [best] = proposeQuads(frame, candidates, 1);
  if (!best || best.sides.filter((side) => side.isFrameBorder).length > 1) return null;
  const normals = best.sides.map(({ line }) => line.normalY);
  const topIndex = normals.indexOf(Math.min(...normals));
  const order = [0, 1, 2, 3].map((index) => (index + topIndex) % 4);
  const { width, height } = request.photoSize;
  return {
    corners: order.map((index) => ({
      x: ((best.corners[index].x / frame.halfWidth + 1) * width) / 2,
      y: ((best.corners[index].y / frame.halfHeight + 1) * height) / 2,
    })) as Quad,
    sides: order.map((index) => ({
      isCutByFrame: best.sides[index].isFrameBorder,
      bow: [0, 0, 0],
    })),
  };
}
