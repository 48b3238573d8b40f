import { z } from "zod";

import { emailSchema } from "@/server/auth/email";

// The rules for values that arrive through both forms and imports. Messages are shown to the user.

export const MAX_NAME_LENGTH = 120;
export const MAX_CLASS_SIZE = 1000;
const MAX_EXTERNAL_ID_LENGTH = 64;

/** Zero-width space, soft hyphen, BOM and direction controls. Joiners affect spelling and stay. */
const INVISIBLE_PATTERN = /[\u00AD\u200B\u2060\uFEFF\p{Bidi_Control}]/gu;

export function cleanText(text: string): string {
  return text
    .replace(INVISIBLE_PATTERN, "")
    .replace(/[\s\p{Cc}]+/gu, " ")
    .trim()
    .normalize("NFC");
}

export function createTextSchema(missingMessage: string) {
  return z
    .string(missingMessage)
    .overwrite(cleanText)
    .min(1, { error: missingMessage, abort: true })
    .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters.`);
}

export const personNameSchema = createTextSchema("The name is missing.")
  .regex(/\p{L}/u, "A name needs at least one letter.")
  .refine(
    (name) => !/^\d+[.)]? /.test(name),
    "A name cannot start with a number. Keep the roster number separate.",
  );

export const staffEmailSchema = z
  .string("The e-mail address is missing.")
  .overwrite(cleanText)
  .min(1, { error: "The e-mail address is missing.", abort: true })
  .refine((text) => emailSchema.safeParse(text).success, "This is not an e-mail address.")
  .pipe(emailSchema);

/** Accepts "7", "07", "#7", "7." and a spreadsheet's "7.0". Empty means the next free number. */
export const rosterNoSchema = z
  .string()
  .overwrite((text) => cleanText(text.normalize("NFKC")).replace(/^#|\)$|[.,]0{0,2}$/g, ""))
  .regex(/^(0*[1-9]\d{0,7})?$/, "A roster number is a whole number from 1, with up to 8 digits.")
  .transform((digits) => (digits === "" ? null : Number(digits)))
  .prefault("");

export const externalIdSchema = z
  .string()
  .overwrite(cleanText)
  .max(MAX_EXTERNAL_ID_LENGTH, `A student ID has at most ${MAX_EXTERNAL_ID_LENGTH} characters.`)
  .refine(
    (text) => !/^\d([.,]\d+)?E\+\d+$/i.test(text),
    "The spreadsheet has shortened this student ID. Format the column as text and enter it again.",
  )
  .transform((text) => (/^(n\/a|null|none|[-–—?]*)$/i.test(text) ? null : text))
  .prefault("");
