import type { FastifyReply } from "fastify";

import { type Html, html, type HtmlValue } from "./html";
import { STYLESHEET_URL } from "./stylesheet";

export const ICON_PATH = "/assets/icon.svg";
export const LOGO_PATH_DATA =
  "M12 2.5 21 9.5 12 16.5 3 9.5ZM4.7 13.2 12 18.9 19.3 13.2 21 14.5 12 21.5 3 14.5Z";

export function renderLogo(size: number): Html {
  return html`<svg
    class="logo"
    width="${size}"
    height="${size}"
    viewBox="0 0 24 24"
    role="img"
    aria-label="Sheaf"
  >
    <path d="${LOGO_PATH_DATA}" />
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
