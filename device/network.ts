import { addEventListener, configure } from "@react-native-community/netinfo";
import axios from "axios";

import { systemClock } from "./clock";
import { appLifecycle } from "./lifecycle";
import { createReachabilityMonitor, type ReachabilityMonitor } from "./reachability";

/** The ping shares a slow link with two uploads. */
const PING_TIMEOUT_MS = 30_000;

export function createNetworkMonitor(pingServer: () => Promise<boolean>): ReachabilityMonitor {
  // NetInfo's own check polls a Google address, so it is turned off before the first listener.
  // Pointing it at the server would not help: on Android every native event resets its result to
  // the system's verdict, which is false on a school network that blocks Google.
  configure({
    reachabilityUrl: "",
    reachabilityShouldRun: () => false,
    shouldFetchWiFiSSID: false,
  });

  return createReachabilityMonitor({
    clock: systemClock,
    lifecycle: appLifecycle,
    subscribeToLink: (listener) =>
      addEventListener((state) => listener(state.isConnected !== false)),
    pingServer,
  });
}

export function sendPing(serverUrl: string): Promise<boolean> {
  return axios.get(`${serverUrl}/ping`, { timeout: PING_TIMEOUT_MS }).then(
    (response) => response.status === 204,
    () => false,
  );
}
