const LIST_FORMAT = new Intl.ListFormat("en-GB");

/** Returns "1 page" or "3 pages". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString("en-GB")} ${count === 1 ? singular : plural}`;
}

/** Returns "A, B and C". */
export function formatList(items: readonly string[]): string {
  return LIST_FORMAT.format(items);
}

export function formatMegabytes(byteCount: number): string {
  return `${byteCount / 2 ** 20} MB`;
}

export function formatRosterNo(rosterNo: number, digitCount = 2): string {
  return String(rosterNo).padStart(digitCount, "0");
}
