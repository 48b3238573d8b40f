import { useNavigation } from "@react-navigation/native";
import { SectionList, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { RootNavigation, RootScreenProps } from "@/app/routes";
import { HandBackRow } from "@/components/handBack/HandBackRow";
import { useHandBackSections } from "@/components/handBack/useHandBackSections";
import { SyncNotice } from "@/components/SyncNotice";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { DetailHeader } from "@/components/ui/DetailHeader";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { SECTION_LIST_PROPS } from "@/components/ui/sectionListProps";
import { UnavailableScreen } from "@/components/UnavailableScreen";
import { useSession } from "@/contexts/AccountContext";
import type { SessionView } from "@/offline/views";
import { summarizeHandBack } from "@/utils/handBack";

export function HandBackScreen({ route }: RootScreenProps<"HandBack">) {
  const session = useSession(route.params.sessionId);
  if (session === undefined) return <UnavailableScreen subject="session" />;
  return (
    <Screen testID="hand-back-screen" ignoresBottomInset>
      <DetailHeader title={session.className} subtitle={session.exam.title} />
      <HandBackList session={session} />
    </Screen>
  );
}

function HandBackList({ session }: { session: SessionView }) {
  const navigation = useNavigation<RootNavigation>();
  const insets = useSafeAreaInsets();
  const sections = useHandBackSections(session);
  return (
    <SectionList
      {...SECTION_LIST_PROPS}
      sections={sections}
      renderSectionHeader={({ section }) => (
        <SectionHeader title={section.key} count={section.data.length} />
      )}
      renderItem={({ item }) => (
        <View className="pt-2">
          <HandBackRow sessionId={session.id} item={item} />
        </View>
      )}
      ListHeaderComponent={
        <View className="gap-3 pt-2">
          <View>
            <AppText role="heading" size="2xl" font="bold">
              {"Before you hand\nthe booklets back"}
            </AppText>
            <AppText
              size="lg"
              font="semibold"
              color={sections.length === 0 ? "complete-text" : "accent-text"}
            >
              {summarizeHandBack(sections)}
            </AppText>
          </View>
          <SyncNotice />
        </View>
      }
      ListFooterComponent={<View style={{ height: insets.bottom }} />}
      ListEmptyComponent={
        <EmptyState
          icon="done-all"
          title="You can hand them back"
          message="Nothing is missing or flagged, and every page is safe with your school."
        >
          <Button label="Done" onPress={() => navigation.popTo("Tabs", { screen: "Sessions" })} />
        </EmptyState>
      }
    />
  );
}
