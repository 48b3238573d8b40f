import { describe, expect } from "vitest";

import { DEMO_USERS } from "@/dev/demo/demoSchool";
import { AMPLE_FREE_BYTES } from "@/dev/standins/phone/memoryStores";
import { LOW_STORAGE_BYTES } from "@/rules/retention";

import { DAY_MS, MINUTE_MS, test, type TestPhone } from "./phoneTest";

async function rebootAfterPowerLoss(phone: TestPhone) {
  phone.hardware.cutPower();
  await phone.restartApp();
  await phone.setOnline(true);
}

const listBackups = (phone: TestPhone) => phone.selectRows("SELECT path FROM file_backups");

describe("a power loss", () => {
  test("keeps a shot that was accepted and not yet rendered", async ({ phone, school }) => {
    await phone.saveShot(1);
    await rebootAfterPowerLoss(phone);
    expect(school.listActivePages()).toEqual(["1: page 1"]);
  });

  test("keeps a page whose photo was evicted for lack of space", async ({ phone, school }) => {
    phone.hardware.disk.freeBytes = LOW_STORAGE_BYTES;
    await phone.setOnline(false);
    await phone.capturePage(1);
    await rebootAfterPowerLoss(phone);
    expect(school.listActivePages()).toEqual(["1: page 1"]);
  });

  test("keeps the replacement of a discarded page", async ({ phone, school }) => {
    await phone.setOnline(false);
    const { id } = await phone.capturePage(1);
    await phone.capturePage(1, { label: "new", intent: { kind: "replace", pageId: id } });
    await rebootAfterPowerLoss(phone);
    expect(school.listActivePages()).toEqual(["1: new"]);
  });

  test("keeps the page of an owner who has just signed out", async ({ phone, school }) => {
    phone.holdUploads();
    await phone.capturePage(1);
    await phone.signIn(DEMO_USERS.secondTeacher.email);
    await rebootAfterPowerLoss(phone);
    phone.uploadPage.mockReset();
    await phone.signIn();
    expect(school.listActivePages()).toEqual(["1: page 1"]);
  });

  test("keeps a page that was restored just before it", async ({ phone, school }) => {
    await phone.setOnline(false);
    await phone.capturePage(1);
    phone.hardware.cutPower();
    phone.shiftWallClock(DAY_MS);
    await phone.restartApp();
    await rebootAfterPowerLoss(phone);
    expect(school.listActivePages()).toEqual(["1: page 1"]);
  });

  test("keeps pages that the next launch has no space to restore", async ({ phone, school }) => {
    await phone.setOnline(false);
    await phone.capturePage(1);
    await phone.saveShot(2);
    phone.hardware.cutPower();
    phone.hardware.disk.freeBytes = 0;
    await phone.restartApp();
    await phone.advanceTime(3 * MINUTE_MS);
    phone.hardware.disk.freeBytes = AMPLE_FREE_BYTES;
    await phone.setOnline(true);
    await phone.advanceTime(100);
    expect(school.listActivePages()).toEqual(["1: page 1", "2: page 2"]);
  });

  test("makes a crop start from the page if it damaged the photo", async ({ phone }) => {
    const page = await phone.capturePage(1);
    await rebootAfterPowerLoss(phone);
    const { uri } = await phone.account.images.loadSourcePhoto(page);
    expect(uri).toContain(`pages/${page.id}`);
  });
});

describe("a backup", () => {
  test("of a photo is deleted once its page is stored", async ({ phone }) => {
    const { id } = await phone.capturePage(1);
    expect(listBackups(phone)).toEqual([
      { path: `pages/${id}.jpg` },
      { path: `thumbnails/${id}.jpg` },
    ]);
  });

  test("is deleted within three minutes", async ({ phone }) => {
    await phone.capturePage(1);
    await phone.advanceTime(3 * MINUTE_MS);
    expect(listBackups(phone)).toEqual([]);
  });

  test("does not restore a discarded page", async ({ phone }) => {
    await phone.setOnline(false);
    await phone.account.corrections.undoShot(await phone.capturePage(1));
    await phone.restartApp();
    expect(phone.listFiles()).toEqual([]);
  });
});
