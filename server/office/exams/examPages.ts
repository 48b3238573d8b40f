import { mdiFileDocument, mdiPencilOutline, mdiPlus, mdiPrinterOutline } from "@mdi/js";

import { MAX_PAGE_COUNT } from "@/rules/marker";
import { formatPageRanges } from "@/rules/pageRanges";
import { createFormState, type FormState } from "@/server/office/http/formValues";
import type { Office } from "@/server/office/office";
import { EXAMS_PATH, getExamPath, SESSIONS_PATH } from "@/server/office/paths";
import { renderSessionCard, type SessionSummary } from "@/server/office/sessions/sessionCard";
import { renderArchiveCard, renderForm, renderRestoreCard } from "@/server/office/ui/forms";
import {
  renderChoices,
  renderFileInput,
  renderInput,
  renderNameInput,
} from "@/server/office/ui/inputs";
import type { OfficePage } from "@/server/office/ui/layout";
import {
  type ButtonOptions,
  renderCallout,
  renderEmptyState,
  renderLinkButton,
  renderLinkCard,
  renderListSection,
  renderName,
} from "@/server/office/ui/widgets";
import { formatCount, formatMegabytes } from "@/server/office/wording";
import { MAX_PAPER_BYTES } from "@/server/print/examPaper";
import { type Html, html, type HtmlValue } from "@/server/web/html";

import type { Exam } from "./examStore";

const NEW_EXAM_BUTTON: ButtonOptions = {
  url: `${EXAMS_PATH}/new`,
  label: "Add exam",
  icon: mdiPlus,
  variant: "primary",
};

function renderMarkerFields({ paperCode, pageCount }: Exam): Html {
  return html`<span class="mono">${paperCode}</span> · ${formatCount(pageCount, "page")}`;
}

function renderPaperName({ sourcePdfName }: Exam): Html {
  return renderName(sourcePdfName ?? "Lined answer booklet");
}

function renderExamCard(exam: Exam): Html {
  return renderLinkCard(
    getExamPath(exam.id),
    html`<p class="caption tone-${exam.sourcePdfKey ? "accent" : "neutral"}">
        ${renderPaperName(exam)}
      </p>
      <h2>${renderName(exam.title)}</h2>
      <p class="accent">${renderMarkerFields(exam)}</p>`,
  );
}

export function renderExamsPage(exams: readonly Exam[]): OfficePage {
  const current = exams.filter(({ archivedAt }) => !archivedAt);
  return {
    tab: "Exams",
    title: "Exams",
    subtitle: "One exam can be sat by any number of classes.",
    actions: current.length > 0 && renderLinkButton(NEW_EXAM_BUTTON),
    content: [
      current.length > 0
        ? html`<ul class="card-grid">
            ${current.map(renderExamCard)}
          </ul>`
        : renderEmptyState(
            mdiFileDocument,
            "No exams yet",
            "Upload your own paper as a PDF, or use a lined answer booklet.",
            NEW_EXAM_BUTTON,
          ),
      renderListSection(
        "Archived",
        "card-grid",
        exams.filter(({ archivedAt }) => archivedAt).map(renderExamCard),
      ),
    ],
  };
}

export function renderPaperPreview(exam: Exam): Html {
  return html`<figure class="stack tight paper-preview">
    <img
      class="page-image"
      src="${getExamPath(exam.id)}/preview.png"
      alt="The first page, with a code in each bottom corner"
    />
    <figcaption class="hint">Page 1 as it will print</figcaption>
  </figure>`;
}

export function renderShrinkWarning({ shrunkPageNos: pageNos }: Exam): HtmlValue {
  const subject =
    pageNos.length === 1 ? `Page ${pageNos[0]} is` : `Pages ${formatPageRanges(pageNos)} are`;
  return (
    pageNos.length > 0 &&
    renderCallout(
      "flagged",
      `${subject} printed smaller to make room for the codes. If students must measure a diagram, upload the paper on A4 or Letter with 22 mm left blank at the top and the bottom.`,
    )
  );
}

