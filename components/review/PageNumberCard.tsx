import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import type { PageView } from "@/offline/views";
import { isExtraSheet } from "@/rules/status";
import { describePageFlags } from "@/utils/pageText";

interface PageNumberCardProps {
  page: PageView;
  isDisabled: boolean;
  onEdit(): void;
}

export function PageNumberCard({ page, isDisabled, onEdit }: PageNumberCardProps) {
  return (
    <Card className="min-h-16 flex-row items-center gap-3 py-2 pl-4 pr-2">
      <View accessible className="flex-1">
        <AppText font="semibold">{isExtraSheet(page) ? "Follows page" : "Page number"}</AppText>
        <View className="flex-row items-center gap-1">
          {page.needsCheck && <Icon name="flag" size={16} color="flagged-text" />}
          <AppText size="sm" color={page.needsCheck ? "flagged-text" : "muted"} className="shrink">
            {describePageFlags(page)}
          </AppText>
        </View>
      </View>
      {page.flags.includes("manual_page") ? (
        <Button
          label={String(page.pageNo)}
          accessibilityLabel={`Edit page number ${page.pageNo}`}
          trailingIcon="edit"
          variant="secondary"
          isCompact
          isDisabled={isDisabled}
          onPress={onEdit}
        />
      ) : (
        <AppText size="2xl" font="semibold" className="px-3">
          {page.pageNo}
        </AppText>
      )}
    </Card>
  );
}
