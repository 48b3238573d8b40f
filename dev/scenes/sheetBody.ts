import type { SKRSContext2D } from "@napi-rs/canvas";

import type { PaperSize } from "./codes";
import type { HandwritingFace, PrintFace } from "./fonts";
import type { Random } from "./random";
import { drawHandwriting, drawHandwrittenLine, drawText, type Pen, PRINT_COLOR } from "./text";

/** Left, top, right and bottom. */
export type Box = [number, number, number, number];

export type SheetLayout = "questions" | "boxed" | "table" | "nearly-blank" | "blank";

export type RegionName =
  | "pencil"
  | "ink"
  | "red"
  | "green"
  | "blue"
  | "highlighter"
  | "edgeTop"
  | "edgeRight"
  | "edgeBottom"
  | "edgeLeft";

export type Regions = Partial<Record<RegionName, Box>>;

/** What every drawing step of one sheet shares. The context is scaled to millimetres. */
export interface SheetCanvas extends PaperSize {
  context: SKRSContext2D;
  random: Random;
  face: PrintFace;
  handwritingFace: HandwritingFace;
  pencilDarkness: number;
}

export const MARGIN_MM = 20;
const BODY_TOP_MM = 46;
const BODY_BOTTOM_MARGIN_MM = 48;
const LINE_HEIGHT_MM = 9;
const INK_COLORS = ["#1c1c24", "#1d2f8f", "#23408e", "#30303a"];
const SUBJECTS = ["Mathematics", "Biology", "Geography", "English", "Chemistry", "History"];
const QUESTIONS = [
  "Describe what the graph shows.",
  "Work out the missing value. Show each step.",
  "Compare the two methods and say which is better.",
  "Explain how the writer builds tension.",
  "State two causes and one effect.",
  "Estimate the area of the shaded shape.",
];

/** Draws the heading and the answers. Returns the regions in millimetres. */
export function drawBody(sheet: SheetCanvas, layout: SheetLayout, title?: string): Regions {
  if (layout === "blank") return {};
  const { context, random, face, widthMm, heightMm } = sheet;
  const centered = { face, align: "center" } as const;
  if (layout === "nearly-blank") {
    const text = random.pick(["BLANK PAGE", "Do not write on this page", "Extra space"]);
    drawText(context, text, widthMm / 2, random.pick([BODY_TOP_MM, heightMm / 2]), {
      ...centered,
      sizePt: 11,
    });
    return {};
  }

  const defaultTitle = `${random.pick(SUBJECTS)} Paper ${random.integer(1, 3)}`;
  drawText(context, title ?? defaultTitle, widthMm / 2, 23, {
    ...centered,
    sizePt: 16,
    variant: "700-normal",
  });
  drawText(context, "Write your answers in the spaces provided.", widthMm / 2, 31, {
    ...centered,
    sizePt: 10,
  });
  return layout === "table" ? drawTable(sheet) : drawQuestions(sheet, layout === "boxed");
}

function createPens({
  random,
  handwritingFace,
  pencilDarkness,
}: SheetCanvas): Record<"ink" | "pencil", Pen> {
  const level = Math.round(255 * (1 - pencilDarkness));
  return {
    ink: { face: handwritingFace, color: random.pick(INK_COLORS) },
    pencil: { face: handwritingFace, color: `rgb(${level}, ${level}, ${level})` },
  };
}

function drawQuestions(sheet: SheetCanvas, hasBorder: boolean): Regions {
  const { context, random, face, widthMm, heightMm } = sheet;
  const pens = createPens(sheet);
  const right = widthMm - MARGIN_MM;
  const bodyHeight = heightMm - BODY_TOP_MM - BODY_BOTTOM_MARGIN_MM;
  const questionCount = widthMm > heightMm ? 2 : 3;
  const questionHeight = bodyHeight / questionCount;
  const pencilIndex = random.integer(0, questionCount - 1);
  const firstQuestionNo = random.integer(1, 14);
  const regions: Regions = {};

  for (let index = 0; index < questionCount; index++) {
    const top = BODY_TOP_MM + index * questionHeight;
    const bottom = top + questionHeight - 9;
    const penName = index === pencilIndex ? "pencil" : "ink";
    const question = `${firstQuestionNo + index}.  ${random.pick(QUESTIONS)}`;
    drawText(context, question, MARGIN_MM, top + 3, { face, sizePt: 11 });

    for (let y = top + 15; y < bottom; y += LINE_HEIGHT_MM) {
      // The pencil answer is unruled, so that its region measures the pencil's contrast alone.
      if (penName === "ink") {
        context.fillStyle = "#8c8c90";
        context.fillRect(MARGIN_MM, y, right - MARGIN_MM, 0.18);
      }
      drawHandwrittenLine(
        context,
        random,
        { left: MARGIN_MM + 2, right, baseline: y - 1 },
        pens[penName],
      );
    }
    drawText(context, `[${random.integer(2, 9)} marks]`, right, bottom + 5, {
      face,
      sizePt: 10,
      align: "right",
    });
    regions[penName] = [MARGIN_MM + 2, top + 8, widthMm * 0.6, bottom - 3];
  }

  if (hasBorder) {
    context.strokeStyle = PRINT_COLOR;
    context.lineWidth = random.float(0.3, 0.9);
    context.strokeRect(MARGIN_MM - 6, BODY_TOP_MM - 5, right - MARGIN_MM + 12, bodyHeight + 14);
  }
  return regions;
}

