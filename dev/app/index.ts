// Installs the loader behind the dynamic imports below.
import "expo";

import { maybeCompleteAuthSession } from "expo-web-browser";

import { readDevOptions } from "./options";

/** One bundle serves three windows: the sign-in popup, the tray, and the app in the tray's frame. */
async function startWindow(): Promise<void> {
  if (location.pathname === "/sign-in") {
    maybeCompleteAuthSession();
    return;
  }

  const options = readDevOptions();
  if (options.view === "tray") {
    const { startTray } = await import("./tray/startTray");
    startTray(options);
    return;
  }

  // Skia's modules read the CanvasKit global when they are imported.
  const { loadSkia } = await import("./loadSkia");
  await loadSkia();
  const { startBrowserApp } = await import("./startBrowserApp");
  startBrowserApp(options);
}

void startWindow();
