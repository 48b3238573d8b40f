import type { ImageSize } from "@/contract/pages";
import type { AccountContext } from "@/offline/accountContext";
import { ApiError } from "@/offline/api";
import type { FileStore } from "@/offline/ports";
import type { StoredPhoto } from "@/offline/storage/rows";
import { OperationError, type PageKey } from "@/offline/types";
import type { SourcePhoto } from "@/offline/views";

import type { PageRenderer } from "./pageRenderer";

interface FileLocation {
  files: FileStore;
  path: string;
}

/** Finds a page's images on the phone, or downloads them into the cache. */
export class ImageLoader {
  private readonly downloads = new Map<string, Promise<void>>();
  /** The original photo that `loadSourcePhoto` last returned for each page. */
  private readonly displayedPhotos = new Map<string, StoredPhoto>();

  constructor(
    private readonly context: AccountContext,
    private readonly renderer: PageRenderer,
  ) {}

  async loadImageUri(page: PageKey, size: ImageSize): Promise<string> {
    const { files, path } = await this.locateImage(page, size);
    return files.getUri(path);
  }

  async readImage(page: PageKey, size: ImageSize): Promise<Uint8Array> {
    return readImageFile(await this.locateImage(page, size));
  }

  async measureImage(bytes: Uint8Array): Promise<{ width: number; height: number }> {
    const photo = await this.context.ports.pageReader.openPhoto(bytes);
    const { width, height } = photo;
    photo.dispose();
    return { width, height };
  }

  async loadSourcePhoto(page: PageKey): Promise<SourcePhoto> {
    const { model, ports } = this.context;
    const photo = model.shots.get(page.id)?.photo ?? (await this.findIntactPhoto(page.id));
    if (photo) {
      this.displayedPhotos.set(page.id, photo);
      const { width, height, corners } = photo;
      return { uri: await ports.files.getUri(photo.path), width, height, corners };
    }

    this.displayedPhotos.delete(page.id);
    const { files, path } = await this.locateImage(page, "full");
    const { width, height } =
      model.captures.get(page.id) ??
      (await this.measureImage(await readImageFile({ files, path })));
    return { uri: await files.getUri(path), width, height, corners: null };
  }

  /** Reads the image that `loadSourcePhoto` returned. `photo` is null if that was the stored page. */
  async readSourcePhoto(page: PageKey): Promise<{ bytes: Uint8Array; photo: StoredPhoto | null }> {
    if (!this.displayedPhotos.has(page.id)) await this.loadSourcePhoto(page);
    const photo = this.displayedPhotos.get(page.id);
    if (!photo) return { bytes: await this.readImage(page, "full"), photo: null };

    const { files } = this.context.ports;
    if (!(await files.hasFile(photo.path))) {
      throw new OperationError("page_changed", `The photo of page ${page.id} was evicted`);
    }
    return { bytes: await readImageFile({ files, path: photo.path }), photo };
  }

  /** The photo of a rendered page has no backup, so a power loss may have damaged it. */
  private async findIntactPhoto(captureId: string): Promise<StoredPhoto | null> {
    const { photo, photoSha256 } = this.context.model.captures.get(captureId) ?? {};
    if (!photo || !photoSha256) return null;
    return (await this.context.device.backups.isFileIntact(photo.path, photoSha256)) ? photo : null;
  }

  private async locateImage(page: PageKey, size: ImageSize): Promise<FileLocation> {
    const { files, cacheFiles } = this.context.ports;
    await this.renderer.renderShot(page.id);

    const capture = this.context.model.captures.get(page.id);
    const localPath = size === "full" ? capture?.localUri : capture?.thumbnailUri;
    if (localPath && (await files.hasFile(localPath))) return { files, path: localPath };

    const path = `${size}/${encodeURIComponent(page.id)}.jpg`;
    let download = this.downloads.get(path);
    if (!download) {
      download = this.fillCache(page, size, path).finally(() => this.downloads.delete(path));
      this.downloads.set(path, download);
    }
    await download;
    return { files: cacheFiles, path };
  }

  private async fillCache(page: PageKey, size: ImageSize, path: string): Promise<void> {
    const { ports, repository, signal, writeLock } = this.context;
    if ((await repository.hasDownload(path)) && (await ports.cacheFiles.hasFile(path))) return;

    const key = { sessionId: page.sessionId, captureId: page.id };
    const bytes = await this.context
      .sendRequest((request) => ports.api.downloadImage(request, key, size))
      .catch(rethrowAsOperationError);

    await writeLock.runExclusive(async () => {
      if (signal.aborted) throw new OperationError("no_connection", "The account is signed out");
      try {
        // The row exists only while the file is complete, so a partial file is never used.
        await repository.deleteDownload(path);
        await ports.cacheFiles.writeFile(path, bytes);
        const downloadedAt = ports.clock.getWallTime();
        await repository.saveDownload({ id: path, byteCount: bytes.length, downloadedAt });
      } catch (cause) {
        throw await this.context.createStorageError(cause);
      }
    });
  }
}

/** The system can empty the cache between finding a file and reading it. */
async function readImageFile({ files, path }: FileLocation): Promise<Uint8Array> {
  try {
    return await files.readFile(path);
  } catch (cause) {
    throw new OperationError("storage_failed", `Cannot read "${path}"`, { cause });
  }
}

export function rethrowAsOperationError(cause: unknown): never {
  if (!(cause instanceof ApiError)) throw cause;
  const reason = cause.kind === "refused" ? "page_changed" : "no_connection";
  throw new OperationError(reason, cause.message, { cause });
}
