import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";

import { credentialsSchema, grantExchangeSchema } from "@/contract/auth";
import { emptyResponseSchema, REFUSAL_RESPONSES } from "@/server/http/openApi";
import type { ServerPorts } from "@/server/ports";

import { createTeacherAuthenticator, getBearerToken } from "./authenticateTeacher";
import { exchangeGrant } from "./grants";
import { revokeToken } from "./tokens";

export const tokenRoutes: FastifyPluginAsyncZod<{ ports: ServerPorts }> = async (
  app,
  { ports },
) => {
  const { db } = ports;

  app.post(
    "/auth/session",
    {
      schema: {
        summary: "Exchange a sign-in grant for a bearer token",
        security: [],
        body: grantExchangeSchema,
        response: { 200: credentialsSchema, ...REFUSAL_RESPONSES },
      },
    },
    (request) => exchangeGrant(db, request.body),
  );

  app.delete(
    "/auth/session",
    {
      onRequest: createTeacherAuthenticator(db),
      schema: {
        summary: "Revoke the bearer token",
        response: { 204: emptyResponseSchema, ...REFUSAL_RESPONSES },
      },
    },
    async (request, reply) => {
      await revokeToken(db, getBearerToken(request));
      return reply.code(204).send(null);
    },
  );
};
