import { useCallback } from "react";

import { useDialogs } from "@/components/modals/useDialogs";
import { useOperation } from "@/components/modals/useOperation";
import { useAccount } from "@/contexts/AccountContext";
import { useSetToast } from "@/contexts/ToastContext";
import type { StudentView } from "@/offline/views";
import { formatCount } from "@/utils/format";

/** Returns a stable function that marks a student absent, or present if they are absent. */
export function useAbsenceToggle(sessionId: string): (student: StudentView) => Promise<void> {
  const { corrections } = useAccount();
  const { confirmAction } = useDialogs();
  const { runOperation } = useOperation();
  const setToast = useSetToast();

  return useCallback(
    async ({ id, displayName, pages, progress }) => {
      const isAbsent = progress.status !== "absent";
      if (isAbsent && pages.length > 0) {
        const isConfirmed = await confirmAction({
          icon: "person-off",
          tone: "absent",
          title: `Mark ${displayName} absent?`,
          message: `This student already has ${formatCount(pages.length, "page")}. Nothing is deleted.`,
          confirmLabel: "Mark absent",
        });
        if (!isConfirmed) return;
      }

      const student = { sessionId, studentId: id };
      await runOperation(async () => {
        await corrections.setAbsence(student, isAbsent);
        setToast({
          message: `${displayName} marked ${isAbsent ? "absent" : "present"}`,
          onUndo: () => runOperation(() => corrections.setAbsence(student, !isAbsent)),
        });
      });
    },
    [confirmAction, corrections, runOperation, sessionId, setToast],
  );
}
