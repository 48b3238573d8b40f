import { shallow } from "zustand/vanilla/shallow";
import { createStore } from "zustand/vanilla";

import type { VerdictSession } from "@/rules/verdictTypes";
import type { PageReader, Photo, Quad } from "@/vision/types";

import { AutoTrigger } from "./autoTrigger";
import type { CaptureClock, LiveCode, StillInterval, StillQuality } from "./cameraTypes";
import { getFramingHint, getMarkerWarning, type Hint } from "./hints";
import { followMarker, LiveMarkerLog, type MarkerRead } from "./liveMarkers";
import { containsPoint, FULL_FRAME, toOutline } from "./outline";
import type { SheetHistory } from "./sheetHistory";
import { readSheetSignature } from "./sheetSignature";
import type { ReadShot, ShotContext } from "./shotTypes";
import { isSteadyBetween, type PreviewFrame } from "./steadiness";
import { readStill, type Still } from "./stills";

export interface ViewfinderState {
  outline: Quad | null;
  /** Width over height of the still that `outline` refers to. */
  aspectRatio: number;
  hint: Hint | null;
}

export interface ViewfinderOptions {
  pageReader: PageReader;
  clock: CaptureClock;
  history: SheetHistory;
  getSession(): VerdictSession | undefined;
  /** Called once for each sheet of another paper or class that comes into view. */
  onWarning(): void;
}

/** Interprets stills and live codes: draws the overlay, and picks the stills that become shots. */
export class Viewfinder {
  readonly store = createStore<ViewfinderState>(() => ({
    outline: null,
    aspectRatio: 3 / 4,
    hint: null,
  }));
  /** When a sheet last moved or came into view. */
  lastActivityAt = 0;

  private readonly liveMarkers = new LiveMarkerLog();
  private readonly trigger: AutoTrigger;
  private previousFrame: PreviewFrame | null = null;
  /** The latest outline and the marker on it, which the overlay follows until the next still. */
  private anchor: { outline: Quad; read: MarkerRead } | null = null;
  /** The latest draft showed a sheet that hands-free has yet to decide on. */
  private hasCandidate = false;
  private latestMarkerText: string | null = null;
  private latestWarning: Hint | null = null;

  constructor(private readonly options: ViewfinderOptions) {
    this.trigger = new AutoTrigger(options.history);
  }

  /** Clears the overlay when stills stop, so that nothing stale is drawn or compared. */
  reset(hint: Hint | null): void {
    this.previousFrame = null;
    this.anchor = null;
    this.trigger.reset();
    this.store.setState({ outline: null, hint });
  }

  trackCode(code: LiveCode): void {
    const read = this.liveMarkers.recordCode(code, this.options.clock.getMonotonicTime());
    if (!read) return;
    if (read.isNew) this.lastActivityAt = read.readAt;

    const { anchor } = this;
    if (anchor?.read.text === read.text) {
      this.store.setState({ outline: followMarker(anchor.outline, anchor.read, read) });
    }
    const { outline } = this.store.getState();
    const warning = outline && containsPoint(outline, read.center) && this.findWarning(read);
    if (warning) this.showHint(warning);
  }

  /** Returns the quality that the next silent still needs. */
  chooseQuality(context: ShotContext): StillQuality {
    const now = this.options.clock.getMonotonicTime();
    const interval = { requestedAt: now, receivedAt: now };
    const region = this.store.getState().outline ?? FULL_FRAME;
    const hasNewSteadyMarker =
      this.liveMarkers.hasHeldStill(region, interval) &&
      this.liveMarkers.findNearestRead(region, interval)?.text !== this.latestMarkerText;
    return context.isHandsFree && (this.hasCandidate || hasNewSteadyMarker) ? "full" : "draft";
  }

  /** Invites the next page, once the shot of the one in view is safe. */
  confirmShot(): void {
    const { hint } = this.store.getState();
    if (hint?.kind === "ready") this.showHint({ kind: "captured" });
  }

  /** Reads a still that the shutter took. The caller owns the photo in the result. */
  async readShutterStill(still: Still, context: ShotContext): Promise<ReadShot> {
    const photo = await this.options.pageReader.openPhoto(still.jpeg);
    try {
      const reading = await readStill(photo, still, this.liveMarkers, this.options.clock);
      return { photo, reading, signature: await readSheetSignature(photo, reading), context };
    } catch (error) {
      photo.dispose();
      throw error;
    }
  }

