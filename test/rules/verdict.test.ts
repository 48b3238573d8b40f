import { describe, expect, test } from "vitest";

import { decideVerdict } from "@/rules/verdict";
import { createFacts, createSession } from "@/test/support/verdictFixtures";

const emptySession = createSession({ ann: {}, ben: {} });
const sessionWithPage4 = createSession({ ann: { pages: [4] }, ben: {} });

test("a marker files the page under the student on screen", () => {
  expect(decideVerdict(createFacts("MTH7B2|4|12"), [], emptySession)).toEqual({
    kind: "accepted",
    filing: {
      studentId: "ann",
      pageNo: 4,
      flags: [],
      supersedes: [],
      paperCodeRead: "MTH7B2",
      bookletId: null,
    },
  });
});

test("warnings come one at a time: wrong paper, quality, duplicate", () => {
  const facts = createFacts("ENG7A1|4|8", { qualityFlags: ["blurred"] });
  const answers = [
    { kind: "keep_wrong_paper" },
    { kind: "keep_quality" },
    { kind: "keep_both" },
  ] as const;

  const verdicts = [0, 1, 2, 3].map((count) =>
    decideVerdict(facts, answers.slice(0, count), sessionWithPage4),
  );

  expect(verdicts).toMatchObject([
    { kind: "wrong_paper", paperCode: "ENG7A1" },
    { kind: "poor_quality" },
    { kind: "duplicate" },
    { filing: { flags: ["wrong_paper", "blurred", "duplicate"] } },
  ]);
});

describe("wrong paper", () => {
  test.each([
    ["marker", createFacts("MTH7B2|4|10")],
    ["footer", createFacts(null, { footer: { pageNo: 4, pageCount: 10 } })],
  ])("another page count in the %s is a wrong paper", (_, facts) => {
    expect(decideVerdict(facts, [], emptySession)).toMatchObject({
      kind: "wrong_paper",
      pageCount: 10,
    });
  });

  test("it cannot replace a right page, even if Replace is answered", () => {
    const verdict = decideVerdict(
      createFacts("ENG7A1|4|8"),
      [{ kind: "keep_wrong_paper" }, { kind: "replace_duplicate", pageIds: ["ann-4"] }],
      sessionWithPage4,
    );
    expect(verdict).toMatchObject({ kind: "duplicate", canReplace: false });
  });

  test("it cannot replace a right page through a retake", () => {
    const facts = createFacts("ENG7A1|4|8", { intent: { kind: "retake", pageId: "ann-4" } });
    expect(decideVerdict(facts, [{ kind: "keep_wrong_paper" }], sessionWithPage4)).toMatchObject({
      kind: "duplicate",
      canReplace: false,
    });
  });
});

describe("page number", () => {
  test.each([0, 13])("page %i is refused before its quality is questioned", (pageNo) => {
    const facts = createFacts(`MTH7B2|${pageNo}|12`, { qualityFlags: ["glare"] });
    expect(decideVerdict(facts, [], emptySession)).toEqual({ kind: "out_of_range", pageNo });
  });

  test("a footer files the page without a flag", () => {
    const facts = createFacts(null, { footer: { pageNo: 7, pageCount: null } });
    expect(decideVerdict(facts, [], emptySession)).toMatchObject({
      filing: { pageNo: 7, flags: [], paperCodeRead: null },
    });
  });

  test("an unread number suggests the first missing page", () => {
    const session = createSession({ ann: { pages: [1, 2, 4] } });
    expect(decideVerdict(createFacts(null), [], session)).toMatchObject({
      kind: "needs_page_no",
      suggestedPageNo: 3,
    });
  });

  test("conflicting markers ask for the number even if the footer was read", () => {
    const facts = createFacts(null, {
      hasConflictingMarkers: true,
      footer: { pageNo: 4, pageCount: 12 },
    });
    expect(decideVerdict(facts, [], emptySession).kind).toBe("needs_page_no");
  });

  test("a typed number is flagged", () => {
    const verdict = decideVerdict(
      createFacts(null),
      [{ kind: "set_page_no", pageNo: 5 }],
      emptySession,
    );
    expect(verdict).toMatchObject({ filing: { pageNo: 5, flags: ["manual_page"] } });
  });

  test.each([0, 13, 1.5])("typed number %d is asked for again", (pageNo) => {
    const verdict = decideVerdict(
      createFacts(null),
      [{ kind: "set_page_no", pageNo }],
      emptySession,
    );
    expect(verdict.kind).toBe("needs_page_no");
  });
});

