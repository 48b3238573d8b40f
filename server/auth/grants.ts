import type { Credentials, GrantExchange } from "@/contract/auth";
import { buildExpiry, DATABASE_NOW } from "@/server/db/expiry";
import type { Database } from "@/server/db/tables";
import { RefusalError } from "@/server/http/errors";

import { generateSecret, hashSecret } from "./secrets";
import { issueToken, selectAccounts } from "./tokens";

const GRANT_LIFETIME_SECONDS = 5 * 60;

/** Returns a one-use grant that only the holder of the PKCE verifier can exchange. */
export async function issueGrant(
  db: Database,
  userId: string,
  codeChallenge: string,
): Promise<string> {
  const grant = generateSecret();
  const expiresAt = buildExpiry(GRANT_LIFETIME_SECONDS);
  await db
    .insertInto("grants")
    .values({ grantHash: hashSecret(grant), userId, codeChallenge, expiresAt })
    .execute();
  return grant;
}

export async function issueCredentials(db: Database, userId: string): Promise<Credentials> {
  const account = await selectAccounts(db, "app").where("users.id", "=", userId).executeTakeFirst();
  if (!account) throw new RefusalError("account_not_recognised");

  const { displayName, schoolId, schoolName } = account;
  return {
    token: await issueToken(db, userId, "app"),
    user: { id: userId, displayName, schoolId, role: "teacher" },
    school: { id: schoolId, name: schoolName },
  };
}

export function exchangeGrant(
  db: Database,
  { grant, codeVerifier }: GrantExchange,
): Promise<Credentials> {
  return db.transaction().execute(async (transaction) => {
    const redeemed = await transaction
      .deleteFrom("grants")
      .where("grantHash", "=", hashSecret(grant))
      .where("codeChallenge", "=", hashSecret(codeVerifier))
      .where("expiresAt", ">", DATABASE_NOW)
      .returning("userId")
      .executeTakeFirst();
    if (!redeemed) throw new RefusalError("invalid_grant");
    return issueCredentials(transaction, redeemed.userId);
  });
}
