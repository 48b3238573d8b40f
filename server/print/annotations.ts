import {
  AnnotationFlags,
  PDFArray,
  PDFDict,
  PDFName,
  PDFNumber,
  type PDFPage,
  PDFRef,
  PDFStream,
} from "@cantoo/pdf-lib";

import { createBox, type Matrix, transformBox } from "./geometry";
import type { Drawing } from "./pdfForms";

function readNumbers(dict: PDFDict, key: string): number[] | undefined {
  const array = dict.lookupMaybe(PDFName.of(key), PDFArray);
  return array?.asArray().map((_, index) => array.lookup(index, PDFNumber).asNumber());
}

function isPrintable(annotation: PDFDict): boolean {
  const flags = annotation.lookupMaybe(PDFName.of("F"), PDFNumber)?.asNumber() ?? 0;
  return (flags & AnnotationFlags.Print) !== 0 && (flags & AnnotationFlags.Hidden) === 0;
}

/** A tick box has one appearance for each state, and names its current state in `AS`. */
function findAppearanceRef(annotation: PDFDict): PDFRef | null {
  const normal = annotation.lookupMaybe(PDFName.of("AP"), PDFDict)?.get(PDFName.of("N"));
  const states = annotation.context.lookup(normal);
  const state = annotation.lookupMaybe(PDFName.of("AS"), PDFName);
  const ref = states instanceof PDFDict ? state && states.get(state) : normal;
  return ref instanceof PDFRef ? ref : null;
}

/** Fits the appearance to the annotation's rectangle, as in ISO 32000-1, 12.5.5. */
function readAppearance(annotation: PDFDict): Drawing | null {
  const form = findAppearanceRef(annotation);
  const stream = form && annotation.context.lookupMaybe(form, PDFStream);
  const formBounds = stream && readNumbers(stream.dict, "BBox");
  const rectangle = readNumbers(annotation, "Rect");
  if (!formBounds || !rectangle) return null;

  const formMatrix = (readNumbers(stream.dict, "Matrix") ?? [1, 0, 0, 1, 0, 0]) as Matrix;
  const source = transformBox(createBox(formBounds), formMatrix);
  const target = createBox(rectangle);
  const xScale = (target.right - target.left) / (source.right - source.left);
  const yScale = (target.top - target.bottom) / (source.top - source.bottom);
  if (!Number.isFinite(xScale * yScale)) return null;

  // Viewers accept an appearance without this entry, but not an XObject.
  stream.dict.set(PDFName.of("Subtype"), PDFName.of("Form"));
  const x = target.left - source.left * xScale;
  const y = target.bottom - source.bottom * yScale;
  return { form, matrices: [[xScale, 0, 0, yScale, x, y]] };
}

/** Lists what a printer adds to the page's own content: typed corrections, stamps, form fields. */
export function listPrintableAppearances(page: PDFPage): Drawing[] {
  return (page.node.Annots()?.asArray() ?? [])
    .map((ref) => page.doc.context.lookup(ref))
    .filter((annotation) => annotation instanceof PDFDict)
    .filter(isPrintable)
    .map(readAppearance)
    .filter((appearance) => appearance !== null);
}
