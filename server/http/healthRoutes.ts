import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import { sql } from "kysely";
import { z } from "zod";

import type { ServerPorts } from "@/server/ports";

import { emptyResponseSchema, REFUSAL_RESPONSES } from "./openApi";

/** A load balancer calls these directly, so they are also served over plain HTTP. */
export const PROBE_ROUTES = ["/health", "/ready"];

const statusSchema = z.object({ status: z.literal("ok") });
const OK = { status: "ok" } as const;

export const healthRoutes: FastifyPluginAsyncZod<{ ports: ServerPorts }> = async (
  app,
  { ports },
) => {
  // Anyone may call /ready, and each check syncs a file, so parallel requests share one.
  let pendingCheck: Promise<unknown> | undefined;
  function checkDependencies() {
    pendingCheck ??= Promise.all([
      sql`select 1`.execute(ports.db),
      ports.storage.checkHealth(),
    ]).finally(() => {
      pendingCheck = undefined;
    });
    return pendingCheck;
  }

  app.get(
    "/ping",
    {
      logLevel: "warn",
      schema: {
        summary: "Reachability check for phones",
        security: [],
        response: { 204: emptyResponseSchema },
      },
    },
    async (_request, reply) => reply.code(204).send(null),
  );

  app.get(
    "/health",
    {
      logLevel: "warn",
      schema: {
        summary: "Liveness: the process is running",
        security: [],
        response: { 200: statusSchema },
      },
    },
    async () => OK,
  );

  app.get(
    "/ready",
    {
      logLevel: "warn",
      schema: {
        summary: "Readiness: PostgreSQL and media storage respond",
        security: [],
        response: { 200: statusSchema, ...REFUSAL_RESPONSES },
      },
    },
    async () => {
      await checkDependencies();
      return OK;
    },
  );
};
