import { createHash } from "node:crypto";

import type { FastifyError, FastifyRequest } from "fastify";

import { MAX_PAGE_BYTES, MAX_PAGE_PIXELS, PAGE_FILE_PART, type PageUpload } from "@/contract/pages";
import { RefusalError } from "@/server/http/errors";

import { type ImageDimensions, JpegInspector } from "./jpegInspector";
import { parseUploadFields, type TextPart } from "./uploadFields";

export const MULTIPART_LIMITS = {
  parts: 16,
  files: 1,
  fieldSize: 64 * 1024,
  // The parser truncates silently, so it must pass on the byte that exceeds the limit.
  fileSize: MAX_PAGE_BYTES + 1,
};
const MAX_REQUEST_BYTES = MAX_PAGE_BYTES + MULTIPART_LIMITS.parts * MULTIPART_LIMITS.fieldSize;
const FILE_SIZE_DETAIL = `The image may have at most ${MAX_PAGE_BYTES} bytes`;

interface ReceivedImage extends ImageDimensions {
  sha256: string;
  byteCount: number;
}

export interface ReceivedUpload {
  fields: PageUpload;
  image: ReceivedImage;
}

/** Yields the chunks of `file` unchanged, and returns what it measured of them. */
async function* inspectImage(file: AsyncIterable<Buffer>): AsyncGenerator<Buffer, ReceivedImage> {
  const hash = createHash("sha256");
  const inspector = new JpegInspector();
  let byteCount = 0;

  for await (const chunk of file) {
    byteCount += chunk.length;
    if (byteCount > MAX_PAGE_BYTES) throw new RefusalError("too_large", FILE_SIZE_DETAIL);
    inspector.update(chunk);
    if (inspector.isInvalid) throw new RefusalError("not_jpeg");
    hash.update(chunk);
    yield chunk;
  }

  const dimensions = inspector.getDimensions();
  if (!dimensions) throw new RefusalError("not_jpeg", "The file ends before the image does");
  if (dimensions.width * dimensions.height > MAX_PAGE_PIXELS) {
    throw new RefusalError("too_large", `The image may have at most ${MAX_PAGE_PIXELS} pixels`);
  }
  return { ...dimensions, byteCount, sha256: hash.digest("hex") };
}

/** Yields the image's chunks and returns all parts, which may come in any order. */
async function* readParts(request: FastifyRequest): AsyncGenerator<Buffer, ReceivedUpload> {
  // The parser would wait forever for a request that closed while it was being authorised.
  if (request.raw.destroyed) throw new RefusalError("invalid_request", "The connection closed");

  const textParts: TextPart[] = [];
  let image: ReceivedImage | undefined;
  try {
    for await (const part of request.parts()) {
      if (part.type === "field") textParts.push(part);
      else image = yield* inspectImage(part.file);
    }
  } catch (error) {
    if (error instanceof RefusalError) throw error;
    // Malformed or interrupted multipart data, or one of MULTIPART_LIMITS.
    const { statusCode, message } = error as FastifyError;
    throw new RefusalError(statusCode === 413 ? "too_large" : "invalid_request", message);
  }

  if (!image) throw new RefusalError("invalid_request", `File part "${PAGE_FILE_PART}" is missing`);
  return { fields: parseUploadFields(textParts), image };
}

/**
 * Streams the request's JPEG into `consume`. Every check runs before that stream ends, so the
 * stream of a refused upload throws and its consumer keeps nothing.
 */
export async function receiveUpload(
  request: FastifyRequest,
  pageCount: number,
  consume: (chunks: AsyncIterable<Buffer>) => Promise<void>,
): Promise<ReceivedUpload> {
  if (Number(request.headers["content-length"]) > MAX_REQUEST_BYTES) {
    throw new RefusalError("too_large", FILE_SIZE_DETAIL);
  }

  let upload: ReceivedUpload | undefined;
  async function* streamImage() {
    upload = yield* readParts(request);
    const { fields, image } = upload;
    if (fields.sha256 !== image.sha256) throw new RefusalError("hash_mismatch");
    if (fields.pageNo < 1 || fields.pageNo > pageCount) {
      throw new RefusalError("page_out_of_range", `Part "pageNo" must be from 1 to ${pageCount}`);
    }
  }

  try {
    await consume(streamImage());
  } catch (error) {
    // Discard the rest of the body: many clients read the response only after sending all of it.
    request.raw.unpipe().resume();
    throw error;
  }
  if (!upload) throw new Error("consume() resolved before the end of the stream");
  return upload;
}
