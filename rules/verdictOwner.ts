import { isJumpToOpening, mayContinuePreviousBooklet } from "./verdictSequence";
import type {
  OwnerDoubt,
  ShotFacts,
  ShotWarning,
  VerdictSession,
  VerdictStudent,
} from "./verdictTypes";

function countBookletPages(student: VerdictStudent, bookletId: string): number {
  return student.pages.filter((page) => page.bookletId === bookletId).length;
}

function hasNamedPages(student: VerdictStudent): boolean {
  return student.pages.some(
    (page) => page.bookletId !== null && !page.flags.includes("wrong_paper"),
  );
}

function askForStudent(doubt: OwnerDoubt, candidates: readonly VerdictStudent[]): ShotWarning {
  return { kind: "needs_student", doubt, candidateIds: candidates.map(({ id }) => id) };
}

/**
 * A named booklet belongs to the student who holds most of its active pages, else to its printed
 * owner. Giving a booklet to another student therefore needs no record beyond the moved pages.
 */
export function findBookletOwner<Student extends VerdictStudent>(
  students: readonly Student[],
  bookletId: string,
): Student | null {
  let owner = students.find((student) => student.bookletId === bookletId) ?? null;
  for (const student of students) {
    const ownerPageCount = owner ? countBookletPages(owner, bookletId) : 0;
    if (countBookletPages(student, bookletId) > ownerPageCount) owner = student;
  }
  return owner;
}

/** Returns the name of the other class for which `bookletId` was printed. */
export function findOtherClassName(session: VerdictSession, bookletId: string): string | null {
  const otherClass = session.otherClasses.find(({ bookletIds }) => bookletIds.includes(bookletId));
  return otherClass?.className ?? null;
}

/** Returns the student whom the marker names, else `current`, or a question if that is unsafe. */
export function identifyStudent(
  facts: ShotFacts,
  current: VerdictStudent | undefined,
  session: VerdictSession,
): VerdictStudent | ShotWarning {
  const bookletId = facts.marker?.bookletId ?? null;
  if (bookletId !== null) return identifyBookletOwner(bookletId, facts, current, session);

  // The student was removed from the roster while the shot was pending.
  if (!current) return askForStudent("id_unread", []);
  const isInDoubt = facts.intent.kind === "page" && isAmongNamedBooklets(facts, current, session);
  return isInDoubt ? askForStudent("id_unread", [current]) : current;
}

function identifyBookletOwner(
  bookletId: string,
  facts: ShotFacts,
  current: VerdictStudent | undefined,
  session: VerdictSession,
): VerdictStudent | ShotWarning {
  const owner = findBookletOwner(session.students, bookletId);
  if (!owner) {
    return askForStudent("id_unknown", current && !hasNamedPages(current) ? [current] : []);
  }
  if (current && owner !== current && facts.intent.kind !== "page") {
    return askForStudent("other_owner", [owner, current]);
  }
  if (countBookletPages(owner, bookletId) > 0) return owner;

  if (hasNamedPages(owner)) return askForStudent("second_booklet", [owner]);
  if (owner !== current && owner.progress.status === "absent") {
    return askForStudent("owner_absent", [owner]);
  }
  return owner;
}

function isAmongNamedBooklets(
  facts: ShotFacts,
  current: VerdictStudent,
  session: VerdictSession,
): boolean {
  // A plain marker is a spare booklet. It is safe once the teacher has chosen its student.
  if (facts.marker !== null) return hasNamedPages(current);

  const mayOpenNamedPile =
    facts.handsFree !== undefined &&
    current.bookletId !== null &&
    session.students.every((student) => student.pages.length === 0);
  return mayOpenNamedPile || session.students.some(hasNamedPages);
}

/** Questions a hands-free plain page that would fill an empty slot of the wrong student. */
export function checkBookletBoundary(
  { handsFree }: ShotFacts,
  student: VerdictStudent,
  pageNo: number,
  session: VerdictSession,
): ShotWarning | null {
  if (!handsFree) return null;
  if (handsFree.followsPendingShot) return askForStudent("follows_pending_shot", [student]);

  const previous = session.students.find(({ id }) => id === handsFree.previousStudentId);
  if (!previous || !student.progress.missingPageNos.includes(pageNo)) return null;

  if (previous === student) {
    return isJumpToOpening(student, pageNo, session.exam.pageCount)
      ? { kind: "booklet_restart", studentId: student.id, pageNo }
      : null;
  }
  return handsFree.resemblesPreviousSheet || mayContinuePreviousBooklet(student, previous, pageNo)
    ? askForStudent("previous_booklet", [previous, student])
    : null;
}
