import { describe, expect, it } from "vitest";

import { computeLabelProbability, decodeBestPath } from "@/vision/footer/ctc";

const createFrames = (path) =>
  path.map((label) => [0, 1, 2].map((index) => (index === label ? 0.8 : 0.1)));

describe("decodeBestPath", () => {
  it("merges a label that spans several frames", () => {
    expect(decodeBestPath(createFrames([0, 1, 1, 2, 0]))).toEqual([1, 2]);
  });

  it("keeps a repeated label that a blank separates", () => {
    expect(decodeBestPath(createFrames([1, 0, 1]))).toEqual([1, 1]);
  });
});

describe("computeLabelProbability", () => {
  it("sums to 1 over everything that two frames can spell", () => {
    const frames = createFrames([1, 2]);
    const probabilities = [[], [1], [2], [1, 2], [2, 1]].map((labels) =>
      computeLabelProbability(frames, labels),
    );

    expect(probabilities.reduce((sum, probability) => sum + probability)).toBeCloseTo(1, 10);
  });

  it("is 0 for a repeat that has no frame for its blank", () => {
    expect(computeLabelProbability(createFrames([1, 1]), [1, 1])).toBe(0);
  });
});
