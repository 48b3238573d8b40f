import { mdiCheck, mdiEyeOutline } from "@mdi/js";

import type { FormState } from "@/server/office/http/formValues";
import type { Office } from "@/server/office/office";
import { renderForm } from "@/server/office/ui/forms";
import { renderFileInput, renderTextArea } from "@/server/office/ui/inputs";
import type { OfficePage } from "@/server/office/ui/layout";
import {
  renderCallout,
  renderName,
  renderStatistics,
  renderTable,
  type Statistic,
} from "@/server/office/ui/widgets";
import { formatCount, formatMegabytes } from "@/server/office/wording";
import { type Html, html, type HtmlValue } from "@/server/web/html";

import { formatProblem, type ImportProblem } from "./importError";
import { MAX_LIST_BYTES } from "./tables";

const MAX_LISTED_PROBLEMS = 20;

export interface ImportPageText {
  tab: OfficePage["tab"];
  title: string;
  subtitle: string;
  /** The page that lists what is imported. The import's own routes are below it. */
  listUrl: string;
  instructions: string;
  /** A header row, then sample rows. */
  example: string[][];
}

export interface PlanView {
  statistics: Statistic[];
  /** Choices and confirmations that the plan needs. */
  fields?: HtmlValue;
  table: Html;
}

export interface ImportPreview extends PlanView {
  notes: readonly string[];
  warning?: string;
  /** Posted back by the form, so that nothing is stored before the user saves. */
  csv: string;
  planHash: string;
}

function renderProblems(problems: readonly ImportProblem[]): Html {
  const hiddenCount = problems.length - MAX_LISTED_PROBLEMS;
  return renderCallout(
    "failed",
    html`<div class="stack tight">
      <h2>Nothing was imported</h2>
      <ul class="stack tight">
        ${problems.slice(0, MAX_LISTED_PROBLEMS).map((problem) => html`<li>${formatProblem(problem)}</li>`)}
        ${hiddenCount > 0 && html`<li>And ${formatCount(hiddenCount, "more problem")}.</li>`}
      </ul>
    </div>`,
  );
}

/** Shows `value`, with the value that it replaces if that is different. */
export function renderChangedValue(
  value: string | number | null,
  previous?: string | number | null,
): Html {
  const isChanged = previous !== undefined && previous !== null && previous !== value;
  return html`${renderName(String(value ?? ""))}
  ${isChanged && html`<span class="hint">was ${renderName(String(previous))}</span>`}`;
}

export function renderImportForm(
  office: Office,
  text: ImportPageText,
  form: FormState,
  problems: readonly ImportProblem[] = [],
): OfficePage {
  const { tab, title, subtitle, listUrl, instructions, example } = text;
  const fields = [
    renderFileInput(form, {
      name: "file",
      label: "Choose a file",
      hint: `An Excel workbook (.xlsx) or a CSV file, up to ${formatMegabytes(MAX_LIST_BYTES)}.`,
      accept: ".xlsx,.csv,.tsv,.txt",
      maxBytes: MAX_LIST_BYTES,
    }),
    renderTextArea(form, {
      name: "pastedRows",
      label: "Or paste rows",
      hint: "Copy the cells from your spreadsheet, with their headings.",
      attributes: html`spellcheck="false"`,
    }),
  ];
  return {
    tab,
    title,
    subtitle: renderName(subtitle),
    backUrl: listUrl,
    isNarrow: true,
    content: [
      problems.length > 0 && renderProblems(problems),
      renderForm(office, {
        url: `${listUrl}/import`,
        fields,
        hasFile: true,
        submitLabel: "Preview",
        submitIcon: mdiEyeOutline,
        cancelUrl: listUrl,
      }),
      html`<section class="stack aside">
        <div>
          <h2>What the list can look like</h2>
          <p class="muted">${instructions}</p>
        </div>
        ${renderTable("Example list", example[0], example.slice(1))}
      </section>`,
    ],
  };
}

export function renderImportPreview(
  office: Office,
  text: ImportPageText,
  preview: ImportPreview,
): OfficePage {
  const { statistics, fields, table, notes, warning, csv, planHash } = preview;
  const hiddenFields = html`<input type="hidden" name="csv" value="${csv}" /><input
      type="hidden"
      name="planHash"
      value="${planHash}"
    />`;
  return {
    tab: text.tab,
    title: "Check before saving",
    subtitle: html`${renderName(text.subtitle)} · Nothing has been saved yet`,
    backUrl: `${text.listUrl}/import`,
    content: [
      warning && renderCallout("flagged", warning),
      html`<section class="card summary" aria-label="Summary">
        ${renderStatistics(statistics)}
      </section>`,
      notes.length > 0 && renderCallout("accent", notes.join(" ")),
      renderForm(office, {
        url: `${text.listUrl}/import/save`,
        fields: [hiddenFields, fields],
        submitLabel: "Save list",
        submitIcon: mdiCheck,
        cancelUrl: text.listUrl,
      }),
      table,
    ],
  };
}
