import { type Dependency, UnavailableError } from "./unavailableError";

const CHECK_INTERVAL_MS = 250;

export interface WatchdogOptions {
  dependency: Dependency;
  /** A cheap request, which tells a slow operation from a dependency that has stopped responding. */
  probe: () => Promise<unknown>;
  silenceTimeoutMs: number;
}

/** Settles as `operation` does. Time during which `isPaused` returns true is not counted. */
export type Watch = <Result>(
  operation: Promise<Result>,
  isPaused?: () => boolean,
) => Promise<Result>;

/**
 * The returned function rejects with an `UnavailableError` once no operation and no probe has
 * succeeded for `silenceTimeoutMs`. Unlike a timeout per operation, this can be short without
 * failing requests that are only queued under load. It does not cancel the operation.
 */
export function createWatchdog({ dependency, probe, silenceTimeoutMs }: WatchdogOptions): Watch {
  let successCount = 0;
  let isProbing = false;

  async function runProbe(): Promise<void> {
    isProbing = true;
    const [{ status }] = await Promise.allSettled([probe()]);
    if (status === "fulfilled") successCount += 1;
    isProbing = false;
  }

  return async (operation, isPaused) => {
    let timer: NodeJS.Timeout | undefined;
    const timeout = new Promise<never>((_resolve, reject) => {
      let previousSuccessCount = successCount;
      // Summed from checks and not read from a clock, so that a blocked event loop is no outage.
      let silenceMs = 0;

      timer = setInterval(() => {
        const isSilent = successCount === previousSuccessCount && !isPaused?.();
        previousSuccessCount = successCount;
        silenceMs = isSilent ? silenceMs + CHECK_INTERVAL_MS : 0;

        if (silenceMs >= silenceTimeoutMs) {
          reject(new UnavailableError(dependency, new Error(`No response for ${silenceMs} ms`)));
        } else if (isSilent && !isProbing) {
          void runProbe();
        }
      }, CHECK_INTERVAL_MS);
    });

    try {
      const result = await Promise.race([operation, timeout]);
      successCount += 1;
      return result;
    } finally {
      clearInterval(timer);
    }
  };
}
