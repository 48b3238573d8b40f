import { quoteValue } from "./importError";
import type { TableLayout } from "./tableLayout";
import type { TableRow } from "./tables";

const SUMMARY_PATTERN = /^((grand |sub)?totals?( students| pupils| staff)?|count)[\s:=\d]*$/i;
const FORMULA_ERROR_PATTERN = /^#(N\/A|REF!|VALUE!|NAME\?|DIV\/0!|NULL!|NUM!|#+)$/;
const CLASS_TITLE_PATTERN = /^(class|form|grade|year|section)[\s:]*\d/i;

/** Subheadings and footers of printed registers. Each applies only to a row with no other cell. */
const CAPTION_PATTERNS = [
  /^(boys|girls|male|female|class (list|roster|register))[\s:\d]*$/i,
  /^\d+ (students|pupils|records)$/i,
  /^page \d+( of \d+)?$/i,
  /^((class |form )?(teacher|tutor)|signature|signed|date|printed|generated|exported)\b.*[:\d_]/i,
];

/** Returns the text of the only non-empty cell, or "" if there are several. */
function getSoleCell({ cells }: TableRow): string {
  const texts = cells.filter(Boolean);
  return texts.length === 1 ? texts[0] : "";
}

function isRepeatedHeading(row: TableRow, { table, header }: TableLayout): boolean {
  const headingRowCount = table.rows.findIndex(({ rowNo }) => rowNo > (header?.rowNo ?? 0));
  return table.rows
    .slice(0, headingRowCount)
    .some(({ cells }) => row.cells.every((cell, index) => cell === (cells[index] ?? "")));
}

/** A repeated title or header, a caption, a total, or a numbered line that was left blank. */
export function isFillerRow(row: TableRow, layout: TableLayout): boolean {
  const texts = row.cells.filter((cell) => /\p{L}/u.test(cell));
  const isBlankOrRosterNo = (cell: string, index: number) =>
    cell === "" || (index === layout.columns.rosterNo && /^\d+$/.test(cell));
  return (
    isRepeatedHeading(row, layout) ||
    CAPTION_PATTERNS.some((pattern) => pattern.test(getSoleCell(row))) ||
    (texts.length === 1 && SUMMARY_PATTERN.test(texts[0])) ||
    row.cells.every(isBlankOrRosterNo)
  );
}

/** Returns a message for the user if `row` cannot be read as one person. */
export function findRowProblem(row: TableRow, layout: TableLayout): string | null {
  const { table, header, columns } = layout;
  if (header && table.sheetName === null && row.cells.slice(header.cells.length).some(Boolean)) {
    return "There are more cells than headings. Put quotation marks around a name with a comma.";
  }
  const soleCell = getSoleCell(row);
  if (CLASS_TITLE_PATTERN.test(soleCell)) {
    return `${quoteValue(soleCell)} seems to start another class. Paste only the rows of one class.`;
  }
  const formulaError = Object.values(columns)
    .map((index) => row.cells[index] ?? "")
    .find((cell) => FORMULA_ERROR_PATTERN.test(cell));
  return formulaError ? `${quoteValue(formulaError)} is a spreadsheet error, not a value.` : null;
}
