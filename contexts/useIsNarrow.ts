import { useWindowDimensions } from "react-native";

const REGULAR_PHONE_WIDTH = 375;

export function useIsNarrow(): boolean {
  return useWindowDimensions().width < REGULAR_PHONE_WIDTH;
}
