import { createStore, type StoreApi } from "zustand/vanilla";

import type { OfflinePorts, Unsubscribe } from "./ports";

export interface DeviceStatus {
  /** Null until the system has reported it. */
  isOnline: boolean | null;
  /** Null until the first change, because a launch may be in the foreground or the background. */
  isForeground: boolean | null;
}

export type DeviceStatusStore = StoreApi<DeviceStatus>;

export function createDeviceStatusStore(): DeviceStatusStore {
  return createStore<DeviceStatus>(() => ({ isOnline: null, isForeground: null }));
}

export function trackDeviceStatus(ports: OfflinePorts, status: DeviceStatusStore): Unsubscribe[] {
  return [
    ports.network.subscribe((isOnline) => status.setState({ isOnline })),
    ports.lifecycle.subscribe((isForeground) => status.setState({ isForeground })),
  ];
}

export function waitForNetworkState(status: DeviceStatusStore): Promise<void> {
  if (status.getState().isOnline !== null) return Promise.resolve();
  return new Promise((resolve) => {
    const unsubscribe = status.subscribe(({ isOnline }) => {
      if (isOnline === null) return;
      unsubscribe();
      resolve();
    });
  });
}
