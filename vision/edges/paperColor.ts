import { normalize } from "./geometry";
import { type Color, getChromaDistance, getColor, getPixelIndex, type Raster } from "./raster";
import { getMedian, getQuantile } from "./statistics";

const SAMPLE_RADIUS = 36;
const SAMPLE_SPACING = 8;

/** The page is under the photo's centre, and its blank parts are the brighter pixels there. */
export function estimatePaperColor(frame: Raster): Color {
  const colors: Color[] = [];
  for (let y = -SAMPLE_RADIUS; y <= SAMPLE_RADIUS; y += SAMPLE_SPACING) {
    for (let x = -SAMPLE_RADIUS; x <= SAMPLE_RADIUS; x += SAMPLE_SPACING) {
      colors.push(getColor(frame, getPixelIndex(frame, x, y)));
    }
  }
  const threshold = getQuantile(
    colors.map((color) => color.brightness),
    0.6,
  );
  const blanks = colors.filter((color) => color.brightness >= threshold);
  return {
    brightness: getMedian(blanks.map((color) => color.brightness)),
    warmth: getMedian(blanks.map((color) => color.warmth)),
    tint: getMedian(blanks.map((color) => color.tint)),
  };
}

/** From 0 to 1: whether `color` could be the same paper as `paper`, lit or in shadow. */
export function getPaperLikeness(color: Color, paper: Color): number {
  const darkening = paper.brightness - color.brightness;
  // A shadow is lit by other lamps than its surroundings, so its hue drifts with its depth.
  const chromaDrift = darkening > 0 ? 0.1 * darkening : 0;
  const chromaDistance = getChromaDistance(color, paper) - chromaDrift;
  return normalize(chromaDistance, 0.3, 0.06) * normalize(darkening, 1.2, 0.4);
}
