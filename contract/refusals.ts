import { z } from "zod";

/** Every refusal that the API can return: its HTTP status and the message shown to the user. */
export const REFUSALS = {
  invalid_request: { status: 400, message: "The request was not understood" },
  invalid_grant: { status: 400, message: "This sign-in has expired. Please sign in again" },
  unauthenticated: { status: 401, message: "Please sign in again" },
  account_not_recognised: { status: 403, message: "Account not recognised" },
  https_required: { status: 403, message: "A secure connection is required" },
  session_not_assigned: { status: 403, message: "This exam is not assigned to you" },
  not_found: { status: 404, message: "Not found" },
  student_not_in_class: { status: 404, message: "This student is not in the class" },
  page_not_found: { status: 404, message: "Page not found" },
  session_closed: { status: 409, message: "Session closed" },
  capture_conflict: { status: 409, message: "A different page was already sent with this id" },
  too_large: { status: 413, message: "The upload is too large" },
  not_jpeg: { status: 415, message: "The image is not a JPEG" },
  hash_mismatch: { status: 422, message: "The image was damaged on its way" },
  page_out_of_range: { status: 422, message: "This exam has no page with that number" },
  rate_limited: { status: 429, message: "Too many tries. Please wait a moment" },
  internal_error: { status: 500, message: "Something went wrong on the server" },
  unavailable: { status: 503, message: "The server is busy. Please try again shortly" },
} as const;

export type RefusalCode = keyof typeof REFUSALS;

/** `code` is an open string, so that an older app can show a refusal added by a newer server. */
export const refusalSchema = z.object({
  code: z.string(),
  message: z.string(),
  /** For developers: names the part or limit at fault. */
  detail: z.string().optional(),
});
export type Refusal = z.infer<typeof refusalSchema>;
