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

export function createSmtpMailer({ url, from, timeoutMs = 5000 }: SmtpSettings): Mailer {
  const transport = createTransport({
    url,
    dnsTimeout: timeoutMs,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });

  return {
    async send({ to, subject, text }) {
      try {
        await transport.sendMail({ from, to: { name: "", address: to }, subject, text });
      } catch (error) {
        // The original message may quote the recipient, which must not reach the logs.
        const { code, command, responseCode = 0 } = error as SmtpError;
        const summary = `SMTP ${command} failed with ${code} (response code ${responseCode})`;
        if (command === "RCPT TO" && responseCode >= 500) throw new RecipientRejectedError(summary);
        throw new UnavailableError("mail", new Error(summary));
      }
    },
  };
}
