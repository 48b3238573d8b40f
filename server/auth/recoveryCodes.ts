// Anyone who knows a teacher's address can exhaust its rate limits. A recovery code then lets the
// teacher in: it is too long to guess, so it needs no limit, and it works from any browser.
import { buildExpiry, DATABASE_NOW } from "@/server/db/expiry";
import type { Audience, Database } from "@/server/db/tables";
import type { MailMessage } from "@/server/mail/mailer";
import type { ServerPorts } from "@/server/ports";

import { CODE_LIFETIME_MINUTES, generateCode, hashCode } from "./codes";
import { hashSecret } from "./secrets";
import { findAccountByEmail } from "./tokens";

export const RECOVERY_CODE_LENGTH = 16;

interface Recipient {
  email: string;
  audience: Audience;
}

/** Constant for a recipient, so that the primary key allows one recovery code at a time. */
function getChallenge({ email, audience }: Recipient): string {
  return `recovery ${audience} ${email}`;
}

function composeRecoveryMail(to: string, code: string): MailMessage {
  return {
    to,
    subject: "Your longer Sheaf sign-in code",
    text: [
      "There have been too many tries to sign in with your address, so you need a longer code:",
      code.replace(/\d{4}(?=\d)/g, "$& "),
      `It works once, for ${CODE_LIFETIME_MINUTES} minutes. Never give it to anyone else.`,
      "If you are not signing in, you can ignore this message.",
    ].join("\n\n"),
  };
}

/** Deletes the recipient's recovery code if it equals `code`, and returns whether it did. */
export async function consumeRecoveryCode(
  db: Database,
  recipient: Recipient,
  code: string,
): Promise<boolean> {
  const challenge = getChallenge(recipient);
  const { numDeletedRows } = await db
    .deleteFrom("signInCodes")
    .where("challengeHash", "=", hashSecret(challenge))
    .where("codeHash", "=", hashCode(challenge, code))
    .where("expiresAt", ">", DATABASE_NOW)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0n;
}

/** Does nothing if the recipient has no account, or has a recovery code that is still valid. */
export async function sendRecoveryCode(
  { db, mailer }: Pick<ServerPorts, "db" | "mailer">,
  recipient: Recipient,
): Promise<void> {
  const { email, audience } = recipient;
  if (!(await findAccountByEmail(db, email, audience))) return;

  const challenge = getChallenge(recipient);
  const code = generateCode(RECOVERY_CODE_LENGTH);
  const codeColumns = {
    codeHash: hashCode(challenge, code),
    expiresAt: buildExpiry(CODE_LIFETIME_MINUTES * 60),
  };
  const saved = await db
    .insertInto("signInCodes")
    .values({ challengeHash: hashSecret(challenge), email, audience, ...codeColumns })
    .onConflict((conflict) =>
      conflict
        .column("challengeHash")
        .doUpdateSet(codeColumns)
        .where("signInCodes.expiresAt", "<=", DATABASE_NOW),
    )
    .returning("challengeHash")
    .executeTakeFirst();
  if (!saved) return;

  try {
    await mailer.send(composeRecoveryMail(email, code));
  } catch (error) {
    // An undelivered code must not block the next one.
    await consumeRecoveryCode(db, recipient, code);
    throw error;
  }
}
