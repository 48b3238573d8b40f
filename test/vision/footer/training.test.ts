import { beforeAll, describe, expect, it } from "vitest";

import { computeGradients, initializeBackend } from "@/dev/footer/gradients";
import { computeLoss } from "@/dev/footer/loss";
import { initializeLayers } from "@/dev/footer/optimizer";
import { createTrainingExample } from "@/dev/footer/trainingExample";
import { createRandom } from "@/dev/scenes/random";
import model from "@/vision/footer/model.json";
import { applyLayer, packLayer } from "@/vision/footer/network";
import { INPUT_HEIGHT } from "@/vision/footer/normalizeLine";

const random = createRandom(1, "training-test");
const shapes = model.map(({ biases, kernelSize, stride, dilation }) => ({
  kernelSize,
  stride,
  dilation,
  channelCount: biases.length,
}));
const layers = initializeLayers(shapes, INPUT_HEIGHT, random);
const examples = Array.from({ length: 4 }, () => createTrainingExample(random));

function computeShippedLoss() {
  return examples.reduce((sum, example) => {
    const output = layers.map(packLayer).reduce(applyLayer, example.input);
    return sum + computeLoss(output, example, new Float32Array(output.values.length));
  }, 0);
}

describe("the footer model's trainer", () => {
  beforeAll(initializeBackend);

  it("computes the same function as the shipped network", () => {
    expect(computeGradients(layers, examples)).toBeCloseTo(computeShippedLoss(), 2);
  });

  it("computes a gradient that matches a finite difference", () => {
    const step = 1e-7;
    const lossBefore = computeShippedLoss();
    computeGradients(layers, examples);
    const { weights, weightGradients } = layers[0];
    const squaredNorm = weightGradients.reduce((sum, gradient) => sum + gradient ** 2, 0);

    weightGradients.forEach((gradient, index) => (weights[index] -= step * gradient));

    expect((lossBefore - computeShippedLoss()) / (step * squaredNorm)).toBeCloseTo(1, 1);
  });
});
