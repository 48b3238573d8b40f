import { createCanvas, ImageData, type SKRSContext2D } from "@napi-rs/canvas";

import type { Point } from "@/vision/types";

import type { PaperSize } from "./codes";
import type { Bow, Layer } from "./compositor";
import { readCanvas, type RgbaImage, tracePolygon } from "./image";
import { createRandom, type Random } from "./random";
import type { SceneSettings } from "./settings";

const SHADOW_PADDING_MM = 4;

/** Turns a flat page into a sheet at the desk's origin, with its wear and its contact shadow. */
export function createPaperLayer(
  seed: number,
  page: RgbaImage,
  paper: PaperSize,
  settings: SceneSettings,
): Layer {
  const random = createRandom(seed, "paper");
  const pixelsPerMm = page.width / paper.widthMm;
  const padding = Math.ceil(SHADOW_PADDING_MM * pixelsPerMm);
  const canvas = createCanvas(page.width + 2 * padding, page.height + 2 * padding);
  const context = canvas.getContext("2d");
  const pixels = new Uint8ClampedArray(page.data.buffer, page.data.byteOffset, page.data.length);
  context.putImageData(new ImageData(pixels, page.width, page.height), padding, padding);
  context.translate(padding, padding);
  context.scale(pixelsPerMm, page.height / paper.heightMm);

  if (settings.paperColor) drawTint(context, paper, settings.paperColor);
  if (settings.isPhotocopy) drawPhotocopyArtifacts(context, random, paper);
  if (settings.isCreased) drawCreases(context, random, paper);
  if (settings.gutter) drawGutter(context, random, paper, settings.gutter);

  // Mirroring puts the damaged corner at the origin, so that one routine serves all four.
  if (settings.damagedCorner.endsWith("right")) context.transform(-1, 0, 0, 1, paper.widthMm, 0);
  if (settings.damagedCorner.startsWith("bottom"))
    context.transform(1, 0, 0, -1, 0, paper.heightMm);
  const cornerPoints = drawCornerDamage(context, random, settings.cornerDamage);
  drawContactShadow(context, random, [
    ...cornerPoints,
    { x: paper.widthMm, y: 0 },
    { x: paper.widthMm, y: paper.heightMm },
    { x: 0, y: paper.heightMm },
  ]);

  const bow =
    settings.bowMm > 0
      ? createBow(
          createRandom(seed, "bow"),
          page,
          padding,
          settings.bowMm * pixelsPerMm,
          settings.gutter,
        )
      : undefined;
  return { texture: readCanvas(canvas), pixelsPerMm, center: { x: 0, y: 0 }, rotation: 0, bow };
}

function drawTint(context: SKRSContext2D, paper: PaperSize, color: string): void {
  context.save();
  context.globalCompositeOperation = "multiply";
  context.fillStyle = color;
  context.fillRect(0, 0, paper.widthMm, paper.heightMm);
  context.restore();
}

function drawPhotocopyArtifacts(
  context: SKRSContext2D,
  random: Random,
  { widthMm, heightMm }: PaperSize,
): void {
  context.fillStyle = `rgba(244, 244, 244, ${random.float(0.3, 0.5)})`;
  context.fillRect(0, 0, widthMm, heightMm);
  for (let index = 0; index < 14; index++) {
    context.fillStyle = random.pick(["rgba(255, 255, 255, 0.35)", "rgba(0, 0, 0, 0.05)"]);
    context.fillRect(random.float(0, widthMm - 1), 0, random.float(0.15, 0.7), heightMm);
  }
  context.fillStyle = "rgba(40, 40, 40, 0.5)";
  for (let index = 0; index < 900; index++) {
    const size = random.float(0.1, 0.35);
    context.fillRect(random.float(0, widthMm - 1), random.float(0, heightMm - 1), size, size);
  }
}

function drawCreases(
  context: SKRSContext2D,
  random: Random,
  { widthMm, heightMm }: PaperSize,
): void {
  const panelCount = random.integer(2, 3);
  for (let index = 1; index < panelCount; index++) {
    const y = (heightMm * index) / panelCount + random.float(-3, 3);
    const shading = context.createLinearGradient(0, y, 0, y + 55);
    shading.addColorStop(0, `rgba(0, 0, 0, ${random.float(0.14, 0.24)})`);
    shading.addColorStop(0.03, "rgba(0, 0, 0, 0.1)");
    shading.addColorStop(1, "rgba(0, 0, 0, 0)");
    context.fillStyle = shading;
    context.fillRect(0, y, widthMm, 55);
  }
}

