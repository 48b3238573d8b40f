import { buildExpiry, DATABASE_NOW } from "@/server/db/expiry";
import type { Audience, Database } from "@/server/db/tables";

import { generateSecret, hashSecret } from "./secrets";

const HOUR_SECONDS = 3600;
export const TOKEN_LIFETIME_SECONDS = { app: 90 * 24 * HOUR_SECONDS, office: 12 * HOUR_SECONDS };
const ROLE_COLUMNS = { app: "users.isTeacher", office: "users.isAdministrator" } as const;

/** An enabled user with the audience's role: teacher for the app, administrator for the office. */
export interface Account {
  userId: string;
  email: string;
  displayName: string;
  schoolId: string;
  schoolName: string;
  timeZone: string;
}

export function selectAccounts(db: Database, audience: Audience) {
  return db
    .selectFrom("users")
    .innerJoin("schools", "schools.id", "users.schoolId")
    .where("users.disabledAt", "is", null)
    .where(ROLE_COLUMNS[audience], "is", true)
    .select([
      "users.id as userId",
      "users.email",
      "users.displayName",
      "users.schoolId",
      "schools.name as schoolName",
      "schools.timeZone",
    ]);
}

export function findAccountByEmail(
  db: Database,
  email: string,
  audience: Audience,
): Promise<Account | undefined> {
  return selectAccounts(db, audience).where("users.email", "=", email).executeTakeFirst();
}

export async function issueToken(
  db: Database,
  userId: string,
  audience: Audience,
): Promise<string> {
  const token = generateSecret();
  const expiresAt = buildExpiry(TOKEN_LIFETIME_SECONDS[audience]);
  await db
    .insertInto("tokens")
    .values({ tokenHash: hashSecret(token), userId, audience, expiresAt })
    .execute();
  return token;
}

/** Returns the account of each token, in order: undefined for a token that is not valid. */
export async function findAccountsByTokens(
  db: Database,
  tokens: readonly string[],
  audience: Audience,
): Promise<(Account | undefined)[]> {
  const tokenHashes = tokens.map(hashSecret);
  const rows = await selectAccounts(db, audience)
    .innerJoin("tokens", "tokens.userId", "users.id")
    .select("tokens.tokenHash")
    .where("tokens.tokenHash", "in", tokenHashes)
    .where("tokens.audience", "=", audience)
    .where("tokens.expiresAt", ">", DATABASE_NOW)
    .execute();
  const accounts = new Map(rows.map(({ tokenHash, ...account }) => [tokenHash, account]));
  return tokenHashes.map((tokenHash) => accounts.get(tokenHash));
}

export async function findAccountByToken(
  db: Database,
  token: string,
  audience: Audience,
): Promise<Account | undefined> {
  const [account] = await findAccountsByTokens(db, [token], audience);
  return account;
}

export async function revokeToken(db: Database, token: string): Promise<void> {
  await db.deleteFrom("tokens").where("tokenHash", "=", hashSecret(token)).execute();
}

/** Call when disabling a user, so that enabling them again does not revive old tokens. */
export async function revokeUserTokens(db: Database, userId: string): Promise<void> {
  await db.deleteFrom("grants").where("userId", "=", userId).execute();
  await db.deleteFrom("tokens").where("userId", "=", userId).execute();
}
