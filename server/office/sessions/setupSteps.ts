import { mdiCheckBold } from "@mdi/js";

import { listClasses } from "@/server/office/classes/classStore";
import { listExams } from "@/server/office/exams/examStore";
import type { Office } from "@/server/office/office";
import {
  CLASSES_PATH,
  EXAMS_PATH,
  getClassPath,
  getSessionPath,
  PEOPLE_PATH,
  SESSIONS_PATH,
} from "@/server/office/paths";
import { renderIcon, renderLinkButton } from "@/server/office/ui/widgets";
import { type Html, html } from "@/server/web/html";

import { listAssignableTeachers } from "./sessionStore";

export interface SetupStep {
  title: string;
  explanation: string;
  buttonLabel: string;
  url: string;
  isDone: boolean;
}

/** Returns no steps once the school has started a session and printed or captured an exam. */
export async function listSetupSteps(office: Office): Promise<SetupStep[]> {
  const session = await office.db
    .selectFrom("sessions")
    .select("id")
    .where("schoolId", "=", office.schoolId)
    .orderBy("createdAt", "desc")
    .limit(1)
    .executeTakeFirst();
  const exams = await listExams(office);
  if (session && exams.some(({ isFrozen }) => isFrozen)) return [];

  const classes = (await listClasses(office)).filter(({ archivedAt }) => !archivedAt);
  return [
    {
      title: "Add your teachers",
      explanation: "They sign in to the Sheaf app with their e-mail address.",
      buttonLabel: "Add teachers",
      url: PEOPLE_PATH,
      isDone: (await listAssignableTeachers(office)).length > 0,
    },
    {
      title: "Add a class and its students",
      explanation: "Import the list from a spreadsheet, or paste the names.",
      buttonLabel: classes.length > 0 ? "Import students" : "Add class",
      url: classes.length > 0 ? `${getClassPath(classes[0].id)}/import` : `${CLASSES_PATH}/new`,
      isDone: classes.some(({ studentCount }) => studentCount > 0),
    },
    {
      title: "Add an exam",
      explanation: "Upload your own paper as a PDF, or use a lined answer booklet.",
      buttonLabel: "Add exam",
      url: `${EXAMS_PATH}/new`,
      isDone: exams.some(({ archivedAt }) => !archivedAt),
    },
    {
      title: "Start a session",
      explanation: "A session is one class sitting one exam, with the teachers who capture it.",
      buttonLabel: "Start session",
      url: `${SESSIONS_PATH}/new`,
      isDone: session !== undefined,
    },
    {
      title: "Print the booklets",
      explanation: "Every page gets a code, so the app can file it by itself.",
      buttonLabel: "Print booklets",
      url: session ? `${getSessionPath(session.id)}/print` : EXAMS_PATH,
      isDone: false,
    },
  ];
}

export function renderSetupSteps(steps: readonly SetupStep[]): Html {
  const nextStep = steps.find(({ isDone }) => !isDone);
  const items = steps.map((step, index) => {
    const { title, explanation, buttonLabel, url, isDone } = step;
    const badge = isDone
      ? html`<span class="step-number tone-complete" role="img" aria-label="Done"
          >${renderIcon(mdiCheckBold)}</span
        >`
      : html`<span class="step-number tone-${step === nextStep ? "accent" : "neutral"}"
          >${index + 1}</span
        >`;
    return html`<li class="list-row step" ${step === nextStep && html`aria-current="step"`}>
      ${badge}
      <div class="fill">
        <h3>${title}</h3>
        <p class="muted">${explanation}</p>
      </div>
      ${step === nextStep && renderLinkButton({ url, label: buttonLabel, variant: "primary" })}
    </li>`;
  });
  return html`<section class="stack">
    <h2>
      Set up your first exam
      <span class="accent">${steps.filter(({ isDone }) => isDone).length} of ${steps.length}</span>
    </h2>
    <ol class="list">
      ${items}
    </ol>
  </section>`;
}
