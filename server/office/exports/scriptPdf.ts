import { grayscale, PDFDocument, type PDFPage, StandardFonts } from "@cantoo/pdf-lib";

import { formatPageRanges } from "@/rules/pageRanges";
import { isExtraSheet, needsCheck } from "@/rules/status";
import {
  describeFlags,
  describePosition,
  describeVersion,
  isSameSlot,
  type ScriptCapture,
} from "@/server/office/scripts/script";
import type { StoredScript } from "@/server/office/scripts/scriptStore";
import { pluralise } from "@/server/office/wording";
import type { SessionCapture } from "@/server/pages/sessionCaptures";
import { SHEET_SIZES } from "@/server/print/sheetLayout";
import { type MediaStorage, MissingObjectError } from "@/server/storage/mediaStorage";

import { embedJpeg } from "./jpegEmbedding";

const LABEL_HEIGHT = 26;
const LABEL_FONT_SIZE = 11;
const LABEL_PADDING = 14;

function getPageLabel(page: ScriptCapture, pages: readonly ScriptCapture[]): string | null {
  const position = describeVersion(page, pages);
  if (needsCheck(page, pages)) return `${position} · ${describeFlags(page, pages)}`;
  const isDuplicate = pages.some((other) => other !== page && isSameSlot(page, other));
  return isDuplicate || isExtraSheet(page) ? position : null;
}

/** Extends the page upwards, so that a label never covers the student's writing. */
function addLabel(page: PDFPage, text: string): void {
  const { width, height } = page.getSize();
  const font = page.doc.embedStandardFont(StandardFonts.HelveticaBold);
  const size = Math.min(
    LABEL_FONT_SIZE,
    (width - 2 * LABEL_PADDING) / font.widthOfTextAtSize(text, 1),
  );
  page.setHeight(height + LABEL_HEIGHT);
  page.drawRectangle({ x: 0, y: height, width, height: LABEL_HEIGHT, color: grayscale(0.15) });
  page.drawText(text, { x: LABEL_PADDING, y: height + 9, size, font, color: grayscale(1) });
}

/** One lost object must not stop the export of a whole class. */
async function readImage(
  storage: MediaStorage,
  { storageKey }: SessionCapture,
): Promise<Buffer | null> {
  try {
    return await storage.read(storageKey);
  } catch (error) {
    if (error instanceof MissingObjectError) return null;
    throw error;
  }
}

async function addImagePage(document: PDFDocument, jpeg: Buffer): Promise<PDFPage> {
  const image = await embedJpeg(document, jpeg);
  const { width, height } = image.scaleToFit(SHEET_SIZES.a4.height, SHEET_SIZES.a4.height);
  const page = document.addPage([width, height]);
  page.drawImage(image, { width, height });
  return page;
}

/** One PDF page for each active page, with the stored JPEG embedded byte for byte. */
export async function createScriptPdf(
  storage: MediaStorage,
  { pages, progress }: StoredScript,
): Promise<Uint8Array> {
  const document = await PDFDocument.create({ updateMetadata: false });
  const images = await Promise.all(pages.map((page) => readImage(storage, page)));

  for (const [index, page] of pages.entries()) {
    const jpeg = images[index];
    const pdfPage = jpeg ? await addImagePage(document, jpeg) : document.addPage();
    const label = jpeg
      ? getPageLabel(page, pages)
      : `${describePosition(page)} was received, but its image cannot be found. Tell Sheaf’s operator.`;
    if (label) addLabel(pdfPage, label);
  }
  const { missingPageNos } = progress;
  if (missingPageNos.length > 0) {
    addLabel(
      document.getPage(0),
      `Incomplete script · Missing ${pluralise(missingPageNos.length, "page")} ${formatPageRanges(missingPageNos)}`,
    );
  }
  return document.save({ useObjectStreams: false, objectsPerTick: Infinity });
}
