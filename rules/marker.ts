/** The content of a page's QR code: `PAPERCODE|PAGE|PAGECOUNT`, plus `|BOOKLETID` if named. */
export interface Marker {
  paperCode: string;
  pageNo: number;
  pageCount: number;
  bookletId: string | null;
}

export const MAX_PAGE_COUNT = 64;
export const PAPER_CODE_PATTERN = /^[A-Z0-9]{6}$/;
export const BOOKLET_ID_PATTERN = /^[A-Za-z0-9]{4,16}$/;
const INTEGER_PATTERN = /^\d{1,3}$/;

/**
 * Returns null if `text` is not a marker. `pageNo` is not range-checked here, so that an
 * out-of-range page gets its own verdict instead of falling back to manual entry.
 */
export function parseMarker(text: string): Marker | null {
  const fields = text.split("|");
  if (fields.length !== 3 && fields.length !== 4) return null;

  const [paperCode, pageNo, pageCount] = fields;
  const bookletId = fields.length === 4 ? fields[3] : null;
  const isValid =
    PAPER_CODE_PATTERN.test(paperCode) &&
    INTEGER_PATTERN.test(pageNo) &&
    INTEGER_PATTERN.test(pageCount) &&
    Number(pageCount) >= 1 &&
    (bookletId === null || BOOKLET_ID_PATTERN.test(bookletId));
  if (!isValid) return null;

  return { paperCode, pageNo: Number(pageNo), pageCount: Number(pageCount), bookletId };
}

/** Throws a RangeError if `parseMarker` would reject the result. */
export function formatMarker({ paperCode, pageNo, pageCount, bookletId }: Marker): string {
  const fields = [paperCode, pageNo, pageCount];
  const text = (bookletId === null ? fields : [...fields, bookletId]).join("|");
  if (parseMarker(text) === null) throw new RangeError(`Invalid marker fields: "${text}"`);
  return text;
}
