import { describe, expect, it } from "vitest";

import { renderSheet } from "@/dev/scenes/sheet";

import { decodeCode, getDarkestLevel } from "./pixels";

describe("renderSheet", () => {
  it.each([
    ["A4", {}, [1414, 2000]],
    ["landscape A4", { isLandscape: true }, [2000, 1414]],
    ["Letter", { paper: "letter" }, [1545, 2000]],
  ])("has the proportions of %s", (_name, options, expectedSize) => {
    const { width, height } = renderSheet({ seed: 1, ...options });

    expect([width, height]).toEqual(expectedSize);
  });

  it("prints a marker that a decoder reads back", () => {
    expect(decodeCode(renderSheet({ seed: 1, marker: "MTH7B2|4|12" }))).toBe("MTH7B2|4|12");
  });

  it("makes a destroyed marker unreadable", () => {
    const sheet = renderSheet({ seed: 1, marker: { text: "MTH7B2|4|12", isDestroyed: true } });

    expect(() => decodeCode(sheet)).toThrow();
  });

  it.each(["questions", "table"])(
    "keeps all but pencil out of the pencil region in a %s layout",
    (layout) => {
      const sheet = renderSheet({ seed: 2, layout, pencilDarkness: 0.1 });

      expect(getDarkestLevel(sheet, sheet.regions.pencil) / 255).toBeCloseTo(0.9, 1);
    },
  );

  it("writes up to 4 mm from the edge and no closer", () => {
    const sheet = renderSheet({ seed: 3, hasEdgeWriting: true });

    expect(getDarkestLevel(sheet, [0, 0, 4.6 / sheet.widthMm, 1])).toBeLessThan(100);
    expect(getDarkestLevel(sheet, [0, 0, 3.8 / sheet.widthMm, 1])).toBe(255);
  });

  it("gives the draw hook a context in millimetres", () => {
    const sheet = renderSheet({
      seed: 1,
      layout: "blank",
      draw: (context) => context.fillRect(105, 0, 105, 297),
    });

    expect(getDarkestLevel(sheet, [0.51, 0.5, 0.52, 0.51])).toBe(0);
    expect(getDarkestLevel(sheet, [0.48, 0.5, 0.49, 0.51])).toBe(255);
  });
});
