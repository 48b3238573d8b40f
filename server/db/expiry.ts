import { sql } from "kysely";

import type { Database } from "./tables";

// Expiry uses the database's clock, so that all instances agree.
export const DATABASE_NOW = sql<Date>`now()`;

export function buildExpiry(lifetimeSeconds: number) {
  return sql<Date>`now() + make_interval(secs => ${lifetimeSeconds})`;
}

export async function deleteExpiredRows(db: Database): Promise<void> {
  for (const table of ["signInCodes", "grants", "tokens", "rateLimits"] as const) {
    await db.deleteFrom(table).where("expiresAt", "<=", DATABASE_NOW).execute();
  }
}
