import {
  mdiAccountGroup,
  mdiAccountMinusOutline,
  mdiPencilOutline,
  mdiPlus,
  mdiRestore,
  mdiTrayArrowUp,
} from "@mdi/js";

import { createFormState } from "@/server/office/http/formValues";
import type { Office } from "@/server/office/office";
import { CLASSES_PATH, getClassPath, getStudentPath } from "@/server/office/paths";
import {
  renderActionCard,
  renderArchiveCard,
  renderForm,
  renderRestoreCard,
} from "@/server/office/ui/forms";
import { renderCheckbox, renderInput, renderNameInput } from "@/server/office/ui/inputs";
import type { OfficePage } from "@/server/office/ui/layout";
import {
  type ButtonOptions,
  renderEmptyState,
  renderLinkButton,
  renderLinkCard,
  renderLinkRow,
  renderListSection,
  renderName,
} from "@/server/office/ui/widgets";
import { formatCount, formatRosterNo } from "@/server/office/wording";
import { type Html, html } from "@/server/web/html";

import type { SchoolClass } from "./classStore";
import type { Student } from "./studentStore";

const NEW_CLASS_BUTTON: ButtonOptions = {
  url: `${CLASSES_PATH}/new`,
  label: "Add class",
  icon: mdiPlus,
  variant: "primary",
};

function renderClassCard({ id, name, studentCount }: SchoolClass): Html {
  return renderLinkCard(
    getClassPath(id),
    html`<h2>${renderName(name)}</h2>
      <p class="accent">
        ${studentCount === 0 ? "No students yet" : formatCount(studentCount, "student")}
      </p>`,
  );
}

export function renderClassesPage(classes: readonly SchoolClass[]): OfficePage {
  const current = classes.filter(({ archivedAt }) => !archivedAt);
  const studentCount = current.reduce((sum, schoolClass) => sum + schoolClass.studentCount, 0);
  return {
    tab: "Classes",
    title: "Classes",
    subtitle:
      current.length > 0 &&
      html`<strong class="accent">${formatCount(studentCount, "student")}</strong> in
        ${formatCount(current.length, "class", "classes")}`,
    actions: current.length > 0 && renderLinkButton(NEW_CLASS_BUTTON),
    content: [
      current.length > 0
        ? html`<ul class="card-grid">
            ${current.map(renderClassCard)}
          </ul>`
        : renderEmptyState(
            mdiAccountGroup,
            "No classes yet",
            "Add a class, then import its students from a spreadsheet.",
            NEW_CLASS_BUTTON,
          ),
      renderListSection(
        "Archived",
        "card-grid",
        classes.filter(({ archivedAt }) => archivedAt).map(renderClassCard),
      ),
    ],
  };
}

function renderStudentRow({ id, rosterNo, displayName, externalId }: Student): Html {
  return renderLinkRow(
    getStudentPath(id),
    html`<span class="mono muted">${formatRosterNo(rosterNo)}</span>
      <p class="grow">
        <strong>${renderName(displayName)}</strong>
        ${externalId && html`<span class="hint">Student ID ${externalId}</span>`}
      </p>`,
  );
}

export function renderClassPage(
  office: Office,
  schoolClass: SchoolClass,
  students: readonly Student[],
): OfficePage {
  const path = getClassPath(schoolClass.id);
  const current = students.filter(({ archivedAt }) => !archivedAt);
  const importButton: ButtonOptions = {
    url: `${path}/import`,
    label: "Import students",
    icon: mdiTrayArrowUp,
    variant: "primary",
  };
  return {
    tab: "Classes",
    title: schoolClass.name,
    subtitle: formatCount(current.length, "student"),
    backUrl: CLASSES_PATH,
    actions: [
      renderLinkButton({ url: `${path}/edit`, label: "Edit", icon: mdiPencilOutline }),
      renderLinkButton({ url: `${path}/students/new`, label: "Add student", icon: mdiPlus }),
      current.length > 0 && renderLinkButton(importButton),
    ],
    content: [
      schoolClass.archivedAt && renderRestoreCard(office, "class", path),
      current.length > 0
        ? html`<ul class="roster">
            ${current.map(renderStudentRow)}
          </ul>`
        : renderEmptyState(
            mdiAccountGroup,
            "No students yet",
            "Import the class list from a spreadsheet, or paste the names.",
            importButton,
          ),
      renderListSection(
        "Removed",
        "list",
        students.filter(({ archivedAt }) => archivedAt).map(renderStudentRow),
      ),
    ],
  };
}

export function renderClassForm(
  office: Office,
  schoolClass: SchoolClass | null,
  form = createFormState(schoolClass ?? {}),
): OfficePage {
  const backUrl = schoolClass ? getClassPath(schoolClass.id) : CLASSES_PATH;
  return {
    tab: "Classes",
    title: schoolClass ? "Edit class" : "Add a class",
    backUrl,
    isNarrow: true,
    content: [
      renderForm(office, {
        fields: renderNameInput(form, {
          name: "name",
          label: "Class name",
          hint: "As teachers know it, such as Class 7B.",
        }),
        submitLabel: schoolClass ? "Save" : "Add class",
        cancelUrl: backUrl,
      }),
      schoolClass?.archivedAt === null && renderArchiveCard(office, "class", backUrl),
    ],
  };
}

function renderMembershipCard(office: Office, { id, archivedAt }: Student): Html {
  if (archivedAt) {
    return renderActionCard(
      office,
      "This student was removed",
      "Teachers cannot send pages for them until you put them back.",
      {
        url: `${getStudentPath(id)}/restore`,
        label: "Put back",
        icon: mdiRestore,
        variant: "primary",
      },
    );
  }
  return renderActionCard(
    office,
    "Remove from the class",
    "They leave the teachers’ lists. Their pages are kept, and you can put them back.",
    {
      url: `${getStudentPath(id)}/archive`,
      label: "Remove",
      icon: mdiAccountMinusOutline,
      variant: "danger",
    },
  );
}

export function renderStudentForm(
  office: Office,
  { schoolClass, student }: { schoolClass: SchoolClass; student: Student | null },
  form = createFormState(student ?? {}),
): OfficePage {
  const backUrl = getClassPath(schoolClass.id);
  const isConfirmingRename = Boolean(
    form.errors.isRenameConfirmed ?? form.values.isRenameConfirmed,
  );
  const fields = [
    renderNameInput(form, { name: "displayName", label: "Name" }),
    isConfirmingRename &&
      renderCheckbox(form, {
        name: "isRenameConfirmed",
        label: "Yes, this is the same student",
        hint: "Their pages will go under the new name. For a different child, add a student instead.",
      }),
    html`<div class="field-pair">
      ${renderInput(form, { name: "rosterNo", label: "Roster number", hint: "Leave it empty for the next free number.", attributes: html`inputmode="numeric"` })}
      ${renderInput(form, { name: "externalId", label: "Student ID (optional)", hint: "Your school’s own ID. Imports match on it." })}
    </div>`,
  ];
  return {
    tab: "Classes",
    title: student?.displayName ?? "Add a student",
    subtitle: renderName(schoolClass.name),
    backUrl,
    isNarrow: true,
    content: [
      renderForm(office, {
        fields,
        submitLabel: student ? "Save" : "Add student",
        cancelUrl: backUrl,
      }),
      student && renderMembershipCard(office, student),
    ],
  };
}
