import { createCanvas, type SKRSContext2D } from "@napi-rs/canvas";

import type { Point } from "@/vision/types";

import { createRotation, projectPoint } from "./camera";
import type { PaperSize } from "./codes";
import type { Layer } from "./compositor";
import { readCanvas } from "./image";
import type { Random } from "./random";
import type { SceneSettings } from "./settings";

/** A capsule in millimetres. The leading fingertip is the origin and the arm extends along +y. */
interface Limb {
  tip: Point;
  base: Point;
  width: number;
  hasNail?: boolean;
}

const THUMB_GRIP: Limb[] = [
  { tip: { x: 22, y: 100 }, base: { x: 30, y: 300 }, width: 68 },
  { tip: { x: 6, y: 62 }, base: { x: 16, y: 105 }, width: 38 },
  { tip: { x: 0, y: 11 }, base: { x: 4, y: 62 }, width: 22, hasNail: true },
];

const OPEN_HAND: Limb[] = [
  { tip: { x: 8, y: 160 }, base: { x: 12, y: 330 }, width: 62 },
  { tip: { x: -62, y: 84 }, base: { x: -20, y: 140 }, width: 22, hasNail: true },
  { tip: { x: -27, y: 19 }, base: { x: -19, y: 100 }, width: 19, hasNail: true },
  { tip: { x: 0, y: 10 }, base: { x: 0, y: 100 }, width: 20, hasNail: true },
  { tip: { x: 24, y: 17 }, base: { x: 19, y: 100 }, width: 19, hasNail: true },
  { tip: { x: 49, y: 40 }, base: { x: 37, y: 105 }, width: 17, hasNail: true },
  { tip: { x: 8, y: 114 }, base: { x: 8, y: 136 }, width: 82 },
];

const TEXTURE = { widthMm: 170, heightMm: 380, tipInsetMm: 8, pixelsPerMm: 2.5 };

export function createHandLayers(
  random: Random,
  settings: SceneSettings,
  paper: PaperSize,
): Layer[] {
  const [halfWidth, halfHeight] = [paper.widthMm / 2, paper.heightMm / 2];
  const side = random.sign();

  function createSideGrip(limbs: Limb[], gripSide: number): Layer {
    const tip = {
      x: gripSide * (halfWidth - random.float(11, 19)),
      y: random.float(-0.3, 0.55) * halfHeight,
    };
    return createHandLayer(limbs, settings.skinTone, tip, -gripSide * random.float(65, 95));
  }

  switch (settings.hand) {
    case null:
      return [];
    case "thumb":
      return [createSideGrip(THUMB_GRIP, side)];
    case "two-thumbs":
      return [createSideGrip(THUMB_GRIP, -1), createSideGrip(THUMB_GRIP, 1)];
    case "fingers":
      return [createSideGrip(OPEN_HAND, side)];
    case "corner": {
      const signX = settings.damagedCorner.endsWith("left") ? -1 : 1;
      const signY = settings.damagedCorner.startsWith("top") ? -1 : 1;
      const inset = random.float(11, 17);
      const tip = { x: signX * (halfWidth - inset), y: signY * (halfHeight - inset) };
      return [createHandLayer(THUMB_GRIP, settings.skinTone, tip, -signX * (90 - signY * 45))];
    }
    case "over-writing": {
      const tip = {
        x: random.float(-0.3, 0.3) * halfWidth,
        y: random.float(-0.5, -0.05) * halfHeight,
      };
      return [createHandLayer(OPEN_HAND, settings.skinTone, tip, side * random.float(10, 60))];
    }
  }
}

function createHandLayer(limbs: Limb[], skinTone: string, tip: Point, rotation: number): Layer {
  const { widthMm, heightMm, tipInsetMm, pixelsPerMm } = TEXTURE;
  const canvas = createCanvas(widthMm * pixelsPerMm, heightMm * pixelsPerMm);
  const context = canvas.getContext("2d");
  context.scale(pixelsPerMm, pixelsPerMm);
  context.translate(widthMm / 2, tipInsetMm);
  context.lineCap = "round";

  // Nested translucent strokes make a soft shadow, then skin that darkens towards its outline.
  for (const growth of [11, 8, 5, 2]) strokeLimbs(context, limbs, "rgba(0, 0, 0, 0.045)", growth);
  strokeLimbs(context, limbs, skinTone, 0);
  strokeLimbs(context, limbs, "rgba(60, 15, 5, 0.25)", 0);
  context.globalAlpha = 0.45;
  for (const growth of [-1.5, -3.5, -6, -9, -12]) strokeLimbs(context, limbs, skinTone, growth);
  context.globalAlpha = 1;
  for (const limb of limbs.filter(({ hasNail }) => hasNail)) drawFingerDetails(context, limb);

  const offset = projectPoint(createRotation(rotation), { x: 0, y: heightMm / 2 - tipInsetMm });
  const center = { x: tip.x + offset.x, y: tip.y + offset.y };
  return { texture: readCanvas(canvas), pixelsPerMm, center, rotation };
}

function strokeLimbs(context: SKRSContext2D, limbs: Limb[], color: string, growthMm: number): void {
  context.strokeStyle = color;
  for (const { tip, base, width } of limbs) {
    context.lineWidth = width + growthMm;
    context.beginPath();
    context.moveTo(tip.x, tip.y);
    context.lineTo(base.x, base.y);
    context.stroke();
  }
}

function drawFingerDetails(context: SKRSContext2D, { tip, base, width }: Limb): void {
  context.save();
  context.translate(tip.x, tip.y);
  context.rotate(Math.atan2(tip.x - base.x, base.y - tip.y));
  context.fillStyle = "rgba(255, 222, 214, 0.5)";
  context.beginPath();
  context.ellipse(0, -1, width * 0.28, width * 0.36, 0, 0, 2 * Math.PI);
  context.fill();
  context.fillStyle = "rgba(60, 20, 10, 0.18)";
  for (const creaseY of [17, 19, 38, 40, 42])
    context.fillRect(-width * 0.28, creaseY, width * 0.56, 0.5);
  context.restore();
}
