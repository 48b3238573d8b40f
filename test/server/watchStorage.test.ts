import { afterEach, beforeEach, expect, it, vi } from "vitest";

import type { MediaStorage } from "@/server/storage/mediaStorage";
import { watchStorage } from "@/server/storage/watchStorage";
import { UnavailableError } from "@/server/unavailableError";

const SILENCE_TIMEOUT_MS = 5000;
const LONG_DELAY_MS = 10 * SILENCE_TIMEOUT_MS;
const BYTES = Buffer.from("page");

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function waitMs(delayMs = 0) {
  return new Promise<void>((resolve) => setTimeout(resolve, delayMs));
}

/** An in-memory store whose methods take `delaysMs[method]`. A put delays after its last chunk. */
function createWatchedStore(delaysMs: Partial<Record<keyof MediaStorage, number>>) {
  const objects = new Map<string, Buffer>();
  const store = {
    async put(key, source) {
      const chunks = [];
      for await (const chunk of source) chunks.push(chunk);
      await waitMs(delaysMs.put);
      objects.set(key, Buffer.concat(chunks));
    },
    read: (key) => waitMs(delaysMs.read).then(() => objects.get(key)),
    delete: (key) => waitMs(delaysMs.delete).then(() => void objects.delete(key)),
    checkHealth: () => waitMs(delaysMs.checkHealth),
  } as MediaStorage;
  return { objects, storage: watchStorage(store, SILENCE_TIMEOUT_MS) };
}

/** Runs every timer, and returns how and when `operation` settled. */
async function runToCompletion(operation: Promise<unknown>) {
  const startMs = Date.now();
  const getOutcome = (error: unknown) => ({ error, elapsedMs: Date.now() - startMs });
  const outcome = operation.then(() => getOutcome(null), getOutcome);
  await vi.runAllTimersAsync();
  return outcome;
}

it.each(["put", "read", "delete", "checkHealth"] as const)(
  "fails %s at the timeout when the store hangs",
  async (method) => {
    const { storage } = createWatchedStore({ [method]: LONG_DELAY_MS, checkHealth: LONG_DELAY_MS });
    expect(await runToCompletion(storage[method]("key", BYTES))).toEqual({
      error: expect.any(UnavailableError),
      elapsedMs: SILENCE_TIMEOUT_MS,
    });
  },
);

it("deletes an object whose put completes after the timeout", async () => {
  const { storage, objects } = createWatchedStore({
    put: LONG_DELAY_MS,
    checkHealth: LONG_DELAY_MS,
  });
  await runToCompletion(storage.put("key", BYTES));
  expect(objects.size).toBe(0);
});

it("waits for a slow put while the store answers probes", async () => {
  const { storage, objects } = createWatchedStore({ put: LONG_DELAY_MS });
  expect((await runToCompletion(storage.put("key", BYTES))).error).toBeNull();
  expect(objects.get("key")).toEqual(BYTES);
});

it("does not count the time spent waiting for a slow client", async () => {
  async function* sendSlowly() {
    yield BYTES;
    await waitMs(LONG_DELAY_MS);
    yield BYTES;
  }
  const { storage } = createWatchedStore({ checkHealth: LONG_DELAY_MS });
  expect((await runToCompletion(storage.put("key", sendSlowly()))).error).toBeNull();
});
