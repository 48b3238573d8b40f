import { Camera, CameraView, type BarcodeScanningResult, type BarcodeSettings } from "expo-camera";
import { useRef } from "react";
import { Platform } from "react-native";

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
const JPEG_QUALITY = 0.9;
const SCANNER_SETTINGS: BarcodeSettings = { barcodeTypes: ["qr"] };

export function createExpoCamera(
  stillFiles: StillFiles,
  mapCodePoint: CodePointMapper = IS_ANDROID ? mapAndroidCodePoint : mapIosCodePoint,
): CameraPort {
  function Preview(props: CameraPreviewProps) {
    const { width, height, isTorchOn, onReady, onCodeRead, onStartError } = props;
    const cameraRef = useRef<CameraView>(null);
    const quarterTurnsRef = useRef<QuarterTurns>(0);

    async function takeStill(): Promise<Uint8Array> {
      const picture = await cameraRef.current?.takePictureAsync({
        imageType: "jpg",
        quality: JPEG_QUALITY,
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
        onCameraReady={() => onReady({ takeStill })}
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
