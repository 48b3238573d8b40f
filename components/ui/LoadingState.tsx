import { View } from "react-native";

import { AppText } from "./AppText";
import { Spinner } from "./Spinner";

export function LoadingState({ message }: { message: string }) {
  return (
    <View className="grow items-center justify-center gap-4 py-6">
      <Spinner size="large" />
      <AppText color="muted" className="text-center">
        {message}
      </AppText>
    </View>
  );
}
