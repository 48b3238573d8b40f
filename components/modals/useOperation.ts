import { useCallback, useState } from "react";

import { useHaptics } from "@/contexts/useHaptics";

import { useDialogs } from "./useDialogs";

/** `runOperation` is stable and never rejects: it shows a failure in a dialog. */
export function useOperation() {
  const { showError } = useDialogs();
  const playHaptic = useHaptics();
  const [runningCount, setRunningCount] = useState(0);

  const runOperation = useCallback(
    async (operation: () => Promise<unknown>) => {
      setRunningCount((count) => count + 1);
      try {
        await operation();
      } catch (error) {
        playHaptic("problem");
        void showError(error);
      } finally {
        setRunningCount((count) => count - 1);
      }
    },
    [playHaptic, showError],
  );

  return { isBusy: runningCount > 0, runOperation };
}
