import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import type { RootNavigation } from "@/app/routes";
import type { CaptureEngine } from "@/capture/captureEngine";
import { useDialogs } from "@/components/modals/useDialogs";
import { useMissingPagesPrompt } from "@/components/modals/useMissingPagesPrompt";
import type { SessionView, StudentView } from "@/offline/views";
import { findNextStudent } from "@/rules/nextStudent";
import { formatCount } from "@/utils/format";

/** The actions that open a dialog over the camera. `isDialogOpen` is true while any of them runs. */
export function useCameraActions(
  { loop, workflow }: CaptureEngine,
  session: SessionView,
  student: StudentView,
) {
  const navigation = useNavigation<RootNavigation>();
  const dialogs = useDialogs();
  const confirmMissingPages = useMissingPagesPrompt();
  const [runningActionCount, setRunningActionCount] = useState(0);
  const sessionId = session.id;

  function trackAction(action: () => Promise<void>): () => Promise<void> {
    return () => {
      setRunningActionCount((count) => count + 1);
      return action().finally(() => setRunningActionCount((count) => count - 1));
    };
  }

  /** Waits for shots in progress, so that the page just shot is not reported missing. */
  async function loadSettledStudent(): Promise<StudentView> {
    if (student.progress.status !== "complete") await loop.waitUntilStopped();
    await workflow.waitForSaves();
    return workflow.getSession()?.students.find(({ id }) => id === student.id) ?? student;
  }

  const goToNextStudent = trackAction(async () => {
    if (!(await confirmMissingPages(await loadSettledStudent()))) return;

    const nextStudent = findNextStudent(session.students, student.id);
    if (nextStudent) workflow.selectStudent(nextStudent.id);
    else navigation.popTo("ClassList", { sessionId });
  });

  const findStudent = trackAction(async () => {
    const choice = await dialogs.pickStudent({ sessionId, title: "Whose booklet is next?" });
    if (!choice || choice.id === student.id) return;

    const current = await loadSettledStudent();
    if (current.pages.length === 0 || (await confirmMissingPages(current))) {
      workflow.selectStudent(choice.id);
    }
  });

  const addExtraSheet = trackAction(async () => {
    const filing = workflow.store.getState().latestShot?.filing;
    const afterPageNo = await dialogs.pickPageNo({
      title: "Which page does the extra sheet follow?",
      subtitle: student.displayName,
      pageCount: session.exam.pageCount,
      missingPageNos: student.progress.missingPageNos,
      suggestedPageNo: filing?.studentId === student.id ? filing.pageNo : session.exam.pageCount,
    });
    if (afterPageNo !== null) workflow.setIntent({ kind: "extra", afterPageNo });
  });

  const giveBooklet = trackAction(async () => {
    const { pages } = await loadSettledStudent();
    const borrower = await dialogs.pickStudent({
      sessionId,
      title: "Who wrote in this booklet?",
      excludedStudentId: student.id,
    });
    if (!borrower) return;

    const isConfirmed = await dialogs.confirmAction({
      icon: "swap-horiz",
      title: `Give this booklet to ${borrower.displayName}?`,
      message: `${formatCount(pages.length, "page")} will move from ${student.displayName}. ${borrower.displayName} has ${formatCount(borrower.pages.length, "page")} so far.`,
      confirmLabel: "Give booklet",
    });
    if (isConfirmed)
      await workflow.giveBooklet(
        pages.map(({ id }) => id),
        borrower.id,
      );
  });

  const openMenu = trackAction(() =>
    dialogs.showMenu({
      title: student.displayName,
      items: [
        {
          icon: "person-search",
          label: "Find a student",
          description: "By name or number",
          onSelect: findStudent,
        },
        {
          icon: "note-add",
          label: "Add an extra sheet",
          description: "A loose sheet that follows a page",
          onSelect: addExtraSheet,
        },
        {
          icon: "swap-horiz",
          label: "Give this booklet to another student",
          description: "It was borrowed, or filed under the wrong name",
          isHidden: student.pages.length === 0,
          onSelect: giveBooklet,
        },
      ],
    }),
  );

  return { isDialogOpen: runningActionCount > 0, goToNextStudent, findStudent, openMenu };
}
