import { mdiMagnify, mdiPlus, mdiTextBoxMultiple } from "@mdi/js";

import { getGreeting } from "@/server/office/dates";
import type { Office } from "@/server/office/office";
import { HOME_PATH, SESSIONS_PATH } from "@/server/office/paths";
import type { ScriptTotals } from "@/server/office/scripts/script";
import type { OfficePage } from "@/server/office/ui/layout";
import {
  renderEmptyState,
  renderIcon,
  renderLinkButton,
  renderName,
  renderProgressRing,
  renderSegments,
  renderStatistics,
} from "@/server/office/ui/widgets";
import { pluralise } from "@/server/office/wording";
import { type Html, html, type HtmlValue } from "@/server/web/html";

import { renderSessionCard, type SessionSummary } from "./sessionCard";
import {
  SESSION_STATES,
  type SessionFilter,
  SESSIONS_PER_PAGE,
  type SessionState,
} from "./sessionQueries";
import { renderSetupSteps, type SetupStep } from "./setupSteps";

export interface HomeView {
  filter: SessionFilter;
  counts: Record<SessionState, number>;
  summaries: readonly SessionSummary[];
  setupSteps: readonly SetupStep[];
}

const STATE_TEXT: Record<SessionState, { label: string; emptyAdvice: string }> = {
  open: { label: "Open", emptyAdvice: "Start a session when a class is about to sit an exam." },
  closed: { label: "Closed", emptyAdvice: "Close a session once all its scripts are in." },
  archived: {
    label: "Archived",
    emptyAdvice: "Archived sessions keep their pages, and can be restored.",
  },
};

function getListUrl({ state, search, page }: SessionFilter): string {
  return `${HOME_PATH}?${new URLSearchParams({ state, search, page: String(page) })}`;
}

function renderOverallProgress(summaries: readonly SessionSummary[]): Html {
  const sumTotals = (key: keyof ScriptTotals) =>
    summaries.reduce((sum, { totals }) => sum + totals[key], 0);
  return html`<section class="card summary" aria-label="Progress of the sessions below">
    ${renderProgressRing(sumTotals("doneCount"), sumTotals("studentCount"), "large")}
    ${renderStatistics([
      {
        value: `${sumTotals("doneCount")} of ${sumTotals("studentCount")}`,
        label: "students done",
      },
      {
        value: sumTotals("receivedCount"),
        label: `${pluralise(sumTotals("receivedCount"), "page")} received`,
        tone: "complete",
      },
      {
        value: sumTotals("toCheckCount"),
        label: "to check",
        tone: sumTotals("toCheckCount") > 0 && "flagged",
      },
    ])}
  </section>`;
}

function renderFilters({ filter, counts }: HomeView): Html {
  const segments = SESSION_STATES.map((state) => ({
    url: getListUrl({ ...filter, state, page: 1 }),
    label: `${STATE_TEXT[state].label} ${counts[state]}`,
    isCurrent: state === filter.state,
  }));
  return html`<div class="row spread">
    ${renderSegments("Session state", segments)}
    <form class="search" role="search" action="${HOME_PATH}">
      <input type="hidden" name="state" value="${filter.state}" />
      <input
        class="input"
        type="search"
        name="search"
        value="${filter.search}"
        aria-label="Class, exam or code"
        placeholder="Class, exam or code"
      />
      <button class="button square" aria-label="Search">${renderIcon(mdiMagnify)}</button>
    </form>
  </div>`;
}

function renderPagination({ filter, counts }: HomeView): HtmlValue {
  const pageCount = Math.ceil(counts[filter.state] / SESSIONS_PER_PAGE);
  const renderLink = (page: number, label: string) =>
    renderLinkButton({ url: getListUrl({ ...filter, page }), label });
  return (
    pageCount > 1 &&
    html`<nav class="row" aria-label="Pages of sessions">
      <p class="fill muted">Page ${filter.page} of ${pageCount}. The totals are for this page.</p>
      ${filter.page > 1 && renderLink(filter.page - 1, "Previous")}
      ${filter.page < pageCount && renderLink(filter.page + 1, "Next")}
    </nav>`
  );
}

function renderSessionList(office: Office, view: HomeView): HtmlValue {
  const { filter, summaries } = view;
  if (summaries.length === 0) {
    const advice = filter.search
      ? `None matches “${filter.search}”.`
      : STATE_TEXT[filter.state].emptyAdvice;
    return [
      renderFilters(view),
      renderEmptyState(mdiTextBoxMultiple, `No ${filter.state} sessions`, advice),
    ];
  }
  return [
    renderOverallProgress(summaries),
    renderFilters(view),
    renderPagination(view),
    html`<ul class="card-grid">
      ${summaries.map((summary) => renderSessionCard(office, summary))}
    </ul>`,
  ];
}

export function renderHomePage(office: Office, view: HomeView): OfficePage {
  const hasSessions =
    view.filter.search !== "" || Object.values(view.counts).some((count) => count > 0);
  return {
    tab: "Sessions",
    title: "Sessions",
    subtitle: html`${getGreeting(office.timeZone)},
      <strong class="accent">${renderName(office.displayName)}</strong>`,
    actions:
      hasSessions &&
      renderLinkButton({
        url: `${SESSIONS_PATH}/new`,
        label: "Start session",
        icon: mdiPlus,
        variant: "primary",
      }),
    content: [
      view.setupSteps.length > 0 && renderSetupSteps(view.setupSteps),
      hasSessions && renderSessionList(office, view),
    ],
  };
}
