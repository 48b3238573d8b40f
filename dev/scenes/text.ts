import type { SKRSContext2D } from "@napi-rs/canvas";

import { type Face, type FontVariant, type HandwritingFace, loadFont } from "./fonts";
import type { Random } from "./random";

export interface TextStyle {
  face: Face;
  sizePt: number;
  variant?: FontVariant;
  color?: string;
  align?: "left" | "center" | "right";
}

export interface Pen {
  face: HandwritingFace;
  color: string;
}

export const PRINT_COLOR = "#17171a";
const MM_PER_POINT = 25.4 / 72;
// Glyph advances are rounded at the nominal font size, so text is laid out large and scaled down.
const LAYOUT_SIZE_PX = 100;

const HANDWRITING_SIZES_PT: Record<HandwritingFace, number> = {
  "architects-daughter": 16,
  caveat: 21,
  "gloria-hallelujah": 15,
  "homemade-apple": 14,
  "indie-flower": 18,
  kalam: 16,
  "reenie-beanie": 23,
};

const WORDS = (
  "the of a so then because when each is are gives speed heat light plant root salt acid volume " +
  "ratio slope graph poem voice trade coast rain rises falls doubles slowly between therefore " +
  "x y = + 2 4 6 9 12 15 28 0.5 360 cm kg"
).split(" ");

/** Draws `text` on a context scaled to millimetres, with `y` as baseline. Returns its width. */
export function drawText(
  context: SKRSContext2D,
  text: string,
  x: number,
  y: number,
  style: TextStyle,
): number {
  const scale = (style.sizePt * MM_PER_POINT) / LAYOUT_SIZE_PX;
  context.save();
  context.translate(x, y);
  context.scale(scale, scale);
  context.font = loadFont(style.face, LAYOUT_SIZE_PX, style.variant);
  context.fillStyle = style.color ?? PRINT_COLOR;
  context.textAlign = style.align ?? "left";
  context.fillText(text, 0, 0);
  const width = context.measureText(text).width * scale;
  context.restore();
  return width;
}

export function drawHandwriting(
  context: SKRSContext2D,
  text: string,
  x: number,
  y: number,
  pen: Pen,
): number {
  return drawText(context, text, x, y, { ...pen, sizePt: HANDWRITING_SIZES_PT[pen.face] });
}

/** Fills the span from `left` to `right` with random words on a drifting baseline. */
export function drawHandwrittenLine(
  context: SKRSContext2D,
  random: Random,
  line: { left: number; right: number; baseline: number },
  pen: Pen,
): void {
  const maxCharacterWidthMm = 3.4;
  const slope = random.float(-0.006, 0.006);
  let x = line.left + random.float(0, 3);
  for (;;) {
    const words = `${random.pick(WORDS)} ${random.pick(WORDS)}`;
    if (x + words.length * maxCharacterWidthMm > line.right) return;
    const y = line.baseline + (x - line.left) * slope + random.float(-0.3, 0.3);
    x += drawHandwriting(context, words, x, y, pen) + random.float(2, 3.5);
  }
}
