// Rebuilds vision/edges/rankerWeights.json from generated scenes. It reads no photograph.
import { writeFileSync } from "node:fs";
import { parseArgs } from "node:util";

import { fitRanker } from "./fitRanker";
import { loadTrainingScene } from "./sceneCache";
import { createExamples, type TrainingExample } from "./trainingExamples";

const WEIGHTS_PATH = "vision/edges/rankerWeights.json";
const WEIGHT_DECIMAL_COUNT = 3;

async function buildModel(): Promise<void> {
  const { values } = parseArgs({
    options: {
      scenes: { type: "string", default: "4500" },
      epochs: { type: "string", default: "8" },
      cache: { type: "string", default: ".data/outline-scenes" },
    },
  });
  const examples: TrainingExample[] = [];
  for (let seed = 0; seed < Number(values.scenes); seed++) {
    examples.push(...(await createExamples(seed, await loadTrainingScene(values.cache, seed))));
    if ((seed + 1) % 500 === 0) console.log(`${seed + 1} scenes, ${examples.length} examples`);
  }
  const weights = fitRanker(examples, Number(values.epochs), (meanRegret) =>
    console.log(`mean regret ${meanRegret.toFixed(4)}`),
  );
  const roundWeight = (_key: string, value: unknown) =>
    typeof value === "number" ? Number(value.toFixed(WEIGHT_DECIMAL_COUNT)) : value;
  writeFileSync(WEIGHTS_PATH, JSON.stringify(weights, roundWeight));
}

void buildModel();
