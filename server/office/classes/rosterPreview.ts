import type { FormState } from "@/server/office/http/formValues";
import { type PlanView, renderChangedValue } from "@/server/office/imports/importPages";
import {
  isUpdate,
  needsRenameConfirmation,
  type RosterEntry,
  type RosterPlan,
} from "@/server/office/imports/rosterPlan";
import { renderCheckbox } from "@/server/office/ui/inputs";
import { renderCallout, renderChip, renderName, renderTable } from "@/server/office/ui/widgets";
import { formatCount, formatList } from "@/server/office/wording";
import { type Html, html, type HtmlValue } from "@/server/web/html";

function renderOutcome(entry: RosterEntry): Html {
  if (entry.existing === null) return renderChip("complete", "New");
  if (needsRenameConfirmation(entry)) return renderChip("flagged", "Renamed");
  if (entry.existing.archivedAt) return renderChip("accent", "Put back");
  return isUpdate(entry) ? renderChip("accent", "Updated") : renderChip("neutral", "No change");
}

function renderCells(
  { existing, rosterNo, displayName, externalId }: RosterEntry,
  outcome: Html,
): HtmlValue[] {
  return [
    renderChangedValue(rosterNo, existing?.rosterNo),
    [
      renderChangedValue(displayName, existing?.displayName),
      externalId && html`<span class="hint">Student ID ${externalId}</span>`,
    ],
    outcome,
  ];
}

function renderRenameConfirmation(renames: readonly RosterEntry[], form: FormState): HtmlValue {
  const items = renames.map(
    ({ existing, displayName }) =>
      html`<li>
        ${renderName(existing?.displayName ?? "")} becomes
        <strong>${renderName(displayName)}</strong>
      </li>`,
  );
  return [
    renderCallout(
      "flagged",
      html`<p>
          These students may already have pages, here or on a teacher’s phone, which would go under
          the new name:
        </p>
        <ul>
          ${items}
        </ul>`,
    ),
    renderCheckbox(form, {
      name: "isRenameConfirmed",
      label: "Yes, each is the same student with a new name",
      hint: "If one is a different child, cancel and add them to the class by hand first, with their own student ID.",
    }),
  ];
}

export function renderRosterPlan({ entries, unlisted }: RosterPlan, form: FormState): PlanView {
  const newCount = entries.filter(({ existing }) => existing === null).length;
  const updateCount = entries.filter(isUpdate).length;
  const renames = entries.filter(needsRenameConfirmation);
  const isRenumbering = [...entries, ...unlisted].some(
    ({ existing, rosterNo }) => existing?.hasBooklet && existing.rosterNo !== rosterNo,
  );
  return {
    statistics: [
      { value: newCount, label: "new", tone: newCount > 0 && "complete" },
      { value: updateCount, label: "updated", tone: updateCount > 0 && "accent" },
      { value: entries.length - newCount - updateCount, label: "unchanged" },
      { value: unlisted.length, label: "not in this list", tone: unlisted.length > 0 && "absent" },
    ],
    fields: [
      isRenumbering &&
        renderCallout(
          "accent",
          "Roster numbers change, and every script stays with its student. If numbered booklets are waiting to be handed out, print them again.",
        ),
      renames.length > 0 && renderRenameConfirmation(renames, form),
      unlisted.length > 0 &&
        newCount > 0 &&
        renderCallout(
          "flagged",
          "Some students are new and some are not in this list. If that is one student spelled two ways, cancel and correct the name in the class first.",
        ),
      unlisted.length > 0 &&
        renderCheckbox(form, {
          name: "shouldRemoveUnlisted",
          label: `Remove the ${formatCount(unlisted.length, "student")} not in this list`,
          hint: `${formatList(unlisted.map(({ displayName }) => displayName))}. Their pages are kept, and you can put them back.`,
        }),
    ],
    table: renderTable(
      "Students in the list",
      ["No.", "Student", "What happens"],
      [
        ...entries.map((entry) => renderCells(entry, renderOutcome(entry))),
        ...unlisted.map((entry) => renderCells(entry, renderChip("absent", "Not in this list"))),
      ],
    ),
  };
}
