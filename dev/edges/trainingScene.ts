import { createCamera, projectPage } from "@/dev/scenes/camera";
import { type Bow, compositeLayers, type Layer } from "@/dev/scenes/compositor";
import { createDeskLayer } from "@/dev/scenes/desk";
import { createHandLayers } from "@/dev/scenes/hands";
import { type RgbaImage, toSharp } from "@/dev/scenes/image";
import { applyLighting } from "@/dev/scenes/lighting";
import { createRandom, type Random } from "@/dev/scenes/random";
import { applyNoise } from "@/dev/scenes/sensor";
import { DESK_KINDS, resolveSettings, type SceneSettings } from "@/dev/scenes/settings";
import type { Quad } from "@/vision/types";

import { createRandomColor } from "./painting";
import { createRandomDeskLayer, createSheetLayer, type SheetStyle } from "./trainingLayers";

export interface TrainingScene {
  jpeg: Buffer;
  /** Null if there is no page. */
  corners: Quad | null;
}

function createSettings(seed: number, random: Random): SceneSettings {
  const getGain = () => 1 - 0.35 * random.float(0, 1) ** 3;
  const [red, blue] = [getGain(), getGain()];
  return resolveSettings(seed, "plain", {
    tilt: 46 * random.float(0, 1) ** 2.5,
    tiltDirection: random.boolean(0.7) ? random.float(-35, 35) : random.float(0, 360),
    rotation:
      random.pick([0, 0, 0, 180, 180, 90]) +
      (random.boolean(0.15) ? random.float(-45, 45) : random.sign() * 10 * random.float(0, 1) ** 2),
    fill: random.boolean(0.2) ? random.float(0.38, 0.7) : random.float(0.7, 0.95),
    framing: random.boolean(0.04) ? "no-page" : "whole",
    desk: random.pick(DESK_KINDS),
    clutterCount: random.pick([0, 1, 2, 8]),
    pileCount: random.boolean(0.18) ? random.integer(1, 4) : 0,
    gutter: random.boolean(0.22) ? random.pick(["left", "right"] as const) : null,
    hand: random.boolean(0.18)
      ? random.pick(["thumb", "two-thumbs", "fingers", "corner", "over-writing"] as const)
      : null,
    brightness: 1 - 0.72 * random.float(0, 1) ** 2,
    lightColor: [red, Math.min(1, (red + blue) / 2 + random.float(-0.04, 0.06)), blue],
    shadow: random.boolean(0.3) ? random.float(0.1, 0.65) : 0,
    noise: random.float(0.3, 2.5),
  });
}

function createSheetStyle(random: Random): SheetStyle {
  const softnessMm = 0.3 + 3 * random.float(0, 1) ** 3;
  return {
    widthMm: random.boolean(0.7) ? 210 : random.pick([230, 230, random.integer(140, 280)]),
    heightMm: 297,
    color: createRandomColor(random, random.boolean(0.2) ? 82 : 93, 100),
    shadow: {
      opacity: random.boolean(0.12) ? 0 : random.float(0.05, 0.5),
      x: random.float(-1.3, 1.3) * softnessMm,
      y: random.float(-1.3, 1.3) * softnessMm,
      softnessMm,
    },
  };
}

function createBow(
  random: Random,
  { texture, pixelsPerMm }: Layer,
  style: SheetStyle,
  gutter: SceneSettings["gutter"],
): Bow {
  const maxBowMm = gutter ? random.float(1, 9) : 5 * random.float(0, 1) ** 3;
  function createProfile(length: number, lengthMm: number, peakMm: number): Float32Array {
    const skew = gutter ? random.float(0.5, 0.9) : random.float(0.6, 2.5);
    return Float32Array.from({ length }, (_, index) => {
      const position = Math.min(
        1,
        Math.max(0, 0.5 + (index - length / 2) / pixelsPerMm / lengthMm),
      );
      return (
        peakMm *
        pixelsPerMm *
        Math.sin(Math.PI * (gutter === "right" ? 1 - position : position) ** skew)
      );
    });
  }
  return {
    top: createProfile(texture.width, style.widthMm, random.float(-0.6, 1) * maxBowMm),
    bottom: createProfile(texture.width, style.widthMm, random.float(-1, 0.6) * maxBowMm),
    side: createProfile(
      texture.height,
      style.heightMm,
      gutter ? 0 : random.float(-1, 1) * maxBowMm,
    ),
  };
}

