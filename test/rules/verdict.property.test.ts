import * as fc from "fast-check";
import { expect, test } from "vitest";

import { QUALITY_FLAGS } from "@/rules/flags";
import { isExtraSheet } from "@/rules/status";
import { decideVerdict } from "@/rules/verdict";
import type { Filing, ShotAnswer, ShotFacts, Verdict, VerdictSession } from "@/rules/verdictTypes";
import { createSession } from "@/test/support/verdictFixtures";

const PAGE_COUNT = 4;
const RUN_OPTIONS = { numRuns: 500 };

const pageNos = fc.integer({ min: 1, max: PAGE_COUNT });
const printedPageNos = fc.integer({ min: 0, max: PAGE_COUNT + 1 });
const printedPageCounts = fc.constantFrom(PAGE_COUNT, PAGE_COUNT, PAGE_COUNT, 8);
const studentIds = fc.constantFrom("ann", "ben", "removed");
const pageIds = fc.tuple(studentIds, pageNos).map((parts) => parts.join("-"));
const students = fc.record({ pages: fc.uniqueArray(pageNos), isAbsent: fc.boolean() });

const sessions = fc
  .tuple(students, students)
  .map(([ann, ben]) => createSession({ ann, ben: { ...ben, bookletId: "BEN1" } }, PAGE_COUNT));

const shotFacts = fc.record({
  studentId: studentIds,
  intent: fc.oneof(
    fc.constant({ kind: "page" }),
    fc.record({ kind: fc.constantFrom("retake", "replace"), pageId: pageIds }),
    fc.record({ kind: fc.constant("extra"), afterPageNo: pageNos }),
  ),
  marker: fc.option(
    fc.record({
      paperCode: fc.constantFrom("MTH7B2", "MTH7B2", "ENG7A1"),
      pageNo: printedPageNos,
      pageCount: printedPageCounts,
      bookletId: fc.constantFrom(null, null, null, "BEN1", "OTHER1", "UNKNOWN"),
    }),
  ),
  hasConflictingMarkers: fc.constant(false),
  footer: fc.option(
    fc.record({ pageNo: printedPageNos, pageCount: fc.option(printedPageCounts) }),
    { freq: 2 },
  ),
  qualityFlags: fc.subarray([...QUALITY_FLAGS], { maxLength: 1 }),
  photoSha256: fc.constantFrom("new-hash", "new-hash", "hash-ann-0"),
  handsFree: fc.option(
    fc.record({
      previousStudentId: fc.option(studentIds),
      resemblesPreviousSheet: fc.boolean(),
      followsPendingShot: fc.boolean(),
    }),
    { nil: undefined, freq: 2 },
  ),
});

/** What the teacher picks whenever a banner offers a choice. */
const choices = fc.record({
  studentId: fc.constantFrom("ann", "ben"),
  pageNo: pageNos,
  prefersReplace: fc.boolean(),
});

/** Returns null if the verdict has no answer but Retake. */
function chooseAnswer(verdict: Verdict, { studentId, pageNo, prefersReplace }): ShotAnswer | null {
  if (verdict.kind === "duplicate" && verdict.canReplace && prefersReplace) {
    return { kind: "replace_duplicate", pageIds: verdict.pageIds };
  }
  const answers = {
    wrong_paper: { kind: "keep_wrong_paper" },
    poor_quality: { kind: "keep_quality" },
    different_page: { kind: "keep_different_page" },
    needs_page_no: { kind: "set_page_no", pageNo },
    needs_student: { kind: "set_student", studentId },
    booklet_restart: { kind: "set_student", studentId },
    duplicate: { kind: "keep_both" },
  };
  return answers[verdict.kind] ?? null;
}

function answerAllWarnings(facts: ShotFacts, session: VerdictSession, choice) {
  const answers: ShotAnswer[] = [];
  for (;;) {
    const verdict = decideVerdict(facts, answers, session);
    const answer = chooseAnswer(verdict, choice);
    if (!answer || answers.length === 10) return { verdict, answers };
    answers.push(answer);
  }
}

interface FiledShot {
  filing: Filing;
  facts: ShotFacts;
  answers: ShotAnswer[];
  session: VerdictSession;
}

function assertForFiledShots(assertion: (shot: FiledShot) => void) {
  const property = fc.property(shotFacts, sessions, choices, (facts, session, choice) => {
    const { verdict, answers } = answerAllWarnings(facts, session, choice);
    fc.pre(verdict.kind === "accepted");
    assertion({ filing: verdict.filing, facts, answers, session });
  });
  fc.assert(property, RUN_OPTIONS);
}

test("answering every banner ends in a filing or a refusal, never in a loop", () => {
  const property = fc.property(shotFacts, sessions, choices, (facts, session, choice) => {
    const { verdict } = answerAllWarnings(facts, session, choice);
    expect(["accepted", "out_of_range", "other_class"]).toContain(verdict.kind);
  });
  fc.assert(property, RUN_OPTIONS);
});

test("the marker of another paper is always the first warning", () => {
  const property = fc.property(shotFacts, sessions, (facts, session) => {
    fc.pre(facts.marker?.paperCode === "ENG7A1" || facts.marker?.pageCount === 8);
    expect(decideVerdict(facts, [], session).kind).toBe("wrong_paper");
  });
  fc.assert(property, RUN_OPTIONS);
});

test("a shot is filed in a cell that exists", () => {
  assertForFiledShots(({ filing }) => {
    expect(["ann", "ben"]).toContain(filing.studentId);
    expect([1, 2, 3, 4]).toContain(filing.pageNo);
  });
});

test("a page with a marker is filed under the marker's number", () => {
  assertForFiledShots(({ filing, facts: { marker } }) => {
    fc.pre(marker !== null && !isExtraSheet(filing));
    expect(filing.pageNo).toBe(marker.pageNo);
  });
});

test("a page enters a filled cell only by superseding, or flagged as a duplicate", () => {
  assertForFiledShots(({ filing, session }) => {
    const { pages } = session.students.find(({ id }) => id === filing.studentId)!;
    const occupant = pages.find(({ pageNo }) => pageNo === filing.pageNo);
    fc.pre(occupant !== undefined && !isExtraSheet(filing));
    expect(filing.supersedes.includes(occupant.id) || filing.flags.includes("duplicate")).toBe(
      true,
    );
  });
});

test("only pages that the teacher chose are superseded", () => {
  assertForFiledShots(({ filing, facts: { intent }, answers }) => {
    const chosenIds = [intent.pageId, ...answers.flatMap((answer) => answer.pageIds ?? [])];
    expect(chosenIds).toEqual(expect.arrayContaining(filing.supersedes));
  });
});

test("a wrong-paper page never supersedes a right one", () => {
  assertForFiledShots(({ filing }) => {
    fc.pre(filing.flags.includes("wrong_paper"));
    expect(filing.supersedes).toEqual([]);
  });
});

test("a shot goes to another student only by the teacher's choice or a booklet id", () => {
  assertForFiledShots(({ filing, facts, answers }) => {
    fc.pre(!answers.some(({ kind }) => kind === "set_student"));
    expect(filing.studentId).toBe(facts.marker?.bookletId === "BEN1" ? "ben" : facts.studentId);
  });
});
