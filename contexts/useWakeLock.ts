import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";

import { usePorts } from "./PortsContext";

/** Keeps the display on while `isEnabled` is true and the calling screen has focus. */
export function useWakeLock(isEnabled: boolean): void {
  const ports = usePorts();
  useFocusEffect(
    useCallback(() => (isEnabled ? ports.acquireWakeLock() : undefined), [isEnabled, ports]),
  );
}
