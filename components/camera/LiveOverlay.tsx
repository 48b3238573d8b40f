import { View } from "react-native";
import { useStore } from "zustand";

import type { CaptureEngine } from "@/capture/captureEngine";
import { mapQuad } from "@/capture/outline";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { useAnnouncement } from "@/contexts/useAnnouncement";

import { EdgeOverlay } from "./EdgeOverlay";
import { describeHint } from "./hintText";

interface LiveOverlayProps {
  engine: CaptureEngine;
  width: number;
  height: number;
}

/** The page's outline and one hint, over the live preview. */
export function LiveOverlay({ engine, width, height }: LiveOverlayProps) {
  const { outline, aspectRatio, hint } = useStore(engine.viewfinder.store);
  const description = hint && describeHint(hint);
  const isWarning = description?.tone === "flagged";
  useAnnouncement(isWarning ? description.text : null);

  // The preview scales the camera's frame to cover the view.
  const frameWidth = Math.max(width, height * aspectRatio);
  const corners =
    outline &&
    mapQuad(outline, ({ x, y }) => ({
      x: width / 2 + (x - 0.5) * frameWidth,
      y: height / 2 + ((y - 0.5) * frameWidth) / aspectRatio,
    }));

  return (
    <>
      <EdgeOverlay
        width={width}
        height={height}
        corners={corners}
        color={description?.tone ?? "accent"}
      />
      {hint?.kind === "idle" && (
        <View className="absolute inset-0 items-center bg-black/50 pt-24">
          <Button label="Resume" icon="play-arrow" onPress={() => engine.loop.resume()} />
        </View>
      )}
      {description && (
        <View className="pointer-events-none absolute inset-x-3 top-3 items-center">
          <View
            testID="camera-hint"
            className={`max-w-full flex-row items-center gap-2 rounded-xl px-4 py-2 ${isWarning ? "bg-flagged" : "bg-page/90"}`}
          >
            {isWarning && <Icon name="warning" size={20} color="on-fill" />}
            <AppText
              font="semibold"
              color={isWarning ? "on-fill" : "foreground"}
              className="shrink text-center"
            >
              {description.text}
            </AppText>
          </View>
        </View>
      )}
    </>
  );
}
