import {
  concatTransformationMatrix,
  drawObject,
  type PDFDocument,
  type PDFPage,
  type PDFRef,
  popGraphicsState,
  pushGraphicsState,
} from "@cantoo/pdf-lib";

import type { Box, Matrix } from "./geometry";

/** Registers a form XObject: a drawing that is stored once, however many pages show it. */
export function createForm(
  document: PDFDocument,
  { left, bottom, right, top }: Box,
  operators: string,
  fonts: Record<string, PDFRef> = {},
): PDFRef {
  const stream = document.context.flateStream(operators, {
    Type: "XObject",
    Subtype: "Form",
    BBox: [left, bottom, right, top],
    Resources: { Font: fonts },
  });
  return document.context.register(stream);
}

/** `matrices` are listed outermost first, so the last one is applied to the form first. */
export function drawForm(page: PDFPage, form: PDFRef, ...matrices: Matrix[]): void {
  page.pushOperators(
    pushGraphicsState(),
    ...matrices.map((matrix) => concatTransformationMatrix(...matrix)),
    drawObject(page.node.newXObject("Form", form)),
    popGraphicsState(),
  );
}
