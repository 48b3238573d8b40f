import type { Clock } from "./ports";

/** Runs tasks one at a time, in the order of the calls. Not reentrant. */
export class Mutex {
  private lastTask: Promise<unknown> = Promise.resolve();

  runExclusive<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.lastTask.then(task);
    this.lastTask = result.catch(ignoreError);
    return result;
  }
}

/** For best-effort work whose failure loses nothing. */
export function ignoreError(): void {}

/** Starts a timer that `signal` cancels. Returns a function that also cancels it. */
export function startAbortableTimer(
  clock: Clock,
  signal: AbortSignal,
  callback: () => void,
  delayMs: number,
): () => void {
  if (signal.aborted) return () => {};

  const cancelClockTimer = clock.startTimer(() => {
    signal.removeEventListener("abort", cancelTimer);
    callback();
  }, delayMs);
  function cancelTimer() {
    signal.removeEventListener("abort", cancelTimer);
    cancelClockTimer();
  }
  signal.addEventListener("abort", cancelTimer);
  return cancelTimer;
}
