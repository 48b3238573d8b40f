import type { Marker } from "@/rules/marker";
import type { VerdictSession } from "@/rules/verdictTypes";
import type { PageReading } from "@/vision/types";

import { getMarkerWarning, type Hint } from "./hints";
import type { SheetHistory } from "./sheetHistory";
import type { SheetSignature } from "./sheetSignature";

/** Autofocus can hunt for seconds. Only a blur that outlasts it is put to the teacher. */
const QUALITY_RETRY_MS = 4000;
const FRAMING_RETRY_MS = 1500;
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
  private firstDefectAt: number | null = null;
  private decidedAt: number | null = null;
  private expectsMarker = true;

  constructor(private readonly history: SheetHistory) {}

  noteStill({ hasSheet, isUnchanged }: { hasSheet: boolean; isUnchanged: boolean }): void {
    this.emptyStillCount = hasSheet ? 0 : this.emptyStillCount + 1;
    if (this.emptyStillCount >= MIN_EMPTY_STILL_COUNT && isUnchanged) this.history.clearView();
    if (!hasSheet || !isUnchanged) this.reset();
  }

  reset(): void {
    this.firstDefectAt = null;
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

    const isRepeat =
      isNamedPageFiled(reading.marker, session) ||
      this.history.isRepeat(signature, sheet.studentId);
    if (isRepeat) {
      return this.recordDecision({ shouldShoot: false, hint: { kind: "captured" } }, seenAt);
    }

    const defect = this.findDefect(sheet);
    if (defect) {
      this.firstDefectAt ??= seenAt;
      // A defect also spoils the comparison, so it could disguise the sheet that was just shot.
      const shouldRetry =
        seenAt - this.firstDefectAt < defect.retryMs || this.history.mayBeSheetInView(signature);
      if (shouldRetry) return { shouldShoot: false, hint: defect.hint };
    }

    this.expectsMarker = reading.marker !== null;
    return this.recordDecision({ shouldShoot: true, hint: { kind: "ready", pageNo } }, seenAt);
  }

  private recordDecision(decision: TriggerDecision, decidedAt: number): TriggerDecision {
    this.firstDefectAt = null;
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

/** A named marker is unique, so the teacher can leaf through a filed booklet to reach a gap. */
function isNamedPageFiled(marker: Marker | null, session: VerdictSession): boolean {
  if (!marker?.bookletId) return false;
  return session.students.some(({ pages }) =>
    pages.some(
      ({ bookletId, pageNo }) => bookletId === marker.bookletId && pageNo === marker.pageNo,
    ),
  );
}
