import { copyFileSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { describe, expect } from "vitest";

import { DEMO_USERS } from "@/dev/demo/demoSchool";
import { MIGRATIONS } from "@/offline/storage/migrations";

import { MINUTE_MS, OTHER_STUDENT, test, type TestPhone } from "./phoneTest";

const FIXTURE_DIRECTORY = path.join(import.meta.dirname, "..", "fixtures", "phone");
const VERSIONS = readdirSync(FIXTURE_DIRECTORY);

async function openOffline(phone: TestPhone, version: string) {
  const { hardware } = phone;
  const directory = path.join(FIXTURE_DIRECTORY, version);
  const { secrets, files } = JSON.parse(readFileSync(path.join(directory, "stores.json"), "utf8"));
  copyFileSync(path.join(directory, "sheaf.db"), hardware.databasePath);
  for (const [key, value] of Object.entries<string>(secrets))
    await hardware.secrets.setSecret(key, value);
  for (const [filePath, base64] of Object.entries<string>(files)) {
    await hardware.files.writeFile(filePath, Buffer.from(base64, "base64"));
  }
  await phone.setOnline(false);
  await phone.restartApp();
  return phone;
}

test("a phone is saved at the current database version (npm run fixture:phone)", () => {
  expect(VERSIONS).toContain(`v${MIGRATIONS.length}`);
});

describe.for(VERSIONS)("the phone saved at %s", (version) => {
  test("shows all of its work offline", async ({ school }) => {
    const phone = await openOffline(school.addPhone(), version);
    expect(phone.getStudent().pages.map(({ pageNo }) => pageNo)).toEqual([1, 2, 3, 4, 5, 6, 7]);
    expect(phone.getStudent(OTHER_STUDENT).progress.status).toBe("absent");
    expect(phone.state.pendingShots).toMatchObject([{ warning: { kind: "needs_page_no" } }]);
    expect(phone.state.queue).toMatchObject({ unsentPageCount: 9, unsentChangeCount: 3 });
  });

  test("keeps its settings", async ({ school }) => {
    const phone = await openOffline(school.addPhone(), version);
    expect(phone.state.settings.isHandsFree).toBe(true);
    expect(phone.client.store.getState().deviceSettings.appearance).toBe("dark");
  });

  test("delivers every page and mark", async ({ school }) => {
    const phone = await openOffline(school.addPhone(), version);
    const [{ id }] = phone.state.pendingShots;
    await phone.account.shots.answerShot(id, { kind: "set_page_no", pageNo: 8 });
    await phone.setOnline(true);
    await phone.advanceTime(MINUTE_MS);

    expect(school.listActivePages()).toEqual([
      "1: done",
      "2: failed",
      "3: refused",
      "4: uploading",
      "5: retake",
      "6: checked",
      "7: unrendered",
      "8: pending",
    ]);
    expect(school.listStoredLabels()).toEqual(expect.arrayContaining(["superseded", "set aside"]));
    expect(school.getStudent().pages[5].isChecked).toBe(true);
    expect(school.getStudent(OTHER_STUDENT).status).toBe("absent");
  });

  test("delivers the page of a signed-out owner once they sign in", async ({ school }) => {
    const phone = await openOffline(school.addPhone(), version);
    await phone.setOnline(true);
    await phone.signIn(DEMO_USERS.secondTeacher.email);
    expect(phone.jobs).toMatchObject([{ studentName: "Anton Weber", state: "done" }]);
  });
});
