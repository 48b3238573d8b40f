import { useNavigation } from "@react-navigation/native";
import { ScrollView } from "react-native";

import type { RootNavigation } from "@/app/routes";
import { Button } from "@/components/ui/Button";
import { DetailHeader } from "@/components/ui/DetailHeader";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";

const TITLES = {
  session: "This exam is no longer assigned to you",
  student: "This student is no longer in the class",
};

/** Replaces a screen whose session or student the office removed while it was open. */
export function UnavailableScreen({ subject }: { subject: keyof typeof TITLES }) {
  const navigation = useNavigation<RootNavigation>();
  return (
    <Screen testID="unavailable-screen">
      <DetailHeader title="Not available" />
      <ScrollView contentContainerClassName="grow px-5">
        <EmptyState
          icon="lock"
          title={TITLES[subject]}
          message="Pages that are not yet uploaded stay on this phone. If this is a mistake, ask the office."
        >
          <Button
            label="Go to Sessions"
            onPress={() => navigation.popTo("Tabs", { screen: "Sessions" })}
          />
        </EmptyState>
      </ScrollView>
    </Screen>
  );
}
