import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { Touchable } from "@/components/ui/Touchable";
import { useAnnouncement } from "@/contexts/useAnnouncement";
import type { StudentView } from "@/offline/views";
import type { ShotIntent } from "@/rules/verdictTypes";
import { formatCount } from "@/utils/format";

interface CameraHeaderProps {
  student: StudentView;
  pageCount: number;
  intent: ShotIntent;
  isTorchOn: boolean;
  onToggleTorch(): void;
  onFindStudent(): void;
}

export function CameraHeader({
  student,
  pageCount,
  intent,
  isTorchOn,
  onToggleTorch,
  onFindStudent,
}: CameraHeaderProps) {
  const navigation = useNavigation();
  const subtitle = formatSubtitle(student, pageCount, intent);
  const canChangeStudent = intent.kind === "page";
  useAnnouncement(`${student.displayName}, ${subtitle}`);

  const title = (
    <>
      <View className="max-w-full flex-row items-center">
        <AppText
          role="heading"
          size="xl"
          font="bold"
          maxFontSizeMultiplier={1.3}
          numberOfLines={1}
          adjustsFontSizeToFit
          minimumFontScale={0.6}
          className="shrink"
        >
          {student.displayName}
        </AppText>
        {canChangeStudent && <Icon name="expand-more" color="accent-text" />}
      </View>
      <AppText
        size="sm"
        color="muted"
        numberOfLines={1}
        adjustsFontSizeToFit
        minimumFontScale={0.6}
      >
        {subtitle}
      </AppText>
    </>
  );
  const titleClassName = "min-h-12 flex-1 items-center justify-center";

  return (
    <View className="flex-row items-center gap-3 px-5 py-3">
      <IconButton icon="chevron-left" label="Back" onPress={navigation.goBack} />
      {canChangeStudent ? (
        <Touchable
          aria-label={`Change student: ${student.displayName}, ${subtitle}`}
          className={titleClassName}
          onPress={() => onFindStudent()}
        >
          {title}
        </Touchable>
      ) : (
        <View className={titleClassName}>{title}</View>
      )}
      <IconButton
        icon={isTorchOn ? "flash-on" : "flash-off"}
        label={isTorchOn ? "Turn torch off" : "Turn torch on"}
        variant={isTorchOn ? "primary" : "secondary"}
        onPress={onToggleTorch}
      />
    </View>
  );
}

function formatSubtitle(student: StudentView, pageCount: number, intent: ShotIntent): string {
  if (intent.kind === "extra") return `Extra sheet after page ${intent.afterPageNo}`;

  const target = "pageId" in intent && student.pages.find(({ id }) => id === intent.pageId);
  if (target) return `New photo of page ${target.pageNo}`;
  return `No. ${student.rosterNo} · ${student.progress.capturedCount} of ${formatCount(pageCount, "page")}`;
}
