import { groupBy } from "@/server/collections";

import { assertNoProblems, type ImportProblem } from "./importError";
import { getExternalIdKey, getLooseNameKey, getNameKey } from "./matchKeys";
import type { RosterRow } from "./rosterList";

export interface RosterStudent {
  id: string;
  externalId: string | null;
  rosterNo: number;
  displayName: string;
  archivedAt: Date | null;
  /** The class has a session. The server cannot know of pages that are still on a phone. */
  mayHavePages: boolean;
  /** A named or numbered booklet has been printed, which shows the roster number of that day. */
  hasBooklet: boolean;
}

type Matches = Map<RosterRow, RosterStudent>;

function matchByExternalId(rows: readonly RosterRow[], students: readonly RosterStudent[]) {
  const studentsById = groupBy(students, (s) => s.externalId && getExternalIdKey(s.externalId));
  const matches: Matches = new Map();
  for (const row of rows) {
    const student = row.externalId && studentsById.get(getExternalIdKey(row.externalId))?.[0];
    if (student) matches.set(row, student);
  }
  return matches;
}

/** Detects an "ID" column that really holds row numbers, or that was sorted without the names. */
function findShiftedIds(
  matches: Matches,
  rows: readonly RosterRow[],
  students: readonly RosterStudent[],
): ImportProblem[] {
  const getKey = (person: { displayName: string }) => getLooseNameKey(person.displayName);
  const settled = [...matches].filter(([row, student]) => getKey(row) === getKey(student));
  const settledEntries = new Set<object>(settled.flat());
  const [rowNames, studentNames] = [rows, students].map(
    (people) => new Set(people.filter((person) => !settledEntries.has(person)).map(getKey)),
  );

  return [...matches]
    .filter(([row]) => !settledEntries.has(row))
    .filter(([row, student]) => studentNames.has(getKey(row)) || rowNames.has(getKey(student)))
    .map(([row, student]) => ({
      rowNo: row.rowNo,
      message:
        `Student ID “${row.externalId}” belongs to ${student.displayName}, but here it is ` +
        `beside ${row.displayName}. Check that the IDs have not moved to other rows.`,
    }));
}

/** Adds to `matches` each unmatched row whose name, under `getKey`, fits exactly one student. */
function matchByName(
  matches: Matches,
  rows: readonly RosterRow[],
  students: readonly RosterStudent[],
  getKey: (name: string) => string,
): ImportProblem[] {
  const matchedStudents = new Set(matches.values());
  const unmatchedStudents = students.filter((student) => !matchedStudents.has(student));
  const unmatchedRows = rows.filter((row) => !matches.has(row));
  const studentsByName = groupBy(unmatchedStudents, ({ displayName }) => getKey(displayName));
  const rowsByName = groupBy(unmatchedRows, ({ displayName }) => getKey(displayName));
  const problems: ImportProblem[] = [];

  for (const row of unmatchedRows) {
    const { rowNo, displayName, externalId } = row;
    const key = getKey(displayName);
    const hasOtherId = (student: RosterStudent) => Boolean(externalId && student.externalId);
    const candidates = (studentsByName.get(key) ?? []).filter(
      (student) => !(student.archivedAt && hasOtherId(student)),
    );
    if (candidates.length === 0) continue;

    if (candidates.length > 1 || rowsByName.get(key)!.length > 1) {
      const message =
        `More than one student is called ${displayName}. Give each their student ID, both in ` +
        "the class and in this list.";
      problems.push({ rowNo, message });
    } else if (hasOtherId(candidates[0])) {
      const message =
        `${displayName} is in this class with student ID “${candidates[0].externalId}”, not ` +
        `“${externalId}”. Correct the ID or, if this is another student, add them by hand first.`;
      problems.push({ rowNo, message });
    } else {
      matches.set(row, candidates[0]);
    }
  }
  return problems;
}

/**
 * Matches by student ID, then by name. Roster numbers are never used, because one new student
 * shifts them all. Throws an `ImportError` if a row could belong to more than one student.
 */
export function matchStudents(
  rows: readonly RosterRow[],
  students: readonly RosterStudent[],
): Matches {
  const matches = matchByExternalId(rows, students);
  assertNoProblems(findShiftedIds(matches, rows, students));
  assertNoProblems(matchByName(matches, rows, students, getNameKey));
  assertNoProblems(matchByName(matches, rows, students, getLooseNameKey));
  return matches;
}
