import type { SKRSContext2D } from "@napi-rs/canvas";

import type { PaperSize } from "./codes";
import type { Random } from "./random";

const OBJECT_PAINTERS = [
  drawPen,
  drawPen,
  drawRuler,
  drawMug,
  drawStickyNote,
  drawNotebook,
  drawCalculator,
];

/** Scatters `count` desk objects around the page. They lie under it wherever they overlap. */
export function drawClutter(
  context: SKRSContext2D,
  random: Random,
  paper: PaperSize,
  count: number,
): void {
  for (let index = 0; index < count; index++) {
    const reachX = paper.widthMm / 2 + random.float(15, 60);
    const reachY = paper.heightMm / 2 + random.float(15, 60);
    context.save();
    if (random.boolean()) {
      context.translate(random.float(-reachX, reachX), random.sign() * reachY);
    } else {
      context.translate(random.sign() * reachX, random.float(-reachY, reachY));
      context.rotate(Math.PI / 2);
    }
    context.rotate(random.float(-0.5, 0.5));
    random.pick(OBJECT_PAINTERS)(context, random);
    context.restore();
  }
}

/** Fills a rounded rectangle centred on the origin, over its drop shadow. */
function drawSolid(
  context: SKRSContext2D,
  color: string,
  width: number,
  height: number,
  radius: number,
): void {
  for (const [fillStyle, offset] of [
    ["rgba(0, 0, 0, 0.25)", 1.2],
    [color, 0],
  ] as const) {
    context.fillStyle = fillStyle;
    context.beginPath();
    context.roundRect(offset - width / 2, offset - height / 2, width, height, radius);
    context.fill();
  }
}

function drawPen(context: SKRSContext2D, random: Random): void {
  drawSolid(context, `hsl(${random.integer(0, 359)}, 65%, 42%)`, 140, 9, 4);
  context.fillStyle = "#1d1d22";
  context.fillRect(30, -4.5, 34, 9);
  context.fillStyle = "rgba(255, 255, 255, 0.45)";
  context.fillRect(-64, -2.5, 126, 1.2);
}

function drawRuler(context: SKRSContext2D, random: Random): void {
  drawSolid(context, random.pick(["#f2f2ee", "#d9c08a", "#b8bcc2"]), 305, 30, 1);
  context.fillStyle = "#222";
  for (let x = -150; x <= 150; x += 5) context.fillRect(x, -15, 0.4, x % 10 === 0 ? 8 : 5);
}

function drawMug(context: SKRSContext2D, random: Random): void {
  drawSolid(context, random.pick(["#f4f2ee", "#2d5f8f", "#b33a34"]), 84, 84, 42);
  drawSolid(context, "#3d2413", 70, 70, 35);
}

function drawStickyNote(context: SKRSContext2D, random: Random): void {
  drawSolid(context, random.pick(["#fbef8a", "#f9b9d0", "#ffffff"]), 76, 76, 0);
}

function drawNotebook(context: SKRSContext2D, random: Random): void {
  drawSolid(context, random.pick(["#f7f6f0", "#1f3558", "#7c2330"]), 150, 85, 2);
  context.fillStyle = "rgba(90, 120, 170, 0.5)";
  for (let y = -32; y < 40; y += 7) context.fillRect(-70, y, 140, 0.4);
}

function drawCalculator(context: SKRSContext2D): void {
  drawSolid(context, "#26282e", 150, 76, 8);
  context.fillStyle = "#a9b5a0";
  context.fillRect(-68, -30, 26, 60);
  context.fillStyle = "#d4d6da";
  for (let x = -32; x < 64; x += 17) {
    for (let y = -30; y < 30; y += 16) context.fillRect(x, y, 11, 12);
  }
}
