import type { StillSource } from "@/capture/cameraTypes";
import type { CameraPort, CameraPreviewProps } from "@/contexts/cameraPort";
import type { CodePointMapper } from "@/device/camera/codePoints";
import { createExpoCamera } from "@/device/camera/expoCamera";

import { browserStillFiles } from "./stillFiles";

function findPreviewVideo(): HTMLVideoElement | undefined {
  return [...document.querySelectorAll("video")].find(({ clientWidth }) => clientWidth > 0);
}

/**
 * expo-camera 57 passes its web scanner's dimensions in the wrong order: it scales x by view height
 * over video width, and y by video height over view width. It also mirrors x for any stream that is
 * not marked as a back camera.
 */
const mapBrowserCodePoint: CodePointMapper = (point) => {
  const video = findPreviewVideo();
  if (!(video?.srcObject instanceof MediaStream)) return point;

  const isMirrored = video.srcObject.getTracks()[0].getSettings().facingMode !== "environment";
  const x = point.x / video.clientHeight;
  return { x: isMirrored ? 1 - x : x, y: (point.y * video.clientWidth) / video.videoHeight ** 2 };
};

/** Scans off the app's thread, as a phone does. expo-camera uses the global `BarcodeDetector`. */
class WorkerBarcodeDetector {
  private readonly worker = new Worker(new URL("./scannerWorker", window.location.href));

  detect(frame: ImageBitmap): Promise<unknown[]> {
    return new Promise((resolve) => {
      const { port1, port2 } = new MessageChannel();
      port1.onmessage = ({ data }) => {
        port1.close();
        resolve(data);
      };
      this.worker.postMessage(frame, [frame, port2]);
    });
  }
}

/** expo-camera in a browser, with a preview that is not mirrored, like a phone's back camera. */
export function createBrowserCamera(): CameraPort {
  Object.assign(globalThis, { BarcodeDetector: WorkerBarcodeDetector });
  const style = document.createElement("style");
  style.textContent = "video { transform: none !important; }";
  document.head.append(style);

  const camera = createExpoCamera(browserStillFiles, mapBrowserCodePoint);

  /** On the web, expo-camera reports readiness before the first frame, when a still is black. */
  function Preview({ onReady, ...props }: CameraPreviewProps) {
    function waitForFirstFrame(source: StillSource) {
      findPreviewVideo()?.requestVideoFrameCallback(() => onReady(source));
    }
    return <camera.Preview {...props} onReady={waitForFirstFrame} />;
  }
  return { ...camera, Preview };
}
