import type { AccountContext } from "@/offline/accountContext";
import { ignoreError } from "@/offline/async";
import type { LocalPage } from "@/offline/model/localPage";
import { type AcceptedShotRow, isAcceptedShot } from "@/offline/storage/rows";
import { OperationError } from "@/offline/types";
import { type EncodedPage, type Photo, UnreadablePhotoError } from "@/vision/types";

import { hashImage, mergeChanges, planCapture, planDiscard } from "./captureChanges";
import { DAMAGED_IMAGE_MESSAGE } from "./damagedImage";

/** Rendering blocks the JavaScript thread, so the verdict is given time to be drawn first. */
const RENDER_DELAY_MS = 50;
const RETRY_DELAY_MS = 30_000;
/** A photo counts as damaged once reading or rendering it has failed this many times. */
const MAX_FAILURE_COUNT = 3;
/** A decoded 12 MP photo holds 48 MB. Shots beyond this count are decoded again from disk. */
const MAX_OPEN_PHOTOS = 1;

/** Turns accepted shots into captures, one at a time. A shot stays on disk until that succeeds. */
export class PageRenderer {
  private readonly renders = new Map<string, Promise<void>>();
  private readonly openPhotos = new Map<string, Photo>();
  private readonly failureCounts = new Map<string, number>();
  private readonly retryTimers = new Map<string, () => void>();
  private pause = Promise.resolve();

  constructor(private readonly context: AccountContext) {}

  /** Each of a task's I/O round trips would otherwise wait behind a slice of rendering. */
  pauseUntilSettled(task: Promise<unknown>): void {
    this.pause = task.then(() => {}, ignoreError);
  }

  /** Takes ownership of `photo`, the shot's decoded image, if the caller still has it. */
  scheduleRender(shotId: string, photo?: Photo): void {
    const canKeepOpen = this.openPhotos.size < MAX_OPEN_PHOTOS && !this.context.signal.aborted;
    if (photo && canKeepOpen) this.openPhotos.set(shotId, photo);
    else photo?.dispose();
    this.renderShot(shotId).catch(ignoreError);
  }

  /** Resolves once the page is a capture, and at once if `pageId` is not an accepted shot. */
  renderShot(pageId: string): Promise<void> {
    if (!this.findAcceptedShot(pageId)) return Promise.resolve();
    let render = this.renders.get(pageId);
    if (!render) {
      render = this.context.device.renderLock.runExclusive(() => this.attemptRender(pageId));
      this.renders.set(pageId, render);
    }
    return render;
  }

  /** Never rejects: a failure is shown on the page and retried. */
  async renderAllShots(): Promise<void> {
    const shotIds = [...this.context.model.shots.keys()];
    await Promise.all(shotIds.map((id) => this.renderShot(id).catch(ignoreError)));
  }

  private findAcceptedShot(shotId: string): AcceptedShotRow | null {
    const shot = this.context.model.shots.get(shotId);
    return shot && isAcceptedShot(shot) && !this.context.signal.aborted ? shot : null;
  }

  private async attemptRender(shotId: string): Promise<void> {
    try {
      await this.context.waitForDelay(RENDER_DELAY_MS);
      const shot = this.findAcceptedShot(shotId);
      if (shot) await this.storePage(shot, await this.encodePage(shot));
    } catch (error) {
      this.handleFailure(shotId, error);
      throw error instanceof OperationError
        ? error
        : new OperationError("storage_failed", `Cannot render shot ${shotId}`, { cause: error });
    } finally {
      this.openPhotos.get(shotId)?.dispose();
      this.openPhotos.delete(shotId);
      this.renders.delete(shotId);
    }
  }

  private async encodePage(shot: AcceptedShotRow): Promise<EncodedPage> {
    const { files, pageReader } = this.context.ports;
    await this.context.restoreFileIfDamaged(shot.photo.path);
    const photo =
      this.openPhotos.get(shot.id) ??
      (await pageReader.openPhoto(await files.readFile(shot.photo.path)));
    this.openPhotos.delete(shot.id);
    try {
      return await photo.renderPage(shot.geometry, () => this.pause);
    } finally {
      photo.dispose();
    }
  }

  private async storePage(shot: AcceptedShotRow, page: EncodedPage): Promise<void> {
    const { context } = this;
    const image = await hashImage(context, page);
    const draft = {
      ...shot.verdict.filing,
      id: shot.id,
      sessionId: shot.sessionId,
      photo: shot.photo,
      photoSha256: shot.facts.photoSha256,
      isUncropped: shot.photo.corners === null,
      capturedAt: shot.capturedAt,
    };
    const { newFiles = [], ...rows } = planCapture(draft, image, shot);
    await context.writeFilesAndCommit(newFiles, "normal", async () => {
      // The shot may have been undone while it was rendered.
      if (!this.findAcceptedShot(shot.id)) return null;

      const discarded = this.findPageToDiscard(shot);
      const supersedes = draft.supersedes.filter((id) => id !== discarded?.page.id);
      const captures = rows.captures?.map((capture) => ({ ...capture, supersedes }));
      await context.commitChanges(
        mergeChanges([
          { ...rows, captures, deletedShotIds: [shot.id] },
          discarded ? planDiscard(context.model, discarded) : {},
        ]),
      );
    });
    await context.evictPhotos();
  }

  /** Replace discards the old page only together with storing the new one, and only if unsent. */
  private findPageToDiscard({ facts: { intent }, verdict }: AcceptedShotRow): LocalPage | null {
    if (intent.kind !== "replace" || !verdict.filing.supersedes.includes(intent.pageId)) {
      return null;
    }
    const replaced = this.context.model.findLocalPage(intent.pageId);
    return replaced?.page.canReplace ? replaced : null;
  }

  private handleFailure(shotId: string, error: unknown): void {
    const { context } = this;
    if (!this.findAcceptedShot(shotId)) return;

    let message = "The page could not be prepared. Retry, or retake it";
    if (!(error instanceof OperationError)) {
      const failureCount = (this.failureCounts.get(shotId) ?? 0) + 1;
      this.failureCounts.set(shotId, failureCount);
      const isDamaged = error instanceof UnreadablePhotoError || failureCount >= MAX_FAILURE_COUNT;
      if (isDamaged) message = DAMAGED_IMAGE_MESSAGE;
    } else if (error.reason === "storage_full") {
      message = "This phone is full. The photo is safe: free some space to send it";
    }
    context.model.setRenderError(shotId, message);
    context.model.publishState();

    if (message !== DAMAGED_IMAGE_MESSAGE) {
      this.retryTimers.get(shotId)?.();
      const cancelTimer = context.startTimer(() => this.scheduleRender(shotId), RETRY_DELAY_MS);
      this.retryTimers.set(shotId, cancelTimer);
    }
  }
}
