import { PDFDict, PDFDocument, PDFName, PDFRawStream } from "@cantoo/pdf-lib";
import { PDFiumLibrary } from "@hyzyla/pdfium";
import { decodeQR } from "qr/decode.js";
import sharp from "sharp";

import { type RenderedPage, renderPdfPages } from "@/server/print/pdfRendering";

export function renderPages(pdf: Uint8Array, longSidePixels = 1400): Promise<RenderedPage[]> {
  return renderPdfPages(pdf, { longSidePixels });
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
  const library = await PDFiumLibrary.init();
  const document = await library.loadDocument(pdf);
  const texts = [...document.pages()].map((page) => page.getText());
  library.destroy();
  return texts;
}

/** Returns the encoded bytes of each page's image. */
export async function listEmbeddedImages(pdf: Uint8Array): Promise<Buffer[]> {
  const document = await PDFDocument.load(pdf);
  return document.getPages().map((page) => {
    const [ref] = page.node.Resources()!.lookup(PDFName.of("XObject"), PDFDict).values();
    return Buffer.from((document.context.lookup(ref) as PDFRawStream).contents);
  });
}
