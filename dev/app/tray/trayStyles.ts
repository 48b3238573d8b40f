import { PALETTES } from "@/theme/palette";

function declareColors(palette: Record<string, string>): string {
  return Object.entries(palette)
    .map(([role, color]) => `--${role}: ${color};`)
    .join(" ");
}

// A string and not a .css file: Metro would add a stylesheet to the app's frame as well.
export const TRAY_STYLES = `
:root { ${declareColors(PALETTES.light)} }
@media (prefers-color-scheme: dark) { :root { ${declareColors(PALETTES.dark)} } }
#root { box-sizing: border-box; flex-wrap: wrap; align-items: safe center; justify-content: center; gap: 40px; padding: 16px;
  overflow: auto; background: var(--page); color: var(--foreground); font: 15px/1.45 Tray, sans-serif; }
aside * { margin: 0; border: 0; font-size: inherit; }
iframe { box-sizing: content-box; width: 390px; height: min(844px, 100vh - 52px);
  border: 10px solid var(--rule); border-radius: 40px; }
aside { display: grid; gap: 12px; width: 520px; }
section { display: grid; gap: 8px; padding: 16px 20px; border-radius: 12px; background: var(--card); }
h1, h2, strong, button, label { font-family: TraySemiBold, sans-serif; font-weight: 400; color: var(--foreground); }
aside h1 { font-size: 36px; }
aside h2 { font-size: 18px; }
p, dt { color: var(--muted); }
p[role="alert"] { color: var(--failed-text); }
a { color: var(--accent-text); text-decoration: underline; }
dl { display: grid; grid-template-columns: auto 1fr; gap: 4px 16px; }
dd, code { user-select: all; }
aside code { margin-right: 8px; font-size: 22px; color: var(--accent-text); }
.tray-camera { display: grid; grid-template-columns: 200px 1fr; gap: 16px; align-items: end; }
.tray-camera canvas { width: 100%; border-radius: 8px; }
.tray-buttons { display: grid; grid-template-columns: 1fr 1fr; gap: 6px; margin-top: 8px; }
.tray-buttons > * { position: relative; padding: 8px; border-radius: 8px; background: var(--control); text-align: center; cursor: pointer; }
.tray-buttons > :disabled { opacity: 0.5; cursor: default; }
.tray-buttons > :has(:focus-visible) { outline: auto; }
.tray-buttons > [aria-pressed="true"] { background: var(--accent-tint); color: var(--accent-text); }
.tray-buttons > .tray-primary { background: var(--accent); color: var(--on-fill); }
.tray-buttons input { position: absolute; width: 1px; opacity: 0; }
`;
