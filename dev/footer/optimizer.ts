import type { Random } from "@/dev/scenes/random";
import type { ConvolutionShape } from "@/vision/footer/network";

import type { TrainableLayer } from "./gradients";

export interface LayerShape extends ConvolutionShape {
  channelCount: number;
}

const MEAN_DECAY = 0.9;
const VARIANCE_DECAY = 0.995;
const WEIGHT_DECAY = 0.03;
const EPSILON = 1e-6;
const MAX_GRADIENT_NORM = 150;

/** Creates layers with He-uniform weights. */
export function initializeLayers(
  shapes: LayerShape[],
  inputChannelCount: number,
  random: Random,
): TrainableLayer[] {
  return shapes.map(({ channelCount, ...shape }, index) => {
    const fanIn = shape.kernelSize * (shapes[index - 1]?.channelCount ?? inputChannelCount);
    const limit = Math.sqrt(6 / fanIn);
    return {
      ...shape,
      weights: Float32Array.from({ length: fanIn * channelCount }, () =>
        random.float(-limit, limit),
      ),
      biases: new Float32Array(channelCount),
      weightGradients: new Float32Array(fanIn * channelCount),
      biasGradients: new Float32Array(channelCount),
    };
  });
}

/** Returns an AdamW step, which applies the gradients that the layers hold. */
export function createOptimizer(layers: TrainableLayer[]): (learningRate: number) => void {
  const parameters = layers
    .flatMap((layer) => [
      { values: layer.weights, gradients: layer.weightGradients, decay: WEIGHT_DECAY },
      { values: layer.biases, gradients: layer.biasGradients, decay: 0 },
    ])
    .map((parameter) => ({
      ...parameter,
      means: new Float64Array(parameter.values.length),
      variances: new Float64Array(parameter.values.length),
    }));
  let stepCount = 0;

  return (learningRate) => {
    stepCount++;
    const biasCorrection =
      Math.sqrt(1 - VARIANCE_DECAY ** stepCount) / (1 - MEAN_DECAY ** stepCount);
    const norm = Math.sqrt(
      parameters.reduce((sum, { gradients }) => sum + sumSquares(gradients), 0),
    );
    const clipping = Math.min(1, MAX_GRADIENT_NORM / norm);

    for (const { values, gradients, means, variances, decay } of parameters) {
      for (let index = 0; index < values.length; index++) {
        const gradient = gradients[index] * clipping;
        means[index] += (1 - MEAN_DECAY) * (gradient - means[index]);
        variances[index] += (1 - VARIANCE_DECAY) * (gradient * gradient - variances[index]);
        const update = (biasCorrection * means[index]) / (Math.sqrt(variances[index]) + EPSILON);
        values[index] -= learningRate * (update + decay * values[index]);
      }
    }
  };
}

function sumSquares(values: Float32Array): number {
  let sum = 0;
  for (let index = 0; index < values.length; index++) sum += values[index] * values[index];
  return sum;
}
