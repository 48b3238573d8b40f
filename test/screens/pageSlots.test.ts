import { describe, expect, it } from "vitest";

import { findSharedPageNos, findSlotIndex, listPageSlots } from "@/utils/pageSlots";
import { describePageFlags, describeSlot } from "@/utils/pageText";

import { createPage } from "./factories";

const EXTRA_SHEET = createPage(1, { id: "extra", flags: ["extra"] });

describe("listPageSlots", () => {
  it("inserts an extra sheet after its page without filling that page", () => {
    expect(listPageSlots(2, [EXTRA_SHEET]).map(describeSlot)).toEqual([
      "Page 1, missing",
      "Extra sheet after page 1, captured",
      "Page 2, missing",
    ]);
  });

  it("puts both copies of a duplicate in one flagged slot", () => {
    const copies = ["a", "b"].map((id) =>
      createPage(1, { id, flags: ["duplicate"], needsCheck: true }),
    );
    expect(listPageSlots(1, copies).map(describeSlot)).toEqual(["Page 1, flagged: Captured twice"]);
  });
});

describe("findSlotIndex", () => {
  const slots = listPageSlots(3, [createPage(1), EXTRA_SHEET, createPage(2)]);

  it("finds an extra sheet by its id", () => {
    expect(findSlotIndex(slots, 1, "extra")).toBe(1);
  });

  it("falls back to the page number once the capture is superseded", () => {
    expect(findSlotIndex(slots, 2, "superseded")).toBe(2);
  });
});

it("findSharedPageNos ignores extra sheets", () => {
  expect(findSharedPageNos([EXTRA_SHEET, createPage(2)], [createPage(1), createPage(2)])).toEqual([
    2,
  ]);
});

it("describeSlot reports a failed upload", () => {
  const [slot] = listPageSlots(1, [createPage(1, { uploadState: "failed" })]);
  expect(describeSlot(slot)).toBe("Page 1, captured, upload failed");
});

it("describePageFlags keeps the flag of a checked page", () => {
  expect(describePageFlags(createPage(1, { flags: ["blurred"], isChecked: true }))).toBe(
    "Blurred · checked",
  );
});
