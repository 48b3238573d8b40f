import { assertNoProblems } from "@/server/office/imports/importError";
import { type PlanView, renderChangedValue } from "@/server/office/imports/importPages";
import type { ListImporter } from "@/server/office/imports/importRoutes";
import { parseStaffList, type StaffRow } from "@/server/office/imports/staffList";
import type { Change, Office } from "@/server/office/office";
import { PEOPLE_PATH } from "@/server/office/paths";
import { renderChip, renderTable } from "@/server/office/ui/widgets";
import { formatCount } from "@/server/office/wording";
import type { Html } from "@/server/web/html";

import { findRegisteredEmails, listPeople, type Person } from "./peopleStore";

interface StaffEntry {
  existing: Person | null;
  displayName: string;
  email: string;
}

function isRename({ existing, displayName }: StaffEntry): boolean {
  return existing !== null && existing.displayName !== displayName;
}

async function createPlan(office: Office, rows: readonly StaffRow[]): Promise<StaffEntry[]> {
  const peopleByEmail = new Map((await listPeople(office)).map((person) => [person.email, person]));
  const registeredEmails = await findRegisteredEmails(
    office,
    rows.map(({ email }) => email),
  );
  assertNoProblems(
    rows
      .filter(({ email }) => registeredEmails.has(email) && !peopleByEmail.has(email))
      .map(({ rowNo, email }) => ({
        rowNo,
        message: `${email} already has a Sheaf account at another school.`,
      })),
  );
  return rows.map(({ displayName, email }) => ({
    displayName,
    email,
    existing: peopleByEmail.get(email) ?? null,
  }));
}

function renderOutcome(entry: StaffEntry): Html {
  if (entry.existing === null) return renderChip("complete", "New teacher");
  if (entry.existing.disabledAt) return renderChip("absent", "Stays disabled");
  return isRename(entry) ? renderChip("accent", "Updated") : renderChip("neutral", "No change");
}

function renderPlan(entries: readonly StaffEntry[]): PlanView {
  const newCount = entries.filter(({ existing }) => existing === null).length;
  const renameCount = entries.filter(isRename).length;
  return {
    statistics: [
      { value: newCount, label: "new", tone: newCount > 0 && "complete" },
      { value: renameCount, label: "updated", tone: renameCount > 0 && "accent" },
      { value: entries.length - newCount - renameCount, label: "unchanged" },
    ],
    table: renderTable(
      "People in the list",
      ["Name", "E-mail", "What happens"],
      entries.map((entry) => [
        renderChangedValue(entry.displayName, entry.existing?.displayName),
        entry.email,
        renderOutcome(entry),
      ]),
    ),
  };
}

/** Never changes a role or enables an account: a spreadsheet must not grant access to the office. */
async function savePlan({ db, schoolId }: Office, entries: readonly StaffEntry[]): Promise<Change> {
  const newUsers = entries
    .filter(({ existing }) => existing === null)
    .map(({ displayName, email }) => ({ schoolId, displayName, email, isTeacher: true }));
  if (newUsers.length > 0) await db.insertInto("users").values(newUsers).execute();

  const renames = entries.filter(isRename);
  for (const { displayName, email } of renames) {
    await db
      .updateTable("users")
      .set({ displayName })
      .where((eb) => eb.and({ schoolId, email }))
      .execute();
  }
  const summary = `Imported a staff list: ${formatCount(newUsers.length, "new teacher")}, ${renames.length} updated.`;
  return { action: "person.import", summary };
}

export function createStaffImporter(office: Office): ListImporter<StaffRow, StaffEntry[]> {
  return {
    text: {
      tab: "People",
      title: "Import teachers",
      subtitle: office.schoolName,
      listUrl: PEOPLE_PATH,
      instructions:
        "Each row needs a name and an e-mail address. New people become teachers, and people who are already here keep their roles.",
      example: [
        ["Name", "E-mail"],
        ["Priya Raman", "p.raman@school.example"],
        ["Tom Walsh", "t.walsh@school.example"],
      ],
    },
    parseList: parseStaffList,
    serializeRow: ({ displayName, email }) => ({ Name: displayName, "E-mail": email }),
    createPlan,
    renderPlan,
    savePlan,
  };
}
