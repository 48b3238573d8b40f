import { suggestBookletOwner } from "@/rules/verdictSequence";
import type { OwnerDoubt } from "@/rules/verdictTypes";

import type { BannerChoice, BannerContent } from "./Banner";
import {
  getPrintedPageNo,
  getStudentName,
  type WarningContext,
  type WarningOf,
} from "./warningContext";

// The banners whose answer decides which student a page belongs to.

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
      return `You have moved on, but it may still be from the booklet of ${name}. Check the name on it.`;
    case "follows_pending_shot":
      return "It was taken while the last question was still open.";
  }
}

export function describeOwnerQuestion(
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

export function describeRestart(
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

export function describeDuplicate(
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
