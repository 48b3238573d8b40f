import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import { z } from "zod";

import { imageSizeSchema, pageHistorySchema } from "@/contract/pages";
import { getTeacher } from "@/server/auth/authenticateTeacher";
import { RefusalError } from "@/server/http/errors";
import { REFUSAL_RESPONSES } from "@/server/http/openApi";
import type { ServerPorts } from "@/server/ports";
import {
  createSessionAuthorizer,
  sessionParamsSchema,
  studentParamsSchema,
} from "@/server/sessions/sessionAccess";

import { toRemotePage } from "./remotePage";
import { listSessionCaptures } from "./sessionCaptures";
import { createThumbnail } from "./thumbnail";

export const pageRoutes: FastifyPluginAsyncZod<{ ports: ServerPorts }> = async (app, { ports }) => {
  const { db, storage } = ports;
  const authorizeSession = createSessionAuthorizer(db);

  app.get(
    "/sessions/:sessionId/students/:studentId/pages",
    {
      schema: {
        summary: "List every capture of a student, including inactive ones",
        params: studentParamsSchema,
        response: { 200: pageHistorySchema, ...REFUSAL_RESPONSES },
      },
    },
    async (request) => {
      const { sessionId, studentId } = request.params;
      await authorizeSession(getTeacher(request).userId, { sessionId, studentId });

      const pages = (await listSessionCaptures(db, sessionId))
        .filter((capture) => capture.studentId === studentId)
        .map((capture) => ({
          ...toRemotePage(
            { ...capture, capturedAt: capture.capturedAt.toISOString() },
            capture.isChecked,
          ),
          isActive: capture.isActive,
        }));
      return { pages };
    },
  );

  app.get(
    "/sessions/:sessionId/pages/:captureId/image",
    {
      schema: {
        summary: "Download a capture's JPEG or its thumbnail",
        params: sessionParamsSchema.extend({ captureId: z.uuid() }),
        querystring: z.object({ size: imageSizeSchema.default("full") }),
        response: {
          200: { description: "The image", content: { "image/jpeg": { schema: z.unknown() } } },
          ...REFUSAL_RESPONSES,
        },
      },
    },
    async (request, reply) => {
      const { sessionId, captureId } = request.params;
      await authorizeSession(getTeacher(request).userId, { sessionId });

      const capture = await db
        .selectFrom("captures")
        .select("storageKey")
        .where("id", "=", captureId)
        .where("sessionId", "=", sessionId)
        .executeTakeFirst();
      if (!capture) throw new RefusalError("page_not_found");

      const jpeg = await storage.read(capture.storageKey);
      const image = request.query.size === "thumbnail" ? await createThumbnail(jpeg) : jpeg;
      return reply.type("image/jpeg").send(image);
    },
  );
};
