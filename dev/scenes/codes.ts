import type { SKRSContext2D } from "@napi-rs/canvas";
import { create as createQrCode } from "qrcode";

import type { Point } from "@/vision/types";

import type { Random } from "./random";

/** Clockwise from the top-left, in the same order as a `Quad`. */
export const CORNER_NAMES = ["top-left", "top-right", "bottom-right", "bottom-left"] as const;
export type CornerName = (typeof CORNER_NAMES)[number];

export interface CodeOptions {
  text: string;
  /** Width without the quiet zone. Default: 18 to 24. */
  sizeMm?: number;
  /** A corner of the sheet, or the code's centre in millimetres. Default: "top-right". */
  position?: CornerName | Point;
  /** Degrees clockwise. */
  rotation?: number;
  /** From 0 (black) to 1 (invisible). */
  fade?: number;
  /** Scribbles over the code so that no decoder can read it. */
  isDestroyed?: boolean;
}

export interface PaperSize {
  widthMm: number;
  heightMm: number;
}

const CORNER_INSET_MM = 11;
const QUIET_ZONE_MODULES = 3;

export function drawCode(
  context: SKRSContext2D,
  random: Random,
  paper: PaperSize,
  options: CodeOptions,
): void {
  const { text, position = "top-right", rotation = 0, fade = 0 } = options;
  const sizeMm = options.sizeMm ?? random.float(18, 24);
  const center = typeof position === "string" ? getCornerCenter(position, paper, sizeMm) : position;
  const { modules } = createQrCode(text, { errorCorrectionLevel: "M" });

  context.save();
  context.translate(center.x, center.y);
  context.rotate((rotation * Math.PI) / 180);
  context.scale(sizeMm / modules.size, sizeMm / modules.size);
  context.translate(-modules.size / 2, -modules.size / 2);

  const paddedSize = modules.size + 2 * QUIET_ZONE_MODULES;
  context.fillStyle = "#fff";
  context.fillRect(-QUIET_ZONE_MODULES, -QUIET_ZONE_MODULES, paddedSize, paddedSize);

  const level = Math.round(20 + 235 * fade);
  context.fillStyle = `rgb(${level}, ${level}, ${level})`;
  context.beginPath();
  for (let row = 0; row < modules.size; row++) {
    for (let column = 0; column < modules.size; column++) {
      if (modules.get(row, column)) context.rect(column, row, 1, 1);
    }
  }
  context.fill();

  if (options.isDestroyed) drawScribble(context, random, modules.size);
  context.restore();
}

function getCornerCenter(corner: CornerName, paper: PaperSize, sizeMm: number): Point {
  const inset = CORNER_INSET_MM + sizeMm / 2;
  return {
    x: corner.endsWith("left") ? inset : paper.widthMm - inset,
    y: corner.startsWith("top") ? inset : paper.heightMm - inset,
  };
}

function drawScribble(context: SKRSContext2D, random: Random, size: number): void {
  context.strokeStyle = random.pick(["#15151c", "#1b2a78"]);
  context.lineWidth = size / 11;
  context.lineJoin = "round";
  context.beginPath();
  for (let index = 0; index < 40; index++) {
    context.lineTo(random.float(-1, size + 1), random.float(-1, size + 1));
  }
  context.stroke();
}
