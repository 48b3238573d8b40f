import { Image } from "expo-image";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { useTheme } from "@/contexts/ThemeContext";
import type { SourcePhoto } from "@/offline/views";
import type { Point, Quad, Size } from "@/vision/types";

import { CornerHandle, HANDLE_SIZE } from "./CornerHandle";
import { Magnifier } from "./Magnifier";

const CORNER_LABELS = [
  "Top left corner",
  "Top right corner",
  "Bottom right corner",
  "Bottom left corner",
];

interface CornerEditorProps {
  photo: SourcePhoto;
  corners: Quad;
  isValid: boolean;
  /** `offset` is in the photo's pixels. */
  onMoveCorner(cornerIndex: number, offset: Point): void;
}

export function CornerEditor(props: CornerEditorProps) {
  const [availableSize, setAvailableSize] = useState<Size>({ width: 0, height: 0 });
  // Half a handle of margin on each side: Android ignores touches outside a view's parent.
  const scale = Math.min(
    (availableSize.width - HANDLE_SIZE) / props.photo.width,
    (availableSize.height - HANDLE_SIZE) / props.photo.height,
  );
  return (
    <View
      className="flex-1 items-center justify-center"
      onLayout={({ nativeEvent }) => setAvailableSize(nativeEvent.layout)}
    >
      {scale > 0 && <CornerCanvas {...props} scale={scale} />}
    </View>
  );
}

function CornerCanvas({
  photo,
  corners,
  isValid,
  scale,
  onMoveCorner,
}: CornerEditorProps & { scale: number }) {
  const { colors } = useTheme();
  const [draggedIndex, setDraggedIndex] = useState<number | null>(null);
  const displaySize = { width: photo.width * scale, height: photo.height * scale };
  const points = corners.map(({ x, y }) => ({ x: x * scale, y: y * scale }));
  const outlinePath = `M${points.map(({ x, y }) => `${x} ${y}`).join("L")}Z`;
  const framePath = `M0 0H${displaySize.width}V${displaySize.height}H0Z`;

  return (
    <View>
      <View style={{ ...displaySize, margin: HANDLE_SIZE / 2 }}>
        <Image
          accessible
          accessibilityLabel="The photo of the page"
          source={photo.uri}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
        <Svg {...displaySize} style={StyleSheet.absoluteFill}>
          <Path d={framePath + outlinePath} fill="black" fillOpacity={0.5} fillRule="evenodd" />
          <Path
            d={outlinePath}
            fill="none"
            stroke={isValid ? colors.accent : colors.failed}
            strokeWidth={3}
            strokeLinejoin="round"
          />
        </Svg>
      </View>
      {points.map((point, index) => (
        <CornerHandle
          key={CORNER_LABELS[index]}
          label={CORNER_LABELS[index]}
          position={point}
          onMove={({ x, y }) => onMoveCorner(index, { x: x / scale, y: y / scale })}
          onDragChange={(isDragging) => setDraggedIndex(isDragging ? index : null)}
        />
      ))}
      {draggedIndex !== null && (
        <Magnifier uri={photo.uri} displaySize={displaySize} focus={points[draggedIndex]} />
      )}
    </View>
  );
}
