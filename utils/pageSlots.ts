import type { PageView } from "@/offline/views";
import { isExtraSheet, listPageNos } from "@/rules/status";

/** A cell of the page grid: a page number of the exam, or one extra sheet after that number. */
export interface PageSlot {
  key: string;
  pageNo: number;
  isExtra: boolean;
  /** Empty if the page is missing. More than one if it was captured twice. Oldest first. */
  pages: PageView[];
}

export function listPageSlots(pageCount: number, pages: readonly PageView[]): PageSlot[] {
  return listPageNos(pageCount).flatMap((pageNo) => {
    const numberedPages = pages.filter((page) => page.pageNo === pageNo);
    const copies = numberedPages
      .filter((page) => !isExtraSheet(page))
      .sort((a, b) => a.capturedAt - b.capturedAt);
    const extraSlots = numberedPages
      .filter(isExtraSheet)
      .map((page) => ({ key: page.id, pageNo, isExtra: true, pages: [page] }));
    return [{ key: String(pageNo), pageNo, isExtra: false, pages: copies }, ...extraSlots];
  });
}

/** Returns the index of the slot that holds `pageId`, or of `pageNo` once that capture is inactive. */
export function findSlotIndex(
  slots: readonly PageSlot[],
  pageNo: number,
  pageId: string | undefined,
): number {
  const index = slots.findIndex((slot) => slot.pages.some((page) => page.id === pageId));
  return index >= 0
    ? index
    : Math.max(
        0,
        slots.findIndex((slot) => slot.pageNo === pageNo),
      );
}

export function getSlotState({ pages }: PageSlot): "missing" | "captured" | "flagged" {
  if (pages.length === 0) return "missing";
  return pages.some((page) => page.needsCheck) ? "flagged" : "captured";
}

export function findLatestPage(pages: readonly PageView[]): PageView | undefined {
  return [...pages].sort((a, b) => a.capturedAt - b.capturedAt).at(-1);
}

/** Returns the page numbers that both lists fill. Extra sheets never collide. */
export function findSharedPageNos(
  pages: readonly PageView[],
  otherPages: readonly PageView[],
): number[] {
  const listNumbers = (list: readonly PageView[]) =>
    list.filter((page) => !isExtraSheet(page)).map((page) => page.pageNo);
  const otherPageNos = listNumbers(otherPages);
  return listNumbers(pages).filter((pageNo) => otherPageNos.includes(pageNo));
}
