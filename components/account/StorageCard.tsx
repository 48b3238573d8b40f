import { useNavigation } from "@react-navigation/native";
import { useCallback, useEffect } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { useAccount } from "@/contexts/AccountContext";
import { useAsyncValue } from "@/contexts/useAsyncValue";
import { formatBytes } from "@/utils/format";

export function StorageCard() {
  const navigation = useNavigation();
  const { images } = useAccount();
  const storage = useAsyncValue(useCallback(() => images.measureStorage(), [images]));
  useEffect(() => navigation.addListener("focus", storage.reload), [navigation, storage.reload]);

  return (
    <Card accessible className="px-4 py-3">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <AppText font="semibold">Storage used</AppText>
        <AppText font="semibold" color="accent-text">
          {storage.status === "loading" && "Measuring…"}
          {storage.status === "failed" && "Not known"}
          {storage.status === "loaded" && formatBytes(storage.value.usedBytes)}
        </AppText>
      </View>
      <AppText size="sm" color="muted">
        {storage.status === "loaded" && `${formatBytes(storage.value.freeBytes)} free. `}
        Pages leave this phone 7 days after they are uploaded.
      </AppText>
    </Card>
  );
}
