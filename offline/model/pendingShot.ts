import type { ShotRow } from "@/offline/storage/rows";
import type { PendingShot, SessionView } from "@/offline/views";
import { decideVerdict } from "@/rules/verdict";

/** Returns the shot with the warning that applies to `session` now. */
export function describePendingShot(shot: ShotRow, session: SessionView | undefined): PendingShot {
  const verdict = session ? decideVerdict(shot.facts, shot.answers, session) : shot.verdict;
  return {
    id: shot.id,
    sessionId: shot.sessionId,
    className: shot.className,
    facts: shot.facts,
    capturedAt: shot.capturedAt,
    // A lapsed warning still needs an answer: a "duplicate" may be the next student's page.
    warning:
      verdict.kind === "accepted"
        ? {
            kind: "confirm_filing",
            studentId: verdict.filing.studentId,
            pageNo: verdict.filing.pageNo,
          }
        : verdict,
  };
}
