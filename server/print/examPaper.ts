import { PDFDocument, type PDFPage } from "@cantoo/pdf-lib";

import { MAX_PAGE_COUNT } from "@/rules/marker";

import { type Box, createRotation, getBoxSize, type Size, transformBox } from "./geometry";
import { findInkBounds } from "./inkBounds";
import { type ImportedPage, importPages } from "./pageImport";
import { drawForm } from "./pdfForms";
import { renderPdfPages, RenderTimeoutError } from "./pdfRendering";
import { getContentBox, SHEET_SIZES } from "./sheetLayout";

export const MAX_PAPER_BYTES = 30 * 1024 * 1024;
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

async function loadSource(bytes: Buffer): Promise<PDFDocument> {
  if (!bytes.subarray(0, 1024).includes("%PDF-")) {
    throw new PaperRefusedError("This file is not a PDF. Save or export the paper as a PDF first.");
  }
  // pdf-lib would recover the first part of a truncated file and silently drop the rest.
  if (!bytes.subarray(-MAX_TRAILING_BYTES).includes("%%EOF")) {
    throw new Error("The PDF has no end-of-file comment");
  }

  const source = await PDFDocument.load(bytes, { ignoreEncryption: true, updateMetadata: false });
  if (source.isEncrypted) {
    throw new PaperRefusedError(
      "This PDF is protected by a password. Save a copy without protection and choose that.",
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

/** Adds the page as a viewer shows it. A landscape page is turned, as a printer would turn it. */
function addPortraitPage(document: PDFDocument, imported: ImportedPage): void {
  const { form, appearances, visibleBox, rotationDegrees } = imported;
  const shown = getBoxSize(transformBox(visibleBox, createRotation(visibleBox, rotationDegrees)));
  const isLandscape = shown.width > shown.height;
  const rotation = createRotation(visibleBox, rotationDegrees - (isLandscape ? 90 : 0));
  const { width, height } = getBoxSize(transformBox(visibleBox, rotation));

  const page = document.addPage([width, height]);
  drawForm(page, form, rotation);
  for (const appearance of appearances) {
    drawForm(page, appearance.form, rotation, appearance.matrix);
  }
}

/** Legal is as wide as Letter. Every other size is printed on A4. */
function chooseSheetSize(page: PDFPage): Size {
  const isLetterWidth = Math.abs(page.getWidth() - SHEET_SIZES.letter.width) < 6;
  return isLetterWidth ? SHEET_SIZES.letter : SHEET_SIZES.a4;
}

function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/**
 * Moves `ink` into the sheet's content box by the shortest distance, and returns the scale. It is
 * below 1 only if moving is not enough, because students may have to measure a diagram.
 */
function fitContent(page: PDFPage, ink: Box, sheet: Size): number {
  const target = getContentBox(sheet);
  const [inkSize, targetSize] = [getBoxSize(ink), getBoxSize(target)];
  const scale = Math.min(1, targetSize.width / inkSize.width, targetSize.height / inkSize.height);
  const centredX = (sheet.width - page.getWidth() * scale) / 2;
  const centredY = (sheet.height - page.getHeight() * scale) / 2;

  page.scaleContent(scale, scale);
  page.translateContent(
    clamp(centredX, target.left - ink.left * scale, target.right - ink.right * scale),
    clamp(centredY, target.bottom - ink.bottom * scale, target.top - ink.top * scale),
  );
  return scale;
}

async function layOutPaper(source: PDFDocument): Promise<PreparedPaper> {
  const document = await PDFDocument.create();
  for (const imported of await importPages(source, document)) addPortraitPage(document, imported);

  const sheet = chooseSheetSize(document.getPage(0));
  const shrunkPageNos: number[] = [];
  const renderedPages = await renderPdfPages(await document.save(), {
    longSidePixels: INK_DETECTION_PIXELS,
  });
  for (const [index, page] of document.getPages().entries()) {
    const ink = findInkBounds(renderedPages[index], page.getSize());
    if (ink !== null && fitContent(page, ink, sheet) < 1) shrunkPageNos.push(index + 1);
    page.setSize(sheet.width, sheet.height);
  }
  return { pdf: await document.save(), pageCount: document.getPageCount(), shrunkPageNos };
}

/** Rejects with `PaperRefusedError` if `bytes` is not a PDF, or is encrypted, broken or too long. */
export async function preparePaper(bytes: Buffer): Promise<PreparedPaper> {
  try {
    return await layOutPaper(await loadSource(bytes));
  } catch (error) {
    if (error instanceof PaperRefusedError) throw error;
    if (error instanceof RenderTimeoutError) {
      throw new PaperRefusedError(
        "This PDF is too complex to prepare. Export it again with smaller or simpler pictures.",
      );
    }
    throw new PaperRefusedError(
      "This PDF is damaged and cannot be opened. Export it again from the original document.",
      { cause: error },
    );
  }
}
