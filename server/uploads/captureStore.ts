import { createHash } from "node:crypto";

import type { PageUpload, Receipt } from "@/contract/pages";
import { batchQuery } from "@/server/db/batchQuery";
import type { Database } from "@/server/db/tables";
import { RefusalError } from "@/server/http/errors";
import type { ServerPorts } from "@/server/ports";
import { UnknownOutcomeError } from "@/server/unavailableError";

import type { ReceivedUpload } from "./receiveUpload";

export interface UploadTarget {
  schoolId: string;
  sessionId: string;
  studentId: string;
  capturedBy: string;
}

/** An upload whose image is already durable at `storageKey`. */
interface StoredUpload extends ReceivedUpload {
  target: UploadTarget;
  storageKey: string;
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

function buildCaptureRow({ target, fields, image, storageKey }: StoredUpload) {
  return {
    id: fields.captureId ?? deriveCaptureId(target, fields),
    ...target,
    ...image,
    storageKey,
    pageNo: fields.pageNo,
    paperCodeRead: fields.paperCodeRead,
    bookletId: fields.bookletId ?? null,
    flags: [...new Set(fields.flags)],
    supersedes: fields.supersedes ?? [],
    capturedAt: new Date(fields.capturedAt ?? Date.now()),
  };
}

/** Returns a receipt for each upload, in order: null where a capture with its id exists. */
async function insertCaptures(
  db: Database,
  uploads: readonly StoredUpload[],
): Promise<(Receipt | null)[]> {
  const rows = uploads.map(buildCaptureRow);
  const inserted = await db
    .insertInto("captures")
    // In id order, so that two batches that repeat the same captures cannot deadlock.
    .values(rows.toSorted((a, b) => a.id.localeCompare(b.id)))
    .onConflict((conflict) => conflict.column("id").doNothing())
    .returning("storageKey")
    .execute();

  const insertedKeys = new Set(inserted.map(({ storageKey }) => storageKey));
  return rows.map(({ id, storageKey, sha256 }) =>
    insertedKeys.has(storageKey) ? { captureId: id, remoteKey: storageKey, sha256 } : null,
  );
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

export function createUploadCommitter({ db, storage }: ServerPorts) {
  const insertCapture = batchQuery((uploads: readonly StoredUpload[]) =>
    insertCaptures(db, uploads),
  );

  /** Records the upload as a capture, or deletes its object if no row refers to it. */
  return async function commitUpload(upload: StoredUpload): Promise<Receipt> {
    const { target, fields, storageKey } = upload;
    let receipt: Receipt | null = null;
    let isInsertPending = false;
    try {
      if (fields.captureId === undefined) receipt = await findReceipt(db, target, fields);
      isInsertPending = true;
      receipt ??= await insertCapture(upload);
      isInsertPending = false;
      receipt ??= await findReceipt(db, target, fields);
      if (!receipt) throw new RefusalError("capture_conflict");
    } catch (error) {
      // The insert may have committed although its response was lost.
      const mayHaveRow = isInsertPending && error instanceof UnknownOutcomeError;
      if (!mayHaveRow) await storage.delete(storageKey);
      throw error;
    }

    if (receipt.remoteKey !== storageKey) await storage.delete(storageKey);
    return receipt;
  };
}
