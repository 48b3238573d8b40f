import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

let lockCount = 0;

/** Each lock has its own tag, so one screen's release does not end another screen's lock. */
export function acquireWakeLock(): () => void {
  const tag = `sheaf-${++lockCount}`;
  // Both calls reject on Android while there is no current activity.
  const reportFailure = (error: unknown) => console.warn(`Wake lock "${tag}" failed`, error);
  const activation = activateKeepAwakeAsync(tag).catch(reportFailure);
  return () => void activation.then(() => deactivateKeepAwake(tag)).catch(reportFailure);
}
