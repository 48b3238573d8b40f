import { BLANK_INDEX } from "./classes";

// Connectionist temporal classification: a path has one class per frame, and spells the labels
// that remain after merging repeats and dropping blanks. Touching glyphs need no segmentation.

/** Returns the labels that the most probable path spells. */
export function decodeBestPath(frames: number[][]): number[] {
  const path = frames.map((probabilities) => probabilities.indexOf(Math.max(...probabilities)));
  return path.filter((label, frame) => label !== BLANK_INDEX && label !== path[frame - 1]);
}

/** Returns `labels` with a blank before, between and after them. */
export function getStates(labels: number[]): number[] {
  return [BLANK_INDEX, ...labels.flatMap((label) => [label, BLANK_INDEX])];
}

/** Returns, by frame and state, the total probability of the paths that end in that state. */
export function computeForwardTable(frames: number[][], states: number[]): number[][] {
  let previous = states.map((_, state): number => (state === 0 ? 1 : 0));
  return frames.map((probabilities) => {
    previous = states.map((label, state) => {
      const advancing = state >= 1 ? previous[state - 1] : 0;
      const skippingBlank = state >= 2 && label !== states[state - 2] ? previous[state - 2] : 0;
      return (previous[state] + advancing + skippingBlank) * probabilities[label];
    });
    return previous;
  });
}

/** Returns the total probability of all paths that spell `labels`. */
export function computeLabelProbability(frames: number[][], labels: number[]): number {
  const lastRow = computeForwardTable(frames, getStates(labels))[frames.length - 1];
  return lastRow.slice(-2).reduce((sum, probability) => sum + probability);
}
