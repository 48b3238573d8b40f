import { useEffect, useState } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Icon, type IconName } from "@/components/ui/Icon";
import { useAnnouncement } from "@/contexts/useAnnouncement";

/** A banner that opens by itself covers Next student, where a thumb may be about to land. */
const TAP_GUARD_MS = 400;

export interface BannerChoice {
  label: string;
  onPress(): void;
}

export interface BannerContent {
  icon?: IconName;
  title: string;
  message: string;
  /** Stacked. The first is the recommended one. */
  choices: BannerChoice[];
  /** A row of less likely choices, under their own caption. */
  alternatives?: { caption: string; choices: BannerChoice[] };
}

interface BannerProps extends BannerContent {
  hasTapGuard?: boolean;
}

/** The full-width amber warning that covers the camera's controls. */
export function Banner({
  icon = "warning",
  title,
  message,
  choices,
  alternatives,
  hasTapGuard = false,
}: BannerProps) {
  const insets = useSafeAreaInsets();
  const [isGuarded, setIsGuarded] = useState(hasTapGuard);
  useAnnouncement(`${title}. ${message}`);

  useEffect(() => {
    const timer = setTimeout(() => setIsGuarded(false), TAP_GUARD_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View
      testID="camera-banner"
      role="alert"
      className="absolute inset-x-0 max-h-[86%] bg-flagged"
      style={{ bottom: -insets.bottom, paddingBottom: insets.bottom }}
    >
      <ScrollView
        className="grow-0"
        contentContainerClassName="gap-2.5 p-5"
        alwaysBounceVertical={false}
      >
        <View className="mb-1.5 flex-row gap-3">
          <Icon name={icon} size={32} color="on-fill" />
          <View className="flex-1 gap-1">
            <AppText size="xl" font="bold" color="on-fill">
              {title}
            </AppText>
            <AppText color="on-fill">{message}</AppText>
          </View>
        </View>
        {choices.map((choice, index) => (
          <Button
            key={index}
            {...choice}
            variant={index === 0 ? "bannerPrimary" : "bannerSecondary"}
            isDisabled={isGuarded}
          />
        ))}
        {alternatives && (
          <>
            <AppText size="sm" font="medium" color="on-fill" className="mt-1">
              {alternatives.caption}
            </AppText>
            <View className="flex-row flex-wrap gap-2">
              {alternatives.choices.map((choice) => (
                <Button
                  key={choice.label}
                  {...choice}
                  isCompact
                  variant="bannerSecondary"
                  isDisabled={isGuarded}
                  className="grow"
                />
              ))}
            </View>
          </>
        )}
      </ScrollView>
    </View>
  );
}
