import type { RemotePage } from "@/contract/pages";

import type { CaptureRow } from "./sessionCaptures";

export const REMOTE_PAGE_COLUMNS = [
  "id",
  "pageNo",
  "sha256",
  "flags",
  "paperCodeRead",
  "bookletId",
  "capturedAt",
] as const;

export function toRemotePage(
  capture: Pick<CaptureRow, (typeof REMOTE_PAGE_COLUMNS)[number]>,
  isChecked: boolean,
): RemotePage {
  const { id, pageNo, sha256, flags, paperCodeRead, bookletId } = capture;
  const capturedAt = capture.capturedAt.toISOString();
  return { id, pageNo, sha256, flags, isChecked, paperCodeRead, bookletId, capturedAt };
}
