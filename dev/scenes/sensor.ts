import { readSharp, type RgbaImage, toSharp } from "./image";
import type { Random } from "./random";

export type ExifOrientation = 1 | 2 | 3 | 4 | 5 | 6 | 7 | 8;

/** The transform that each orientation tag undoes. sharp mirrors before it rotates. */
const STORED_TRANSFORMS: Record<ExifOrientation, { isMirrored: boolean; angle: number }> = {
  1: { isMirrored: false, angle: 0 },
  2: { isMirrored: true, angle: 0 },
  3: { isMirrored: false, angle: 180 },
  4: { isMirrored: true, angle: 180 },
  5: { isMirrored: true, angle: 270 },
  6: { isMirrored: false, angle: 270 },
  7: { isMirrored: true, angle: 90 },
  8: { isMirrored: false, angle: 90 },
};

const MIN_SHARP_SIGMA = 0.3;
const NOISE_TABLE_SIZE = 1 << 15;

export async function applyDefocus(frame: RgbaImage, sigma: number): Promise<RgbaImage> {
  if (sigma < MIN_SHARP_SIGMA) return frame;
  return readSharp(toSharp(frame).blur({ sigma, minAmplitude: 0.05 }));
}

/** Averages shifted copies of `frame` along a streak of `length` pixels in a random direction. */
export function applyMotionBlur(frame: RgbaImage, random: Random, length: number): RgbaImage {
  const angle = random.float(0, Math.PI);
  let result = frame;
  // Each pass halves the distance and doubles the number of copies.
  for (let distance = length / 4; distance >= 0.5; distance /= 2) {
    result = averageShiftedCopies(
      result,
      Math.round(distance * Math.cos(angle)),
      Math.round(distance * Math.sin(angle)),
    );
  }
  return result;
}

function averageShiftedCopies(
  { data, width, height }: RgbaImage,
  shiftX: number,
  shiftY: number,
): RgbaImage {
  const result = new Uint8Array(data);
  const shift = (shiftY * width + shiftX) * 4;
  for (let y = Math.abs(shiftY); y < height - Math.abs(shiftY); y++) {
    const end = ((y + 1) * width - Math.abs(shiftX)) * 4;
    for (let offset = (y * width + Math.abs(shiftX)) * 4; offset < end; offset++) {
      result[offset] = (data[offset - shift] + data[offset + shift] + 1) >> 1;
    }
  }
  return { data: result, width, height };
}

/** Adds luminance noise with standard deviation `sigma` in place. */
export function applyNoise(
  { data, width, height }: RgbaImage,
  random: Random,
  sigma: number,
): void {
  // The sum of three uniform values in [-1, 1) is near normal, with unit variance.
  const table = new Int16Array(NOISE_TABLE_SIZE + width).map(() =>
    Math.round(sigma * (random.float(-1, 1) + random.float(-1, 1) + random.float(-1, 1))),
  );
  for (let y = 0; y < height; y++) {
    const row = new Uint8ClampedArray(data.buffer, data.byteOffset + y * width * 4, width * 4);
    addRowNoise(row, table.subarray(random.integer(0, NOISE_TABLE_SIZE)));
  }
}

function addRowNoise(row: Uint8ClampedArray, noise: Int16Array): void {
  for (let x = 0, offset = 0; offset < row.length; x++, offset += 4) {
    row[offset] += noise[x];
    row[offset + 1] += noise[x];
    row[offset + 2] += noise[x];
  }
}

/** Encodes a JPEG that shows `frame` once a viewer has applied its `orientation` tag. */
export function encodeJpeg(
  frame: RgbaImage,
  quality: number,
  orientation: ExifOrientation,
): Promise<Buffer> {
  const { isMirrored, angle } = STORED_TRANSFORMS[orientation];
  const pipeline = toSharp(frame).removeAlpha().flop(isMirrored).rotate(angle);
  if (orientation !== 1) pipeline.withMetadata({ orientation });
  return pipeline.jpeg({ quality, optimiseCoding: false }).toBuffer();
}
