import Fastify, { type FastifyInstance, LogController } from "fastify";
import { serializerCompiler, validatorCompiler } from "fastify-type-provider-zod";

import { apiRoutes } from "./http/apiRoutes";
import { RefusalError, sendJsonError } from "./http/errors";
import { PROBE_ROUTES } from "./http/healthRoutes";
import { addRequestLog, buildLoggerOptions } from "./http/logging";
import type { ServerPorts } from "./ports";
import { webRoutes } from "./web/webRoutes";

const REQUEST_TIMEOUT_MS = 10 * 60 * 1000;
const IDLE_SOCKET_TIMEOUT_MS = 2 * 60 * 1000;

function addHttpsRequirement(app: FastifyInstance): void {
  app.addHook("onRequest", async (request, reply) => {
    if (request.protocol === "https") {
      reply.header("strict-transport-security", "max-age=31536000");
    } else if (!PROBE_ROUTES.includes(request.routeOptions.url ?? "")) {
      throw new RefusalError("https_required");
    }
  });
}

/** Phones and office computers are shared, so nothing is cached unless its route says so. */
function addDefaultHeaders(app: FastifyInstance): void {
  app.addHook("onRequest", (_request, reply, done) => {
    reply.header("cache-control", "no-store").header("x-content-type-options", "nosniff");
    done();
  });
}

/** `close()` would otherwise wait for the keep-alive timeout of each request that was in flight. */
function addConnectionDraining(app: FastifyInstance): void {
  app.addHook("preClose", async () => {
    const timer = setInterval(() => app.server.closeIdleConnections(), 100).unref();
    app.server.once("close", () => clearInterval(timer));
  });
}

/** Returns the server, not yet listening. The database must already be migrated. */
export function buildServer(ports: ServerPorts): FastifyInstance {
  const { tls, trustedProxies, requireHttps } = ports.settings;
  const app: FastifyInstance = Fastify({
    https: tls ?? null,
    trustProxy: trustedProxies ? [...trustedProxies] : false,
    requestTimeout: REQUEST_TIMEOUT_MS,
    connectionTimeout: IDLE_SOCKET_TIMEOUT_MS,
    logger: buildLoggerOptions(ports.log),
    logController: new LogController({ disableRequestLogging: true }),
    frameworkErrors: sendJsonError,
  });

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendJsonError);
  app.setNotFoundHandler(async () => {
    throw new RefusalError("not_found");
  });
  app.decorateRequest("teacher", null);

  addDefaultHeaders(app);
  if (requireHttps) addHttpsRequirement(app);
  addRequestLog(app);
  addConnectionDraining(app);

  app.register(apiRoutes, { ports });
  app.register(webRoutes, { ports });
  return app;
}