function drawGutter(
  context: SKRSContext2D,
  random: Random,
  paper: PaperSize,
  side: "left" | "right",
): void {
  const width = random.float(10, 28);
  const darkness = random.float(0.14, 0.5);
  context.save();
  if (side === "right") context.transform(-1, 0, 0, 1, paper.widthMm, 0);
  const shading = context.createLinearGradient(0, 0, width, 0);
  shading.addColorStop(0, `rgba(0, 0, 0, ${darkness})`);
  shading.addColorStop(0.12, `rgba(0, 0, 0, ${darkness * (side === "left" ? 0.5 : 0.3)})`);
  shading.addColorStop(1, "rgba(0, 0, 0, 0)");
  context.fillStyle = shading;
  context.fillRect(0, 0, width, paper.heightMm);
  context.fillStyle = "#6d7076";
  for (const staplePosition of [0.25, 0.72])
    context.fillRect(0, paper.heightMm * staplePosition, 0.4, 12);
  context.restore();
}

/** Damages the corner at the origin. Returns the outline from its left edge to its top edge. */
function drawCornerDamage(
  context: SKRSContext2D,
  random: Random,
  damage: SceneSettings["cornerDamage"],
): Point[] {
  if (damage === "stapled") drawStaple(context, random);
  if (damage === null || damage === "stapled") return [{ x: 0, y: 0 }];

  const [minMm, maxMm] = damage === "folded-under" ? [76, 82] : [14, 34];
  const start = { x: 0, y: random.float(minMm, maxMm) };
  const end = { x: random.float(minMm, maxMm), y: 0 };
  const edge = damage === "torn" ? createTornEdge(random, start, end) : [start, end];
  context.save();
  context.globalCompositeOperation = "destination-out";
  context.fillStyle = "#000";
  tracePolygon(context, [{ x: -1, y: -1 }, { x: -1, y: start.y }, ...edge, { x: end.x, y: -1 }]);
  context.fill();
  context.restore();

  if (damage === "folded") {
    // The flap's tip is the corner reflected in the fold line.
    const factor = (2 * end.x * start.y) / (end.x ** 2 + start.y ** 2);
    tracePolygon(context, [start, end, { x: factor * start.y, y: factor * end.x }]);
    context.strokeStyle = "rgba(0, 0, 0, 0.2)";
    context.lineJoin = "round";
    context.lineWidth = 0.9;
    context.stroke();
    context.fillStyle = random.pick(["#e2e2e0", "#efefed", "#fafafa"]);
    context.fill();
  }
  return edge;
}

function drawStaple(context: SKRSContext2D, random: Random): void {
  context.strokeStyle = "#63666d";
  context.lineWidth = 0.7;
  context.beginPath();
  context.moveTo(random.float(4, 6), random.float(12, 15));
  context.lineTo(random.float(12, 15), random.float(4, 6));
  context.stroke();
}

function createTornEdge(random: Random, start: Point, end: Point): Point[] {
  const segmentCount = 14;
  const innerPoints = Array.from({ length: segmentCount - 1 }, (_, index) => {
    const progress = (index + 1) / segmentCount;
    return {
      x: end.x * progress + random.float(-1, 1.5),
      y: start.y * (1 - progress) + random.float(-1, 1.5),
    };
  });
  return [start, ...innerPoints, end];
}

function drawContactShadow(context: SKRSContext2D, random: Random, outline: Point[]): void {
  context.globalCompositeOperation = "destination-over";
  context.translate(random.float(-0.4, 0.4), random.float(-0.4, 0.4));
  context.strokeStyle = `rgba(0, 0, 0, ${random.float(0.025, 0.07)})`;
  context.lineJoin = "round";
  tracePolygon(context, outline);
  for (const lineWidth of [0.6, 1.1, 1.8, 2.8]) {
    context.lineWidth = lineWidth;
    context.stroke();
  }
}

function createBow(
  random: Random,
  page: RgbaImage,
  padding: number,
  amplitude: number,
  gutter: SceneSettings["gutter"],
): Bow {
  function createProfile(length: number, peak: number): Float32Array {
    return Float32Array.from({ length: length + 2 * padding }, (_, index) => {
      const position = Math.min(1, Math.max(0, (index - padding) / length));
      const distance = gutter === "right" ? 1 - position : position;
      // A bound page rises steeply from the gutter. A loose one curls symmetrically.
      return peak * Math.sin(Math.PI * distance ** (gutter ? 0.65 : 1));
    });
  }
  return {
    top: createProfile(page.width, amplitude),
    bottom: createProfile(page.width, amplitude * random.float(-1, 0.6)),
    side: createProfile(page.height, gutter ? 0 : amplitude * random.float(-0.7, 0.7)),
  };
}
