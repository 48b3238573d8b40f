import { createHash, randomUUID } from "node:crypto";
import { type FileHandle, open, unlink } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { XMLParser } from "fast-xml-parser";
import { z } from "zod";

import { assertValidKey, type MediaStorage, MissingObjectError } from "./mediaStorage";
import { createS3Client, type S3Response, type S3Settings } from "./s3Client";
import { throwStorageUnavailable, writeSource } from "./writeSource";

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

export function createS3Storage(settings: S3Settings): MediaStorage {
  const bucketUrl = settings.url.replace(/\/+$/, "");
  const sendRequest = createS3Client(settings);

  function getObjectUrl(key: string): string {
    assertValidKey(key);
    return `${bucketUrl}/${key}`;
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

        const body = { file: spoolFile, byteCount, sha256: hash.digest("hex") };
        assertSuccess(await sendRequest("PUT", objectUrl, body));
      } finally {
        await spoolFile.close();
      }
    },

    async read(key) {
      const response = await sendRequest("GET", getObjectUrl(key));
      if (response.status === 404 && getErrorCode(response) === "NoSuchKey")
        throw new MissingObjectError(key);
      assertSuccess(response);
      return response.body;
    },

    async delete(key) {
      assertSuccess(await sendRequest("DELETE", getObjectUrl(key)));
    },

    async *list() {
      const query = new URLSearchParams({ "list-type": "2" });
      while (true) {
        const response = await sendRequest("GET", `${bucketUrl}?${query}`);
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
      assertSuccess(await sendRequest("HEAD", bucketUrl));
    },

    // An interrupted PUT creates no object.
    async deleteAbandonedUploads() {},
  };
}
