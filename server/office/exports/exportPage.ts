import { mdiFolderZipOutline, mdiTableArrowDown } from "@mdi/js";

import { createFormState } from "@/server/office/http/formValues";
import { getSessionPath } from "@/server/office/paths";
import { countTotals, type Script } from "@/server/office/scripts/script";
import { renderSessionName } from "@/server/office/sessions/sessionForms";
import type { Session } from "@/server/office/sessions/sessionQueries";
import { renderChoices } from "@/server/office/ui/inputs";
import type { OfficePage } from "@/server/office/ui/layout";
import {
  renderCallout,
  renderIcon,
  renderLinkButton,
  renderName,
} from "@/server/office/ui/widgets";
import { formatCount, formatList } from "@/server/office/wording";
import { type Html, html } from "@/server/web/html";

import { type FileNaming, listScriptFileNames } from "./fileNames";

function renderReadiness(session: Session, scripts: readonly Script[]): Html {
  if (scripts.every(({ pages }) => pages.length === 0)) {
    return renderCallout(
      "accent",
      "No pages have arrived yet. Scripts can be exported as soon as they do.",
    );
  }
  const { pendingCount, missingCount, toCheckCount } = countTotals(scripts);
  const problems = [
    pendingCount > 0 && `${formatCount(pendingCount, "student")} not started`,
    missingCount > 0 && `${formatCount(missingCount, "page")} missing`,
    toCheckCount > 0 && `${formatCount(toCheckCount, "page")} to check`,
  ].filter((problem) => problem !== false);
  if (problems.length === 0)
    return renderCallout("complete", "Every script is in and ready for marking.");

  const url = `${getSessionPath(session.id)}${missingCount + toCheckCount > 0 ? "?view=warnings" : ""}`;
  return renderCallout(
    "flagged",
    html`${formatList(problems)}. You can export now, and the PDFs say what is missing or flagged.
      <a href="${url}">See which students</a>.`,
  );
}

function renderZipCard(session: Session, scripts: readonly Script[]): Html {
  const getExample = (naming: FileNaming) => renderName(listScriptFileNames(scripts, naming)[0]);
  return html`<form class="card stack" action="${getSessionPath(session.id)}/scripts.zip">
    <div>
      <h2>All scripts</h2>
      <p class="muted">
        ${formatCount(scripts.length, "PDF")} in one ZIP file, each with a student’s pages in order.
        The report is included.
      </p>
    </div>
    ${renderChoices(createFormState({ naming: "name" }), {
      name: "naming",
      label: "Name the files by",
      type: "radio",
      isCompact: true,
      choices: [
        { value: "name", label: "Student name", hint: getExample("name") },
        { value: "number", label: "Roster number only", hint: getExample("number") },
      ],
    })}
    <div class="row form-buttons">
      <button class="button primary">${renderIcon(mdiFolderZipOutline)}Download ZIP</button>
    </div>
  </form>`;
}

export function renderExportPage(session: Session, scripts: readonly Script[]): OfficePage {
  const path = getSessionPath(session.id);
  const exportedScripts = scripts.filter(({ pages }) => pages.length > 0);
  return {
    tab: "Sessions",
    title: "Export for marking",
    subtitle: renderSessionName(session),
    backUrl: path,
    isNarrow: true,
    content: html`${renderReadiness(session, scripts)}
      ${exportedScripts.length > 0 && renderZipCard(session, exportedScripts)}
      <section class="card row">
        <div class="fill">
          <h2>Report</h2>
          <p class="muted">A spreadsheet of what is missing, flagged or absent.</p>
        </div>
        ${renderLinkButton({ url: `${path}/report.csv`, label: "Download CSV", icon: mdiTableArrowDown })}
      </section>
      <p class="muted">
        For one student’s PDF, choose their name on <a href="${path}">the board</a>.
      </p>`,
  };
}
