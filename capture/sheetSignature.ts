import type { PageReading, Photo } from "@/vision/types";

import { computeInkMap, countDifferentBlocks, type InkMap, rotateInkMapHalfTurn } from "./inkMap";

/** How many blocks may differ between two stills of one sheet. */
const MAX_BLOCK_COUNTS = {
  moved: 2,
  /** By a fingertip, a pen or a hard shadow. */
  obscured: 12,
};

/** What identifies a physical sheet from one still to the next. */
export interface SheetSignature {
  pageNo: number | null;
  paperCode: string | null;
  bookletId: string | null;
  /** Null if no page edges were found. */
  inkMap: InkMap | null;
}

export async function readSheetSignature(
  photo: Photo,
  reading: PageReading,
): Promise<SheetSignature> {
  return {
    pageNo: (reading.marker ?? reading.footer)?.pageNo ?? null,
    paperCode: reading.marker?.paperCode ?? null,
    bookletId: reading.marker?.bookletId ?? null,
    inkMap: reading.corners && computeInkMap(await photo.readOverview(reading.geometry)),
  };
}

export function haveCompatibleNumbers(a: SheetSignature, b: SheetSignature): boolean {
  return (["pageNo", "paperCode", "bookletId"] as const).every(
    (field) => a[field] === null || b[field] === null || a[field] === b[field],
  );
}

export function isSameSheet(
  a: SheetSignature,
  b: SheetSignature,
  tolerance: keyof typeof MAX_BLOCK_COUNTS,
): boolean {
  if (!haveCompatibleNumbers(a, b)) return false;
  if (a.bookletId !== null && b.bookletId !== null) return true;

  // Only a matching page number can vouch for a sheet whose writing is obscured or not located.
  const hasSamePageNo = a.pageNo === b.pageNo;
  const { inkMap } = a;
  if (!inkMap || !b.inkMap) return hasSamePageNo && tolerance === "obscured";
  const maxCount = Math.min(
    MAX_BLOCK_COUNTS[tolerance],
    hasSamePageNo ? Infinity : MAX_BLOCK_COUNTS.moved,
  );

  // Only a marker or a footer tells which way up a page is.
  const isOriented = a.pageNo !== null && b.pageNo !== null;
  const candidates = isOriented ? [b.inkMap] : [b.inkMap, rotateInkMapHalfTurn(b.inkMap)];
  return candidates.some(
    (candidate) => countDifferentBlocks(inkMap, candidate, maxCount + 1) <= maxCount,
  );
}
