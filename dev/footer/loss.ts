import { TOKENS, LINE_STYLES } from "@/vision/footer/classes";
import { computeForwardTable, getStates } from "@/vision/footer/ctc";
import {
  getTokenProbabilities,
  getStyleProbabilities,
  type Sequence,
} from "@/vision/footer/network";

import type { TrainingExample } from "./trainingExample";

const STYLE_LOSS_WEIGHT = 1.5;

/** Returns the loss of `output`, and writes its gradient with respect to `output` to `gradients`. */
export function computeLoss(
  output: Sequence,
  example: Pick<TrainingExample, "style" | "labels">,
  gradients: Float32Array,
): number {
  const styleLoss = writeStyleGradients(output, LINE_STYLES.indexOf(example.style), gradients);
  return styleLoss + (example.labels ? writeTokenGradients(output, example.labels, gradients) : 0);
}

/** Cross-entropy on the mean of the style logits. */
function writeStyleGradients(
  output: Sequence,
  styleIndex: number,
  gradients: Float32Array,
): number {
  const probabilities = getStyleProbabilities(output);
  probabilities.forEach((probability, index) => {
    const gradient =
      (STYLE_LOSS_WEIGHT * (probability - (index === styleIndex ? 1 : 0))) / output.frameCount;
    for (let frame = 0; frame < output.frameCount; frame++) {
      gradients[frame * output.channelCount + TOKENS.length + index] = gradient;
    }
  });
  return -STYLE_LOSS_WEIGHT * Math.log(probabilities[styleIndex]);
}

/** CTC loss. The backward table is the forward table of the reversed problem. */
function writeTokenGradients(output: Sequence, labels: number[], gradients: Float32Array): number {
  const frames = getTokenProbabilities(output);
  const states = getStates(labels);
  const forward = computeForwardTable(frames, states);
  const backward = computeForwardTable(frames.toReversed(), states.toReversed()).reverse();
  const lastState = states.length - 1;
  const likelihood = backward[0][lastState] + backward[0][lastState - 1];
  // The line has fewer frames than `labels` needs.
  if (likelihood === 0) return 0;

  frames.forEach((probabilities, frame) => {
    const offset = frame * output.channelCount;
    gradients.set(probabilities, offset);
    states.forEach((label, state) => {
      const pathProbability = forward[frame][state] * backward[frame][lastState - state];
      if (pathProbability > 0)
        gradients[offset + label] -= pathProbability / probabilities[label] / likelihood;
    });
  });
  return -Math.log(likelihood);
}
