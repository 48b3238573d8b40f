import { PDFDocument, StandardFonts } from "@cantoo/pdf-lib";

import type { Size } from "./geometry";
import { appendPage, createForm, type Drawing, savePages } from "./pdfForms";
import {
  getContentBox,
  POINTS_PER_MM,
  SHEET_SIZES,
  type SheetFormat,
  TEXT_MARGIN,
} from "./sheetLayout";
import { createTextLabel, placeTextLabel } from "./textLabel";
import { shapeText } from "./textShaping";

const LINE_SPACING = 8.5 * POINTS_PER_MM;
const QUESTION_COLUMN_WIDTH = 14 * POINTS_PER_MM;
const TITLE_BLOCK_HEIGHT = 3 * LINE_SPACING;
/** Half a point wide, in mid grey. */
const LINE_STYLE = "0.5 w 0.6 G";
const INSTRUCTIONS =
  "Write each question number in the margin. Do not write on the square codes at the bottom.";

function createRuledLines(document: PDFDocument, sheet: Size, top: number): Drawing {
  const contentBox = getContentBox(sheet);
  const lineCount = Math.floor((top - contentBox.bottom) / LINE_SPACING);
  const lines = Array.from({ length: lineCount }, (_, index) => {
    const y = top - (index + 1) * LINE_SPACING;
    return `${TEXT_MARGIN} ${y} m ${sheet.width - TEXT_MARGIN} ${y} l`;
  });
  const x = TEXT_MARGIN + QUESTION_COLUMN_WIDTH;
  const marginLine = `${x} ${top} m ${x} ${top - lineCount * LINE_SPACING} l`;
  return {
    form: createForm(document, contentBox, [LINE_STYLE, ...lines, marginLine, "S"].join("\n")),
    matrices: [],
  };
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

  async function createTextLine(
    text: string,
    offsetMm: number,
    fontSize: number,
  ): Promise<Drawing> {
    const label = createTextLabel(document, await shapeText(text), font);
    const y = top - offsetMm * POINTS_PER_MM;
    return placeTextLabel(label, {
      x: TEXT_MARGIN,
      y,
      fontSize,
      maxWidth: sheet.width - 2 * TEXT_MARGIN,
    });
  }

  appendPage(document, sheet, [
    await createTextLine(exam.title, 12, 22),
    await createTextLine(INSTRUCTIONS, 20, 9.5),
    createRuledLines(document, sheet, top - TITLE_BLOCK_HEIGHT),
  ]);
  const ruledLines = createRuledLines(document, sheet, top);
  for (let pageNo = 2; pageNo <= exam.pageCount; pageNo++)
    appendPage(document, sheet, [ruledLines]);
  return savePages(document);
}
