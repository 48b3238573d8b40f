import { z } from "zod";

import { personNameSchema, staffEmailSchema } from "@/server/office/fields";
import { formatCount } from "@/server/office/wording";

import { assertNoProblems, createImportError } from "./importError";
import {
  findDuplicateRows,
  type ParsedList,
  readListRecords,
  validateRecords,
} from "./listRecords";
import type { ListSource } from "./tables";

const MAX_STAFF_ROWS = 2000;

// prettier-ignore
const STAFF_FIELDS = [
  "email", "fullName", "name", "teacherName", "firstName", "middleName", "lastName",
] as const;

export const staffMemberSchema = z.object({
  displayName: personNameSchema,
  email: staffEmailSchema,
});
export type StaffRow = z.infer<typeof staffMemberSchema> & { rowNo: number };

/** Rejects with an `ImportError` if any row is invalid or repeats an e-mail address. */
export async function parseStaffList(source: ListSource): Promise<ParsedList<StaffRow>> {
  const { rows: records, notes } = await readListRecords(source, {
    fields: STAFF_FIELDS,
    exampleHeadings: ["Name", "E-mail"],
    sheetName: "Staff",
  });
  if (records[0].values.email === undefined) {
    throw createImportError("The list needs a column headed “E-mail”: staff sign in with it.");
  }
  if (records.length > MAX_STAFF_ROWS) {
    throw createImportError(`A staff list can have at most ${formatCount(MAX_STAFF_ROWS, "row")}.`);
  }

  const rows = validateRecords(records, staffMemberSchema);
  assertNoProblems(
    findDuplicateRows(
      rows,
      ({ email }) => email,
      (row, first) => `${row.email} is also in row ${first.rowNo}.`,
    ),
  );
  return { rows, notes };
}
