import { mdiPencilOutline } from "@mdi/js";

import { formatDateTime } from "@/server/office/dates";
import { createFormState } from "@/server/office/http/formValues";
import type { Office } from "@/server/office/office";
import { SCHOOL_PATH } from "@/server/office/paths";
import { renderForm } from "@/server/office/ui/forms";
import { renderNameInput, renderSelect } from "@/server/office/ui/inputs";
import { type OfficePage, renderSignOutButton } from "@/server/office/ui/layout";
import { renderLinkButton, renderName } from "@/server/office/ui/widgets";
import { html } from "@/server/web/html";

import type { AuditPage } from "./schoolStore";

function formatTimeZone(timeZone: string): string {
  return timeZone.replaceAll("_", " ").replaceAll("/", " / ");
}

export function renderSchoolPage(office: Office, { entries, hasMore }: AuditPage): OfficePage {
  const rows = entries.map(
    ({ summary, actorName, createdAt }) =>
      html`<li class="list-row">
        <p>
          ${summary}
          <span class="hint"
            >${renderName(actorName ?? "Sheaf’s operator")} ·
            ${formatDateTime(createdAt, office.timeZone)}</span
          >
        </p>
      </li>`,
  );
  return {
    tab: "School",
    title: "School",
    subtitle: html`<strong class="accent">${renderName(office.schoolName)}</strong> ·
      ${formatTimeZone(office.timeZone)} time`,
    actions: renderLinkButton({
      url: `${SCHOOL_PATH}/edit`,
      label: "Edit school",
      icon: mdiPencilOutline,
    }),
    content: html`<section class="card row">
        <div class="fill">
          <h2>${renderName(office.displayName)}</h2>
          <p class="muted">Signed in as ${office.email}</p>
        </div>
        ${renderSignOutButton(office)}
      </section>
      <section class="stack">
        <div>
          <h2>Activity</h2>
          <p class="muted">Every change, print and download in the office, newest first.</p>
        </div>
        <ol class="list">
          ${rows}
        </ol>
        ${hasMore && renderLinkButton({ url: `${SCHOOL_PATH}?before=${entries.at(-1)?.id}`, label: "Show older activity" })}
      </section>`,
  };
}

export function renderSchoolForm(
  office: Office,
  form = createFormState({ name: office.schoolName, timeZone: office.timeZone }),
): OfficePage {
  const timeZones = new Set([...Intl.supportedValuesOf("timeZone"), "UTC", office.timeZone]);
  return {
    tab: "School",
    title: "Edit school",
    backUrl: SCHOOL_PATH,
    isNarrow: true,
    content: renderForm(office, {
      fields: [
        renderNameInput(form, { name: "name", label: "School name" }),
        renderSelect(form, {
          name: "timeZone",
          label: "Time zone",
          hint: "Due dates and times in the office use this zone.",
          choices: [...timeZones].map((value) => ({ value, label: formatTimeZone(value) })),
        }),
      ],
      submitLabel: "Save",
      cancelUrl: SCHOOL_PATH,
    }),
  };
}
