import type { AccountContext } from "@/offline/accountContext";
import type { AccountModel } from "@/offline/model/accountModel";
import type { PageKey } from "@/offline/types";
import type { PageView } from "@/offline/views";

import { mergeChanges, planDiscard } from "./captureChanges";
import { requireActivePage } from "./lookups";
import { createMarkJob } from "./marks";
import type { PageCopier, PageCopy } from "./pageCopier";
import { UnknownCaptureError } from "./pageVersions";

export async function undoShot(
  context: AccountContext,
  copier: PageCopier,
  key: PageKey,
): Promise<void> {
  const { model, writeLock } = context;
  if (await discardIfUnsent(context, key)) return;

  // The server may hold the page, and superseding is permanent there. So the page is set aside,
  // and its predecessors return as new captures.
  const page = requireActivePage(model, key);
  const copies: PageCopy[] = [];
  for (const source of listPredecessors(model, page)) {
    try {
      copies.push(await copier.copyPage(source));
    } catch (error) {
      const wasDiscarded = error instanceof UnknownCaptureError;
      if (!wasDiscarded) throw error;
    }
  }

  await writeLock.runExclusive(async () => {
    requireActivePage(model, key);
    await context.commitChanges(
      mergeChanges([
        { jobs: [createMarkJob(context, page, "set_aside")] },
        ...copies.map((copy) => copier.planCopy(copy, [copy.source.id])),
      ]),
    );
  });
}

/** Deleting the page also deletes its `supersedes`, which reactivates its predecessors. */
function discardIfUnsent(context: AccountContext, key: PageKey): Promise<boolean> {
  const { model, writeLock } = context;
  return writeLock.runExclusive(async () => {
    requireActivePage(model, key);
    const localPage = model.findLocalPage(key.id);
    if (!localPage?.page.canReplace) return false;
    await context.commitChanges(planDiscard(model, localPage));
    return true;
  });
}

/** Lists what `page` superseded directly, without the ids that it inherited. */
function listPredecessors(model: AccountModel, page: PageView) {
  const supersededIds = model.findLocalPage(page.id)?.supersedes ?? [];
  const inheritedIds = supersededIds.flatMap((id) => model.findLocalPage(id)?.supersedes ?? []);
  return supersededIds
    .filter((id) => !inheritedIds.includes(id))
    .map((id) => ({
      id,
      sessionId: page.sessionId,
      studentId: model.findLocalPage(id)?.page.studentId ?? page.studentId,
    }));
}
