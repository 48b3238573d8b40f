import { PDFDict, PDFDocument, PDFName, PDFRawStream } from "@cantoo/pdf-lib";
import { PDFiumLibrary } from "@hyzyla/pdfium";
import { decodeQR } from "qr/decode.js";
import sharp from "sharp";

import type { RenderedPage } from "@/server/print/pdfRendering";

/** One instance for a test file. `renderPdfPages` would start a worker and load PDFium each time. */
const pdfium = PDFiumLibrary.init();

async function loadPages(pdf: Uint8Array) {
  return [...(await (await pdfium).loadDocument(pdf)).pages()];
}

export async function renderPages(pdf: Uint8Array, longSidePixels = 1400): Promise<RenderedPage[]> {
  const renderings = (await loadPages(pdf)).map((page) => {
    const { originalWidth, originalHeight } = page.getOriginalSize();
    const scale = longSidePixels / Math.max(originalWidth, originalHeight);
    return page.render({ scale, colorSpace: "Gray" });
  });
  return Promise.all(renderings);
}

export function toSharp({ data, width, height }: RenderedPage) {
  return sharp(data, { raw: { width, height, channels: 1 } });
}

/** Decodes the QR code in the bottom-left or bottom-right corner of a flat page. */
export async function decodeCornerCode(
  page: RenderedPage,
  corner: "left" | "right" = "left",
): Promise<string> {
  const size = Math.round(page.width / 5);
  const region = {
    left: corner === "left" ? 0 : page.width - size,
    top: page.height - size,
    width: size,
    height: size,
  };
  const data = await toSharp(page)
    .extract(region)
    .toColourspace("srgb")
    .ensureAlpha()
    .raw()
    .toBuffer();
  return decodeQR({ data, width: size, height: size });
}

export async function listMarkers(pdf: Uint8Array, longSidePixels?: number): Promise<string[]> {
  return Promise.all(
    (await renderPages(pdf, longSidePixels)).map((page) => decodeCornerCode(page)),
  );
}

export async function listPageTexts(pdf: Uint8Array): Promise<string[]> {
  return (await loadPages(pdf)).map((page) => page.getText());
}

/** Returns the encoded bytes of each page's image. */
export async function listEmbeddedImages(pdf: Uint8Array): Promise<Buffer[]> {
  const document = await PDFDocument.load(pdf);
  return document.getPages().map((page) => {
    const [ref] = page.node.Resources()!.lookup(PDFName.of("XObject"), PDFDict).values();
    return Buffer.from((document.context.lookup(ref) as PDFRawStream).contents);
  });
}
