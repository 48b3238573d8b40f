import { z } from "zod";

import { STUDENT_STATUSES } from "@/rules/status";

import { remotePageSchema } from "./pages";

export const examSchema = z.object({
  id: z.string(),
  title: z.string(),
  paperCode: z.string(),
  pageCount: z.number().int(),
});
export type Exam = z.infer<typeof examSchema>;

export const remoteStudentSchema = z.object({
  id: z.string(),
  rosterNo: z.number().int(),
  displayName: z.string(),
  /** The id on the student's named booklet for this session. Null until one is printed. */
  bookletId: z.string().nullable(),
  status: z.enum(STUDENT_STATUSES),
  /** Active pages with their stored flags. `getEffectiveFlags` adds the derived `duplicate`. */
  pages: z.array(remotePageSchema),
  /** Withdrawn marks are listed too, so that a phone can merge them with its own copies. */
  absenceMarks: z.array(
    z.object({ id: z.string(), knownCaptureIds: z.array(z.string()), isWithdrawn: z.boolean() }),
  ),
});
export type RemoteStudent = z.infer<typeof remoteStudentSchema>;

/** Response of `GET /sessions/:sessionId`, which supports `If-None-Match`. */
export const remoteSessionSchema = z.object({
  id: z.string(),
  /** Opaque and unique across sessions. Changes whenever any other field does. */
  revision: z.string(),
  dueAt: z.string(),
  updatedAt: z.string(),
  isClosed: z.boolean(),
  classGroup: z.object({ id: z.string(), name: z.string() }),
  exam: examSchema,
  /** Ordered by roster number. */
  students: z.array(remoteStudentSchema),
  /**
   * Ids that are superseded or set aside. A phone hides its own capture only if it is listed here,
   * so a stale response never hides a page.
   */
  inactiveCaptureIds: z.array(z.string()),
  /** Named booklets of the same exam that were printed for other classes. */
  otherClasses: z.array(z.object({ className: z.string(), bookletIds: z.array(z.string()) })),
});
export type RemoteSession = z.infer<typeof remoteSessionSchema>;

/** Query of `GET /sessions`. `known` is a comma-separated list of revisions that the phone has. */
export const sessionListQuerySchema = z.object({ known: z.string().optional() });

/** Response of `GET /sessions`, which supports `If-None-Match`. */
export const sessionListSchema = z.object({
  /** Every assigned session, by due date. */
  sessionIds: z.array(z.string()),
  /** Those of them whose revision is not in `known`. */
  sessions: z.array(remoteSessionSchema),
});
export type SessionList = z.infer<typeof sessionListSchema>;
