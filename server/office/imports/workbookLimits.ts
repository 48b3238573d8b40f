import { unzipSync, zipSync } from "fflate";

import { createImportError } from "./importError";

const MAX_XML_BYTES = 32 * 1024 * 1024;
const MAX_GRID_CELLS = 4_000_000;

/** A `<row>` or `<c>` tag: its column letters, its row number, and the start of any content. */
const POSITIONED_TAG_PATTERN =
  /<(?:\w+:)?(?:row|c)\s[^<>]*?\br=["']([A-Z]*)(\d+)["'][^<>]*>(?:(?<!\/>)(?=(\s*<\w))|)/g;

function parseColumnLetters(letters: string): number {
  return [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0);
}

/** read-excel-file allocates a dense grid up to the last value, however few cells are in use. */
function measureGrid(xml: string): { cellCount: number; lastCell: string } {
  let [lastRowNo, lastUsedRowNo, lastUsedColumn] = [0, 0, ""];
  for (const [, column, row, content] of xml.matchAll(POSITIONED_TAG_PATTERN)) {
    lastRowNo = Math.max(lastRowNo, Number(row));
    if (content === undefined) continue;
    lastUsedRowNo = Math.max(lastUsedRowNo, Number(row));
    if (parseColumnLetters(column) > parseColumnLetters(lastUsedColumn)) lastUsedColumn = column;
  }
  return {
    cellCount: lastRowNo + lastUsedRowNo * parseColumnLetters(lastUsedColumn),
    lastCell: `${lastUsedColumn}${lastUsedRowNo}`,
  };
}

/**
 * Returns the workbook with only its XML parts, uncompressed. Throws an `ImportError` if parsing it
 * would take far more memory than its size suggests.
 */
export function repackWorkbook(workbook: Buffer): Buffer {
  let byteCount = 0;
  const files = unzipSync(workbook, {
    filter({ name, originalSize }) {
      if (!/\.(xml|rels)$/.test(name)) return false;
      byteCount += originalSize;
      if (byteCount <= MAX_XML_BYTES) return true;
      throw createImportError("This workbook is too large. Copy the list into a new workbook.");
    },
  });

  let cellCount = 0;
  for (const file of Object.values(files)) {
    const grid = measureGrid(new TextDecoder().decode(file));
    cellCount += grid.cellCount;
    if (cellCount > MAX_GRID_CELLS) {
      throw createImportError(
        `This workbook is too large: a sheet reaches cell ${grid.lastCell}. Copy the list into a new workbook.`,
      );
    }
  }
  return Buffer.from(zipSync(files, { level: 0 }));
}
