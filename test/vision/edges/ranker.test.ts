import { beforeAll, expect, it } from "vitest";

import { fitRanker } from "@/dev/edges/fitRanker";
import { createExamples, type TrainingExample } from "@/dev/edges/trainingExamples";
import { renderTrainingScene } from "@/dev/edges/trainingScene";
import type { RankerWeights } from "@/vision/edges/network";
import shippedWeights from "@/vision/edges/rankerWeights.json";

const examples: TrainingExample[] = [];

function getLayerShapes({ side, hidden, output }: RankerWeights): number[][] {
  return [side, hidden, output].map((layer) => [layer.length, layer[0].length]);
}

beforeAll(async () => {
  for (let seed = 0; seed < 10; seed++)
    examples.push(...(await createExamples(seed, await renderTrainingScene(seed))));
});

it("ships weights whose shape matches the current features", () => {
  expect(getLayerShapes(shippedWeights)).toEqual(getLayerShapes(fitRanker(examples, 0, () => {})));
});

it("labels some proposal as the page in most training examples", () => {
  const solvable = examples.filter(({ costs }) => Math.min(...costs) < 0.08);
  expect(solvable.length / examples.length).toBeGreaterThan(0.8);
});

it("reduces the regret on its training examples", () => {
  const regrets: number[] = [];
  fitRanker(examples, 40, (regret) => regrets.push(regret));
  expect(regrets.at(-1)).toBeLessThan(regrets[0] / 3);
});
