import "@tensorflow/tfjs-backend-wasm";

import * as tf from "@tensorflow/tfjs-core";

import { type ConvolutionLayer, getInputFrame } from "@/vision/footer/network";

import { computeLoss } from "./loss";
import type { TrainingExample } from "./trainingExample";

export interface TrainableLayer extends ConvolutionLayer {
  weights: Float32Array;
  biases: Float32Array;
  weightGradients: Float32Array;
  biasGradients: Float32Array;
}

/** An example's rows in a batch. All lines are laid end to end in one matrix, a frame to a row. */
interface PackedExample extends TrainingExample {
  firstRow: number;
  rowCount: number;
}

/** Zero rows between lines. No layer may reach farther than this to either side. */
const GAP_ROWS = 3;
/** An L1 penalty. The phone skips zero activations, so a sparser network reads faster. */
const ACTIVATION_PENALTY = 1e-4;

export async function initializeBackend(): Promise<void> {
  if (!(await tf.setBackend("wasm"))) throw new Error("Cannot start the WebAssembly backend");
}

/** Writes the gradient of the batch's total loss to `layers`, and returns that loss. */
export function computeGradients(layers: TrainableLayer[], examples: TrainingExample[]): number {
  const { packed, patches, mask } = packExamples(examples, layers[0]);
  return tf.tidy(() => {
    const weights = layers.map((layer) => tf.reshape(layer.weights, [-1, layer.biases.length]));
    const inputs = [tf.relu(tf.reshape(patches, [mask.length, -1]))];
    const activations: tf.Tensor[] = [];
    const applyLayer = (index: number) =>
      tf.add(tf.matMul(inputs[index], weights[index]), layers[index].biases);

    const lastIndex = layers.length - 1;
    for (let index = 0; index < lastIndex; index++) {
      activations[index] = tf.mul(
        tf.relu(applyLayer(index)),
        createRowMask(mask, layers[index].biases.length),
      );
      inputs[index + 1] = gatherPatches(activations[index], layers[index + 1]);
    }
    const logits = applyLayer(lastIndex);
    const { loss, gradients } = computeBatchLoss(
      packed,
      logits.dataSync<"float32">(),
      layers[lastIndex].biases.length,
    );

    let gradient = tf.tensor(gradients, logits.shape);
    for (let index = lastIndex; index > 0; index--) {
      writeLayerGradients(layers[index], inputs[index], gradient);
      const inputGradient = scatterPatches(
        tf.matMul(gradient, tf.transpose(weights[index])),
        layers[index],
      );
      gradient = tf.mul(tf.add(inputGradient, ACTIVATION_PENALTY), tf.step(activations[index - 1]));
    }
    writeLayerGradients(layers[0], inputs[0], gradient);
    return loss;
  });
}

function writeLayerGradients(
  layer: TrainableLayer,
  input: tf.Tensor,
  outputGradient: tf.Tensor,
): void {
  // The transpose options of `matMul` would bypass the backend's SIMD kernel.
  const transposed = tf.transpose(outputGradient);
  layer.weightGradients.set(tf.transpose(tf.matMul(transposed, input)).dataSync());
  layer.biasGradients.set(tf.sum(transposed, 1).dataSync());
}

/** Puts side by side the frames that a layer with stride 1 reads for each output frame. */
function gatherPatches(frames: tf.Tensor, layer: ConvolutionLayer): tf.Tensor {
  const padded = padRows(frames);
  const parts = getKernelOffsets(layer).map((offset) =>
    tf.slice(padded, [GAP_ROWS + offset, 0], frames.shape),
  );
  return tf.concat(parts, 1);
}

/** The adjoint of `gatherPatches`. */
function scatterPatches(patches: tf.Tensor, layer: ConvolutionLayer): tf.Tensor {
  const padded = padRows(patches);
  const rowCount = patches.shape[0];
  const channelCount = patches.size / rowCount / layer.kernelSize;
  const parts = getKernelOffsets(layer).map((offset, index) =>
    tf.slice(padded, [GAP_ROWS - offset, index * channelCount], [rowCount, channelCount]),
  );
  return parts.reduce((sum, part) => tf.add(sum, part));
}

function getKernelOffsets(layer: ConvolutionLayer): number[] {
  return Array.from({ length: layer.kernelSize }, (_, index) => getInputFrame(layer, 0, index));
}

function padRows(matrix: tf.Tensor): tf.Tensor {
  return tf.pad(matrix, [
    [GAP_ROWS, GAP_ROWS],
    [0, 0],
  ]);
}

function createRowMask(mask: Uint8Array, channelCount: number): tf.Tensor {
  const values = new Float32Array(mask.length * channelCount);
  mask.forEach((value, row) => values.fill(value, row * channelCount, (row + 1) * channelCount));
  return tf.tensor(values, [mask.length, channelCount]);
}

/** Returns the first layer's input patches, and a mask that is 0 for the rows between lines. */
function packExamples(examples: TrainingExample[], layer: ConvolutionLayer) {
  let totalRows = 0;
  const packed = examples.map((example): PackedExample => {
    const firstRow = totalRows;
    const rowCount = Math.floor(example.input.frameCount / layer.stride);
    totalRows += rowCount + GAP_ROWS;
    return { ...example, firstRow, rowCount };
  });

  const patchSize = layer.weights.length / layer.biases.length;
  const patches = new Float32Array(totalRows * patchSize);
  const mask = new Uint8Array(totalRows);
  for (const { input, firstRow, rowCount } of packed) {
    mask.fill(1, firstRow, firstRow + rowCount);
    for (let row = 0; row < rowCount; row++) {
      const start = getInputFrame(layer, row, 0) * input.channelCount;
      const paddingLength = Math.max(0, -start);
      patches.set(
        input.values.subarray(start + paddingLength, start + patchSize),
        (firstRow + row) * patchSize + paddingLength,
      );
    }
  }
  return { packed, patches, mask };
}

function computeBatchLoss(packed: PackedExample[], logits: Float32Array, channelCount: number) {
  const gradients = new Float32Array(logits.length);
  let loss = 0;
  for (const example of packed) {
    const start = example.firstRow * channelCount;
    const end = start + example.rowCount * channelCount;
    const output = {
      values: logits.subarray(start, end),
      frameCount: example.rowCount,
      channelCount,
    };
    loss += computeLoss(output, example, gradients.subarray(start, end));
  }
  return { loss, gradients };
}
