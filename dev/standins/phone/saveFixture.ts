import { copyFileSync, mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";
import { setImmediate as flushMicrotasks } from "node:timers/promises";

import { DEMO_USERS } from "@/dev/demo/demoSchool";
import { createStandInApi } from "@/dev/standins/standInApi";
import { createStandInSignInBrowser } from "@/dev/standins/standInSignInBrowser";
import { MIGRATIONS } from "@/offline/storage/migrations";

import { createLabelledShot, type LabelledShotOptions } from "./labelledShot";
import { nodeCrypto } from "./nodeCrypto";
import { SimulatedPhone } from "./simulatedPhone";

// npm run fixture:phone
// Saves a phone with unsent work of every kind, at the current database version.

const OUTPUT_DIRECTORY = path.join("test", "fixtures", "phone", `v${MIGRATIONS.length}`);

const phone = new SimulatedPhone();
const api = createStandInApi({ files: phone.files, crypto: nodeCrypto });
const signInBrowser = createStandInSignInBrowser();
const client = phone.launchApp({ api, signInBrowser });

async function finishBackgroundWork(): Promise<void> {
  const endTime = phone.clock.getMonotonicTime() + 100;
  do await flushMicrotasks();
  while (phone.clock.fireNextTimer(endTime));
}

/** Returns the account, and a function that photographs the first student of its first session. */
async function signIn(email: string) {
  await client.start();
  await client.signOut();
  signInBrowser.setEmail(email);
  phone.setOnline(true);
  await client.signIn();
  await finishBackgroundWork();

  const { auth } = client.store.getState();
  if (auth.status !== "signed_in") throw new Error(`Cannot sign in as ${email}`);
  const { account } = auth;
  const [session] = account.store.getState().sessions ?? [];

  async function saveShot(pageNo: number, label: string, facts: Partial<LabelledShotOptions> = {}) {
    const options = { studentId: session.students[0].id, pageNo, label, ...facts };
    const { shotId } = await account.shots.saveShot(createLabelledShot(session, options));
    return { id: shotId, sessionId: session.id };
  }
  const capturePage: typeof saveShot = (...args) => saveShot(...args).finally(finishBackgroundWork);
  return { account, session, saveShot, capturePage };
}

async function createUnsentWork(): Promise<void> {
  const secondTeacher = await signIn(DEMO_USERS.secondTeacher.email);
  phone.setOnline(false);
  await secondTeacher.capturePage(1, "signed-out owner");

  const { account, session, saveShot, capturePage } = await signIn(DEMO_USERS.teacher.email);
  await account.updateSettings({ isHandsFree: true });
  await client.updateDeviceSettings({ appearance: "dark" });
  await capturePage(1, "done");
  api.setUploadBehavior({ outcome: "fail" });
  await capturePage(2, "failed");
  api.setUploadBehavior({ outcome: "refuse" });
  await capturePage(3, "refused");
  api.uploadPage = () => new Promise(() => {});
  await capturePage(4, "uploading");

  phone.setOnline(false);
  const { id: pageId } = await capturePage(5, "superseded");
  await capturePage(5, "retake", { intent: { kind: "retake", pageId } });
  await account.corrections.markPageChecked(await capturePage(6, "checked"));
  await account.corrections.setPageAside(await capturePage(7, "set aside"));
  const absentStudent = { sessionId: session.id, studentId: session.students[1].id };
  await account.corrections.setAbsence(absentStudent, true);

  const pending = await saveShot(8, "pending", { marker: null, qualityFlags: ["blurred"] });
  await account.shots.answerShot(pending.id, { kind: "keep_quality" });
  await saveShot(7, "unrendered");
}

async function saveFixture(): Promise<void> {
  await createUnsentWork();
  phone.killApp();

  const files = [...phone.files.contents].map(([filePath, bytes]) => [
    filePath,
    Buffer.from(bytes).toString("base64"),
  ]);
  const stores = {
    secrets: Object.fromEntries(phone.secrets.contents),
    files: Object.fromEntries(files),
  };
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  copyFileSync(phone.databasePath, path.join(OUTPUT_DIRECTORY, "sheaf.db"));
  writeFileSync(path.join(OUTPUT_DIRECTORY, "stores.json"), `${JSON.stringify(stores, null, 2)}\n`);
  phone.dispose();
  console.log(`Saved ${OUTPUT_DIRECTORY}`);
}

void saveFixture();
