import { once } from "node:events";
import { inspect } from "node:util";

import { SMTPServer } from "smtp-server";
import { expect, it, onTestFinished } from "vitest";

import { RecipientRejectedError } from "@/server/mail/mailer";
import { createSmtpMailer } from "@/server/mail/smtpMailer";
import { UnavailableError } from "@/server/unavailableError";

it.each([
  [550, RecipientRejectedError],
  [451, UnavailableError],
])(
  "reports a recipient refused with %i without quoting the address",
  async (responseCode, errorClass) => {
    const listener = new SMTPServer({
      disabledCommands: ["AUTH", "STARTTLS"],
      disableReverseLookup: true,
      onRcptTo: ({ address }, _session, callback) =>
        callback(Object.assign(new Error(`${address} refused`), { responseCode })),
    }).listen(0, "127.0.0.1");
    onTestFinished(() => void listener.close());
    await once(listener, "listening");

    const mailer = createSmtpMailer({
      url: `smtp://127.0.0.1:${listener.address().port}`,
      from: "a@sheaf.example",
    });
    const error = await mailer
      .send({ to: "priya@school.example", subject: "", text: "" })
      .catch((reason) => reason);
    expect(error).toBeInstanceOf(errorClass);
    expect(inspect(error)).not.toContain("priya");
  },
);
