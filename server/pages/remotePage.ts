import type { RemotePage } from "@/contract/pages";

/** Copies only the fields that phones may see. */
export function toRemotePage(
  capture: Omit<RemotePage, "isChecked">,
  isChecked: boolean,
): RemotePage {
  const { id, pageNo, sha256, flags, paperCodeRead, bookletId, capturedAt } = capture;
  return { id, pageNo, sha256, flags, isChecked, paperCodeRead, bookletId, capturedAt };
}
