import { decodeQR } from "qr/decode.js";

import { type Marker, parseMarker } from "@/rules/marker";
import { CELL_SIZE, type PageOverview } from "@/vision/pageOverview";
import type { PageSampler } from "@/vision/skia/sampler";
import type { Quad, RgbaImage } from "@/vision/types";

import { findCodeCandidates } from "./findCodeCandidates";

export interface MarkerReading {
  marker: Marker;
  /** The side of the page (0 to 3, clockwise from the top) that the top of the code faces. */
  topSideIndex: number;
}

function decodeCode(crop: RgbaImage): { text: string; bounds: Quad } | null {
  let bounds: Quad | undefined;
  try {
    const text = decodeQR(crop, {
      effort: 4,
      timeLimit: Infinity,
      pointsOnDetect: (points) => (bounds = points.bounds),
    });
    return bounds ? { text, bounds } : null;
  } catch {
    // decodeQR reports "no code" by throwing.
    return null;
  }
}

export function readMarkers(samplePage: PageSampler, overview: PageOverview): MarkerReading[] {
  const { geometry, ink } = overview;
  return findCodeCandidates(ink, 6).flatMap(({ centerX, centerY, side }) => {
    const radius = side / 2 + 2.5;
    const region = {
      left: (centerX - radius) / ink.width,
      right: (centerX + radius) / ink.width,
      top: (centerY - radius) / ink.height,
      bottom: (centerY + radius) / ink.height,
    };
    const width = Math.round(Math.min(240, 2 * radius * CELL_SIZE * 6));
    const code = decodeCode(samplePage(geometry, region, { width, height: width }));
    const marker = code && parseMarker(code.text);
    if (!code || !marker) return [];
    const [from, to] = code.bounds;
    const angle = Math.atan2(to.y - from.y, to.x - from.x);
    return { marker, topSideIndex: (Math.round(angle / (Math.PI / 2)) + 4) % 4 };
  });
}
