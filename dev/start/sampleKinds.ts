/** The tray's sample photos. */
export const SAMPLE_KINDS = [
  "plain",
  "angled",
  "wrong-paper",
  "no-code",
  "no-number",
  "blurred",
  "empty-desk",
] as const;
export type SampleKind = (typeof SAMPLE_KINDS)[number];
