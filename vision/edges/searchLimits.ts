import type { OutlineEffort } from "./types";

/** How much each stage of the search may consider. */
export interface SearchLimits {
  /** Trace steps between the scanlines on which traces start. */
  stepsPerScanline: number;
  segmentCount: number;
  linesPerDirection: number;
  proposalCount: number;
}

export const SEARCH_LIMITS: Record<OutlineEffort, SearchLimits> = {
  preview: { stepsPerScanline: 7, segmentCount: 70, linesPerDirection: 6, proposalCount: 24 },
  // On 300 generated scenes, 11 lines per direction recovered only one more page than 8 did.
  shot: { stepsPerScanline: 5, segmentCount: 120, linesPerDirection: 8, proposalCount: 56 },
};
