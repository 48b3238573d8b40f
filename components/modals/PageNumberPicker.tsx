import { ScrollView, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { listPageNos } from "@/rules/status";

import { BottomSheet } from "./BottomSheet";

export interface PageNumberPickerOptions {
  title: string;
  subtitle?: string;
  pageCount: number;
  /** Every other page is marked as captured, and can still be chosen. */
  missingPageNos: readonly number[];
  suggestedPageNo?: number | null;
}

interface PageNumberPickerProps extends PageNumberPickerOptions {
  onClose(pageNo: number | null): void;
}

export function PageNumberPicker({
  title,
  subtitle,
  pageCount,
  missingPageNos,
  suggestedPageNo = null,
  onClose,
}: PageNumberPickerProps) {
  return (
    <BottomSheet title={title} subtitle={subtitle} onDismiss={() => onClose(null)}>
      <ScrollView
        className="grow-0"
        contentContainerClassName="flex-row flex-wrap px-4 pb-4"
        alwaysBounceVertical={false}
      >
        {listPageNos(pageCount).map((pageNo) => (
          <PageNumberKey
            key={pageNo}
            pageNo={pageNo}
            isCaptured={!missingPageNos.includes(pageNo)}
            isSuggested={pageNo === suggestedPageNo}
            onPress={() => onClose(pageNo)}
          />
        ))}
      </ScrollView>
      {suggestedPageNo !== null && (
        <Button
          label={`Use page ${suggestedPageNo}`}
          className="mx-5 mb-5 mt-1"
          onPress={() => onClose(suggestedPageNo)}
        />
      )}
    </BottomSheet>
  );
}

interface PageNumberKeyProps {
  pageNo: number;
  isCaptured: boolean;
  isSuggested: boolean;
  onPress(): void;
}

function PageNumberKey({ pageNo, isCaptured, isSuggested, onPress }: PageNumberKeyProps) {
  return (
    <View className="w-1/4 p-1">
      <Touchable
        aria-label={isCaptured ? `Page ${pageNo}, already captured` : `Page ${pageNo}`}
        className={`min-h-14 items-center justify-center rounded-xl border-2 ${isCaptured ? "bg-card" : "bg-control"} ${isSuggested ? "border-accent" : "border-transparent"}`}
        onPress={onPress}
      >
        <AppText size="xl" font="semibold" color={isCaptured ? "muted" : "foreground"}>
          {pageNo}
        </AppText>
        {isCaptured && (
          <View className="absolute right-1 top-1">
            <Icon name="check" size={14} color="complete-text" />
          </View>
        )}
      </Touchable>
    </View>
  );
}
