import { View } from "react-native";

import type { FiledShot } from "@/capture/shotWorkflow";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { isExtraSheet } from "@/rules/status";

interface CameraToolsProps {
  latestShot: FiledShot | null;
  onUndo(shot: FiledShot): void;
  onOpenMenu(): void;
}

export function CameraTools({ latestShot, onUndo, onOpenMenu }: CameraToolsProps) {
  return (
    <View className="flex-row items-end justify-end gap-2">
      {latestShot && (
        <Button
          isCompact
          variant="secondary"
          icon="undo"
          label={
            isExtraSheet(latestShot.filing)
              ? "Undo extra sheet"
              : `Undo page ${latestShot.filing.pageNo}`
          }
          className="mr-auto shrink"
          onPress={() => onUndo(latestShot)}
        />
      )}
      <IconButton icon="more-horiz" label="More" onPress={onOpenMenu} />
    </View>
  );
}
