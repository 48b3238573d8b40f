import { describe, expect, it } from "vitest";

import { encodeLabels } from "@/dev/footer/trainingText";
import { TOKENS } from "@/vision/footer/classes";
import { parseFooter } from "@/vision/footer/parseFooter";

/** Parses what a flawless recogniser would emit for `printedText`. */
function parsePrintedText(printedText) {
  return parseFooter(
    encodeLabels(printedText)
      .map((label) => TOKENS[label])
      .join(""),
  );
}

describe("parseFooter", () => {
  it.each([
    "Page 4 of 12",
    "PAGE 4/12",
    "4 of 12",
    "4 / 12",
    "p. 4 of 12",
    "June 2027 Page 4 of 12",
    "Page 4 of 12 | Biology",
  ])("finds page 4 of 12 in %s", (text) => {
    expect(parsePrintedText(text)).toMatchObject({ pageNo: 4, pageCount: 12 });
  });

  it.each(["4", "- 4 -", "— 4 —", "Page 4", "Pg. 4", "4 | Page", "Paper 2 – Page 4"])(
    "finds page 4 in %s",
    (text) => {
      expect(parsePrintedText(text)).toMatchObject({ pageNo: 4, pageCount: null });
    },
  );

  it.each([
    "[4]",
    "(4)",
    "4.",
    "P4",
    "Paper 4",
    "Part 1 of 2",
    "-4",
    "4 marks",
    "Continued on page 4",
    "Question 4 of 12",
    "4/12/26",
    "1 2",
    "",
  ])("rejects the form of %j", (text) => {
    expect(parsePrintedText(text)).toBeNull();
  });

  it.each(["0", "04", "65", "2027", "13 / 12", "06/27", "4 / 100"])(
    "rejects the value of %s",
    (text) => {
      expect(parsePrintedText(text)).toBeNull();
    },
  );
});
