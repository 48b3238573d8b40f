const LIST_FORMAT = new Intl.ListFormat("en-GB");

export function pluralise(count: number, singular: string, plural = `${singular}s`): string {
  return count === 1 ? singular : plural;
}

/** Returns "1 page" or "3 pages". */
export function formatCount(count: number, singular: string, plural?: string): string {
  return `${count.toLocaleString("en-GB")} ${pluralise(count, singular, plural)}`;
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

/** Orders "7B" before "10A", and ignores case. */
export const compareNames = new Intl.Collator("en", { numeric: true, sensitivity: "accent" })
  .compare;

type EditedValue = string | number | null;

/** Returns a sentence that lists the fields whose value changed, with both values. */
export function describeEdits(
  subject: string,
  fields: Record<string, [before: EditedValue, after: EditedValue]>,
): string {
  const edits = Object.entries(fields)
    .filter(([, [before, after]]) => before !== after)
    .map(([label, [before, after]]) => `${label} from ${before ?? "none"} to ${after ?? "none"}`);
  return edits.length === 0
    ? `Saved ${subject} with no changes.`
    : `Changed ${subject}: ${edits.join("; ")}.`;
}
