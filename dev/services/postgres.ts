import { randomBytes } from "node:crypto";

import { Client, type DatabaseError, escapeIdentifier } from "pg";

export const DEFAULT_DATABASE_URL = "postgres://postgres:postgres@localhost:5432/sheaf_dev";

const CONNECT_TIMEOUT_MS = 5000;
const UNDEFINED_DATABASE = "3D000";

/** Its message names the fix, so print it without a stack trace. */
export class PostgresSetupError extends Error {
  override readonly name = "PostgresSetupError";

  constructor(problem: string) {
    super(
      `${problem}\nStart a PostgreSQL server, or give the address of one whose user may create databases:\n` +
        "  export DATABASE_URL=postgres://USER:PASSWORD@HOST:5432/sheaf_dev",
    );
  }
}

export function getDatabaseUrl(): string {
  const databaseUrl = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
  if (!/^postgres(ql)?:\/\//.test(databaseUrl) || !URL.canParse(databaseUrl)) {
    throw new PostgresSetupError("DATABASE_URL is not a postgres:// address.");
  }
  return databaseUrl;
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

/** Returns false if the server responds but the database does not exist. */
async function tryStatement(databaseUrl: string, statement: string): Promise<boolean> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  try {
    await client.connect();
    await client.query(statement);
    return true;
  } catch (error) {
    const { code, message, severity } = error as DatabaseError;
    if (code === UNDEFINED_DATABASE) return false;
    const outcome = severity ? "refused the request" : "does not answer";
    throw new PostgresSetupError(
      `PostgreSQL at ${client.host}:${client.port} ${outcome} (${message || code}).`,
    );
  } finally {
    await client.end();
  }
}

/** Runs `statement` in the server's maintenance database. */
async function runAdminStatement(databaseUrl: string, statement: string): Promise<void> {
  if (!(await tryStatement(replaceDatabaseName(databaseUrl, "postgres"), statement))) {
    throw new PostgresSetupError('The PostgreSQL server has no "postgres" database.');
  }
}

/** Rejects with a `PostgresSetupError` unless the server accepts a connection. */
export function checkPostgres(databaseUrl = getDatabaseUrl()): Promise<void> {
  return runAdminStatement(databaseUrl, "select 1");
}

export async function createDatabaseIfMissing(databaseUrl = getDatabaseUrl()): Promise<void> {
  if (await tryStatement(databaseUrl, "select 1")) return;
  const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  await runAdminStatement(databaseUrl, buildCreateStatement(name));
}

/** The encoding is explicit, because a cluster initialised without a locale defaults to ASCII. */
function buildCreateStatement(name: string): string {
  return `create database ${escapeIdentifier(name)} template template0 encoding 'UTF8'`;
}

export interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
}

/** Creates an empty database on the server of `DATABASE_URL`. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const serverUrl = getDatabaseUrl();
  const name = `sheaf_test_${randomBytes(8).toString("hex")}`;
  await runAdminStatement(serverUrl, buildCreateStatement(name));
  return {
    url: replaceDatabaseName(serverUrl, name),
    drop: () => runAdminStatement(serverUrl, `drop database if exists ${name} with (force)`),
  };
}
