const MAX_QUOTED_LENGTH = 40;

export interface ImportProblem {
  /** As a spreadsheet numbers its rows. Null if the problem concerns the whole list. */
  rowNo: number | null;
  /** Shown to the user. */
  message: string;
}

/** The list cannot be imported, and nothing was saved. */
export class ImportError extends Error {
  override readonly name = "ImportError";

  constructor(readonly problems: readonly ImportProblem[]) {
    super(problems.map(formatProblem).join("\n"));
  }
}

export function formatProblem({ rowNo, message }: ImportProblem): string {
  return rowNo === null ? message : `Row ${rowNo}: ${message}`;
}

export function createImportError(message: string, rowNo: number | null = null): ImportError {
  return new ImportError([{ rowNo, message }]);
}

export function assertNoProblems(problems: readonly ImportProblem[]): void {
  if (problems.length === 0) return;
  throw new ImportError([...problems].sort((a, b) => (a.rowNo ?? 0) - (b.rowNo ?? 0)));
}

export function quoteValue(value: string): string {
  return `“${value.length > MAX_QUOTED_LENGTH ? `${value.slice(0, MAX_QUOTED_LENGTH)}…` : value}”`;
}
