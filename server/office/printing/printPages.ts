import { mdiTrayArrowDown } from "@mdi/js";

import type { Student } from "@/server/office/classes/studentStore";
import { renderPaperPreview, renderShrinkWarning } from "@/server/office/exams/examPages";
import type { Exam } from "@/server/office/exams/examStore";
import { createFormState, type FormState } from "@/server/office/http/formValues";
import type { Office } from "@/server/office/office";
import { getExamPath, getSessionPath, getStudentPath } from "@/server/office/paths";
import { renderSessionName } from "@/server/office/sessions/sessionForms";
import type { Session } from "@/server/office/sessions/sessionQueries";
import { renderForm } from "@/server/office/ui/forms";
import { renderCheckbox, renderChoices, renderSelect } from "@/server/office/ui/inputs";
import type { OfficePage } from "@/server/office/ui/layout";
import { renderCallout, renderName } from "@/server/office/ui/widgets";
import { formatCount, formatRosterNo } from "@/server/office/wording";
import { type Html, html, type HtmlValue } from "@/server/web/html";

import type { StaleBooklet } from "./bookletStore";

export const ALL_STUDENTS = "all";

export interface SessionPrintView {
  session: Session;
  exam: Exam;
  students: readonly Student[];
  /** Students whose name has a character that no bundled font covers. */
  unprintableStudents: readonly Student[];
  staleBooklets: readonly StaleBooklet[];
}

function createInitialForm(): FormState {
  return createFormState({
    bookletKind: "named",
    studentId: ALL_STUDENTS,
    sheetFormat: "a4",
    isDoubleSided: true,
  });
}

function renderPrintForm(
  office: Office,
  exam: Exam,
  form: FormState,
  bookletFields?: HtmlValue,
): Html {
  const fields = [
    bookletFields,
    exam.sourcePdfKey === null &&
      renderChoices(form, {
        name: "sheetFormat",
        label: "Paper size",
        type: "radio",
        isCompact: true,
        choices: [
          { value: "a4", label: "A4" },
          { value: "letter", label: "US Letter" },
        ],
      }),
    exam.pageCount % 2 === 1 &&
      renderCheckbox(form, {
        name: "isDoubleSided",
        label: "We print on both sides",
        hint: "Adds a blank last side, so that each booklet starts on a new sheet.",
      }),
    renderShrinkWarning(exam),
    renderCallout("accent", [
      "Print at actual size and staple at the top. The codes are at the bottom of each page. ",
      !exam.isFrozen &&
        "After this download, the exam’s code and number of pages can no longer change.",
    ]),
  ];
  return html`<div class="columns">
    ${renderForm(office, { fields, submitLabel: "Download PDF", submitIcon: mdiTrayArrowDown })}
    ${renderPaperPreview(exam)}
  </div>`;
}

export function renderMasterPrintPage(
  office: Office,
  exam: Exam,
  form = createInitialForm(),
): OfficePage {
  return {
    tab: "Exams",
    title: "Print a master",
    subtitle: renderName(exam.title),
    backUrl: getExamPath(exam.id),
    content: renderPrintForm(
      office,
      exam,
      form,
      html`<p>
        One copy with no name on it, to photocopy for any class. For booklets that file themselves
        under each student, print from a session.
      </p>`,
    ),
  };
}

function renderUnprintableName({ id, displayName }: Student): Html {
  return renderCallout(
    "flagged",
    html`Sheaf cannot print a character in the name ${renderName(displayName)}, so that booklet
      shows only the number. <a href="${getStudentPath(id)}">Edit the name</a>.`,
  );
}

function renderStaleBooklets(staleBooklets: readonly StaleBooklet[]): Html {
  const [{ displayName, printedRosterNo, rosterNo }] = staleBooklets;
  return renderCallout(
    "flagged",
    html`The roster number on ${formatCount(staleBooklets.length, "printed booklet")} is out of
    date: ${renderName(displayName)} was No. ${printedRosterNo} and is now No. ${rosterNo}. If the
    exam has not been sat yet, print again and throw the old copies away. If it has, do not print
    again: each script stays with its student.`,
  );
}

export function renderSessionPrintPage(
  office: Office,
  view: SessionPrintView,
  form = createInitialForm(),
): OfficePage {
  const { session, exam, students, unprintableStudents, staleBooklets } = view;
  const studentSelect = renderSelect(form, {
    name: "studentId",
    label: "Booklets for",
    hint: "A reprint has the same codes as the first print.",
    choices: [
      {
        value: ALL_STUDENTS,
        label: `The whole class (${formatCount(students.length, "student")})`,
      },
      ...students.map(({ id, rosterNo, displayName }) => ({
        value: id,
        label: `${formatRosterNo(rosterNo)} ${displayName}`,
      })),
    ],
  });
  return {
    tab: "Sessions",
    title: "Print booklets",
    subtitle: renderSessionName(session),
    backUrl: getSessionPath(session.id),
    content: renderPrintForm(office, exam, form, [
      staleBooklets.length > 0 && renderStaleBooklets(staleBooklets),
      renderChoices(form, {
        name: "bookletKind",
        label: "What to print",
        type: "radio",
        choices: [
          {
            value: "named",
            label: "Named booklets",
            hint: "Each student’s name is on every page, and the app files pages under them by itself.",
          },
          {
            value: "numbered",
            label: "Numbered booklets",
            hint: "The same, with only the roster number printed, for anonymous marking.",
          },
          {
            value: "master",
            label: "One master to photocopy",
            hint: "Students write their own name. The teacher chooses each student in the app.",
          },
        ],
      }),
      html`<div class="stack named-booklet-fields">
        ${studentSelect} ${unprintableStudents.map(renderUnprintableName)}
      </div>`,
    ]),
  };
}
