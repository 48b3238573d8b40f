import { z } from "zod";

/** Accepts what `<input type="email">` does, and returns the form stored in `users.email`. */
export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email({ pattern: z.regexes.html5Email }));
