import { EventEmitter, once } from "node:events";
import type { AddressInfo } from "node:net";

import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

export interface MailboxMessage {
  to: string;
  subject: string;
  text: string;
  /** The sign-in code or recovery code, if the message has one. */
  code: string | null;
  receivedAt: string;
}

export interface Mailbox {
  smtpUrl: string;
  /** Oldest first. */
  messages: MailboxMessage[];
  /** Returns the code of the newest message to `email`, waiting if it was already returned. */
  waitForCode(email: string): Promise<string>;
  stop(): Promise<void>;
}

const CODE_TIMEOUT_MS = 30_000;

/** Starts an SMTP server on loopback that keeps its messages in memory and relays none. */
export async function startMailbox(port = 0): Promise<Mailbox> {
  const messages: MailboxMessage[] = [];
  const readMessages = new WeakSet<MailboxMessage>();
  const events = new EventEmitter().setMaxListeners(0);

  const server = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = "", text = "" }) => {
        const code = /\b(\d{6}|\d{4}( \d{4}){3})\b/.exec(text)?.[0] ?? null;
        for (const { address } of session.envelope.rcptTo) {
          messages.push({ to: address, subject, text, code, receivedAt: new Date().toISOString() });
        }
        events.emit("message");
        callback();
      }, callback);
    },
  });
  // A client that disconnects mid-message is reported here. `once` below reports a listen error.
  server.on("error", () => {});
  const listener = server.listen(port, "127.0.0.1");
  await once(listener, "listening");

  return {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    messages,
    async waitForCode(email) {
      const signal = AbortSignal.timeout(CODE_TIMEOUT_MS);
      while (true) {
        const message = messages.findLast(({ to }) => to === email.toLowerCase());
        if (message?.code && !readMessages.has(message)) {
          readMessages.add(message);
          return message.code;
        }
        await once(events, "message", { signal }).catch(() => {
          throw new Error(`No sign-in code for ${email} within ${CODE_TIMEOUT_MS} ms`);
        });
      }
    },
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}
