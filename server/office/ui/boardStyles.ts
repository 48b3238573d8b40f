export const BOARD_STYLES = `
.board th, .board td { padding: 4px 2px; }
.board thead th { padding-block: 12px 8px; }
.board .student-column { position: sticky; z-index: 1; left: 0; min-width: 10rem; padding-inline: 16px 8px; background: var(--card); }
.board .status-column { padding-inline: 12px 16px; text-align: end; }
.board .page-column { width: 40px; text-align: center; }
.board-student { display: flex; align-items: center; gap: 12px; min-height: 40px; color: inherit; line-height: 1.2; text-decoration: none; }
.board-student:hover bdi { text-decoration: underline; }
.cell {
  display: grid; place-items: center; width: 36px; height: 36px; border-radius: 8px;
  background: var(--tone); color: var(--on-fill); font-size: 0.8125rem; font-weight: 700; text-decoration: none;
}
.cell .icon { width: 18px; height: 18px; }
a.cell:hover { filter: brightness(1.15); }
.cell.outlined { border: 2px dashed var(--tone); background: none; color: var(--tone-text); }
.cell.outlined.tone-neutral { opacity: 0.45; }
.cell.tone-absent { background: var(--tone-tint); color: var(--tone-text); }
.legend { gap: 6px 16px; color: var(--muted); font-size: 0.875rem; }
.legend li { display: flex; align-items: center; gap: 6px; }
.legend .cell { width: 24px; height: 24px; border-radius: 6px; font-size: 0.6875rem; }
.legend .icon { width: 14px; height: 14px; }

/* Each student's pages wrap under their name, so that a whole script is in view. */
@media (max-width: 40rem) {
  .board tr { display: grid; grid-template-columns: repeat(12, minmax(0, 1fr)); gap: 2px; padding: 2px 8px 10px; }
  .board th, .board td, .board thead th, .board .page-column { width: auto; padding: 0; }
  .board .student-column { position: static; grid-area: 1 / 1 / 2 / 9; min-width: 0; padding: 0; }
  .board .status-column { grid-area: 1 / 9 / 2 / 13; align-self: center; padding: 0; }
  .board thead tr { padding-top: 10px; }
  .board .cell { width: 100%; height: 32px; border-radius: 6px; }
}

.page-grid { display: grid; grid-template-columns: repeat(auto-fill, minmax(min(9rem, 28%), 1fr)); gap: 16px 12px; }
.page-tile { display: grid; align-content: start; gap: 4px; color: inherit; text-decoration: none; }
.page-tile img, .page-placeholder { width: 100%; aspect-ratio: 210 / 297; border-radius: 12px; }
.page-tile img { border: 2px solid var(--rule); background: white; object-fit: contain; }
.page-tile.tone-flagged img { border: 4px solid var(--flagged); }
a.page-tile:hover img { border-color: var(--accent); }
.page-placeholder { display: grid; place-items: center; border: 2px dashed var(--muted); color: var(--muted); font-size: 1.75rem; }
.page-image { display: block; width: 100%; height: auto; aspect-ratio: auto 210 / 297; border: 2px solid var(--rule); border-radius: 12px; background: white; }
.paper-preview { max-width: 21rem; }
.version-thumbnail { flex: none; width: 44px; height: 62px; border-radius: 6px; border: 1px solid var(--rule); background: white; object-fit: contain; }
.list-row[aria-current] { box-shadow: inset 0 0 0 2px var(--accent); }
`;
