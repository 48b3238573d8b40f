import { detectOrientation } from "./detectOrientation";
import { createPageView, type PageView } from "./pageView";
import { readBottomMargin } from "./readBottomMargin";
import type { UprightEvidence } from "./readCandidate";
import type { FooterResult, FooterSampler } from "./types";

const MAX_ELONGATION = 3;
const PRIOR_LOG_ODDS: Record<UprightEvidence, number> = {
  weak: 1,
  strong: 3.5,
  conclusive: Infinity,
};
const UNKNOWN_RESULT: FooterResult = { footer: null, topLeftIndex: null };

/**
 * Reads the printed page number and finds which way is up. A wrong number misfiles a student's
 * work and a missing one costs a tap, so every doubt results in null.
 */
export function readFooter(page: FooterSampler): FooterResult {
  const isPageShaped = Math.max(page.aspectRatio, 1 / page.aspectRatio) <= MAX_ELONGATION;
  if (!isPageShaped) return UNKNOWN_RESULT;

  const unturnedViews = [createPageView(page, 0), createPageView(page, 2)];
  const turnedViews = [createPageView(page, 1), createPageView(page, 3)];
  const [portraitViews, landscapeViews] =
    page.aspectRatio <= 1 ? [unturnedViews, turnedViews] : [turnedViews, unturnedViews];
  return (
    readPortraitPage(portraitViews, page.hasOutline) ??
    readLandscapePage(landscapeViews, page.hasOutline) ??
    UNKNOWN_RESULT
  );
}

/** Tries two views that are half a turn apart. Returns null if neither is known to be upright. */
function readPortraitPage([first, second]: PageView[], hasOutline: boolean): FooterResult | null {
  const firstReading = readBottomMargin(first, hasOutline);
  const secondReading = firstReading ? null : readBottomMargin(second, hasOutline);
  const reading = firstReading ?? secondReading;
  const [likelyView, oppositeView] = secondReading ? [second, first] : [first, second];

  const priorLogOdds = reading
    ? PRIOR_LOG_ODDS[reading.uprightEvidence]
    : likelyView.topLeftIndex === 0
      ? PRIOR_LOG_ODDS.weak
      : 0;
  const orientation = detectOrientation(likelyView, priorLogOdds);
  if (orientation === null) return null;
  if (orientation === "upright")
    return { footer: reading?.footer ?? null, topLeftIndex: likelyView.topLeftIndex };

  // The opposite margin is still unread only if the first one seemed to hold a number.
  const oppositeReading = firstReading && readBottomMargin(oppositeView, hasOutline);
  return { footer: oppositeReading?.footer ?? null, topLeftIndex: oppositeView.topLeftIndex };
}

/** Landscape pages are rare, so their margin is read only once the text shows that it is one. */
function readLandscapePage([first, second]: PageView[], hasOutline: boolean): FooterResult | null {
  const orientation = detectOrientation(first, 0);
  if (orientation === null) return null;
  const view = orientation === "upright" ? first : second;
  return {
    footer: readBottomMargin(view, hasOutline)?.footer ?? null,
    topLeftIndex: view.topLeftIndex,
  };
}
