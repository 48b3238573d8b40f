import { PDFDict, PDFDocument, PDFHexString, PDFName } from "@cantoo/pdf-lib";

import { MAX_PAGE_COUNT } from "@/rules/marker";

import { STAMPED_PDF_CREATOR } from "./bookletPdf";
import {
  type Box,
  createPlacement,
  createRotation,
  getBoxSize,
  type Matrix,
  type Size,
  transformBox,
} from "./geometry";
import { exceedsInflatedSize } from "./inflatedSize";
import { findInkBounds } from "./inkBounds";
import { type ImportedPage, importPages } from "./pageImport";
import { appendPage, type Drawing, type PageContent, savePages } from "./pdfForms";
import { renderPdfPages, RenderTimeoutError } from "./pdfRendering";
import { getContentBox, SHEET_SIZES } from "./sheetLayout";

export const MAX_PAPER_BYTES = 30 * 1024 * 1024;
const MAX_INFLATED_BYTES = 64 * 1024 * 1024;
const TOO_COMPLEX_MESSAGE =
  "This PDF is too complex to prepare. Export it again with smaller or simpler pictures.";
/** About 0.5 mm a pixel on A4. */
const INK_DETECTION_PIXELS = 600;
/** ISO 32000 puts the end-of-file comment on the last line. Viewers allow this much after it. */
const MAX_TRAILING_BYTES = 1024;

/** The message is shown to the user. */
export class PaperRefusedError extends Error {
  override readonly name = "PaperRefusedError";
}

/** A school's PDF on portrait sheets, with the areas for the header and the markers blank. */
export interface PreparedPaper {
  pdf: Uint8Array;
  pageCount: number;
  shrunkPageNos: number[];
}

/** Avoids `getCreator`, which throws on malformed metadata in a PDF that is otherwise usable. */
function isStamped({ context }: PDFDocument): boolean {
  const info = context.lookup(context.trailerInfo.Info);
  const creator = info instanceof PDFDict && info.lookup(PDFName.Creator);
  return creator instanceof PDFHexString && creator.decodeText() === STAMPED_PDF_CREATOR;
}

async function loadSource(bytes: Buffer): Promise<PDFDocument> {
  if (!bytes.subarray(0, 1024).includes("%PDF-")) {
    throw new PaperRefusedError("This file is not a PDF. Save or export the paper as a PDF first.");
  }
  // pdf-lib would recover the first part of a truncated file and silently drop the rest.
  if (!bytes.subarray(-MAX_TRAILING_BYTES).includes("%%EOF")) {
    throw new Error("The PDF has no end-of-file comment");
  }

  if (await exceedsInflatedSize(bytes, MAX_INFLATED_BYTES)) {
    throw new PaperRefusedError(TOO_COMPLEX_MESSAGE);
  }

  const source = await PDFDocument.load(bytes, { ignoreEncryption: true, updateMetadata: false });
  if (source.isEncrypted) {
    throw new PaperRefusedError(
      "This PDF is protected by a password. Save a copy without protection and choose that.",
    );
  }
  // Its markers would disagree with the new ones on every page.
  if (isStamped(source)) {
    throw new PaperRefusedError(
      "This PDF already has Sheaf’s codes on it. Choose the original paper, without the codes.",
    );
  }
  const pageCount = source.getPageCount();
  if (pageCount === 0) throw new PaperRefusedError("This PDF has no pages.");
  if (pageCount > MAX_PAGE_COUNT) {
    throw new PaperRefusedError(
      `This PDF has ${pageCount} pages, and an exam can have at most ${MAX_PAGE_COUNT}. ` +
        "Split it into two exams.",
    );
  }
  return source;
}

/** Returns the page as a viewer shows it. A landscape page is turned, as a printer would turn it. */
function orientPage({ form, appearances, visibleBox, rotationDegrees }: ImportedPage): PageContent {
  const shown = getBoxSize(transformBox(visibleBox, createRotation(visibleBox, rotationDegrees)));
  const isLandscape = shown.width > shown.height;
  const rotation = createRotation(visibleBox, rotationDegrees - (isLandscape ? 90 : 0));
  return {
    size: getBoxSize(transformBox(visibleBox, rotation)),
    drawings: [{ form, matrices: [] }, ...appearances].map((drawing) =>
      transformDrawing(drawing, rotation),
    ),
  };
}

function transformDrawing({ form, matrices }: Drawing, matrix: Matrix): Drawing {
  return { form, matrices: [matrix, ...matrices] };
}

/** Legal is as wide as Letter. Every other size is printed on A4. */
function chooseSheetSize({ width }: Size): Size {
  const isLetterWidth = Math.abs(width - SHEET_SIZES.letter.width) < 6;
  return isLetterWidth ? SHEET_SIZES.letter : SHEET_SIZES.a4;
}

function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/**
 * Moves `ink` into the sheet's content box by the shortest distance. The scale is below 1 only if
 * moving is not enough, because students may have to measure a diagram.
 */
function fitContent(page: Size, ink: Box, sheet: Size): { x: number; y: number; scale: number } {
  const target = getContentBox(sheet);
  const [inkSize, targetSize] = [getBoxSize(ink), getBoxSize(target)];
  const scale = Math.min(1, targetSize.width / inkSize.width, targetSize.height / inkSize.height);
  const centredX = (sheet.width - page.width * scale) / 2;
  const centredY = (sheet.height - page.height * scale) / 2;
  return {
    x: clamp(centredX, target.left - ink.left * scale, target.right - ink.right * scale),
    y: clamp(centredY, target.bottom - ink.bottom * scale, target.top - ink.top * scale),
    scale,
  };
}

/** Returns the bounds of what each page prints, by rendering a draft of the oriented pages. */
async function measureInk(source: PDFDocument): Promise<(Box | null)[]> {
  const draft = await PDFDocument.create();
  const pages = (await importPages(source, draft)).map(orientPage);
  for (const { size, drawings } of pages) appendPage(draft, size, drawings);
  const renderedPages = await renderPdfPages(await savePages(draft), {
    longSidePixels: INK_DETECTION_PIXELS,
  });
  return pages.map(({ size }, index) => findInkBounds(renderedPages[index], size));
}

async function layOutPaper(source: PDFDocument): Promise<PreparedPaper> {
  const inkBounds = await measureInk(source);
  const document = await PDFDocument.create();
  const pages = (await importPages(source, document)).map(orientPage);
  const sheet = chooseSheetSize(pages[0].size);
  const shrunkPageNos: number[] = [];

  for (const [index, { size, drawings }] of pages.entries()) {
    const ink = inkBounds[index];
    const { x, y, scale } = ink ? fitContent(size, ink, sheet) : { x: 0, y: 0, scale: 1 };
    if (scale < 1) shrunkPageNos.push(index + 1);
    appendPage(
      document,
      sheet,
      drawings.map((drawing) => transformDrawing(drawing, createPlacement(x, y, scale))),
    );
  }
  return { pdf: await savePages(document), pageCount: pages.length, shrunkPageNos };
}

/** Rejects with `PaperRefusedError` if `bytes` is not a PDF, or is encrypted, broken or too long. */
export async function preparePaper(bytes: Buffer): Promise<PreparedPaper> {
  try {
    return await layOutPaper(await loadSource(bytes));
  } catch (error) {
    if (error instanceof PaperRefusedError) throw error;
    if (error instanceof RenderTimeoutError) {
      throw new PaperRefusedError(TOO_COMPLEX_MESSAGE);
    }
    throw new PaperRefusedError(
      "This PDF is damaged and cannot be opened. Export it again from the original document.",
      { cause: error },
    );
  }
}
