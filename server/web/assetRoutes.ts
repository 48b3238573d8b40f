import { readFile } from "node:fs/promises";
import path from "node:path";

import type { FastifyInstance } from "fastify";

import { PALETTES } from "@/theme/palette";

import { ICON_PATH, LOGO_PATH_DATA } from "./document";
import { FONT_DIRECTORY, FONTS } from "./fonts";
import { STYLESHEET, STYLESHEET_PATH } from "./stylesheet";
import { SUBMIT_ONCE_SCRIPT, SUBMIT_ONCE_SCRIPT_PATH } from "./submitOnceScript";

const ICON = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24"><path fill="${PALETTES.light.accent}" d="${LOGO_PATH_DATA}"/></svg>`;

export async function assetRoutes(app: FastifyInstance): Promise<void> {
  function serveAsset(url: string, contentType: string, content: string | Buffer) {
    app.get(url, (_request, reply) =>
      reply.type(contentType).header("cache-control", "public, max-age=2592000").send(content),
    );
  }

  serveAsset(STYLESHEET_PATH, "text/css; charset=utf-8", STYLESHEET);
  serveAsset(SUBMIT_ONCE_SCRIPT_PATH, "text/javascript; charset=utf-8", SUBMIT_ONCE_SCRIPT);
  serveAsset(ICON_PATH, "image/svg+xml", ICON);
  for (const { fileName } of FONTS) {
    const font = await readFile(path.join(FONT_DIRECTORY, fileName));
    serveAsset(`/assets/fonts/${fileName}`, "font/ttf", font);
  }
}
