import type { Marker } from "@/rules/marker";
import { isExtraSheet } from "@/rules/status";
import type { VerdictSession } from "@/rules/verdictTypes";
import type { PageReading } from "@/vision/types";

import { getMarkerWarning, type Hint } from "./hints";
import type { SheetHistory, SheetMatch } from "./sheetHistory";
import type { SheetSignature } from "./sheetSignature";

/** Autofocus can hunt for seconds. Only a blur that outlasts it is put to the teacher. */
const QUALITY_RETRY_MS = 4000;
const FRAMING_RETRY_MS = 1500;
/** Only a teacher who waits for a buzz holds a sheet this long. Its shot then raises a question. */
const AMBIGUOUS_HOLD_MS = 1500;
/** A sheet can be swapped between two stills, so one that was passed over is read again. */
const RECHECK_INTERVAL_MS = 2000;
/** One still can miss the page because of a shake or a passing hand. */
const MIN_EMPTY_STILL_COUNT = 2;

export interface TriggerDecision {
  shouldShoot: boolean;
  hint: Hint;
}

export interface SteadySheet {
  reading: PageReading;
  signature: SheetSignature;
  framingHint: Hint | null;
  studentId: string;
  seenAt: number;
}

/** A fault that another still may not have. The still is shot regardless after `retryMs`. */
interface Defect {
  hint: Hint;
  retryMs: number;
}

/** Decides which steady stills become hands-free shots. */
export class AutoTrigger {
  private emptyStillCount = 0;
  /** When the undecided sheet in view was first read, since it last moved. */
  private firstSeenAt: number | null = null;
  private decidedAt: number | null = null;
  private expectsMarker = true;

  constructor(private readonly history: SheetHistory) {}

  noteStill({ hasSheet, isUnchanged }: { hasSheet: boolean; isUnchanged: boolean }): void {
    this.emptyStillCount = hasSheet ? 0 : this.emptyStillCount + 1;
    if (this.emptyStillCount >= MIN_EMPTY_STILL_COUNT && isUnchanged) this.history.clearView();
    if (!hasSheet || !isUnchanged) this.reset();
  }

  reset(): void {
    this.firstSeenAt = null;
    this.decidedAt = null;
  }

  /** Whether the sheet in view was just shot or passed over, and has not moved since. */
  hasRecentDecision(now: number): boolean {
    return this.decidedAt !== null && now - this.decidedAt < RECHECK_INTERVAL_MS;
  }

  decideShot(sheet: SteadySheet, session: VerdictSession): TriggerDecision {
    const { reading, signature, seenAt } = sheet;
    const { pageNo } = signature;

    const warning = reading.marker && getMarkerWarning(reading.marker, session);
    if (warning) return this.recordDecision({ shouldShoot: false, hint: warning }, seenAt);

    const match = this.history.classifySheet(signature, sheet.studentId, session.exam.pageCount);
    const repeatHint = getRepeatHint(match, sheet, session);
    if (repeatHint) return this.recordDecision({ shouldShoot: false, hint: repeatHint }, seenAt);

    const defect = this.findDefect(sheet);
    this.firstSeenAt ??= seenAt;
    const heldMs = seenAt - this.firstSeenAt;
    // A defect also spoils the comparison, so it could disguise the sheet that was just shot.
    if (defect && (heldMs < defect.retryMs || this.history.mayBeSheetInView(signature))) {
      return { shouldShoot: false, hint: defect.hint };
    }
    if (match === "ambiguous" && heldMs < AMBIGUOUS_HOLD_MS) {
      return { shouldShoot: false, hint: { kind: "hold_still", pageNo } };
    }

    this.expectsMarker = reading.marker !== null;
    return this.recordDecision({ shouldShoot: true, hint: { kind: "ready", pageNo } }, seenAt);
  }

  private recordDecision(decision: TriggerDecision, decidedAt: number): TriggerDecision {
    this.firstSeenAt = null;
    this.decidedAt = decidedAt;
    return decision;
  }

  private findDefect({ reading, signature, framingHint }: SteadySheet): Defect | null {
    const { qualityFlags } = reading;
    const holdStillHint: Hint = { kind: "hold_still", pageNo: signature.pageNo };
    const isBlurred = qualityFlags.includes("blurred");

    if (reading.isOccluded) return { hint: { kind: "move_hand" }, retryMs: Infinity };
    // The blank back of a page has no number either, so such sheets are left to the shutter.
    if (signature.pageNo === null && !reading.hasConflictingMarkers) {
      return { hint: isBlurred ? holdStillHint : { kind: "no_number" }, retryMs: Infinity };
    }
    if (isBlurred) return { hint: framingHint ?? holdStillHint, retryMs: QUALITY_RETRY_MS };
    if (qualityFlags.includes("glare")) {
      return { hint: { kind: "avoid_glare" }, retryMs: QUALITY_RETRY_MS };
    }
    if (qualityFlags.includes("cut_off")) {
      return { hint: { kind: "move_back" }, retryMs: QUALITY_RETRY_MS };
    }
    if (!reading.corners) return { hint: { kind: "move_back" }, retryMs: FRAMING_RETRY_MS };
    if (framingHint) return { hint: framingHint, retryMs: FRAMING_RETRY_MS };
    if (!reading.marker && this.expectsMarker) {
      return { hint: holdStillHint, retryMs: FRAMING_RETRY_MS };
    }
    return null;
  }
}

/** Returns why the sheet needs no shot, or null if it may need one. */
function getRepeatHint(
  match: SheetMatch,
  { reading, studentId }: SteadySheet,
  session: VerdictSession,
): Hint | null {
  if (isNamedPageFiled(reading.marker, session)) return { kind: "captured" };

  switch (match) {
    case "new":
    case "ambiguous":
      return null;
    case "filed":
      return { kind: "already_filed" };
    case "discarded":
      return { kind: "discarded" };
    case "latest": {
      const student = session.students.find(({ id }) => id === studentId);
      return { kind: student?.progress.status === "complete" ? "next_student" : "captured" };
    }
  }
}

/** A named marker is unique, so the teacher can leaf through a filed booklet to reach a gap. */
function isNamedPageFiled(marker: Marker | null, session: VerdictSession): boolean {
  if (!marker?.bookletId) return false;
  return session.students.some(({ pages }) =>
    pages.some(
      (page) =>
        page.bookletId === marker.bookletId && page.pageNo === marker.pageNo && !isExtraSheet(page),
    ),
  );
}
