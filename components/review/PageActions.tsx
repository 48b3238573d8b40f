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

export function PageActions({ page, copies, corrections }: PageActionsProps) {
  const { id: pageId, sessionId, studentId, pageNo } = page;
  const navigation = useNavigation<RootNavigation>();
  const hasDuplicate = copies.length > 1;
  const buttonProps = { isDisabled: corrections.isBusy, className: "grow" };

  function openCamera(kind: "retake" | "replace") {
    navigation.navigate("Camera", { sessionId, studentId, intent: { kind, pageId } });
  }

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
        <Button
          {...buttonProps}
          label="Retake"
          variant={hasDuplicate || page.needsCheck ? "secondary" : "primary"}
          onPress={() => openCamera("retake")}
        />
        {page.canReplace && (
          <Button
            {...buttonProps}
            label="Replace"
            variant="secondary"
            onPress={() => openCamera("replace")}
          />
        )}
        {hasDuplicate && (
          <Button
            {...buttonProps}
            label="Keep this one"
            onPress={() => corrections.keepOnlyCopy(page, copies)}
          />
        )}
        {page.needsCheck && (
          <Button
            {...buttonProps}
            label="Looks fine"
            variant={hasDuplicate ? "secondary" : "primary"}
            onPress={() => corrections.markPageChecked(page)}
          />
        )}
      </View>
    </ScrollView>
  );
}
