import Constants from "expo-constants";

import { startApp } from "@/app/startApp";
import { acquireWakeLock } from "@/device/wakeLock";
import { createBrowserCamera } from "@/dev/browser/camera";
import { createBrowserFileStore } from "@/dev/browser/fileStore";
import { createBrowserPageReader } from "@/dev/browser/pageReader";
import { createBrowserSecretStore } from "@/dev/browser/secretStore";
import { systemClock } from "@/device/clock";
import { expoCrypto } from "@/device/crypto";
import { openDatabase } from "@/device/database";
import { createHttpApi } from "@/device/httpApi";
import { appLifecycle } from "@/device/lifecycle";
import { createNetworkMonitor, sendPing } from "@/device/network";
import { createSignInBrowser } from "@/device/signInBrowser";
import { createSheafClient } from "@/offline/client";
import type { AppPorts } from "@/contexts/appPorts";
import type { OfflinePorts } from "@/offline/ports";

import type { DevOptions } from "./options";
import { createStandInBackend } from "./standInBackend";
import { connectTrayCamera } from "./trayBridge";

declare global {
  interface Window {
    /** For the browser's console, screenshots and benchmarks. */
    sheafPorts: { app: AppPorts; offline: OfflinePorts };
  }
}

function createOfflinePorts(serverUrl: string | null): OfflinePorts {
  // Pages that the stand-in accepted must not appear as uploaded to the real server.
  const namespace = serverUrl ? "sheaf" : "sheaf-stand-ins";
  const files = createBrowserFileStore(`${namespace}-files`);
  const backend = serverUrl
    ? {
        api: createHttpApi({ baseUrl: serverUrl, createFilePart: files.readBlob }),
        signInBrowser: createSignInBrowser(serverUrl),
      }
    : createStandInBackend({ files, crypto: expoCrypto }, parent.sheafTray?.standInControls);

  return {
    ...backend,
    openDatabase: () => openDatabase(`${namespace}.db`),
    files,
    cacheFiles: createBrowserFileStore(`${namespace}-cache`),
    secrets: createBrowserSecretStore(namespace),
    network: createNetworkMonitor(async () => serverUrl === null || sendPing(serverUrl)),
    lifecycle: appLifecycle,
    clock: systemClock,
    crypto: expoCrypto,
    pageReader: createBrowserPageReader(),
    // In a browser, expo-image has no cache of its own and stills are not files.
    clearImageCaches: async () => {},
  };
}

/** Starts the shipped app, with stand-ins for the libraries that have no web implementation. */
export function startBrowserApp({ serverUrl }: DevOptions): void {
  if (parent.sheafTray) connectTrayCamera(parent.sheafTray);

  const offline = createOfflinePorts(serverUrl);
  const app: AppPorts = {
    client: createSheafClient(offline),
    pageReader: offline.pageReader,
    camera: createBrowserCamera(),
    playHaptic: (pattern) => dispatchEvent(new CustomEvent("sheaf:haptic", { detail: pattern })),
    acquireWakeLock,
    openSystemSettings: async () =>
      alert("On a phone this opens Settings. Here, use the site settings in the address bar."),
    appVersion: Constants.expoConfig?.version ?? "",
  };
  window.sheafPorts = { app, offline };
  startApp(app);
}
