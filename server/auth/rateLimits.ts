import { sql } from "kysely";

import { buildExpiry } from "@/server/db/expiry";
import type { Database } from "@/server/db/tables";

import { hashSecret } from "./secrets";

/** A fixed-window counter, kept in PostgreSQL so that all instances share it. */
export interface RateLimit {
  key: string;
  maxHits: number;
  windowSeconds: number;
}

/**
 * Counts one hit against each limit in order and stops at the first that is exceeded, so a client
 * blocked by a narrow limit cannot exhaust a wider one. Returns true if none is exceeded.
 */
export async function consumeRateLimits(
  db: Database,
  limits: readonly RateLimit[],
): Promise<boolean> {
  const isExpired = sql`rate_limits.expires_at <= now()`;
  for (const { key, maxHits, windowSeconds } of limits) {
    const { hitCount } = await db
      .insertInto("rateLimits")
      .values({ keyHash: hashSecret(key), hitCount: 1, expiresAt: buildExpiry(windowSeconds) })
      .onConflict((conflict) =>
        conflict.column("keyHash").doUpdateSet({
          hitCount: sql`case when ${isExpired} then 1 else rate_limits.hit_count + 1 end`,
          expiresAt: sql`case when ${isExpired} then excluded.expires_at else rate_limits.expires_at end`,
        }),
      )
      .returning("hitCount")
      .executeTakeFirstOrThrow();
    if (hitCount > maxHits) return false;
  }
  return true;
}

export async function resetRateLimits(db: Database, limits: readonly RateLimit[]): Promise<void> {
  const keyHashes = limits.map(({ key }) => hashSecret(key));
  await db.deleteFrom("rateLimits").where("keyHash", "in", keyHashes).execute();
}

/** Takes back one hit from each limit. */
export async function refundRateLimits(db: Database, limits: readonly RateLimit[]): Promise<void> {
  const keyHashes = limits.map(({ key }) => hashSecret(key));
  await db
    .updateTable("rateLimits")
    .set((eb) => ({ hitCount: eb("hitCount", "-", 1) }))
    .where("keyHash", "in", keyHashes)
    .execute();
}
