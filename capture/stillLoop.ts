import { createStore } from "zustand/vanilla";

import type { CaptureClock, LiveCode, StillSource } from "./cameraTypes";
import type { ReadShot, ShotContext, ShotSink } from "./shotTypes";
import { CameraError, isBlackFrame, sleep, type Still, takeStill } from "./stills";
import type { Viewfinder } from "./viewfinder";

/** Pauses between silent stills. They leave the JavaScript thread free for touches and saves. */
const HANDS_FREE_INTERVAL_MS = 80;
const ONE_SHOT_INTERVAL_MS = 350;
const RETRY_INTERVAL_MS = 100;
/** No page is turned this quickly, so the time goes to rendering the one just shot. */
const AFTER_SHOT_INTERVAL_MS = 500;
/** Stills would delay a save and its haptic, so they overlap only with one slower than this. */
const MAX_SAVE_WAIT_MS = 1500;
export const IDLE_TIMEOUT_MS = 45_000;
/** How long a press of the shutter waits for a camera that is starting. */
const SHUTTER_TIMEOUT_MS = 8000;
/** Silent stills that fail for this long are reported, because hands-free has then stopped. */
const FAILURE_TIMEOUT_MS = 10_000;
const MAX_BLACK_FRAME_RETRY_COUNT = 3;
/** Each unsaved shot holds a decoded photo. */
const MAX_UNSAVED_SHOT_COUNT = 2;

interface ShutterPress {
  context: ShotContext;
  closeCount: number;
}

/** Takes stills one at a time: for the shutter first, otherwise silent ones for the viewfinder. */
export class StillLoop {
  /** `pressCount` counts the presses of the shutter whose shots are not yet saved. */
  readonly store = createStore(() => ({ pressCount: 0 }));

  private source: StillSource | null = null;
  private readonly presses: ShutterPress[] = [];
  private closeCount = 0;
  private isPaused = false;
  private currentRun: Promise<void> | null = null;
  private resumedAt = 0;
  private lastSuccessAt = 0;
  private unsavedShotCount = 0;
  private interruptDelay = () => {};

  constructor(
    private readonly viewfinder: Viewfinder,
    private readonly sink: ShotSink,
    private readonly clock: CaptureClock,
  ) {}

  /** Pass null when the camera closes. A still that was already taken is saved regardless. */
  setSource(source: StillSource | null): void {
    this.source = source;
    if (!source) this.closeCount++;
    this.resume();
  }

  /** Stops silent stills, for as long as a banner or a dialog has the teacher's attention. */
  setPaused(isPaused: boolean): void {
    this.isPaused = isPaused;
    this.resume();
  }

  /** Restarts the idle timeout. */
  resume(): void {
    this.resumedAt = this.clock.getMonotonicTime();
    this.startLoop();
  }

  pressShutter(): void {
    this.presses.push({ context: this.sink.getContext(), closeCount: this.closeCount });
    this.store.setState(({ pressCount }) => ({ pressCount: pressCount + 1 }));
    this.interruptDelay();
    this.resume();
  }

  reportCode(code: LiveCode): void {
    this.viewfinder.trackCode(code);
    this.startLoop();
  }

  /** Resolves once a paused loop has finished with the still in progress. */
  async waitUntilStopped(): Promise<void> {
    await this.currentRun;
  }

  private isIdle(): boolean {
    const activeAt = Math.max(this.resumedAt, this.viewfinder.lastActivityAt);
    return this.clock.getMonotonicTime() - activeAt >= IDLE_TIMEOUT_MS;
  }

  /** Returns null unless silent stills should be taken. */
  private getActiveSource(): StillSource | null {
    return this.isPaused || this.isIdle() ? null : this.source;
  }

  private startLoop(): void {
    if (this.presses.length > 0 || this.getActiveSource()) this.currentRun ??= this.runLoop();
  }

  private async runLoop(): Promise<void> {
    this.lastSuccessAt = this.clock.getMonotonicTime();

    for (;;) {
      const press = this.presses.shift();
      const source = this.getActiveSource();
      if (press) await this.takeShutterShot(press);
      else if (source) await this.waitUnlessPressed(await this.takeSilentStill(source));
      else break;
    }

    this.currentRun = null;
    this.viewfinder.reset(this.isIdle() ? { kind: "idle" } : null);
  }