/** The page, its facing page, the pile and a loose sheet, front to back. */
function createPaperLayers(
  random: Random,
  style: SheetStyle,
  { gutter, pileCount }: SceneSettings,
): Layer[] {
  const createBowedSheet = (side: SceneSettings["gutter"]): Layer => {
    const sheet = createSheetLayer(random, style, side);
    return { ...sheet, bow: createBow(random, sheet, style, side) };
  };
  const page = createBowedSheet(gutter);
  const layers = [page];
  if (gutter) {
    const x = (gutter === "left" ? -1 : 1) * (style.widthMm - 0.3);
    layers.push({ ...createBowedSheet(gutter === "left" ? "right" : "left"), center: { x, y: 0 } });
  }
  const spread = random.float(1, 8);
  for (let index = 0; index < pileCount; index++) {
    layers.push({
      ...page,
      center: { x: random.float(-spread, spread), y: random.float(-spread, spread) },
      rotation: random.float(-spread, spread) / 2,
    });
  }
  if (random.boolean(0.14)) {
    const angle = random.float(0, 2 * Math.PI);
    const distance = random.float(0.3, 1.4);
    const center = {
      x: Math.cos(angle) * distance * style.widthMm,
      y: Math.sin(angle) * distance * style.heightMm,
    };
    layers.push({ ...page, center, rotation: random.float(-30, 30) });
  }
  return layers;
}

/** Tints the frame from top to bottom and by darkness, as two lamps of different colours do. */
function applyMixedLight({ data, width, height }: RgbaImage, random: Random): void {
  const positionGain = 0.14 * random.float(-1, 1) ** 3;
  const darknessGain = (0.2 * random.float(-1, 1) ** 3) / 255;
  const exposure = random.boolean(0.12) ? random.float(1, 1.25) : 1;
  const pixels = new Uint8ClampedArray(data.buffer);
  for (let row = 0, index = 0; row < height; row++) {
    for (let column = 0; column < width; column++, index += 4) {
      const warmth = positionGain * (row / height - 0.5) + darknessGain * (200 - data[index + 1]);
      pixels[index] *= exposure + warmth;
      pixels[index + 1] *= exposure;
      pixels[index + 2] *= exposure - warmth;
    }
  }
}

/**
 * A photo in which every property is drawn independently, so hard conditions occur together. Its
 * sheets and most of its desks differ from the presets in dev/scenes, which stay a fair test.
 */
export async function renderTrainingScene(seed: number): Promise<TrainingScene> {
  const random = createRandom(seed, "outline-training");
  const settings = createSettings(seed, random);
  const style = createSheetStyle(random);
  const size = { width: random.boolean(0.8) ? 768 : 576, height: 1024 };
  const camera = createCamera(random, settings, style, size);
  const hasPage = settings.framing !== "no-page";
  const layers = [
    ...createHandLayers(random, settings, style),
    ...(hasPage ? createPaperLayers(random, style, settings) : []),
    random.boolean(0.25)
      ? createDeskLayer(seed, settings, style, camera, size)
      : createRandomDeskLayer(random, style),
  ];
  const frame = compositeLayers(layers, camera, size);
  applyLighting(frame, random, settings);
  applyMixedLight(frame, random);
  applyNoise(frame, random, settings.noise);

  const pipeline = toSharp(frame).removeAlpha();
  if (random.boolean(0.3)) {
    pipeline.blur(0.5 + 2 * random.float(0, 1) ** 2);
  } else if (random.boolean(0.3)) {
    // A phone's sharpening leaves a halo on both sides of an edge.
    pipeline.convolve({
      width: 3,
      height: 3,
      kernel: [-1, -1, -1, -1, random.integer(16, 30), -1, -1, -1, -1],
    });
  }
  const jpeg = await pipeline
    .jpeg({ quality: random.integer(75, 95), optimiseCoding: false })
    .toBuffer();
  return { jpeg, corners: hasPage ? projectPage(camera, style) : null };
}
