import { createHash } from "node:crypto";

import { PALETTES } from "@/theme/palette";

import { FONTS } from "./fonts";

function declareColors(palette: Record<string, string>): string {
  return Object.entries(palette)
    .map(([role, color]) => `--${role}: ${color};`)
    .join(" ");
}

const FONT_FACES = FONTS.map(
  ({ family, weight, fileName }) => `@font-face {
  font-family: "${family}"; font-weight: ${weight}; font-display: swap;
  src: url("/assets/fonts/${fileName}") format("truetype");
}`,
).join("\n");

/** Base styles of the sign-in page and the office. Each palette role is a CSS variable. */
export const STYLESHEET = `${FONT_FACES}
:root { color-scheme: light dark; ${declareColors(PALETTES.light)} }
@media (prefers-color-scheme: dark) { :root { ${declareColors(PALETTES.dark)} } }

*, *::before, *::after { box-sizing: border-box; }
body {
  margin: 0; background: var(--page); color: var(--foreground);
  font: 400 1rem/1.45 "Google Sans Flex", system-ui, sans-serif;
  -webkit-text-size-adjust: 100%;
}
h1, h2, h3, p { margin: 0; }
h1 { font-size: 3rem; font-weight: 600; line-height: 1.1; letter-spacing: -0.02em; }
a { color: var(--accent-text); }
:focus-visible { outline: 3px solid var(--accent-text); outline-offset: 2px; }

.muted { color: var(--muted); }
.accent { color: var(--accent-text); }
.mono { font-family: "JetBrains Mono", ui-monospace, monospace; font-weight: 500; }
.card { background: var(--card); border-radius: 12px; padding: 20px; }
.logo { fill: var(--accent); }

.button {
  display: inline-flex; align-items: center; justify-content: center; gap: 8px;
  min-height: 48px; padding: 8px 20px; border: 0; border-radius: 12px;
  background: var(--control); color: var(--foreground);
  font: inherit; font-weight: 600; text-decoration: none; cursor: pointer;
}
.button:hover { filter: brightness(1.06); }
.button:active { opacity: 0.7; }
.button.primary { background: var(--accent); color: var(--on-fill); }
.button.text { background: none; color: var(--accent-text); }

.field { display: grid; gap: 6px; text-align: start; font-weight: 500; }
.input {
  width: 100%; min-height: 48px; padding: 8px 14px;
  border: 2px solid var(--rule); border-radius: 12px;
  background: var(--card); color: var(--foreground); font: inherit; font-weight: 400;
}
.input:focus { border-color: var(--accent-text); outline: none; }
.input[aria-invalid="true"] { border-color: var(--failed-text); }
.alert {
  padding: 14px 16px; border-radius: 12px; font-weight: 600;
  background: var(--failed); color: var(--on-failed);
}

.sign-in {
  display: grid; grid-template-columns: minmax(0, 1fr); gap: 16px; max-width: 26rem;
  margin: 0 auto; padding: clamp(20px, 9vh, 120px) 20px 32px; text-align: center;
}
.sign-in .logo { justify-self: center; }
.sign-in h1 { font-size: 1.75rem; font-weight: 400; line-height: 1.2; letter-spacing: 0; }
.sign-in h1 strong { display: block; color: var(--accent-text); font-weight: 700; }
.sign-in p { overflow-wrap: anywhere; }
.sign-in p strong { color: var(--foreground); font-weight: 600; }
.sign-in form { display: grid; gap: 12px; }
.sign-in form[aria-busy] .button { opacity: 0.6; cursor: progress; }
.sign-in .input, .sign-in .primary { min-height: 56px; font-size: 1.125rem; }
.sign-in .code-input {
  font: 500 1.75rem "JetBrains Mono", ui-monospace, monospace;
  letter-spacing: 0.3em; text-align: center;
}
`;

const contentHash = createHash("sha256").update(STYLESHEET).digest("hex").slice(0, 12);

export const STYLESHEET_PATH = "/assets/sheaf.css";
/** Changes with the content, so that browsers can cache it indefinitely. */
export const STYLESHEET_URL = `${STYLESHEET_PATH}?v=${contentHash}`;
