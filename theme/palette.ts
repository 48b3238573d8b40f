// Semantic colours of the app, the sign-in page and the office. A `-text` role is the shade that
// meets WCAG AA on the page, on a card and on the matching `-tint`.

const FILLS = {
  "on-fill": "#111113",
  "on-failed": "#ffffff",
  complete: "#2faf7f",
  flagged: "#fcc245",
  absent: "#f67c15",
  failed: "#d6363f",
};

const DARK = {
  ...FILLS,
  page: "#111113",
  card: "#191a1d",
  control: "#232427",
  rule: "#2e3136",
  foreground: "#fafafa",
  muted: "#aaaab1",
  accent: "#48c1ff",
  "accent-text": "#48c1ff",
  "accent-tint": "#1f3441",
  "complete-text": "#45c796",
  "complete-tint": "#1c322d",
  "flagged-text": "#fcc245",
  "flagged-tint": "#3b3323",
  "absent-text": "#ff9a45",
  "absent-tint": "#3c2a1c",
  "failed-text": "#ff7d84",
  "failed-tint": "#381f23",
};

export type ColorRole = keyof typeof DARK;

const LIGHT: Record<ColorRole, string> = {
  ...FILLS,
  page: "#fbfbfb",
  card: "#eeeeef",
  control: "#dddde0",
  rule: "#d5d7db",
  foreground: "#2f3035",
  muted: "#5f6068",
  accent: "#27b1fa",
  "accent-text": "#0265c4",
  "accent-tint": "#d9ecf9",
  "complete-text": "#0d6b48",
  "complete-tint": "#d2e9df",
  "flagged-text": "#7a5400",
  "flagged-tint": "#f8e9c4",
  "absent-text": "#9a4500",
  "absent-tint": "#f8e0cb",
  "failed-text": "#b3202a",
  "failed-tint": "#f6dadc",
};

export const PALETTES = { dark: DARK, light: LIGHT };
