import { type PropsWithChildren, useEffect, useState } from "react";
import { View } from "react-native";

import type { CaptureEngine } from "@/capture/captureEngine";
import { CameraError } from "@/capture/stills";
import { usePorts } from "@/contexts/PortsContext";
import type { PendingShot } from "@/offline/views";

import { LiveOverlay } from "./LiveOverlay";
import { PendingPhoto } from "./PendingPhoto";

const PREVIEW_ASPECT_RATIO = 3 / 4;

interface CameraStageProps extends PropsWithChildren {
  engine: CaptureEngine;
  isCameraOn: boolean;
  isTorchOn: boolean;
  pendingShot: PendingShot | undefined;
}

/** The largest 3:4 preview that fits. `children` float over its lower edge. */
export function CameraStage({
  engine,
  isCameraOn,
  isTorchOn,
  pendingShot,
  children,
}: CameraStageProps) {
  const [area, setArea] = useState({ width: 0, height: 0 });
  const width = Math.floor(Math.min(area.width, area.height * PREVIEW_ASPECT_RATIO));
  const size = { width, height: width / PREVIEW_ASPECT_RATIO };

  return (
    <View className="flex-1 bg-black" onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}>
      <View className="absolute self-center overflow-hidden bg-black" style={size}>
        {isCameraOn && width > 0 && <LivePreview engine={engine} isTorchOn={isTorchOn} {...size} />}
        {pendingShot && <PendingPhoto key={pendingShot.id} shot={pendingShot} {...size} />}
      </View>
      <View className="absolute inset-x-3 bottom-2 gap-2">{children}</View>
    </View>
  );
}

interface LivePreviewProps {
  engine: CaptureEngine;
  isTorchOn: boolean;
  width: number;
  height: number;
}

function LivePreview({ engine, isTorchOn, ...size }: LivePreviewProps) {
  const { Preview } = usePorts().camera;
  const { loop, workflow } = engine;
  useEffect(() => () => loop.setSource(null), [loop]);

  return (
    <>
      <Preview
        {...size}
        isTorchOn={isTorchOn}
        onReady={(source) => loop.setSource(source)}
        onCodeRead={(code) => loop.reportCode(code)}
        onStartError={() => workflow.reportFailure(new CameraError("The camera failed to start"))}
      />
      <LiveOverlay engine={engine} {...size} />
    </>
  );
}
