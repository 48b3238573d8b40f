import { rosterNoSchema } from "@/server/office/fields";

import { type ColumnIndexes, type ListField, matchHeading } from "./headings";
import type { ImportProblem } from "./importError";
import type { Table, TableRow } from "./tables";

const MAX_TITLE_ROWS = 30;
/** Without a heading, a column of larger numbers is read as student IDs. */
const MAX_INFERRED_ROSTER_NO = 999;
const NAME_FIELDS: ListField[] = ["fullName", "name", "teacherName", "firstName", "lastName"];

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

/** The header is the row that names the most of `fields`, one of which must be a name. */
export function findHeaderLayout(table: Table, fields: readonly ListField[]): TableLayout | null {
  let best: TableLayout | null = null;
  for (const [index, row] of table.rows.slice(0, MAX_TITLE_ROWS).entries()) {
    const layout = readHeader(table, row, fields);
    if (!NAME_FIELDS.some((field) => field in layout.columns)) continue;

    // A title such as "Students" also looks like a header, so the row below it wins a tie.
    const isBelowBest: boolean = best?.header === table.rows[index - 1];
    const lead: number = countColumns(layout) - (best ? countColumns(best) : 0);
    if (lead > 0 || (lead === 0 && isBelowBest)) best = layout;
  }
  return best;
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
