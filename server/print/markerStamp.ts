import type { PDFPage } from "@cantoo/pdf-lib";
import { type BitMatrix, create as createQrCode } from "qrcode";

import { formatMarker, type Marker } from "@/rules/marker";

import { createPlacement } from "./geometry";
import { createForm, drawForm } from "./pdfForms";
import { listMarkerOrigins, MARKER_SIZE } from "./sheetLayout";

/** The minimum in ISO/IEC 18004. */
const QUIET_ZONE_MODULES = 4;

/** Returns one rectangle for each horizontal run of dark modules. */
function formatModules(modules: BitMatrix): string {
  const rectangles: string[] = [];
  for (let row = 0; row < modules.size; row++) {
    const y = QUIET_ZONE_MODULES + modules.size - 1 - row;
    for (let column = 0; column < modules.size; column++) {
      const runStart = column;
      while (column < modules.size && modules.get(row, column)) column++;
      if (column > runStart) {
        rectangles.push(`${QUIET_ZONE_MODULES + runStart} ${y} ${column - runStart} 1 re`);
      }
    }
  }
  return rectangles.join(" ");
}

export function drawMarkers(page: PDFPage, marker: Marker): void {
  const { modules } = createQrCode(formatMarker(marker), { errorCorrectionLevel: "M" });
  const size = modules.size + 2 * QUIET_ZONE_MODULES;
  // The modules are filled as one path, so antialiasing leaves no seams between them.
  const operators = `1 g 0 0 ${size} ${size} re f 0 g ${formatModules(modules)} f`;
  const form = createForm(page.doc, { left: 0, bottom: 0, right: size, top: size }, operators);
  for (const { x, y } of listMarkerOrigins(page.getSize())) {
    drawForm(page, form, createPlacement(x, y, MARKER_SIZE / size));
  }
}