function drawTable(sheet: SheetCanvas): Regions {
  const { context, random, face, widthMm, heightMm } = sheet;
  const pens = createPens(sheet);
  const width = widthMm - 2 * MARGIN_MM;
  const notesHeight = 3 * LINE_HEIGHT_MM + 8;
  const notesTop = heightMm - BODY_BOTTOM_MARGIN_MM - notesHeight;
  const columnCount = random.integer(3, 5);
  const rowCount = Math.floor((notesTop - BODY_TOP_MM) / random.float(11, 16));
  const cellWidth = width / columnCount;
  const cellHeight = (notesTop - BODY_TOP_MM) / rowCount;

  context.fillStyle = "#d8d8d8";
  context.fillRect(MARGIN_MM, BODY_TOP_MM, width, cellHeight);
  context.strokeStyle = PRINT_COLOR;
  context.lineWidth = 0.3;
  for (let row = 0; row < rowCount; row++) {
    for (let column = 0; column < columnCount; column++) {
      const x = MARGIN_MM + column * cellWidth;
      const y = BODY_TOP_MM + row * cellHeight;
      context.strokeRect(x, y, cellWidth, cellHeight);
      if (row === 0) drawText(context, `Trial ${column + 1}`, x + 3, y + 7, { face, sizePt: 11 });
      else
        drawHandwriting(
          context,
          random.float(0, 400).toFixed(1),
          x + random.float(3, 10),
          y + 8,
          pens.ink,
        );
    }
  }
  context.lineWidth = random.float(0.6, 1.2);
  context.strokeRect(MARGIN_MM, BODY_TOP_MM, width, notesTop + notesHeight - BODY_TOP_MM);

  for (let lineNo = 1; lineNo <= 3; lineNo++) {
    const baseline = notesTop + 2 + lineNo * LINE_HEIGHT_MM;
    drawHandwrittenLine(
      context,
      random,
      { left: MARGIN_MM + 4, right: MARGIN_MM + width, baseline },
      pens.pencil,
    );
  }
  return { pencil: [MARGIN_MM + 4, notesTop + 5, widthMm * 0.6, notesTop + notesHeight - 4] };
}

/** Draws a row of red, green and blue remarks and a highlighter stroke below the body. */
export function drawColoredMarks({ context, handwritingFace, heightMm }: SheetCanvas): Regions {
  const baseline = heightMm - BODY_BOTTOM_MARGIN_MM + 6.5;
  const inks = [
    ["red", "#e0312d"],
    ["green", "#2fa84f"],
    ["blue", "#2f7de1"],
  ] as const;
  const regions: Regions = {};
  inks.forEach(([name, color], index) => {
    const x = 42 + index * 32;
    const width = drawHandwriting(context, "see me", x, baseline, { face: handwritingFace, color });
    regions[name] = [x, baseline - 5, x + width, baseline + 1.5];
  });
  context.fillStyle = "#fff45c";
  context.fillRect(140, baseline - 4, 24, 4);
  return { ...regions, highlighter: [140, baseline - 4, 164, baseline] };
}

/** Draws an underlined note along each edge. The underline is exactly 4 mm from that edge. */
export function drawEdgeWriting(sheet: SheetCanvas): Regions {
  const { context, widthMm, heightMm } = sheet;
  const { ink } = createPens(sheet);
  const [inset, depth, halfLength] = [4, 8, 16];
  const [centerX, centerY] = [widthMm / 2, heightMm / 2];

  [centerY, centerX, centerY, centerX].forEach((edgeDistance, quarterTurns) => {
    context.save();
    context.translate(centerX, centerY);
    context.rotate((quarterTurns * Math.PI) / 2);
    drawHandwriting(context, "see note", -halfLength + 2, edgeDistance - inset - 1.5, ink);
    context.fillStyle = ink.color;
    context.fillRect(-halfLength, edgeDistance - inset - 0.5, 2 * halfLength, 0.5);
    context.restore();
  });

  return {
    edgeTop: [centerX - halfLength, inset, centerX + halfLength, inset + depth],
    edgeRight: [
      widthMm - inset - depth,
      centerY - halfLength,
      widthMm - inset,
      centerY + halfLength,
    ],
    edgeBottom: [
      centerX - halfLength,
      heightMm - inset - depth,
      centerX + halfLength,
      heightMm - inset,
    ],
    edgeLeft: [inset, centerY - halfLength, inset + depth, centerY + halfLength],
  };
}
