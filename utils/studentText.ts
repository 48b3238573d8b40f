import type { StudentStatus } from "@/rules/status";

import { formatPageList } from "./format";

export const STATUS_LABELS: Record<StudentStatus, string> = {
  pending: "Pending",
  in_progress: "In progress",
  complete: "Complete",
  absent: "Absent",
};

export function formatRosterNo(rosterNo: number): string {
  return String(rosterNo).padStart(2, "0");
}

export function formatMissingPagesPrompt(missingPageNos: readonly number[]): string {
  return `${formatPageList(missingPageNos)} missing — continue anyway?`;
}

export function getAbsenceActionLabel(status: StudentStatus): string {
  return status === "absent" ? "Mark present" : "Mark absent";
}

export function formatPendingShotCount(shotCount: number): string {
  return shotCount === 1 ? "1 photo needs an answer" : `${shotCount} photos need an answer`;
}
