import { useIsFocused } from "@react-navigation/native";
import { View } from "react-native";

import { useCurrentToast, useSetToast } from "@/contexts/ToastContext";

import { AppText } from "./AppText";
import { Button } from "./Button";
import { FadeIn } from "./FadeIn";

/** Draws the toast at the bottom of its parent, so each screen can keep its buttons uncovered. */
export function ToastOutlet({ bottomInset = 0 }: { bottomInset?: number }) {
  const toast = useCurrentToast();
  const setToast = useSetToast();
  const isFocused = useIsFocused();
  if (toast === null || !isFocused) return null;

  const { message, onUndo } = toast;
  return (
    <View className="absolute inset-x-5 bottom-3" style={{ marginBottom: bottomInset }}>
      <FadeIn key={message}>
        <View
          role="status"
          className="min-h-14 flex-row items-center gap-3 rounded-2xl border border-muted bg-black p-1.5 pl-4"
        >
          <AppText font="medium" color="white" numberOfLines={3} className="flex-1">
            {message}
          </AppText>
          {onUndo !== undefined && (
            <Button
              label="Undo"
              isCompact
              onPress={() => {
                setToast(null);
                onUndo();
              }}
            />
          )}
        </View>
      </FadeIn>
    </View>
  );
}
