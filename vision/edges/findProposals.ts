import { describeProposals, type ProposalFeatures } from "./describeProposals";
import { findEdgeLines } from "./findEdgeLines";
import { estimatePaperColor } from "./paperColor";
import { proposeQuads, type QuadProposal } from "./proposeQuads";
import type { Raster } from "./raster";
import { SEARCH_LIMITS } from "./searchLimits";
import { createSideCandidates } from "./sideCandidates";
import { createSurfaceMap } from "./surfaceMap";
import type { OutlineEffort } from "./types";

/**
 * The possible outlines around the photo's centre, and the evidence for each. The ranker is fitted
 * to this output: after changing a feature, run `npm run build:outline-model`.
 */
export function findProposals(
  frame: Raster,
  detail: Raster,
  effort: OutlineEffort,
): { proposals: QuadProposal[]; features: ProposalFeatures } {
  const limits = SEARCH_LIMITS[effort];
  const paper = estimatePaperColor(frame);
  const candidates = createSideCandidates(frame, paper, findEdgeLines(frame, paper, limits));
  const proposals = proposeQuads(frame, candidates, limits.proposalCount);
  const surfaces = createSurfaceMap(detail, paper);
  return { proposals, features: describeProposals({ detail, paper, surfaces }, proposals) };
}
