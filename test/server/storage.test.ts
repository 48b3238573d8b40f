import { randomBytes, randomUUID } from "node:crypto";
import { mkdtemp, readdir, rm, utimes, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { Readable } from "node:stream";

import { afterAll, beforeAll, describe, expect, it, onTestFinished } from "vitest";

import { createTemporaryBucket, type TemporaryBucket, TEST_S3_URL } from "@/dev/services/s3";
import { openDiskStorage } from "@/server/storage/diskStorage";
import { type MediaStorage, MissingObjectError } from "@/server/storage/mediaStorage";
import { createS3Storage } from "@/server/storage/s3Storage";
import { UnavailableError } from "@/server/unavailableError";
import { startTcpProxy } from "@/test/support/tcpProxy";

if (!TEST_S3_URL) {
  // Not console.warn, which some reporters hide for passing tests.
  process.stderr.write(
    "S3 storage tests were left out. To run them, set TEST_S3_URL=http://KEY:SECRET@HOST:PORT\n",
  );
}

const BYTES = Buffer.from("page");

async function openTemporaryDisk() {
  const directory = await mkdtemp(path.join(tmpdir(), "sheaf-storage-"));
  const drop = () => rm(directory, { recursive: true });
  return { directory, storage: await openDiskStorage(directory), drop };
}

async function openTemporaryS3() {
  const { settings, drop } = await createTemporaryBucket(TEST_S3_URL!);
  return { storage: createS3Storage(settings), drop };
}

async function listKeys(storage: MediaStorage): Promise<string[]> {
  return (await Readable.from(storage.list()).toArray()).map(({ key }) => key);
}

for (const { name, openStore, isAvailable } of [
  { name: "disk", openStore: openTemporaryDisk, isAvailable: true },
  { name: "S3", openStore: openTemporaryS3, isAvailable: TEST_S3_URL !== null },
]) {
  describe.runIf(isAvailable)(`MediaStorage on ${name}`, () => {
    let storage: MediaStorage;
    const generateKey = () => `school/pages/${randomUUID()}.jpg`;

    beforeAll(async () => {
      const store = await openStore();
      storage = store.storage;
      return store.drop;
    });

    it("returns the bytes that were put", async () => {
      const key = generateKey();
      await storage.put(key, BYTES);
      expect(await storage.read(key)).toEqual(BYTES);
    });

    it("stores a stream of many chunks in order", async () => {
      const key = generateKey();
      const chunks = Array.from({ length: 100 }, (_, index) => randomBytes(index * 1000));
      await storage.put(key, Readable.from(chunks));
      expect((await storage.read(key)).equals(Buffer.concat(chunks))).toBe(true);
    });

    it("stores nothing, and rethrows, if the source fails", async () => {
      const key = generateKey();
      const sourceError = new Error("source failed");
      async function* failAfterOneChunk() {
        yield randomBytes(500_000);
        throw sourceError;
      }
      await expect(storage.put(key, failAfterOneChunk())).rejects.toBe(sourceError);
      await expect(storage.read(key)).rejects.toThrow(MissingObjectError);
    });

    it("lists objects that were put in parallel under a new prefix", async () => {
      const keys = Array.from({ length: 10 }, (_, index) => `new/prefix/${index}.jpg`);
      await Promise.all(keys.map((key) => storage.put(key, BYTES)));
      expect((await listKeys(storage)).filter((key) => key.startsWith("new/")).sort()).toEqual(
        keys,
      );
    });

    it("deletes idempotently", async () => {
      const key = generateKey();
      await storage.put(key, BYTES);
      await storage.delete(key);
      await storage.delete(key);
      await expect(storage.read(key)).rejects.toThrow(MissingObjectError);
    });

    it.each(["a/../b", "a//b", "a?b", ""])("refuses the key %j", async (key) => {
      await expect(storage.put(key, BYTES)).rejects.toThrow(RangeError);
    });

    it("is unavailable, not empty, when the whole store is gone", async () => {
      const { storage: lostStorage, drop } = await openStore();
      await lostStorage.checkHealth();
      await drop();
      await expect(lostStorage.checkHealth()).rejects.toThrow(UnavailableError);
      await expect(lostStorage.read(generateKey())).rejects.toThrow(UnavailableError);
    });
  });
}

it("disk storage deletes only those staged files that were abandoned", async () => {
  const { directory, storage, drop } = await openTemporaryDisk();
  onTestFinished(drop);
  const stagingDirectory = path.join(directory, ".staging");
  await writeFile(path.join(stagingDirectory, "active"), BYTES);
  await writeFile(path.join(stagingDirectory, "abandoned"), BYTES);
  await utimes(path.join(stagingDirectory, "abandoned"), 0, 0);

  await storage.deleteAbandonedUploads();
  expect(await readdir(stagingDirectory)).toEqual(["active"]);
});

describe.runIf(TEST_S3_URL)("S3 storage", () => {
  let bucket: TemporaryBucket;
  beforeAll(async () => {
    bucket = await createTemporaryBucket(TEST_S3_URL!);
  });
  afterAll(() => bucket.drop());

  it("lists more objects than one response holds", async () => {
    const storage = createS3Storage(bucket.settings);
    const keys = Array.from({ length: 1001 }, (_, index) => `many/${index}`);
    await Readable.from(keys).forEach((key) => storage.put(key, BYTES), { concurrency: 8 });
    expect(await listKeys(storage)).toEqual(keys.sort());
  });

  it("is unavailable with wrong credentials", async () => {
    const storage = createS3Storage({ ...bucket.settings, secretAccessKey: "wrong" });
    await expect(storage.put("page.jpg", BYTES)).rejects.toThrow(UnavailableError);
  });

  it.each(["reset", "silent"] as const)("recovers after its connections were %s", async (mode) => {
    const proxy = await startTcpProxy(bucket.settings.url);
    onTestFinished(proxy.stop);
    const storage = createS3Storage({ ...bucket.settings, url: proxy.url, timeoutMs: 1000 });
    const key = `outage/${mode}.jpg`;

    proxy.setMode(mode);
    await expect(storage.put(key, BYTES)).rejects.toThrow(UnavailableError);
    proxy.setMode("forward");
    await expect
      .poll(() => storage.put(key, BYTES).then(() => storage.read(key)), { timeout: 20_000 })
      .toEqual(BYTES);
  });
});
