import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import type { Point } from "@/vision/types";

export const HANDLE_SIZE = 48;
const STEP = 8;

/** Screen reader actions, for users who cannot drag. */
const MOVE_ACTIONS = [
  { name: "left", label: "Move left", offset: { x: -STEP, y: 0 } },
  { name: "right", label: "Move right", offset: { x: STEP, y: 0 } },
  { name: "up", label: "Move up", offset: { x: 0, y: -STEP } },
  { name: "down", label: "Move down", offset: { x: 0, y: STEP } },
];

interface CornerHandleProps {
  label: string;
  /** The handle's top-left corner within its parent. */
  position: Point;
  onMove(offset: Point): void;
  onDragChange(isDragging: boolean): void;
}

export function CornerHandle({ label, position, onMove, onDragChange }: CornerHandleProps) {
  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(() => onDragChange(true))
    .onChange(({ changeX, changeY }) => onMove({ x: changeX, y: changeY }))
    .onFinalize(() => onDragChange(false));

  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        role="button"
        aria-label={label}
        accessibilityActions={MOVE_ACTIONS.map((action) => ({
          name: action.name,
          label: action.label,
        }))}
        onAccessibilityAction={({ nativeEvent }) => {
          const action = MOVE_ACTIONS.find(({ name }) => name === nativeEvent.actionName);
          if (action !== undefined) onMove(action.offset);
        }}
        className="absolute items-center justify-center"
        style={{ left: position.x, top: position.y, width: HANDLE_SIZE, height: HANDLE_SIZE }}
      >
        <View className="h-7 w-7 rounded-full border-4 border-accent bg-white/60" />
      </View>
    </GestureDetector>
  );
}
