import type { AccountContext } from "@/offline/accountContext";

import { planDiscard } from "./captureChanges";
import { DAMAGED_IMAGE_MESSAGE } from "./damagedImage";

/**
 * A damaged page can never be sent. Once it is retaken or set aside, it is removed, so that it
 * stops counting as unsent.
 */
export function discardInactiveDamagedPages(context: AccountContext): Promise<void> {
  const { model, writeLock } = context;
  return writeLock.runExclusive(async () => {
    for (const id of [...model.shots.keys(), ...model.listFailedJobs().map((job) => job.id)]) {
      const localPage = model.findLocalPage(id);
      if (localPage?.page.lastError !== DAMAGED_IMAGE_MESSAGE) continue;
      if (model.getSession(localPage.page.sessionId).getInactiveIds().has(id)) {
        await context.commitChanges(planDiscard(model, localPage));
      }
    }
  });
}
