import { isSameDay } from "date-fns/isSameDay";

import type { Tone } from "@/components/ui/tones";
import type { AccountState, SessionView } from "@/offline/views";

import { formatDueDate, formatPastTime } from "./timeText";

export function isSessionFinished({ students, doneStudentCount }: SessionView): boolean {
  return students.length > 0 && doneStudentCount === students.length;
}

/** Returns the dot-and-caption line of a session's card. */
export function describeSessionState(
  session: SessionView,
  now: number,
): { tone: Tone; text: string } {
  const dueDate = formatDueDate(session.dueAt, now);
  if (session.isClosed) return { tone: "neutral", text: `Closed · ${dueDate}` };
  if (isSessionFinished(session)) return { tone: "complete", text: `Finished · ${dueDate}` };
  if (session.dueAt < now) return { tone: "failed", text: dueDate };
  return { tone: isSameDay(session.dueAt, now) ? "flagged" : "accent", text: dueDate };
}

/** Open work comes first, earliest due date first. Finished and closed sessions follow, latest first. */
export function sortSessions(sessions: readonly SessionView[]): SessionView[] {
  const isOpen = (session: SessionView) => !session.isClosed && !isSessionFinished(session);
  return [
    ...sessions.filter(isOpen).sort((a, b) => a.dueAt - b.dueAt),
    ...sessions.filter((session) => !isOpen(session)).sort((a, b) => b.dueAt - a.dueAt),
  ];
}

/** Returns null while the roster is current, and before the first sync. */
export function describeSyncProblem(
  {
    isOnline,
    syncError,
    lastSyncedAt,
  }: Pick<AccountState, "isOnline" | "syncError" | "lastSyncedAt">,
  now: number,
): string | null {
  if (lastSyncedAt === null || (isOnline && syncError === null)) return null;
  const cause = isOnline && syncError === "server_error" ? "Server problem" : "Offline";
  return `${cause} — last updated ${formatPastTime(lastSyncedAt, now)}`;
}
