import { readFile, writeFile } from "node:fs/promises";
import { setImmediate } from "node:timers/promises";
import { parseArgs } from "node:util";

import { format, resolveConfig } from "prettier";
import { z } from "zod";

import { createRandom } from "@/dev/scenes/random";
import { OUTPUT_CHANNEL_COUNT } from "@/vision/footer/classes";
import type { ConvolutionLayer } from "@/vision/footer/network";
import { INPUT_HEIGHT } from "@/vision/footer/normalizeLine";

import { computeGradients, initializeBackend, type TrainableLayer } from "./gradients";
import { createOptimizer, initializeLayers, type LayerShape } from "./optimizer";
import { createTrainingExample } from "./trainingExample";

/** Each output frame sees 28 input columns, which is about three characters. */
const LAYER_SHAPES: LayerShape[] = [
  { kernelSize: 4, stride: 2, dilation: 1, channelCount: 56 },
  { kernelSize: 3, stride: 1, dilation: 1, channelCount: 72 },
  { kernelSize: 3, stride: 1, dilation: 2, channelCount: 80 },
  { kernelSize: 3, stride: 1, dilation: 3, channelCount: 80 },
  { kernelSize: 1, stride: 1, dilation: 1, channelCount: OUTPUT_CHANNEL_COUNT },
];

const BATCH_SIZE = 24;
/** Rendering an example costs as much as learning from it, so the rest of a batch is replayed. */
const NEW_EXAMPLES_PER_BATCH = 10;
const REPLAY_BUFFER_SIZE = 4000;
const WARMUP_STEPS = 100;
const LOG_INTERVAL_STEPS = 1000;

const optionsSchema = z.object({
  steps: z.coerce.number().int().positive().default(26000),
  "learning-rate": z.coerce.number().positive().default(0.002),
  /** Continues from these weights instead of random ones. */
  "initial-model": z.string().optional(),
  output: z.string().default("vision/footer/model.json"),
});

async function trainModel(options: z.infer<typeof optionsSchema>): Promise<void> {
  const {
    steps: stepCount,
    "learning-rate": peakLearningRate,
    "initial-model": initialModelPath,
    output: outputPath,
  } = options;
  const random = createRandom(1, "footer-model");
  const layers = initializeLayers(LAYER_SHAPES, INPUT_HEIGHT, random);
  if (initialModelPath) await loadWeights(layers, initialModelPath);
  const applyGradients = createOptimizer(layers);
  let replayBuffer = Array.from({ length: REPLAY_BUFFER_SIZE }, () =>
    createTrainingExample(random),
  );
  let lossSum = 0;
  await initializeBackend();

  for (let step = 1; step <= stepCount; step++) {
    const replayed = Array.from({ length: BATCH_SIZE - NEW_EXAMPLES_PER_BATCH }, () =>
      random.pick(replayBuffer),
    );
    const created = Array.from({ length: NEW_EXAMPLES_PER_BATCH }, () =>
      createTrainingExample(random),
    );
    replayBuffer = [...replayBuffer.slice(created.length), ...created];
    lossSum += computeGradients(layers, [...created, ...replayed]);
    applyGradients(peakLearningRate * Math.min(step / WARMUP_STEPS, 1 - step / stepCount));

    if (step % LOG_INTERVAL_STEPS === 0) {
      console.log(
        `step ${step}/${stepCount}: loss ${(lossSum / LOG_INTERVAL_STEPS / BATCH_SIZE).toFixed(3)}`,
      );
      lossSum = 0;
    }
    // The canvas library frees native memory only between turns of the event loop.
    await setImmediate();
  }
  const formatOptions = { ...(await resolveConfig(__filename)), parser: "json" };
  await writeFile(outputPath, await format(serializeModel(layers), formatOptions));
}

async function loadWeights(layers: TrainableLayer[], modelPath: string): Promise<void> {
  const savedLayers: ConvolutionLayer[] = JSON.parse(await readFile(modelPath, "utf8"));
  layers.forEach((layer, index) => {
    layer.weights.set(savedLayers[index].weights);
    layer.biases.set(savedLayers[index].biases);
  });
}

function serializeModel(layers: ConvolutionLayer[]): string {
  const roundValues = (values: ArrayLike<number>) =>
    Array.from(values, (value) => Number(value.toFixed(3)));
  return JSON.stringify(
    layers.map(({ kernelSize, stride, dilation, biases, weights }) => ({
      kernelSize,
      stride,
      dilation,
      biases: roundValues(biases),
      weights: roundValues(weights),
    })),
  );
}

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: {
      steps: { type: "string" },
      "learning-rate": { type: "string" },
      "initial-model": { type: "string" },
      output: { type: "string" },
    },
  });
  const options = optionsSchema.parse(values);
  await trainModel(options);
  console.log(`Wrote ${options.output}`);
}

main().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
