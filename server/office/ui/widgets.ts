import { mdiAlert, mdiAlertCircle, mdiCheckCircle, mdiChevronRight, mdiInformation } from "@mdi/js";

import { type Html, html, type HtmlValue } from "@/server/web/html";

export type Tone = "neutral" | "accent" | "complete" | "flagged" | "absent" | "failed";

export interface ButtonOptions {
  url: string;
  label: string;
  /** SVG path data. */
  icon?: string;
  variant?: "primary" | "danger";
}

export interface Statistic {
  value: string | number;
  label: string;
  tone?: Tone | false;
}

const CALLOUT_ICONS: Partial<Record<Tone, string>> = {
  complete: mdiCheckCircle,
  flagged: mdiAlert,
  failed: mdiAlertCircle,
};

export function renderIcon(pathData: string): Html {
  return html`<svg class="icon" viewBox="0 0 24 24" aria-hidden="true">
    <path d="${pathData}" />
  </svg>`;
}

/** Isolates a user's text, so that a right-to-left name does not reorder the text around it. */
export function renderName(name: string): Html {
  return html`<bdi class="wrap">${name}</bdi>`;
}

export function renderLinkButton({ url, label, icon, variant }: ButtonOptions): Html {
  return html`<a class="${variant} button" href="${url}">${icon && renderIcon(icon)}${label}</a>`;
}

export function renderIconLink(url: string, label: string, icon: string): Html {
  return html`<a class="button square" href="${url}" aria-label="${label}" title="${label}"
    >${renderIcon(icon)}</a
  >`;
}

export function renderChip(tone: Tone, label: string): Html {
  return html`<span class="chip tone-${tone}">${label}</span>`;
}

export function renderCallout(tone: Tone, content: HtmlValue): Html {
  return html`<div class="callout tone-${tone}" role="${tone === "failed" ? "alert" : "status"}">
    ${renderIcon(CALLOUT_ICONS[tone] ?? mdiInformation)}
    <div class="wrap grow">${content}</div>
  </div>`;
}

export function renderProgressRing(doneCount: number, totalCount: number, size?: "large"): Html {
  // Rounding down reserves 100% for finished work.
  const percent = totalCount === 0 ? 0 : Math.floor((100 * doneCount) / totalCount);
  const tone = percent === 100 ? "complete" : "accent";
  return html`<div
    class="${size} tone-${tone} ring"
    role="img"
    aria-label="${doneCount} of ${totalCount} done"
  >
    <svg viewBox="0 0 100 100">
      <circle class="ring-track" cx="50" cy="50" r="44" />
      ${percent > 0 && html`<circle class="ring-value" cx="50" cy="50" r="44" pathLength="100" stroke-dasharray="${percent} 100" />`}
    </svg>
    ${percent}%
  </div>`;
}

export function renderStatistics(statistics: readonly Statistic[]): Html {
  return html`<ul class="statistics">
    ${statistics.map(
      ({ value, label, tone }) =>
        html`<li>
          <strong class="${tone && `toned tone-${tone}`}">${value.toLocaleString("en-GB")}</strong>
          <span>${label}</span>
        </li>`,
    )}
  </ul>`;
}

export function renderSegments(
  label: string,
  segments: readonly { url: string; label: string; isCurrent: boolean }[],
): Html {
  return html`<nav class="segments" aria-label="${label}">
    ${segments.map(
      (segment, index) =>
        html`<a
          id="segment-${index}"
          href="${segment.url}"
          ${segment.isCurrent && html`aria-current="true"`}
          >${segment.label}</a
        >`,
    )}
  </nav>`;
}

export function renderEmptyState(
  icon: string,
  title: string,
  advice: string,
  button?: ButtonOptions,
): Html {
  return html`<section class="empty-state">
    ${renderIcon(icon)}
    <h2>${title}</h2>
    <p class="muted">${advice}</p>
    ${button && renderLinkButton({ ...button, variant: "primary" })}
  </section>`;
}

export function renderLinkCard(
  url: string,
  content: Html,
  trailing = renderIcon(mdiChevronRight),
): Html {
  return html`<li>
    <a class="card link-card" href="${url}"
      ><div class="grow">${content}</div>
      ${trailing}</a
    >
  </li>`;
}

export function renderLinkRow(url: string, content: Html): Html {
  return html`<li>
    <a class="list-row" href="${url}">${content}${renderIcon(mdiChevronRight)}</a>
  </li>`;
}

/** Renders nothing if `items` is empty. */
export function renderListSection(
  title: string,
  layout: "list" | "card-grid" | "page-grid",
  items: readonly Html[],
): HtmlValue {
  return (
    items.length > 0 &&
    html`<section class="stack">
      <h2>${title} <span class="accent">${items.length}</span></h2>
      <ul class="${layout}">
        ${items}
      </ul>
    </section>`
  );
}

export function renderTable(
  label: string,
  headings: readonly string[],
  rows: readonly HtmlValue[][],
): Html {
  return html`<div class="table-scroll" role="region" aria-label="${label}" tabindex="0">
    <table>
      <thead>
        <tr>
          ${headings.map((heading) => html`<th scope="col">${heading}</th>`)}
        </tr>
      </thead>
      <tbody>
        ${rows.map(
          (cells) =>
            html`<tr>
              ${cells.map((cell) => html`<td>${cell}</td>`)}
            </tr>`,
        )}
      </tbody>
    </table>
  </div>`;
}