describe("duplicate", () => {
  const facts = createFacts("MTH7B2|4|12");
  const replace = { kind: "replace_duplicate" as const, pageIds: ["ann-4"] };

  test("Replace supersedes the old page", () => {
    expect(decideVerdict(facts, [replace], sessionWithPage4)).toMatchObject({
      filing: { supersedes: ["ann-4"], flags: [] },
    });
  });

  test("Replace asks again if another copy arrived meanwhile", () => {
    const session = createSession({ ann: { pages: [4, { id: "remote", pageNo: 4 }] } });
    expect(decideVerdict(facts, [replace], session)).toMatchObject({
      kind: "duplicate",
      pageIds: ["ann-4", "remote"],
    });
  });

  test("an identical photo is a duplicate under any student", () => {
    const session = createSession({
      ann: {},
      ben: { pages: [{ pageNo: 9, photoSha256: facts.photoSha256 }] },
    });
    expect(decideVerdict(facts, [], session)).toMatchObject({
      identicalPage: { studentId: "ben", pageNo: 9 },
    });
  });

  test("an extra sheet does not occupy the slot of the page that it follows", () => {
    const session = createSession({ ann: { pages: [{ pageNo: 4, flags: ["extra"] }] } });
    expect(decideVerdict(facts, [], session).kind).toBe("accepted");
  });
});

describe("retake", () => {
  const intent = { kind: "retake", pageId: "ann-4" } as const;

  test("it supersedes its target without a question", () => {
    const verdict = decideVerdict(createFacts("MTH7B2|4|12", { intent }), [], sessionWithPage4);
    expect(verdict).toMatchObject({ filing: { pageNo: 4, supersedes: ["ann-4"] } });
  });

  test("it takes its target's number if none is read", () => {
    const verdict = decideVerdict(createFacts(null, { intent }), [], sessionWithPage4);
    expect(verdict).toMatchObject({ filing: { pageNo: 4, flags: ["manual_page"] } });
  });

  test("it warns of another page", () => {
    const verdict = decideVerdict(createFacts("MTH7B2|5|12", { intent }), [], sessionWithPage4);
    expect(verdict).toEqual({ kind: "different_page", pageNo: 5, expectedPageNo: 4 });
  });

  test("keeping another page leaves the target active", () => {
    const verdict = decideVerdict(
      createFacts("MTH7B2|5|12", { intent }),
      [{ kind: "keep_different_page" }],
      sessionWithPage4,
    );
    expect(verdict).toMatchObject({ filing: { pageNo: 5, supersedes: [] } });
  });

  test("an extra sheet stays extra", () => {
    const session = createSession({ ann: { pages: [{ pageNo: 4, flags: ["extra"] }] } });
    expect(decideVerdict(createFacts(null, { intent }), [], session)).toMatchObject({
      filing: { flags: ["extra"], supersedes: ["ann-4"] },
    });
  });
});

test("an extra sheet follows the chosen page, whatever its footer says", () => {
  const facts = createFacts(null, {
    intent: { kind: "extra", afterPageNo: 4 },
    footer: { pageNo: 30, pageCount: 40 },
  });
  expect(decideVerdict(facts, [], sessionWithPage4)).toMatchObject({
    filing: { pageNo: 4, flags: ["extra"], supersedes: [] },
  });
});
