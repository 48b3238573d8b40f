import { hasWritingBetween } from "./hasWritingBetween";
import type { QuadProposal } from "./proposeQuads";
import type { Color, Raster } from "./raster";
import type { SideCandidate } from "./sideCandidates";
import type { CurvedSide } from "./sideStrip";
import { getMedian } from "./statistics";

/** Three levels of white paper. */
const MAX_SAME_SURFACE_DIFFERENCE = 0.014;
const MARGIN_WIDTH = 16;

function hasSameSurfaceOutside({ samples }: SideCandidate): boolean {
  const crossSections = samples.flatMap((sample) => sample?.crossSection ?? []);
  const getDifference = (component: keyof Color) =>
    Math.abs(
      getMedian(crossSections.map(({ inside, outside }) => inside[component] - outside[component])),
    );
  return (
    Math.max(getDifference("brightness"), getDifference("warmth")) < MAX_SAME_SURFACE_DIFFERENCE
  );
}

/**
 * A faint table looks like the shadow around a sheet on a white desk. It is a table if the same
 * paper continues beyond every side and has writing on it, whatever the ranker concluded.
 */
export function isPrintedBox(detail: Raster, proposal: QuadProposal, sides: CurvedSide[]): boolean {
  return (
    proposal.sides.every(hasSameSurfaceOutside) &&
    sides.some(
      ({ strip, curve, isFrameBorder }) =>
        !isFrameBorder && hasWritingBetween(detail, strip, curve, [MARGIN_WIDTH]),
    )
  );
}
