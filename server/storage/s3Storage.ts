import { createHash, randomUUID } from "node:crypto";
import { type FileHandle, open, unlink } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { AwsClient } from "aws4fetch";
import { XMLParser } from "fast-xml-parser";
import { z } from "zod";

import { assertValidKey, type MediaStorage, MissingObjectError } from "./mediaStorage";
import { throwStorageUnavailable, writeSource } from "./writeSource";

export interface S3Settings {
  /** The bucket's address, in path style or virtual-hosted style. */
  url: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
  timeoutMs?: number;
}

interface S3Response {
  status: number;
  body: Buffer;
}

const xmlParser = new XMLParser({ parseTagValue: false, isArray: (tag) => tag === "Contents" });
const errorSchema = z.object({ Error: z.object({ Code: z.string() }) });
const listingSchema = z.object({
  ListBucketResult: z.object({
    Contents: z.array(z.object({ Key: z.string(), LastModified: z.coerce.date() })).default([]),
    NextContinuationToken: z.string().optional(),
  }),
});

function getErrorCode({ body }: S3Response): string | undefined {
  return errorSchema.safeParse(xmlParser.parse(body)).data?.Error.Code;
}

function assertSuccess(response: S3Response): void {
  if (response.status < 300) return;
  throwStorageUnavailable(
    new Error(
      `S3 responded with ${response.status} (${getErrorCode(response) ?? "no error code"})`,
    ),
  );
}

/** The file is unlinked at once, so not even a killed process leaves it behind. */
async function openSpoolFile(): Promise<FileHandle> {
  const spoolPath = path.join(tmpdir(), `sheaf-${randomUUID()}`);
  const file = await open(spoolPath, "wx+", 0o600);
  await unlink(spoolPath);
  return file;
}

export function createS3Storage({
  url,
  timeoutMs = 15_000,
  ...credentials
}: S3Settings): MediaStorage {
  const bucketUrl = url.replace(/\/+$/, "");
  const client = new AwsClient({ ...credentials, service: "s3", retries: 0 });

  function getObjectUrl(key: string): string {
    assertValidKey(key);
    return `${bucketUrl}/${key}`;
  }

  async function sendRequest(requestUrl: string, init: RequestInit = {}): Promise<S3Response> {
    try {
      const response = await client.fetch(requestUrl, {
        ...init,
        signal: AbortSignal.timeout(timeoutMs),
      });
      return { status: response.status, body: Buffer.from(await response.arrayBuffer()) };
    } catch (error) {
      throwStorageUnavailable(error);
    }
  }

  return {
    // S3 needs the length and hash before the first byte, so the source is spooled to disk first.
    async put(key, source) {
      const objectUrl = getObjectUrl(key);
      const spoolFile = await openSpoolFile().catch(throwStorageUnavailable);
      try {
        const hash = createHash("sha256");
        let byteCount = 0;
        await writeSource(spoolFile, source, (chunk) => {
          hash.update(chunk);
          byteCount += chunk.length;
        });

        const headers = {
          "content-length": String(byteCount),
          "x-amz-content-sha256": hash.digest("hex"),
        };
        const body = spoolFile.createReadStream({ start: 0, autoClose: false });
        // The DOM typings lack Node's support for a stream as the body.
        const init = {
          method: "PUT",
          headers,
          body,
          duplex: "half",
          redirect: "error",
        } as unknown as RequestInit;
        assertSuccess(await sendRequest(objectUrl, init));
      } finally {
        await spoolFile.close();
      }
    },

    async read(key) {
      const response = await sendRequest(getObjectUrl(key));
      if (response.status === 404 && getErrorCode(response) === "NoSuchKey")
        throw new MissingObjectError(key);
      assertSuccess(response);
      return response.body;
    },

    async delete(key) {
      assertSuccess(await sendRequest(getObjectUrl(key), { method: "DELETE" }));
    },

    async *list() {
      const query = new URLSearchParams({ "list-type": "2" });
      while (true) {
        const response = await sendRequest(`${bucketUrl}?${query}`);
        assertSuccess(response);
        const listing = listingSchema.parse(xmlParser.parse(response.body)).ListBucketResult;
        yield* listing.Contents.map(({ Key, LastModified }) => ({
          key: Key,
          modifiedAt: LastModified,
        }));
        if (!listing.NextContinuationToken) return;
        query.set("continuation-token", listing.NextContinuationToken);
      }
    },

    async checkHealth() {
      assertSuccess(await sendRequest(bucketUrl, { method: "HEAD" }));
    },

    // An interrupted PUT creates no object.
    async deleteAbandonedUploads() {},
  };
}
