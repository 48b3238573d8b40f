import { applySoftmax } from "@/vision/math";

import { TOKENS, LINE_STYLES } from "./classes";

/** `frameCount` vectors of `channelCount` values, one after another, from left to right. */
export interface Sequence {
  values: Float32Array;
  frameCount: number;
  channelCount: number;
}

export interface ConvolutionShape {
  kernelSize: number;
  stride: number;
  dilation: number;
}

/** A zero-padded one-dimensional convolution. Its output channel count is a multiple of 8. */
export interface ConvolutionLayer extends ConvolutionShape {
  /** Indexed by kernel position, then input channel, then output channel. */
  weights: ArrayLike<number>;
  biases: ArrayLike<number>;
}

/** Returns the input frame that `kernelIndex` reads for `outputFrame`. It may be out of range. */
export function getInputFrame(
  layer: ConvolutionShape,
  outputFrame: number,
  kernelIndex: number,
): number {
  return (
    outputFrame * layer.stride + (kernelIndex - ((layer.kernelSize - 1) >> 1)) * layer.dilation
  );
}

const BLOCK_SIZE = 8;

/** The weights from one input to eight outputs. Hermes reads a field faster than an element. */
function readWeightBlock(weights: ArrayLike<number>, offset: number) {
  return {
    weight0: weights[offset],
    weight1: weights[offset + 1],
    weight2: weights[offset + 2],
    weight3: weights[offset + 3],
    weight4: weights[offset + 4],
    weight5: weights[offset + 5],
    weight6: weights[offset + 6],
    weight7: weights[offset + 7],
  };
}

/** A layer whose weights are arranged for `applyLayer`. */
export interface PackedLayer extends Omit<ConvolutionLayer, "weights"> {
  /** Indexed by group of output channels, then by kernel position and input channel. */
  blocks: ReturnType<typeof readWeightBlock>[][];
}

export function packLayer({ weights, ...layer }: ConvolutionLayer): PackedLayer {
  const channelCount = layer.biases.length;
  const blocks = Array.from({ length: channelCount / BLOCK_SIZE }, (_, groupIndex) =>
    Array.from({ length: weights.length / channelCount }, (_, inputIndex) =>
      readWeightBlock(weights, inputIndex * channelCount + groupIndex * BLOCK_SIZE),
    ),
  );
  return { ...layer, blocks };
}

/**
 * Applies ReLU to `input`, then the convolution. Most inputs are not positive, so gathering the
 * others first and accumulating eight outputs at a time saves most of the work in an interpreter.
 */
export function applyLayer(input: Sequence, layer: PackedLayer): Sequence {
  const { blocks, biases, kernelSize } = layer;
  const { values: inputValues, channelCount: inputChannelCount } = input;
  const channelCount = biases.length;
  const frameCount = Math.floor(input.frameCount / layer.stride);
  const values = new Float32Array(frameCount * channelCount);
  const activeValues: number[] = [];
  const activeIndices: number[] = [];

  for (let frame = 0; frame < frameCount; frame++) {
    let activeCount = 0;
    for (let kernelIndex = 0; kernelIndex < kernelSize; kernelIndex++) {
      const inputFrame = getInputFrame(layer, frame, kernelIndex);
      if (inputFrame < 0 || inputFrame >= input.frameCount) continue;
      const inputOffset = inputFrame * inputChannelCount;
      for (let channel = 0; channel < inputChannelCount; channel++) {
        const value = inputValues[inputOffset + channel];
        if (value <= 0) continue;
        activeValues[activeCount] = value;
        activeIndices[activeCount++] = kernelIndex * inputChannelCount + channel;
      }
    }

    for (let channel = 0; channel < channelCount; channel += BLOCK_SIZE) {
      const groupBlocks = blocks[channel / BLOCK_SIZE];
      let sum0 = biases[channel];
      let sum1 = biases[channel + 1];
      let sum2 = biases[channel + 2];
      let sum3 = biases[channel + 3];
      let sum4 = biases[channel + 4];
      let sum5 = biases[channel + 5];
      let sum6 = biases[channel + 6];
      let sum7 = biases[channel + 7];
      for (let index = 0; index < activeCount; index++) {
        const value = activeValues[index];
        const block = groupBlocks[activeIndices[index]];
        sum0 += value * block.weight0;
        sum1 += value * block.weight1;
        sum2 += value * block.weight2;
        sum3 += value * block.weight3;
        sum4 += value * block.weight4;
        sum5 += value * block.weight5;
        sum6 += value * block.weight6;
        sum7 += value * block.weight7;
      }
      const outputOffset = frame * channelCount + channel;
      values[outputOffset] = sum0;
      values[outputOffset + 1] = sum1;
      values[outputOffset + 2] = sum2;
      values[outputOffset + 3] = sum3;
      values[outputOffset + 4] = sum4;
      values[outputOffset + 5] = sum5;
      values[outputOffset + 6] = sum6;
      values[outputOffset + 7] = sum7;
    }
  }
  return { values, frameCount, channelCount };
}

/** Returns one distribution over `TOKENS` for each frame of the network's output. */
export function getTokenProbabilities({ values, frameCount, channelCount }: Sequence): number[][] {
  return Array.from({ length: frameCount }, (_, frame) =>
    applySoftmax(values.subarray(frame * channelCount, frame * channelCount + TOKENS.length)),
  );
}

/** Returns the distribution over `LINE_STYLES`, from the mean of the frames' logits. */
export function getStyleProbabilities({ values, frameCount, channelCount }: Sequence): number[] {
  const meanLogits = LINE_STYLES.map((_, styleIndex) => {
    let sum = 0;
    for (let frame = 0; frame < frameCount; frame++)
      sum += values[frame * channelCount + TOKENS.length + styleIndex];
    return sum / frameCount;
  });
  return applySoftmax(meanLogits);
}
