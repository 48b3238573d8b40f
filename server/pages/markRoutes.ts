import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import { z } from "zod";

import { absenceUpdateSchema, acknowledgementSchema, pageMarkSchema } from "@/contract/pages";
import { getTeacher } from "@/server/auth/authenticateTeacher";
import { RefusalError } from "@/server/http/errors";
import { REFUSAL_RESPONSES } from "@/server/http/openApi";
import type { ServerPorts } from "@/server/ports";
import {
  createSessionAuthorizer,
  sessionParamsSchema,
  studentParamsSchema,
} from "@/server/sessions/sessionAccess";

import { isAbsenceMarkSaved, isPageMarkSaved, saveAbsenceMark, savePageMark } from "./marks";

export const markRoutes: FastifyPluginAsyncZod<{ ports: ServerPorts }> = async (app, { ports }) => {
  const { db } = ports;
  const authorizeSession = createSessionAuthorizer(db);
  // HTTP clients on phones give an empty PUT a default content type, which would be refused.
  app.addContentTypeParser("*", { parseAs: "buffer" }, async () => undefined);

  app.put(
    "/sessions/:sessionId/pages/:captureId/marks/:mark",
    {
      schema: {
        summary: "Set a capture aside, or mark it as checked",
        params: sessionParamsSchema.extend({ captureId: z.uuid(), mark: pageMarkSchema }),
        response: { 200: acknowledgementSchema, ...REFUSAL_RESPONSES },
      },
    },
    async (request) => {
      const { userId } = getTeacher(request);
      const { sessionId, captureId, mark } = request.params;
      const { writeRefusal } = await authorizeSession(userId, { sessionId });

      const pageMark = { sessionId, captureId, mark, markedBy: userId };
      if (writeRefusal === null) await savePageMark(db, pageMark);
      else if (!(await isPageMarkSaved(db, pageMark))) throw new RefusalError(writeRefusal);
      return { id: captureId };
    },
  );

  app.put(
    "/sessions/:sessionId/students/:studentId/absences/:markId",
    {
      schema: {
        summary: "Mark a student absent, or withdraw that mark",
        params: studentParamsSchema.extend({ markId: z.uuid() }),
        body: absenceUpdateSchema,
        response: { 200: acknowledgementSchema, ...REFUSAL_RESPONSES },
      },
    },
    async (request) => {
      const { userId } = getTeacher(request);
      const { sessionId, studentId, markId } = request.params;
      const { writeRefusal } = await authorizeSession(userId, { sessionId, studentId });

      const absenceMark = { ...request.body, id: markId, sessionId, studentId, markedBy: userId };
      if (writeRefusal === null) await saveAbsenceMark(db, absenceMark);
      else if (!(await isAbsenceMarkSaved(db, absenceMark))) throw new RefusalError(writeRefusal);
      return { id: markId };
    },
  );
};
