import { describe, expect, it } from "vitest";

import { PALETTES } from "@/theme/palette";

const WCAG_AA_CONTRAST = 4.5;
const STATES = ["accent", "complete", "flagged", "absent", "failed"];

const TEXT_SURFACE_PAIRS = [
  ...["foreground", "muted"].flatMap((text) =>
    ["page", "card", "control"].map((surface) => [text, surface]),
  ),
  ...STATES.flatMap((state) =>
    ["page", "card", `${state}-tint`].map((surface) => [`${state}-text`, surface]),
  ),
  ...["accent", "complete", "flagged"].map((fill) => ["on-fill", fill]),
  ["on-failed", "failed"],
];

function getRelativeLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors: [string, string]) {
  const luminances = hexColors.map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(PALETTES))("the %s palette", (_scheme, colors) => {
  it.each(TEXT_SURFACE_PAIRS)("%s on %s meets WCAG AA", (text, surface) => {
    expect(getContrastRatio(colors[text], colors[surface])).toBeGreaterThanOrEqual(
      WCAG_AA_CONTRAST,
    );
  });
});
