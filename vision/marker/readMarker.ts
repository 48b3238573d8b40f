import { type Marker, parseMarker } from "@/rules/marker";
import { getPixelsPerMm } from "@/vision/pageGeometry";
import { CELL_SIZE, type PageOverview } from "@/vision/pageOverview";
import type { PageSampler } from "@/vision/skia/sampler";

import { decodeCandidate } from "./decodeCandidate";
import type { DecodedCode } from "./decodeCode";
import { findCodeCandidates } from "./findCodeCandidates";

const MAX_CANDIDATE_COUNT = 6;
/**
 * Candidates with this score or this coverage are always decoded, so that a second, different
 * marker is seen. The others are decoded only until one marker is found.
 */
const LIKELY_SCORE = 0.55;
const DARK_COVERAGE = 0.35;
/** Fewer photo pixels than this across a candidate cannot resolve its modules. */
const MIN_CODE_PIXEL_COUNT = 32;
/** A code at the decoder's limit often reads at one scale and not at another. */
const CROP_SIZES = [176, 256, 128];

export interface MarkerReading {
  /** Null if the page has no marker, or has markers that disagree. */
  marker: Marker | null;
  hasConflictingMarkers: boolean;
  /** The side of the page (0 to 3, clockwise) above the marker. Null if the marker is askew. */
  topSideIndex: number | null;
}

function decodeMarkerCodes(samplePage: PageSampler, overview: PageOverview): DecodedCode[] {
  const codes: DecodedCode[] = [];
  const pixelsPerCell = CELL_SIZE * getPixelsPerMm(overview.geometry);
  const candidates = findCodeCandidates(overview)
    .filter(({ box }) => (box.right - box.left) * pixelsPerCell >= MIN_CODE_PIXEL_COUNT)
    .slice(0, MAX_CANDIDATE_COUNT);
  for (const candidate of candidates) {
    const isLikely = candidate.score >= LIKELY_SCORE;
    if (codes.length > 0 && !isLikely && candidate.coverage < DARK_COVERAGE) continue;

    for (const cropSize of isLikely ? CROP_SIZES : CROP_SIZES.slice(0, 1)) {
      const code = decodeCandidate(samplePage, overview, candidate, cropSize);
      if (code && parseMarker(code.text)) codes.push(code);
      if (code) break;
    }
  }
  return codes;
}

function getTopSideIndex({ quarterTurns }: DecodedCode): number | null {
  const nearest = Math.round(quarterTurns);
  return Math.abs(quarterTurns - nearest) < 0.25 ? (nearest + 4) % 4 : null;
}

/** Reads the marker inside the overview's outline. Codes that are not markers are ignored. */
export function readMarker(samplePage: PageSampler, overview: PageOverview): MarkerReading {
  const codes = decodeMarkerCodes(samplePage, overview);
  const hasConflictingMarkers = codes.some(({ text }) => text !== codes[0].text);
  if (codes.length === 0 || hasConflictingMarkers) {
    return { marker: null, hasConflictingMarkers, topSideIndex: null };
  }
  return {
    marker: parseMarker(codes[0].text),
    hasConflictingMarkers,
    topSideIndex: getTopSideIndex(codes[0]),
  };
}
