import { createCanvas, ImageData, type SKRSContext2D } from "@napi-rs/canvas";

import { drawClutter } from "@/dev/scenes/clutter";
import type { PaperSize } from "@/dev/scenes/codes";
import type { Layer } from "@/dev/scenes/compositor";
import { readCanvas, type RgbaImage } from "@/dev/scenes/image";
import type { Random } from "@/dev/scenes/random";
import { renderSheet } from "@/dev/scenes/sheet";

import { createRandomColor, drawFadingBand, drawMottling, formatBlack } from "./painting";
import { drawDenseText, drawStationery } from "./stationery";

const PAGE_PIXELS_PER_MM = 3;
const PAGE_PADDING_MM = 10;
const DESK_PIXELS_PER_MM = 1.1;
const DESK_SIZE_MM = 900;
const EXAM_SHEET_COUNT = 40;

/** What the sheets of one booklet or pile have in common. */
export interface SheetStyle extends PaperSize {
  color: string;
  shadow: { opacity: number; x: number; y: number; softnessMm: number };
}

const examSheets = new Map<number, RgbaImage>();

function getExamSheet(seed: number): ImageData {
  const sheet =
    examSheets.get(seed) ??
    renderSheet({
      seed,
      marker: seed % 4 === 0 ? null : "MTH7B2|4|12",
      hasEdgeWriting: seed % 5 === 0,
      longSide: 297 * PAGE_PIXELS_PER_MM,
    });
  examSheets.set(seed, sheet);
  return new ImageData(new Uint8ClampedArray(sheet.data.buffer), sheet.width, sheet.height);
}

function drawCreases(
  context: SKRSContext2D,
  random: Random,
  { widthMm, heightMm }: PaperSize,
): void {
  for (let count = random.integer(1, 3); count > 0; count--) {
    context.save();
    context.translate(
      widthMm * random.pick([0.25, 0.33, 0.5, 0.67]),
      heightMm * random.pick([0.33, 0.5, 0.67]),
    );
    context.rotate((random.integer(0, 3) * Math.PI) / 2 + random.float(-0.03, 0.03));
    drawFadingBand(
      context,
      random.float(10, 200),
      random.float(0.03, 0.25),
      random.float(0.02, 0.6),
    );
    context.restore();
  }
}

function drawGutter(
  context: SKRSContext2D,
  random: Random,
  paper: PaperSize,
  side: "left" | "right",
): void {
  context.save();
  if (side === "right") context.transform(-1, 0, 0, 1, paper.widthMm, 0);
  drawFadingBand(context, random.float(4, 35), random.float(0.03, 0.5), random.float(0.05, 0.4));
  context.restore();
}

function drawDropShadow(
  context: SKRSContext2D,
  random: Random,
  { widthMm, heightMm, shadow }: SheetStyle,
): void {
  const stepCount = 5;
  context.save();
  context.globalCompositeOperation = "destination-over";
  context.translate(widthMm / 2 + shadow.x, heightMm / 2 + shadow.y);
  // A sheet that lifts at one end casts a wedge of shadow.
  context.rotate(random.float(-0.004, 0.004) * shadow.softnessMm);
  context.strokeStyle = formatBlack(shadow.opacity / stepCount);
  for (let step = 1; step <= stepCount; step++) {
    context.lineWidth = 10 + (2 * shadow.softnessMm * step) / stepCount;
    context.strokeRect(5 - widthMm / 2, 5 - heightMm / 2, widthMm - 10, heightMm - 10);
  }
  context.restore();
}

function removeCorner(
  context: SKRSContext2D,
  random: Random,
  { widthMm, heightMm }: PaperSize,
): void {
  const size = random.float(8, 40);
  context.translate(random.pick([0, widthMm]), random.pick([0, heightMm]));
  context.rotate(random.float(0.5, 1.1));
  context.clearRect(-size, -size, 2 * size, 2 * size);
}

/** A sheet with random content, shading and damage, centred on the desk's origin. */
export function createSheetLayer(
  random: Random,
  style: SheetStyle,
  gutter: "left" | "right" | null,
): Layer {
  const { widthMm, heightMm } = style;
  const padding = PAGE_PADDING_MM * PAGE_PIXELS_PER_MM;
  const canvas = createCanvas(
    widthMm * PAGE_PIXELS_PER_MM + 2 * padding,
    heightMm * PAGE_PIXELS_PER_MM + 2 * padding,
  );
  const context = canvas.getContext("2d");
  context.setTransform(PAGE_PIXELS_PER_MM, 0, 0, PAGE_PIXELS_PER_MM, padding, padding);
  context.fillStyle = "#fff";
  context.fillRect(0, 0, widthMm, heightMm);
  const isExamSheet = widthMm === 210 && random.boolean(0.5);
  if (isExamSheet)
    context.putImageData(getExamSheet(random.integer(1, EXAM_SHEET_COUNT)), padding, padding);

  context.save();
  context.rect(0, 0, widthMm, heightMm);
  context.clip();
  if (!isExamSheet || random.boolean(0.4)) drawStationery(context, random, style);
  if (!isExamSheet && random.boolean(0.85)) drawDenseText(context, random, style);
  if (random.boolean(0.5))
    drawMottling(
      context,
      random,
      { left: 0, top: 0, width: widthMm, height: heightMm },
      random.integer(2, 7),
      random.integer(2, 9),
      random.float(0, 0.12),
    );
  if (random.boolean(0.14)) drawCreases(context, random, style);
  if (gutter) drawGutter(context, random, style, gutter);
  context.globalCompositeOperation = "multiply";
  context.fillStyle = style.color;
  context.fillRect(0, 0, widthMm, heightMm);
  context.restore();

  drawDropShadow(context, random, style);
  if (random.boolean(0.12)) removeCorner(context, random, style);
  return {
    texture: readCanvas(canvas),
    pixelsPerMm: PAGE_PIXELS_PER_MM,
    center: { x: 0, y: 0 },
    rotation: 0,
  };
}

