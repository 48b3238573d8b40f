export type MediaSource = Uint8Array | AsyncIterable<Uint8Array>;

export interface StoredObject {
  key: string;
  modifiedAt: Date;
}

/** Private object storage. Every method rejects with an `UnavailableError` if the store fails. */
export interface MediaStorage {
  /**
   * Resolves once the object is durable. If `source` throws, nothing is stored and its error is
   * rethrown. Objects are immutable, so `key` must be new.
   */
  put(key: string, source: MediaSource): Promise<void>;
  /** Rejects with a `MissingObjectError` if `key` does not exist. */
  read(key: string): Promise<Buffer>;
  /** Succeeds if `key` does not exist. */
  delete(key: string): Promise<void>;
  /** Keys that share a prefix are adjacent. */
  list(): AsyncIterable<StoredObject>;
  checkHealth(): Promise<void>;
  /** Deletes the partial data of uploads whose process was killed. */
  deleteAbandonedUploads(): Promise<void>;
}

export class MissingObjectError extends Error {
  override readonly name = "MissingObjectError";

  constructor(key: string) {
    super(`No stored object has key "${key}"`);
  }
}

const KEY_PATTERN = /^\w[\w.-]*(\/\w[\w.-]*)*$/;

/** A valid key needs no escaping in a path or URL, and cannot leave the store's root. */
export function isValidKey(key: string): boolean {
  return KEY_PATTERN.test(key);
}

export function assertValidKey(key: string): void {
  if (!isValidKey(key)) throw new RangeError(`Invalid storage key "${key}"`);
}
