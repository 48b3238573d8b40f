import type { PDFDocument } from "@cantoo/pdf-lib";
import { encodeQR } from "qr";

import { formatMarker, type Marker } from "@/rules/marker";

import { createPlacement, type Size } from "./geometry";
import { createForm, type Drawing } from "./pdfForms";
import { listMarkerOrigins, MARKER_SIZE } from "./sheetLayout";

/** The minimum in ISO/IEC 18004. */
const QUIET_ZONE_MODULES = 4;

/** Returns one rectangle for each horizontal run of dark modules. */
function formatModules(rows: readonly boolean[][]): string {
  const rectangles: string[] = [];
  for (const [rowIndex, modules] of rows.entries()) {
    const y = rows.length - 1 - rowIndex;
    for (let x = 0; x < modules.length; x++) {
      const runStart = x;
      while (modules[x]) x++;
      if (x > runStart) rectangles.push(`${runStart} ${y} ${x - runStart} 1 re`);
    }
  }
  return rectangles.join(" ");
}

export function createMarkerDrawings(
  document: PDFDocument,
  sheet: Size,
  marker: Marker,
): Drawing[] {
  const rows = encodeQR(formatMarker(marker), "raw", { ecc: "medium", border: QUIET_ZONE_MODULES });
  const size = rows.length;
  // The modules are filled as one path, so antialiasing leaves no seams between them.
  const operators = `1 g 0 0 ${size} ${size} re f 0 g ${formatModules(rows)} f`;
  const form = createForm(document, { left: 0, bottom: 0, right: size, top: size }, operators);
  return listMarkerOrigins(sheet).map(({ x, y }) => ({
    form,
    matrices: [createPlacement(x, y, MARKER_SIZE / size)],
  }));
}
