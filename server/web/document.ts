import type { FastifyReply } from "fastify";

import { MARK_PATHS, MARK_VIEW_BOX_SIZE } from "@/theme/mark";
import { PALETTES } from "@/theme/palette";

import { type Html, html, type HtmlValue } from "./html";
import { STYLESHEET_URL } from "./stylesheet";

export const ICON_PATH = "/assets/icon.svg";

/** Also valid as a standalone file. In a page, the stylesheet overrides the fill. */
export function renderLogo(size: number): Html {
  return html`<svg
    xmlns="http://www.w3.org/2000/svg"
    class="logo"
    width="${size}"
    height="${size}"
    viewBox="0 0 ${MARK_VIEW_BOX_SIZE} ${MARK_VIEW_BOX_SIZE}"
    fill="${PALETTES.light.accent}"
    fill-rule="evenodd"
    role="img"
    aria-label="Sheaf"
  >
    ${MARK_PATHS.map(({ d, opacity }) => html`<path d="${d}" opacity="${opacity}" />`)}
  </svg>`;
}

export interface DocumentContent {
  title: string;
  /** Additional elements of `<head>`. */
  head?: HtmlValue;
  body: HtmlValue;
}

export function renderDocument({ title, head, body }: DocumentContent): Html {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Sheaf</title>
        <link rel="icon" href="${ICON_PATH}" type="image/svg+xml" />
        <link rel="stylesheet" href="${STYLESHEET_URL}" />
        ${head}
      </head>
      <body>
        ${body}
      </body>
    </html>`;
}

export function sendHtml(reply: FastifyReply, document: Html, statusCode = 200): FastifyReply {
  return reply.code(statusCode).type("text/html; charset=utf-8").send(document.toString());
}
