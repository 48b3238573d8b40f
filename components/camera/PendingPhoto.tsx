import { Image } from "expo-image";
import { useCallback } from "react";
import { View } from "react-native";
import Svg, { Polygon } from "react-native-svg";

import { useAccount } from "@/contexts/AccountContext";
import { useTheme } from "@/contexts/ThemeContext";
import { useAsyncValue } from "@/contexts/useAsyncValue";
import type { PageKey } from "@/offline/types";

interface PendingPhotoProps {
  shot: PageKey;
  width: number;
  height: number;
}

/** Covers the preview with the photo that a banner asks about, which may be of an earlier sheet. */
export function PendingPhoto({ shot: { id, sessionId }, width, height }: PendingPhotoProps) {
  const { colors } = useTheme();
  const { images } = useAccount();
  const result = useAsyncValue(
    useCallback(() => images.loadSourcePhoto({ id, sessionId }), [id, images, sessionId]),
  );
  // The banner can be answered without its photo.
  if (result.status !== "loaded") return null;

  const photo = result.value;
  const scale = Math.min(width / photo.width, height / photo.height);
  const size = { width: photo.width * scale, height: photo.height * scale };

  return (
    <View className="absolute inset-0 items-center bg-black">
      <View style={size}>
        <Image
          source={photo.uri}
          accessibilityLabel="The photo that was taken"
          cachePolicy="none"
          style={size}
        />
        {photo.corners && (
          <View aria-hidden className="absolute inset-0">
            <Svg {...size} viewBox={`0 0 ${photo.width} ${photo.height}`}>
              <Polygon
                points={photo.corners.map(({ x, y }) => `${x},${y}`).join(" ")}
                fill={colors.flagged}
                fillOpacity={0.14}
                stroke={colors.flagged}
                strokeWidth={4 / scale}
                strokeLinejoin="round"
              />
            </Svg>
          </View>
        )}
      </View>
    </View>
  );
}
