import { useCallback } from "react";

import type { HapticPattern } from "./appPorts";
import { usePorts } from "./PortsContext";

/** Returns a stable function that plays `pattern` unless the user has turned haptics off. */
export function useHaptics(): (pattern: HapticPattern) => void {
  const ports = usePorts();
  return useCallback(
    (pattern) => {
      if (ports.client.store.getState().deviceSettings.isHapticsEnabled) ports.playHaptic(pattern);
    },
    [ports],
  );
}
