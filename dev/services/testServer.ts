import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { openDatabase } from "@/server/db/openDatabase";

import { createFactories } from "./factories";
import { type LocalServerOptions, startLocalServer } from "./localServer";
import { startMailbox } from "./mailbox";
import { createTemporaryDatabase } from "./postgres";

export type TestServerOptions = Omit<
  LocalServerOptions,
  "databaseUrl" | "mediaDirectory" | "smtpUrl"
>;

/** Starts the real server on a free port, with its own database, media directory and mailbox. */
export async function startTestServer(options: TestServerOptions = {}) {
  const database = await createTemporaryDatabase();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), "sheaf-media-"));
  const mailbox = await startMailbox();
  const serverOptions: LocalServerOptions = {
    // Test files run in parallel and share PostgreSQL's connection limit.
    databaseOptions: { poolSize: 4 },
    ...options,
    databaseUrl: database.url,
    mediaDirectory,
    smtpUrl: mailbox.smtpUrl,
  };
  // A separate pool, which outlives a restart.
  const db = openDatabase(database.url, { poolSize: 2, connectTimeoutMs: 0, queryTimeoutMs: 0 });

  async function releaseResources() {
    await db.destroy();
    await Promise.all([
      database.drop(),
      mailbox.stop(),
      rm(mediaDirectory, { recursive: true, force: true }),
    ]);
  }

  let server = await startLocalServer(serverOptions).catch(async (error: unknown) => {
    await releaseResources();
    throw error;
  });

  return {
    ...createFactories(db),
    url: server.url,
    databaseUrl: database.url,
    mediaDirectory,
    db,
    storage: server.ports.storage,
    mailbox,
    get app() {
      return server.app;
    },
    get ports() {
      return server.ports;
    },
    /** Drops all connections and starts a new server on the same port and data. */
    async restart(whileStopped?: () => Promise<void>) {
      await server.stop();
      await whileStopped?.();
      server = await startLocalServer({ ...serverOptions, port: server.port });
    },
    /** Stops the server and deletes its data. */
    async stop() {
      await server.stop();
      await releaseResources();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
