import { createHash } from "node:crypto";

import type { PageUpload, Receipt } from "@/contract/pages";
import type { Database } from "@/server/db/tables";
import { RefusalError } from "@/server/http/errors";

import type { ReceivedUpload } from "./receiveUpload";

export interface UploadTarget {
  schoolId: string;
  sessionId: string;
  studentId: string;
  capturedBy: string;
}

/** A version 8 UUID from the upload's identity, so that the primary key settles parallel repeats. */
function deriveCaptureId(
  { sessionId, studentId }: UploadTarget,
  { pageNo, sha256 }: PageUpload,
): string {
  const hex = createHash("sha256")
    .update(`${sessionId} ${studentId} ${pageNo} ${sha256}`)
    .digest("hex");
  return hex.replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, "$1-$2-8$3-8$4-$5");
}

/** Returns the new capture's receipt, or null if a capture with its id exists. */
export async function insertCapture(
  db: Database,
  target: UploadTarget,
  { fields, image }: ReceivedUpload,
  storageKey: string,
): Promise<Receipt | null> {
  const id = fields.captureId ?? deriveCaptureId(target, fields);
  const inserted = await db
    .insertInto("captures")
    .values({
      id,
      ...target,
      ...image,
      storageKey,
      pageNo: fields.pageNo,
      paperCodeRead: fields.paperCodeRead,
      bookletId: fields.bookletId ?? null,
      flags: [...new Set(fields.flags)],
      supersedes: fields.supersedes ?? [],
      capturedAt: fields.capturedAt === undefined ? new Date() : new Date(fields.capturedAt),
    })
    .onConflict((conflict) => conflict.column("id").doNothing())
    .returning("id")
    .executeTakeFirst();
  return inserted ? { captureId: id, remoteKey: storageKey, sha256: image.sha256 } : null;
}

/**
 * Returns the receipt of an earlier delivery of this upload, or null. An upload without a
 * `captureId` is recognised by student, page and hash. Throws if the id belongs to another page.
 */
export async function findReceipt(
  db: Database,
  target: UploadTarget,
  fields: PageUpload,
): Promise<Receipt | null> {
  const { sessionId, studentId } = target;
  const { captureId, pageNo, sha256 } = fields;
  const identity = { sessionId, studentId, pageNo, sha256 };

  const stored = await db
    .selectFrom("captures")
    .select((eb) => ["id", "storageKey", eb.and(identity).as("isSamePage")])
    .where((eb) => eb.and(captureId === undefined ? identity : { id: captureId }))
    .orderBy("receivedAt")
    .executeTakeFirst();
  if (!stored) return null;
  if (!stored.isSamePage) throw new RefusalError("capture_conflict");
  return { captureId: captureId ?? stored.id, remoteKey: stored.storageKey, sha256 };
}
