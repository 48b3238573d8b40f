import type { AccountContext, Changes } from "@/offline/accountContext";
import type { AccountModel } from "@/offline/model/accountModel";
import type { LocalPage } from "@/offline/model/localPage";
import { createJob } from "@/offline/queue/jobStates";
import type { CaptureRow, DisplayNames } from "@/offline/storage/rows";
import type { EncodedPage } from "@/vision/types";

/** A capture without the fields that come from its image. */
export type CaptureDraft = Omit<
  CaptureRow,
  "localUri" | "thumbnailUri" | "width" | "height" | "byteCount" | "sha256"
>;

export interface HashedImage extends EncodedPage {
  sha256: string;
}

export async function hashImage(context: AccountContext, image: EncodedPage): Promise<HashedImage> {
  return { ...image, sha256: await context.ports.crypto.computeSha256(image.jpeg) };
}

/** Returns the files, the capture and the job of a new page. */
export function planCapture(draft: CaptureDraft, image: HashedImage, names: DisplayNames): Changes {
  const { id, sessionId, studentId, pageNo } = draft;
  const { jpeg, thumbnail, width, height, sha256 } = image;
  const localUri = `pages/${id}.jpg`;
  const thumbnailUri = `thumbnails/${id}.jpg`;
  const byteCount = jpeg.length + thumbnail.length;
  const subject = { ...names, sessionId, studentId };
  return {
    newFiles: [
      { path: localUri, bytes: jpeg },
      { path: thumbnailUri, bytes: thumbnail },
    ],
    captures: [{ ...draft, localUri, thumbnailUri, width, height, byteCount, sha256 }],
    jobs: [createJob(id, subject, { kind: "page", captureId: id, pageNo, absence: null })],
  };
}

/** Removes a page whose upload has not begun, with its files and its unsent marks. */
export function planDiscard(model: AccountModel, { page }: LocalPage): Changes {
  const markJobIds = model
    .getSession(page.sessionId)
    .listMarkJobs(page.studentId)
    .filter((job) => job.captureId === page.id && !job.hasStarted)
    .map((job) => job.id);
  const capture = model.captures.get(page.id);
  const photoPath = (capture ?? model.shots.get(page.id))?.photo?.path;
  const isPhotoShared = [...model.captures.values()].some(
    (other) => other.id !== page.id && other.photo?.path === photoPath,
  );
  const paths = [isPhotoShared ? null : photoPath, capture?.localUri, capture?.thumbnailUri];
  return {
    deletedShotIds: [page.id],
    deletedCaptureIds: [page.id],
    deletedJobIds: [page.id, ...markJobIds],
    deletedPaths: paths.filter((path) => typeof path === "string"),
  };
}

/**
 * Adds what the unsent pages among `pageIds` supersede. The server then retires the whole chain,
 * even if a page in the middle of it arrives late or is discarded.
 */
export function expandSupersedes(model: AccountModel, pageIds: string[]): string[] {
  const inheritedIds = pageIds.flatMap((id) => {
    const localPage = model.findLocalPage(id);
    return localPage && localPage.page.uploadState !== "done" ? localPage.supersedes : [];
  });
  return [...new Set([...pageIds, ...inheritedIds])];
}

export function mergeChanges(parts: Changes[]): Required<Changes> {
  return {
    newFiles: parts.flatMap((part) => part.newFiles ?? []),
    shots: parts.flatMap((part) => part.shots ?? []),
    captures: parts.flatMap((part) => part.captures ?? []),
    jobs: parts.flatMap((part) => part.jobs ?? []),
    deletedShotIds: parts.flatMap((part) => part.deletedShotIds ?? []),
    deletedCaptureIds: parts.flatMap((part) => part.deletedCaptureIds ?? []),
    deletedJobIds: parts.flatMap((part) => part.deletedJobIds ?? []),
    deletedPaths: parts.flatMap((part) => part.deletedPaths ?? []),
  };
}
