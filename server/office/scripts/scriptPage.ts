import {
  mdiAccountOffOutline,
  mdiChevronLeft,
  mdiChevronRight,
  mdiSwapHorizontal,
  mdiTrayArrowDown,
  mdiUndo,
} from "@mdi/js";

import { listPageNos, needsCheck } from "@/rules/status";
import { createFormState, type FormState } from "@/server/office/http/formValues";
import type { Office } from "@/server/office/office";
import {
  getCapturePath,
  getScriptPath,
  getSessionPath,
  getStudentPath,
} from "@/server/office/paths";
import { renderSessionName } from "@/server/office/sessions/sessionForms";
import type { Session } from "@/server/office/sessions/sessionQueries";
import { renderActionButton, renderForm } from "@/server/office/ui/forms";
import { renderSelect } from "@/server/office/ui/inputs";
import type { OfficePage } from "@/server/office/ui/layout";
import {
  type ButtonOptions,
  renderCallout,
  renderIcon,
  renderLinkButton,
  renderListSection,
} from "@/server/office/ui/widgets";
import { formatRosterNo } from "@/server/office/wording";
import { type Html, html, type HtmlValue } from "@/server/web/html";

import { describeFlags, describePosition, type Script, type ScriptCapture } from "./script";
import type { StoredScript } from "./scriptStore";
import { renderStatusChip } from "./statusChip";
import { listWarnings } from "./warnings";

export interface ScriptView {
  session: Session;
  scripts: readonly StoredScript[];
  script: StoredScript;
}

export function renderStudentSelect(
  form: FormState,
  label: string,
  scripts: readonly Script[],
): Html {
  const choices = scripts.map(({ student }) => ({
    value: student.id,
    label: `${formatRosterNo(student.rosterNo)} ${student.displayName}${student.archivedAt ? " (removed)" : ""}`,
  }));
  return renderSelect(form, { name: "studentId", label, choices });
}

function renderPageTile(page: ScriptCapture, { pages }: Script): Html {
  const isFlagged = page.isActive && needsCheck(page, pages);
  return html`<li>
    <a class="${isFlagged && "tone-flagged"} page-tile" href="${getCapturePath(page)}">
      <img src="${getCapturePath(page)}/image?size=thumbnail" alt="" loading="lazy" />
      <p>
        <strong>${describePosition(page)}</strong>
        ${isFlagged && html`<span class="hint toned">${describeFlags(page, pages)}</span>`}
      </p>
    </a>
  </li>`;
}

function renderPageGrid({ session, script }: ScriptView): Html {
  const tiles = listPageNos(session.pageCount).map((pageNo) => [
    script.progress.missingPageNos.includes(pageNo) &&
      html`<li class="page-tile">
        <span class="page-placeholder" aria-hidden="true">${pageNo}</span>
        <p class="muted">Page ${pageNo} missing</p>
      </li>`,
    script.pages
      .filter((page) => page.pageNo === pageNo)
      .map((page) => renderPageTile(page, script)),
  ]);
  return html`<ul class="page-grid">
    ${tiles}
  </ul>`;
}

function getAttendanceButton({ session, script }: ScriptView): ButtonOptions {
  const { student, progress } = script;
  const path = getScriptPath(session.id, student.id);
  if (student.archivedAt)
    return {
      url: `${getStudentPath(student.id)}/restore`,
      label: "Put back in class",
      icon: mdiUndo,
    };
  if (progress.status === "absent")
    return { url: `${path}/present`, label: "Undo absence", icon: mdiUndo };
  return { url: `${path}/absent`, label: "Mark absent", icon: mdiAccountOffOutline };
}

/** Marking a student absent takes a second step if they have pages. */
function renderAttendanceControl(office: Office, view: ScriptView): Html {
  const { student, pages, progress } = view.script;
  const button = getAttendanceButton(view);
  if (student.archivedAt || progress.status === "absent" || pages.length === 0)
    return renderActionButton(office, button);
  return html`<button class="button" popovertarget="absence-dialog">Mark absent</button>
    <div
      id="absence-dialog"
      class="card dialog"
      popover
      role="dialog"
      aria-labelledby="absence-title"
    >
      ${renderIcon(mdiAccountOffOutline)}
      <h2 id="absence-title">${student.displayName} has pages</h2>
      <p class="muted">The pages are kept and exported, but the student will count as absent.</p>
      ${renderActionButton(office, { ...button, label: "Mark absent anyway", variant: "primary" })}
      <button class="button" popovertarget="absence-dialog">Cancel</button>
    </div>`;
}

function renderMoveCard(
  office: Office,
  { scripts, script }: ScriptView,
  form: FormState,
): HtmlValue {
  const others = scripts.filter((other) => other !== script);
  if (script.pages.length === 0 || others.length === 0) return null;
  const fields = [
    html`<input type="hidden" name="firstPageId" value="${script.pages[0].id}" />`,
    renderStudentSelect(form, "It belongs to", others),
  ];
  return html`<section class="card stack">
    <div>
      <h2>Is this another student’s booklet?</h2>
      <p class="muted">
        Move all its pages. If that student also has pages, the two booklets are swapped.
      </p>
    </div>
    ${renderForm(office, { fields, submitLabel: "Move booklet", submitIcon: mdiSwapHorizontal, isSecondary: true })}
  </section>`;
}

function renderStudentNavigation({ session, scripts, script }: ScriptView): Html {
  const index = scripts.indexOf(script);
  const renderLink = (other: Script | undefined, label: string, icon: string) =>
    other && renderLinkButton({ url: getScriptPath(session.id, other.student.id), label, icon });
  return html`<nav class="row" aria-label="Other students">
    ${renderLink(scripts[index - 1], "Previous student", mdiChevronLeft)}
    ${renderLink(scripts[index + 1], "Next student", mdiChevronRight)}
  </nav>`;
}

export function renderScriptPage(
  office: Office,
  view: ScriptView,
  form = createFormState(),
): OfficePage {
  const { session, script } = view;
  const { student, pages, captures, progress } = script;
  const path = getScriptPath(session.id, student.id);
  const restoredIds = new Set(captures.flatMap(({ supersedes }) => supersedes));
  const setAsidePages = captures.filter(({ id, isSetAside }) => isSetAside && !restoredIds.has(id));
  return {
    tab: "Sessions",
    title: student.displayName,
    subtitle: html`${renderSessionName(session)}<br />No. ${student.rosterNo} ·
      ${progress.capturedCount} of ${session.pageCount} pages ${renderStatusChip(script)}`,
    backUrl: getSessionPath(session.id),
    actions: [
      renderAttendanceControl(office, view),
      pages.length > 0 &&
        renderLinkButton({
          url: `${path}/script.pdf`,
          label: "Download PDF",
          icon: mdiTrayArrowDown,
          variant: "primary",
        }),
    ],
    content: [
      listWarnings(session, script)
        .filter(({ kind }) => kind !== "flagged")
        .map(({ problem, advice }) =>
          renderCallout("flagged", html`<strong>${problem}.</strong> ${advice}`),
        ),
      renderPageGrid(view),
      renderListSection(
        "Set aside",
        "page-grid",
        setAsidePages.map((page) => renderPageTile(page, script)),
      ),
      renderStudentNavigation(view),
      renderMoveCard(office, view, form),
    ],
  };
}
