import { loadAsync } from "expo-font";
import { createRoot } from "react-dom/client";

import type { DevOptions } from "../options";
import { createStandInControls } from "../standInBackend";
import { MailboxPanel } from "./MailboxPanel";
import { SheetPanel } from "./SheetPanel";
import { StandInPanel } from "./StandInPanel";
import { createTrayCamera } from "./trayCamera";
import { TRAY_STYLES } from "./trayStyles";

/** Shows the app at phone size, beside the sheets and sign-in details that a newcomer needs. */
export function startTray({ serverUrl, toolsUrl }: DevOptions): void {
  const camera = createTrayCamera();
  const standInControls = createStandInControls();
  window.sheafTray = { openCameraStream: camera.openStream, standInControls };

  void loadAsync({
    Tray: require("@/assets/fonts/GoogleSansFlex-Regular.ttf"),
    TraySemiBold: require("@/assets/fonts/GoogleSansFlex-SemiBold.ttf"),
  });

  const appUrl = new URL(location.href);
  appUrl.searchParams.set("view", "app");

  createRoot(document.getElementById("root")!).render(
    <>
      <style>{TRAY_STYLES}</style>
      <iframe title="Sheaf" src={appUrl.href} />
      <aside>
        <h1>Try Sheaf</h1>
        {serverUrl ? (
          <MailboxPanel serverUrl={serverUrl} toolsUrl={toolsUrl} />
        ) : (
          <StandInPanel controls={standInControls} />
        )}
        <SheetPanel camera={camera} toolsUrl={toolsUrl} />
      </aside>
    </>,
  );
}
