import { describe, expect, test } from "vitest";

import { decideVerdict } from "@/rules/verdict";
import { suggestBookletOwner } from "@/rules/verdictSequence";
import {
  createFacts,
  createHandsFreeFacts,
  createSession,
  listRange,
} from "@/test/support/verdictFixtures";

function listNamedPages(bookletId: string, pageNos: number[]) {
  return pageNos.map((pageNo) => ({ pageNo, bookletId }));
}

describe("Next student was forgotten", () => {
  test.each([1, 2])("a second page %i opens a new booklet", (pageNo) => {
    const session = createSession({ ann: { pages: listRange(1, 12) } });
    expect(decideVerdict(createFacts(`MTH7B2|${pageNo}|12`), [], session)).toMatchObject({
      kind: "duplicate",
      restart: { filedPageIds: [] },
    });
  });

  test("a page shot twice in a row does not open a new booklet", () => {
    const session = createSession({ ann: { pages: listRange(1, 4) } });
    expect(decideVerdict(createFacts("MTH7B2|4|12"), [], session)).toMatchObject({
      kind: "duplicate",
      restart: null,
    });
  });

  test("in hands-free, a middle page after a complete booklet opens a new one", () => {
    const session = createSession({ ann: { pages: listRange(1, 12) } });
    expect(decideVerdict(createHandsFreeFacts("MTH7B2|3|12"), [], session)).toMatchObject({
      kind: "duplicate",
      restart: { filedPageIds: [] },
    });
  });

  test("the second sheet of a one-page exam opens a new booklet", () => {
    const session = createSession({ ann: { pages: [1] } }, 1);
    expect(decideVerdict(createFacts("MTH7B2|1|1"), [], session)).toMatchObject({
      restart: { filedPageIds: [] },
    });
  });

  test("the last page opens a new booklet when the teacher works from the back", () => {
    const session = createSession({ ann: { pages: listRange(12, 1) } });
    expect(decideVerdict(createFacts("MTH7B2|12|12"), [], session)).toMatchObject({
      restart: { filedPageIds: [] },
    });
  });

  test.each([2, 3, 12])(
    "hands-free questions a page 1 that would fill a gap in %i pages",
    (pageCount) => {
      const session = createSession({ ann: { pages: listRange(2, pageCount) } }, pageCount);
      expect(decideVerdict(createHandsFreeFacts(`MTH7B2|1|${pageCount}`), [], session).kind).toBe(
        "booklet_restart",
      );
    },
  );

  test("a page 1 that filled a gap in the one-shot flow moves with its booklet", () => {
    const session = createSession({ ann: { pages: [...listRange(2, 12), 1] } });
    expect(decideVerdict(createFacts("MTH7B2|2|12"), [], session)).toMatchObject({
      restart: { filedPageIds: ["ann-1"] },
    });
  });

  test("the chosen student receives the page, and nothing is replaced", () => {
    const session = createSession({ ann: { pages: listRange(1, 12) }, ben: {} });
    const verdict = decideVerdict(
      createHandsFreeFacts("MTH7B2|1|12"),
      [{ kind: "set_student", studentId: "ben" }],
      session,
    );
    expect(verdict).toMatchObject({ filing: { studentId: "ben", supersedes: [], flags: [] } });
  });

  test("the suggested student is neither absent nor already has the page", () => {
    const { students } = createSession({
      dev: {},
      ann: { pages: [1] },
      ben: { isAbsent: true },
      cai: { pages: [1] },
    });
    const owner = suggestBookletOwner(students, {
      previousStudentId: "ann",
      currentStudentId: "ann",
      pageNo: 1,
    });
    expect(owner?.id).toBe("dev");
  });
});

describe("pages out of order raise no question", () => {
  test("in the one-shot flow", () => {
    const session = createSession({ ann: { pages: [4, 12] } });
    expect(decideVerdict(createFacts("MTH7B2|1|12"), [], session).kind).toBe("accepted");
  });

  test("when hands-free goes back for a skipped page", () => {
    const session = createSession({ ann: { pages: [1, 2, 3, 4, 6] } });
    expect(decideVerdict(createHandsFreeFacts("MTH7B2|5|12"), [], session).kind).toBe("accepted");
  });

  test.each([11, 6, 1])("when hands-free reaches page %i from the back", (pageNo) => {
    const session = createSession({ ann: { pages: listRange(12, pageNo + 1) } });
    expect(decideVerdict(createHandsFreeFacts(`MTH7B2|${pageNo}|12`), [], session).kind).toBe(
      "accepted",
    );
  });
});

