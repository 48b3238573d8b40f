import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { IconButton } from "@/components/ui/IconButton";
import { TONES } from "@/components/ui/tones";
import type { PageView } from "@/offline/views";
import { describeUploadState } from "@/utils/pageText";

interface PagePagerProps {
  page: PageView | undefined;
  slotIndex: number;
  slotCount: number;
  onChange(slotIndex: number): void;
}

/** The upload state of `page`, between the buttons that step through the booklet. */
export function PagePager({ page, slotIndex, slotCount, onChange }: PagePagerProps) {
  const uploadState = page && describeUploadState(page);
  return (
    <View className="flex-row items-center justify-between gap-3 px-5 pb-3 pt-2">
      <IconButton
        icon="arrow-back"
        label="Previous page"
        isDisabled={slotIndex === 0}
        onPress={() => onChange(slotIndex - 1)}
      />
      {uploadState !== undefined && (
        <AppText
          size="sm"
          font="medium"
          color={TONES[uploadState.tone].textColor}
          numberOfLines={3}
          className="flex-1 text-center"
        >
          {uploadState.text}
        </AppText>
      )}
      <IconButton
        icon="arrow-forward"
        label="Next page"
        isDisabled={slotIndex === slotCount - 1}
        onPress={() => onChange(slotIndex + 1)}
      />
    </View>
  );
}
