import { describe, expect, vi } from "vitest";

import { DEMO_USERS } from "@/dev/demo/demoSchool";
import { AMPLE_FREE_BYTES } from "@/dev/standins/phone/memoryStores";
import { openSqliteDriver } from "@/dev/standins/phone/sqliteDriver";
import { Database } from "@/offline/storage/database";
import { LOW_STORAGE_BYTES } from "@/rules/retention";

import { DAY_MS, flushMicrotasks, test } from "./phoneTest";

describe("the clean-up", () => {
  test("keeps an uploaded image for seven days", async ({ phone }) => {
    await phone.capturePage(1);
    phone.shiftWallClock(7 * DAY_MS - 1000);
    await phone.client.drainQueue();
    expect(phone.listFiles()).toHaveLength(3);
    phone.shiftWallClock(1000);
    await phone.client.drainQueue();
    expect(phone.listFiles()).toEqual([]);
  });

  test("removes a signed-out owner's uploaded images, but not their unsent ones", async ({
    phone,
  }) => {
    await phone.capturePage(1);
    phone.holdUploads();
    const { id } = await phone.capturePage(2);
    await phone.signIn(DEMO_USERS.secondTeacher.email);
    phone.shiftWallClock(8 * DAY_MS);
    await phone.client.drainQueue();
    expect(phone.listFiles()).toEqual(
      ["photos", "pages", "thumbnails"].map((name) => `${name}/${id}.jpg`),
    );
  });

  test.for([-3650, 3650])(
    "keeps unsent work when the clock jumps %d days",
    async (dayCount, { phone }) => {
      await phone.setOnline(false);
      await phone.capturePage(1);
      await phone.saveShot(2, { marker: null });
      const paths = phone.listFiles();
      phone.shiftWallClock(dayCount * DAY_MS);
      await phone.client.drainQueue();
      expect(phone.listFiles()).toEqual(paths);
    },
  );

  test("leaves a full grid whose images come from the server", async ({ phone }) => {
    const page = await phone.capturePage(1);
    phone.shiftWallClock(8 * DAY_MS);
    await phone.restartApp();
    await phone.advanceTime(2_000);
    expect(phone.selectRows("SELECT id FROM captures UNION SELECT id FROM jobs")).toEqual([]);
    expect(phone.getStudent().pages).toMatchObject([{ id: page.id, uploadState: "done" }]);
    expect(await phone.account.images.loadImageUri(page, "full")).toContain(`full/${page.id}`);
  });

  test("deletes expired rows although the app is never relaunched", async ({ phone }) => {
    await phone.capturePage(1);
    phone.shiftWallClock(8 * DAY_MS);
    await phone.advanceTime(30_000);
    expect(phone.selectRows("SELECT id FROM captures UNION SELECT id FROM jobs")).toEqual([]);
  });

  test("finishes deleting an orphan before a render reuses its path", async ({ phone }) => {
    await phone.setOnline(false);
    await phone.advanceTime(1_890);
    const { id } = await phone.saveShot(1);
    await phone.hardware.files.writeFile(`pages/${id}.jpg`, new Uint8Array());
    const heldDeletions: (() => void)[] = [];
    phone.hardware.interceptIo = async ({ name, run }) => {
      if (name === "files.deleteFile")
        await new Promise<void>((resolve) => heldDeletions.push(resolve));
      return run();
    };
    await phone.advanceTime(100);
    heldDeletions[0]();
    await flushMicrotasks();
    expect(phone.listFiles()).toContain(`pages/${id}.jpg`);
  });

  test("does not take a file whose row is about to be committed for an orphan", async ({
    phone,
  }) => {
    let cleanup: Promise<void> | undefined;
    phone.hardware.interceptIo = async ({ name, run }) => {
      const result = await run();
      if (name === "files.writeFile") await (cleanup ??= phone.advanceTime(2_000));
      return result;
    };
    const { id } = await phone.saveShot(1, { marker: null });
    await flushMicrotasks();
    expect(phone.listFiles()).toEqual([`photos/${id}.jpg`]);
  });
});