/** A clipboard, cover, mat or laptop: a second quadrilateral around the page. */
function drawBacking(
  context: SKRSContext2D,
  random: Random,
  { widthMm, heightMm }: PaperSize,
): void {
  const maxMargin = random.pick([12, 40, 120]);
  const [left, top, right, bottom] = Array.from({ length: 4 }, () => random.float(-2, maxMargin));
  context.save();
  context.rotate(random.float(-0.002, 0.002) * maxMargin);
  context.fillStyle = createRandomColor(random, 4, 72);
  context.fillRect(
    -widthMm / 2 - left,
    -heightMm / 2 - top,
    widthMm + left + right,
    heightMm + top + bottom,
  );
  context.restore();
}

function drawDeskEdge(context: SKRSContext2D, random: Random, paper: PaperSize): void {
  const quarterTurns = random.integer(0, 3);
  const left = (quarterTurns % 2 === 0 ? paper.widthMm : paper.heightMm) / 2 + random.float(0, 90);
  const floor = { left, top: -DESK_SIZE_MM, width: DESK_SIZE_MM / 2, height: 2 * DESK_SIZE_MM };
  context.save();
  context.rotate((quarterTurns * Math.PI) / 2 + 0.6 * random.float(-1, 1) ** 3);
  context.fillStyle = createRandomColor(random);
  context.fillRect(floor.left, floor.top, floor.width, floor.height);
  drawMottling(context, random, floor, 40, 120, random.float(0, 0.4));
  context.restore();
}

function drawTileJoints(context: SKRSContext2D, random: Random): void {
  const spacing = random.float(30, 330);
  const thickness = random.float(1, 5);
  const isGrid = random.boolean();
  context.fillStyle = createRandomColor(random);
  for (let offset = -DESK_SIZE_MM; offset < DESK_SIZE_MM; offset += spacing) {
    context.fillRect(offset, -DESK_SIZE_MM, thickness, 2 * DESK_SIZE_MM);
    if (isGrid) context.fillRect(-DESK_SIZE_MM, offset, 2 * DESK_SIZE_MM, thickness);
  }
}

function drawSheen(context: SKRSContext2D, random: Random): void {
  const [x, y, radius] = [random.float(-200, 200), random.float(-220, 220), random.float(80, 300)];
  const sheen = context.createRadialGradient(x, y, 0, x, y, radius);
  sheen.addColorStop(0, `rgba(255, 255, 255, ${random.float(0.2, 1).toFixed(2)})`);
  sheen.addColorStop(1, "rgba(255, 255, 255, 0)");
  context.fillStyle = sheen;
  context.fillRect(x - radius, y - radius, 2 * radius, 2 * radius);
}

/** A desk of any colour and grain. Nearly half are as pale as paper. */
export function createRandomDeskLayer(random: Random, paper: PaperSize): Layer {
  const size = Math.round(DESK_SIZE_MM * DESK_PIXELS_PER_MM);
  const canvas = createCanvas(size, size);
  const context = canvas.getContext("2d");
  context.fillStyle = random.boolean(0.42)
    ? createRandomColor(random, 78, 99)
    : createRandomColor(random, 3, 80);
  context.fillRect(0, 0, size, size);
  context.setTransform(DESK_PIXELS_PER_MM, 0, 0, DESK_PIXELS_PER_MM, size / 2, size / 2);

  context.save();
  context.rotate((random.integer(0, 1) * Math.PI) / 2 + 0.7 * random.float(-1, 1) ** 3);
  const bounds = {
    left: -DESK_SIZE_MM / 2,
    top: -DESK_SIZE_MM / 2,
    width: DESK_SIZE_MM,
    height: DESK_SIZE_MM,
  };
  const columnCount = random.integer(30, 500);
  drawMottling(
    context,
    random,
    bounds,
    columnCount,
    random.boolean() ? columnCount : random.integer(3, 40),
    0.4 * random.float(0, 1) ** 2,
  );
  if (random.boolean(0.15)) drawTileJoints(context, random);
  context.restore();

  for (let count = random.pick([0, 0, 0, 1, 1, 2]); count > 0; count--)
    drawDeskEdge(context, random, paper);
  if (random.boolean(0.22)) drawBacking(context, random, paper);
  if (random.boolean(0.3)) drawSheen(context, random);
  drawClutter(context, random, paper, random.pick([0, 0, 1, 2, 5]));
  return {
    texture: readCanvas(canvas),
    pixelsPerMm: DESK_PIXELS_PER_MM,
    center: { x: 0, y: 0 },
    rotation: 0,
  };
}
