import type { Clock } from "@/offline/ports";

interface Timer {
  dueTime: number;
  callback(): void;
}

/** A clock that moves only when it is told to. */
export class ManualClock implements Clock {
  private monotonicTime = 0;
  private wallTimeOffset = new Date(2027, 2, 1, 10).getTime();
  private readonly timers = new Set<Timer>();

  getWallTime(): number {
    return this.monotonicTime + this.wallTimeOffset;
  }

  getMonotonicTime(): number {
    return this.monotonicTime;
  }

  startTimer(callback: () => void, delayMs: number): () => void {
    const timer = { dueTime: this.monotonicTime + delayMs, callback };
    this.timers.add(timer);
    return () => this.timers.delete(timer);
  }

  /** Changes the date as a user would. Timers are not affected. */
  setWallTime(wallTime: number): void {
    this.wallTimeOffset = wallTime - this.monotonicTime;
  }

  /** Fires the earliest timer that is due by `endTime`, or else moves to `endTime`. */
  fireNextTimer(endTime: number): boolean {
    let next: Timer | undefined;
    for (const timer of this.timers) {
      if (timer.dueTime <= endTime && (!next || timer.dueTime < next.dueTime)) next = timer;
    }
    this.monotonicTime = next?.dueTime ?? endTime;
    if (!next) return false;
    this.timers.delete(next);
    next.callback();
    return true;
  }

  cancelAllTimers(): void {
    this.timers.clear();
  }
}
