export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Rejects with a `RecipientRejectedError` or an `UnavailableError`. */
  send(message: MailMessage): Promise<void>;
}

/** The mail server permanently refused the recipient, so a retry cannot succeed. */
export class RecipientRejectedError extends Error {
  override readonly name = "RecipientRejectedError";
}
