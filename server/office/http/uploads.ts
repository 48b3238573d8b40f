import type { FastifyRequest } from "fastify";

import { RefusalError } from "@/server/http/errors";
import { cleanText, MAX_NAME_LENGTH } from "@/server/office/fields";
import { formatMegabytes } from "@/server/office/wording";

import { FormError, type FormValues } from "./formValues";

const MAX_FIELD_COUNT = 16;
/** Up to this multiple of the limit, the body is read so that the form can show the error. */
const MAX_OVERSIZE_FACTOR = 3;

export class UploadedFile {
  constructor(
    readonly fileName: string,
    readonly bytes: Buffer,
    readonly isTruncated: boolean,
  ) {}
}

export function describeSizeLimit(maxBytes: number): string {
  return `This file is too large. The limit is ${formatMegabytes(maxBytes)}.`;
}

/** Buffers a multipart form with at most one file. `maxBytes` applies to each part. */
export async function readMultipartForm(
  request: FastifyRequest,
  maxBytes: number,
): Promise<FormValues> {
  // Browsers always declare the length of a form. NaN, for a missing header, is also refused.
  const contentLength = Number(request.headers["content-length"]);
  if (!(contentLength <= maxBytes * MAX_OVERSIZE_FACTOR)) throw new RefusalError("too_large");

  // `parts()` never settles if the client has already disconnected.
  if (request.raw.destroyed) throw new RefusalError("invalid_request");

  const limits = { files: 1, fields: MAX_FIELD_COUNT, fileSize: maxBytes, fieldSize: maxBytes };
  const values: FormValues = {};
  try {
    for await (const part of request.parts({ limits })) {
      if (part.type === "field") {
        if (part.valueTruncated) throw new RefusalError("too_large");
        values[part.fieldname] = String(part.value);
        continue;
      }
      const bytes = await part.toBuffer();
      const fileName = cleanText(part.filename ?? "").slice(-MAX_NAME_LENGTH);
      // An empty file input is sent as a part without a file name.
      if (fileName) values[part.fieldname] = new UploadedFile(fileName, bytes, part.file.truncated);
    }
  } catch (error) {
    throw error instanceof RefusalError ? error : new RefusalError("invalid_request");
  }
  return values;
}

/** Returns null if no file was chosen. Throws a `FormError` if the file exceeded its limit. */
export function getUploadedFile(values: FormValues, fieldName: string): UploadedFile | null {
  const file = values[fieldName];
  if (!(file instanceof UploadedFile)) return null;
  if (file.isTruncated) throw new FormError({ [fieldName]: describeSizeLimit(file.bytes.length) });
  return file;
}
