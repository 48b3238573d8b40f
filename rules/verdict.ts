import type { PageFlag } from "./flags";
import type { Marker } from "./marker";
import { isExtraSheet } from "./status";
import { checkBookletBoundary, findOtherClassName, identifyStudent } from "./verdictOwner";
import { detectRestart } from "./verdictSequence";
import type {
  Filing,
  ShotAnswer,
  ShotFacts,
  ShotWarning,
  Verdict,
  VerdictPage,
  VerdictSession,
  VerdictStudent,
} from "./verdictTypes";

type Exam = VerdictSession["exam"];
type Slot = Pick<Filing, "pageNo" | "flags" | "supersedes">;

/**
 * Returns the first warning that `answers` leave open, or where to file the shot. The order is:
 * wrong paper, other class, page range, quality, student, page number, booklet boundary, duplicate.
 */
export function decideVerdict(
  facts: ShotFacts,
  answers: readonly ShotAnswer[],
  session: VerdictSession,
): Verdict {
  const sheetWarning = checkSheet(facts, answers, session);
  if (sheetWarning) return sheetWarning;

  const chosenStudentId = findAnswer(answers, "set_student")?.studentId;
  const chosenStudent = session.students.find(({ id }) => id === chosenStudentId);
  const currentStudent = session.students.find(({ id }) => id === facts.studentId);
  const student = chosenStudent ?? identifyStudent(facts, currentStudent, session);
  if ("kind" in student) return student;

  const slot = chooseSlot(facts, answers, student, session);
  if ("kind" in slot) return slot;

  const bookletId = facts.marker?.bookletId ?? null;
  const isStudentAssumed = !chosenStudent && bookletId === null && facts.intent.kind === "page";
  const boundaryWarning =
    isStudentAssumed && checkBookletBoundary(facts, student, slot.pageNo, session);
  if (boundaryWarning) return boundaryWarning;

  const paperFlags: PageFlag[] = isWrongPaper(facts, session) ? ["wrong_paper"] : [];
  const filing: Filing = {
    ...slot,
    studentId: student.id,
    flags: [...paperFlags, ...facts.qualityFlags, ...slot.flags],
    paperCodeRead: facts.marker?.paperCode ?? null,
    bookletId,
  };
  const verdict = resolveDuplicates(filing, facts, answers, session);
  if (verdict.kind === "duplicate" && isStudentAssumed && !verdict.identicalPage) {
    const options = {
      pageCount: session.exam.pageCount,
      isHandsFree: facts.handsFree !== undefined,
    };
    return { ...verdict, restart: detectRestart(student, slot.pageNo, options) };
  }
  return verdict;
}

export function isMarkerOfExam(marker: Marker, exam: Exam): boolean {
  return marker.paperCode === exam.paperCode && marker.pageCount === exam.pageCount;
}

/** Returns the latest answer of `kind`. */
function findAnswer<Kind extends ShotAnswer["kind"]>(answers: readonly ShotAnswer[], kind: Kind) {
  return answers
    .filter((answer): answer is Extract<ShotAnswer, { kind: Kind }> => answer.kind === kind)
    .at(-1);
}

function isInRange(pageNo: number, exam: Exam): boolean {
  return Number.isInteger(pageNo) && pageNo >= 1 && pageNo <= exam.pageCount;
}

function findTargetPage({ intent }: ShotFacts, pages: readonly VerdictPage[]) {
  return "pageId" in intent ? pages.find(({ id }) => id === intent.pageId) : undefined;
}

/** Returns the printed numbering. The footer of a loose sheet says nothing about the exam. */
function getNumbering(facts: ShotFacts, session: VerdictSession) {
  if (facts.hasConflictingMarkers) return null;
  const target = findTargetPage(
    facts,
    session.students.flatMap(({ pages }) => pages),
  );
  const isLooseSheet = facts.intent.kind === "extra" || (target && isExtraSheet(target));
  return facts.marker ?? (isLooseSheet ? null : facts.footer);
}

function isWrongPaper(facts: ShotFacts, session: VerdictSession): boolean {
  if (facts.marker) return !isMarkerOfExam(facts.marker, session.exam);
  const pageCount = getNumbering(facts, session)?.pageCount ?? null;
  return pageCount !== null && pageCount !== session.exam.pageCount;
}

/** A wrong-paper page never replaces a right one. */
function canReplacePage(page: VerdictPage, facts: ShotFacts, session: VerdictSession): boolean {
  return !isWrongPaper(facts, session) || page.flags.includes("wrong_paper");
}

