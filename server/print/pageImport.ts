import {
  type PDFDocument,
  PDFName,
  PDFObjectCopier,
  type PDFPage,
  type PDFRef,
} from "@cantoo/pdf-lib";

import { listPrintableAppearances } from "./annotations";
import { type Box, createBox } from "./geometry";
import type { Drawing } from "./pdfForms";

export interface ImportedPage {
  /** The page's content, in the page's own coordinates. */
  form: PDFRef;
  appearances: Drawing[];
  visibleBox: Box;
  /** Clockwise, as a viewer applies it. */
  rotationDegrees: number;
}

const OPTIONAL_CONTENT_KEY = PDFName.of("OCProperties");

function getVisibleBox(page: PDFPage): Box {
  const [media, crop] = [page.getMediaBox(), page.getCropBox()].map(({ x, y, width, height }) =>
    createBox([x, y, x + width, y + height]),
  );
  return {
    left: Math.max(media.left, crop.left),
    bottom: Math.max(media.bottom, crop.bottom),
    right: Math.min(media.right, crop.right),
    top: Math.min(media.top, crop.top),
  };
}

/** Copies each page of `source` into `target` as a form XObject. Modifies `source`. */
export async function importPages(
  source: PDFDocument,
  target: PDFDocument,
): Promise<ImportedPage[]> {
  const copier = PDFObjectCopier.for(source.context, target.context);

  // Without the visibility settings, a hidden layer (of answers, for example) would be printed.
  const optionalContent = source.catalog.get(OPTIONAL_CONTENT_KEY);
  if (optionalContent) target.catalog.set(OPTIONAL_CONTENT_KEY, copier.copy(optionalContent));

  const importedPages: ImportedPage[] = [];
  for (const page of source.getPages()) {
    // embedPage requires a content stream, which a blank page may not have.
    page.pushOperators();
    const visibleBox = getVisibleBox(page);
    const embeddedPage = await source.embedPage(page, visibleBox, [1, 0, 0, 1, 0, 0]);
    await embeddedPage.embed();
    importedPages.push({
      form: copier.copy(embeddedPage.ref),
      appearances: listPrintableAppearances(page).map(({ form, matrices }) => ({
        form: copier.copy(form),
        matrices,
      })),
      visibleBox,
      rotationDegrees: page.getRotation().angle,
    });
  }
  return importedPages;
}
