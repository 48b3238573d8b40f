import { MAX_PAGE_COUNT } from "@/rules/marker";
import type { FooterReading } from "@/vision/types";

/**
 * How clearly the text says that it is a page number: "labelled" as in "Page 4" or "4 of 12",
 * "punctuated" as in "4 / 12" or "- 4 -", and "bare" as in "4".
 */
export type FooterForm = "labelled" | "punctuated" | "bare";

export interface ParsedFooter extends FooterReading {
  form: FooterForm;
}

/** Group 1 is the page number, and group 2 the page count. */
const FOOTER_PATTERNS: [RegExp, FooterForm][] = [
  // "Page 4 of 12" may share its line. "Page 4" needs a separator, unlike "continued on page 4".
  [/page(\d+)(?:of|\/)(\d+)(?:$|[-|]\D)/, "labelled"],
  [/(?:^|[-|])page\|?(\d+)$/, "labelled"],
  [/^(\d+)\|page$/, "labelled"],
  [/^p?(\d+)of(\d+)$/, "labelled"],
  [/^(\d+)\/(\d+)$/, "punctuated"],
  [/^-(\d+)(?:\/(\d+))?-$/, "punctuated"],
  [/^(\d+)$/, "bare"],
];

/** Parses the text of a `LineReading`. Returns null if it is not a plausible page number. */
export function parseFooter(text: string): ParsedFooter | null {
  for (const [pattern, form] of FOOTER_PATTERNS) {
    const match = pattern.exec(text);
    if (!match) continue;
    const [, pageDigits, countDigits] = match;
    const pageNo = Number(pageDigits);
    const pageCount = countDigits ? Number(countDigits) : null;
    const hasLeadingZero = pageDigits.startsWith("0") || countDigits?.startsWith("0");
    const lastPageNo = pageCount ?? MAX_PAGE_COUNT;
    return !hasLeadingZero && pageNo <= lastPageNo && lastPageNo <= MAX_PAGE_COUNT
      ? { pageNo, pageCount, form }
      : null;
  }
  return null;
}
