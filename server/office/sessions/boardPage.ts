import { createHash } from "node:crypto";

import {
  mdiAccountGroup,
  mdiCheckDecagram,
  mdiPencilOutline,
  mdiPrinterOutline,
  mdiTrayArrowDown,
} from "@mdi/js";

import { formatDateTime } from "@/server/office/dates";
import type { Office } from "@/server/office/office";
import { getClassPath, getSessionPath, HOME_PATH } from "@/server/office/paths";
import { countTotals, type Script } from "@/server/office/scripts/script";
import { listWarnings, type ScriptWarning } from "@/server/office/scripts/warnings";
import type { OfficePage } from "@/server/office/ui/layout";
import {
  renderCallout,
  renderEmptyState,
  renderLinkButton,
  renderLinkRow,
  renderName,
  renderProgressRing,
  renderSegments,
  renderStatistics,
  type Tone,
} from "@/server/office/ui/widgets";
import { formatList, pluralise } from "@/server/office/wording";
import { type Html, html, type HtmlValue } from "@/server/web/html";

import { renderBoardLegend, renderBoardTable } from "./boardTable";
import { renderStateCard } from "./sessionForms";
import type { Session } from "./sessionQueries";

export interface Board {
  session: Session;
  scripts: readonly Script[];
  view: "pages" | "warnings";
}

const WARNING_TONES: Record<ScriptWarning["kind"], Tone> = {
  missing: "failed",
  flagged: "flagged",
  removed: "absent",
  absent: "absent",
  pending: "neutral",
};

function renderWarnings(warnings: readonly ScriptWarning[]): Html {
  if (warnings.length === 0) {
    return renderEmptyState(
      mdiCheckDecagram,
      "Nothing to fix",
      "No script that has been started has a missing or flagged page.",
    );
  }
  const rows = warnings.map(({ kind, student, problem, advice, url }) =>
    renderLinkRow(
      url,
      html`<p class="grow">
        <strong>${renderName(student.displayName)}</strong> ·
        <strong class="toned tone-${WARNING_TONES[kind]}">${problem}</strong>
        <span class="hint">${advice}</span>
      </p>`,
    ),
  );
  return html`<ul class="list">
    ${rows}
  </ul>`;
}

/** The part of the page that the browser replaces while pages arrive. */
export function renderLiveRegion({ session, scripts, view }: Board): {
  content: Html;
  etag: string;
} {
  const path = getSessionPath(session.id);
  const { studentCount, doneCount, absentCount, receivedCount, missingCount, toCheckCount } =
    countTotals(scripts);
  const warnings = scripts
    .flatMap((script) => listWarnings(session, script))
    .filter(({ kind }) => kind !== "pending" && kind !== "absent");

  const content =
    scripts.length === 0
      ? renderEmptyState(
          mdiAccountGroup,
          "This class has no students",
          "Import its list, and they appear here.",
          { url: `${getClassPath(session.classId)}/import`, label: "Import students" },
        )
      : html`<section class="card summary" aria-label="Progress">
            ${renderProgressRing(doneCount, studentCount, "large")}
            ${renderStatistics([
              { value: `${doneCount} of ${studentCount}`, label: "students done" },
              {
                value: receivedCount,
                label: `${pluralise(receivedCount, "page")} received`,
                tone: "complete",
              },
              { value: missingCount, label: "missing", tone: missingCount > 0 && "failed" },
              { value: toCheckCount, label: "to check", tone: toCheckCount > 0 && "flagged" },
              { value: absentCount, label: "absent", tone: absentCount > 0 && "absent" },
            ])}
          </section>
          <div class="row spread">
            ${renderSegments("View", [
              { url: path, label: `Students ${scripts.length}`, isCurrent: view === "pages" },
              {
                url: `${path}?view=warnings`,
                label: `To fix ${warnings.length}`,
                isCurrent: view === "warnings",
              },
            ])}
            ${view === "pages" && renderBoardLegend()}
          </div>
          ${view === "pages" ? renderBoardTable(session, scripts) : renderWarnings(warnings)}`;
  return {
    content,
    etag: `W/"${createHash("sha256").update(content.toString()).digest("base64url")}"`,
  };
}

function renderTeacherWarning({ id, state, teachers }: Session): HtmlValue {
  return (
    state === "open" &&
    !teachers.some(({ canSignIn }) => canSignIn) &&
    renderCallout(
      "flagged",
      html`None of this session’s teachers can sign in.
        <a href="${getSessionPath(id)}/edit">Assign another teacher</a>.`,
    )
  );
}

export function renderBoardPage(office: Office, board: Board): OfficePage {
  const { session, scripts, view } = board;
  const path = getSessionPath(session.id);
  const { content, etag } = renderLiveRegion(board);
  const liveAttributes = html`data-live-url="${path}/board?view=${view}" data-etag="${etag}"`;
  const hasPages = scripts.some(({ pages }) => pages.length > 0);
  const teacherNames = formatList(session.teachers.map(({ displayName }) => displayName));
  return {
    tab: "Sessions",
    title: session.className,
    subtitle: html`<span class="accent"
        >${renderName(session.examTitle)} · <span class="mono">${session.paperCode}</span></span
      >
      <span id="live-status" role="status"></span><br />Due
      ${formatDateTime(session.dueAt, office.timeZone)} · ${renderName(teacherNames)}`,
    backUrl: session.state === "open" ? HOME_PATH : `${HOME_PATH}?state=${session.state}`,
    actions: [
      renderLinkButton({ url: `${path}/edit`, label: "Edit", icon: mdiPencilOutline }),
      renderLinkButton({
        url: `${path}/print`,
        label: "Print",
        icon: mdiPrinterOutline,
        variant: hasPages ? undefined : "primary",
      }),
      renderLinkButton({
        url: `${path}/export`,
        label: "Export",
        icon: mdiTrayArrowDown,
        variant: hasPages ? "primary" : undefined,
      }),
    ],
    content: [
      renderTeacherWarning(session),
      session.state !== "open" && renderStateCard(office, session),
      html`<div class="stack" ${session.state === "open" && liveAttributes}>${content}</div>`,
      session.state === "open" && hasPages && renderStateCard(office, session),
    ],
  };
}
