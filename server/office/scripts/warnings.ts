import type { PageFlag } from "@/rules/flags";
import { formatPageRanges } from "@/rules/pageRanges";
import { needsCheck } from "@/rules/status";
import { getCapturePath, getScriptPath } from "@/server/office/paths";
import { pluralise } from "@/server/office/wording";

import {
  describeFlags,
  describePosition,
  isSameSlot,
  listProblemFlags,
  type Script,
  type ScriptCapture,
} from "./script";

/** What is wrong with a script, what to do about it, and the page on which to do that. */
export interface ScriptWarning {
  kind: "missing" | "flagged" | "absent" | "pending" | "removed";
  student: Script["student"];
  problem: string;
  advice: string;
  url: string;
}

const QUALITY_ADVICE =
  "If all the writing can be read, choose Looks fine. If not, ask the teacher for a retake.";

const FLAG_ADVICE: Record<Exclude<PageFlag, "extra">, string> = {
  wrong_paper: "If the sheet belongs to this exam, choose Looks fine. If not, set it aside.",
  duplicate: "Compare the versions. Set one aside, or move it if it is another student’s.",
  manual_page: "Check the number printed on the page, then choose Looks fine or renumber it.",
  blurred: QUALITY_ADVICE,
  glare: QUALITY_ADVICE,
  cut_off: QUALITY_ADVICE,
};

function getStatusWarning({
  student,
  pages,
  progress,
}: Script): Pick<ScriptWarning, "kind" | "problem" | "advice"> | null {
  const { status, missingPageNos } = progress;
  const problem = `${pluralise(missingPageNos.length, "Page")} ${formatPageRanges(missingPageNos)} missing`;

  if (student.archivedAt) {
    if (pages.length === 0) return null;
    return {
      kind: "removed",
      problem: "Removed from the class, but has pages",
      advice: "Put the student back in the class, or move the pages to their owner.",
    };
  }
  switch (status) {
    case "absent":
      return {
        kind: "absent",
        problem: "Absent",
        advice: "If the student did sit the exam, undo the absence or capture their pages.",
      };
    case "pending":
      return {
        kind: "pending",
        problem,
        advice: "Ask the teacher to capture the booklet, or mark the student absent.",
      };
    case "in_progress":
      return {
        kind: "missing",
        problem,
        advice:
          "Ask the teacher to check Uploads in the app and capture what is missing. If a page is under another student, move it.",
      };
    case "complete":
      return null;
  }
}

export function getFlagAdvice(page: ScriptCapture, pages: readonly ScriptCapture[]): string {
  const [flag] = listProblemFlags(page, pages);
  const isOnlyVersion = !pages.some((other) => other !== page && isSameSlot(page, other));
  return flag === "duplicate" && isOnlyVersion
    ? "No other version is in use here. If this is the right page, choose Looks fine."
    : FLAG_ADVICE[flag];
}

/** Versions of one page share a warning. */
export function listWarnings(session: { id: string }, script: Script): ScriptWarning[] {
  const { student, pages } = script;
  const flaggedPages = pages.filter((page) => needsCheck(page, pages));
  const warnings = flaggedPages
    .filter((page, index) => index === 0 || !isSameSlot(page, flaggedPages[index - 1]))
    .map<ScriptWarning>((page) => ({
      kind: "flagged",
      student,
      problem: `${describePosition(page)}: ${describeFlags(page, pages).toLowerCase()}`,
      advice: getFlagAdvice(page, pages),
      url: getCapturePath(page),
    }));
  const statusWarning = getStatusWarning(script);
  return statusWarning
    ? [{ ...statusWarning, student, url: getScriptPath(session.id, student.id) }, ...warnings]
    : warnings;
}
