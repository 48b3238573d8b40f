import { beforeAll, describe, expect, test } from "vitest";

import { createBoxMm, fillRectangles, getLevel, storeSheet } from "@/test/support/pageScenes";

const WRITING_AREA = createBoxMm(15, 45, 180, 225);

test("removes the phone's shadow", async () => {
  const { stored } = await storeSheet({ layout: "blank" }, { shadow: 0.6 });
  expect(getLevel(stored, WRITING_AREA, 0.02)).toBeGreaterThanOrEqual(235);
});

test("keeps a thin stroke that is 10% darker than the paper, in light and in shadow", async () => {
  const strokeYs = [60, 110, 160, 210, 260];
  const draw = fillRectangles("#e6e6e6", ...strokeYs.map((y) => [20, y, 170, 0.4]));
  const { stored } = await storeSheet({ layout: "blank", draw }, { shadow: 0.5 });
  for (const y of strokeYs) {
    for (let x = 25; x < 185; x += 20) {
      expect(getLevel(stored, createBoxMm(x, y - 4, 20, 8), 0.02)).toBeLessThanOrEqual(230);
    }
  }
});

test("keeps a large shaded area instead of removing it as a shadow", async () => {
  const draw = fillRectangles("#c8c8c8", [60, 100, 80, 70]);
  const { stored } = await storeSheet({ layout: "blank", draw });
  expect(getLevel(stored, createBoxMm(65, 105, 70, 60), 0.99)).toBeLessThanOrEqual(200);
});

test.each([2, 3])("keeps a shaded area that a shadow crosses, with seed %i", async (seed) => {
  const draw = fillRectangles("#c8c8c8", [40, 90, 130, 130]);
  const { stored } = await storeSheet({ layout: "blank", draw }, { seed, shadow: 0.5 });
  expect(getLevel(stored, createBoxMm(45, 95, 120, 120), 0.9)).toBeLessThanOrEqual(225);
});

test("keeps black ink distinct from dark shading under it", async () => {
  const { stored } = await storeSheet({
    layout: "blank",
    draw(context, paper) {
      fillRectangles("#808080", [60, 100, 80, 20])(context, paper);
      fillRectangles("#1c1c1c", [60, 109, 80, 1])(context, paper);
    },
  });
  const box = createBoxMm(65, 104, 70, 12);
  expect(getLevel(stored, box, 0.5) - getLevel(stored, box, 0.03)).toBeGreaterThanOrEqual(25);
});

describe("coloured marks under a warm lamp", () => {
  let result: Awaited<ReturnType<typeof storeSheet>>;
  beforeAll(async () => {
    result = await storeSheet(
      { layout: "blank", hasColoredMarks: true },
      { lightColor: [1, 0.82, 0.58] },
    );
  });

  test.each(["red", "green", "blue"])("keeps %s ink dark", (color) => {
    expect(getLevel(result.stored, result.sheet.regions[color], 0.03)).toBeLessThanOrEqual(128);
  });

  test("keeps yellow highlighter as a light gray", () => {
    const level = getLevel(result.stored, result.sheet.regions.highlighter, 0.25);
    expect(level).toBeGreaterThan(128);
    expect(level).toBeLessThan(215);
  });
});
