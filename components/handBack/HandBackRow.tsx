import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";

import type { RootNavigation } from "@/app/routes";
import { PendingShotsNotice } from "@/components/PendingShotsNotice";
import { RowThumbnail } from "@/components/RowThumbnail";
import { AppText, type TextColor } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { JobGroupRow } from "@/components/uploads/JobGroupRow";
import { formatPageList } from "@/utils/format";
import type { HandBackItem } from "@/utils/handBack";
import { formatFlags, formatPageName } from "@/utils/pageText";

/** One tap opens the screen that fixes `item`, where a second tap applies the fix. */
export function HandBackRow({ sessionId, item }: { sessionId: string; item: HandBackItem }) {
  const navigation = useNavigation<RootNavigation>();

  switch (item.kind) {
    case "pending_shots":
      return <PendingShotsNotice shots={item.shots} />;
    case "failed":
      return <JobGroupRow jobs={item.jobs} />;
    case "missing": {
      const { id: studentId, displayName, pages, progress } = item.student;
      // A student with no pages may be absent, and Student capture offers both answers.
      const hasPages = pages.length > 0;
      return (
        <LinkRow
          thumbnail={<RowThumbnail fallbackIcon={hasPages ? "photo-camera" : "person"} />}
          title={displayName}
          detail={
            hasPages
              ? `${formatPageList(progress.missingPageNos)} missing`
              : "Capture, or mark absent"
          }
          detailColor={hasPages ? "accent-text" : "muted"}
          onPress={() =>
            navigation.navigate(hasPages ? "Camera" : "StudentCapture", { sessionId, studentId })
          }
        />
      );
    }
    case "flagged": {
      const { id: pageId, studentId, pageNo, flags } = item.page;
      return (
        <LinkRow
          thumbnail={<RowThumbnail page={item.page} />}
          title={item.student.displayName}
          detail={`${formatPageName(item.page)} · ${formatFlags(flags)}`}
          detailColor="flagged-text"
          onPress={() =>
            navigation.navigate("PageReview", { sessionId, studentId, pageNo, pageId })
          }
        />
      );
    }
    case "unsent":
      return (
        <LinkRow
          thumbnail={<RowThumbnail fallbackIcon="cloud-upload" />}
          title={item.student.displayName}
          detail={`${item.pageNos.length > 0 ? formatPageList(item.pageNos) : "Changes"} waiting to upload`}
          detailColor="muted"
          onPress={() => navigation.popTo("Tabs", { screen: "Uploads" })}
        />
      );
  }
}

interface LinkRowProps {
  thumbnail: ReactNode;
  title: string;
  detail: string;
  detailColor: TextColor;
  onPress(): void;
}

function LinkRow({ thumbnail, title, detail, detailColor, onPress }: LinkRowProps) {
  return (
    <Touchable
      aria-label={`${title}, ${detail}`}
      className="flex-row items-center gap-3 rounded-xl bg-card p-3"
      onPress={onPress}
    >
      {thumbnail}
      <View className="flex-1">
        <AppText font="semibold" numberOfLines={2} className="text-left">
          {title}
        </AppText>
        <AppText size="sm" color={detailColor}>
          {detail}
        </AppText>
      </View>
      <Icon name="chevron-right" color="muted" />
    </Touchable>
  );
}
