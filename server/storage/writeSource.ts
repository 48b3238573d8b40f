import type { FileHandle } from "node:fs/promises";

import { UnavailableError } from "@/server/unavailableError";

import type { MediaSource } from "./mediaStorage";

export function throwStorageUnavailable(cause: unknown): never {
  throw new UnavailableError("storage", cause);
}

/** Rethrows an error of `source` unchanged. A failed write becomes an `UnavailableError`. */
export async function writeSource(
  file: FileHandle,
  source: MediaSource,
  onChunk?: (chunk: Uint8Array) => void,
): Promise<void> {
  for await (const chunk of source instanceof Uint8Array ? [source] : source) {
    onChunk?.(chunk);
    await file.appendFile(chunk).catch(throwStorageUnavailable);
  }
}
