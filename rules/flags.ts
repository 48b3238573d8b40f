export const QUALITY_FLAGS = ["blurred", "glare", "cut_off"] as const;
export type QualityFlag = (typeof QUALITY_FLAGS)[number];

/** On an `extra` sheet, `pageNo` is the number of the page that the sheet follows. */
export const PAGE_FLAGS = [
  "wrong_paper",
  "duplicate",
  "manual_page",
  ...QUALITY_FLAGS,
  "extra",
] as const;
export type PageFlag = (typeof PAGE_FLAGS)[number];

/** User-facing names, shared by the app, the office and its exports. */
export const FLAG_LABELS: Record<PageFlag, string> = {
  wrong_paper: "Different exam paper",
  duplicate: "Captured twice",
  manual_page: "Entered by hand",
  blurred: "Blurred",
  glare: "Glare",
  cut_off: "Cut off",
  extra: "Extra sheet",
};
