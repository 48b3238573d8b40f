import { mdiArchiveOutline, mdiRestore } from "@mdi/js";

import { renderCsrfField } from "@/server/office/http/csrf";
import type { Office } from "@/server/office/office";
import { type Html, html, type HtmlValue } from "@/server/web/html";

import { type ButtonOptions, renderIcon, renderLinkButton } from "./widgets";

interface FormOptions {
  /** By default, the form posts to the address of its page. */
  url?: string;
  fields: HtmlValue;
  submitLabel: string;
  submitIcon?: string;
  isSecondary?: boolean;
  cancelUrl?: string;
  hasFile?: boolean;
}

export function renderForm(office: Office, options: FormOptions): Html {
  const { url, fields, submitLabel, submitIcon, isSecondary, cancelUrl, hasFile } = options;
  return html`<form
    class="stack form"
    method="post"
    ${url && html`action="${url}"`}
    ${hasFile && html`enctype="multipart/form-data"`}
  >
    ${renderCsrfField(office.csrfToken)} ${fields}
    <div class="row form-buttons">
      <button class="${!isSecondary && "primary"} button">
        ${submitIcon && renderIcon(submitIcon)}${submitLabel}
      </button>
      ${cancelUrl && renderLinkButton({ url: cancelUrl, label: "Cancel" })}
    </div>
  </form>`;
}

export function renderActionButton(
  office: Office,
  { url, label, icon, variant }: ButtonOptions,
): Html {
  return html`<form class="action-form" method="post" action="${url}">
    ${renderCsrfField(office.csrfToken)}
    <button class="${variant} button">${icon && renderIcon(icon)}${label}</button>
  </form>`;
}

/** A button beside an explanation of what it does. */
export function renderActionCard(
  office: Office,
  title: string,
  explanation: string,
  button: ButtonOptions,
): Html {
  return html`<section class="card row">
    <div class="fill">
      <h2>${title}</h2>
      <p class="muted">${explanation}</p>
    </div>
    ${renderActionButton(office, button)}
  </section>`;
}

type ArchivableNoun = "class" | "exam" | "session";

export function renderArchiveCard(office: Office, noun: ArchivableNoun, path: string): Html {
  const effect = noun === "session" ? "It leaves" : "Its sessions leave";
  return renderActionCard(
    office,
    `Archive this ${noun}`,
    `${effect} the teachers’ phones. Every page is kept, and you can restore it at any time.`,
    { url: `${path}/archive`, label: "Archive", icon: mdiArchiveOutline },
  );
}

export function renderRestoreCard(office: Office, noun: ArchivableNoun, path: string): Html {
  return renderActionCard(
    office,
    `This ${noun} is archived`,
    "Teachers cannot see it or send pages to it until you restore it.",
    { url: `${path}/restore`, label: `Restore ${noun}`, icon: mdiRestore, variant: "primary" },
  );
}
