import type { FastifyReply } from "fastify";
import { z } from "zod";

import type { Audience } from "@/server/db/tables";
import { prepareErrorReply } from "@/server/http/errors";
import { RecipientRejectedError } from "@/server/mail/mailer";
import type { ServerPorts } from "@/server/ports";
import { UnavailableError } from "@/server/unavailableError";
import { sendHtml } from "@/server/web/document";

import { sendRecoveryCode } from "./recoveryCodes";
import { requestSignInCode, verifyRecoveryCode, verifySignInCode } from "./signInCodes";
import {
  renderCodePage,
  renderEmailPage,
  renderRecoveryPage,
  type SignInForm,
} from "./signInPages";
import type { Account } from "./tokens";

/** What differs between signing in to the app and to the office. */
export interface SignInFlow {
  ports: ServerPorts;
  audience: Audience;
  form: SignInForm;
}

const INVALID_EMAIL_MESSAGE = "We cannot send mail to this address. Check it and try again.";

const fieldSchema = z.string().max(500).catch("");
const formBodySchema = z.object({ email: fieldSchema, challenge: fieldSchema, code: fieldSchema });

function readFormBody(reply: FastifyReply) {
  return formBodySchema.safeParse(reply.request.body).data ?? formBodySchema.parse({});
}

function startRecovery(
  { ports, audience, form }: SignInFlow,
  reply: FastifyReply,
  email: string,
): FastifyReply {
  // Not awaited: its duration or its failure would reveal that `email` has an account.
  sendRecoveryCode(ports, { email, audience }).catch((error: unknown) => {
    reply.log.error({ err: error }, "recovery code not sent");
  });
  return sendHtml(reply, renderRecoveryPage(form, { email }), 429);
}

/** Handles a POST of the e-mail form: mails a code and shows the code page. */
export async function submitEmailStep(
  flow: SignInFlow,
  reply: FastifyReply,
): Promise<FastifyReply> {
  const { ports, audience, form } = flow;
  const { email } = readFormBody(reply);
  const sendError = (statusCode: number, error: string) =>
    sendHtml(reply, renderEmailPage(form, { email, error }), statusCode);

  try {
    const result = await requestSignInCode(ports, { email, audience, ip: reply.request.ip });
    switch (result.outcome) {
      case "sent":
        return sendHtml(reply, renderCodePage(form, result));
      case "invalid_email":
        return sendError(400, INVALID_EMAIL_MESSAGE);
      case "rate_limited":
        return startRecovery(flow, reply, result.email);
    }
  } catch (error) {
    if (error instanceof RecipientRejectedError) {
      // A relay that is set up wrongly rejects every recipient, which the operator needs to see.
      reply.log.warn({ err: error }, "recipient rejected");
      return sendError(400, INVALID_EMAIL_MESSAGE);
    }
    if (!(error instanceof UnavailableError)) throw error;
    const { status } = prepareErrorReply(error, reply);
    return sendError(status, "We could not send your code. Please try again shortly.");
  }
}

/**
 * Handles a POST of the code form. Once the code is proven, `onProven` sends the response; its
 * `account` is null if the address has no account with the audience's role.
 */
export async function submitCodeStep(
  flow: SignInFlow,
  reply: FastifyReply,
  onProven: (account: Account | null) => Promise<FastifyReply>,
): Promise<FastifyReply> {
  const { ports, audience, form } = flow;
  const { email, challenge, code } = readFormBody(reply);
  const { ip } = reply.request;
  const isRecovery = challenge === "";
  const result = isRecovery
    ? await verifyRecoveryCode(ports, { email, code, audience, ip })
    : await verifySignInCode(ports, { challenge, code, audience, ip });

  switch (result.outcome) {
    case "verified":
      return onProven(result.account);
    case "not_recognised":
      return onProven(null);
    case "wrong_code": {
      const error = "That code is not right. Check the newest e-mail and try again.";
      const page = isRecovery
        ? renderRecoveryPage(form, { email, error })
        : renderCodePage(form, { email, challenge, error });
      return sendHtml(reply, page, 400);
    }
    case "expired": {
      const error = "That code no longer works. Send yourself a new one.";
      return sendHtml(reply, renderEmailPage(form, { email, error }), 400);
    }
    case "rate_limited":
      return startRecovery(flow, reply, result.email);
  }
}
