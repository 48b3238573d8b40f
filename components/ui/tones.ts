import type { TextColor } from "./AppText";

/** The colours of each state: a solid fill, a tinted surface, and text that is legible on it. */
export const TONES = {
  neutral: { fillClass: "bg-muted", tintClass: "bg-control", textColor: "muted" },
  accent: { fillClass: "bg-accent", tintClass: "bg-accent-tint", textColor: "accent-text" },
  complete: { fillClass: "bg-complete", tintClass: "bg-complete-tint", textColor: "complete-text" },
  flagged: { fillClass: "bg-flagged", tintClass: "bg-flagged-tint", textColor: "flagged-text" },
  absent: { fillClass: "bg-absent", tintClass: "bg-absent-tint", textColor: "absent-text" },
  failed: { fillClass: "bg-failed", tintClass: "bg-failed-tint", textColor: "failed-text" },
} satisfies Record<string, { fillClass: string; tintClass: string; textColor: TextColor }>;

export type Tone = keyof typeof TONES;
