import type { PropsWithChildren } from "react";
import { KeyboardAvoidingView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/ui/AppText";
import { FadeIn } from "@/components/ui/FadeIn";
import { IconButton } from "@/components/ui/IconButton";

import { Backdrop } from "./Backdrop";

const TOP_MARGIN = 8;

interface BottomSheetProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** Keeps the height constant while the content changes, as it does during a search. */
  isFullHeight?: boolean;
  onDismiss(): void;
}

/** A scroll view in `children` needs `grow-0`, or Yoga stretches the sheet to its full height. */
export function BottomSheet({
  title,
  subtitle,
  isFullHeight = false,
  onDismiss,
  children,
}: BottomSheetProps) {
  const insets = useSafeAreaInsets();
  const flexStyle = { flexShrink: 1, flexGrow: isFullHeight ? 1 : 0 };
  return (
    // Android draws edge to edge and does not resize the window, so both platforms need padding.
    <KeyboardAvoidingView behavior="padding" className="flex-1">
      <View className="flex-1 justify-end" style={{ paddingTop: insets.top + TOP_MARGIN }}>
        <Backdrop onPress={onDismiss} />
        <FadeIn style={flexStyle}>
          <View
            className="w-full max-w-content self-center rounded-t-3xl border-t-2 border-rule bg-page"
            style={{ ...flexStyle, paddingBottom: insets.bottom }}
          >
            <View className="flex-row items-center gap-3 px-5 pb-3 pt-5">
              <View className="flex-1">
                <AppText role="heading" size="xl" font="bold" numberOfLines={3}>
                  {title}
                </AppText>
                {subtitle !== undefined && (
                  <AppText size="sm" color="muted" numberOfLines={3}>
                    {subtitle}
                  </AppText>
                )}
              </View>
              <IconButton icon="close" label="Close" onPress={onDismiss} />
            </View>
            {children}
          </View>
        </FadeIn>
      </View>
    </KeyboardAvoidingView>
  );
}
