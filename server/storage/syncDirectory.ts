import { open } from "node:fs/promises";

/** Flushes whose fsync has not been issued yet, by directory. */
const pendingFlushes = new Map<string, Promise<void>>();

async function flushDirectory(directory: string): Promise<void> {
  const handle = await open(directory, "r").finally(() => pendingFlushes.delete(directory));
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

/**
 * Makes the entries of `directory` durable. Parallel callers share one fsync, but only one that is
 * issued after their call, since an earlier one may miss their entry.
 */
export async function syncDirectory(directory: string): Promise<void> {
  // Windows cannot flush a directory; NTFS journals the rename instead.
  if (process.platform === "win32") return;

  const flush = pendingFlushes.get(directory) ?? flushDirectory(directory);
  pendingFlushes.set(directory, flush);
  await flush;
}
