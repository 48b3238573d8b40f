import type { Hint } from "@/capture/hints";

export type HintTone = "accent" | "complete" | "flagged";

function prefixPageNo(pageNo: number | null, advice: string): string {
  return pageNo === null ? advice : `Page ${pageNo} · ${advice.toLowerCase()}`;
}

export function describeHint(hint: Hint): { text: string; tone: HintTone } {
  switch (hint.kind) {
    case "find_page":
      return { text: "Show the whole page", tone: "accent" };
    case "move_closer":
      return { text: "Move closer", tone: "accent" };
    case "move_back":
      return { text: "Move back", tone: "accent" };
    case "more_light":
      return { text: "More light", tone: "accent" };
    case "move_hand":
      return { text: "Move your hand", tone: "accent" };
    case "avoid_glare":
      return { text: "Tilt away from the glare", tone: "accent" };
    case "no_number":
      return { text: "No code · press the shutter", tone: "accent" };
    case "idle":
      return { text: "Paused to save battery", tone: "accent" };
    case "hold_still":
      return { text: prefixPageNo(hint.pageNo, "Hold still"), tone: "accent" };
    case "ready":
      return { text: prefixPageNo(hint.pageNo, "Ready"), tone: "complete" };
    case "captured":
      return { text: "Show the next page", tone: "complete" };
    case "next_student":
      return { text: "Done · tap Next student", tone: "complete" };
    case "already_filed":
      return { text: "Already taken · if not, press the shutter", tone: "accent" };
    case "discarded":
      return { text: "Not kept · press the shutter to retake", tone: "accent" };
    case "wrong_paper":
      return { text: `Wrong paper: ${hint.paperCode}`, tone: "flagged" };
    case "other_class":
      return { text: `This booklet is from ${hint.className}`, tone: "flagged" };
  }
}
