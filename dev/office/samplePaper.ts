import { grayscale, PDFDocument, StandardFonts } from "@cantoo/pdf-lib";

import { SHEET_SIZES, type SheetFormat } from "@/server/print/sheetLayout";

/** One inch, the default of word processors. */
const MARGIN = 72;
const LINE_SPACING = 26;
const QUESTIONS = [
  "Solve for x and show your working.",
  "Find the area of a rectangle that is 7 cm long and 4 cm wide.",
  "Explain why the sum of two odd numbers is even.",
];

/** An exam paper without markers, as a school would write it. */
export async function createSamplePaper(
  pageCount: number,
  format: SheetFormat = "a4",
): Promise<Buffer<ArrayBuffer>> {
  const { width, height } = SHEET_SIZES[format];
  const document = await PDFDocument.create();
  const font = await document.embedFont(StandardFonts.TimesRoman);

  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    const page = document.addPage([width, height]);
    let y = height - MARGIN - 14;
    page.drawText("Mathematics: end of term", { x: MARGIN, y, size: 18, font });
    for (const [index, question] of QUESTIONS.entries()) {
      y -= 2 * LINE_SPACING;
      page.drawText(`${pageIndex * QUESTIONS.length + index + 1}.  ${question}`, {
        x: MARGIN,
        y,
        size: 12,
        font,
      });
      for (let lineIndex = 0; lineIndex < 6; lineIndex++) {
        y -= LINE_SPACING;
        page.drawLine({
          start: { x: MARGIN, y },
          end: { x: width - MARGIN, y },
          thickness: 0.5,
          color: grayscale(0.5),
        });
      }
    }
  }
  return Buffer.from(await document.save());
}
