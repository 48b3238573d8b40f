import { useIsFocused } from "@react-navigation/native";
import { View } from "react-native";

import { useAnnouncement } from "@/contexts/useAnnouncement";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { type Tone, TONES } from "./tones";
import { Touchable } from "./Touchable";

interface NoticeProps {
  tone: Tone;
  icon: IconName;
  title: string;
  message?: string;
  /** Makes the whole notice a button. */
  onPress?(): void;
}

/** An inline message. Screen readers announce it when it appears on the focused screen. */
export function Notice({ tone, icon, title, message, onPress }: NoticeProps) {
  useAnnouncement(useIsFocused() ? title : null);
  const { tintClass, textColor } = TONES[tone];
  const className = `min-h-12 flex-row items-center gap-3 rounded-xl px-4 py-3 ${tintClass}`;
  const content = (
    <>
      <Icon name={icon} size={22} color={textColor} />
      <View className="flex-1">
        <AppText font="semibold" color={tone === "neutral" ? "foreground" : textColor}>
          {title}
        </AppText>
        {message !== undefined && <AppText size="sm">{message}</AppText>}
      </View>
    </>
  );

  if (onPress === undefined) {
    return (
      <View accessible role="alert" className={className}>
        {content}
      </View>
    );
  }
  return (
    <Touchable className={className} onPress={() => onPress()}>
      {content}
      <Icon name="chevron-right" color={textColor} />
    </Touchable>
  );
}