  private async takeShutterShot(press: ShutterPress): Promise<void> {
    try {
      await this.sink.submitShot(await this.readShutterShot(press));
    } catch (error) {
      this.sink.reportFailure(error);
    }
    this.store.setState(({ pressCount }) => ({ pressCount: pressCount - 1 }));
    // The screen draws the banner or leaves before another still occupies the thread.
    await this.waitUnlessPressed(ONE_SHOT_INTERVAL_MS);
  }

  private async readShutterShot({ context, closeCount }: ShutterPress): Promise<ReadShot> {
    for (let retryCount = 0; ; retryCount++) {
      const still = await this.takeStillWhenReady(closeCount);
      const shot = await this.viewfinder.readShutterStill(still, context);
      const canRetry = retryCount < MAX_BLACK_FRAME_RETRY_COUNT;
      if (!canRetry || !(await isBlackFrame(shot.photo, shot.reading))) return shot;

      shot.photo.dispose();
      await sleep(this.clock, RETRY_INTERVAL_MS);
    }
  }

  private async takeStillWhenReady(closeCount: number): Promise<Still> {
    const deadline = this.clock.getMonotonicTime() + SHUTTER_TIMEOUT_MS;
    let cause: unknown;

    // A press lapses if the camera closes: another sheet may lie in front of it when it reopens.
    while (this.closeCount === closeCount && this.clock.getMonotonicTime() < deadline) {
      if (this.source) {
        try {
          return await takeStill(this.source, "full", this.clock);
        } catch (error) {
          cause = error;
        }
      }
      await sleep(this.clock, RETRY_INTERVAL_MS);
    }
    throw new CameraError("The camera returned no still for a shutter press", { cause });
  }

  /** Resolves to the delay before the next still. */
  private async takeSilentStill(source: StillSource): Promise<number> {
    if (this.unsavedShotCount >= MAX_UNSAVED_SHOT_COUNT) return RETRY_INTERVAL_MS;

    const context = this.sink.getContext();
    try {
      const still = await takeStill(source, this.viewfinder.chooseQuality(context), this.clock);
      if (this.presses.length > 0) return 0;

      const shot = await this.viewfinder.readSilentStill(still, context);
      this.lastSuccessAt = this.clock.getMonotonicTime();
      if (shot && this.presses.length > 0) {
        shot.photo.dispose();
      } else if (shot) {
        await Promise.race([this.saveAutoShot(shot), sleep(this.clock, MAX_SAVE_WAIT_MS)]);
        return AFTER_SHOT_INTERVAL_MS;
      }
      // The next still may be the shot, and the teacher is waiting for it.
      if (this.viewfinder.chooseQuality(context) === "full" && still.quality === "draft") return 0;
      // A slow phone rests for longer, so that analysis never takes more than two thirds of its time.
      const restMs = (this.lastSuccessAt - still.receivedAt) / 2;
      return Math.max(restMs, context.isHandsFree ? HANDS_FREE_INTERVAL_MS : ONE_SHOT_INTERVAL_MS);
    } catch (error) {
      const now = this.clock.getMonotonicTime();
      if (context.isHandsFree && this.source && now - this.lastSuccessAt >= FAILURE_TIMEOUT_MS) {
        this.lastSuccessAt = now;
        this.sink.reportFailure(error);
      }
      return RETRY_INTERVAL_MS;
    }
  }

  private async saveAutoShot(shot: ReadShot): Promise<void> {
    this.unsavedShotCount++;
    await this.sink.submitShot(shot);
    this.unsavedShotCount--;
    this.viewfinder.confirmShot();
  }

  private async waitUnlessPressed(delayMs: number): Promise<void> {
    if (this.presses.length > 0) return;
    await new Promise<void>((resolve) => {
      this.interruptDelay = resolve;
      this.clock.startTimer(resolve, delayMs);
    });
  }
}
