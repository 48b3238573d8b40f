import {
  Camera,
  CameraView,
  type BarcodeScanningResult,
  type BarcodeSettings,
  type CameraPictureOptions,
} from "expo-camera";
import { useRef } from "react";
import { Platform } from "react-native";

import type { StillQuality } from "@/capture/cameraTypes";
import type { CameraPort, CameraPreviewProps } from "@/contexts/cameraPort";

import { mapAndroidCodePoint, mapIosCodePoint, type CodePointMapper } from "./codePoints";
import { alignStillWithPreview, type QuarterTurns } from "./stillOrientation";

/** The temporary files in which expo-camera returns stills. */
export interface StillFiles {
  readStill(uri: string): Promise<Uint8Array>;
  deleteStill(uri: string): Promise<void>;
  /** Deletes stills that a crash left behind. Call it at launch and at sign-out. */
  sweepStills(): Promise<void>;
}

const IS_ANDROID = Platform.OS === "android";

/**
 * Android defaults to the sensor's largest size, and falls back to the nearest 4:3 size if this one
 * is missing. iOS accepts only its preset names, and its default preset is already 4:3.
 */
const PICTURE_SIZE = IS_ANDROID ? "3264x2448" : undefined;
/** Only a browser applies `scale`. Android also ignores `quality`, because of `skipProcessing`. */
const PICTURE_OPTIONS: Record<StillQuality, CameraPictureOptions> = {
  draft: { quality: 0.5, scale: 0.4 },
  full: { quality: 0.9 },
};
/** Both platforms report a ready camera before its exposure has settled. */
const WARM_UP_MS = 300;
const SCANNER_SETTINGS: BarcodeSettings = { barcodeTypes: ["qr"] };

export function createExpoCamera(
  stillFiles: StillFiles,
  mapCodePoint: CodePointMapper = IS_ANDROID ? mapAndroidCodePoint : mapIosCodePoint,
): CameraPort {
  function Preview(props: CameraPreviewProps) {
    const { width, height, isTorchOn, onReady, onCodeRead, onStartError } = props;
    const cameraRef = useRef<CameraView>(null);
    const quarterTurnsRef = useRef<QuarterTurns>(0);
    const warmUpRef = useRef<Promise<void>>(null);

    async function takeStill(quality: StillQuality): Promise<Uint8Array> {
      await warmUpRef.current;
      const picture = await cameraRef.current?.takePictureAsync({
        imageType: "jpg",
        ...PICTURE_OPTIONS[quality],
        skipProcessing: true,
        shutterSound: false,
      });
      if (!picture) throw new Error("takeStill was called after the camera view unmounted");

      try {
        const jpeg = await stillFiles.readStill(picture.uri);
        quarterTurnsRef.current = alignStillWithPreview(jpeg);
        return jpeg;
      } finally {
        await stillFiles.deleteStill(picture.uri);
      }
    }

    function reportReady() {
      warmUpRef.current = new Promise((resolve) => setTimeout(resolve, WARM_UP_MS));
      onReady({ takeStill });
    }

    function reportCode({ data, cornerPoints }: BarcodeScanningResult) {
      const view = { width, height, quarterTurns: quarterTurnsRef.current };
      onCodeRead({ text: data, corners: cornerPoints.map((point) => mapCodePoint(point, view)) });
    }

    return (
      <CameraView
        ref={cameraRef}
        style={{ width, height }}
        facing="back"
        animateShutter={false}
        enableTorch={isTorchOn}
        pictureSize={PICTURE_SIZE}
        barcodeScannerSettings={SCANNER_SETTINGS}
        onBarcodeScanned={reportCode}
        onCameraReady={reportReady}
        onMountError={onStartError}
      />
    );
  }

  return {
    Preview,
    hasPermission: async () => (await Camera.getCameraPermissionsAsync()).granted,
    requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  };
}
