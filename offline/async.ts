export type Priority = "high" | "normal";

/** Runs tasks one at a time, by priority and then in the order of the calls. Not reentrant. */
export class Mutex {
  private readonly waiters: Record<Priority, (() => void)[]> = { high: [], normal: [] };
  private isLocked = false;

  async runExclusive<Result>(
    task: () => Promise<Result>,
    priority: Priority = "normal",
  ): Promise<Result> {
    await new Promise<void>((resolve) => {
      this.waiters[priority].push(resolve);
      if (!this.isLocked) this.admitNextWaiter();
    });
    try {
      return await task();
    } finally {
      this.admitNextWaiter();
    }
  }

  private admitNextWaiter(): void {
    const resumeWaiter = this.waiters.high.shift() ?? this.waiters.normal.shift();
    this.isLocked = resumeWaiter !== undefined;
    resumeWaiter?.();
  }
}

/** For best-effort work whose failure loses nothing. */
export function ignoreError(): void {}
