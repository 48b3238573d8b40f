import { type PressableProps, View } from "react-native";

import { FixedText } from "@/components/ui/AppText";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Spinner } from "@/components/ui/Spinner";
import { Touchable } from "@/components/ui/Touchable";

interface CameraControlsProps {
  isHandsFree: boolean;
  isShooting: boolean;
  /** False for a retake or an extra sheet, which is one shot for one student. */
  hasSideControls: boolean;
  onToggleHandsFree(): void;
  onShutter(): void;
  onNextStudent(): void;
}

export function CameraControls({
  isHandsFree,
  isShooting,
  hasSideControls,
  onToggleHandsFree,
  onShutter,
  onNextStudent,
}: CameraControlsProps) {
  // The one-shot flow ends with this shot, so a second tap could only make a duplicate.
  const isLeaving = isShooting && !isHandsFree;
  return (
    <View className="w-full max-w-dialog flex-row items-center justify-evenly self-center py-3">
      {hasSideControls && (
        <SideControl
          role="switch"
          aria-checked={isHandsFree}
          icon="autorenew"
          label="Hands-free"
          isActive={isHandsFree}
          onPress={() => onToggleHandsFree()}
        />
      )}
      <Touchable
        aria-label="Take photo"
        aria-busy={isShooting}
        disabled={isLeaving}
        className="h-24 w-24 rounded-full border-4 border-accent p-1.5"
        onPress={() => onShutter()}
      >
        <View className="flex-1 items-center justify-center rounded-full bg-foreground">
          {isShooting && <Spinner color="page" />}
        </View>
      </Touchable>
      {hasSideControls && (
        <SideControl
          icon="arrow-forward"
          label="Next student"
          disabled={isLeaving}
          onPress={() => onNextStudent()}
        />
      )}
    </View>
  );
}

interface SideControlProps extends PressableProps {
  icon: IconName;
  label: string;
  isActive?: boolean;
}

function SideControl({ icon, label, isActive = false, ...pressableProps }: SideControlProps) {
  return (
    <Touchable aria-label={label} className="w-24 items-center gap-1.5 py-2" {...pressableProps}>
      <View
        className={`h-14 w-14 items-center justify-center rounded-xl ${isActive ? "bg-accent" : "bg-control"}`}
      >
        <Icon name={icon} size={28} color={isActive ? "on-fill" : "foreground"} />
      </View>
      <View className="flex-row items-center gap-0.5">
        {isActive && <Icon name="check" size={14} color="accent-text" />}
        <FixedText fontSize={13} font="medium" color={isActive ? "accent-text" : "foreground"}>
          {label}
        </FixedText>
      </View>
    </Touchable>
  );
}
