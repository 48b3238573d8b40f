import type { PendingShot, SessionView } from "@/offline/views";
import type { QualityFlag } from "@/rules/flags";
import { findBookletOwner } from "@/rules/verdictOwner";
import { suggestBookletOwner } from "@/rules/verdictSequence";
import type { OwnerDoubt, ShotAnswer, ShotWarning } from "@/rules/verdictTypes";
import { formatCount } from "@/utils/format";

import type { BannerChoice, BannerContent } from "./Banner";

export interface WarningContext {
  shot: PendingShot;
  session: SessionView;
  /** The student on screen now, who may differ from the student of the shot. */
  currentStudentId: string;
  answerShot(answer: ShotAnswer): void;
  retakeShot(): void;
  discardShot(): void;
  /** Files the shot under `studentId`, and moves `filedPageIds` there too. */
  assignStudent(studentId: string, filedPageIds: string[]): void;
  pickStudent(filedPageIds: string[]): void;
  pickPageNo(warning: WarningOf<"needs_page_no">): void;
}

type WarningOf<Kind> = Extract<ShotWarning, { kind: Kind }>;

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

function getStudentName(session: SessionView, studentId: string | undefined): string {
  return session.students.find(({ id }) => id === studentId)?.displayName ?? "this student";
}

function getPrintedPageNo({ facts }: PendingShot): number | undefined {
  return (facts.marker ?? facts.footer)?.pageNo;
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

function formatDoubt(doubt: OwnerDoubt, name: string): string {
  switch (doubt) {
    case "id_unread":
      return "No student could be read from its code. Check the name on the booklet.";
    case "id_unknown":
      return "This booklet was not printed for anyone in the class. Check the name on it.";
    case "owner_absent":
      return `It was printed for ${name}, who is marked absent. Someone may have borrowed it.`;
    case "second_booklet":
      return `It was printed for ${name}, who already has pages from another booklet.`;
    case "other_owner":
      return `It is from the booklet of ${name}.`;
    case "previous_booklet":
      return `You have moved on, but it may still be from the booklet of ${name}.`;
    case "follows_pending_shot":
      return "It was taken while the last question was still open.";
  }
}

function describeOwnerQuestion(
  { doubt, candidateIds }: WarningOf<"needs_student">,
  context: WarningContext,
): BannerContent {
  const { session } = context;
  const pageNo = getPrintedPageNo(context.shot);
  return {
    icon: "person-search",
    title: pageNo === undefined ? "Whose page is this?" : `Whose page ${pageNo} is this?`,
    message: formatDoubt(doubt, getStudentName(session, candidateIds.at(0))),
    choices: [
      ...candidateIds.map((studentId) => ({
        label: getStudentName(session, studentId),
        onPress: () => context.assignStudent(studentId, []),
      })),
      {
        label: candidateIds.length > 0 ? "Choose someone else" : "Choose the student",
        onPress: () => context.pickStudent([]),
      },
      { label: "Discard photo", onPress: context.retakeShot },
    ],
  };
}

function listNewBookletChoices(
  { studentId, pageNo }: { studentId: string; pageNo: number },
  filedPageIds: string[],
  context: WarningContext,
): BannerChoice[] {
  const { session, currentStudentId } = context;
  const owner = suggestBookletOwner(session.students, {
    previousStudentId: studentId,
    currentStudentId,
    pageNo,
  });
  const pickStudent = () => context.pickStudent(filedPageIds);
  if (!owner) return [{ label: "New booklet: choose the student", onPress: pickStudent }];

  return [
    {
      label: `New booklet: ${owner.displayName}`,
      onPress: () => context.assignStudent(owner.id, filedPageIds),
    },
    { label: "Choose someone else", onPress: pickStudent },
  ];
}

function describeRestart(
  warning: WarningOf<"booklet_restart">,
  context: WarningContext,
): BannerContent {
  const name = getStudentName(context.session, warning.studentId);
  return {
    icon: "auto-stories",
    title: "Is this a new booklet?",
    message: `The pages have started again, but ${name} is still missing page ${warning.pageNo}.`,
    choices: listNewBookletChoices(warning, [], context),
    alternatives: {
      caption: `Still ${name}?`,
      choices: [
        { label: "Same booklet", onPress: () => context.assignStudent(warning.studentId, []) },
        { label: "Discard new", onPress: context.discardShot },
      ],
    },
  };
}

function describeDuplicate(
  warning: WarningOf<"duplicate">,
  context: WarningContext,
): BannerContent {
  const { session, answerShot } = context;
  const { pageNo, pageIds, identicalPage, restart } = warning;
  const name = getStudentName(session, warning.studentId);
  const title = `Page ${pageNo} is already captured`;
  const replace = {
    label: "Replace",
    onPress: () => answerShot({ kind: "replace_duplicate", pageIds }),
  };
  const choices = [
    ...(warning.canReplace ? [replace] : []),
    { label: "Keep both", onPress: () => answerShot({ kind: "keep_both" }) },
    { label: "Discard new", onPress: context.discardShot },
  ];

  if (identicalPage) {
    const ownerName = getStudentName(session, identicalPage.studentId);
    return {
      title,
      message: `The very same photo is filed as page ${identicalPage.pageNo} of ${ownerName}.`,
      choices,
    };
  }
  if (restart) {
    return {
      icon: "auto-stories",
      title,
      message: `${name} has this page. Is this the next booklet?`,
      choices: listNewBookletChoices(warning, restart.filedPageIds, context),
      alternatives: { caption: `Still ${name}?`, choices },
    };
  }
  return {
    title,
    message: `${name} has this page.`,
    choices,
    alternatives: {
      caption: "From another booklet?",
      choices: [{ label: "Choose someone else", onPress: () => context.pickStudent([]) }],
    },
  };
}
