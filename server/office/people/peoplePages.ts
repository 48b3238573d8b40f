import { mdiAccountCancelOutline, mdiAccountCheckOutline, mdiPlus, mdiTrayArrowUp } from "@mdi/js";

import { createFormState, type FormState } from "@/server/office/http/formValues";
import type { Office } from "@/server/office/office";
import { getPersonPath, PEOPLE_PATH } from "@/server/office/paths";
import { renderActionCard, renderForm } from "@/server/office/ui/forms";
import { renderChoices, renderInput, renderNameInput } from "@/server/office/ui/inputs";
import type { OfficePage } from "@/server/office/ui/layout";
import {
  renderLinkButton,
  renderLinkCard,
  renderListSection,
  renderName,
} from "@/server/office/ui/widgets";
import { type Html, html } from "@/server/web/html";

import { describeRoles, type Person } from "./peopleStore";

function renderPersonCard(person: Person): Html {
  const roleTone = person.isAdministrator ? "accent" : "complete";
  return renderLinkCard(
    getPersonPath(person.id),
    html`<p class="caption tone-${person.disabledAt ? "neutral" : roleTone}">
        ${describeRoles(person)}
      </p>
      <h2>${renderName(person.displayName)}</h2>
      <p class="accent small">${person.email}</p>`,
  );
}

export function renderPeoplePage(people: readonly Person[]): OfficePage {
  return {
    tab: "People",
    title: "People",
    subtitle: "Teachers use the app. Administrators use this office.",
    actions: [
      renderLinkButton({
        url: `${PEOPLE_PATH}/import`,
        label: "Import list",
        icon: mdiTrayArrowUp,
      }),
      renderLinkButton({
        url: `${PEOPLE_PATH}/new`,
        label: "Add person",
        icon: mdiPlus,
        variant: "primary",
      }),
    ],
    content: [
      html`<ul class="card-grid">
        ${people.filter(({ disabledAt }) => !disabledAt).map(renderPersonCard)}
      </ul>`,
      renderListSection(
        "Disabled",
        "card-grid",
        people.filter(({ disabledAt }) => disabledAt).map(renderPersonCard),
      ),
    ],
  };
}

function renderAccessCard(office: Office, { id, disabledAt }: Person): Html {
  if (disabledAt) {
    return renderActionCard(
      office,
      "This account is disabled",
      "Once it is enabled, they can sign in again and send any pages left on their phone.",
      {
        url: `${getPersonPath(id)}/enable`,
        label: "Enable",
        icon: mdiAccountCheckOutline,
        variant: "primary",
      },
    );
  }
  return renderActionCard(
    office,
    "Disable this account",
    "They are signed out everywhere at once. Their pages are kept, and you can enable them again.",
    {
      url: `${getPersonPath(id)}/disable`,
      label: "Disable",
      icon: mdiAccountCancelOutline,
      variant: "danger",
    },
  );
}

function createInitialForm(person: Person | null): FormState {
  if (person === null) return createFormState({ roles: ["teacher"] });
  const roles = [person.isTeacher && "teacher", person.isAdministrator && "administrator"];
  return createFormState({ ...person, roles: roles.filter(Boolean) });
}

export function renderPersonForm(
  office: Office,
  person: Person | null,
  form = createInitialForm(person),
): OfficePage {
  const isSelf = person?.id === office.userId;
  const fields = [
    renderNameInput(form, { name: "displayName", label: "Name" }),
    renderInput(form, {
      name: "email",
      label: "E-mail address",
      hint: isSelf
        ? "Only another administrator can change your address."
        : "They sign in with a code sent to this address. There is no password.",
      attributes: html`type="email" required ${isSelf && "readonly"}`,
    }),
    renderChoices(form, {
      name: "roles",
      label: "Roles",
      type: "checkbox",
      choices: [
        {
          value: "teacher",
          label: "Teacher",
          hint: "Captures pages in the app, for the sessions that you assign.",
        },
        {
          value: "administrator",
          label: "Administrator",
          hint: "Uses this office, and can see every script in the school.",
        },
      ],
    }),
  ];
  return {
    tab: "People",
    title: person?.displayName ?? "Add a person",
    backUrl: PEOPLE_PATH,
    isNarrow: true,
    content: [
      renderForm(office, {
        fields,
        submitLabel: person ? "Save" : "Add person",
        cancelUrl: PEOPLE_PATH,
      }),
      person && !isSelf && renderAccessCard(office, person),
    ],
  };
}
