import { View } from "react-native";

import { PageThumbnail } from "@/components/PageThumbnail";
import { FixedText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { getSlotState, type PageSlot } from "@/utils/pageSlots";
import { describeSlot } from "@/utils/pageText";

const BORDER_CLASSES = {
  missing: "items-center justify-center border-2 border-dashed border-muted/60",
  captured: "border border-solid border-rule",
  flagged: "border-[3px] border-solid border-flagged",
};

export function PageCell({ slot, onPress }: { slot: PageSlot; onPress(): void }) {
  const page = slot.pages.at(-1);
  const hasFailedUpload = slot.pages.some(({ uploadState }) => uploadState === "failed");
  return (
    <Touchable
      aria-label={describeSlot(slot)}
      className={`flex-1 overflow-hidden rounded-xl ${BORDER_CLASSES[getSlotState(slot)]}`}
      onPress={onPress}
    >
      {page === undefined ? (
        <FixedText fontSize={22} font="medium" color="muted">
          {slot.pageNo}
        </FixedText>
      ) : (
        <>
          <PageThumbnail page={page} />
          <PageBadge slot={slot} />
        </>
      )}
      {hasFailedUpload && (
        <View className="absolute right-1 top-1 rounded-full bg-failed p-1">
          <Icon name="cloud-off" size={14} color="on-failed" />
        </View>
      )}
    </Touchable>
  );
}

function PageBadge({ slot }: { slot: PageSlot }) {
  const isFlagged = getSlotState(slot) === "flagged";
  const unflaggedClass = slot.isExtra ? "bg-accent" : "bg-complete";
  return (
    <View
      className={`absolute bottom-1 left-1 flex-row items-center gap-0.5 rounded-lg px-1.5 py-0.5 ${isFlagged ? "bg-flagged" : unflaggedClass}`}
    >
      <FixedText fontSize={14} font="bold" color="on-fill">
        {slot.isExtra ? `${slot.pageNo}+` : slot.pageNo}
      </FixedText>
      <Icon name={isFlagged ? "flag" : "check"} size={14} color="on-fill" />
    </View>
  );
}
