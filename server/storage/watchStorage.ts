import { createWatchdog } from "@/server/watchdog";

import type { MediaStorage } from "./mediaStorage";

/** Wraps `storage` so that requests fail, instead of hanging, when the store stops responding. */
export function watchStorage(storage: MediaStorage, silenceTimeoutMs: number): MediaStorage {
  const watch = createWatchdog({
    dependency: "storage",
    probe: () => storage.checkHealth(),
    silenceTimeoutMs,
  });

  return {
    ...storage,
    read: (key) => watch(storage.read(key)),
    delete: (key) => watch(storage.delete(key)),
    checkHealth: () => watch(storage.checkHealth()),

    async put(key, source) {
      // A slow client is not a silent store.
      let isWaitingForSource = false;
      let isAbandoned = false;

      function beginSourceRead() {
        if (isAbandoned) throw new Error(`The put of "${key}" timed out`);
        isWaitingForSource = true;
      }

      async function* readSource() {
        try {
          beginSourceRead();
          for await (const chunk of source instanceof Uint8Array ? [source] : source) {
            isWaitingForSource = false;
            yield chunk;
            beginSourceRead();
          }
        } finally {
          isWaitingForSource = false;
        }
      }

      const operation = storage.put(key, readSource());
      try {
        await watch(operation, () => isWaitingForSource);
      } catch (error) {
        isAbandoned = true;
        // No row will refer to a put that completes late. `npm run verify` finds any that remains.
        operation.then(() => storage.delete(key)).catch(() => {});
        throw error;
      }
    },
  };
}
