import { setImmediate } from "node:timers/promises";

import {
  PDFDocument,
  type PDFFont,
  type PDFPage,
  PrintScaling,
  StandardFonts,
} from "@cantoo/pdf-lib";

import { drawMarkers } from "./markerStamp";
import { importPages } from "./pageImport";
import { drawForm } from "./pdfForms";
import { POINTS_PER_MM, TEXT_MARGIN } from "./sheetLayout";
import { createTextLabel, drawTextLabel, type TextLabel } from "./textLabel";
import { canShapeText, type ShapedText, shapeText } from "./textShaping";

const HEADER_BASELINE_OFFSET = 11 * POINTS_PER_MM;
const FOOTER_BASELINE = 13 * POINTS_PER_MM;
const FOOTER_FONT_SIZE = 12;
const PAPER_CODE_WIDTH = 24 * POINTS_PER_MM;
const BLANK_NAME_LINE = `Name ${"_".repeat(44)}`;

export interface NamedBooklet {
  bookletId: string;
  rosterNo: number;
  /** Null prints only the roster number, for anonymous marking. */
  displayName: string | null;
}

export interface PrintJob {
  exam: { title: string; paperCode: string; pageCount: number };
  /** The result of `preparePaper` or `createLinedPaper`. */
  paper: Uint8Array;
  /** Null prints one master to photocopy. */
  booklets: readonly NamedBooklet[] | null;
  /** Pads an odd page count with a blank side, so that no sheet is shared by two students. */
  isDoubleSided?: boolean;
}

/** Returns "No. 3 · Name", or only the number if a character of the name has no glyph. */
async function shapeStudentLabel({
  rosterNo,
  displayName,
}: Pick<NamedBooklet, "rosterNo" | "displayName">): Promise<ShapedText> {
  const number = `No. ${rosterNo}`;
  if (displayName === null || !(await canShapeText(displayName))) return shapeText(number);
  // U+2068 and U+2069 isolate the name, so that it has its own base direction.
  return shapeText(`${number} · \u2068${displayName}\u2069`);
}

function drawHeader(page: PDFPage, studentLabel: TextLabel, paperCodeLabel: TextLabel): void {
  const y = page.getHeight() - HEADER_BASELINE_OFFSET;
  const right = page.getWidth() - TEXT_MARGIN;
  const maxWidth = right - TEXT_MARGIN - PAPER_CODE_WIDTH;
  drawTextLabel(page, studentLabel, { x: TEXT_MARGIN, y, fontSize: 12, maxWidth });
  drawTextLabel(page, paperCodeLabel, {
    x: right,
    y,
    fontSize: 10,
    maxWidth: PAPER_CODE_WIDTH,
    align: "right",
  });
}

function drawFooter(page: PDFPage, text: string, font: PDFFont): void {
  const x = (page.getWidth() - font.widthOfTextAtSize(text, FOOTER_FONT_SIZE)) / 2;
  page.drawText(text, { x, y: FOOTER_BASELINE, size: FOOTER_FONT_SIZE, font });
}

/** Stamps a copy of `job.paper` for each booklet. The paper's content is stored only once. */
export async function createBookletPdf(job: PrintJob): Promise<Uint8Array> {
  const { title, paperCode, pageCount } = job.exam;
  const document = await PDFDocument.create({ updateMetadata: false });
  document.setTitle(title);
  document.setCreator("Sheaf");
  document.catalog.getOrCreateViewerPreferences().setPrintScaling(PrintScaling.None);

  const paperPages = await importPages(await PDFDocument.load(job.paper), document);
  if (paperPages.length !== pageCount) {
    throw new RangeError(`paper has ${paperPages.length} pages, but pageCount is ${pageCount}`);
  }
  const { right: width, top: height } = paperPages[0].visibleBox;
  const font = await document.embedFont(StandardFonts.Helvetica);
  const paperCodeLabel = createTextLabel(document, await shapeText(paperCode), font);

  for (const booklet of job.booklets ?? [null]) {
    const name = await (booklet ? shapeStudentLabel(booklet) : shapeText(BLANK_NAME_LINE));
    const studentLabel = createTextLabel(document, name, font);
    for (const [index, { form }] of paperPages.entries()) {
      const pageNo = index + 1;
      const page = document.addPage([width, height]);
      drawForm(page, form);
      drawHeader(page, studentLabel, paperCodeLabel);
      drawMarkers(page, { paperCode, pageNo, pageCount, bookletId: booklet?.bookletId ?? null });
      drawFooter(page, `Page ${pageNo} of ${pageCount}`, font);
    }
    if (job.isDoubleSided && pageCount % 2 === 1) {
      drawFooter(document.addPage([width, height]), "Do not write on this side", font);
    }
    // Let other requests run between booklets.
    await setImmediate();
  }
  return document.save({ useObjectStreams: false, objectsPerTick: 1000 });
}
