import { unparse as formatCsv } from "papaparse";

import { describeStatus, type Script } from "@/server/office/scripts/script";
import { listWarnings } from "@/server/office/scripts/warnings";

import type { FileNaming } from "./fileNames";

/** Excel reads a CSV file as UTF-8 only if it starts with a byte order mark. */
const BYTE_ORDER_MARK = "\uFEFF";

/** One row for each absent student, each script with missing pages, and each page to check. */
export function createReportCsv(
  session: { id: string },
  scripts: readonly Script[],
  naming: FileNaming,
): string {
  const identityFields = naming === "name" ? ["Name", "Student ID"] : [];
  const fields = ["Roster number", ...identityFields, "Status", "Problem", "What to do"];
  const rows = scripts.flatMap((script) =>
    listWarnings(session, script).map(({ student, problem, advice }) => [
      student.rosterNo,
      ...(naming === "name" ? [student.displayName, student.externalId] : []),
      describeStatus(script),
      problem,
      advice,
    ]),
  );
  return `${BYTE_ORDER_MARK}${formatCsv([fields, ...rows], { escapeFormulae: true })}\r\n`;
}
