import type { CameraPort } from "@/contexts/cameraPort";
import type { CodePointMapper } from "@/device/camera/codePoints";
import { createExpoCamera } from "@/device/camera/expoCamera";

import { browserStillFiles } from "./stillFiles";

/**
 * expo-camera 57 passes its web scanner's dimensions in the wrong order: it scales x by view height
 * over video width, and y by video height over view width. It also mirrors x for any stream that is
 * not marked as a back camera.
 */
const mapBrowserCodePoint: CodePointMapper = (point) => {
  const video = [...document.querySelectorAll("video")].find(({ clientWidth }) => clientWidth > 0);
  if (!(video?.srcObject instanceof MediaStream)) return point;

  const isMirrored = video.srcObject.getTracks()[0].getSettings().facingMode !== "environment";
  const x = point.x / video.clientHeight;
  return { x: isMirrored ? 1 - x : x, y: (point.y * video.clientWidth) / video.videoHeight ** 2 };
};

/** expo-camera in a browser, with a preview that is not mirrored, like a phone's back camera. */
export function createBrowserCamera(): CameraPort {
  const style = document.createElement("style");
  style.textContent = "video { transform: none !important; }";
  document.head.append(style);

  return createExpoCamera(browserStillFiles, mapBrowserCodePoint);
}
