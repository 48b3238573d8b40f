import { applySoftmax } from "@/vision/math";

import type { ProposalFeatures } from "./describeProposals";
import { encodeSide, scoreQuad } from "./network";
import { getArea, getCropCost, intersectPolygons } from "./polygon";
import type { QuadProposal } from "./proposeQuads";
import weights from "./rankerWeights.json";

const FINALIST_COUNT = 8;
/** Below 1, because many unlikely proposals would otherwise add up to a real doubt. */
const TEMPERATURE = 0.7;
const MIN_PROBABILITY = 0.003;
/** Outlines that differ by less than this are the same answer: refinement settles the rest. */
const NEGLIGIBLE_COST = 0.1;

function getCost({ corners: outline }: QuadProposal, { corners: page }: QuadProposal): number {
  return getCropCost(getArea(outline), getArea(page), getArea(intersectPolygons(outline, page)));
}

/**
 * The proposal with the lowest expected cost under the ranker's probabilities. Cutting costs more
 * than keeping, so doubt between two outlines resolves to the larger one.
 */
export function chooseProposal(
  proposals: QuadProposal[],
  { sides, quads }: ProposalFeatures,
): QuadProposal {
  const encodings = sides.map((features) => encodeSide(weights, features));
  const scores = quads.map(
    ({ sideIndices, features }) =>
      scoreQuad(
        weights,
        sideIndices.map((index) => encodings[index]),
        features,
      ).score,
  );
  const ranking = applySoftmax(scores.map((score) => score / TEMPERATURE))
    .map((probability, index) => ({ probability, proposal: proposals[index] }))
    .filter(({ probability }) => probability > MIN_PROBABILITY)
    .sort((a, b) => b.probability - a.probability);

  const finalists: typeof ranking = [];
  for (const entry of ranking) {
    const similar = finalists.find(
      ({ proposal }) => getCost(proposal, entry.proposal) < NEGLIGIBLE_COST,
    );
    if (similar) similar.probability += entry.probability;
    else if (finalists.length < FINALIST_COUNT) finalists.push(entry);
  }
  const expectedCosts = finalists.map((choice) =>
    finalists.reduce(
      (sum, { probability, proposal }) => sum + probability * getCost(choice.proposal, proposal),
      0,
    ),
  );
  return finalists[expectedCosts.indexOf(Math.min(...expectedCosts))].proposal;
}
