import type { FilingNotice } from "@/capture/filingOutcome";
import { LowStorageNotice } from "@/components/LowStorageNotice";
import { Notice } from "@/components/ui/Notice";
import type { SessionView } from "@/offline/views";
import { formatPageList } from "@/utils/format";

interface CameraNoticeProps {
  notice: FilingNotice | null;
  session: SessionView;
  /** A page has been filed since the camera was opened. */
  hasFiledShot: boolean;
  onOpenHandBack(): void;
}

/** Shows only the most urgent notice, because each one covers part of the preview. */
export function CameraNotice({ notice, session, hasFiledShot, onOpenHandBack }: CameraNoticeProps) {
  const student = session.students.find(({ id }) => id === notice?.studentId);

  if (student && notice?.kind === "edges_not_found") {
    const message = `The whole photo was kept as page ${notice.pageNo} of ${student.displayName}.`;
    return (
      <Notice tone="flagged" icon="crop-free" title="Page edges not found" message={message} />
    );
  }

  if (student && notice?.kind === "pages_missing") {
    const pageNos = notice.pageNos.filter((pageNo) =>
      student.progress.missingPageNos.includes(pageNo),
    );
    if (pageNos.length > 0) {
      return (
        <Notice
          tone="flagged"
          icon="find-in-page"
          title={`${formatPageList(pageNos)} missing for ${student.displayName}`}
        />
      );
    }
  }

  if (hasFiledShot && session.doneStudentCount === session.students.length) {
    return (
      <Notice
        tone="complete"
        icon="task-alt"
        title={`${session.className} is done`}
        message="Check the list before you hand the booklets back."
        onPress={onOpenHandBack}
      />
    );
  }
  return <LowStorageNotice />;
}
