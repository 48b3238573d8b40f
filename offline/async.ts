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
