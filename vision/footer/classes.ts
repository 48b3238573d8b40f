/**
 * What the network can emit for one frame, in any letter case. Index 0 is the CTC blank, "x" is a
 * run of any other characters, and a space is emitted only between two digits. "Page" is wider than
 * the network's view, so it is two tokens, and "p." and "pg" are spelled in the same way.
 * Another word that starts with "p", such as "Paper", is "page" followed by "x".
 */
export const TOKENS = ["", ..."0123456789", " ", "p", "age", "of", "/", "-", "|", "x"];
export const BLANK_INDEX = 0;

/** What the network can say of a whole line. "other" covers graphics and sideways text. */
export const LINE_STYLES = [
  "print",
  "invertedPrint",
  "handwriting",
  "invertedHandwriting",
  "other",
] as const;
export type LineStyle = (typeof LINE_STYLES)[number];

/** Each output frame holds the token logits followed by the style logits. */
export const OUTPUT_CHANNEL_COUNT = TOKENS.length + LINE_STYLES.length;
