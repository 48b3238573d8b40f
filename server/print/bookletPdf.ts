import { setImmediate } from "node:timers/promises";

import { PDFDocument, type PDFFont, PrintScaling, StandardFonts } from "@cantoo/pdf-lib";

import { getBoxSize, type Size } from "./geometry";
import { createMarkerDrawings } from "./markerStamp";
import { importPages } from "./pageImport";
import { appendPage, createForm, type Drawing, savePages } from "./pdfForms";
import { POINTS_PER_MM, TEXT_MARGIN } from "./sheetLayout";
import { createTextLabel, placeTextLabel } from "./textLabel";
import { canShapeText, type ShapedText, shapeText } from "./textShaping";

export const STAMPED_PDF_CREATOR = "Sheaf";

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

function createFooter(document: PDFDocument, sheet: Size, text: string, font: PDFFont): Drawing {
  const x = (sheet.width - font.widthOfTextAtSize(text, FOOTER_FONT_SIZE)) / 2;
  const operators = `BT /Footer ${FOOTER_FONT_SIZE} Tf ${x} ${FOOTER_BASELINE} Td ${font.encodeText(text)} Tj ET`;
  const box = { left: 0, bottom: 0, right: sheet.width, top: sheet.height };
  return { form: createForm(document, box, operators, { Footer: font.ref }), matrices: [] };
}

async function createHeader(
  document: PDFDocument,
  sheet: Size,
  paperCode: string,
  booklet: NamedBooklet | null,
  font: PDFFont,
): Promise<Drawing[]> {
  const student = await (booklet ? shapeStudentLabel(booklet) : shapeText(BLANK_NAME_LINE));
  const y = sheet.height - HEADER_BASELINE_OFFSET;
  const right = sheet.width - TEXT_MARGIN;
  return [
    placeTextLabel(createTextLabel(document, student, font), {
      x: TEXT_MARGIN,
      y,
      fontSize: 12,
      maxWidth: right - TEXT_MARGIN - PAPER_CODE_WIDTH,
    }),
    placeTextLabel(createTextLabel(document, await shapeText(paperCode), font), {
      x: right,
      y,
      fontSize: 10,
      maxWidth: PAPER_CODE_WIDTH,
      align: "right",
    }),
  ];
}

/** Stamps a copy of `job.paper` for each booklet. The paper's content is stored only once. */
export async function createBookletPdf(job: PrintJob): Promise<Uint8Array> {
  const { title, paperCode, pageCount } = job.exam;
  const document = await PDFDocument.create({ updateMetadata: false });
  document.setTitle(title);
  document.setCreator(STAMPED_PDF_CREATOR);
  document.catalog.getOrCreateViewerPreferences().setPrintScaling(PrintScaling.None);

  const paperPages = await importPages(await PDFDocument.load(job.paper), document);
  if (paperPages.length !== pageCount) {
    throw new RangeError(`paper has ${paperPages.length} pages, but pageCount is ${pageCount}`);
  }
  const sheet = getBoxSize(paperPages[0].visibleBox);
  const font = await document.embedFont(StandardFonts.Helvetica);
  const footers = paperPages.map((_, index) =>
    createFooter(document, sheet, `Page ${index + 1} of ${pageCount}`, font),
  );
  const blankSideFooter = createFooter(document, sheet, "Do not write on this side", font);

  for (const booklet of job.booklets ?? [null]) {
    const header = await createHeader(document, sheet, paperCode, booklet, font);
    for (const [index, { form }] of paperPages.entries()) {
      const marker = {
        paperCode,
        pageNo: index + 1,
        pageCount,
        bookletId: booklet?.bookletId ?? null,
      };
      const markers = createMarkerDrawings(document, sheet, marker);
      appendPage(document, sheet, [{ form, matrices: [] }, ...header, ...markers, footers[index]]);
    }
    if (job.isDoubleSided && pageCount % 2 === 1) appendPage(document, sheet, [blankSideFooter]);
    // Let other requests run between booklets.
    await setImmediate();
  }
  return savePages(document);
}
