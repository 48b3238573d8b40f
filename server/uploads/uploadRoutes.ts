import { Readable } from "node:stream";
import { finished } from "node:stream/promises";

import multipart from "@fastify/multipart";
import type { SwaggerTransform } from "@fastify/swagger";
import { type FastifyPluginAsyncZod, jsonSchemaTransform } from "fastify-type-provider-zod";
import { z } from "zod";

import { MAX_PAGE_BYTES, PAGE_FILE_PART, pageUploadSchema, receiptSchema } from "@/contract/pages";
import { getTeacher } from "@/server/auth/authenticateTeacher";
import { RefusalError } from "@/server/http/errors";
import { REFUSAL_RESPONSES } from "@/server/http/openApi";
import { generatePageKey } from "@/server/pages/pageKeys";
import type { ServerPorts } from "@/server/ports";
import { createSessionAuthorizer, studentParamsSchema } from "@/server/sessions/sessionAccess";

import { createUploadCommitter, findReceipt } from "./captureStore";
import { MULTIPART_LIMITS, receiveUpload } from "./receiveUpload";
import { isFilePart } from "./uploadFields";

/** The handler validates the body while streaming it, so its schema is added for OpenAPI only. */
const documentMultipartBody: SwaggerTransform = (route) => {
  const file = z.file().mime("image/jpeg").max(MAX_PAGE_BYTES);
  const body = pageUploadSchema.extend({ [PAGE_FILE_PART]: file });
  return jsonSchemaTransform({ ...route, schema: { ...route.schema, body } });
};

function discardChunks(chunks: AsyncIterable<Buffer>): Promise<void> {
  return finished(Readable.from(chunks).resume());
}

export const uploadRoutes: FastifyPluginAsyncZod<{ ports: ServerPorts }> = async (
  app,
  { ports },
) => {
  const { db, storage } = ports;
  const authorizeSession = createSessionAuthorizer(db);
  const commitUpload = createUploadCommitter(ports);
  await app.register(multipart, { limits: MULTIPART_LIMITS, isPartAFile: isFilePart });

  app.post(
    "/sessions/:sessionId/students/:studentId/pages",
    {
      config: { swaggerTransform: documentMultipartBody },
      schema: {
        summary: "Upload a page",
        consumes: ["multipart/form-data"],
        params: studentParamsSchema,
        response: { 200: receiptSchema, ...REFUSAL_RESPONSES },
      },
    },
    async (request) => {
      const { userId, schoolId } = getTeacher(request);
      const target = { ...request.params, schoolId, capturedBy: userId };
      const { pageCount, writeRefusal } = await authorizeSession(userId, request.params);

      if (writeRefusal !== null) {
        // The phone may be repeating an upload whose receipt it never got.
        const { fields } = await receiveUpload(request, pageCount, discardChunks);
        const receipt = await findReceipt(db, target, fields);
        if (!receipt) throw new RefusalError(writeRefusal);
        return receipt;
      }

      const storageKey = generatePageKey(schoolId, target.sessionId);
      const upload = await receiveUpload(request, pageCount, (chunks) =>
        storage.put(storageKey, chunks),
      );
      return commitUpload({ ...upload, target, storageKey });
    },
  );
};
