import type { ShotWorkflow } from "@/capture/shotWorkflow";
import { useDialogs } from "@/components/modals/useDialogs";
import type { PendingShot, SessionView } from "@/offline/views";

import { Banner } from "./Banner";
import { describeWarning } from "./warningContent";

interface WarningBannerProps {
  workflow: ShotWorkflow;
  shot: PendingShot;
  session: SessionView;
  currentStudentId: string;
}

/** Asks the question that keeps `shot` from being filed. */
export function WarningBanner({ workflow, shot, session, currentStudentId }: WarningBannerProps) {
  const dialogs = useDialogs();

  const content = describeWarning({
    shot,
    session,
    currentStudentId,
    answerShot: (answer) => workflow.answerShot(shot, answer),
    retakeShot: () => workflow.retakeShot(shot),
    discardShot: () => workflow.discardShot(shot),
    assignStudent: (studentId, filedPageIds) =>
      workflow.assignStudent(shot, studentId, filedPageIds),

    async pickStudent(filedPageIds) {
      const student = await dialogs.pickStudent({
        sessionId: session.id,
        title: "Whose booklet is this?",
      });
      if (student) await workflow.assignStudent(shot, student.id, filedPageIds);
    },

    async pickPageNo({ studentId, suggestedPageNo }) {
      const student = session.students.find(({ id }) => id === studentId);
      const pageNo = await dialogs.pickPageNo({
        title: "Page number",
        subtitle: student?.displayName,
        pageCount: session.exam.pageCount,
        missingPageNos: student?.progress.missingPageNos ?? [],
        suggestedPageNo,
      });
      if (pageNo !== null) await workflow.answerShot(shot, { kind: "set_page_no", pageNo });
    },
  });

  return <Banner {...content} hasTapGuard={shot.facts.handsFree !== undefined} />;
}
