import { z } from "zod";

import {
  externalIdSchema,
  MAX_CLASS_SIZE,
  personNameSchema,
  rosterNoSchema,
} from "@/server/office/fields";
import { formatCount, formatList } from "@/server/office/wording";

import { assertNoProblems, createImportError, type ImportProblem, quoteValue } from "./importError";
import {
  findDuplicateRows,
  type ListRecord,
  type ParsedList,
  readListRecords,
  validateRecords,
} from "./listRecords";
import { getClassKey, getExternalIdKey, getNameKey } from "./matchKeys";
import type { ListSource } from "./tables";

// prettier-ignore
const ROSTER_FIELDS = [
  "externalId", "rosterNo", "fullName", "name", "firstName", "middleName", "lastName", "className",
  "section",
] as const;

export const studentSchema = z.object({
  displayName: personNameSchema,
  rosterNo: rosterNoSchema,
  externalId: externalIdSchema,
});
export type RosterRow = z.infer<typeof studentSchema> & { rowNo: number };

/** Keeps only the rows of `className` from a list of several classes. */
function selectClass(list: ParsedList<ListRecord>, className: string): ParsedList<ListRecord> {
  const classKey = getClassKey(className);
  const getLabel = ({ values: { className: label = "", section = "" } }: ListRecord) =>
    label === "" || getClassKey(label) === classKey ? label : `${label} ${section}`.trim();
  const getKey = (record: ListRecord) => getClassKey(getLabel(record));
  const labelledRows = list.rows.filter((record) => getKey(record) !== "");
  const labels = new Map(labelledRows.map((row) => [getKey(row), getLabel(row)]));
  const quotedLabels = formatList([...labels.values()].map(quoteValue));

  if (labels.size <= 1) {
    const isOtherClass = labels.size === 1 && !labels.has(classKey);
    const note = `The list says ${quotedLabels}. Check that it is the list for ${className}.`;
    return isOtherClass ? { ...list, notes: [...list.notes, note] } : list;
  }
  if (!labels.has(classKey)) {
    throw createImportError(
      `This list covers the classes ${quotedLabels}, but not ${quoteValue(className)}. ` +
        "If all of these students belong here, remove the class column.",
    );
  }
  assertNoProblems(
    list.rows
      .filter((record) => getKey(record) === "")
      .map(({ rowNo }) => ({ rowNo, message: "The class is missing." })),
  );

  const rows = list.rows.filter((record) => getKey(record) === classKey);
  const note = `Left out ${formatCount(list.rows.length - rows.length, "row")} of other classes.`;
  return { rows, notes: [...list.notes, note] };
}

function findAmbiguousRows(rows: readonly RosterRow[]): ImportProblem[] {
  // Roster numbers shift, so only IDs can tell two students of the same name apart.
  const namesWithoutId = new Set(
    rows.filter((row) => row.externalId === null).map((row) => getNameKey(row.displayName)),
  );
  return [
    ...findDuplicateRows(
      rows,
      ({ externalId }) => externalId && getExternalIdKey(externalId),
      (row, first) => `Student ID “${row.externalId}” is also in row ${first.rowNo}.`,
    ),
    ...findDuplicateRows(
      rows,
      ({ rosterNo }) => rosterNo,
      (row, first) => `Roster number ${row.rosterNo} is also in row ${first.rowNo}.`,
    ),
    ...findDuplicateRows(
      rows.filter(({ displayName }) => namesWithoutId.has(getNameKey(displayName))),
      ({ displayName }) => getNameKey(displayName),
      (row, first) =>
        `“${row.displayName}” is also in row ${first.rowNo}. If they are two students, give ` +
        "each a student ID, or add a middle name to the one who is new to the class.",
    ),
  ];
}

/** Rejects with an `ImportError` if any row is invalid or ambiguous. */
export async function parseRoster(
  source: ListSource,
  className: string,
): Promise<ParsedList<RosterRow>> {
  const list = await readListRecords(source, {
    fields: ROSTER_FIELDS,
    exampleHeadings: ["Roll No", "First name", "Last name", "Student ID"],
    sheetName: className,
  });
  const { rows: records, notes } = selectClass(list, className);
  if (records.length > MAX_CLASS_SIZE) {
    throw createImportError(`A class can have at most ${formatCount(MAX_CLASS_SIZE, "student")}.`);
  }

  const rows = validateRecords(records, studentSchema);
  assertNoProblems(findAmbiguousRows(rows));
  return { rows, notes };
}
