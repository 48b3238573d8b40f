import { FLAG_LABELS, type PageFlag } from "@/rules/flags";
import {
  type AbsenceMark,
  type ActivePage,
  getEffectiveFlags,
  isExtraSheet,
  isStudentDone,
  type StudentProgress,
  type StudentStatus,
} from "@/rules/status";

export interface ScriptCapture extends ActivePage {
  sessionId: string;
  studentId: string;
  flags: PageFlag[];
  isActive: boolean;
  isSetAside: boolean;
}

/** One student's work in one session. */
export interface Script<Capture extends ScriptCapture = ScriptCapture> {
  student: {
    id: string;
    rosterNo: number;
    displayName: string;
    externalId: string | null;
    archivedAt: Date | null;
  };
  /** Active captures in reading order: an extra sheet follows the page whose number it has. */
  pages: Capture[];
  /** Inactive captures too. */
  captures: Capture[];
  absenceMarks: AbsenceMark[];
  progress: StudentProgress;
}

export type ScriptTotals = ReturnType<typeof countTotals>;

const STATUS_LABELS: Record<StudentStatus, string> = {
  pending: "Pending",
  in_progress: "In progress",
  complete: "Complete",
  absent: "Absent",
};

export function describeStatus({ student, progress }: Script): string {
  return student.archivedAt ? "Removed" : STATUS_LABELS[progress.status];
}

/** Returns "Page 4" or "Extra sheet after page 4". */
export function describePosition(page: Pick<ScriptCapture, "pageNo" | "flags">): string {
  return `${isExtraSheet(page) ? "Extra sheet after page" : "Page"} ${page.pageNo}`;
}

/** The flags that call for a check. `extra` is part of the page's position instead. */
export function listProblemFlags(page: ActivePage, pages: readonly ActivePage[]) {
  return getEffectiveFlags(page, pages).filter((flag) => flag !== "extra");
}

export function describeFlags(page: ActivePage, pages: readonly ActivePage[]): string {
  return listProblemFlags(page, pages)
    .map((flag) => FLAG_LABELS[flag])
    .join(", ");
}

type Slot = Pick<ScriptCapture, "studentId" | "pageNo" | "flags">;

/** Whether both are the same numbered page of one student. Extra sheets never share a slot. */
export function isSameSlot(a: Slot, b: Slot): boolean {
  return (
    a.studentId === b.studentId && a.pageNo === b.pageNo && !isExtraSheet(a) && !isExtraSheet(b)
  );
}

/** `describePosition`, followed by ", version 1 of 2" if `pages` has several in that slot. */
export function describeVersion(page: ScriptCapture, pages: readonly ScriptCapture[]): string {
  const versions = pages.filter((other) => isSameSlot(page, other));
  const suffix =
    versions.length > 1 ? `, version ${versions.indexOf(page) + 1} of ${versions.length}` : "";
  return describePosition(page) + suffix;
}

/** Leaves out removed students, as the app does. Pages of a script not yet started are not missing. */
export function countTotals(allScripts: readonly Script[]) {
  const scripts = allScripts.filter(({ student }) => !student.archivedAt);
  const sumScripts = (getValue: (script: Script) => number | boolean) =>
    scripts.reduce((sum, script) => sum + Number(getValue(script)), 0);
  return {
    studentCount: scripts.length,
    doneCount: sumScripts(({ progress }) => isStudentDone(progress.status)),
    absentCount: sumScripts(({ progress }) => progress.status === "absent"),
    pendingCount: sumScripts(({ progress }) => progress.status === "pending"),
    receivedCount: sumScripts(({ pages }) => pages.length),
    missingCount: sumScripts(
      ({ progress }) => progress.status === "in_progress" && progress.missingPageNos.length,
    ),
    toCheckCount: sumScripts(({ progress }) => progress.toCheckCount),
  };
}
