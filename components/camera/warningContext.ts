import type { PendingShot, SessionView } from "@/offline/views";
import type { ShotAnswer, ShotWarning } from "@/rules/verdictTypes";

/** A pending shot, and the actions that its banner can offer. */
export interface WarningContext {
  shot: PendingShot;
  session: SessionView;
  /** The student on screen now, who may differ from the student of the shot. */
  currentStudentId: string;
  answerShot(answer: ShotAnswer): void;
  retakeShot(): void;
  discardShot(): void;
  /** Files the shot under `studentId`, and moves `filedPageIds` there too. */
  assignStudent(studentId: string, filedPageIds: string[]): void;
  pickStudent(filedPageIds: string[]): void;
  pickPageNo(warning: WarningOf<"needs_page_no">): void;
}

export type WarningOf<Kind> = Extract<ShotWarning, { kind: Kind }>;

export function getStudentName(session: SessionView, studentId: string | undefined): string {
  return session.students.find(({ id }) => id === studentId)?.displayName ?? "this student";
}

export function getPrintedPageNo({ facts }: PendingShot): number | undefined {
  return (facts.marker ?? facts.footer)?.pageNo;
}
