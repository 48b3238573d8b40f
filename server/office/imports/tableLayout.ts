import { rosterNoSchema } from "@/server/office/fields";

import { type ColumnIndexes, type ListField, matchHeading } from "./headings";
import { type ImportProblem, quoteValue } from "./importError";
import type { Table, TableRow } from "./tables";

const MAX_TITLE_ROWS = 30;
/** Without a heading, a column of larger numbers is read as student IDs. */
const MAX_INFERRED_ROSTER_NO = 999;
const NAME_FIELDS: ListField[] = ["fullName", "name", "teacherName", "firstName", "lastName"];
const NAME_PART_PATTERN = /^[^\d@]{2,}$/;

export interface TableLayout {
  table: Table;
  /** Null if the columns were inferred from their content. */
  header: TableRow | null;
  columns: ColumnIndexes;
  problems: ImportProblem[];
}

export function countColumns({ columns }: TableLayout): number {
  return Object.keys(columns).length;
}

function readHeader(table: Table, header: TableRow, fields: readonly ListField[]): TableLayout {
  const layout: TableLayout = { table, header, columns: {}, problems: [] };
  const matches = header.cells.map(matchHeading);
  for (const field of fields) {
    const [best, runnerUp] = matches
      .flatMap((match, index) => (match?.field === field ? [{ ...match, index }] : []))
      .sort((a, b) => a.rank - b.rank);
    if (best === undefined) continue;
    layout.columns[field] = best.index;
    if (runnerUp?.rank === best.rank) {
      const message = `Two columns are headed “${header.cells[best.index]}”. Rename or remove one.`;
      layout.problems.push({ rowNo: header.rowNo, message });
    }
  }
  return layout;
}

/** Joins a header of two rows. A merged cell has its text in the upper row only. */
function mergeHeaderRows(upper: TableRow, lower: TableRow): TableRow {
  const isTitle = upper.cells.filter(Boolean).length === 1;
  if (isTitle) return lower;
  const length = Math.max(upper.cells.length, lower.cells.length);
  const cells = Array.from(
    { length },
    (_, index) => lower.cells[index] || upper.cells[index] || "",
  );
  return { rowNo: lower.rowNo, cells };
}

/** The header is the row that names the most of `fields`, one of which must be a name. */
export function findHeaderLayout(table: Table, fields: readonly ListField[]): TableLayout | null {
  let best: TableLayout | null = null;
  for (const [index, row] of table.rows.slice(0, MAX_TITLE_ROWS).entries()) {
    const { columns } = readHeader(table, row, fields);
    if (!NAME_FIELDS.some((field) => field in columns)) continue;

    const rowAbove = table.rows[index - 1];
    const isBelowBest: boolean = best !== null && best.header?.rowNo === rowAbove.rowNo;
    const layout = readHeader(table, isBelowBest ? mergeHeaderRows(rowAbove, row) : row, fields);
    // A title such as "Students" also looks like a header, so the row below it wins a tie.
    const lead: number = countColumns(layout) - (best ? countColumns(best) : 0);
    if (lead > 0 || (lead === 0 && isBelowBest)) best = layout;
  }
  return best;
}

/** Reports a header under which only one part of each name would be read. */
export function findPartialNames({ table, header, columns }: TableLayout): ImportProblem[] {
  const [field, ...otherFields] = NAME_FIELDS.filter((nameField) => nameField in columns);
  if (header === null || otherFields.length > 0) return [];

  const { rowNo } = header;
  const index = columns[field]!;
  const heading = quoteValue(header.cells[index]);
  const advice = "Head the name columns “First name” and “Last name”";
  if (field === "firstName" || field === "lastName") {
    return [
      { rowNo, message: `${heading} is only part of a name. ${advice}, or a single one “Name”.` },
    ];
  }

  const rows = table.rows.filter((row) => row.rowNo > rowNo);
  const continuedRows = rows.filter(({ cells }) => NAME_PART_PATTERN.test(cells[index + 1] ?? ""));
  if (header.cells[index + 1] || continuedRows.length <= rows.length / 2) return [];
  const message = `The column after ${heading} has no heading. ${advice} or, if it holds something else, give it a heading of its own.`;
  return [{ rowNo, message }];
}

function inferField(values: readonly string[]): ListField | null {
  const isRosterNo = (value: string) =>
    (rosterNoSchema.safeParse(value).data ?? Infinity) <= MAX_INFERRED_ROSTER_NO;
  if (values.every(isRosterNo)) return "rosterNo";
  if (values.every((value) => /^[^\s,;|]+@[^\s,;|]+$/.test(value))) return "email";
  if (values.every((value) => /^[\w/-]+$/.test(value) && /\d/.test(value))) return "externalId";
  if (values.every((value) => /^[^\d@;|,]+(, [^\d@;|,]+)?$/.test(value))) return "fullName";
  return null;
}

/** Reads a list without headings, provided that each column can only be one thing. */
export function inferLayout(table: Table, fields: readonly ListField[]): TableLayout | null {
  const columns: ColumnIndexes = {};
  const usedIndexes = new Set(
    table.rows.flatMap(({ cells }) => cells.flatMap((cell, index) => (cell ? [index] : []))),
  );
  for (const index of usedIndexes) {
    const field = inferField(table.rows.map(({ cells }) => cells[index]).filter(Boolean));
    if (field === null || field in columns || !fields.includes(field)) return null;
    columns[field] = index;
  }
  return "fullName" in columns ? { table, header: null, columns, problems: [] } : null;
}
