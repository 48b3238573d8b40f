import { formatPageRanges } from "@/rules/pageRanges";

/** Formats "1 page" or "2 pages". `noun` must form its plural with "s". */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? "" : "s"}`;
}

/** Formats "Page 3" or "Pages 3, 9–12". */
export function formatPageList(pageNos: readonly number[]): string {
  return `${new Set(pageNos).size === 1 ? "Page" : "Pages"} ${formatPageRanges(pageNos)}`;
}

/** Rounds down, so that "100%" always means that nothing is left. */
export function formatPercentage(count: number, total: number): string {
  return `${total === 0 ? 0 : Math.floor((100 * count) / total)}%`;
}

/** Uses decimal units, as the storage settings of iOS and Android do. */
export function formatBytes(byteCount: number): string {
  const megabytes = byteCount / 1e6;
  if (megabytes >= 999.5) return `${(megabytes / 1000).toFixed(1)} GB`;
  if (megabytes > 0 && megabytes < 1) return "Under 1 MB";
  return `${Math.round(megabytes)} MB`;
}
