import { openDiskStorage } from "./diskStorage";
import type { MediaStorage } from "./mediaStorage";
import { createS3Storage, type S3Settings } from "./s3Storage";

export type StorageSettings = { directory: string } | S3Settings;

export async function openStorage(settings: StorageSettings): Promise<MediaStorage> {
  return "directory" in settings ? openDiskStorage(settings.directory) : createS3Storage(settings);
}
