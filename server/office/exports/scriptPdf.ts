import { PDFDocument, StandardFonts } from "@cantoo/pdf-lib";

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
import { createPlacement } from "@/server/print/geometry";
import {
  appendPage,
  createForm,
  type Drawing,
  type PageContent,
  savePages,
} from "@/server/print/pdfForms";
import { SHEET_SIZES } from "@/server/print/sheetLayout";
import { type MediaStorage, MissingObjectError } from "@/server/storage/mediaStorage";

import { embedJpeg } from "./jpegEmbedding";

const LABEL_HEIGHT = 26;
const LABEL_FONT_SIZE = 11;
const LABEL_PADDING = 14;
const LABEL_BASELINE = 9;
const BLANK_PAGE: PageContent = { size: SHEET_SIZES.a4, drawings: [] };

function getPageLabel(page: ScriptCapture, pages: readonly ScriptCapture[]): string | null {
  const position = describeVersion(page, pages);
  if (needsCheck(page, pages)) return `${position} · ${describeFlags(page, pages)}`;
  const isDuplicate = pages.some((other) => other !== page && isSameSlot(page, other));
  return isDuplicate || isExtraSheet(page) ? position : null;
}

/** A dark strip with white text, whose bottom edge is at `y`. */
function createLabel(document: PDFDocument, text: string, width: number, y: number): Drawing {
  const font = document.embedStandardFont(StandardFonts.HelveticaBold);
  const fontSize = Math.min(
    LABEL_FONT_SIZE,
    (width - 2 * LABEL_PADDING) / font.widthOfTextAtSize(text, 1),
  );
  const operators =
    `0.15 g 0 0 ${width} ${LABEL_HEIGHT} re f 1 g ` +
    `BT /Label ${fontSize} Tf ${LABEL_PADDING} ${LABEL_BASELINE} Td ${font.encodeText(text)} Tj ET`;
  const box = { left: 0, bottom: 0, right: width, top: LABEL_HEIGHT };
  return {
    form: createForm(document, box, operators, { Label: font.ref }),
    matrices: [createPlacement(0, y, 1)],
  };
}

/** Labels extend the page upwards, so they never cover the student's writing. */
function appendLabelledPage(
  document: PDFDocument,
  { size, drawings }: PageContent,
  labels: readonly string[],
): void {
  const { width, height } = size;
  const strips = labels.map((text, index) =>
    createLabel(document, text, width, height + index * LABEL_HEIGHT),
  );
  appendPage(document, { width, height: height + labels.length * LABEL_HEIGHT }, [
    ...drawings,
    ...strips,
  ]);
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

async function createImagePage(document: PDFDocument, jpeg: Buffer): Promise<PageContent> {
  const image = await embedJpeg(document, jpeg);
  const size = image.scaleToFit(SHEET_SIZES.a4.height, SHEET_SIZES.a4.height);
  return {
    size,
    drawings: [{ form: image.ref, matrices: [[size.width, 0, 0, size.height, 0, 0]] }],
  };
}

function describeMissingPages(pageNos: readonly number[]): string | null {
  if (pageNos.length === 0) return null;
  return `Incomplete script · Missing ${pluralise(pageNos.length, "page")} ${formatPageRanges(pageNos)}`;
}

/** Without this label, marks recorded against the printed number would go to another student. */
function describeRenumbering({ student, staleRosterNo }: StoredScript): string | null {
  if (staleRosterNo === null) return null;
  return `This student is now No. ${student.rosterNo} · The booklet was printed as No. ${staleRosterNo}`;
}

/** One PDF page for each active page, with the stored JPEG embedded byte for byte. */
export async function createScriptPdf(
  storage: MediaStorage,
  script: StoredScript,
): Promise<Uint8Array> {
  const { pages, progress } = script;
  const document = await PDFDocument.create({ updateMetadata: false });
  const images = await Promise.all(pages.map((page) => readImage(storage, page)));

  for (const [index, page] of pages.entries()) {
    const jpeg = images[index];
    const labels = [
      jpeg
        ? getPageLabel(page, pages)
        : `${describePosition(page)} was received, but its image cannot be found. Tell Sheaf’s operator.`,
      index === 0 ? describeMissingPages(progress.missingPageNos) : null,
      index === 0 ? describeRenumbering(script) : null,
    ].filter((label) => label !== null);
    appendLabelledPage(document, jpeg ? await createImagePage(document, jpeg) : BLANK_PAGE, labels);
  }
  return savePages(document);
}
