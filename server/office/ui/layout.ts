import {
  mdiAccountGroup,
  mdiAccountGroupOutline,
  mdiBadgeAccount,
  mdiBadgeAccountOutline,
  mdiChevronLeft,
  mdiFileDocument,
  mdiFileDocumentOutline,
  mdiLogout,
  mdiSchool,
  mdiSchoolOutline,
  mdiTextBoxMultiple,
  mdiTextBoxMultipleOutline,
} from "@mdi/js";

import type { Office } from "@/server/office/office";
import {
  CLASSES_PATH,
  EXAMS_PATH,
  HOME_PATH,
  PEOPLE_PATH,
  SCHOOL_PATH,
  SIGN_OUT_PATH,
} from "@/server/office/paths";
import { renderDocument, renderLogo } from "@/server/web/document";
import { type Html, html, type HtmlValue } from "@/server/web/html";

import { renderAssetTags } from "./assets";
import { renderActionButton } from "./forms";
import { renderCallout, renderIcon, renderIconLink, renderName } from "./widgets";

const TABS = [
  {
    label: "Sessions",
    url: HOME_PATH,
    icon: mdiTextBoxMultipleOutline,
    activeIcon: mdiTextBoxMultiple,
  },
  {
    label: "Classes",
    url: CLASSES_PATH,
    icon: mdiAccountGroupOutline,
    activeIcon: mdiAccountGroup,
  },
  { label: "Exams", url: EXAMS_PATH, icon: mdiFileDocumentOutline, activeIcon: mdiFileDocument },
  { label: "People", url: PEOPLE_PATH, icon: mdiBadgeAccountOutline, activeIcon: mdiBadgeAccount },
  { label: "School", url: SCHOOL_PATH, icon: mdiSchoolOutline, activeIcon: mdiSchool },
] as const;

export interface OfficePage {
  tab: (typeof TABS)[number]["label"];
  title: string;
  subtitle?: HtmlValue;
  /** Makes this a detail page, with a back button and a smaller title. */
  backUrl?: string;
  actions?: HtmlValue;
  /** For a page that is a single form. */
  isNarrow?: boolean;
  content: HtmlValue;
}

export function renderSignOutButton(office: Office): Html {
  return renderActionButton(office, { url: SIGN_OUT_PATH, label: "Sign out", icon: mdiLogout });
}

function renderSidebar(office: Office, currentTab: OfficePage["tab"]): Html {
  const tabs = TABS.map(({ label, url, icon, activeIcon }) =>
    label === currentTab
      ? html`<a href="${url}" aria-current="true">${renderIcon(activeIcon)}${label}</a>`
      : html`<a href="${url}">${renderIcon(icon)}${label}</a>`,
  );
  return html`<header class="sidebar">
    <div class="sidebar-content">
      <div class="brand">
        ${renderLogo(44)}
        <p>
          <strong>Sheaf</strong> <span class="muted small">${renderName(office.schoolName)}</span>
        </p>
      </div>
      <nav class="tabs" aria-label="Office">${tabs}</nav>
      <div class="account">
        <p>
          <strong>${renderName(office.displayName)}</strong> <span class="hint">Administrator</span>
        </p>
        ${renderSignOutButton(office)}
      </div>
    </div>
  </header>`;
}

export function renderOfficePage(office: Office, page: OfficePage, notice?: string): Html {
  const { tab, title, subtitle, backUrl, actions, isNarrow, content } = page;
  return renderDocument({
    title,
    head: renderAssetTags(),
    body: html`<a class="button primary skip-link" href="#content">Skip to content</a>
      <div class="shell">
        ${renderSidebar(office, tab)}
        <main id="content" class="${isNarrow && "narrow"} content">
          <div class="${backUrl && "detail"} page-header">
            ${backUrl && renderIconLink(backUrl, "Back", mdiChevronLeft)}
            <div class="page-title">
              <h1>${renderName(title)}</h1>
              ${subtitle && html`<p>${subtitle}</p>`}
            </div>
            ${actions && html`<div class="row page-actions">${actions}</div>`}
          </div>
          ${notice && renderCallout("complete", notice)} ${content}
        </main>
      </div>`,
  });
}
