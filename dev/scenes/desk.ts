import { createCanvas, type SKRSContext2D } from "@napi-rs/canvas";

import {
  type Bounds,
  getBounds,
  invertMatrix,
  type Matrix,
  projectRectangle,
  type Size,
} from "./camera";
import { drawClutter } from "./clutter";
import type { PaperSize } from "./codes";
import type { Layer } from "./compositor";
import { readCanvas } from "./image";
import { createRandom, type Random } from "./random";
import type { DeskKind, SceneSettings } from "./settings";

/** Patterns span this far from the page's centre, whatever the camera sees of them. */
const EXTENT_MM = 600;
const TEXTURE_TO_FRAME_RATIO = 0.5;

type SurfacePainter = (context: SKRSContext2D, random: Random) => void;

const SURFACE_PAINTERS: Record<DeskKind, SurfacePainter> = {
  wood: drawWood,
  planks(context, random) {
    drawWood(context, random);
    const spacing = random.float(70, 140);
    drawStripes(context, "rgba(20, 10, 0, 0.55)", spacing, 1.2);
    drawStripes(context, "rgba(255, 240, 220, 0.12)", 2 * spacing, spacing);
  },
  laminate(context, random) {
    fillSurface(
      context,
      random.pick(["#8d9094", "#b3b0a6", "#35608c", "#5d7f6a", "#c4b79b", "#8a3038"]),
    );
    drawSpeckles(context, random, 0.05, 1);
  },
  dark(context, random) {
    fillSurface(context, random.pick(["#17171a", "#26282d", "#2a1d18"]));
    drawSpeckles(context, random, 0.04, 1.5);
  },
  white(context, random) {
    fillSurface(context, random.pick(["#f6f6f4", "#eeeeee", "#f1eee4", "#e4e7ea", "#fbfbfb"]));
    drawSpeckles(context, random, 0.02, 1);
  },
  stone(context, random) {
    fillSurface(context, random.pick(["#a09c96", "#c9c5bd", "#55565a"]));
    drawSpeckles(context, random, 0.25, 4);
  },
  checked(context, random) {
    const color = `hsla(${random.integer(0, 359)}, 60%, 38%, 0.45)`;
    const spacing = random.float(16, 70);
    fillSurface(context, "#ece8de");
    drawGrid(context, color, spacing, spacing / 2);
  },
  striped(context, random) {
    const spacing = random.float(8, 50);
    fillSurface(context, `hsl(${random.integer(0, 359)}, 35%, 40%)`);
    drawStripes(context, "#e6e2d8", spacing, spacing * random.float(0.2, 0.6));
  },
  "cutting-mat"(context, random) {
    fillSurface(context, random.pick(["#1f6650", "#27476e"]));
    drawGrid(context, "rgba(255, 255, 255, 0.45)", 10, 0.4);
    drawGrid(context, "rgba(255, 255, 255, 0.7)", 50, 0.9);
  },
};

/** Paints the part of the desk that `camera` sees. */
export function createDeskLayer(
  seed: number,
  settings: SceneSettings,
  paper: PaperSize,
  camera: Matrix,
  frame: Size,
): Layer {
  const random = createRandom(seed, "desk");
  const bounds = getVisibleBounds(camera, frame);
  const pixelsPerMm =
    (TEXTURE_TO_FRAME_RATIO * Math.max(frame.width, frame.height)) /
    Math.max(bounds.width, bounds.height);
  const canvas = createCanvas(
    Math.ceil(bounds.width * pixelsPerMm) + 4,
    Math.ceil(bounds.height * pixelsPerMm) + 4,
  );
  const center = { x: bounds.left + bounds.width / 2, y: bounds.top + bounds.height / 2 };
  const context = canvas.getContext("2d");
  context.translate(canvas.width / 2, canvas.height / 2);
  context.scale(pixelsPerMm, pixelsPerMm);
  context.translate(-center.x, -center.y);

  context.save();
  context.rotate((random.integer(0, 3) * Math.PI) / 2 + random.float(-0.15, 0.15));
  const hasVisibleEdge = random.boolean(0.25);
  SURFACE_PAINTERS[settings.desk](context, random);
  if (hasVisibleEdge && !settings.gutter) {
    context.fillStyle = random.pick(["#2b2a2c", "#4c4741", "#77736d"]);
    context.fillRect(-2 * EXTENT_MM, random.float(172, 200), 4 * EXTENT_MM, 2 * EXTENT_MM);
  }
  context.restore();

  drawClutter(context, createRandom(seed, "clutter"), paper, settings.clutterCount);
  return { texture: readCanvas(canvas), pixelsPerMm, center, rotation: 0 };
}

function getVisibleBounds(camera: Matrix, frame: Size): Bounds {
  const clamp = (value: number) => Math.min(EXTENT_MM, Math.max(-EXTENT_MM, value));
  const corners = projectRectangle(invertMatrix(camera), { left: 0, top: 0, ...frame });
  return getBounds(corners.map(({ x, y }) => ({ x: clamp(x), y: clamp(y) })));
}

function fillSurface(context: SKRSContext2D, color: string): void {
  context.fillStyle = color;
  context.fillRect(-2 * EXTENT_MM, -2 * EXTENT_MM, 4 * EXTENT_MM, 4 * EXTENT_MM);
}

function drawWood(context: SKRSContext2D, random: Random): void {
  fillSurface(
    context,
    random.pick(["#c99a5f", "#a8683a", "#5a3220", "#dfc39a", "#b9b0a2", "#7d4a2b"]),
  );
  for (let x = -EXTENT_MM; x < EXTENT_MM; x += random.float(1, 7)) {
    const tone = random.pick(["50, 24, 6", "50, 24, 6", "255, 232, 196"]);
    context.strokeStyle = `rgba(${tone}, ${random.float(0.04, 0.2)})`;
    context.lineWidth = random.float(0.3, 3);
    context.beginPath();
    context.moveTo(x, -EXTENT_MM);
    context.bezierCurveTo(
      x + random.float(0, 30),
      -100,
      x - random.float(0, 30),
      100,
      x,
      EXTENT_MM,
    );
    context.stroke();
  }
}

function drawStripes(context: SKRSContext2D, color: string, spacing: number, width: number): void {
  context.fillStyle = color;
  for (let x = -EXTENT_MM; x < EXTENT_MM; x += spacing)
    context.fillRect(x, -EXTENT_MM, width, 2 * EXTENT_MM);
}

function drawGrid(context: SKRSContext2D, color: string, spacing: number, width: number): void {
  drawStripes(context, color, spacing, width);
  context.save();
  context.rotate(Math.PI / 2);
  drawStripes(context, color, spacing, width);
  context.restore();
}

function drawSpeckles(
  context: SKRSContext2D,
  random: Random,
  opacity: number,
  maxSizeMm: number,
): void {
  const range = EXTENT_MM / 2;
  for (const level of [0, 255]) {
    context.fillStyle = `rgba(${level}, ${level}, ${level}, ${opacity})`;
    for (let index = 0; index < 4000; index++) {
      context.fillRect(
        random.float(-range, range),
        random.float(-range, range),
        random.float(0.5, maxSizeMm),
        random.float(0.5, maxSizeMm),
      );
    }
  }
}
