import { mdiCheckBold, mdiClose, mdiFlag, mdiMinus } from "@mdi/js";

import { isExtraSheet, listPageNos, needsCheck } from "@/rules/status";
import { getCapturePath, getScriptPath } from "@/server/office/paths";
import { describeFlags, type Script } from "@/server/office/scripts/script";
import { renderStatusChip } from "@/server/office/scripts/statusChip";
import { renderIcon, renderName } from "@/server/office/ui/widgets";
import { formatCount, formatRosterNo } from "@/server/office/wording";
import { type Html, html, type HtmlValue } from "@/server/web/html";

import type { Session } from "./sessionQueries";

const CELL_STYLES = {
  received: {
    label: "Received",
    className: "cell tone-complete",
    symbol: renderIcon(mdiCheckBold),
  },
  extra: { label: "With an extra sheet", className: "cell tone-complete", symbol: "+1" },
  flagged: { label: "To check", className: "cell tone-flagged", symbol: renderIcon(mdiFlag) },
  missing: {
    label: "Missing",
    className: "cell outlined tone-failed",
    symbol: renderIcon(mdiClose),
  },
  absent: { label: "Absent", className: "cell tone-absent", symbol: renderIcon(mdiMinus) },
  pending: { label: "Not started", className: "cell outlined tone-neutral", symbol: "" },
} satisfies Record<string, { label: string; className: string; symbol: HtmlValue }>;

function renderEmptyCell({ progress }: Script): Html {
  const kind =
    progress.status === "absent" || progress.status === "pending" ? progress.status : "missing";
  const { label, className, symbol } = CELL_STYLES[kind];
  return html`<span class="${className}" role="img" aria-label="${label}">${symbol}</span>`;
}

function renderCell(script: Script, pageNo: number): Html {
  const { student, pages, progress } = script;
  if (progress.missingPageNos.includes(pageNo)) return renderEmptyCell(script);

  const cellPages = pages.filter((page) => page.pageNo === pageNo);
  const flaggedPage = cellPages.find((page) => needsCheck(page, pages));
  const extraCount = cellPages.filter(isExtraSheet).length;
  const state = flaggedPage ? describeFlags(flaggedPage, pages).toLowerCase() : "received";
  const extraNote = extraCount > 0 ? `, with ${formatCount(extraCount, "extra sheet")}` : "";
  const label = `${student.displayName}, page ${pageNo}: ${state}${extraNote}`;
  const { className, symbol } = CELL_STYLES[flaggedPage ? "flagged" : "received"];
  const content = extraCount > 0 && !flaggedPage ? `+${extraCount}` : symbol;
  const page = flaggedPage ?? cellPages[0];
  // A board has thousands of cells, so their markup has no indentation.
  // prettier-ignore
  return html`<a id="page-${page.id}" class="${className}" href="${getCapturePath(page)}" aria-label="${label}" title="${label}">${content}</a>`;
}

function renderRow(session: Session, script: Script): Html {
  const { id, rosterNo, displayName } = script.student;
  return html`<tr>
    <th class="student-column" scope="row">
      <a id="student-${id}" class="board-student" href="${getScriptPath(session.id, id)}"
        ><span class="mono muted">${formatRosterNo(rosterNo)}</span> ${renderName(displayName)}</a
      >
    </th>
    ${listPageNos(session.pageCount).map((pageNo) => html`<td>${renderCell(script, pageNo)}</td>`)}
    <td class="status-column">${renderStatusChip(script)}</td>
  </tr>`;
}

export function renderBoardLegend(): Html {
  const items = Object.values(CELL_STYLES).map(
    ({ label, className, symbol }) =>
      html`<li><span class="${className}" aria-hidden="true">${symbol}</span>${label}</li>`,
  );
  return html`<ul class="row legend" aria-label="Key">
    ${items}
  </ul>`;
}

export function renderBoardTable(session: Session, scripts: readonly Script[]): Html {
  const pageHeadings = listPageNos(session.pageCount).map(
    (pageNo) =>
      html`<th class="page-column" scope="col">
        <span class="visually-hidden">Page</span> ${pageNo}
      </th>`,
  );
  return html`<div
    id="board"
    class="table-scroll"
    role="region"
    aria-label="Students by pages"
    tabindex="0"
  >
    <table class="board">
      <thead>
        <tr>
          <th class="student-column" scope="col">Student</th>
          ${pageHeadings}
          <th class="status-column" scope="col">Status</th>
        </tr>
      </thead>
      <tbody>
        ${scripts.map((script) => renderRow(session, script))}
      </tbody>
    </table>
  </div>`;
}
