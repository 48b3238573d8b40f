import { createHash } from "node:crypto";

import type { Database } from "@/server/db/tables";
import { getPageKeySessionId } from "@/server/pages/pageKeys";

import type { MediaStorage } from "./mediaStorage";
import { checkObject } from "./verifyMedia";

/** A younger object may belong to a request that is about to insert its row. */
const MIN_ORPHAN_AGE_MS = 60 * 60 * 1000;

/**
 * A page image that no row refers to. One remains when a process dies between storing an image and
 * inserting its row, or when an older database backup is restored.
 */
export interface Orphan {
  key: string;
  /** A capture of the same session has the same bytes intact, so deleting this loses nothing. */
  isRedundant: boolean;
}

export async function* listOrphans(db: Database, storage: MediaStorage): AsyncIterable<Orphan> {
  const cutoffMs = Date.now() - MIN_ORPHAN_AGE_MS;
  // Listings are grouped by key prefix, so each session is loaded once.
  let loadedSessionId: string | null = null;
  let captures: { storageKey: string; sha256: string }[] = [];

  for await (const { key, modifiedAt } of storage.list()) {
    const sessionId = getPageKeySessionId(key);
    if (sessionId === null || modifiedAt.getTime() > cutoffMs) continue;

    if (sessionId !== loadedSessionId) {
      captures = await db
        .selectFrom("captures")
        .select(["storageKey", "sha256"])
        .where("sessionId", "=", sessionId)
        .execute();
      loadedSessionId = sessionId;
    }
    if (captures.some(({ storageKey }) => storageKey === key)) continue;

    const sha256 = createHash("sha256")
      .update(await storage.read(key))
      .digest("hex");
    const copy = captures.find((capture) => capture.sha256 === sha256);
    const copyState = copy && (await checkObject(storage, copy.storageKey, sha256));
    yield { key, isRedundant: copyState === "intact" };
  }
}
