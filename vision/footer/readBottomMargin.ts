import { type Box, getHeight } from "@/vision/box";
import type { FooterReading } from "@/vision/types";

import { findTextLines } from "./findTextLines";
import { getCenterOffset } from "./footerLayout";
import type { PageView } from "./pageView";
import type { FooterForm } from "./parseFooter";
import {
  type Candidate,
  hasRoomForLabel,
  readCandidate,
  type UprightEvidence,
} from "./readCandidate";

export interface MarginReading {
  /** Null if the digits are unsure, or if two numbers disagree. */
  footer: FooterReading | null;
  uprightEvidence: UprightEvidence;
}

const MARGIN_HEIGHT_MM = 38;
const EDGE_INSET_MM = 2;
/** The top of the margin is scanned only to see a number's neighbours. */
const MAX_ELEVATION_MM = 30;
/** The word gap fits a space in 14 pt monospace, with the side bearings of its neighbours. */
const SCAN_OPTIONS = { pixelsPerMm: 2, maxWordGapMm: 5 };
const MAX_LINE_HEIGHT_MM = 6.6;
const MAX_LINE_COUNT = 6;
const FORM_RANKS: Record<FooterForm, number> = { labelled: 0, punctuated: 1, bare: 2 };

/** Looks for a page number along the bottom of `view`. Returns null if nothing resembles one. */
export function readBottomMargin(view: PageView, hasOutline: boolean): MarginReading | null {
  const margin = {
    left: EDGE_INSET_MM,
    top: view.heightMm - MARGIN_HEIGHT_MM,
    right: view.widthMm - EDGE_INSET_MM,
    bottom: view.heightMm - EDGE_INSET_MM,
  };
  const layout = findTextLines(view, margin, SCAN_OPTIONS);
  const lines = selectLines(view, layout.lines);
  // In a crowded margin, or one that may be the middle of the page, a number could mean anything.
  const requiresLabel = !hasOutline || lines.length > 2 * MAX_LINE_COUNT;

  const candidates: Candidate[] = [];
  for (const line of lines.slice(0, MAX_LINE_COUNT)) {
    if (requiresLabel && !hasRoomForLabel(line, 1)) continue;
    const candidate = readCandidate(view, layout, line);
    if (!candidate || (requiresLabel && candidate.form !== "labelled")) continue;
    if (candidate.form === "labelled" && candidate.pageCount !== null)
      return resolveCandidates([candidate]);
    candidates.push(candidate);
  }
  return candidates.length > 0 ? resolveCandidates(candidates) : null;
}

/** Returns the lines of footer size, starting with those nearest to the bottom centre. */
function selectLines(view: PageView, lines: Box[]): Box[] {
  const getElevation = (line: Box) => view.heightMm - line.bottom;
  const getDistance = (line: Box) => getElevation(line) + getCenterOffset(view, line) / 8;
  return lines
    .filter(
      (line) => getElevation(line) <= MAX_ELEVATION_MM && getHeight(line) <= MAX_LINE_HEIGHT_MM,
    )
    .sort((first, second) => getDistance(first) - getDistance(second));
}

function resolveCandidates(candidates: Candidate[]): MarginReading {
  const [best, ...others] = candidates.sort(
    (first, second) => FORM_RANKS[first.form] - FORM_RANKS[second.form],
  );
  const isContradicted = others.some(
    (other) => other.pageNo !== best.pageNo && (other.isConfident || other.form === best.form),
  );
  return {
    footer:
      best.isConfident && !isContradicted
        ? { pageNo: best.pageNo, pageCount: best.pageCount }
        : null,
    uprightEvidence: best.uprightEvidence,
  };
}
