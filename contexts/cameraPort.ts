import type { ComponentType } from "react";

import type { LiveCode, StillSource } from "@/capture/cameraTypes";

export interface CameraPreviewProps {
  /** In points. Keep the ratio 3:4, because iOS crops each still to the preview's shape. */
  width: number;
  height: number;
  isTorchOn: boolean;
  /** Android calls this again whenever it reopens the camera. */
  onReady(source: StillSource): void;
  /** Nothing is reported when a code leaves the view. */
  onCodeRead(code: LiveCode): void;
  onStartError(): void;
}

export interface CameraPort {
  /** The camera runs while this is mounted. */
  Preview: ComponentType<CameraPreviewProps>;
  /** Never prompts. */
  hasPermission(): Promise<boolean>;
  /** Prompts if the system still allows it. Resolves to whether the permission is granted. */
  requestPermission(): Promise<boolean>;
}