describe("low storage", () => {
  test("is reported before any capture, and clears when space is freed", async ({ phone }) => {
    phone.hardware.disk.freeBytes = LOW_STORAGE_BYTES - 1;
    await phone.restartApp();
    expect(phone.state.isStorageLow).toBe(true);
    phone.hardware.disk.freeBytes = AMPLE_FREE_BYTES;
    await phone.advanceTime(30_000);
    expect(phone.state.isStorageLow).toBe(false);
  });

  test("evicts the photos of rendered pages, but not of pending shots", async ({ phone }) => {
    await phone.capturePage(1);
    const { id } = await phone.saveShot(2, { marker: null });
    phone.hardware.disk.freeBytes = LOW_STORAGE_BYTES - 1;
    await phone.advanceTime(30_000);
    expect(phone.listFiles().filter((path) => path.startsWith("photos/"))).toEqual([
      `photos/${id}.jpg`,
    ]);
  });

  test("delays the rendering of a saved shot until space is freed", async ({ phone, school }) => {
    await phone.saveShot(1);
    phone.hardware.disk.freeBytes = 0;
    await phone.restartApp();
    expect(phone.jobs).toMatchObject([
      { state: "failed", lastError: expect.stringContaining("full") },
    ]);
    phone.hardware.disk.freeBytes = AMPLE_FREE_BYTES;
    await phone.advanceTime(31_000);
    expect(school.listActivePages()).toEqual(["1: page 1"]);
  });
});

describe("downloaded images", () => {
  test("are fetched once", async ({ phone, otherPhone }) => {
    const page = await otherPhone.capturePage(1);
    const downloadImage = vi.spyOn(phone.api, "downloadImage");
    const loadImage = () => phone.account.images.loadImageUri(page, "full");
    await Promise.all([loadImage(), loadImage()]);
    await phone.restartApp();
    await loadImage();
    expect(downloadImage).toHaveBeenCalledOnce();
  });

  test("are fetched again after a partial write", async ({ phone, otherPhone, school }) => {
    const page = await otherPhone.capturePage(1);
    const loadImage = () => phone.account.images.loadImageUri(page, "full");
    phone.hardware.disk.freeBytes = 10;
    await expect(loadImage()).rejects.toMatchObject({ reason: "storage_full" });
    phone.hardware.disk.freeBytes = AMPLE_FREE_BYTES;
    await loadImage();
    expect([...phone.hardware.cacheFiles.contents.values()]).toEqual([
      school.session.captures.get(page.id)!.bytes,
    ]);
  });
});

test("storage used is the size of the account's own files", async ({ phone }) => {
  await phone.account.corrections.rotatePage(await phone.capturePage(1), 1);
  await phone.saveShot(2, { marker: null });
  const usedBytes = Buffer.concat([...phone.hardware.files.contents.values()]).length;
  expect(await phone.account.images.measureStorage()).toMatchObject({ usedBytes });
  await phone.signIn(DEMO_USERS.secondTeacher.email);
  expect(await phone.account.images.measureStorage()).toMatchObject({ usedBytes: 0 });
});

describe("the database", () => {
  const CREATE_TABLE = "CREATE TABLE notes (text TEXT)";
  const openDatabase = () => new Database(openSqliteDriver(":memory:").driver);

  test("uses a write-ahead log", ({ phone }) => {
    expect(phone.selectRows("PRAGMA journal_mode")).toEqual([{ journal_mode: "wal" }]);
  });

  test("resumes after the last migration that succeeded", async () => {
    const database = openDatabase();
    const insertNote = "INSERT INTO notes VALUES ('once')";
    await expect(
      database.migrateSchema([CREATE_TABLE, `${insertNote}; SYNTAX ERROR`]),
    ).rejects.toThrow();
    await database.migrateSchema([CREATE_TABLE, insertNote]);
    expect(await database.selectRows("SELECT text FROM notes")).toEqual([{ text: "once" }]);
  });

  test("refuses a file from a newer app", async () => {
    const database = openDatabase();
    await database.migrateSchema([CREATE_TABLE]);
    await expect(database.migrateSchema([])).rejects.toThrow("newer");
  });

  test("keeps another caller's statement out of a failing transaction", async () => {
    const database = openDatabase();
    await database.migrateSchema([CREATE_TABLE]);
    await Promise.allSettled([
      database.runTransaction(() =>
        flushMicrotasks().then(() => Promise.reject(new Error("Failed"))),
      ),
      database.runStatement("INSERT INTO notes VALUES ('kept')"),
    ]);
    expect(await database.selectRows("SELECT text FROM notes")).toEqual([{ text: "kept" }]);
  });
});
