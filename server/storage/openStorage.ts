import { openDiskStorage } from "./diskStorage";
import type { MediaStorage } from "./mediaStorage";
import type { S3Settings } from "./s3Client";
import { createS3Storage } from "./s3Storage";

export type StorageSettings = { directory: string } | S3Settings;

export async function openStorage(settings: StorageSettings): Promise<MediaStorage> {
  return "directory" in settings ? openDiskStorage(settings.directory) : createS3Storage(settings);
}
