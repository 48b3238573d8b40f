import { grayscale, PDFDocument, type PDFPage, StandardFonts } from "@cantoo/pdf-lib";

import {
  getContentBox,
  POINTS_PER_MM,
  SHEET_SIZES,
  type SheetFormat,
  TEXT_MARGIN,
} from "./sheetLayout";
import { createTextLabel, drawTextLabel } from "./textLabel";
import { shapeText } from "./textShaping";

const LINE_SPACING = 8.5 * POINTS_PER_MM;
const QUESTION_COLUMN_WIDTH = 14 * POINTS_PER_MM;
const TITLE_BLOCK_HEIGHT = 3 * LINE_SPACING;
const LINE_STYLE = { thickness: 0.5, color: grayscale(0.6) };
const INSTRUCTIONS =
  "Write each question number in the margin. Do not write on the square codes at the bottom.";

function drawRuledLines(page: PDFPage, top: number): void {
  const { bottom } = getContentBox(page.getSize());
  const right = page.getWidth() - TEXT_MARGIN;
  const lineCount = Math.floor((top - bottom) / LINE_SPACING);
  for (let lineNo = 1; lineNo <= lineCount; lineNo++) {
    const y = top - lineNo * LINE_SPACING;
    page.drawLine({ start: { x: TEXT_MARGIN, y }, end: { x: right, y }, ...LINE_STYLE });
  }
  const x = TEXT_MARGIN + QUESTION_COLUMN_WIDTH;
  const end = { x, y: top - lineCount * LINE_SPACING };
  page.drawLine({ start: { x, y: top }, end, ...LINE_STYLE });
}

/** Returns a lined answer booklet in the same form as `PreparedPaper.pdf`. */
export async function createLinedPaper(
  exam: { title: string; pageCount: number },
  format: SheetFormat,
): Promise<Uint8Array> {
  const sheet = SHEET_SIZES[format];
  const document = await PDFDocument.create();
  const font = await document.embedFont(StandardFonts.Helvetica);
  const top = getContentBox(sheet).top - 4 * POINTS_PER_MM;

  const firstPage = document.addPage([sheet.width, sheet.height]);
  drawTextLabel(firstPage, createTextLabel(document, await shapeText(exam.title), font), {
    x: TEXT_MARGIN,
    y: top - 12 * POINTS_PER_MM,
    fontSize: 22,
    maxWidth: sheet.width - 2 * TEXT_MARGIN,
  });
  firstPage.drawText(INSTRUCTIONS, { x: TEXT_MARGIN, y: top - 20 * POINTS_PER_MM, size: 10, font });
  drawRuledLines(firstPage, top - TITLE_BLOCK_HEIGHT);

  while (document.getPageCount() < exam.pageCount) {
    drawRuledLines(document.addPage([sheet.width, sheet.height]), top);
  }
  return document.save();
}
