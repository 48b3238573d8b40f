import type { SKRSContext2D } from "@napi-rs/canvas";

import type { PaperSize } from "@/dev/scenes/codes";
import type { Random } from "@/dev/scenes/random";

import { createRandomColor, drawMottling, formatBlack } from "./painting";

type Painter = (context: SKRSContext2D, random: Random, paper: PaperSize) => void;

const drawRuling: Painter = (context, random, { widthMm, heightMm }) => {
  const isSquared = random.boolean(0.3);
  const spacing = random.float(5, 11);
  const thickness = random.float(0.15, 0.45);
  context.fillStyle = random.pick(["#8fa9d0", "#9aa0a8", "#b9d3e6", "#666"]);
  const top = isSquared ? 2 : random.float(5, 38);
  const bottom = heightMm - (isSquared ? 0 : random.float(0, 20));
  for (let y = top; y < bottom; y += spacing) context.fillRect(0, y, widthMm, thickness);
  for (let x = 2; isSquared && x < widthMm; x += spacing)
    context.fillRect(x, 0, thickness, heightMm);
};

const drawMarginLine: Painter = (context, random, { widthMm, heightMm }) => {
  const margin = random.float(12, 35);
  context.fillStyle = random.pick(["#d9646e", "#333", "#7a94c4"]);
  context.fillRect(random.pick([margin, widthMm - margin]), 0, random.float(0.2, 0.6), heightMm);
};

const drawTable: Painter = (context, random, { widthMm, heightMm }) => {
  const left = random.float(5, 25);
  const top = random.boolean() ? left : random.float(8, 70);
  const width = widthMm - 2 * left;
  const height = heightMm - top - (random.boolean() ? left : random.float(8, 70));
  const rowCount = random.pick([1, 1, 2, 4, 9, 20]);
  const columnCount = random.pick([1, 1, 2, 3, 6]);
  context.strokeStyle = formatBlack(random.float(0.4, 0.95));
  context.lineWidth = random.float(0.2, 1.5);
  context.strokeRect(left, top, width, height);
  context.fillStyle = formatBlack(0.7);
  for (let row = 1; row < rowCount; row++)
    context.fillRect(left, top + (height * row) / rowCount, width, 0.3);
  for (let column = 1; column < columnCount; column++)
    context.fillRect(left + (width * column) / columnCount, top, 0.3, height);
  context.fillStyle = formatBlack(random.float(0.05, 0.3));
  if (random.boolean(0.3)) context.fillRect(left, top, width, height / rowCount);
};

const drawBanner: Painter = (context, random, { widthMm }) => {
  const inset = random.boolean(0.3) ? 0 : random.float(5, 20);
  context.fillStyle = createRandomColor(random, 15, 85);
  context.fillRect(inset, inset * random.float(1, 2), widthMm - 2 * inset, random.float(6, 36));
};

const drawPicture: Painter = (context, random, { widthMm, heightMm }) => {
  const width = random.float(0.2, 0.85) * widthMm;
  const height = random.float(0.1, 0.42) * heightMm;
  const left = random.float(6, widthMm - width - 6);
  const top = random.float(8, heightMm - height - 8);
  context.fillStyle = createRandomColor(random, 25, 90);
  context.fillRect(left, top, width, height);
  if (random.boolean(0.6)) drawMottling(context, random, { left, top, width, height }, 14, 10, 0.7);
};

/** Rows of short strokes: at this resolution they look like small print or dense handwriting. */
export const drawDenseText: Painter = (context, random, { widthMm, heightMm }) => {
  const margin = random.float(2, 26);
  const spacing = random.float(4, 12);
  const letterSize = spacing * random.float(0.25, 0.45);
  const bottom = (heightMm - margin) * Math.min(1, random.float(0.3, 1.8));
  const columnGap = random.boolean(0.25) ? random.float(3, 8) : 0;
  const raggedness = random.pick([0, 15, 90]);
  context.strokeStyle = random.pick(["#222", "#222", "#2c3b8f", "#888"]);
  context.lineWidth = random.float(0.2, 0.33);
  for (let y = margin + spacing; y < bottom; y += spacing * (random.boolean(0.1) ? 2 : 1)) {
    const right = widthMm - margin - random.float(0, raggedness);
    context.beginPath();
    for (let x = margin; x < right; x += letterSize / 3.5) {
      if (random.boolean(0.06) || Math.abs(x - widthMm / 2) < columnGap) {
        x += letterSize;
        context.moveTo(x, y);
      } else {
        context.lineTo(
          x + random.float(-0.3, 0.3) * letterSize,
          y - random.float(0, 1.3) * letterSize,
        );
      }
    }
    context.stroke();
  }
};

const PAINTER_PROBABILITIES: [Painter, number][] = [
  [drawRuling, 0.22],
  [drawMarginLine, 0.18],
  [drawTable, 0.25],
  [drawBanner, 0.14],
  [drawPicture, 0.16],
];

/** Prints the long straight lines and filled areas that could be mistaken for a page's edges. */
export const drawStationery: Painter = (context, random, paper) => {
  for (const [paint, probability] of PAINTER_PROBABILITIES) {
    if (random.boolean(probability)) paint(context, random, paper);
  }
};
