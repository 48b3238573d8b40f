/** One row for each output: the weight of each input, then the bias. */
export type Layer = number[][];

/** Scores a proposal from the evidence along its four sides and the evidence of its whole. */
export interface RankerWeights {
  /** Encodes one side. All four sides share it, so the order of the sides does not matter. */
  side: Layer;
  /** Reads the mean and the maximum of the four encodings, then the quadrilateral's features. */
  hidden: Layer;
  output: Layer;
}

/** Outputs below `minOutput` are raised to it, so 0 gives a rectified linear layer. */
export function applyLayer(layer: Layer, inputs: number[], minOutput: number): number[] {
  const inputCount = inputs.length;
  // Many features and rectified outputs are zero.
  const activeIndices: number[] = [];
  for (let index = 0; index < inputCount; index++) {
    if (inputs[index] !== 0) activeIndices.push(index);
  }
  const activeCount = activeIndices.length;
  return layer.map((weights) => {
    let sum = weights[inputCount];
    for (let position = 0; position < activeCount; position++) {
      const index = activeIndices[position];
      sum += weights[index] * inputs[index];
    }
    return sum > minOutput ? sum : minOutput;
  });
}

export function encodeSide(weights: RankerWeights, sideFeatures: number[]): number[] {
  return applyLayer(weights.side, sideFeatures, 0);
}

/** Returns the intermediate values too, which training needs for the gradient. */
export function scoreQuad(
  weights: RankerWeights,
  [a, b, c, d]: number[][],
  quadFeatures: number[],
) {
  const pooled: number[] = [];
  for (let unit = 0; unit < a.length; unit++) {
    pooled.push(
      (a[unit] + b[unit] + c[unit] + d[unit]) / 4,
      Math.max(a[unit], b[unit], c[unit], d[unit]),
    );
  }
  const inputs = pooled.concat(quadFeatures);
  const hidden = applyLayer(weights.hidden, inputs, 0);
  return { inputs, hidden, score: applyLayer(weights.output, hidden, -Infinity)[0] };
}
