import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";

import { type RefusalCode, REFUSALS } from "@/contract/refusals";
import { UnavailableError } from "@/server/unavailableError";

const RETRY_AFTER_SECONDS = 5;

/** Thrown by a handler to answer with an entry of `REFUSALS`. */
export class RefusalError extends Error {
  override readonly name = "RefusalError";
  readonly status: number;

  constructor(
    readonly code: RefusalCode,
    readonly detail?: string,
  ) {
    super(REFUSALS[code].message);
    this.status = REFUSALS[code].status;
  }
}

export function toRefusal(error: unknown): RefusalError {
  if (error instanceof RefusalError) return error;
  if (error instanceof UnavailableError) return new RefusalError("unavailable", error.message);

  const { statusCode = 500, message } = error as FastifyError;
  if (statusCode === 413) return new RefusalError("too_large", message);
  if (statusCode >= 400 && statusCode < 500) return new RefusalError("invalid_request", message);
  return new RefusalError("internal_error");
}

/** Logs a server-side failure and sets the response's status. The caller sends the body. */
export function prepareErrorReply(error: unknown, reply: FastifyReply): RefusalError {
  const refusal = toRefusal(error);
  if (refusal.status >= 500) reply.log.error({ err: error }, "request failed");
  else reply.log.info({ code: refusal.code }, "request refused");
  if (refusal.code === "unavailable") reply.header("retry-after", RETRY_AFTER_SECONDS);
  reply.code(refusal.status);
  return refusal;
}

export function sendJsonError(error: unknown, _request: FastifyRequest, reply: FastifyReply): void {
  const { code, message, detail } = prepareErrorReply(error, reply);
  reply.type("application/json").send({ code, message, detail });
}
