import type { AccountContext } from "@/offline/accountContext";

import { planDiscard } from "./captureChanges";

/** The file of an unsent page is missing, or no longer has the hash that it was saved with. */
export class DamagedImageError extends Error {
  override readonly name = "DamagedImageError";
}

export const DAMAGED_IMAGE_MESSAGE = "The picture on this phone is damaged. Please retake the page";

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
