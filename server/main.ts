import type { FastifyInstance } from "fastify";

import { buildServer } from "./buildServer";
import { runCommand } from "./commands/runCommand";
import { readConfig } from "./config";
import { deleteExpiredRows } from "./db/expiry";
import { migrateDatabase } from "./db/migrate";
import { openDatabase } from "./db/openDatabase";
import { createSmtpMailer } from "./mail/smtpMailer";
import type { ServerPorts } from "./ports";
import type { MediaStorage } from "./storage/mediaStorage";
import { openStorage, type StorageSettings } from "./storage/openStorage";

const CLEANUP_INTERVAL_MS = 15 * 60 * 1000;
const SHUTDOWN_TIMEOUT_MS = 2 * 60 * 1000;

/** Uses its own pool, because a migration, or the wait for another instance's, has no time limit. */
async function runMigrations(databaseUrl: string): Promise<void> {
  const db = openDatabase(databaseUrl, { queryTimeoutMs: 0 });
  try {
    await migrateDatabase(db);
  } catch (cause) {
    throw new Error("Cannot migrate the database at DATABASE_URL", { cause });
  } finally {
    await db.destroy();
  }
}

async function openCheckedStorage(settings: StorageSettings): Promise<MediaStorage> {
  try {
    const storage = await openStorage(settings);
    await storage.checkHealth();
    return storage;
  } catch (cause) {
    const settingName = "directory" in settings ? "MEDIA_DIRECTORY" : "S3_URL";
    throw new Error(`Cannot use the media storage at ${settingName}`, { cause });
  }
}

function scheduleCleanup(app: FastifyInstance, { db, storage }: ServerPorts): void {
  const timer = setInterval(() => {
    Promise.all([deleteExpiredRows(db), storage.deleteAbandonedUploads()]).catch((error: unknown) =>
      app.log.warn({ err: error }, "cleanup failed"),
    );
  }, CLEANUP_INTERVAL_MS);
  app.addHook("onClose", async () => clearInterval(timer));
}

function waitForStopSignal(): Promise<NodeJS.Signals> {
  // The listeners stay, because npm forwards a signal that the process group has already received.
  return new Promise((resolve) => process.on("SIGTERM", resolve).on("SIGINT", resolve));
}

runCommand(async () => {
  const config = readConfig();
  await runMigrations(config.databaseUrl);

  const ports: ServerPorts = {
    db: openDatabase(config.databaseUrl, { poolSize: config.databasePoolSize }),
    storage: await openCheckedStorage(config.storage),
    mailer: createSmtpMailer(config.smtp),
    settings: config.settings,
    log: { level: config.logLevel, stream: process.stdout },
  };
  const app = buildServer(ports);
  scheduleCleanup(app, ports);
  const stopSignal = waitForStopSignal();
  await app.listen({ host: config.host, port: config.port });

  app.log.info({ signal: await stopSignal }, "finishing requests in flight");
  setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS).unref();
  await app.close();
  await ports.db.destroy();
});
