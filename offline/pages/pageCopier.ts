import type { AccountContext, Changes } from "@/offline/accountContext";
import type { StudentKey } from "@/offline/api";
import { OperationError, type PageKey } from "@/offline/types";
import type { Quad } from "@/vision/types";

import {
  type CaptureDraft,
  expandSupersedes,
  type HashedImage,
  hashImage,
  planCapture,
} from "./captureChanges";
import type { ImageLoader } from "./imageLoader";
import { requireJobSubject } from "./lookups";
import type { PageRenderer } from "./pageRenderer";
import { loadPageRecord } from "./pageVersions";

type SourceKey = PageKey & StudentKey;

/** A new capture, not yet stored, that was made from the capture `source`. */
export interface PageCopy {
  source: PageKey;
  draft: CaptureDraft;
  image: HashedImage;
}

/** Prepares the captures that corrections create. This may download, so it takes no lock. */
export class PageCopier {
  constructor(
    private readonly context: AccountContext,
    private readonly renderer: PageRenderer,
    private readonly images: ImageLoader,
  ) {}

  async copyPage(source: SourceKey): Promise<PageCopy> {
    const draft = await this.createDraft(source);
    const jpeg = await this.readVerifiedImage(source, draft.sha256);
    const thumbnail = await this.images.readImage(source, "thumbnail");
    const { width, height } =
      this.context.model.captures.get(source.id) ?? (await this.images.measureImage(jpeg));
    return { source, draft, image: { jpeg, thumbnail, width, height, sha256: draft.sha256 } };
  }

  async copyRotatedPage(source: SourceKey, quarterTurns: 1 | 2 | 3): Promise<PageCopy> {
    const draft = await this.createDraft(source);
    const jpeg = await this.readVerifiedImage(source, draft.sha256);
    const rotated = await this.context.ports.pageReader.rotatePage(jpeg, quarterTurns);
    // The outline turns with the page, so that a later crop keeps the new orientation.
    const photo = draft.photo?.corners
      ? { ...draft.photo, corners: rotateCorners(draft.photo.corners, quarterTurns) }
      : draft.photo;
    return { source, draft: { ...draft, photo }, image: await hashImage(this.context, rotated) };
  }

  async copyCroppedPage(source: SourceKey, corners: Quad): Promise<PageCopy> {
    const draft = await this.createDraft(source);
    const { bytes, photo } = await this.images.readSourcePhoto(source);
    const openPhoto = await this.context.ports.pageReader.openPhoto(bytes);
    try {
      return {
        source,
        draft: { ...draft, photo: photo && { ...photo, corners }, isUncropped: false },
        image: await hashImage(this.context, await openPhoto.renderPage({ corners })),
      };
    } finally {
      openPhoto.dispose();
    }
  }

  /** Needs the write lock, because it reads the roster and the upload states. */
  planCopy({ draft, image }: PageCopy, supersededIds: string[]): Changes {
    const { model } = this.context;
    const supersedes = expandSupersedes(model, supersededIds);
    return planCapture({ ...draft, supersedes }, image, requireJobSubject(model, draft));
  }

  /** Keeps `capturedAt`, which gives the order in which a booklet's pages were turned. */
  private async createDraft(source: SourceKey) {
    await this.renderer.renderShot(source.id);
    const record = await loadPageRecord(this.context, source);
    return { ...record, id: this.context.ports.crypto.createUuid() };
  }

  /** A damaged file must never supersede the intact copy on the server. */
  private async readVerifiedImage(source: PageKey, expectedSha256: string): Promise<Uint8Array> {
    const jpeg = await this.images.readImage(source, "full");
    if ((await this.context.ports.crypto.computeSha256(jpeg)) !== expectedSha256) {
      throw new OperationError("storage_failed", `The image of ${source.id} has the wrong hash`);
    }
    return jpeg;
  }
}

/** After a clockwise quarter turn, the former bottom-left corner is the top-left one. */
function rotateCorners(corners: Quad, quarterTurns: number): Quad {
  return [...corners.slice(-quarterTurns), ...corners.slice(0, -quarterTurns)] as Quad;
}
