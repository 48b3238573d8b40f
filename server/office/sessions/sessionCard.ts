import { formatDateTime } from "@/server/office/dates";
import type { Office } from "@/server/office/office";
import { getSessionPath } from "@/server/office/paths";
import type { ScriptTotals } from "@/server/office/scripts/script";
import {
  renderLinkCard,
  renderName,
  renderProgressRing,
  type Tone,
} from "@/server/office/ui/widgets";
import { formatCount } from "@/server/office/wording";
import { type Html, html } from "@/server/web/html";

import type { Session } from "./sessionQueries";

export interface SessionSummary {
  session: Session;
  totals: ScriptTotals;
}

function getCaption({ session, totals }: SessionSummary, timeZone: string): [Tone, string] {
  const due = formatDateTime(session.dueAt, timeZone);
  if (session.state === "archived") return ["neutral", "Archived"];
  if (session.state === "closed") return ["neutral", "Closed"];
  if (totals.studentCount > 0 && totals.doneCount === totals.studentCount)
    return ["complete", "Finished"];
  return session.dueAt < new Date() ? ["flagged", `Was due ${due}`] : ["accent", `Due ${due}`];
}

export function renderSessionCard(office: Office, summary: SessionSummary): Html {
  const { session, totals } = summary;
  const [tone, caption] = getCaption(summary, office.timeZone);
  return renderLinkCard(
    getSessionPath(session.id),
    html`<p class="caption tone-${tone}">${caption}</p>
      <h2>${renderName(session.className)}</h2>
      <p class="accent">
        ${renderName(session.examTitle)} · <span class="mono">${session.paperCode}</span>
      </p>
      <p class="muted small">
        ${totals.doneCount} of ${formatCount(totals.studentCount, "student")}
        ${totals.toCheckCount > 0 && html`· <span class="toned tone-flagged">${totals.toCheckCount}&nbsp;to&nbsp;check</span>`}
      </p>`,
    renderProgressRing(totals.doneCount, totals.studentCount),
  );
}
