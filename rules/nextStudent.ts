import { isStudentDone, type StudentProgress } from "./status";

interface RosterEntry {
  id: string;
  progress: Pick<StudentProgress, "status">;
}

/**
 * Returns the first student after `currentStudentId` who is neither complete nor absent, or null
 * after the last. `students` must be in roster order. A null id starts from the top.
 */
export function findNextStudent<Student extends RosterEntry>(
  students: readonly Student[],
  currentStudentId: string | null,
): Student | null {
  const startIndex = students.findIndex((student) => student.id === currentStudentId) + 1;
  return students.slice(startIndex).find(({ progress }) => !isStudentDone(progress.status)) ?? null;
}

/**
 * Returns the student to continue with: whoever received the latest page if they are not done,
 * else the next student after them, else the first who was skipped. Null if all are done.
 */
export function findResumeStudent<
  Student extends RosterEntry & { pages: readonly { capturedAt: number }[] },
>(students: readonly Student[]): Student | null {
  const latestTimes = students.map(({ pages }) =>
    Math.max(0, ...pages.map((page) => page.capturedAt)),
  );
  const latestIndex = latestTimes.indexOf(Math.max(...latestTimes));
  return findNextStudent(students.slice(latestIndex), null) ?? findNextStudent(students, null);
}
