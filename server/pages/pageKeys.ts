import { randomUUID } from "node:crypto";

const PAGE_KEY_PATTERN = /^[\da-f-]{36}\/pages\/[\d-]{10}\/([\da-f-]{36})_[\da-f-]{36}\.jpg$/;

/**
 * Each request has its own key, so cleaning up after one cannot delete another's bytes. A school's
 * uploads of one day share a directory, and so share its fsyncs.
 */
export function generatePageKey(schoolId: string, sessionId: string): string {
  const utcDate = new Date().toISOString().slice(0, 10);
  return `${schoolId}/pages/${utcDate}/${sessionId}_${randomUUID()}.jpg`;
}

/** Returns null if `key` is not the key of a page. */
export function getPageKeySessionId(key: string): string | null {
  return PAGE_KEY_PATTERN.exec(key)?.[1] ?? null;
}
