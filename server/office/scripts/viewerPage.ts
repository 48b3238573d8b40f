import {
  mdiArrowLeft,
  mdiArrowRight,
  mdiCheck,
  mdiEyeOffOutline,
  mdiRestore,
  mdiSwapHorizontal,
} from "@mdi/js";

import { isExtraSheet, needsCheck } from "@/rules/status";
import { formatDateTime } from "@/server/office/dates";
import { createFormState, type FormState } from "@/server/office/http/formValues";
import type { Office } from "@/server/office/office";
import { getCapturePath, getScriptPath, getSessionPath } from "@/server/office/paths";
import { renderSessionName } from "@/server/office/sessions/sessionForms";
import { renderActionButton, renderForm } from "@/server/office/ui/forms";
import { renderCheckbox, renderInput } from "@/server/office/ui/inputs";
import type { OfficePage } from "@/server/office/ui/layout";
import {
  renderCallout,
  renderIconLink,
  renderListSection,
  renderName,
} from "@/server/office/ui/widgets";
import type { SessionCapture } from "@/server/pages/sessionCaptures";
import { type Html, html, type HtmlValue } from "@/server/web/html";

import { describeFlags, describePosition, describeVersion } from "./script";
import { renderStudentSelect, type ScriptView } from "./scriptPage";
import { getScript } from "./scriptStore";
import { listVersions } from "./versions";
import { getFlagAdvice } from "./warnings";

export interface CaptureView extends ScriptView {
  capture: SessionCapture;
  userNames: ReadonlyMap<string, string>;
}

function renderReviewControls(
  office: Office,
  { session, script, capture }: CaptureView,
): HtmlValue {
  const path = getCapturePath(capture);
  if (!capture.isActive) {
    return [
      renderCallout(
        "accent",
        `${capture.isSetAside ? "This page is set aside" : "This is an earlier version"}, so it is not exported.`,
      ),
      renderActionButton(office, {
        url: `${path}/restore`,
        label: "Use this version",
        icon: mdiRestore,
        variant: "primary",
      }),
    ];
  }

  const isFlagged = needsCheck(capture, script.pages);
  const flags = describeFlags(capture, script.pages).toLowerCase();
  const { paperCodeRead } = capture;
  const codeNote =
    paperCodeRead &&
    paperCodeRead !== session.paperCode &&
    `It says ${paperCodeRead}, and this exam is ${session.paperCode}.`;
  return [
    isFlagged &&
      renderCallout(
        "flagged",
        html`<strong>${describeVersion(capture, script.pages)}: ${flags}.</strong> ${codeNote}
          ${getFlagAdvice(capture, script.pages)}`,
      ),
    isFlagged &&
      renderActionButton(office, {
        url: `${path}/check`,
        label: "Looks fine",
        icon: mdiCheck,
        variant: "primary",
      }),
    !isFlagged && flags && renderCallout("complete", `Flagged as ${flags}, and passed as fine.`),
    renderActionButton(office, {
      url: `${path}/set-aside`,
      label: "Set aside",
      icon: mdiEyeOffOutline,
    }),
  ];
}

function renderMoveCard(office: Office, { session, scripts }: CaptureView, form: FormState): Html {
  const fields = [
    renderStudentSelect(form, "Student", scripts),
    renderInput(form, {
      name: "pageNo",
      label: "Page number",
      attributes: html`type="number" min="1" max="${session.pageCount}" required`,
    }),
    renderCheckbox(form, {
      name: "isExtra",
      label: "Extra sheet",
      hint: "A loose sheet that follows that page.",
    }),
  ];
  return html`<section class="card stack">
    <h2>Move or renumber</h2>
    ${renderForm(office, { fields, submitLabel: "Move page", submitIcon: mdiSwapHorizontal, isSecondary: true })}
  </section>`;
}

function describeVersionState({ isActive, isSetAside }: SessionCapture): string {
  if (isActive) return "In use";
  return isSetAside ? "Set aside" : "Earlier version";
}

function renderVersions(office: Office, { scripts, capture, userNames }: CaptureView): HtmlValue {
  const versions = listVersions(
    capture,
    scripts.flatMap(({ captures }) => captures),
  );
  const describeLocation = (version: SessionCapture) =>
    `${getScript(scripts, version.studentId).student.displayName}, ${describePosition(version).toLowerCase()}`;

  const rows = versions.map((version) => {
    const isRefiled = versions.some(
      ({ id, sha256 }) => version.supersedes.includes(id) && sha256 === version.sha256,
    );
    const location = describeLocation(version);
    return html`<li>
      <a
        class="list-row"
        href="${getCapturePath(version)}"
        ${version === capture && html`aria-current="page"`}
      >
        <img
          class="version-thumbnail"
          src="${getCapturePath(version)}/image?size=thumbnail"
          alt=""
          loading="lazy"
        />
        <p>
          <strong>${describeVersionState(version)}</strong>
          ${location !== describeLocation(capture) && html`<span class="hint">As ${location}</span>`}
          <span class="hint"
            >${isRefiled ? "Refiled" : "Captured"} by
            ${renderName(userNames.get(version.capturedBy) ?? "")}</span
          >
          <span class="hint">${formatDateTime(version.capturedAt, office.timeZone)}</span>
        </p>
      </a>
    </li>`;
  });
  return renderListSection("Versions", "list", rows);
}

export function renderViewerPage(
  office: Office,
  view: CaptureView,
  form = createFormState({ ...view.capture, isExtra: isExtraSheet(view.capture) }),
): OfficePage {
  const { session, script, capture } = view;
  const imageUrl = `${getCapturePath(capture)}/image`;
  const index = script.pages.indexOf(capture);
  const [previous, next] = capture.isActive
    ? [script.pages[index - 1], script.pages[index + 1]]
    : [];
  return {
    tab: "Sessions",
    title: describePosition(capture),
    subtitle: html`${renderName(script.student.displayName)} ·
      <a href="${getSessionPath(session.id)}">${renderSessionName(session)}</a>`,
    backUrl: getScriptPath(session.id, script.student.id),
    actions: [
      previous && renderIconLink(getCapturePath(previous), "Previous page", mdiArrowLeft),
      next && renderIconLink(getCapturePath(next), "Next page", mdiArrowRight),
    ],
    content: html`<div class="columns">
      <a href="${imageUrl}" title="Open at full size">
        <img
          class="page-image"
          src="${imageUrl}"
          width="${capture.width}"
          height="${capture.height}"
          alt="${describePosition(capture)} of ${script.student.displayName}’s script"
        />
      </a>
      <div class="stack">
        ${renderReviewControls(office, view)} ${renderVersions(office, view)}
        ${capture.isActive && renderMoveCard(office, view, form)}
      </div>
    </div>`,
  };
}
