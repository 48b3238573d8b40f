import { useNavigation } from "@react-navigation/native";
import { ScrollView, View } from "react-native";

import type { RootNavigation } from "@/app/routes";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import type { PageView } from "@/offline/views";

import { PageNumberCard } from "./PageNumberCard";
import type { PageCorrections } from "./usePageCorrections";

interface PageActionsProps {
  page: PageView;
  /** Every active capture in the slot of `page`, including it. */
  copies: PageView[];
  corrections: PageCorrections;
}

/** Returns the ways to resolve the page's flags, with the recommended one last. */
function listFlagActions({ page, copies, corrections }: PageActionsProps) {
  if (copies.length === 1) {
    return page.needsCheck
      ? [{ label: "Looks fine", onPress: () => corrections.markPageChecked(page) }]
      : [];
  }
  const keepAll = {
    label: copies.length === 2 ? "Keep both" : "Keep all",
    onPress: () => corrections.keepAllCopies(page, copies),
  };
  const keepOne = { label: "Keep this one", onPress: () => corrections.keepOnlyCopy(page, copies) };
  return page.needsCheck ? [keepAll, keepOne] : [keepOne];
}

export function PageActions({ page, copies, corrections }: PageActionsProps) {
  const { id: pageId, sessionId, studentId, pageNo } = page;
  const navigation = useNavigation<RootNavigation>();

  function openCamera(kind: "retake" | "replace") {
    navigation.navigate("Camera", { sessionId, studentId, intent: { kind, pageId } });
  }

  const retake = { label: "Retake", onPress: () => openCamera("retake") };
  const replace = { label: "Replace", onPress: () => openCamera("replace") };
  const flagActions = listFlagActions({ page, copies, corrections });
  const actions = [retake, ...(page.canReplace ? [replace] : []), ...flagActions];
  const primaryAction = flagActions.at(-1) ?? retake;

  return (
    <ScrollView
      className="max-h-[45%] grow-0"
      contentContainerClassName="gap-2 px-5 pt-2"
      alwaysBounceVertical={false}
    >
      {page.isUncropped && (
        <Notice
          tone="flagged"
          icon="crop-free"
          title="Page edges not found"
          onPress={() =>
            navigation.navigate("AdjustCorners", { sessionId, studentId, pageNo, pageId })
          }
        />
      )}
      <PageNumberCard
        page={page}
        isDisabled={corrections.isBusy}
        onEdit={() => corrections.renumberPage(page)}
      />
      <View className="flex-row flex-wrap gap-2">
        {actions.map(({ label, onPress }) => (
          <Button
            key={label}
            label={label}
            variant={label === primaryAction.label ? "primary" : "secondary"}
            isCompact={actions.length > 2}
            isDisabled={corrections.isBusy}
            className="grow"
            onPress={onPress}
          />
        ))}
      </View>
    </ScrollView>
  );
}
