import { createHash } from "node:crypto";

import type { FastifyInstance } from "fastify";

import { type Html, html } from "@/server/web/html";

import { BOARD_STYLES } from "./boardStyles";
import { BROWSER_SCRIPT } from "./browserScript";
import { FORM_STYLES } from "./formStyles";
import { LAYOUT_STYLES } from "./layoutStyles";
import { WIDGET_STYLES } from "./widgetStyles";

const STYLESHEET = [LAYOUT_STYLES, WIDGET_STYLES, FORM_STYLES, BOARD_STYLES].join("\n");
const STYLESHEET_PATH = "/office/assets/office.css";
const SCRIPT_PATH = "/office/assets/office.js";
const VERSION = createHash("sha256")
  .update(STYLESHEET)
  .update(BROWSER_SCRIPT)
  .digest("hex")
  .slice(0, 12);

export function renderAssetTags(): Html {
  return html`<link rel="stylesheet" href="${STYLESHEET_PATH}?v=${VERSION}" />
    <script type="module" src="${SCRIPT_PATH}?v=${VERSION}"></script>`;
}

export async function assetRoutes(app: FastifyInstance): Promise<void> {
  const assets = [
    { path: STYLESHEET_PATH, contentType: "text/css; charset=utf-8", content: STYLESHEET },
    { path: SCRIPT_PATH, contentType: "text/javascript; charset=utf-8", content: BROWSER_SCRIPT },
  ];
  for (const { path, contentType, content } of assets) {
    app.get(path, (_request, reply) =>
      reply.type(contentType).header("cache-control", "public, max-age=2592000").send(content),
    );
  }
}
