import type { SKRSContext2D } from "@napi-rs/canvas";

import { HELD_OUT_FACES, HELD_OUT_HANDWRITING_FACES } from "./fonts";
import type { Random } from "./random";
import type { SheetOptions } from "./sheet";
import { MARGIN_MM } from "./sheetBody";
import { drawText, PRINT_COLOR, type TextStyle } from "./text";

export interface DistractorPosition {
  align: "left" | "center" | "right";
  /** Distance from the baseline to the bottom edge. */
  bottomMm: number;
}

interface Target {
  context: SKRSContext2D;
  random: Random;
  x: number;
  y: number;
  style: TextStyle;
}

/** Things near the bottom of an exam page that must not be taken for its page number. */
const PAINTERS = {
  marks: (target) => drawPrinted(target, ["[# marks]", "(# marks)", "[#]", "(#)", "# marks"]),
  total: (target) => drawPrinted(target, ["Total: # / 12", "Total #", "/ 1#", "Score # of 20"]),
  "turn-over": (target) =>
    drawPrinted(target, ["Turn over", "[Turn over", "PTO", "END OF PAPER #"]),
  "page-reference": (target) =>
    drawPrinted(target, ["Continued on page #", "Turn to page 1#", "See Page #", "# pages"]),
  year: (target) =>
    drawPrinted(target, ["202#", "June 202#", "© 202# Hill School", "2026/27", "Year #"]),
  date: (target) => drawPrinted(target, ["#/12/2026", "#/11/26", "# May", "2026-0#-12"]),
  "paper-code": (target) =>
    drawPrinted(target, ["MTH#B2", "058#/22", "846#/1", "Paper #", "P#", "v#", "#B"]),
  question: (target) =>
    drawPrinted(target, ["#.", "#     Explain why.", "# (a)", "Q#", "Question # of 12", "#)"]),
  "mark-box": drawMarkBox,
  "axis-labels": drawAxisLabels,
  "handwritten-number": (target) => drawHandwritten(target, ["#", "1#", "#/10", "= #", "x = 2#"]),
  "handwritten-words": (target) =>
    drawHandwritten(target, ["so it is # cm", "see page #", "about # or 12"]),
} satisfies Record<string, (target: Target) => void>;

export type DistractorKind = keyof typeof PAINTERS;
export const DISTRACTOR_KINDS = Object.keys(PAINTERS) as DistractorKind[];

/** Returns a `draw` hook for `renderSheet`. */
export function createDistractor(
  kind: DistractorKind,
  random: Random,
  { align, bottomMm }: DistractorPosition,
): NonNullable<SheetOptions["draw"]> {
  return (context, { widthMm, heightMm }) => {
    const x = { left: MARGIN_MM, center: widthMm / 2, right: widthMm - MARGIN_MM }[align];
    const style = { face: random.pick(HELD_OUT_FACES), sizePt: random.integer(8, 11), align };
    PAINTERS[kind]({ context, random, x, y: heightMm - bottomMm, style });
  };
}

/** Picks one of `templates` and replaces its "#" with a digit. */
function pickText(random: Random, templates: string[]): string {
  return random.pick(templates).replace("#", String(random.integer(1, 9)));
}

function drawPrinted({ context, random, x, y, style }: Target, templates: string[]): void {
  drawText(context, pickText(random, templates), x, y, style);
}

function drawHandwritten({ context, random, x, y, style }: Target, templates: string[]): void {
  context.save();
  context.translate(x + random.float(-8, 8), y);
  context.rotate(random.float(-0.1, 0.1));
  drawText(context, pickText(random, templates), 0, 0, {
    ...style,
    face: random.pick(HELD_OUT_HANDWRITING_FACES),
    sizePt: random.float(14, 24),
    color: random.pick(["#1c1c24", "#1d2f8f", "#d8302c", "#999"]),
  });
  context.restore();
}

function drawMarkBox({ context, random, x, y, style }: Target): void {
  context.strokeStyle = PRINT_COLOR;
  context.lineWidth = 0.25;
  context.strokeRect(x - 5, y - 6.5, 10, 10);
  drawText(context, pickText(random, ["#", "1#"]), x, y, { ...style, align: "center" });
}

function drawAxisLabels({ context, random, x, y, style }: Target): void {
  const spacing = random.pick([8, 10, 12]);
  context.fillStyle = PRINT_COLOR;
  context.fillRect(x - spacing, y - 5, 2 * spacing, 0.25);
  for (const index of [-1, 0, 1]) {
    drawText(context, String(10 + 5 * index), x + index * spacing, y, {
      ...style,
      align: "center",
    });
  }
}
