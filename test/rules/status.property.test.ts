import * as fc from "fast-check";
import { expect, test } from "vitest";

import { PAGE_FLAGS } from "@/rules/flags";
import { type ActivePage, deriveProgress, listPageNos } from "@/rules/status";

const PAGE_COUNT = 3;
const pages = fc.record({
  id: fc.noBias(fc.uuid()),
  pageNo: fc.integer({ min: 1, max: PAGE_COUNT }),
  flags: fc.subarray([...PAGE_FLAGS], { maxLength: 2 }),
  isChecked: fc.boolean(),
});
const booklets = fc.uniqueArray(pages, { selector: ({ id }) => id });

function createAbsenceMark(knownPages: ActivePage[]) {
  return { id: "mark", knownCaptureIds: knownPages.map(({ id }) => id) };
}

test("the captured count is the number of distinct page numbers, without extra sheets", () => {
  fc.assert(
    fc.property(booklets, (booklet) => {
      const pageNos = booklet
        .filter(({ flags }) => !flags.includes("extra"))
        .map(({ pageNo }) => pageNo);
      expect(deriveProgress(PAGE_COUNT, booklet, []).capturedCount).toBe(new Set(pageNos).size);
    }),
  );
});

test("adding the missing pages completes a student", () => {
  fc.assert(
    fc.property(booklets, (booklet) => {
      const { missingPageNos } = deriveProgress(PAGE_COUNT, booklet, []);
      const added = missingPageNos.map((pageNo) => ({
        id: `${pageNo}`,
        pageNo,
        flags: [],
        isChecked: false,
      }));
      expect(deriveProgress(PAGE_COUNT, [...booklet, ...added], []).status).toBe("complete");
    }),
  );
});

test("a student who lacks a page number is pending or in progress", () => {
  fc.assert(
    fc.property(booklets, fc.constantFrom(...listPageNos(PAGE_COUNT)), (booklet, missingPageNo) => {
      const remaining = booklet.filter(({ pageNo }) => pageNo !== missingPageNo);
      const expectedStatus = remaining.length === 0 ? "pending" : "in_progress";
      expect(deriveProgress(PAGE_COUNT, remaining, []).status).toBe(expectedStatus);
    }),
  );
});

test("progress does not depend on the order of arrival", () => {
  const orderings = booklets.chain((booklet) =>
    fc.tuple(fc.constant(booklet), fc.shuffledSubarray(booklet, { minLength: booklet.length })),
  );
  fc.assert(
    fc.property(orderings, ([booklet, shuffled]) => {
      expect(deriveProgress(PAGE_COUNT, shuffled, [])).toEqual(
        deriveProgress(PAGE_COUNT, booklet, []),
      );
    }),
  );
});

test("an absence holds exactly if it knew of every page", () => {
  fc.assert(
    fc.property(booklets, fc.nat(2), (booklet, unknownCount) => {
      const knownPages = booklet.slice(unknownCount);
      const { status } = deriveProgress(PAGE_COUNT, booklet, [createAbsenceMark(knownPages)]);
      expect(status === "absent").toBe(knownPages.length === booklet.length);
    }),
  );
});

test("several captures of one page count as one to check", () => {
  fc.assert(
    fc.property(fc.uniqueArray(fc.uuid(), { minLength: 2 }), (ids) => {
      const copies = ids.map((id) => ({ id, pageNo: 1, flags: [], isChecked: false }));
      expect(deriveProgress(PAGE_COUNT, copies, []).toCheckCount).toBe(1);
    }),
  );
});
