// Lengths are in PDF points, from the bottom-left corner of the sheet.

import type { Box, Size } from "./geometry";

export const POINTS_PER_MM = 72 / 25.4;

export const SHEET_SIZES = {
  a4: { width: 595.28, height: 841.89 },
  letter: { width: 612, height: 792 },
} satisfies Record<string, Size>;
export type SheetFormat = keyof typeof SHEET_SIZES;

/** Includes the quiet zone, and stays above 20 mm on a print that is shrunk to 85%. */
export const MARKER_SIZE = 24 * POINTS_PER_MM;
/** Office printers leave up to 5 mm of each edge blank. */
const EDGE_MARGIN = 5 * POINTS_PER_MM;
export const TEXT_MARGIN = 18 * POINTS_PER_MM;
const HEADER_HEIGHT = 14 * POINTS_PER_MM;

/**
 * Both markers are at the bottom, because a staple in the top-left corner of one side of a sheet
 * is in the top-right corner of the other.
 */
export function listMarkerOrigins(sheet: Size): { x: number; y: number }[] {
  return [
    { x: EDGE_MARGIN, y: EDGE_MARGIN },
    { x: sheet.width - EDGE_MARGIN - MARKER_SIZE, y: EDGE_MARGIN },
  ];
}

/** The area that the header, the markers and the footer leave free. */
export function getContentBox(sheet: Size): Box {
  return {
    left: 0,
    bottom: EDGE_MARGIN + MARKER_SIZE,
    right: sheet.width,
    top: sheet.height - HEADER_HEIGHT,
  };
}
