import type { z } from "zod";

import { formatCount, formatList } from "@/server/office/wording";

import type { ListField } from "./headings";
import { assertNoProblems, createImportError, type ImportProblem, quoteValue } from "./importError";
import { getClassKey, getNameKey } from "./matchKeys";
import { findRowProblem, isFillerRow } from "./rowChecks";
import {
  countColumns,
  findHeaderLayout,
  findPartialNames,
  inferLayout,
  type TableLayout,
} from "./tableLayout";
import { type ListSource, readTables, type Table } from "./tables";

/** Chinese, Japanese and Korean names start with the family name, and have no space. */
const FAMILY_NAME_FIRST_PATTERN = /^[\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\p{scx=Hangul}]+$/u;

export interface ListFormat {
  fields: readonly ListField[];
  /** Suggested to the user when the columns cannot be identified. */
  exampleHeadings: readonly string[];
  /** Selects the worksheet if several hold a list. */
  sheetName: string;
}

export interface ListRecord {
  rowNo: number;
  values: Partial<Record<ListField, string>> & { displayName: string };
}

export interface ParsedList<Row> {
  rows: Row[];
  /** How the list was interpreted, for the preview. */
  notes: string[];
}

function chooseLayout(tables: readonly Table[], format: ListFormat): TableLayout {
  if (tables.every(({ rows }) => rows.length === 0)) throw createImportError("The list is empty.");

  const headed = tables.flatMap((table) => findHeaderLayout(table, format.fields) ?? []);
  const layouts = headed.length
    ? headed
    : tables.flatMap((table) => inferLayout(table, format.fields) ?? []);
  if (layouts.length === 0) {
    throw createImportError(
      "Sheaf cannot tell which column is which. Put headings above the columns, such as " +
        `${formatList(format.exampleHeadings.map(quoteValue))}.`,
      tables.flatMap(({ rows }) => rows)[0].rowNo,
    );
  }

  const sheetNames = layouts.flatMap(({ table }) => table.sheetName ?? []);
  if (sheetNames.length < 2) return layouts.sort((a, b) => countColumns(b) - countColumns(a))[0];

  const sheetIndex = sheetNames.map(getClassKey).indexOf(getClassKey(format.sheetName));
  if (sheetIndex >= 0) return layouts[sheetIndex];
  throw createImportError(
    `This workbook has lists on the sheets ${formatList(sheetNames.map(quoteValue))}. ` +
      `Name the right sheet ${quoteValue(format.sheetName)}, or copy and paste its rows.`,
  );
}

function composeName(values: Partial<Record<ListField, string>>): string {
  const { fullName, name = values.teacherName ?? "", firstName, middleName, lastName } = values;
  if (fullName) return fullName;

  // Beside only "Surname" or only "First name", "Name" is the other part unless it repeats it.
  const givenPart = firstName ?? lastName ?? "";
  const hasBothParts = firstName !== undefined && lastName !== undefined;
  const isWholeName =
    name !== givenPart && ` ${getNameKey(name)} `.includes(` ${getNameKey(givenPart)} `);
  if (!hasBothParts && isWholeName) return name;
  if (firstName === undefined && lastName === undefined) return name;
  const parts = [firstName ?? name, middleName, lastName ?? name].filter(Boolean);
  return FAMILY_NAME_FIRST_PATTERN.test(parts.join(""))
    ? parts.reverse().join("")
    : parts.join(" ");
}

function describeLayout({ table, header, columns }: TableLayout): string[] {
  if (header === null) return ["The list has no headings, so every row was read as a person."];

  const usedIndexes = Object.values(columns);
  const listHeadings = (isUsed: boolean) =>
    formatList(
      header.cells
        .filter((cell, index) => cell !== "" && usedIndexes.includes(index) === isUsed)
        .map(quoteValue),
    );
  const sheet = table.sheetName === null ? "" : ` from the sheet ${quoteValue(table.sheetName)}`;
  const unused = listHeadings(false);
  const titleRowCount = table.rows.findIndex(({ rowNo }) => rowNo === header.rowNo);
  return [
    `Read ${listHeadings(true)}${sheet}.`,
    unused !== "" && `Left out ${unused}.`,
    titleRowCount > 0 && `Skipped ${formatCount(titleRowCount, "row")} above the headings.`,
  ].filter((note) => note !== false);
}

/** Finds the list in `source` and returns its cells by field. Rejects with an `ImportError`. */
export async function readListRecords(
  source: ListSource,
  format: ListFormat,
): Promise<ParsedList<ListRecord>> {
  const layout = chooseLayout(await readTables(source), format);
  const problems = [
    ...layout.table.syntaxProblems,
    ...layout.problems,
    ...findPartialNames(layout),
  ];
  const records: ListRecord[] = [];
  const skippedRowNos: string[] = [];

  for (const row of layout.table.rows) {
    const { rowNo, cells } = row;
    if (rowNo <= (layout.header?.rowNo ?? 0)) continue;
    if (isFillerRow(row, layout)) {
      skippedRowNos.push(String(rowNo));
      continue;
    }
    const message = findRowProblem(row, layout);
    if (message) problems.push({ rowNo, message });

    const values = Object.fromEntries(
      Object.entries(layout.columns).map(([field, index]) => [field, cells[index] ?? ""]),
    );
    records.push({ rowNo, values: { ...values, displayName: composeName(values) } });
  }
  assertNoProblems(problems);
  if (records.length === 0) throw createImportError("The list has headings, but nobody in it.");

  const notes = describeLayout(layout);
  if (skippedRowNos.length > 0) {
    notes.push(`Skipped rows with nobody in them: ${formatList(skippedRowNos)}.`);
  }
  return { rows: records, notes };
}

/** Throws an `ImportError` that names the row and the value of each problem. */
export function validateRecords<Row>(
  records: readonly ListRecord[],
  schema: z.ZodType<Row>,
): (Row & { rowNo: number })[] {
  const problems: ImportProblem[] = [];
  const rows = records.flatMap(({ rowNo, values }) => {
    const result = schema.safeParse(values);
    if (result.success) return [{ ...result.data, rowNo }];
    for (const { path, message } of result.error.issues) {
      const value = values[path[0] as keyof ListRecord["values"]];
      problems.push({ rowNo, message: value ? `${quoteValue(value)}. ${message}` : message });
    }
    return [];
  });
  assertNoProblems(problems);
  return rows;
}

/** Reports each row whose key, unless null, is also the key of an earlier row. */
export function findDuplicateRows<Row extends { rowNo: number }>(
  rows: readonly Row[],
  getKey: (row: Row) => string | number | null,
  describeDuplicate: (row: Row, firstRow: Row) => string,
): ImportProblem[] {
  const firstRows = new Map<string | number | null, Row>();
  return rows.flatMap((row) => {
    const key = getKey(row);
    const firstRow = firstRows.get(key);
    if (firstRow) return [{ rowNo: row.rowNo, message: describeDuplicate(row, firstRow) }];
    if (key !== null) firstRows.set(key, row);
    return [];
  });
}
