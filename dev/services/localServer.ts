import type { AddressInfo } from "node:net";

import type { FastifyInstance } from "fastify";

import { APP_REDIRECT_URI } from "@/contract/auth";
import { buildServer } from "@/server/buildServer";
import { migrateDatabase } from "@/server/db/migrate";
import { type DatabaseOptions, openDatabase } from "@/server/db/openDatabase";
import { createSmtpMailer } from "@/server/mail/smtpMailer";
import type { ServerPorts, ServerSettings } from "@/server/ports";
import { openDiskStorage } from "@/server/storage/diskStorage";
import { watchStorage } from "@/server/storage/watchStorage";

export interface LocalServerOptions extends Partial<ServerSettings> {
  databaseUrl: string;
  mediaDirectory: string;
  smtpUrl: string;
  host?: string;
  port?: number;
  databaseOptions?: DatabaseOptions;
  log?: ServerPorts["log"];
}

export interface LocalServer {
  url: string;
  port: number;
  app: FastifyInstance;
  ports: ServerPorts;
  /** Drops open connections, then closes the server and its database pool. */
  stop(): Promise<void>;
}

// A development machine may stall for seconds while it bundles the app or runs other tests.
const TIMEOUT_MS = 30_000;

/** Migrates the database and starts the real server over plain HTTP, by default on loopback. */
export async function startLocalServer(options: LocalServerOptions): Promise<LocalServer> {
  const { databaseUrl, mediaDirectory, smtpUrl, host, port, databaseOptions, log, ...settings } =
    options;
  const db = openDatabase(databaseUrl, {
    connectTimeoutMs: TIMEOUT_MS,
    queryTimeoutMs: TIMEOUT_MS,
    ...databaseOptions,
  });
  try {
    await migrateDatabase(db);
    const ports: ServerPorts = {
      db,
      storage: watchStorage(await openDiskStorage(mediaDirectory), TIMEOUT_MS),
      mailer: createSmtpMailer({
        url: smtpUrl,
        from: "Sheaf <sign-in@sheaf.example>",
        timeoutMs: TIMEOUT_MS,
      }),
      settings: {
        redirectUris: [APP_REDIRECT_URI],
        corsOrigins: [],
        requireHttps: false,
        ...settings,
      },
      log,
    };
    const app = buildServer(ports);
    await app.listen({ host: host ?? "127.0.0.1", port: port ?? 0 });
    const address = app.server.address() as AddressInfo;

    return {
      url: `http://127.0.0.1:${address.port}`,
      port: address.port,
      app,
      ports,
      async stop() {
        const closed = app.close();
        app.server.closeAllConnections();
        await closed;
        await db.destroy();
      },
    };
  } catch (error) {
    await db.destroy();
    throw error;
  }
}
