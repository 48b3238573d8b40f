import { Image } from "expo-image";
import { View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import type { Point, Size } from "@/vision/types";

const DIAMETER = 112;
const ZOOM = 3;

interface MagnifierProps {
  uri: string;
  /** The size of the photo on screen. `focus` is in the same coordinates. */
  displaySize: Size;
  focus: Point;
}

/** Shows the part of the photo that the dragging finger covers, at the centre of its parent. */
export function Magnifier({ uri, displaySize, focus }: MagnifierProps) {
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0 items-center justify-center">
      <View
        className="overflow-hidden rounded-full bg-black"
        style={{ width: DIAMETER, height: DIAMETER }}
      >
        <Image
          source={uri}
          accessibilityLabel=""
          cachePolicy="memory"
          style={{
            position: "absolute",
            width: displaySize.width * ZOOM,
            height: displaySize.height * ZOOM,
            transform: [
              { translateX: DIAMETER / 2 - focus.x * ZOOM },
              { translateY: DIAMETER / 2 - focus.y * ZOOM },
            ],
          }}
        />
        <View className="flex-1 items-center justify-center rounded-full border-4 border-accent">
          <Icon name="add" size={32} color="accent" />
        </View>
      </View>
    </View>
  );
}
