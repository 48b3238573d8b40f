import { type PDFDocument, type PDFFont, PDFHexString, type PDFRef } from "@cantoo/pdf-lib";

import { UNITS_PER_EM } from "./fonts";
import { createPlacement } from "./geometry";
import { createForm, type Drawing } from "./pdfForms";
import type { PositionedGlyph, ShapedText } from "./textShaping";

export interface TextLabel {
  form: PDFRef;
  /** In font units. */
  width: number;
}

export interface LabelPlacement {
  /** The left end of the baseline, or its right end if `align` is "right". */
  x: number;
  y: number;
  fontSize: number;
  /** A wider label is scaled down, never truncated. */
  maxWidth: number;
  align?: "left" | "right";
}

/** PDF has no quadratic curves. Returns the control points of the equivalent cubic. */
function convertQuadratic([x0, y0]: number[], [x1, y1, x2, y2]: number[]): number[] {
  return [(x0 + 2 * x1) / 3, (y0 + 2 * y1) / 3, (x2 + 2 * x1) / 3, (y2 + 2 * y1) / 3, x2, y2];
}

const PATH_OPERATORS: Record<string, string> = { M: "m", L: "l", Q: "c", C: "c", Z: "h" };

function formatGlyph({ outline, x, y }: PositionedGlyph): string {
  if (outline.length === 0) return "";
  const segments = outline.map(({ type, values }, index) => {
    const points =
      type === "Q" ? convertQuadratic(outline[index - 1].values.slice(-2), values) : values;
    return [...points.map(Math.round), PATH_OPERATORS[type]].join(" ");
  });
  return `q 1 0 0 1 ${x} ${y} cm ${segments.join(" ")} f Q`;
}

/**
 * Draws text as outlines, which every viewer and printer renders alike. An invisible character in
 * `searchFont` carries the text itself, so that a PDF viewer can search for it.
 */
export function createTextLabel(
  document: PDFDocument,
  { text, glyphs, width }: ShapedText,
  searchFont: PDFFont,
): TextLabel {
  const searchText =
    `/Span <</ActualText ${PDFHexString.fromText(text.replace(/\p{Bidi_Control}/gu, ""))}>> BDC ` +
    `BT 3 Tr /Search ${UNITS_PER_EM} Tf (x) Tj ET EMC`;
  const operators = ["0 g", ...glyphs.map(formatGlyph), searchText].join("\n");
  const box = {
    left: -UNITS_PER_EM,
    bottom: -UNITS_PER_EM,
    right: width + UNITS_PER_EM,
    top: 2 * UNITS_PER_EM,
  };
  return { form: createForm(document, box, operators, { Search: searchFont.ref }), width };
}

export function placeTextLabel(label: TextLabel, placement: LabelPlacement): Drawing {
  const { x, y, fontSize, maxWidth, align = "left" } = placement;
  const scale = Math.min(fontSize / UNITS_PER_EM, maxWidth / label.width);
  const left = align === "right" ? x - label.width * scale : x;
  return { form: label.form, matrices: [createPlacement(left, y, scale)] };
}
