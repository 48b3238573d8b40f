import { useCallback } from "react";

import { useHaptics } from "@/contexts/useHaptics";
import type { StudentView } from "@/offline/views";
import { isStudentDone } from "@/rules/status";
import { formatMissingPagesPrompt } from "@/utils/studentText";

import { useDialogs } from "./useDialogs";

/** Returns a function that resolves to true if the teacher may move on from `student`. */
export function useMissingPagesPrompt(): (student: StudentView) => Promise<boolean> {
  const { showDialog } = useDialogs();
  const playHaptic = useHaptics();

  return useCallback(
    async ({ displayName, progress }) => {
      if (isStudentDone(progress.status)) return true;

      playHaptic("problem");
      const shouldContinue = await showDialog({
        icon: "find-in-page",
        tone: "flagged",
        title: formatMissingPagesPrompt(progress.missingPageNos),
        message: `${displayName} stays under Pending, so you can come back.`,
        actions: [
          { label: "Keep capturing", value: false },
          { label: "Continue anyway", value: true },
        ],
      });
      return shouldContinue === true;
    },
    [playHaptic, showDialog],
  );
}
