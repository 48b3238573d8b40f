import type { SessionCapture } from "@/server/pages/sessionCaptures";

import { isSameSlot } from "./script";

/** Returns the captures in the same slot, and those linked to them by `supersedes`, newest first. */
export function listVersions(
  capture: SessionCapture,
  sessionCaptures: readonly SessionCapture[],
): SessionCapture[] {
  const versions = new Set([
    capture,
    ...sessionCaptures.filter((other) => isSameSlot(capture, other)),
  ]);
  // The iterator also visits the versions that the loop adds.
  for (const version of versions) {
    for (const other of sessionCaptures) {
      if (version.supersedes.includes(other.id) || other.supersedes.includes(version.id))
        versions.add(other);
    }
  }
  return [...versions].sort((a, b) => b.receivedAt.getTime() - a.receivedAt.getTime());
}
