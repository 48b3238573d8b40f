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
import { watchStorage } from "./storage/watchStorage";

const CLEANUP_INTERVAL_MS = 15 * 60 * 1000;
const SHUTDOWN_TIMEOUT_MS = 2 * 60 * 1000;
const DATABASE_SILENCE_TIMEOUT_MS = 3000;
/** Longer, because a healthy disk can pause for seconds while it commits its journal. */
const STORAGE_SILENCE_TIMEOUT_MS = 5000;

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
    const storage = watchStorage(await openStorage(settings), STORAGE_SILENCE_TIMEOUT_MS);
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

  const mailer = createSmtpMailer(config.smtp);
  const ports: ServerPorts = {
    db: openDatabase(config.databaseUrl, {
      poolSize: config.databasePoolSize,
      silenceTimeoutMs: DATABASE_SILENCE_TIMEOUT_MS,
    }),
    storage: await openCheckedStorage(config.storage),
    mailer,
    settings: config.settings,
    log: { level: config.logLevel, stream: process.stdout },
  };
  const app = buildServer(ports);
  scheduleCleanup(app, ports);
  await app.ready();
  const stopSignal = waitForStopSignal();
  await app.listen({ host: config.host, port: config.port }).catch((cause: unknown) => {
    throw new Error("Cannot listen on HOST and PORT", { cause });
  });
  // Not fatal: phones that are signed in need no mail.
  mailer.checkHealth().catch((error: unknown) => {
    app.log.error({ err: error }, "cannot use the mail server at SMTP_URL");
  });

  app.log.info({ signal: await stopSignal }, "finishing requests in flight");
  setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS).unref();
  await app.close();
  await ports.db.destroy();
});
