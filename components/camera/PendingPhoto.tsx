import { Image } from "expo-image";
import { useEffect, useState } from "react";
import { View } from "react-native";

import { mapQuad } from "@/capture/outline";
import { useAccount } from "@/contexts/AccountContext";
import type { PageKey } from "@/offline/types";
import type { SourcePhoto } from "@/offline/views";

import { EdgeOverlay } from "./EdgeOverlay";

interface PendingPhotoProps {
  shot: PageKey;
  width: number;
  height: number;
}

/** Covers the preview with the photo that a banner asks about, which may be of an earlier sheet. */
export function PendingPhoto({ shot: { id, sessionId }, width, height }: PendingPhotoProps) {
  const { images } = useAccount();
  const [photo, setPhoto] = useState<SourcePhoto | null>(null);

  useEffect(() => {
    // The banner can be answered without its photo.
    images.loadSourcePhoto({ id, sessionId }).then(setPhoto, () => setPhoto(null));
  }, [id, images, sessionId]);

  if (!photo) return null;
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
