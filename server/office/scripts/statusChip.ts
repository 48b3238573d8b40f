import type { StudentStatus } from "@/rules/status";
import { renderChip, type Tone } from "@/server/office/ui/widgets";
import type { Html } from "@/server/web/html";

import { describeStatus, type Script } from "./script";

const STATUS_TONES: Record<StudentStatus, Tone> = {
  pending: "neutral",
  in_progress: "accent",
  complete: "complete",
  absent: "absent",
};

export function renderStatusChip(script: Script): Html {
  const tone = script.student.archivedAt ? "neutral" : STATUS_TONES[script.progress.status];
  return renderChip(tone, describeStatus(script));
}
