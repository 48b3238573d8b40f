import { getNameKey } from "./matchKeys";
import type { RosterRow } from "./rosterList";
import { matchStudents, type RosterStudent } from "./rosterMatching";

export interface RosterEntry {
  /** Null for a student who will be added. */
  existing: RosterStudent | null;
  displayName: string;
  rosterNo: number;
  externalId: string | null;
}

export interface RosterPlan {
  /** One for each row of the list. */
  entries: RosterEntry[];
  /** Students who are not in the list. One whose number the list uses gets a free number. */
  unlisted: (RosterEntry & { existing: RosterStudent })[];
}

/** A change of letter case or punctuation cannot put a script under another child's name. */
export function needsRenameConfirmation({
  existing,
  displayName,
}: Pick<RosterEntry, "existing" | "displayName">): boolean {
  return !!existing?.mayHavePages && getNameKey(existing.displayName) !== getNameKey(displayName);
}

export function isUpdate({ existing, displayName, rosterNo, externalId }: RosterEntry): boolean {
  return (
    existing !== null &&
    (existing.archivedAt !== null ||
      existing.displayName !== displayName ||
      existing.rosterNo !== rosterNo ||
      existing.externalId !== externalId)
  );
}

/** Works out what importing `rows` would change. `students` includes removed students. */
export function planRosterImport(
  rows: readonly RosterRow[],
  students: readonly RosterStudent[],
): RosterPlan {
  const matches = matchStudents(rows, students);
  const matchedStudents = new Set(matches.values());
  const currentStudents = students.filter(({ archivedAt }) => archivedAt === null);
  const listedNos = new Set(rows.flatMap(({ rosterNo }) => rosterNo ?? []));
  let highestNo = Math.max(0, ...listedNos, ...currentStudents.map(({ rosterNo }) => rosterNo));

  function assignRosterNo(student: RosterStudent | null): number {
    const canKeepNumber = student?.archivedAt === null && !listedNos.has(student.rosterNo);
    return canKeepNumber ? student.rosterNo : ++highestNo;
  }

  const entries = rows.map((row) => {
    const existing = matches.get(row) ?? null;
    return {
      existing,
      displayName: row.displayName,
      rosterNo: row.rosterNo ?? assignRosterNo(existing),
      externalId: existing?.externalId ?? row.externalId,
    };
  });
  const unlisted = currentStudents
    .filter((student) => !matchedStudents.has(student))
    .map((existing) => ({
      existing,
      displayName: existing.displayName,
      rosterNo: assignRosterNo(existing),
      externalId: existing.externalId,
    }));
  return { entries, unlisted };
}
