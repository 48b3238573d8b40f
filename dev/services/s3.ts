import { randomBytes } from "node:crypto";
import { Readable } from "node:stream";

import { AwsClient } from "aws4fetch";

import type { S3Settings } from "@/server/storage/s3Client";
import { createS3Storage } from "@/server/storage/s3Storage";

/** An S3-compatible server on which tests may create buckets: `http://KEY:SECRET@HOST:PORT`. */
export const TEST_S3_URL = process.env.TEST_S3_URL || null;

export interface TemporaryBucket {
  settings: S3Settings;
  drop(): Promise<void>;
}

export async function createTemporaryBucket(serverUrl: string): Promise<TemporaryBucket> {
  const { origin, username, password } = new URL(serverUrl);
  const settings = {
    url: `${origin}/sheaf-test-${randomBytes(8).toString("hex")}`,
    region: "us-east-1",
    accessKeyId: decodeURIComponent(username),
    secretAccessKey: decodeURIComponent(password),
  };
  const client = new AwsClient({ ...settings, service: "s3" });

  async function sendBucketRequest(method: string): Promise<void> {
    const response = await client.fetch(settings.url, { method });
    const body = await response.text();
    if (!response.ok) throw new Error(`${method} ${settings.url}: ${response.status} ${body}`);
  }

  await sendBucketRequest("PUT");
  return {
    settings,
    async drop() {
      const storage = createS3Storage(settings);
      await Readable.from(storage.list()).forEach(({ key }) => storage.delete(key), {
        concurrency: 16,
      });
      await sendBucketRequest("DELETE");
    },
  };
}
