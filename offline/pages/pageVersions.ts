import type { RemotePage } from "@/contract/pages";
import type { AccountContext } from "@/offline/accountContext";
import type { StudentKey } from "@/offline/api";
import type { CaptureRow } from "@/offline/storage/rows";
import { OperationError, type PageKey } from "@/offline/types";
import type { EarlierVersion } from "@/offline/views";

import type { CaptureDraft } from "./captureChanges";
import { rethrowAsOperationError } from "./imageLoader";

/** The stored fields of a capture, from this phone or from the server. */
export type PageRecord = CaptureDraft & Pick<CaptureRow, "sha256">;

/** Neither the phone nor the server has the capture. */
export class UnknownCaptureError extends OperationError {
  constructor(captureId: string) {
    super("page_changed", `Capture ${captureId} does not exist`);
  }
}

/** Asks the server only for an inactive capture that is not on this phone. */
export async function loadPageRecord(
  context: AccountContext,
  key: PageKey & StudentKey,
): Promise<PageRecord> {
  const capture = context.model.captures.get(key.id);
  if (capture) return capture;

  const { remote } = context.model.getSession(key.sessionId);
  const activePages = remote?.students.find(({ id }) => id === key.studentId)?.pages;
  const page =
    activePages?.find(({ id }) => id === key.id) ??
    (await fetchHistory(context, key)).find(({ id }) => id === key.id);
  if (!page) throw new UnknownCaptureError(key.id);
  return convertRemotePage(page, key);
}

export async function listEarlierVersions(
  context: AccountContext,
  key: StudentKey,
  pageNo: number,
): Promise<EarlierVersion[]> {
  const { sessionId, studentId } = key;
  const isOffline = context.device.status.getState().isOnline === false;
  const history = isOffline ? [] : await fetchHistory(context, key).catch(() => []);

  const session = context.model.getSession(sessionId);
  const inactiveIds = session.getInactiveIds();
  const inactivePages = [
    ...history
      .filter((page) => !page.isActive || inactiveIds.has(page.id))
      .map((page) => convertRemotePage(page, key)),
    ...session
      .listLocalPages(studentId)
      .map(({ page }) => page)
      .filter((page) => inactiveIds.has(page.id)),
  ];

  const versionsById = new Map<string, EarlierVersion>();
  for (const { id, flags, capturedAt } of inactivePages.filter((page) => page.pageNo === pageNo)) {
    versionsById.set(id, { id, sessionId, studentId, pageNo, flags, capturedAt });
  }
  // Corrections share their source's `capturedAt`, and were listed in order of creation.
  return [...versionsById.values()].reverse().sort((a, b) => b.capturedAt - a.capturedAt);
}

async function fetchHistory(context: AccountContext, { sessionId, studentId }: StudentKey) {
  const history = await context
    .sendRequest((request) => context.ports.api.getPageHistory(request, { sessionId, studentId }))
    .catch(rethrowAsOperationError);
  return history.pages;
}

function convertRemotePage(page: RemotePage, { sessionId, studentId }: StudentKey): PageRecord {
  return {
    id: page.id,
    sessionId,
    studentId,
    pageNo: page.pageNo,
    flags: page.flags,
    paperCodeRead: page.paperCodeRead,
    bookletId: page.bookletId,
    sha256: page.sha256,
    capturedAt: Date.parse(page.capturedAt),
    supersedes: [],
    photo: null,
    photoSha256: null,
    isUncropped: false,
  };
}