  /**
   * Updates the overlay from a silent still. In hands-free, the still that shows a new sheet to be
   * steady is itself the shot. The caller owns the photo in the result.
   */
  async readSilentStill(still: Still, context: ShotContext): Promise<ReadShot | null> {
    const photo = await this.options.pageReader.openPhoto(still.jpeg);
    let shot: ReadShot | null = null;
    try {
      shot = await this.inspectPhoto(photo, still, context);
      return shot;
    } finally {
      if (!shot) photo.dispose();
    }
  }

  private async inspectPhoto(
    photo: Photo,
    still: Still,
    context: ShotContext,
  ): Promise<ReadShot | null> {
    const { frame, corners, brightness, isOccluded } = await photo.readPreview();
    const outline = corners && toOutline(corners, photo);
    const { liveRead, hasSheet, isSteady } = this.trackFrame({ frame, outline }, still);
    this.store.setState({ outline, aspectRatio: photo.width / photo.height });

    const session = this.options.getSession();
    const isArmed = context.isHandsFree && context.intent.kind === "page";
    const isDecided = this.trigger.hasRecentDecision(still.requestedAt);
    const isCandidate = isArmed && hasSheet && !isOccluded;
    this.hasCandidate = isCandidate && !isDecided && still.quality === "draft";

    if (!session || !isCandidate || !isSteady) {
      const pageNo = liveRead?.marker.pageNo ?? null;
      const steadinessHint: Hint = { kind: isSteady ? "ready" : "hold_still", pageNo };
      this.showHint(
        (liveRead && this.findWarning(liveRead)) ??
          getFramingHint(outline, brightness) ??
          (isOccluded && isSteady ? { kind: "move_hand" } : steadinessHint),
      );
      return null;
    }
    if (isDecided || still.quality === "draft") return null;

    const reading = await readStill(photo, still, this.liveMarkers, this.options.clock);
    const signature = await readSheetSignature(photo, reading);
    const { shouldShoot, hint } = this.trigger.decideShot(
      {
        reading,
        signature,
        framingHint: getFramingHint(outline, brightness),
        studentId: context.studentId,
        seenAt: this.options.clock.getMonotonicTime(),
      },
      session,
    );
    this.showHint(hint);
    return shouldShoot ? { photo, reading, signature, context } : null;
  }

  private trackFrame(current: PreviewFrame, still: StillInterval) {
    const region = current.outline ?? FULL_FRAME;
    const liveRead = this.liveMarkers.findNearestRead(region, still);
    const hasSheet = current.outline !== null || liveRead !== null;
    const isUnchanged = this.previousFrame !== null && isSteadyBetween(this.previousFrame, current);
    const hasNewMarker = liveRead !== null && liveRead.text !== this.latestMarkerText;

    this.trigger.noteStill({ hasSheet, isUnchanged: isUnchanged && !hasNewMarker });
    if (hasSheet && !isUnchanged) this.lastActivityAt = still.receivedAt;
    this.previousFrame = current;
    this.latestMarkerText = liveRead?.text ?? this.latestMarkerText;
    this.anchor = current.outline && liveRead && { outline: current.outline, read: liveRead };

    // A phone's stills are slow, so a motionless live code spares the wait for a second one.
    const isSteady = isUnchanged || this.liveMarkers.hasHeldStill(region, still);
    return { liveRead, hasSheet, isSteady };
  }

  private findWarning({ marker }: MarkerRead): Hint | null {
    const session = this.options.getSession();
    return session ? getMarkerWarning(marker, session) : null;
  }

  private showHint(hint: Hint): void {
    if (!shallow(hint, this.store.getState().hint)) this.store.setState({ hint });

    if (hint.kind === "wrong_paper" || hint.kind === "other_class") {
      if (!shallow<Hint | null>(hint, this.latestWarning)) this.options.onWarning();
      this.latestWarning = hint;
    } else if (hint.kind === "captured" || hint.kind === "find_page") {
      this.latestWarning = null;
    }
  }
}
