import { createTransport } from "nodemailer";

import { UnavailableError } from "@/server/unavailableError";

import { type Mailer, RecipientRejectedError } from "./mailer";

export interface SmtpSettings {
  url: string;
  from: string;
  timeoutMs?: number;
}

interface SmtpError {
  code?: string;
  command?: string;
  responseCode?: number;
}

export interface SmtpMailer extends Mailer {
  /** Connects and authenticates without sending a message. */
  checkHealth(): Promise<void>;
}

/** Drops the original message, which may quote the recipient and so must not reach the logs. */
function throwMailError({ code, command, responseCode = 0 }: SmtpError): never {
  const summary = `SMTP ${command} failed with ${code} (response code ${responseCode})`;
  if (command === "RCPT TO" && responseCode >= 500) throw new RecipientRejectedError(summary);
  throw new UnavailableError("mail", new Error(summary));
}

export function createSmtpMailer({ url, from, timeoutMs = 5000 }: SmtpSettings): SmtpMailer {
  const transport = createTransport({
    url,
    dnsTimeout: timeoutMs,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });

  return {
    async send({ to, subject, text }) {
      await transport
        .sendMail({ from, to: { name: "", address: to }, subject, text })
        .catch(throwMailError);
    },

    async checkHealth() {
      await transport.verify().catch(throwMailError);
    },
  };
}
