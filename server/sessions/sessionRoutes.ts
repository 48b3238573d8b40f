import compress from "@fastify/compress";
import type { FastifyRequest } from "fastify";
import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";

import {
  remoteSessionSchema,
  sessionListQuerySchema,
  sessionListSchema,
} from "@/contract/sessions";
import { getTeacher } from "@/server/auth/authenticateTeacher";
import { RefusalError } from "@/server/http/errors";
import { emptyResponseSchema, REFUSAL_RESPONSES } from "@/server/http/openApi";
import type { ServerPorts } from "@/server/ports";

import { loadRemoteSessions } from "./remoteSessions";
import { sessionParamsSchema } from "./sessionAccess";
import { computeRevision, listSessionRosters } from "./sessionRosters";

/** A weak comparison, because a proxy that compresses a response prefixes its ETag with `W/`. */
function matchesEtag(request: FastifyRequest, etag: string): boolean {
  const candidates = request.headers["if-none-match"]?.split(",") ?? [];
  return candidates.some((candidate) => candidate.trim().replace(/^W\//, "") === etag);
}

// The ETag is computed before the pages are loaded. It may be older than the body, which costs one
// more download, but it is never newer.
export const sessionRoutes: FastifyPluginAsyncZod<{ ports: ServerPorts }> = async (
  app,
  { ports },
) => {
  const { db } = ports;
  // Ids and hashes dominate the compressed size, so a higher level gains little.
  await app.register(compress, { encodings: ["gzip"], zlibOptions: { level: 1 } });

  app.get(
    "/sessions",
    {
      schema: {
        summary: "List the teacher's sessions with their students and active pages",
        querystring: sessionListQuerySchema,
        response: { 200: sessionListSchema, 304: emptyResponseSchema, ...REFUSAL_RESPONSES },
      },
    },
    async (request, reply) => {
      const rosters = await listSessionRosters(db, getTeacher(request).userId);
      const etag = `"${computeRevision(rosters.map(({ revision }) => revision))}"`;
      reply.header("etag", etag);
      if (matchesEtag(request, etag)) return reply.code(304).send(null);

      const knownRevisions = new Set(request.query.known?.split(","));
      const changedRosters = rosters.filter(({ revision }) => !knownRevisions.has(revision));
      return {
        sessionIds: rosters.map(({ id }) => id),
        sessions: await loadRemoteSessions(db, changedRosters),
      };
    },
  );

  app.get(
    "/sessions/:sessionId",
    {
      schema: {
        summary: "Get one session with its students and active pages",
        params: sessionParamsSchema,
        response: { 200: remoteSessionSchema, 304: emptyResponseSchema, ...REFUSAL_RESPONSES },
      },
    },
    async (request, reply) => {
      const { userId } = getTeacher(request);
      const rosters = await listSessionRosters(db, userId, request.params.sessionId);
      if (rosters.length === 0) throw new RefusalError("session_not_assigned");

      const etag = `"${rosters[0].revision}"`;
      reply.header("etag", etag);
      if (matchesEtag(request, etag)) return reply.code(304).send(null);
      const [session] = await loadRemoteSessions(db, rosters);
      return session;
    },
  );
};
