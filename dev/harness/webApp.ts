import { once } from "node:events";
import { rm } from "node:fs/promises";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import path from "node:path";

import sirv from "sirv";

import { REPOSITORY_ROOT, runExpo } from "@/dev/start/expoCli";

export interface WebApp {
  url: string;
  stop(): Promise<void>;
}

/**
 * Exports the browser entry and serves it on a free loopback port. If `SHEAF_APP_URL` names a
 * running copy, such as that of `npm run dev`, that copy is used instead.
 */
export async function serveWebApp(): Promise<WebApp> {
  if (process.env.SHEAF_APP_URL) return { url: process.env.SHEAF_APP_URL, stop: async () => {} };

  const outputDirectory = path.join(REPOSITORY_ROOT, "dev/app/dist", String(process.pid));
  await runExpo([
    "export",
    "--platform",
    "web",
    "--no-minify",
    "--output-dir",
    outputDirectory,
    "dev/app",
  ]);

  const server = createServer(sirv(outputDirectory, { single: true, etag: true }));
  await once(server.listen(0, "127.0.0.1"), "listening");
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async stop() {
      server.close().closeAllConnections();
      await rm(outputDirectory, { recursive: true, force: true });
    },
  };
}
