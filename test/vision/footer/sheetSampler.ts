import { renderSheet } from "@/dev/scenes/sheet";
import { readFooter } from "@/vision/footer/readFooter";

const SUBSAMPLES = 2;

/** A `FooterSampler` on a flat sheet whose own top-left is the outline's corner `topLeftIndex`. */
export function createSheetSampler(sheet, topLeftIndex = 0) {
  function toSheetPoint(point) {
    for (let turn = 0; turn < topLeftIndex; turn++) point = { x: point.y, y: 1 - point.x };
    return { x: point.x * sheet.width, y: point.y * sheet.height };
  }

  function renderRegion(corners, width, height) {
    const [origin, right, , below] = corners.map(toSheetPoint);
    const sums = new Float32Array(width * height);
    for (let row = 0; row < height * SUBSAMPLES; row++) {
      for (let column = 0; column < width * SUBSAMPLES; column++) {
        const u = (column + 0.5) / SUBSAMPLES / width;
        const v = (row + 0.5) / SUBSAMPLES / height;
        const x = Math.floor(origin.x + u * (right.x - origin.x) + v * (below.x - origin.x));
        const y = Math.floor(origin.y + u * (right.y - origin.y) + v * (below.y - origin.y));
        const offset = Math.floor(row / SUBSAMPLES) * width + Math.floor(column / SUBSAMPLES);
        sums[offset] += (sheet.data[(y * sheet.width + x) * 4 + 1] ?? 0) / SUBSAMPLES ** 2;
      }
    }
    return { data: new Uint8Array(sums), width, height };
  }

  const aspectRatio =
    topLeftIndex % 2 === 0 ? sheet.width / sheet.height : sheet.height / sheet.width;
  return { aspectRatio, hasOutline: true, renderRegion };
}

export function readSheet(sheetOptions, topLeftIndex = 0) {
  return readFooter(createSheetSampler(renderSheet({ seed: 1, ...sheetOptions }), topLeftIndex));
}
