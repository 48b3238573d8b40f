import { useScrollToTop } from "@react-navigation/native";
import { useRef } from "react";
import { ScrollView, View } from "react-native";

import type { TabScreenProps } from "@/app/routes";
import { DevicePreferences } from "@/components/account/DevicePreferences";
import { ProfileCard } from "@/components/account/ProfileCard";
import { StorageCard } from "@/components/account/StorageCard";
import { useSignOut } from "@/components/account/useSignOut";
import { SheafMark } from "@/components/SheafMark";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Screen } from "@/components/ui/Screen";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { TabHeader } from "@/components/ui/TabHeader";
import { usePorts } from "@/contexts/PortsContext";

export function AccountScreen({ navigation }: TabScreenProps<"Account">) {
  const { appVersion } = usePorts();
  const { isSigningOut, signOut, switchAccount } = useSignOut(() => navigation.navigate("Uploads"));
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);

  return (
    <Screen testID="account-screen" ignoresBottomInset>
      <ScrollView ref={scrollRef} contentContainerClassName="gap-2 px-5 pb-5">
        <TabHeader title="Account" />
        <ProfileCard />
        <View className="flex-row flex-wrap gap-2">
          <Button
            label="Switch account"
            className="grow"
            isDisabled={isSigningOut}
            onPress={switchAccount}
          />
          <Button
            label="Sign out"
            variant="secondary"
            className="grow"
            isDisabled={isSigningOut}
            onPress={signOut}
          />
        </View>

        <SectionHeader title="This phone" />
        <DevicePreferences />
        <StorageCard />

        <SectionHeader title="Privacy" />
        <Card className="gap-2 px-4 py-3">
          <AppText size="sm">
            Sheaf collects nothing from this phone but the pages you capture. They go, encrypted, to
            your school and to nobody else.
          </AppText>
          <AppText size="sm" color="muted">
            There are no adverts and no tracking. Uploaded pages cannot be deleted from the app.
          </AppText>
        </Card>

        <View className="flex-row items-center justify-center gap-2 pt-5">
          <SheafMark size={22} />
          <AppText size="sm" color="muted">{`Sheaf · version ${appVersion}`}</AppText>
        </View>
      </ScrollView>
    </Screen>
  );
}
