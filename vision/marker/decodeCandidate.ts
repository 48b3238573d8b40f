import { expandBox } from "@/vision/box";
import { extractGreen, summarizeBox } from "@/vision/grayImage";
import type { PageRegion } from "@/vision/pageGeometry";
import { getSquareRegion, type PageOverview } from "@/vision/pageOverview";
import type { GrayTransform } from "@/vision/skia/mesh";
import type { PageSampler } from "@/vision/skia/sampler";

import { decodeCode, type DecodedCode } from "./decodeCode";
import type { CodeCandidate } from "./findCodeCandidates";

/** A square with room for the quiet zone, and for the corners of a code at 45°. */
function getCropRegion(overview: PageOverview, { box }: CodeCandidate): PageRegion {
  const radius = 0.7 * Math.max(box.right - box.left, box.bottom - box.top) + 1;
  const center = { x: (box.left + box.right) / 2, y: (box.top + box.bottom) / 2 };
  return getSquareRegion(overview, center, radius);
}

/** Stretches a faded or dim code to full contrast. The decoder treats low contrast as blank. */
function createContrastStretch(
  { illumination }: PageOverview,
  { box, coverage }: CodeCandidate,
): GrayTransform {
  const paper = summarizeBox(illumination, expandBox(box, 1));
  const inkLevel = paper.minimum * Math.max(0, 1 - 2.2 * coverage);
  const range = Math.max(1, paper.maximum - inkLevel);
  return { gain: 255 / range, offset: -inkLevel / range };
}

/** Flattens the candidate into a square crop of `cropSize` pixels and decodes it. */
export function decodeCandidate(
  samplePage: PageSampler,
  overview: PageOverview,
  candidate: CodeCandidate,
  cropSize: number,
): DecodedCode | null {
  const size = { width: cropSize, height: cropSize };
  const grayTransform = createContrastStretch(overview, candidate);
  const region = getCropRegion(overview, candidate);
  return decodeCode(extractGreen(samplePage(overview.geometry, region, size, { grayTransform })));
}
