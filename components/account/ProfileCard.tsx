import { View } from "react-native";

import { AppText, FixedText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { useAccount } from "@/contexts/AccountContext";
import { getInitials } from "@/utils/names";

export function ProfileCard() {
  const { user, school } = useAccount();
  return (
    <Card className="items-center gap-3 p-5">
      <View aria-hidden className="h-20 w-20 items-center justify-center rounded-2xl bg-accent">
        <FixedText fontSize={30} font="bold" color="on-fill">
          {getInitials(user.displayName)}
        </FixedText>
      </View>
      <View accessible className="self-stretch">
        <AppText size="xl" font="bold" className="text-center">
          {user.displayName}
        </AppText>
        <AppText color="muted" className="text-center">
          {school.name}
        </AppText>
      </View>
    </Card>
  );
}
