import type { Clock } from "@/offline/ports";

export const systemClock: Clock = {
  getWallTime: () => Date.now(),
  getMonotonicTime: () => performance.now(),
  startTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
