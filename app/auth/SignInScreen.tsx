import { ScrollView, View } from "react-native";

import { SheafMark } from "@/components/SheafMark";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { Screen } from "@/components/ui/Screen";
import { usePorts } from "@/contexts/PortsContext";
import { useAnnouncement } from "@/contexts/useAnnouncement";
import { useIsNarrow } from "@/contexts/useIsNarrow";
import type { SignInError } from "@/offline/types";
import { type ErrorText, SIGN_IN_ERROR_TEXTS } from "@/utils/errorText";

interface SignInScreenProps {
  isSigningIn: boolean;
  error: SignInError | null;
}

export function SignInScreen({ isSigningIn, error }: SignInScreenProps) {
  const { client } = usePorts();
  const isNarrow = useIsNarrow();
  return (
    <Screen testID="sign-in-screen">
      <ScrollView
        contentContainerClassName="grow items-center justify-center p-5"
        alwaysBounceVertical={false}
      >
        <View className="max-h-[640px] grow items-center justify-center py-6">
          <SheafMark size={isNarrow ? 80 : 104} />
          <AppText role="heading" size="5xl" font="bold" className="mt-2">
            Sheaf
          </AppText>
          <AppText size="2xl" className="mt-5 text-center">
            Every page.
          </AppText>
          <AppText size="2xl" font="bold" color="accent-text" className="text-center">
            Right first time.
          </AppText>
        </View>
        <View className="w-full max-w-dialog gap-3 pb-3">
          {error !== null && <SignInErrorCard {...SIGN_IN_ERROR_TEXTS[error]} />}
          <Button
            label="Sign in with school account"
            icon={isNarrow ? undefined : "school"}
            isBusy={isSigningIn}
            onPress={() => void client.signIn()}
          />
          <AppText size="sm" color="muted" className="text-center">
            {isSigningIn
              ? "Finish signing in on the page that opened."
              : "Your school issues your account."}
          </AppText>
        </View>
      </ScrollView>
    </Screen>
  );
}

function SignInErrorCard({ title, message }: ErrorText) {
  useAnnouncement(`${title}. ${message}`);
  return (
    <View
      accessible
      role="alert"
      className="flex-row items-center gap-3 rounded-xl bg-failed px-4 py-3"
    >
      <Icon name="error-outline" color="on-failed" />
      <View className="flex-1">
        <AppText font="bold" color="on-failed">
          {title}
        </AppText>
        <AppText size="sm" color="on-failed">
          {message}
        </AppText>
      </View>
    </View>
  );
}
