const TONE_STYLES = ["accent", "complete", "flagged", "absent", "failed"]
  .map(
    (role) =>
      `.tone-${role} { --tone: var(--${role}); --tone-text: var(--${role}-text); --tone-tint: var(--${role}-tint); }`,
  )
  .join("\n");

export const WIDGET_STYLES = `
${TONE_STYLES}
.tone-neutral { --tone: var(--muted); --tone-text: var(--muted); --tone-tint: var(--control); }
.toned, .hint.toned { color: var(--tone-text); }

.button.square { width: 48px; padding: 0; flex: none; }
.button.danger { background: var(--failed-tint); color: var(--failed-text); }
.action-form { display: grid; }
[aria-busy] button.button { opacity: 0.7; cursor: progress; }

.chip {
  display: inline-block; padding: 4px 12px; border-radius: 999px; white-space: nowrap;
  background: var(--tone-tint); color: var(--tone-text); font-size: 0.8125rem; font-weight: 600;
}
.caption { color: var(--muted); font-size: 0.875rem; }
.caption::before {
  content: ""; display: inline-block; width: 9px; height: 9px; margin-right: 7px;
  border-radius: 50%; background: var(--tone);
}
.callout { display: flex; gap: 12px; padding: 14px 16px; border-radius: 12px; background: var(--tone-tint); }
.callout > .icon { color: var(--tone-text); }
.callout a { color: inherit; font-weight: 600; }

.link-card { display: flex; align-items: center; gap: 16px; height: 100%; color: inherit; text-decoration: none; }
.link-card > .icon, .list-row > .icon { color: var(--muted); }
.link-card:hover, a.list-row:hover { box-shadow: inset 0 0 0 2px var(--rule); }
.link-card:active, a.list-row:active { opacity: 0.7; }
.list { display: grid; grid-template-columns: minmax(0, 1fr); gap: 8px; }
.list-row {
  display: flex; align-items: center; gap: 14px; min-height: 56px; padding: 10px 18px;
  border-radius: 12px; background: var(--card); color: inherit; text-decoration: none;
}
.list-row strong { font-weight: 600; }
.roster { columns: 20rem; column-gap: 8px; }
.roster li { padding-bottom: 8px; break-inside: avoid; }
.card .list-row { padding: 10px 12px; background: var(--page); }

.ring { position: relative; display: grid; place-items: center; flex: none; width: 76px; height: 76px; color: var(--tone-text); font-weight: 700; }
.ring.large { width: 120px; height: 120px; font-size: 1.625rem; }
.ring svg { position: absolute; inset: 0; transform: rotate(-90deg); fill: none; stroke-width: 11; }
.ring-track { stroke: var(--control); }
.ring-value { stroke: var(--tone); stroke-linecap: round; }
.summary { display: flex; align-items: center; gap: 32px; padding: 24px 28px; }
.statistics { flex: 1; display: grid; grid-template-columns: repeat(auto-fit, minmax(7rem, 1fr)); gap: 12px 20px; }
.statistics strong { display: block; font-size: 1.75rem; line-height: 1.2; }
.statistics span { color: var(--muted); }

.segments { display: inline-flex; gap: 4px; padding: 4px; border-radius: 12px; background: var(--card); }
.segments a {
  display: grid; place-items: center; flex: 1 1 auto; min-height: 44px; padding: 0 20px; border-radius: 9px;
  color: var(--foreground); font-weight: 600; text-align: center; text-decoration: none;
}
.segments a:hover { background: var(--control); }
.segments a[aria-current] { background: var(--accent-tint); color: var(--accent-text); }

.empty-state { display: grid; justify-items: center; gap: 10px; max-width: 30rem; margin: 0 auto; padding: 48px 20px; text-align: center; }
.empty-state > .icon { width: 96px; height: 96px; color: var(--accent); }
.empty-state h1, .empty-state h2 { font-size: 1.5rem; }
.empty-state .button { margin-top: 10px; }
.error-page { padding-top: 18vh; }

.dialog { width: min(24rem, 100% - 32px); padding: 28px 20px 20px; border: 0; color: inherit; text-align: center; }
.dialog:popover-open { display: grid; gap: 12px; }
.dialog > .icon { justify-self: center; width: 64px; height: 64px; color: var(--accent); }
.dialog::backdrop { background: var(--on-fill); opacity: 0.7; }

.step-number {
  display: grid; place-items: center; flex: none; width: 40px; height: 40px;
  border-radius: 12px; background: var(--tone-tint); color: var(--tone-text); font-weight: 700;
}
.step { flex-wrap: wrap; padding-block: 16px; }

.table-scroll { position: relative; overflow-x: auto; border-radius: 12px; background: var(--card); }
table { width: 100%; border-collapse: collapse; }
th, td { padding: 12px 16px; text-align: start; }
thead th { color: var(--muted); font-size: 0.8125rem; font-weight: 500; white-space: nowrap; }
tbody th { font-weight: 600; }
td .wrap { overflow-wrap: normal; }
td:first-child .hint { white-space: nowrap; }
tbody tr { border-top: 2px solid var(--page); }

@media (max-width: 40rem) {
  .summary { gap: 20px; padding: 20px; }
  .ring.large { width: 96px; height: 96px; font-size: 1.25rem; }
  .statistics { grid-template-columns: 1fr; gap: 2px; }
  .statistics strong { display: inline; font-size: 1rem; }
  .segments { display: flex; width: 100%; }
  .segments a { padding: 0 8px; }
  th, td { padding: 10px; }
}
`;
