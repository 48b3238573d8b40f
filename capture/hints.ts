import type { Marker } from "@/rules/marker";
import { isMarkerOfExam } from "@/rules/verdict";
import { findOtherClassName } from "@/rules/verdictOwner";
import type { VerdictSession } from "@/rules/verdictTypes";
import type { Quad } from "@/vision/types";

import { getArea } from "./outline";

/** Below this share of the frame, an 8 MP still has under 1700 px along the page's long side. */
const MIN_PAGE_AREA = 0.25;
const MIN_BRIGHTNESS = 0.25;

/** The one piece of advice shown over the preview. */
export type Hint =
  | { kind: "find_page" | "move_closer" | "move_back" | "more_light" | "move_hand" }
  | { kind: "avoid_glare" | "no_number" | "idle" }
  | { kind: "captured" | "next_student" | "already_filed" | "discarded" }
  | { kind: "hold_still" | "ready"; pageNo: number | null }
  | { kind: "wrong_paper"; paperCode: string }
  | { kind: "other_class"; className: string };

/** Returns a warning if `marker` does not belong in `session`. */
export function getMarkerWarning(marker: Marker, session: VerdictSession): Hint | null {
  if (!isMarkerOfExam(marker, session.exam)) {
    return { kind: "wrong_paper", paperCode: marker.paperCode };
  }
  const className = marker.bookletId && findOtherClassName(session, marker.bookletId);
  return className ? { kind: "other_class", className } : null;
}

/** Returns null if the page is well framed and lit. */
export function getFramingHint(outline: Quad | null, brightness: number): Hint | null {
  if (brightness < MIN_BRIGHTNESS) return { kind: "more_light" };
  if (!outline) return { kind: "find_page" };
  return getArea(outline) < MIN_PAGE_AREA ? { kind: "move_closer" } : null;
}
