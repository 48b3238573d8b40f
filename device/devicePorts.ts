import Constants from "expo-constants";
import { Directory, Paths } from "expo-file-system";
import { Image } from "expo-image";
import { openSettings } from "expo-linking";

import type { AppPorts } from "@/contexts/appPorts";
import { createSheafClient } from "@/offline/client";

import { createExpoCamera } from "./camera/expoCamera";
import { stillFiles } from "./camera/stillFiles";
import { systemClock } from "./clock";
import { expoCrypto } from "./crypto";
import { openDatabase } from "./database";
import { createFileStore } from "./fileStore";
import { playHaptic } from "./haptics";
import { createHttpApi } from "./httpApi";
import { appLifecycle } from "./lifecycle";
import { createNetworkMonitor, sendPing } from "./network";
import { clearCodecFiles, createDevicePageReader } from "./pageReader";
import { secureSecretStore } from "./secretStore";
import { createSignInBrowser } from "./signInBrowser";
import { acquireWakeLock } from "./wakeLock";

export interface DevicePorts extends AppPorts {
  uploadInBackground: () => Promise<void>;
}

export function createDevicePorts(serverUrl: string): DevicePorts {
  const files = createFileStore(new Directory(Paths.document, "pages"));
  const network = createNetworkMonitor(() => sendPing(serverUrl));
  const pageReader = createDevicePageReader();

  const client = createSheafClient({
    openDatabase,
    files,
    cacheFiles: createFileStore(new Directory(Paths.cache, "downloads")),
    secrets: secureSecretStore,
    network,
    lifecycle: appLifecycle,
    clock: systemClock,
    crypto: expoCrypto,
    api: createHttpApi({
      baseUrl: serverUrl,
      // Android rejects a file part that has no `type`.
      createFilePart: async (path) => ({
        uri: await files.getUri(path),
        name: "page.jpg",
        type: "image/jpeg",
      }),
    }),
    signInBrowser: createSignInBrowser(serverUrl),
    pageReader,
    clearImageCaches,
  });

  return {
    client,
    pageReader,
    camera: createExpoCamera(stillFiles),
    playHaptic,
    acquireWakeLock,
    openSystemSettings: openSettings,
    appVersion: Constants.expoConfig?.version ?? "",
    async uploadInBackground() {
      await network.refreshState();
      await client.drainQueue();
    },
  };
}

async function clearImageCaches(): Promise<void> {
  await Promise.all([
    Image.clearMemoryCache(),
    Image.clearDiskCache(),
    stillFiles.sweepStills(),
    clearCodecFiles(),
  ]);
}
