import { z } from "zod";

import { PAGE_FLAGS } from "@/rules/flags";
import { BOOKLET_ID_PATTERN, PAPER_CODE_PATTERN } from "@/rules/marker";

export const MAX_PAGE_BYTES = 10 * 1024 * 1024;
export const MAX_PAGE_PIXELS = 25_000_000;
export const MAX_CAPTURE_IDS = 1000;

const sha256Schema = z.string().regex(/^[0-9a-f]{64}$/);
const captureIdsSchema = z.array(z.uuid()).max(MAX_CAPTURE_IDS);

/** The name that the app gives the JPEG's multipart part. The server accepts any. */
export const PAGE_FILE_PART = "file";

/**
 * The other parts of `POST /sessions/:sessionId/students/:studentId/pages`, after decoding.
 * The app sends arrays as JSON and null as an empty part. docs/api.md lists the other encodings.
 */
export const pageUploadSchema = z.object({
  pageNo: z.number().int(),
  sha256: z
    .string()
    .regex(/^[0-9a-fA-F]{64}$/)
    .toLowerCase(),
  paperCodeRead: z.string().regex(PAPER_CODE_PATTERN).nullable(),
  flags: z.array(z.enum(PAGE_FLAGS)).max(PAGE_FLAGS.length),
  captureId: z.uuid().optional(),
  capturedAt: z.iso.datetime({ offset: true }).optional(),
  supersedes: captureIdsSchema.optional(),
  bookletId: z.string().regex(BOOKLET_ID_PATTERN).nullable().optional(),
});
export type PageUpload = z.infer<typeof pageUploadSchema>;

/** `sha256` is the hash of the bytes that the server stored. */
export const receiptSchema = z.object({
  captureId: z.uuid(),
  remoteKey: z.string().min(1),
  sha256: sha256Schema,
});
export type Receipt = z.infer<typeof receiptSchema>;

export const remotePageSchema = z.object({
  /** The capture id. */
  id: z.string(),
  pageNo: z.number().int(),
  sha256: z.string(),
  flags: z.array(z.enum(PAGE_FLAGS)),
  isChecked: z.boolean(),
  paperCodeRead: z.string().nullable(),
  bookletId: z.string().nullable(),
  capturedAt: z.string(),
});
export type RemotePage = z.infer<typeof remotePageSchema>;

/** Response of `GET /sessions/:sessionId/students/:studentId/pages`: inactive captures too. */
export const pageHistorySchema = z.object({
  pages: z.array(remotePageSchema.extend({ isActive: z.boolean() })),
});
export type PageHistory = z.infer<typeof pageHistorySchema>;

/** `size` in `GET /sessions/:sessionId/pages/:captureId/image?size=`. */
export const imageSizeSchema = z.enum(["full", "thumbnail"]);
export type ImageSize = z.infer<typeof imageSizeSchema>;

/**
 * `:mark` in `PUT /sessions/:sessionId/pages/:captureId/marks/:mark`. Marks are permanent, and are
 * accepted before their capture arrives, so the order of requests does not matter.
 */
export const pageMarkSchema = z.enum(["set_aside", "checked"]);
export type PageMark = z.infer<typeof pageMarkSchema>;

/**
 * Body of `PUT /sessions/:sessionId/students/:studentId/absences/:markId`. A withdrawn mark stays
 * withdrawn, even if the request that created it arrives later.
 */
export const absenceUpdateSchema = z.object({
  knownCaptureIds: captureIdsSchema,
  isWithdrawn: z.boolean(),
});
export type AbsenceUpdate = z.infer<typeof absenceUpdateSchema>;

/** Response to a page mark or an absence. The echoed id tells it from a wifi portal's 200. */
export const acknowledgementSchema = z.object({ id: z.uuid() });
