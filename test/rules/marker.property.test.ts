import * as fc from "fast-check";
import { expect, test } from "vitest";

import { formatMarker, MAX_PAGE_COUNT, parseMarker } from "@/rules/marker";

const markers = fc.record({
  paperCode: fc.stringMatching(/^[A-Z0-9]{6}$/),
  pageNo: fc.integer({ min: 0, max: 999 }),
  pageCount: fc.integer({ min: 1, max: MAX_PAGE_COUNT }),
  bookletId: fc.option(fc.stringMatching(/^[A-Za-z0-9]{4,16}$/)),
});

test("a formatted marker parses to the same fields", () => {
  fc.assert(
    fc.property(markers, (marker) => {
      expect(parseMarker(formatMarker(marker))).toEqual(marker);
    }),
  );
});

test("a foreign character anywhere makes a marker invalid", () => {
  const foreignCharacters = fc
    .oneof(
      fc.constantFrom(..." \n\t.-+٤"),
      fc.string({ unit: "binary", minLength: 1, maxLength: 1 }),
    )
    .filter((character) => !/[A-Za-z0-9|]/.test(character));
  fc.assert(
    fc.property(markers, foreignCharacters, fc.nat(), (marker, character, position) => {
      const text = formatMarker(marker);
      const index = position % (text.length + 1);
      expect(parseMarker(text.slice(0, index) + character + text.slice(index))).toBeNull();
    }),
  );
});

test("an empty field makes a marker invalid", () => {
  fc.assert(
    fc.property(markers, fc.nat(), (marker, position) => {
      const fields = formatMarker(marker).split("|");
      expect(parseMarker(fields.with(position % fields.length, "").join("|"))).toBeNull();
    }),
  );
});

test("a URL is never a marker, even if it ends with one", () => {
  fc.assert(
    fc.property(fc.webUrl(), markers, (url, marker) => {
      expect(parseMarker(`${url}/${formatMarker(marker)}`)).toBeNull();
    }),
  );
});
