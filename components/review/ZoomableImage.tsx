import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;

/** Limits a translation along one axis so that the scaled image keeps covering its viewport. */
function clampOffset(offset: number, viewportLength: number, scale: number): number {
  "worklet";
  const limit = (viewportLength * (scale - 1)) / 2;
  return clamp(offset, -limit, limit);
}

/** Returns the translation along one axis that keeps the point under `focal` in place. */
function getZoomOffset(
  offset: number,
  focal: number,
  viewportLength: number,
  scale: number,
  nextScale: number,
): number {
  "worklet";
  const focalFromCenter = focal - viewportLength / 2;
  const nextOffset = focalFromCenter - ((focalFromCenter - offset) * nextScale) / scale;
  return clampOffset(nextOffset, viewportLength, nextScale);
}

/** Fills its parent. A pinch or a double tap zooms, and a drag pans. */
export function ZoomableImage({ uri, label }: { uri: string; label: string }) {
  const viewport = useSharedValue({ width: 0, height: 0 });
  const transform = useSharedValue({ scale: 1, x: 0, y: 0 });

  const getZoomedTransform = (nextScale: number, focalX: number, focalY: number) => {
    "worklet";
    const { scale, x, y } = transform.get();
    const { width, height } = viewport.get();
    return {
      scale: nextScale,
      x: getZoomOffset(x, focalX, width, scale, nextScale),
      y: getZoomOffset(y, focalY, height, scale, nextScale),
    };
  };

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    const nextScale = clamp(transform.get().scale * scaleChange, 1, MAX_SCALE);
    transform.set(getZoomedTransform(nextScale, focalX, focalY));
  });

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = transform.get();
      const { width, height } = viewport.get();
      transform.set({
        scale,
        x: clampOffset(x + changeX, width, scale),
        y: clampOffset(y + changeY, height, scale),
      });
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(({ x, y }) => {
      const nextScale = transform.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE;
      transform.set(withTiming(getZoomedTransform(nextScale, x, y)));
    });

  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan))}>
      <View
        collapsable={false}
        className="flex-1 overflow-hidden"
        onLayout={({ nativeEvent: { layout } }) =>
          viewport.set({ width: layout.width, height: layout.height })
        }
      >
        <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>
          <Image
            accessible
            accessibilityLabel={label}
            source={uri}
            cachePolicy="memory"
            contentFit="contain"
            // Downscaling to the view's size would blur the page when zoomed.
            allowDownscaling={false}
            draggable={false}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
