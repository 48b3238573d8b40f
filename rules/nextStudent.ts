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
