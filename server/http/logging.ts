import type { FastifyInstance, FastifyRequest, FastifyServerOptions } from "fastify";
import { DatabaseError } from "pg";

import type { ServerPorts } from "@/server/ports";

type SerializedError = {
  type: string;
  message: string;
  stack: string;
  code?: string;
  cause?: SerializedError;
};

/** Copies named fields only: other properties of an error may hold the values of a row. */
function serializeError(error: NodeJS.ErrnoException): SerializedError {
  // A message of SQLSTATE class 22 quotes the offending value.
  const quotesValue = error instanceof DatabaseError && error.code?.startsWith("22");
  const frames = (error.stack ?? "").split("\n").filter((line) => line.startsWith("    at "));
  return {
    type: error.name,
    message: quotesValue ? "data exception" : error.message,
    code: error.code,
    stack: frames.join("\n"),
    cause: error.cause instanceof Error ? serializeError(error.cause) : undefined,
  };
}

/** Uses the route's pattern, because a URL may hold a name or a secret. */
function serializeRequest(request: FastifyRequest) {
  return { method: request.method, route: request.routeOptions.url };
}

export function buildLoggerOptions(log: ServerPorts["log"]): FastifyServerOptions["logger"] {
  return log ? { ...log, serializers: { err: serializeError, req: serializeRequest } } : false;
}

export function addRequestLog(app: FastifyInstance): void {
  app.addHook("onResponse", (request, reply, done) => {
    request.log.info(
      {
        ...serializeRequest(request),
        statusCode: reply.statusCode,
        durationMs: Math.round(reply.elapsedTime),
        userId: request.teacher?.userId,
      },
      "request completed",
    );
    done();
  });
}
