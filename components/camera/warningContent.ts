import type { SessionView } from "@/offline/views";
import type { QualityFlag } from "@/rules/flags";
import { findBookletOwner } from "@/rules/verdictOwner";
import { formatCount } from "@/utils/format";

import type { BannerChoice, BannerContent } from "./Banner";
import { describeDuplicate, describeOwnerQuestion, describeRestart } from "./studentWarningContent";
import {
  getPrintedPageNo,
  getStudentName,
  type WarningContext,
  type WarningOf,
} from "./warningContext";

const QUALITY_TEXTS: Record<QualityFlag, { title: string; advice: string }> = {
  blurred: {
    title: "The writing looks blurred",
    advice: "Hold the phone still until it has focused.",
  },
  glare: { title: "Glare hides part of the page", advice: "Tilt the page away from the light." },
  cut_off: {
    title: "Part of the page is cut off",
    advice: "Move back until all four corners show.",
  },
};

export function describeWarning(context: WarningContext): BannerContent {
  const { shot, session, answerShot } = context;
  const { warning } = shot;
  const retake: BannerChoice = { label: "Retake", onPress: context.retakeShot };

  switch (warning.kind) {
    case "wrong_paper":
      return {
        title: "This sheet looks like a different exam paper",
        message: formatPaperMismatch(warning, session),
        choices: [
          retake,
          { label: "Keep anyway", onPress: () => answerShot({ kind: "keep_wrong_paper" }) },
        ],
      };
    case "other_class":
      return {
        title: `This booklet is from ${warning.className}`,
        message: `You are capturing ${session.className}. Put the booklet with its own class.`,
        choices: [{ label: "Skip this booklet", onPress: context.retakeShot }],
      };
    case "out_of_range":
      return {
        title: `This exam has no page ${warning.pageNo}`,
        message: `It has ${formatCount(session.exam.pageCount, "page")}. Check the sheet from ${getStudentName(session, shot.facts.studentId)}, then retake it.`,
        choices: [retake],
      };
    case "poor_quality":
      return {
        title: QUALITY_TEXTS[warning.qualityFlags[0]].title,
        message: [
          `${formatShotLabel(context)}.`,
          ...warning.qualityFlags.map((flag) => QUALITY_TEXTS[flag].advice),
        ].join(" "),
        choices: [
          retake,
          { label: "Keep anyway", onPress: () => answerShot({ kind: "keep_quality" }) },
        ],
      };
    case "different_page":
      return {
        title: `This is page ${warning.pageNo}, not page ${warning.expectedPageNo}`,
        message: `Page ${warning.expectedPageNo} of ${getStudentName(session, shot.facts.studentId)} has not been changed.`,
        choices: [
          retake,
          {
            label: `Keep as page ${warning.pageNo}`,
            onPress: () => answerShot({ kind: "keep_different_page" }),
          },
        ],
      };
    case "needs_page_no":
      return {
        icon: "help",
        title: "Which page is this?",
        message: `${shot.facts.hasConflictingMarkers ? "Two page codes are showing, so the sheet may be folded." : "The page number could not be read."} The photo is saved for ${getStudentName(session, warning.studentId)}.`,
        choices: [
          { label: "Enter page number", onPress: () => context.pickPageNo(warning) },
          retake,
        ],
      };
    case "needs_student":
      return describeOwnerQuestion(warning, context);
    case "booklet_restart":
      return describeRestart(warning, context);
    case "confirm_filing":
      return {
        icon: "help",
        title: `Keep this as page ${warning.pageNo}?`,
        message: `The pages of ${getStudentName(session, warning.studentId)} have changed since it was taken.`,
        choices: [
          { label: "Keep it", onPress: () => answerShot({ kind: "confirm_filing" }) },
          { label: "Choose someone else", onPress: () => context.pickStudent([]) },
          { label: "Discard photo", onPress: context.discardShot },
        ],
      };
    case "duplicate":
      return describeDuplicate(warning, context);
  }
}

/** Formats "Page 4 of Chloe Nguyen". */
function formatShotLabel({ shot, session }: WarningContext): string {
  const bookletId = shot.facts.marker?.bookletId;
  const owner = bookletId ? findBookletOwner(session.students, bookletId) : null;
  const name = getStudentName(session, owner?.id ?? shot.facts.studentId);
  const pageNo = getPrintedPageNo(shot);
  return `${pageNo === undefined ? "A page" : `Page ${pageNo}`} of ${name}`;
}

function formatPaperMismatch(warning: WarningOf<"wrong_paper">, { exam }: SessionView): string {
  if (warning.paperCode !== null && warning.paperCode !== exam.paperCode) {
    return `It says ${warning.paperCode}. This exam is ${exam.paperCode}.`;
  }
  return `It is from a ${warning.pageCount}-page paper. This exam has ${formatCount(exam.pageCount, "page")}.`;
}
