import { describe, expect, test } from "vitest";

import { drawCode } from "@/dev/scenes/codes";
import { HELD_OUT_FACES } from "@/dev/scenes/fonts";
import { createRandom } from "@/dev/scenes/random";
import { renderSheet } from "@/dev/scenes/sheet";
import { drawText } from "@/dev/scenes/text";
import { MARKER_TEXT, readSheet } from "@/test/support/pageScenes";

const MARKER = { paperCode: "MTH7B2", pageNo: 4, pageCount: 12, bookletId: null };

describe("reading the marker", () => {
  test.each([
    ["16 mm wide, with the phone tilted by 45°", { sizeMm: 16 }, { kind: "tilt45" }],
    ["45 mm wide", { sizeMm: 45 }, {}],
    ["faded to a quarter of its contrast", { fade: 0.75 }, {}],
    ["photocopied", {}, { kind: "photocopy" }],
    ["turned by 45° amid the writing", { rotation: 45, position: { x: 120, y: 150 } }, {}],
    ["in dim light", {}, { kind: "dim" }],
    ["on a page that overfills the frame", { position: { x: 150, y: 60 } }, { kind: "overfill" }],
  ])("reads a code that is %s", async (_description, code, scene) => {
    const reading = await readSheet({ marker: { text: MARKER_TEXT, ...code } }, scene);
    expect(reading.marker).toEqual(MARKER);
  });

  test("reads a 16 mm code that is set into dense print", async () => {
    const line = "Read every question and write the answer in the space that is given for it. ";
    const reading = await readSheet({
      layout: "blank",
      marker: null,
      draw(context, paper) {
        for (let y = 20; y < 275; y += 4.4) {
          drawText(context, line.repeat(2).slice(y % 15, 95), 15, y, {
            face: HELD_OUT_FACES[0],
            sizePt: 11,
          });
        }
        const code = { text: MARKER_TEXT, sizeMm: 16, position: { x: 90, y: 140 } };
        drawCode(context, createRandom(1, "code"), paper, code);
      },
    });
    expect(reading.marker).toEqual(MARKER);
  });

  test("reads the booklet id of a named booklet", async () => {
    const reading = await readSheet({ marker: { text: `${MARKER_TEXT}|Ab3dEf9h`, sizeMm: 18 } });
    expect(reading.marker).toEqual({ ...MARKER, bookletId: "Ab3dEf9h" });
  });

  test("falls back to the footer if the code is destroyed", async () => {
    const reading = await readSheet({ marker: { text: MARKER_TEXT, isDestroyed: true } });
    expect(reading).toMatchObject({ marker: null, footer: { pageNo: 4, pageCount: 12 } });
  });
});

describe("other codes in view", () => {
  const strayCodes = [
    { text: "https://example.org/revision", position: "top-left" },
    { text: "MTH7B2|9", position: "bottom-left" },
  ];

  test("does not take a URL or a malformed marker for a marker", async () => {
    const reading = await readSheet({ marker: null, extraCodes: strayCodes });
    expect(reading).toMatchObject({ marker: null, hasConflictingMarkers: false });
  });

  test("reads the marker among stray codes", async () => {
    expect((await readSheet({ extraCodes: strayCodes })).marker).toEqual(MARKER);
  });

  test("accepts the same marker in two corners", async () => {
    const reading = await readSheet({
      extraCodes: [{ text: MARKER_TEXT, position: "bottom-left" }],
    });
    expect(reading).toMatchObject({ marker: MARKER, hasConflictingMarkers: false });
  });

  test("gives no page number if a fold shows another page's marker", async () => {
    const otherPage = renderSheet({
      seed: 2,
      marker: { text: "MTH7B2|6|12", position: "bottom-left", sizeMm: 20 },
    });
    const reading = await readSheet(
      {},
      { kind: "fold-code", damagedCorner: "bottom-left", otherPage },
    );
    expect(reading).toMatchObject({ marker: null, footer: null, hasConflictingMarkers: true });
  });

  test("ignores the facing page's marker if the page has none", async () => {
    const otherPage = renderSheet({ seed: 2, marker: "MTH7B2|3|12" });
    const reading = await readSheet(
      { marker: null },
      { kind: "booklet", gutter: "left", fill: 0.66, otherPage },
    );
    expect(reading).toMatchObject({ marker: null, hasConflictingMarkers: false });
  });

  test("ignores the next sheet's marker showing through the paper", async () => {
    const reading = await readSheet({ marker: { text: MARKER_TEXT, fade: 0.9 }, footer: null });
    expect(reading.marker).toBeNull();
  });

  test("ignores the mirrored marker from the back of the sheet", async () => {
    const reading = await readSheet({
      draw(context, paper) {
        context.transform(-1, 0, 0, 1, paper.widthMm, 0);
        drawCode(context, createRandom(1, "back"), paper, { text: "MTH7B2|3|12", fade: 0.7 });
      },
    });
    expect(reading.marker).toEqual(MARKER);
  });
});
