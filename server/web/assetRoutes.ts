import { readFile } from "node:fs/promises";
import path from "node:path";

import type { FastifyInstance } from "fastify";

import { ICON_PATH, renderLogo } from "./document";
import { FONT_DIRECTORY, FONTS } from "./fonts";
import { STYLESHEET, STYLESHEET_PATH } from "./stylesheet";
import { SUBMIT_ONCE_SCRIPT, SUBMIT_ONCE_SCRIPT_PATH } from "./submitOnceScript";

export async function assetRoutes(app: FastifyInstance): Promise<void> {
  function serveAsset(url: string, contentType: string, content: string | Buffer) {
    app.get(url, (_request, reply) =>
      reply.type(contentType).header("cache-control", "public, max-age=2592000").send(content),
    );
  }

  serveAsset(STYLESHEET_PATH, "text/css; charset=utf-8", STYLESHEET);
  serveAsset(SUBMIT_ONCE_SCRIPT_PATH, "text/javascript; charset=utf-8", SUBMIT_ONCE_SCRIPT);
  serveAsset(ICON_PATH, "image/svg+xml", renderLogo(32).toString());
  for (const { fileName } of FONTS) {
    const font = await readFile(path.join(FONT_DIRECTORY, fileName));
    serveAsset(`/assets/fonts/${fileName}`, "font/ttf", font);
  }
}