/** Runs the checks that do not depend on the student. */
function checkSheet(
  facts: ShotFacts,
  answers: readonly ShotAnswer[],
  session: VerdictSession,
): ShotWarning | null {
  const { marker, qualityFlags } = facts;
  const numbering = getNumbering(facts, session);

  if (isWrongPaper(facts, session) && !findAnswer(answers, "keep_wrong_paper")) {
    return {
      kind: "wrong_paper",
      paperCode: marker?.paperCode ?? null,
      pageCount: numbering?.pageCount ?? null,
    };
  }
  const className = marker?.bookletId ? findOtherClassName(session, marker.bookletId) : null;
  if (className !== null) return { kind: "other_class", className };

  if (numbering && !isInRange(numbering.pageNo, session.exam)) {
    return { kind: "out_of_range", pageNo: numbering.pageNo };
  }
  if (qualityFlags.length > 0 && !findAnswer(answers, "keep_quality")) {
    return { kind: "poor_quality", qualityFlags };
  }
  return null;
}

function chooseSlot(
  facts: ShotFacts,
  answers: readonly ShotAnswer[],
  student: VerdictStudent,
  session: VerdictSession,
): Slot | ShotWarning {
  if (facts.intent.kind === "extra") {
    return { pageNo: facts.intent.afterPageNo, flags: ["extra"], supersedes: [] };
  }
  const printedPageNo = getNumbering(facts, session)?.pageNo ?? null;

  const target = findTargetPage(facts, student.pages);
  if (target && !findAnswer(answers, "keep_different_page")) {
    const { pageNo } = target;
    const supersedes = canReplacePage(target, facts, session) ? [target.id] : [];
    if (isExtraSheet(target)) return { pageNo, flags: ["extra"], supersedes };
    if (printedPageNo === null) return { pageNo, flags: ["manual_page"], supersedes };
    if (printedPageNo === pageNo) return { pageNo, flags: [], supersedes };
    return { kind: "different_page", pageNo: printedPageNo, expectedPageNo: pageNo };
  }
  if (printedPageNo !== null) return { pageNo: printedPageNo, flags: [], supersedes: [] };

  const typedPageNo = findAnswer(answers, "set_page_no")?.pageNo;
  if (typedPageNo === undefined || !isInRange(typedPageNo, session.exam)) {
    const suggestedPageNo = student.progress.missingPageNos.at(0) ?? null;
    return { kind: "needs_page_no", studentId: student.id, suggestedPageNo };
  }
  return { pageNo: typedPageNo, flags: ["manual_page"], supersedes: [] };
}

function resolveDuplicates(
  filing: Filing,
  facts: ShotFacts,
  answers: readonly ShotAnswer[],
  session: VerdictSession,
): Verdict {
  // A retake of one page of a kept pair is not questioned about the other page again.
  const claimsSlot = !isExtraSheet(filing) && filing.supersedes.length === 0;
  const duplicates = session.students.flatMap(({ id: studentId, pages }) =>
    pages
      .filter((page) => {
        const isInSlot =
          studentId === filing.studentId && page.pageNo === filing.pageNo && !isExtraSheet(page);
        const isDuplicate = (claimsSlot && isInSlot) || page.photoSha256 === facts.photoSha256;
        return isDuplicate && !filing.supersedes.includes(page.id);
      })
      .map((page) => ({ ...page, studentId })),
  );
  if (duplicates.length === 0) return { kind: "accepted", filing };

  if (findAnswer(answers, "keep_both")) {
    return { kind: "accepted", filing: { ...filing, flags: [...filing.flags, "duplicate"] } };
  }

  // Replace covers only the pages that the banner showed. One that arrived since is asked about.
  const pageIds = duplicates.map(({ id }) => id);
  const canReplace = duplicates.every((page) => canReplacePage(page, facts, session));
  const replacedIds = findAnswer(answers, "replace_duplicate")?.pageIds ?? [];
  if (canReplace && pageIds.every((id) => replacedIds.includes(id))) {
    const supersedes = [...filing.supersedes, ...pageIds];
    return { kind: "accepted", filing: { ...filing, supersedes } };
  }

  const identical = duplicates.find((page) => page.photoSha256 === facts.photoSha256);
  return {
    kind: "duplicate",
    studentId: filing.studentId,
    pageNo: filing.pageNo,
    pageIds,
    canReplace,
    identicalPage: identical ? { studentId: identical.studentId, pageNo: identical.pageNo } : null,
    restart: null,
  };
}
