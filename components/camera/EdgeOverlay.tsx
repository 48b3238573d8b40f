import { Canvas, Path } from "@shopify/react-native-skia";
import { useEffect, useRef } from "react";
import { View } from "react-native";
import { useDerivedValue, useSharedValue, withTiming } from "react-native-reanimated";

import { alignCorners, getCornerShift } from "@/capture/outline";
import { useTheme } from "@/contexts/ThemeContext";
import type { ColorRole } from "@/theme/palette";
import type { Quad } from "@/vision/types";

const GLIDE_DURATION_MS = 120;
/** In points. A smaller movement is the detector's jitter, and is not drawn. */
const MIN_MOVEMENT = 4;

/** A delayed frame can predate its animation. Unclamped, that would fling the corners outward. */
function easeOut(progress: number): number {
  "worklet";
  return 1 - (1 - Math.max(0, progress)) ** 2;
}

interface EdgeOverlayProps {
  width: number;
  height: number;
  /** In points. */
  corners: Quad | null;
  color: ColorRole;
}

/** Draws the detected page edges, gliding from each position to the next. */
export function EdgeOverlay({ width, height, corners, color }: EdgeOverlayProps) {
  const { colors } = useTheme();
  const drawnCorners = useRef<Quad | null>(null);
  const coordinates = useSharedValue<number[]>([0, 0, 0, 0, 0, 0, 0, 0]);
  const path = useDerivedValue(() => `M ${coordinates.get().join(" ")} Z`);

  useEffect(() => {
    const previous = drawnCorners.current;
    const target = corners && previous ? alignCorners(corners, previous) : corners;
    if (target && previous && getCornerShift(target, previous) < MIN_MOVEMENT) return;

    drawnCorners.current = target;
    if (!target) return;
    const targetCoordinates = target.flatMap(({ x, y }) => [x, y]);
    coordinates.set(
      previous
        ? withTiming(targetCoordinates, { duration: GLIDE_DURATION_MS, easing: easeOut })
        : targetCoordinates,
    );
  }, [coordinates, corners]);

  return (
    <View aria-hidden testID="edge-overlay" className="pointer-events-none absolute inset-0">
      <Canvas style={{ width, height }}>
        {corners && (
          <>
            <Path path={path} color={colors[color]} opacity={0.14} />
            <Path
              path={path}
              color={colors[color]}
              style="stroke"
              strokeWidth={4}
              strokeJoin="round"
            />
          </>
        )}
      </Canvas>
    </View>
  );
}
