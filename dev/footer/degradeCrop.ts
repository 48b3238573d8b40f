import type { Random } from "@/dev/scenes/random";
import type { GrayImage } from "@/vision/types";

/** Turns clean ink coverage (0 to 1) into what a camera gives: warped, soft, unevenly lit, noisy. */
export function degradeCrop(
  coverage: Float32Array,
  width: number,
  height: number,
  random: Random,
): GrayImage {
  const sigma = random.boolean(0.05) ? random.float(1.4, 2.2) : random.float(0.4, 1.4);
  const warped = warpGlyphs(coverage, width, height, random);
  const blurred = blurAlongAxis(
    blurAlongAxis(warped, 1, sigma),
    width,
    sigma * random.float(0.75, 1.3),
  );

  const paper = random.float(70, 240);
  const contrast = random.float(0.4, 0.95);
  const noise = paper * random.float(0.06, 0.26) ** 2;
  const [slopeX, slopeY] = [random.float(-0.15, 0.05) / width, random.float(-0.08, 0.08) / height];
  const data = new Uint8ClampedArray(width * height);
  for (let y = 0, offset = 0; y < height; y++) {
    for (let x = 0; x < width; x++, offset++) {
      const light = paper * (1 + slopeX * x + slopeY * y);
      data[offset] = light * (1 - contrast * blurred[offset]) + random.float(-noise, noise);
    }
  }
  return { data: new Uint8Array(data.buffer), width, height };
}

/** Shifts waists, bowls and stems a little, which stands in for faces outside the training set. */
function warpGlyphs(
  source: Float32Array,
  width: number,
  height: number,
  random: Random,
): Float32Array {
  const result = new Float32Array(source.length);
  const [amplitudeX, amplitudeY] = [random.float(0, 0.7), random.float(0, 1.8)];
  const [frequencyX, frequencyY] = [random.float(0.15, 0.35), random.float(0.03, 0.14)];
  const phase = random.float(0, 2 * Math.PI);
  const rowWeights = Float32Array.from(
    { length: height },
    (_, y) => Math.sin((Math.PI * y) / height) ** 4,
  );

  for (let x = 2; x < width - 3; x++) {
    const shiftX = amplitudeX * Math.sin(x * frequencyX + phase);
    const waistShiftX = amplitudeX * Math.cos(x * frequencyX * 1.3 - phase);
    const shiftY = amplitudeY * Math.sin(x * frequencyY - phase);
    for (let y = 1; y < height - 2; y++) {
      const sourceX = x + shiftX + waistShiftX * rowWeights[y];
      const sourceY = y + shiftY * rowWeights[y];
      const weightX = sourceX - Math.floor(sourceX);
      const offset = Math.floor(sourceY) * width + Math.floor(sourceX);
      const above = source[offset] * (1 - weightX) + source[offset + 1] * weightX;
      const below = source[offset + width] * (1 - weightX) + source[offset + width + 1] * weightX;
      result[y * width + x] = above + (below - above) * (sourceY - Math.floor(sourceY));
    }
  }
  return result;
}

/** A Gaussian blur between elements that are `stride` apart. */
function blurAlongAxis(source: Float32Array, stride: number, sigma: number): Float32Array {
  const radius = Math.ceil(2 * sigma);
  const kernel = Float32Array.from({ length: 2 * radius + 1 }, (_, index) =>
    Math.exp(-((index - radius) ** 2) / (2 * sigma ** 2)),
  );
  const kernelSum = kernel.reduce((sum, weight) => sum + weight);
  const margin = radius * stride;
  const result = new Float32Array(source.length + 2 * margin);
  for (let offset = 0; offset < source.length; offset++) {
    if (source[offset] === 0) continue;
    const value = source[offset] / kernelSum;
    for (let index = 0; index < kernel.length; index++)
      result[offset + index * stride] += value * kernel[index];
  }
  return result.subarray(margin, margin + source.length);
}
