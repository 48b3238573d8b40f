import type { FileHandle } from "node:fs/promises";

import { UnavailableError } from "@/server/unavailableError";

import type { MediaSource } from "./mediaStorage";

/** A write costs a round trip to the thread pool, so chunks are gathered up to this size. */
const WRITE_BUFFER_BYTES = 256 * 1024;

export function throwStorageUnavailable(cause: unknown): never {
  throw new UnavailableError("storage", cause);
}

async function writeChunks(
  file: FileHandle,
  chunks: Uint8Array[],
  byteCount: number,
): Promise<void> {
  const { bytesWritten } = await file.writev(chunks).catch(throwStorageUnavailable);
  // A disk that fills up mid-write reports a short count instead of an error.
  if (bytesWritten !== byteCount) {
    throwStorageUnavailable(new Error(`Wrote ${bytesWritten} of ${byteCount} bytes`));
  }
}

/** Rethrows an error of `source` unchanged. A failed write becomes an `UnavailableError`. */
export async function writeSource(
  file: FileHandle,
  source: MediaSource,
  onChunk?: (chunk: Uint8Array) => void,
): Promise<void> {
  let chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of source instanceof Uint8Array ? [source] : source) {
    onChunk?.(chunk);
    chunks.push(chunk);
    byteCount += chunk.length;
    if (byteCount >= WRITE_BUFFER_BYTES) {
      await writeChunks(file, chunks, byteCount);
      chunks = [];
      byteCount = 0;
    }
  }
  await writeChunks(file, chunks, byteCount);
}
