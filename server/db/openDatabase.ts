import { CamelCasePlugin, Kysely, PostgresDialect, type PostgresPoolClient } from "kysely";
import { DatabaseError, Pool } from "pg";

import { UnavailableError, UnknownOutcomeError } from "@/server/unavailableError";
import { createWatchdog, type Watch } from "@/server/watchdog";

import type { Database, Tables } from "./tables";

export interface DatabaseOptions {
  poolSize?: number;
  connectTimeoutMs?: number;
  /** 0 disables the timeout, as migrations and commands need. */
  queryTimeoutMs?: number;
  /** Fails every waiting query once the database has answered none for this long. Off if absent. */
  silenceTimeoutMs?: number;
}

// SQLSTATE classes: connection, resources, operator intervention, system; and a read-only standby.
const OUTAGE_SQLSTATE_PATTERN = /^(08|53|57|58|25006)/;

function isOutage(error: unknown): boolean {
  return !(error instanceof DatabaseError) || OUTAGE_SQLSTATE_PATTERN.test(error.code ?? "");
}

/** Returns a client that reports outages as `UnavailableError` and is discarded after one. */
async function acquireClient(pool: Pool, watch: Watch): Promise<PostgresPoolClient> {
  const connection = pool.connect();
  const client = await watch(connection).catch((error: unknown) => {
    // A connection that opens after the watchdog has fired goes back to the pool.
    connection.then((lateClient) => lateClient.release()).catch(() => {});
    throw new UnavailableError("database", error);
  });
  let outage: UnavailableError | undefined;

  async function query(text: string, values: unknown[]) {
    // A rollback on a dead connection would wait for a second timeout.
    if (outage) throw outage;
    try {
      return await watch(client.query(text, values));
    } catch (error) {
      if (isOutage(error)) outage = new UnknownOutcomeError("database", error);
      throw outage ?? error;
    }
  }

  return {
    // Lacks the cursor overload, which Kysely calls only if a cursor class is configured.
    query: query as unknown as PostgresPoolClient["query"],
    release: (destroy) => client.release(outage ?? destroy),
  };
}

/** Connects lazily. Call `destroy()` on the result to close the pool. */
export function openDatabase(databaseUrl: string, options: DatabaseOptions = {}): Database {
  const {
    poolSize = 10,
    connectTimeoutMs = 5000,
    queryTimeoutMs = 10_000,
    silenceTimeoutMs,
  } = options;
  const pool = new Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: connectTimeoutMs,
    query_timeout: queryTimeoutMs,
    keepAlive: true,
  });
  // An unhandled "error" event exits the process. The pool drops the connection by itself, and a
  // query in flight is rejected separately.
  pool.on("error", () => {});
  pool.on("connect", (client) => client.on("error", () => {}));

  const probe = () => pool.query("select 1");
  const watch: Watch = silenceTimeoutMs
    ? createWatchdog({ dependency: "database", probe, silenceTimeoutMs })
    : (operation) => operation;

  return new Kysely<Tables>({
    dialect: new PostgresDialect({
      pool: { connect: () => acquireClient(pool, watch), end: () => pool.end() },
    }),
    plugins: [new CamelCasePlugin()],
  });
}
