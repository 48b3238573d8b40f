import { useWindowDimensions } from "react-native";

const REGULAR_PHONE_WIDTH = 375;

/** Whether a line holds little text, because the screen is small or the system font is large. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < REGULAR_PHONE_WIDTH;
}
