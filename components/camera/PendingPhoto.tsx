import { Image } from "expo-image";
import { useCallback } from "react";
import { View } from "react-native";

import { mapQuad } from "@/capture/outline";
import { useAccount } from "@/contexts/AccountContext";
import { useAsyncValue } from "@/contexts/useAsyncValue";
import type { PageKey } from "@/offline/types";

import { EdgeOverlay } from "./EdgeOverlay";

interface PendingPhotoProps {
  shot: PageKey;
  width: number;
  height: number;
}

/** Covers the preview with the photo that a banner asks about, which may be of an earlier sheet. */
export function PendingPhoto({ shot: { id, sessionId }, width, height }: PendingPhotoProps) {
  const { images } = useAccount();
  const result = useAsyncValue(
    useCallback(() => images.loadSourcePhoto({ id, sessionId }), [id, images, sessionId]),
  );
  // The banner can be answered without its photo.
  if (result.status !== "loaded") return null;

  const photo = result.value;
  const scale = Math.min(width / photo.width, height / photo.height);
  const size = { width: photo.width * scale, height: photo.height * scale };
  const corners =
    photo.corners && mapQuad(photo.corners, ({ x, y }) => ({ x: x * scale, y: y * scale }));

  return (
    <View className="absolute inset-0 items-center bg-black">
      <View style={size}>
        <Image source={photo.uri} alt="The photo that was taken" cachePolicy="none" style={size} />
        <EdgeOverlay {...size} corners={corners} color="flagged" />
      </View>
    </View>
  );
}
