import type { Point } from "@/vision/types";

import { getOffset } from "./geometry";
import { BLACK_OFFSET, type Raster } from "./raster";
import { convertFromStrip, type SideStrip } from "./sideStrip";
import { interpolatePeak } from "./statistics";

/** A local maximum of the colour gradient across a side, in strip coordinates. */
export interface EdgePeak extends Point {
  /** The colour difference as a fraction of the luminance. */
  contrast: number;
  isDarkerOutside: boolean;
  /** The darkening ends within three pixels, so this is not noise on a slope of shading or blur. */
  isSharp: boolean;
}

/** A sample of a profile sums two components of three pixels. */
const PROFILE_BLACK_OFFSET = 6 * BLACK_OFFSET;
const MIN_PEAK_CONTRAST = 0.008;

/** Red and blue levels across a side, each summed over three pixels along it. */
interface ColorProfile {
  reds: Uint16Array;
  blues: Uint16Array;
  sampleCount: number;
  firstOffset: number;
  offsetStep: number;
}

/** Walks along the pixel row or column nearest the strip's normal, which needs no interpolation. */
function sampleProfile(
  detail: Raster,
  strip: SideStrip,
  x: number,
  minOffset: number,
  maxOffset: number,
): ColorProfile {
  const { data, width, height, pixelsPerUnit } = detail;
  const { normalX, normalY } = strip.line;
  const middle = convertFromStrip(strip, x, (minOffset + maxOffset) / 2);
  const column = Math.floor(middle.x * pixelsPerUnit + width / 2);
  const row = Math.floor(middle.y * pixelsPerUnit + height / 2);
  const middleOffset = getOffset(strip.line, {
    x: (column + 0.5 - width / 2) / pixelsPerUnit,
    y: (row + 0.5 - height / 2) / pixelsPerUnit,
  });
  const horizontal = { position: column, size: width, stride: 4, cosine: normalX };
  const vertical = { position: row, size: height, stride: width * 4, cosine: normalY };
  const across = Math.abs(normalX) > Math.abs(normalY) ? horizontal : vertical;
  const along = across === horizontal ? vertical : horizontal;
  const direction = Math.sign(across.cosine);
  const offsetStep = Math.abs(across.cosine) / pixelsPerUnit;
  const reach = Math.ceil((maxOffset - minOffset) / 2 / offsetStep) + 2;
  const inwardPixelCount = direction > 0 ? across.position : across.size - 1 - across.position;
  const firstStep = -Math.min(reach, inwardPixelCount);
  const lastStep = Math.min(reach, across.size - 1 - inwardPixelCount);
  const isInside = along.position >= 1 && along.position <= along.size - 2;
  const sampleCount = isInside ? Math.max(0, lastStep - firstStep + 1) : 0;

  const reds = new Uint16Array(sampleCount);
  const blues = new Uint16Array(sampleCount);
  const { stride } = along;
  const indexStep = direction * across.stride;
  let index = (row * width + column) * 4 + firstStep * indexStep;
  for (let sample = 0; sample < sampleCount; sample++, index += indexStep) {
    reds[sample] = data[index - stride] + data[index] + data[index + stride];
    blues[sample] = data[index - stride + 2] + data[index + 2] + data[index + stride + 2];
  }
  return {
    reds,
    blues,
    sampleCount,
    firstOffset: middleOffset + firstStep * offsetStep,
    offsetStep,
  };
}

/** Positive if the profile gets darker at `sample`, and 0 beyond its ends. */
function getDarkening({ reds, blues, sampleCount }: ColorProfile, sample: number): number {
  if (sample < 1 || sample > sampleCount - 2) return 0;
  return reds[sample - 1] + blues[sample - 1] - reds[sample + 1] - blues[sample + 1];
}

/** The edges that cross the strip's normal at `x`, from `minOffset` to `maxOffset`. */
export function findEdgePeaks(
  detail: Raster,
  strip: SideStrip,
  x: number,
  minOffset: number,
  maxOffset: number,
): EdgePeak[] {
  const profile = sampleProfile(detail, strip, x, minOffset, maxOffset);
  const { reds, blues, sampleCount, firstOffset, offsetStep } = profile;
  const peaks: EdgePeak[] = [];
  let before = Infinity;
  let gradient = Infinity;
  for (let sample = 0; sample < sampleCount - 2; sample++) {
    const red = reds[sample + 2] - reds[sample];
    const blue = blues[sample + 2] - blues[sample];
    const after = (red < 0 ? -red : red) + (blue < 0 ? -blue : blue);
    const isPeak = gradient > before && gradient >= after;
    const contrast = isPeak
      ? gradient / (reds[sample - 1] + blues[sample - 1] + PROFILE_BLACK_OFFSET)
      : 0;
    if (contrast >= MIN_PEAK_CONTRAST) {
      peaks.push({
        x,
        y: firstOffset + (sample + interpolatePeak(before, gradient, after)) * offsetStep,
        contrast,
        isDarkerOutside: getDarkening(profile, sample) > 0,
        isSharp:
          Math.max(Math.abs(getDarkening(profile, sample - 3)), getDarkening(profile, sample + 3)) <
          gradient / 2,
      });
    }
    before = gradient;
    gradient = after;
  }
  return peaks;
}
