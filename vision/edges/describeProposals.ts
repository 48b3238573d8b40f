import type { QuadProposal } from "./proposeQuads";
import { accumulateSurfaces, describeQuad } from "./quadFeatures";
import { getStationRange, type SideCandidate, STATION_COUNT } from "./sideCandidates";
import { accumulateFeatures, describeSide, type PhotoEvidence } from "./sideFeatures";

/** The ranker's input. Proposals share most of their sides, so each side is described once. */
export interface ProposalFeatures {
  sides: number[][];
  quads: { sideIndices: number[]; features: number[] }[];
}

export function describeProposals(
  evidence: PhotoEvidence,
  proposals: QuadProposal[],
): ProposalFeatures {
  const surfaceTotals = accumulateSurfaces(evidence.surfaces);
  const caches = new Map<
    SideCandidate,
    { totals: number[][]; indexByRange: Map<number, number> }
  >();
  const sides: number[][] = [];

  function getSideIndex(side: SideCandidate, [start, end]: [number, number]): number {
    let cache = caches.get(side);
    if (!cache) {
      cache = { totals: accumulateFeatures(evidence, side), indexByRange: new Map() };
      caches.set(side, cache);
    }
    const rangeKey = start * STATION_COUNT + end;
    let index = cache.indexByRange.get(rangeKey);
    if (index === undefined) {
      index = sides.push(describeSide(side, cache.totals, start, end)) - 1;
      cache.indexByRange.set(rangeKey, index);
    }
    return index;
  }

  const quads = proposals.map((proposal) => ({
    sideIndices: proposal.sides.map((side, index) =>
      getSideIndex(
        side,
        getStationRange(side, proposal.corners[index], proposal.corners[(index + 1) % 4]),
      ),
    ),
    features: describeQuad(surfaceTotals, evidence.paper, proposal),
  }));
  return { sides, quads };
}
