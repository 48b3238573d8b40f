import { mdiLockOpenVariantOutline, mdiLockOutline, mdiTextBoxMultiple } from "@mdi/js";

import { formatDateInputs, getDefaultDueAt } from "@/server/office/dates";
import { createFormState, type FormState } from "@/server/office/http/formValues";
import type { Office } from "@/server/office/office";
import {
  CLASSES_PATH,
  EXAMS_PATH,
  getClassPath,
  getExamPath,
  getSessionPath,
  HOME_PATH,
  PEOPLE_PATH,
} from "@/server/office/paths";
import type { Person } from "@/server/office/people/peopleStore";
import {
  renderActionCard,
  renderArchiveCard,
  renderForm,
  renderRestoreCard,
} from "@/server/office/ui/forms";
import { renderChoices, renderInput, renderSelect } from "@/server/office/ui/inputs";
import type { OfficePage } from "@/server/office/ui/layout";
import { renderEmptyState, renderName } from "@/server/office/ui/widgets";
import { formatCount } from "@/server/office/wording";
import { type Html, html, type HtmlValue } from "@/server/web/html";

import type { Session } from "./sessionQueries";
import type { SessionOptions } from "./sessionStore";

export function renderSessionName({ className, examTitle }: Session): Html {
  return html`${renderName(className)} · ${renderName(examTitle)}`;
}

/** The card that closes an open session, or that undoes whatever stops it taking pages. */
export function renderStateCard(office: Office, session: Session): Html {
  const path = getSessionPath(session.id);
  if (session.archivedAt) return renderRestoreCard(office, "session", path);
  if (session.classArchivedAt)
    return renderRestoreCard(office, "class", getClassPath(session.classId));
  if (session.examArchivedAt) return renderRestoreCard(office, "exam", getExamPath(session.examId));
  if (session.state === "closed") {
    return renderActionCard(
      office,
      "This session is closed",
      "Pages that teachers have not sent stay on their phones until you reopen it.",
      {
        url: `${path}/reopen`,
        label: "Reopen session",
        icon: mdiLockOpenVariantOutline,
      },
    );
  }
  return renderActionCard(
    office,
    "Close this session",
    "Teachers can then send no more pages. You can reopen it at any time.",
    {
      url: `${path}/close`,
      label: "Close session",
      icon: mdiLockOutline,
    },
  );
}

function getDueValues(dueAt: Date, timeZone: string) {
  const { date, time } = formatDateInputs(dueAt, timeZone);
  return { dueDate: date, dueTime: time };
}

function renderAssignmentFields(
  office: Office,
  teachers: readonly Person[],
  form: FormState,
): HtmlValue {
  return [
    html`<div class="field-pair">
      ${renderInput(form, { name: "dueDate", label: "Due date", hint: "A reminder only: late pages are still accepted.", attributes: html`type="date" required` })}
      ${renderInput(form, { name: "dueTime", label: "Time", hint: office.timeZone.replaceAll("_", " "), attributes: html`type="time" required` })}
    </div>`,
    renderChoices(form, {
      name: "teacherIds",
      label: "Teachers who capture it",
      type: "checkbox",
      isCompact: true,
      choices: teachers.map(({ id, displayName, email, isTeacher, disabledAt }) => ({
        value: id,
        label: displayName,
        hint: isTeacher && !disabledAt ? email : "Cannot sign in to the app at present",
      })),
    }),
  ];
}

function renderMissingOption({ exams, classes, teachers }: SessionOptions): Html | undefined {
  const missing = [
    { count: teachers.length, noun: "a teacher", url: `${PEOPLE_PATH}/new` },
    { count: classes.length, noun: "a class", url: `${CLASSES_PATH}/new` },
    { count: exams.length, noun: "an exam", url: `${EXAMS_PATH}/new` },
  ].find(({ count }) => count === 0);
  return (
    missing &&
    renderEmptyState(
      mdiTextBoxMultiple,
      `Add ${missing.noun} first`,
      "A session needs a teacher, a class and an exam.",
      { url: missing.url, label: `Add ${missing.noun}` },
    )
  );
}

function createInitialForm(
  office: Office,
  { exams, classes, teachers }: SessionOptions,
  examId?: string,
): FormState {
  const getOnlyId = (items: readonly { id: string }[]) =>
    items.length === 1 ? items[0].id : undefined;
  return createFormState({
    examId: examId ?? getOnlyId(exams),
    classId: getOnlyId(classes),
    teacherIds: getOnlyId(teachers),
    ...getDueValues(getDefaultDueAt(office.timeZone), office.timeZone),
  });
}

export function renderNewSessionForm(
  office: Office,
  { options, examId }: { options: SessionOptions; examId?: string },
  form = createInitialForm(office, options, examId),
): OfficePage {
  const fields = [
    renderSelect(form, {
      name: "examId",
      label: "Exam",
      choices: options.exams.map(({ id, title, paperCode }) => ({
        value: id,
        label: `${title} (${paperCode})`,
      })),
    }),
    renderSelect(form, {
      name: "classId",
      label: "Class",
      choices: options.classes.map(({ id, name, studentCount }) => ({
        value: id,
        label: `${name} (${formatCount(studentCount, "student")})`,
      })),
    }),
    renderAssignmentFields(office, options.teachers, form),
  ];
  return {
    tab: "Sessions",
    title: "Start a session",
    subtitle: "One class sitting one exam",
    backUrl: HOME_PATH,
    isNarrow: true,
    content:
      renderMissingOption(options) ??
      renderForm(office, { fields, submitLabel: "Start session", cancelUrl: HOME_PATH }),
  };
}

export function renderSessionForm(
  office: Office,
  { session, teachers }: { session: Session; teachers: readonly Person[] },
  submitted?: FormState,
): OfficePage {
  const backUrl = getSessionPath(session.id);
  const form =
    submitted ??
    createFormState({
      teacherIds: session.teachers.map(({ id }) => id),
      ...getDueValues(session.dueAt, office.timeZone),
    });
  return {
    tab: "Sessions",
    title: "Edit session",
    subtitle: renderSessionName(session),
    backUrl,
    isNarrow: true,
    content: [
      renderForm(office, {
        fields: renderAssignmentFields(office, teachers, form),
        submitLabel: "Save",
        cancelUrl: backUrl,
      }),
      renderStateCard(office, session),
      session.state !== "archived" && renderArchiveCard(office, "session", backUrl),
    ],
  };
}
