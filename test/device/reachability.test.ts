import { afterEach, beforeEach, expect, test, vi } from "vitest";

import { systemClock } from "@/device/clock";
import { createReachabilityMonitor } from "@/device/reachability";

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function createMonitor(pingServer: () => Promise<boolean>) {
  let reportLink: (hasLink: boolean) => void;
  let reportLifecycle: (isForeground: boolean) => void = () => {};
  const monitor = createReachabilityMonitor({
    lifecycle: {
      subscribe(listener) {
        reportLifecycle = listener;
        return () => {};
      },
    },
    clock: systemClock,
    pingServer,
    subscribeToLink(listener) {
      reportLink = listener;
      return () => {};
    },
  });
  const states: boolean[] = [];
  monitor.subscribe((isOnline) => states.push(isOnline));

  async function setLink(hasLink: boolean) {
    reportLink(hasLink);
    await vi.advanceTimersByTimeAsync(0);
  }
  async function enterForeground() {
    reportLifecycle(true);
    await vi.advanceTimersByTimeAsync(0);
  }
  return { monitor, states, setLink, enterForeground };
}

test("reports offline without a ping when there is no link", async () => {
  const pingServer = vi.fn(async () => true);
  const { states, setLink } = createMonitor(pingServer);

  await setLink(false);

  expect(states).toEqual([false]);
  expect(pingServer).not.toHaveBeenCalled();
});

test("reports online within 5 s after a wifi portal stops intercepting requests", async () => {
  const { states, setLink } = createMonitor(vi.fn(async () => true).mockResolvedValueOnce(false));
  await setLink(true);

  await vi.advanceTimersByTimeAsync(5000);

  expect(states).toEqual([false, true]);
});

test("ignores a ping result that arrives after the link is lost", async () => {
  const { states, setLink } = createMonitor(
    () => new Promise((resolve) => setTimeout(resolve, 100, true)),
  );
  await setLink(true);
  await setLink(false);

  await vi.advanceTimersByTimeAsync(100);

  expect(states).toEqual([false]);
});

test("does not report an unchanged state again", async () => {
  const { states, setLink } = createMonitor(async () => true);
  await setLink(true);

  await setLink(true);
  await vi.advanceTimersByTimeAsync(120_000);

  expect(states).toEqual([true]);
});

test("refreshState reports the new state without waiting for a timer", async () => {
  const { monitor, states, setLink } = createMonitor(
    vi.fn(async () => true).mockResolvedValueOnce(false),
  );
  await setLink(true);

  await monitor.refreshState();

  expect(states).toEqual([false, true]);
});

test("refreshState reports online if the link returned without an event", async () => {
  const { monitor, states, setLink } = createMonitor(async () => true);
  await setLink(false);

  await monitor.refreshState();

  expect(states).toEqual([false, true]);
});

test("reports online on entering the foreground if the link returned without an event", async () => {
  const { states, setLink, enterForeground } = createMonitor(async () => true);
  await setLink(false);

  await enterForeground();

  expect(states).toEqual([false, true]);
});
