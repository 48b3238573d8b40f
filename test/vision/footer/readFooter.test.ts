import { beforeAll, describe, expect, it } from "vitest";

import { createDistractor, DISTRACTOR_KINDS } from "@/dev/scenes/distractors";
import { HELD_OUT_FACES, TRAINING_FACES } from "@/dev/scenes/fonts";
import { FOOTER_TEMPLATES, formatFooter } from "@/dev/scenes/footers";
import { createRandom } from "@/dev/scenes/random";
import { renderSheet } from "@/dev/scenes/sheet";
import { drawText } from "@/dev/scenes/text";
import { readFooter } from "@/vision/footer/readFooter";

import { createSheetSampler, readSheet } from "./sheetSampler";

const ALIGNMENTS = ["left", "center", "right"];
const TEXT_STYLE = { face: "pt-sans", sizePt: 11 };

describe("a printed page number", () => {
  it.each(FOOTER_TEMPLATES)("is read in the form %s", (template) => {
    const { footer } = readSheet({ face: "arimo", footer: formatFooter(template, 4, 12) });

    expect(footer).toEqual({ pageNo: 4, pageCount: template.includes("{m}") ? 12 : null });
  });

  it.each(ALIGNMENTS)("is read when aligned %s", (align) => {
    expect(readSheet({ footer: { text: "7", align } }).footer?.pageNo).toBe(7);
  });

  it.each([8, 16])("is read at %i pt", (sizePt) => {
    expect(readSheet({ footer: { text: "Page 3 of 8", sizePt } }).footer?.pageNo).toBe(3);
  });

  it("is read at the end of a longer line", () => {
    expect(readSheet({ footer: "Year 9 Biology Paper 2 – Page 4 of 12" }).footer).toEqual({
      pageNo: 4,
      pageCount: 12,
    });
  });

  it("is read on Letter paper", () => {
    expect(readSheet({ paper: "letter", footer: "- 5 -" }).footer?.pageNo).toBe(5);
  });

  it.each(DISTRACTOR_KINDS)("is read beside a distractor of kind %s", (kind) => {
    const draw = createDistractor(kind, createRandom(1, kind), { align: "right", bottomMm: 14 });

    expect(readSheet({ footer: "23", draw }).footer?.pageNo).toBe(23);
  });
});

describe("in faces that the model was not trained on", () => {
  let results;

  beforeAll(() => {
    const footers = [
      { pageNo: 10, pageCount: 23 },
      { pageNo: 47, pageCount: 58 },
      { pageNo: 9, pageCount: 64 },
    ];
    results = HELD_OUT_FACES.filter((face) => !TRAINING_FACES.includes(face)).flatMap((face) =>
      footers.map((expected) => ({
        expected,
        actual: readSheet({ face, footer: `Page ${expected.pageNo} of ${expected.pageCount}` })
          .footer,
      })),
    );
  });

  it("at least 90% of footers are read", () => {
    expect(results.filter(({ actual }) => actual).length / results.length).toBeGreaterThanOrEqual(
      0.9,
    );
  });

  it("no footer is misread", () => {
    const answered = results.filter(({ actual }) => actual);

    expect(answered.map(({ actual }) => actual)).toEqual(answered.map(({ expected }) => expected));
  });
});

describe("no page number is read", () => {
  it.each(HELD_OUT_FACES)('from "Paper 3" in %s', (face) => {
    expect(readSheet({ layout: "nearly-blank", face, footer: "Paper 3" }).footer).toBeNull();
  });

  it.each(DISTRACTOR_KINDS)("from a distractor of kind %s", (kind) => {
    const random = createRandom(2, kind);
    for (const align of ALIGNMENTS) {
      expect(
        readSheet({ draw: createDistractor(kind, random, { align, bottomMm: 15 }) }).footer,
      ).toBeNull();
    }
  });

  it("when two numbers disagree", () => {
    const draw = (context) => drawText(context, "7", 20, 283, TEXT_STYLE);

    expect(readSheet({ footer: "4", draw }).footer).toBeNull();
  });

  it("when a thumb hides the last digit", () => {
    function draw(context) {
      const visibleWidth = drawText(context, "Page 1", 170, 283, TEXT_STYLE);
      context.fillStyle = "#c68c62";
      context.fillRect(170 + visibleWidth, 270, 40, 22);
    }

    expect(readSheet({ draw }).footer).toBeNull();
  });

  it("from a bare number when the page's edges are unknown", () => {
    const sampler = createSheetSampler(renderSheet({ seed: 1, footer: "4" }));

    expect(readFooter({ ...sampler, hasOutline: false }).footer).toBeNull();
  });

  it.each([0, 2])("from a lone 6 that could be a 9, with top-left index %i", (topLeftIndex) => {
    expect(readSheet({ layout: "blank", footer: "6" }, topLeftIndex).footer).toBeNull();
  });

  it("from a 6 in the header of an upside-down page", () => {
    const draw = (context) => drawText(context, "6", 104, 12, TEXT_STYLE);

    expect(readSheet({ draw }, 2)).toEqual({ footer: null, topLeftIndex: 2 });
  });

  it.each([0.01, 100, NaN])("from an outline with aspect ratio %d", (aspectRatio) => {
    const sampler = createSheetSampler(renderSheet({ seed: 1, footer: "Page 4" }));

    expect(readFooter({ ...sampler, aspectRatio })).toEqual({ footer: null, topLeftIndex: null });
  });
});

describe.each([0, 1, 2, 3])("on a page whose top-left is corner %i", (topLeftIndex) => {
  it.each(["6", "9", "- 19 -", "Page 6"])("reads %s the right way up", (footer) => {
    const pageNo = Number(footer.match(/\d+/)[0]);

    expect(readSheet({ footer }, topLeftIndex)).toEqual({
      footer: { pageNo, pageCount: null },
      topLeftIndex,
    });
  });

  it("reads the footer of a landscape page", () => {
    expect(readSheet({ isLandscape: true, footer: "4 / 12" }, topLeftIndex)).toEqual({
      footer: { pageNo: 4, pageCount: 12 },
      topLeftIndex,
    });
  });

  it("takes the orientation from the text when there is no footer", () => {
    expect(readSheet({}, topLeftIndex)).toEqual({ footer: null, topLeftIndex });
  });

  it("gives no orientation for a blank page", () => {
    expect(readSheet({ layout: "blank" }, topLeftIndex).topLeftIndex).toBeNull();
  });
});
