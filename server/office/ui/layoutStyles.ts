export const LAYOUT_STYLES = `
h1, h2, h3, p, li, dd, label, .wrap { overflow-wrap: anywhere; }
h2 { font-size: 1.25rem; font-weight: 700; line-height: 1.25; }
ul, ol, dl, dd, figure { margin: 0; padding: 0; list-style: none; }
.icon { width: 24px; height: 24px; flex: none; fill: currentColor; }
.visually-hidden, .skip-link:not(:focus) {
  position: absolute; width: 1px; height: 1px; min-height: 0; padding: 0;
  overflow: hidden; clip-path: inset(50%); white-space: nowrap;
}
.skip-link { position: absolute; z-index: 3; top: 8px; left: 8px; }

.shell { display: grid; grid-template-columns: 15rem minmax(0, 1fr); min-height: 100vh; }
.sidebar { border-right: 2px solid var(--rule); }
.sidebar-content {
  position: sticky; top: 0; height: 100vh; overflow-y: auto; padding: 32px 16px 20px;
  display: flex; flex-direction: column; gap: 24px;
}
.brand { display: flex; align-items: center; gap: 10px; padding: 0 8px; }
.brand svg { flex: none; }
.brand strong { display: block; font-size: 1.5rem; line-height: 1.15; }
.tabs { display: grid; gap: 4px; }
.tabs a {
  display: flex; align-items: center; gap: 14px; min-height: 48px; padding: 0 14px;
  border-radius: 12px; color: var(--muted); font-weight: 500; text-decoration: none;
}
.tabs a:hover { background: var(--card); color: var(--foreground); }
.tabs a[aria-current] { background: var(--card); color: var(--accent-text); font-weight: 600; }
.account { display: grid; gap: 10px; margin-top: auto; }
.account p { padding: 0 8px; }

.content { display: flex; flex-direction: column; gap: 20px; width: 100%; max-width: 76rem; margin: 0 auto; padding: 32px 36px 56px; }
.content.narrow { max-width: 46rem; }
.page-header { display: flex; flex-wrap: wrap; align-items: center; gap: 16px; margin-bottom: 4px; }
.page-title { flex: 1 1 14rem; min-width: 0; }
.page-title p { margin-top: 6px; font-size: 1.125rem; }
.page-header.detail h1 { font-size: 2rem; font-weight: 700; }
.page-header.detail p { margin-top: 2px; font-size: 1rem; color: var(--muted); }

.stack { display: flex; flex-direction: column; gap: 16px; min-width: 0; }
.stack.tight { gap: 6px; }
.row { display: flex; flex-wrap: wrap; align-items: center; gap: 10px; }
.row.spread { justify-content: space-between; }
.grow { flex: 1 1 0; min-width: 0; }
.fill { flex: 1 1 14rem; min-width: 0; }
.small { font-size: 0.875rem; }
.aside { margin-top: 16px; }
.columns { display: grid; grid-template-columns: minmax(0, 1fr) 21rem; gap: 20px; align-items: start; }
.card-grid { display: grid; grid-template-columns: repeat(auto-fill, minmax(min(19rem, 100%), 1fr)); gap: 14px; }

@media (max-width: 68rem) { .columns { grid-template-columns: minmax(0, 1fr); } }
@media (max-width: 52rem) {
  html { scroll-padding-bottom: 80px; }
  h1 { font-size: 2.625rem; }
  .shell { display: block; }
  .sidebar {
    position: fixed; z-index: 2; inset: auto 0 0; background: var(--page);
    border-right: 0; border-top: 2px solid var(--rule);
  }
  .sidebar-content { height: auto; padding: 4px 4px max(4px, env(safe-area-inset-bottom)); }
  .brand, .account { display: none; }
  .tabs { grid-auto-flow: column; grid-auto-columns: 1fr; gap: 0; }
  .tabs a { flex-direction: column; justify-content: center; gap: 2px; min-height: 56px; padding: 0; font-size: 0.75rem; }
  .tabs a[aria-current] { background: none; }
  .content { padding: 24px 16px 96px; }
  .page-header.detail h1 { font-size: 1.5rem; }
  .page-actions { width: 100%; }
  .page-actions > .button { flex: 1 1 auto; padding-inline: 12px; }
}
`;
