import type { Tone } from "@/components/ui/tones";
import type { EarlierVersion, PageView } from "@/offline/views";
import { FLAG_LABELS, type PageFlag } from "@/rules/flags";
import { isExtraSheet } from "@/rules/status";

import { getSlotState, type PageSlot } from "./pageSlots";
import { formatPastTime } from "./timeText";

export function formatPageName(page: Pick<PageView, "pageNo" | "flags">): string {
  return isExtraSheet(page) ? `Extra sheet after page ${page.pageNo}` : `Page ${page.pageNo}`;
}

/** Omits `extra`, which is part of the page's name. Returns "" if no other flag is set. */
export function formatFlags(flags: readonly PageFlag[]): string {
  return [...new Set(flags)]
    .filter((flag) => flag !== "extra")
    .map((flag) => FLAG_LABELS[flag])
    .join(" · ");
}

/** Returns the screen reader's label for a cell of the page grid. */
export function describeSlot(slot: PageSlot): string {
  const state = getSlotState(slot);
  if (state === "missing") return `Page ${slot.pageNo}, missing`;

  const stateText =
    state === "flagged"
      ? `flagged: ${formatFlags(slot.pages.flatMap((page) => page.flags))}`
      : "captured";
  const hasFailed = slot.pages.some((page) => page.uploadState === "failed");
  return `${formatPageName(slot.pages[0])}, ${stateText}${hasFailed ? ", upload failed" : ""}`;
}

export function describeUploadState({ uploadState, lastError }: PageView): {
  tone: Tone;
  text: string;
} {
  switch (uploadState) {
    case "processing":
      return { tone: "neutral", text: "Straightening the page…" };
    case "waiting":
      return { tone: "neutral", text: "Waiting to upload" };
    case "uploading":
      return { tone: "accent", text: "Uploading…" };
    case "failed":
      return {
        tone: "failed",
        text: lastError === null ? "Not uploaded" : `Not uploaded: ${lastError}`,
      };
    case "done":
      return { tone: "complete", text: "Safe with your school" };
  }
}

/** Returns the line under "Page number". A flag stays on record after "Looks fine". */
export function describePageFlags(page: PageView): string {
  const flagText = formatFlags(page.flags);
  if (flagText !== "") return page.isChecked ? `${flagText} · checked` : flagText;
  return isExtraSheet(page) ? "Not counted toward Complete" : "Read from the sheet";
}

export function describeVersion({ capturedAt, flags }: EarlierVersion, now: number): string {
  return [
    `Captured ${formatPastTime(capturedAt, now)}`,
    ...flags.map((flag) => FLAG_LABELS[flag]),
  ].join(" · ");
}