export function renderExamPage(
  office: Office,
  exam: Exam,
  sessions: readonly SessionSummary[],
): OfficePage {
  const path = getExamPath(exam.id);
  const sessionCards = sessions.map((summary) => renderSessionCard(office, summary));
  return {
    tab: "Exams",
    title: exam.title,
    subtitle: renderMarkerFields(exam),
    backUrl: EXAMS_PATH,
    actions: [
      renderLinkButton({ url: `${path}/edit`, label: "Edit", icon: mdiPencilOutline }),
      renderLinkButton({ url: `${path}/print`, label: "Print master", icon: mdiPrinterOutline }),
      !exam.archivedAt &&
        renderLinkButton({
          url: `${SESSIONS_PATH}/new?examId=${exam.id}`,
          label: "Start session",
          icon: mdiPlus,
          variant: "primary",
        }),
    ],
    content: html`<div class="columns">
      <div class="stack">
        ${exam.archivedAt && renderRestoreCard(office, "exam", path)}
        <section class="card stack tight">
          <h2>${renderPaperName(exam)}</h2>
          <p class="muted">
            Sheaf adds two codes and the page number to the bottom of every page, clear of the
            content.
            ${exam.isFrozen ? "This exam has been printed or captured, so its code and number of pages are fixed." : "Once you print, the code and number of pages are fixed."}
          </p>
        </section>
        ${renderShrinkWarning(exam)}
        ${renderListSection("Sessions", "list", sessionCards) || renderCallout("accent", "No class is sitting this exam yet. Start a session to choose a class and print its booklets.")}
      </div>
      ${renderPaperPreview(exam)}
    </div>`,
  };
}

function createInitialForm(exam: Exam | null): FormState {
  return createFormState({
    pageCount: 8,
    ...exam,
    paperKind: exam?.sourcePdfKey === null ? "lined" : "pdf",
  });
}

export function renderExamForm(
  office: Office,
  exam: Exam | null,
  form = createInitialForm(exam),
): OfficePage {
  const backUrl = exam ? getExamPath(exam.id) : EXAMS_PATH;
  const frozenHint = exam?.isFrozen && "Fixed, because this exam has been printed or captured.";
  const readOnly = exam?.isFrozen && "readonly";
  const fields = [
    renderNameInput(form, {
      name: "title",
      label: "Title",
      hint: "Such as Mathematics, end of term.",
    }),
    renderChoices(form, {
      name: "paperKind",
      label: "Students write on",
      type: "radio",
      choices: [
        {
          value: "pdf",
          label: "Our own exam paper",
          hint: "Sheaf adds its codes to your pages.",
          detail: renderFileInput(form, {
            name: "file",
            label: exam?.sourcePdfName ? `Replace ${exam.sourcePdfName} (optional)` : "PDF file",
            hint: `A4 or Letter, up to ${MAX_PAGE_COUNT} pages and ${formatMegabytes(MAX_PAPER_BYTES)}.`,
            accept: ".pdf,application/pdf",
            maxBytes: MAX_PAPER_BYTES,
          }),
        },
        {
          value: "lined",
          label: "A lined answer booklet",
          hint: "Sheaf makes it. You hand out the questions separately.",
          detail: renderInput(form, {
            name: "pageCount",
            label: "Number of pages",
            hint: frozenHint,
            attributes: html`inputmode="numeric" ${readOnly}`,
          }),
        },
      ],
    }),
    renderInput(form, {
      name: "paperCode",
      label: exam ? "Paper code" : "Paper code (optional)",
      hint:
        frozenHint ||
        `6 letters and digits that tell this paper from your others, such as MTH7B2.${exam ? "" : " Leave it empty and Sheaf chooses one."}`,
      attributes: html`maxlength="6" spellcheck="false" ${readOnly}`,
    }),
  ];
  return {
    tab: "Exams",
    title: exam ? "Edit exam" : "Add an exam",
    backUrl,
    isNarrow: true,
    content: [
      renderForm(office, {
        fields,
        hasFile: true,
        submitLabel: exam ? "Save" : "Add exam",
        cancelUrl: backUrl,
      }),
      exam?.archivedAt === null && renderArchiveCard(office, "exam", backUrl),
    ],
  };
}
