import type { StandInControls } from "./standInBackend";

/** What the tray's window exposes to the app in its frame. */
export interface TrayBridge {
  openCameraStream(): MediaStream;
  standInControls: StandInControls;
}

declare global {
  interface Window {
    sheafTray?: TrayBridge;
  }
}

/** Makes the tray this window's only camera. expo-camera itself runs unchanged. */
export function connectTrayCamera(tray: TrayBridge): void {
  navigator.mediaDevices.getUserMedia = async () => tray.openCameraStream();
}
