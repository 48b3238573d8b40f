import type { FileHandle } from "node:fs/promises";
import http, { type IncomingMessage } from "node:http";
import https from "node:https";
import { pipeline } from "node:stream/promises";

import { AwsV4Signer } from "aws4fetch";

import { throwStorageUnavailable } from "./writeSource";

const MAX_CONNECTIONS = 64;
/** Shorter than the idle timeout of common stores, so that a request rarely meets a closed socket. */
const IDLE_CONNECTION_TIMEOUT_MS = 4000;

export interface S3Settings {
  /** The bucket's address, in path style or virtual-hosted style. */
  url: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
  timeoutMs?: number;
}

interface S3RequestBody {
  file: FileHandle;
  byteCount: number;
  sha256: string;
}

export interface S3Response {
  status: number;
  body: Buffer;
}

/** Uses node:http, because `fetch` has no connection limit and buffers a streamed body. */
export function createS3Client({ url: bucketUrl, timeoutMs = 15_000, ...credentials }: S3Settings) {
  const transport = new URL(bucketUrl).protocol === "https:" ? https : http;
  const agent = new transport.Agent({
    keepAlive: true,
    maxSockets: MAX_CONNECTIONS,
    timeout: IDLE_CONNECTION_TIMEOUT_MS,
  });
  const signerOptions = { ...credentials, service: "s3", cache: new Map() };

  async function sendSignedRequest(
    method: string,
    url: string,
    body?: S3RequestBody,
  ): Promise<S3Response> {
    const bodyHeaders = body && {
      "content-length": String(body.byteCount),
      "x-amz-content-sha256": body.sha256,
    };
    const signed = await new AwsV4Signer({
      ...signerOptions,
      method,
      url,
      headers: bodyHeaders,
    }).sign();
    const headers = Object.fromEntries(signed.headers);
    const signal = AbortSignal.timeout(timeoutMs);

    const response = await new Promise<IncomingMessage>((resolve, reject) => {
      const request = transport.request(url, { agent, method, headers, signal }, resolve);
      request.on("error", reject);
      // A request that is waiting for a connection holds none of its body in memory.
      request.once("socket", () => {
        const source = body?.file.createReadStream({ start: 0, autoClose: false }) ?? [];
        pipeline(source, request).catch(reject);
      });
    });
    return { status: response.statusCode!, body: Buffer.concat(await response.toArray()) };
  }

  return (method: string, url: string, body?: S3RequestBody) =>
    sendSignedRequest(method, url, body).catch(throwStorageUnavailable);
}
