import { createRandom, type Random } from "@/dev/scenes/random";
import { encodeSide, type Layer, type RankerWeights, scoreQuad } from "@/vision/edges/network";
import { applySoftmax } from "@/vision/math";

import type { TrainingExample } from "./trainingExamples";

const SIDE_UNIT_COUNT = 20;
const HIDDEN_UNIT_COUNT = 20;
const BATCH_SIZE = 16;
const LEARNING_RATE = 0.008;
const WEIGHT_DECAY = 0.04;
/** A proposal that costs this much more than the best one is 1/e as likely in the target. */
const COST_TEMPERATURE = 0.015;
const MAX_SCORE_GAP = 6;
const LAYER_NAMES = ["side", "hidden", "output"] as const;

function createWeights(
  example: TrainingExample,
  getWeight: (inputCount: number) => number,
): RankerWeights {
  const createLayer = (inputCount: number, outputCount: number): Layer =>
    Array.from({ length: outputCount }, () =>
      Array.from({ length: inputCount + 1 }, () => getWeight(inputCount)),
    );
  return {
    side: createLayer(example.sides[0].length, SIDE_UNIT_COUNT),
    hidden: createLayer(2 * SIDE_UNIT_COUNT + example.quads[0].features.length, HIDDEN_UNIT_COUNT),
    output: createLayer(HIDDEN_UNIT_COUNT, 1),
  };
}

/** Adds the layer's gradient to `gradient`, and returns the gradient of its inputs. */
function backpropagate(
  layer: Layer,
  gradient: Layer,
  inputs: number[],
  outputGradients: number[],
): number[] {
  const inputGradients = inputs.map(() => 0);
  outputGradients.forEach((outputGradient, unit) => {
    if (outputGradient === 0) return;
    for (let index = 0; index < inputs.length; index++) {
      gradient[unit][index] += outputGradient * inputs[index];
      inputGradients[index] += outputGradient * layer[unit][index];
    }
    gradient[unit][inputs.length] += outputGradient;
  });
  return inputGradients;
}

/** Gives exactly 0 to scores far below the best, so that most proposals need no backward pass. */
function applySparseSoftmax(scores: number[]): number[] {
  const minScore = Math.max(...scores) - MAX_SCORE_GAP;
  return applySoftmax(scores.map((score) => (score < minScore ? -Infinity : score)));
}

function maskInactiveUnits(gradients: number[], activations: number[]): number[] {
  return gradients.map((gradient, unit) => (activations[unit] > 0 ? gradient : 0));
}

/**
 * Adds the gradient of the cross-entropy between the ranker's softmax and a softmax of the costs.
 * Returns the regret: how much more the ranker's first choice costs than the best proposal.
 */
function accumulateGradient(
  weights: RankerWeights,
  gradient: RankerWeights,
  { sides, quads, costs }: TrainingExample,
): number {
  const encodings = sides.map((features) => encodeSide(weights, features));
  const passes = quads.map(({ sideIndices, features }) =>
    scoreQuad(
      weights,
      sideIndices.map((index) => encodings[index]),
      features,
    ),
  );
  const probabilities = applySparseSoftmax(passes.map(({ score }) => score));
  const targets = applySparseSoftmax(costs.map((cost) => -cost / COST_TEMPERATURE));
  const encodingGradients = new Map<number, number[]>();

  passes.forEach(({ inputs, hidden }, quadIndex) => {
    const scoreGradient = probabilities[quadIndex] - targets[quadIndex];
    if (scoreGradient === 0) return;
    const hiddenGradients = backpropagate(weights.output, gradient.output, hidden, [scoreGradient]);
    const inputGradients = backpropagate(
      weights.hidden,
      gradient.hidden,
      inputs,
      maskInactiveUnits(hiddenGradients, hidden),
    );
    for (const sideIndex of quads[quadIndex].sideIndices) {
      const previous = encodingGradients.get(sideIndex);
      const gradients = encodings[sideIndex].map((activation, unit) => {
        const maxGradient = activation === inputs[2 * unit + 1] ? inputGradients[2 * unit + 1] : 0;
        return (previous?.[unit] ?? 0) + inputGradients[2 * unit] / 4 + maxGradient;
      });
      encodingGradients.set(sideIndex, gradients);
    }
  });
  for (const [sideIndex, gradients] of encodingGradients) {
    backpropagate(
      weights.side,
      gradient.side,
      sides[sideIndex],
      maskInactiveUnits(gradients, encodings[sideIndex]),
    );
  }
  return costs[probabilities.indexOf(Math.max(...probabilities))] - Math.min(...costs);
}

function shuffleExamples(random: Random, examples: TrainingExample[]): TrainingExample[] {
  return examples
    .map((example) => ({ example, key: random.float(0, 1) }))
    .sort((a, b) => a.key - b.key)
    .map(({ example }) => example);
}

/** AdamW with a linearly decaying learning rate. Equal examples give equal weights. */
export function fitRanker(
  examples: TrainingExample[],
  epochCount: number,
  onEpoch: (meanRegret: number) => void,
): RankerWeights {
  const random = createRandom(1, "outline-ranker");
  const weights = createWeights(
    examples[0],
    (inputCount) => random.float(-2, 2) / Math.sqrt(inputCount),
  );
  const [gradient, firstMoment, secondMoment] = [0, 1, 2].map(() =>
    createWeights(examples[0], () => 0),
  );
  const totalStepCount = epochCount * Math.floor(examples.length / BATCH_SIZE);
  let stepCount = 0;

  function applyGradient(): void {
    const rate = LEARNING_RATE * (1 - stepCount++ / totalStepCount);
    const biasCorrection = Math.sqrt(1 - 0.99 ** stepCount) / (1 - 0.9 ** stepCount);
    for (const name of LAYER_NAMES) {
      weights[name].forEach((row, unit) => {
        const [first, second] = [firstMoment[name][unit], secondMoment[name][unit]];
        gradient[name][unit].forEach((value, index) => {
          first[index] += 0.1 * (value - first[index]);
          second[index] += 0.01 * (value * value - second[index]);
          row[index] -=
            rate *
            ((biasCorrection * first[index]) / (Math.sqrt(second[index]) + 1e-6) +
              WEIGHT_DECAY * row[index]);
        });
        gradient[name][unit].fill(0);
      });
    }
  }

  for (let epoch = 0; epoch < epochCount; epoch++) {
    let totalRegret = 0;
    shuffleExamples(random, examples).forEach((example, index) => {
      totalRegret += accumulateGradient(weights, gradient, example);
      if ((index + 1) % BATCH_SIZE === 0) applyGradient();
    });
    onEpoch(totalRegret / examples.length);
  }
  return weights;
}