describe("the first hands-free page after Next student", () => {
  const completeSession = createSession({ ann: { pages: listRange(1, 12) }, ben: {} });
  const question = {
    kind: "needs_student",
    doubt: "previous_booklet",
    candidateIds: ["ann", "ben"],
  };

  test("is filed if it is page 1", () => {
    const facts = createHandsFreeFacts("MTH7B2|1|12", { studentId: "ben" });
    expect(decideVerdict(facts, [], completeSession)).toMatchObject({
      filing: { studentId: "ben" },
    });
  });

  test("is filed if the previous booklet opened on the same page", () => {
    const session = createSession({ ann: { pages: listRange(2, 12) }, ben: {} });
    const facts = createHandsFreeFacts("MTH7B2|2|12", { studentId: "ben" });
    expect(decideVerdict(facts, [], session).kind).toBe("accepted");
  });

  test("is questioned if Next student was pressed early", () => {
    const session = createSession({ ann: { pages: listRange(1, 11) }, ben: {} });
    expect(
      decideVerdict(createHandsFreeFacts("MTH7B2|12|12", { studentId: "ben" }), [], session),
    ).toEqual(question);
  });

  test("is questioned if the finished booklet fell open in the middle", () => {
    expect(
      decideVerdict(createHandsFreeFacts("MTH7B2|7|12", { studentId: "ben" }), [], completeSession),
    ).toEqual(question);
  });

  test("is questioned if it looks like the finished booklet's cover", () => {
    const facts = createHandsFreeFacts("MTH7B2|1|12", {
      studentId: "ben",
      resemblesPreviousSheet: true,
    });
    expect(decideVerdict(facts, [], completeSession)).toEqual(question);
  });
});

test("a plain page shot behind a pending one is questioned", () => {
  const facts = createHandsFreeFacts("MTH7B2|3|12", { followsPendingShot: true });
  expect(decideVerdict(facts, [], createSession({ ann: {} }))).toMatchObject({
    doubt: "follows_pending_shot",
  });
});

test("a shot for a student who has left the roster is questioned", () => {
  expect(decideVerdict(createFacts("MTH7B2|3|12"), [], createSession({ ben: {} }))).toMatchObject({
    kind: "needs_student",
    candidateIds: [],
  });
});

describe("named booklets", () => {
  const ann = { bookletId: "ANN1", pages: listNamedPages("ANN1", [1, 2]) };
  const session = createSession({
    ann,
    ben: { bookletId: "BEN1" },
    cai: { bookletId: "CAI1", isAbsent: true },
  });

  test("a page goes to the printed owner, whoever is on screen", () => {
    expect(decideVerdict(createHandsFreeFacts("MTH7B2|7|12|BEN1"), [], session)).toMatchObject({
      filing: { studentId: "ben", bookletId: "BEN1" },
    });
  });

  test("a booklet of another class is refused, whatever is answered", () => {
    const verdict = decideVerdict(
      createFacts("MTH7B2|1|12|OTHER1"),
      [{ kind: "set_student", studentId: "ben" }],
      session,
    );
    expect(verdict).toEqual({ kind: "other_class", className: "Class 7A" });
  });

  test.each([
    ["id_unknown", createFacts("MTH7B2|3|12|NOBODY")],
    ["id_unread", createFacts(null, { footer: { pageNo: 3, pageCount: 12 } })],
    ["id_unread", createFacts("MTH7B2|3|12")],
    ["owner_absent", createFacts("MTH7B2|1|12|CAI1")],
    [
      "other_owner",
      createFacts("MTH7B2|1|12|BEN1", { intent: { kind: "retake", pageId: "ann-1" } }),
    ],
  ])("doubt %s asks whose the page is (case %#)", (doubt, facts) => {
    expect(decideVerdict(facts, [], session)).toMatchObject({ kind: "needs_student", doubt });
  });

  test("a spare plain booklet is filed under the student whom the teacher chose", () => {
    expect(decideVerdict(createFacts("MTH7B2|1|12", { studentId: "ben" }), [], session).kind).toBe(
      "accepted",
    );
  });

  describe("after Ann's booklet was given to Ben", () => {
    const swappedSession = createSession({
      ann: { bookletId: "ANN1" },
      ben: { bookletId: "BEN1", pages: ann.pages },
    });

    test("its later pages follow", () => {
      expect(decideVerdict(createFacts("MTH7B2|3|12|ANN1"), [], swappedSession)).toMatchObject({
        filing: { studentId: "ben" },
      });
    });

    test("Ben's own booklet is questioned instead of replacing his work", () => {
      expect(decideVerdict(createFacts("MTH7B2|1|12|BEN1"), [], swappedSession)).toMatchObject({
        doubt: "second_booklet",
      });
    });
  });

  test("moving one stray page does not give the booklet away", () => {
    const splitSession = createSession({ ben: { pages: listNamedPages("ANN1", [3]) }, ann });
    expect(decideVerdict(createFacts("MTH7B2|4|12|ANN1"), [], splitSession)).toMatchObject({
      filing: { studentId: "ann" },
    });
  });
});
