import type { AppLifecycle, Clock, NetworkMonitor, Unsubscribe } from "@/offline/ports";

const OFFLINE_PING_INTERVAL_MS = 5_000;
const ONLINE_PING_INTERVAL_MS = 60_000;

export interface ReachabilitySources {
  clock: Pick<Clock, "startTimer">;
  lifecycle: AppLifecycle;
  /** Reports whether the phone has any network link: once at first, then on every change. */
  subscribeToLink(listener: (hasLink: boolean) => void): Unsubscribe;
  /** Resolves to whether the server answered. Never rejects. */
  pingServer(): Promise<boolean>;
}

export interface ReachabilityMonitor extends NetworkMonitor {
  /** Pings now and waits for the result. Timers do not run while the app is in the background. */
  refreshState(): Promise<void>;
}

/** "Online" means that the server answers, so a wifi portal counts as offline. */
export function createReachabilityMonitor(sources: ReachabilitySources): ReachabilityMonitor {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline: boolean | null = null;
  let hasLink = true;
  let latestCheckId = 0;
  let latestCheck = Promise.resolve();
  let cancelTimer: (() => void) | undefined;

  async function runCheck(): Promise<void> {
    const checkId = ++latestCheckId;
    cancelTimer?.();
    const isReachable = hasLink && (await sources.pingServer());
    if (checkId !== latestCheckId) return latestCheck;

    if (hasLink) {
      const intervalMs = isReachable ? ONLINE_PING_INTERVAL_MS : OFFLINE_PING_INTERVAL_MS;
      cancelTimer = sources.clock.startTimer(() => void startCheck(), intervalMs);
    }
    if (isReachable === isOnline) return;
    isOnline = isReachable;
    for (const listener of listeners) listener(isReachable);
  }

  function startCheck(): Promise<void> {
    latestCheck = runCheck();
    return latestCheck;
  }

  function refreshState(): Promise<void> {
    // iOS reports no link change to an app in the background, so `hasLink` may be stale.
    hasLink = true;
    return startCheck();
  }

  sources.subscribeToLink((isLinkUp) => {
    hasLink = isLinkUp;
    void startCheck();
  });
  sources.lifecycle.subscribe((isForeground) => {
    if (isForeground) void refreshState();
  });

  return {
    refreshState,
    subscribe(listener) {
      listeners.add(listener);
      if (isOnline !== null) listener(isOnline);
      return () => listeners.delete(listener);
    },
  };
}
