import { buildExpiry, DATABASE_NOW } from "@/server/db/expiry";
import type { Audience, Database } from "@/server/db/tables";
import type { MailMessage } from "@/server/mail/mailer";
import type { ServerPorts } from "@/server/ports";
import { UnavailableError } from "@/server/unavailableError";

import { CODE_LIFETIME_MINUTES, generateCode, hashCode } from "./codes";
import { emailSchema } from "./email";
import { consumeRateLimits, refundRateLimits, resetRateLimits } from "./rateLimits";
import { consumeRecoveryCode } from "./recoveryCodes";
import { generateSecret, hashSecret } from "./secrets";
import { getSignInLimits } from "./signInLimits";
import { type Account, findAccountByEmail } from "./tokens";

export const CODE_LENGTH = 6;
export const MAX_CODE_ATTEMPTS = 5;

type RateLimited = { outcome: "rate_limited"; email: string };

export type CodeRequestResult =
  /** `challenge` is a secret that the browser sends back with the code. */
  | { outcome: "sent"; challenge: string; email: string }
  | { outcome: "invalid_email" }
  | RateLimited;

export type CodeVerificationResult =
  | { outcome: "verified"; account: Account }
  /** The code was correct, but the address has no enabled account with the audience's role. */
  | { outcome: "not_recognised" }
  | { outcome: "wrong_code" }
  | { outcome: "expired" }
  | RateLimited;

function composeCodeMail(to: string, code: string): MailMessage {
  return {
    to,
    subject: `${code} is your Sheaf sign-in code`,
    text: [
      `Your Sheaf sign-in code is ${code}`,
      `It works once, for ${CODE_LIFETIME_MINUTES} minutes. Never give it to anyone else.`,
      "If you did not ask for it, you can ignore this message.",
    ].join("\n\n"),
  };
}

/** Mails a code to any valid address, so that the response does not reveal who has an account. */
export async function requestSignInCode(
  { db, mailer }: Pick<ServerPorts, "db" | "mailer">,
  input: { email: string; audience: Audience; ip: string },
): Promise<CodeRequestResult> {
  const { data: email } = emailSchema.safeParse(input.email);
  if (email === undefined) return { outcome: "invalid_email" };

  const limits = getSignInLimits("mail", email, input.ip);
  const isAllowed = await consumeRateLimits(db, Object.values(limits));
  if (!isAllowed) return { outcome: "rate_limited", email };

  // The challenge keys the code's hash and is not stored, so a database dump cannot be brute-forced.
  const challenge = generateSecret();
  const code = generateCode(CODE_LENGTH);
  await db
    .insertInto("signInCodes")
    .values({
      challengeHash: hashSecret(challenge),
      codeHash: hashCode(challenge, code),
      email,
      audience: input.audience,
      expiresAt: buildExpiry(CODE_LIFETIME_MINUTES * 60),
    })
    .execute();

  try {
    await mailer.send(composeCodeMail(email, code));
  } catch (error) {
    // Retrying during an outage must not lock the teacher out after it.
    if (error instanceof UnavailableError) await refundRateLimits(db, Object.values(limits));
    throw error;
  }
  return { outcome: "sent", challenge, email };
}

async function acceptProvenEmail(
  db: Database,
  { email, audience, ip }: { email: string; audience: Audience; ip: string },
): Promise<CodeVerificationResult> {
  // Lets a teacher switch accounts on a shared phone any number of times.
  const mail = getSignInLimits("mail", email, ip);
  const guess = getSignInLimits("guess", email, ip);
  await resetRateLimits(db, [mail.emailAndNetwork, mail.email, guess.emailAndNetwork, guess.email]);

  const account = await findAccountByEmail(db, email, audience);
  return account ? { outcome: "verified", account } : { outcome: "not_recognised" };
}

export async function verifyRecoveryCode(
  { db }: Pick<ServerPorts, "db">,
  input: { email: string; code: string; audience: Audience; ip: string },
): Promise<CodeVerificationResult> {
  const { code, audience, ip } = input;
  const { data: email } = emailSchema.safeParse(input.email);
  if (email === undefined || !(await consumeRecoveryCode(db, { email, audience }, code))) {
    return { outcome: "wrong_code" };
  }
  return acceptProvenEmail(db, { email, audience, ip });
}

export async function verifySignInCode(
  { db }: Pick<ServerPorts, "db">,
  input: { challenge: string; code: string; audience: Audience; ip: string },
): Promise<CodeVerificationResult> {
  const { challenge, audience, ip } = input;
  const challengeHash = hashSecret(challenge);

  // The attempt is counted before the comparison, so that parallel guesses cannot exceed the limit.
  const attempt = await db
    .updateTable("signInCodes")
    .set((eb) => ({ attemptCount: eb("attemptCount", "+", 1) }))
    .where("challengeHash", "=", challengeHash)
    .where("audience", "=", audience)
    .where("expiresAt", ">", DATABASE_NOW)
    .where("attemptCount", "<", MAX_CODE_ATTEMPTS)
    .returning(["email", "attemptCount"])
    .executeTakeFirst();
  if (!attempt) return { outcome: "expired" };

  const limits = getSignInLimits("guess", attempt.email, ip);
  const isAllowed = await consumeRateLimits(db, Object.values(limits));
  if (!isAllowed) return { outcome: "rate_limited", email: attempt.email };

  const { numDeletedRows } = await db
    .deleteFrom("signInCodes")
    .where("challengeHash", "=", challengeHash)
    .where("codeHash", "=", hashCode(challenge, input.code))
    .executeTakeFirstOrThrow();
  if (numDeletedRows === 0n) {
    return { outcome: attempt.attemptCount < MAX_CODE_ATTEMPTS ? "wrong_code" : "expired" };
  }

  return acceptProvenEmail(db, { email: attempt.email, audience, ip });
}
