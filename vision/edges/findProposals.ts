import { describeProposals, type ProposalFeatures } from "./describeProposals";
import { findEdgeLines } from "./findEdgeLines";
import { estimatePaperColor } from "./paperColor";
import { proposeQuads, type QuadProposal } from "./proposeQuads";
import type { Raster } from "./raster";
import { createSideCandidates } from "./sideCandidates";
import { createSurfaceMap } from "./surfaceMap";
import type { OutlineEffort } from "./types";

const MAX_PROPOSAL_COUNT: Record<OutlineEffort, number> = { preview: 40, shot: 100 };

/**
 * The possible outlines around the photo's centre, and the evidence for each. The ranker is fitted
 * to this output: after changing a feature, run `npm run build:outline-model`.
 */
export function findProposals(
  frame: Raster,
  detail: Raster,
  effort: OutlineEffort,
): { proposals: QuadProposal[]; features: ProposalFeatures } {
  const paper = estimatePaperColor(frame);
  const candidates = createSideCandidates(frame, paper, findEdgeLines(frame, paper));
  const proposals = proposeQuads(frame, candidates, MAX_PROPOSAL_COUNT[effort]);
  const surfaces = createSurfaceMap(detail, paper);
  return { proposals, features: describeProposals({ detail, paper, surfaces }, proposals) };
}
