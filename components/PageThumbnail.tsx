import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { usePageImage } from "@/contexts/usePageImage";
import type { PageKey } from "@/offline/types";

/** Fills its parent. */
export function PageThumbnail({ page }: { page: PageKey }) {
  const image = usePageImage(page, "thumbnail");
  return (
    <View
      aria-hidden
      aria-busy={image.status === "loading"}
      className="flex-1 items-center justify-center bg-control"
    >
      {image.status === "failed" && <Icon name="cloud-queue" size={20} color="muted" />}
      {image.status === "loaded" && (
        <Image
          source={image.value}
          accessibilityLabel=""
          cachePolicy="memory"
          contentFit="cover"
          contentPosition="top"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
