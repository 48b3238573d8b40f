import { Readable } from "node:stream";
import { finished } from "node:stream/promises";

import multipart from "@fastify/multipart";
import type { SwaggerTransform } from "@fastify/swagger";
import { type FastifyPluginAsyncZod, jsonSchemaTransform } from "fastify-type-provider-zod";
import { z } from "zod";

import {
  MAX_PAGE_BYTES,
  PAGE_FILE_PART,
  pageUploadSchema,
  type Receipt,
  receiptSchema,
} from "@/contract/pages";
import { getTeacher } from "@/server/auth/authenticateTeacher";
import { RefusalError } from "@/server/http/errors";
import { REFUSAL_RESPONSES } from "@/server/http/openApi";
import { generatePageKey } from "@/server/pages/pageKeys";
import type { ServerPorts } from "@/server/ports";
import { authorizeSession, studentParamsSchema } from "@/server/sessions/sessionAccess";
import { UnknownOutcomeError } from "@/server/unavailableError";

import { findReceipt, insertCapture, type UploadTarget } from "./captureStore";
import { MULTIPART_LIMITS, type ReceivedUpload, receiveUpload } from "./receiveUpload";

/** The handler validates the body while streaming it, so its schema is added for OpenAPI only. */
const documentMultipartBody: SwaggerTransform = (route) => {
  const file = z.file().mime("image/jpeg").max(MAX_PAGE_BYTES);
  const body = pageUploadSchema.extend({ [PAGE_FILE_PART]: file });
  return jsonSchemaTransform({ ...route, schema: { ...route.schema, body } });
};

function discardChunks(chunks: AsyncIterable<Buffer>): Promise<void> {
  return finished(Readable.from(chunks).resume());
}

/** Records the object at `storageKey` as a capture, or deletes it if no row refers to it. */
async function commitUpload(
  { db, storage }: ServerPorts,
  target: UploadTarget,
  upload: ReceivedUpload,
  storageKey: string,
): Promise<Receipt> {
  let mayBeReferenced = false;
  try {
    const isKnownRepeat =
      upload.fields.captureId === undefined &&
      (await findReceipt(db, target, upload.fields)) !== null;
    const newReceipt = isKnownRepeat ? null : await insertCapture(db, target, upload, storageKey);
    mayBeReferenced = newReceipt !== null;

    const receipt = newReceipt ?? (await findReceipt(db, target, upload.fields));
    if (!receipt) throw new RefusalError("capture_conflict");
    return receipt;
  } catch (error) {
    // An insert may have committed although its response was lost.
    mayBeReferenced = error instanceof UnknownOutcomeError;
    throw error;
  } finally {
    if (!mayBeReferenced) await storage.delete(storageKey);
  }
}

export const uploadRoutes: FastifyPluginAsyncZod<{ ports: ServerPorts }> = async (
  app,
  { ports },
) => {
  const { db, storage } = ports;
  await app.register(multipart, { limits: MULTIPART_LIMITS });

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
      const { pageCount, writeRefusal } = await authorizeSession(db, userId, request.params);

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
      return commitUpload(ports, target, upload, storageKey);
    },
  );
};
