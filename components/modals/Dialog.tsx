import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/ui/AppText";
import { Button, type ButtonVariant } from "@/components/ui/Button";
import { FadeIn } from "@/components/ui/FadeIn";
import { Icon, type IconName } from "@/components/ui/Icon";
import { type Tone, TONES } from "@/components/ui/tones";

import { Backdrop } from "./Backdrop";

export interface DialogContent {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
}

export interface DialogOptions<Result> extends DialogContent {
  /** Unless `variant` is set, the first action is primary and the others are secondary. */
  actions: { label: string; value: Result; variant?: ButtonVariant }[];
}

interface DialogProps<Result> extends DialogOptions<Result> {
  onClose(result: Result | null): void;
}

export function Dialog<Result>({
  icon,
  tone = "accent",
  title,
  message,
  actions,
  onClose,
}: DialogProps<Result>) {
  const insets = useSafeAreaInsets();
  const { tintClass, textColor } = TONES[tone];
  return (
    <View
      className="flex-1 items-center justify-center px-5"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <Backdrop onPress={() => onClose(null)} />
      <View className="my-5 w-full max-w-dialog shrink">
        <FadeIn style={{ flexShrink: 1 }}>
          <View className="shrink rounded-2xl bg-card">
            <ScrollView
              className="grow-0"
              contentContainerClassName="gap-2 px-6 pb-2 pt-6"
              alwaysBounceVertical={false}
            >
              <View className={`mb-2 self-center rounded-3xl p-4 ${tintClass}`}>
                <Icon name={icon} size={48} color={textColor} />
              </View>
              <AppText role="heading" size="xl" font="bold" className="text-center">
                {title}
              </AppText>
              {message !== undefined && (
                <AppText color="muted" className="text-center">
                  {message}
                </AppText>
              )}
            </ScrollView>
            <View className="gap-2 px-6 pb-6 pt-3">
              {actions.map(({ label, value, variant }, index) => (
                <Button
                  key={label}
                  label={label}
                  variant={variant ?? (index === 0 ? "primary" : "secondary")}
                  onPress={() => onClose(value)}
                />
              ))}
            </View>
          </View>
        </FadeIn>
      </View>
    </View>
  );
}
