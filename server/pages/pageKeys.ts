import { randomUUID } from "node:crypto";

const PAGE_KEY_PATTERN = /^[\da-f-]{36}\/pages\/([\da-f-]{36})\/[\da-f-]{36}\.jpg$/;

/** Each request has its own key, so cleaning up after one cannot delete another's bytes. */
export function generatePageKey(schoolId: string, sessionId: string): string {
  return `${schoolId}/pages/${sessionId}/${randomUUID()}.jpg`;
}

/** Returns null if `key` is not the key of a page. */
export function getPageKeySessionId(key: string): string | null {
  return PAGE_KEY_PATTERN.exec(key)?.[1] ?? null;
}
