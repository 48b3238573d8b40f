import { View } from "react-native";

import { Icon, type IconName } from "@/components/ui/Icon";
import type { PageKey } from "@/offline/types";

import { PageThumbnail } from "./PageThumbnail";

/** The leading picture of a list row: `page`, or `fallbackIcon` if the row has no page. */
export function RowThumbnail({
  page,
  fallbackIcon = "description",
}: {
  page?: PageKey;
  fallbackIcon?: IconName;
}) {
  return (
    <View className="h-14 w-10 overflow-hidden rounded-md border border-rule">
      {page === undefined ? (
        <View className="flex-1 items-center justify-center bg-control">
          <Icon name={fallbackIcon} size={20} color="muted" />
        </View>
      ) : (
        <PageThumbnail page={page} />
      )}
    </View>
  );
}
