import { deflateSync } from "node:zlib";

import { type PDFDocument, PDFName, PDFPageLeaf, type PDFRef } from "@cantoo/pdf-lib";

import type { Box, Matrix, Size } from "./geometry";

/** A form or image XObject, and its position on a page. */
export interface Drawing {
  form: PDFRef;
  /** Outermost first, so the last one is applied to the form first. */
  matrices: Matrix[];
}

export interface PageContent {
  size: Size;
  drawings: Drawing[];
}

/** Registers a form XObject: graphics that are stored once, however many pages show them. */
export function createForm(
  document: PDFDocument,
  { left, bottom, right, top }: Box,
  operators: string,
  fonts: Record<string, PDFRef> = {},
): PDFRef {
  // The copy releases zlib's 16 kB output buffer, of which a marker uses a few hundred bytes.
  const stream = document.context.stream(new Uint8Array(deflateSync(operators)), {
    Type: "XObject",
    Subtype: "Form",
    Filter: "FlateDecode",
    BBox: [left, bottom, right, top],
    Resources: { Font: fonts },
  });
  return document.context.register(stream);
}

function formatDrawing({ matrices }: Drawing, index: number): string {
  // PDF numbers have no exponent notation.
  const transforms = matrices.map(
    (matrix) => `${matrix.map((value) => Number(value.toFixed(6))).join(" ")} cm`,
  );
  return ["q", ...transforms, `/Form${index} Do`, "Q"].join(" ");
}

/**
 * Appends a page in constant time, where `PDFDocument.addPage` walks all earlier pages. The
 * document's own page list and page count do not include it, so save with `savePages`.
 */
export function appendPage(
  document: PDFDocument,
  { width, height }: Size,
  drawings: readonly Drawing[],
): void {
  const { context, catalog } = document;
  const forms = Object.fromEntries(drawings.map(({ form }, index) => [`Form${index}`, form]));
  const page = PDFPageLeaf.withContextAndParent(
    context,
    catalog.get(PDFName.of("Pages")) as PDFRef,
  );
  page.set(PDFName.MediaBox, context.obj([0, 0, width, height]));
  page.set(PDFName.Resources, context.obj({ XObject: forms }));
  page.set(
    PDFName.Contents,
    context.register(context.stream(drawings.map(formatDrawing).join("\n"))),
  );
  catalog.Pages().pushLeafNode(context.register(page));
}

export function savePages(document: PDFDocument): Promise<Uint8Array> {
  return document.save({ addDefaultPage: false, useObjectStreams: false, objectsPerTick: 1000 });
}
