import { parse as parseCsv } from "papaparse";
import readExcelFile from "read-excel-file/node";

import { cleanText } from "@/server/office/fields";
import { formatCount } from "@/server/office/wording";

import { createImportError, ImportError, type ImportProblem } from "./importError";
import { repackWorkbook } from "./workbookLimits";

export const MAX_LIST_BYTES = 2 * 1024 * 1024;
const MAX_LIST_ROWS = 10_000;

/** In order of preference when several fit equally well. */
const DELIMITERS = ["\t", ";", ",", "|"];
const ZIP_SIGNATURE = "504b0304";
/** Excel 97 to 2003 files, and password-protected workbooks of any version. */
const COMPOUND_FILE_SIGNATURE = "d0cf11e0";
const UNDECODABLE_PATTERN = /[\uFFFD\0]/;

/** An uploaded file, or pasted text. */
export type ListSource = Buffer | string;

export interface TableRow {
  rowNo: number;
  cells: string[];
}

/** A worksheet, or a text file split by one of the possible delimiters. Has no empty rows. */
export interface Table {
  sheetName: string | null;
  rows: TableRow[];
  syntaxProblems: ImportProblem[];
}

/** Removes the wrappers that keep a value as text in a spreadsheet: ="007" and '007. */
function cleanCell(text: string): string {
  return cleanText(text)
    .replace(/^=?"([^"]*)"$/, "$1")
    .replace(/^'(?=\d)/, "");
}

function createRows(records: readonly string[][]): TableRow[] {
  const rows: TableRow[] = [];
  for (const [index, record] of records.entries()) {
    const cells = record.map((text) => text && cleanCell(text));
    if (cells.some((cell) => cell !== "")) rows.push({ rowNo: index + 1, cells });
    if (rows.length > MAX_LIST_ROWS) {
      throw createImportError(`A list can have at most ${formatCount(MAX_LIST_ROWS, "row")}.`);
    }
  }
  return rows;
}

function readTextTables(source: string): Table[] {
  const lines = source.split(/\r*\n|\r/);
  const undecodableIndex = lines.findIndex((line) => UNDECODABLE_PATTERN.test(line));
  if (undecodableIndex >= 0) {
    throw createImportError(
      "Some letters cannot be read, because the file is not saved as UTF-8 text. In your " +
        "spreadsheet choose Save As, then “Excel Workbook” or “CSV UTF-8”.",
      undecodableIndex + 1,
    );
  }

  const text = lines.join("\n");
  return DELIMITERS.map((delimiter) => {
    const { data, errors } = parseCsv<string[]>(text, { delimiter, newline: "\n" });
    const syntaxProblems = errors.slice(0, 1).map(({ row = 0 }) => ({
      rowNo: row + 1,
      message: "A quotation mark is not closed, or is in the wrong place.",
    }));
    return { sheetName: null, rows: createRows(data), syntaxProblems };
  });
}

function formatCellValue(value: unknown): string {
  return value instanceof Date ? value.toISOString().slice(0, 10) : String(value ?? "");
}

async function readWorkbookTables(workbook: Buffer): Promise<Table[]> {
  try {
    const sheets = await readExcelFile(repackWorkbook(workbook));
    return sheets.map(({ sheet, data }) => ({
      sheetName: sheet,
      rows: createRows(data.map((values) => values.map(formatCellValue))),
      syntaxProblems: [],
    }));
  } catch (error) {
    if (error instanceof ImportError) throw error;
    throw createImportError(
      "This file is damaged, or is not an Excel workbook. Save it again as .xlsx or CSV.",
    );
  }
}

/** Returns every possible reading of `source`. The caller picks the one with a usable header. */
export async function readTables(source: ListSource): Promise<Table[]> {
  if (typeof source === "string") return readTextTables(source);

  const signature = source.toString("hex", 0, 4);
  if (signature === ZIP_SIGNATURE) return readWorkbookTables(source);
  if (signature === COMPOUND_FILE_SIGNATURE) {
    throw createImportError(
      "This is an old .xls workbook, or one with a password. Save it as .xlsx without a password.",
    );
  }
  return readTextTables(new TextDecoder().decode(source));
}
