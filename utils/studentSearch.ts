import { isStudentDone, type StudentProgress } from "@/rules/status";

import { formatRosterNo } from "./studentText";

const WORD_SEPARATOR = /[\s,-]+/;

/** Latin letters that Unicode normalisation does not split into a base letter and an accent. */
const LETTER_EQUIVALENTS: Record<string, string> = {
  æ: "ae",
  ð: "d",
  đ: "d",
  ħ: "h",
  ı: "i",
  ł: "l",
  ø: "o",
  œ: "oe",
  ß: "ss",
  þ: "th",
};

function normalizeText(text: string): string {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\u0300-\u036f'‘’.]/g, "")
    .replace(/[æðđħıłøœßþ]/g, (letter) => LETTER_EQUIVALENTS[letter]);
}

/**
 * A numeric `query` matches roster numbers by prefix, with the exact number first. Any other
 * matches names that contain all of its words, ignoring case and accents, with prefixes first.
 */
export function searchStudents<Student extends { rosterNo: number; displayName: string }>(
  students: readonly Student[],
  query: string,
): Student[] {
  const normalizedQuery = normalizeText(query).trim();
  if (/^\d+$/.test(normalizedQuery)) {
    const matches = students.filter(({ rosterNo }) =>
      [String(rosterNo), formatRosterNo(rosterNo)].some((text) => text.startsWith(normalizedQuery)),
    );
    return moveToFront(matches, ({ rosterNo }) => rosterNo === Number(normalizedQuery));
  }

  const terms = normalizedQuery.split(WORD_SEPARATOR);
  const matches = students.filter(({ displayName }) =>
    terms.every((term) => normalizeText(displayName).includes(term)),
  );
  return moveToFront(matches, ({ displayName }) =>
    normalizeText(displayName)
      .split(WORD_SEPARATOR)
      .some((word) => word.startsWith(terms[0])),
  );
}

export function sortPendingFirst<Student extends { progress: Pick<StudentProgress, "status"> }>(
  students: readonly Student[],
): Student[] {
  return moveToFront(students, ({ progress }) => !isStudentDone(progress.status));
}

/** A stable partition: the items that satisfy `predicate`, then the others. */
function moveToFront<Item>(items: readonly Item[], predicate: (item: Item) => boolean): Item[] {
  return [...items.filter(predicate), ...items.filter((item) => !predicate(item))];
}
