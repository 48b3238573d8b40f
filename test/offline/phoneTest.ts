import { setImmediate as flushMicrotasks } from "node:timers/promises";

import Sqlite from "better-sqlite3";
import { test as baseTest, vi } from "vitest";

import { DEMO_SESSIONS, DEMO_USERS } from "@/dev/demo/demoSchool";
import { readImageLabel } from "@/dev/standins/phone/labelledImages";
import { createLabelledShot, type LabelledShotOptions } from "@/dev/standins/phone/labelledShot";
import { nodeCrypto } from "@/dev/standins/phone/nodeCrypto";
import { type LaunchOptions, SimulatedPhone } from "@/dev/standins/phone/simulatedPhone";
import { createStandInApi } from "@/dev/standins/standInApi";
import { createStandInSignInBrowser } from "@/dev/standins/standInSignInBrowser";
import { ApiError, type SheafApi } from "@/offline/api";

export { flushMicrotasks };

export const SESSION = DEMO_SESSIONS[0];
export const [STUDENT, OTHER_STUDENT] = SESSION.students.map(({ id }) => ({
  sessionId: SESSION.id,
  studentId: id,
}));
export const NETWORK_ERROR = new ApiError("network", "Network Error");
export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

type ShotOptions = Partial<LabelledShotOptions>;

/** The shipped client on a simulated phone. Its `api` is the phone's own, so a test can spy on it. */
export class TestPhone {
  readonly hardware = new SimulatedPhone();
  readonly signInBrowser = createStandInSignInBrowser();
  readonly api: SheafApi;
  readonly uploadPage;
  client;

  constructor(private readonly serverApi: SheafApi) {
    this.uploadPage = vi.fn(serverApi.uploadPage);
    this.api = { ...serverApi, uploadPage: this.uploadPage };
    this.client = this.hardware.launchApp(this);
  }

  get auth() {
    return this.client.store.getState().auth;
  }

  get account() {
    if (this.auth.status !== "signed_in") throw new Error(`Auth status is ${this.auth.status}`);
    return this.auth.account;
  }

  get state() {
    return this.account.store.getState();
  }

  get session() {
    return this.state.sessions!.find(({ id }) => id === SESSION.id)!;
  }

  get jobs() {
    return this.state.queue.jobs;
  }

  getStudent({ studentId } = STUDENT) {
    return this.session.students.find(({ id }) => id === studentId)!;
  }

  listFiles() {
    return [...this.hardware.files.contents.keys()];
  }

  selectRows(sql: string) {
    const connection = new Sqlite(this.hardware.databasePath);
    const rows = connection.prepare(sql).all();
    connection.close();
    return rows;
  }

  /** Kills the app, and launches it without calling `start`. */
  launchApp(options: Partial<LaunchOptions> = {}) {
    const { api, signInBrowser } = this;
    this.client = this.hardware.launchApp({ api, signInBrowser, ...options });
  }

  async restartApp(options: Partial<LaunchOptions> = {}) {
    this.launchApp(options);
    await this.client.start();
    await this.advanceTime(1000);
  }

  async signIn(email = DEMO_USERS.teacher.email) {
    await this.client.start();
    await this.client.signOut();
    this.signInBrowser.setEmail(email);
    await this.client.signIn();
    await this.advanceTime(100);
  }

  async setOnline(isOnline: boolean) {
    this.hardware.setOnline(isOnline);
    await flushMicrotasks();
  }

  async advanceTime(durationMs: number) {
    const endTime = this.hardware.clock.getMonotonicTime() + durationMs;
    do await flushMicrotasks();
    while (this.hardware.clock.fireNextTimer(endTime));
  }

  shiftWallClock(offsetMs: number) {
    this.hardware.clock.setWallTime(this.hardware.clock.getWallTime() + offsetMs);
  }

  createShot(pageNo: number, options: ShotOptions = {}) {
    const defaults = { label: `page ${pageNo}`, studentId: STUDENT.studentId, pageNo };
    return createLabelledShot(this.session, { ...defaults, ...options });
  }

  /** Does not wait for rendering. */
  async saveShot(pageNo: number, options: ShotOptions = {}) {
    const { shotId, verdict } = await this.account.shots.saveShot(this.createShot(pageNo, options));
    return { id: shotId, sessionId: SESSION.id, verdict };
  }

  /** Saves a shot, and waits for its rendering and for any upload that can run. */
  async capturePage(pageNo: number, options: ShotOptions = {}) {
    const page = await this.saveShot(pageNo, options);
    await this.advanceTime(50);
    return page;
  }

  /** Makes uploads wait. Each entry of the returned list lets one of them continue, or fail. */
  holdUploads() {
    const heldUploads: ((error?: Error) => Promise<void>)[] = [];
    this.uploadPage.mockImplementation(async (context, request) => {
      await new Promise((resolve, reject) => {
        heldUploads.push(async (error) => {
          (error ? reject : resolve)(error);
          await flushMicrotasks();
        });
      });
      // A request that is under way reaches the server even if it is aborted.
      return this.serverApi.uploadPage({ token: context.token }, request);
    });
    return heldUploads;
  }
}

/** A stand-in server and the phones that use it. */
class TestSchool {
  readonly phones: TestPhone[] = [];
  readonly api = createStandInApi({
    crypto: nodeCrypto,
    files: {
      readFile: (path) =>
        this.phones
          .find((phone) => phone.listFiles().includes(path))!
          .hardware.files.readFile(path),
    },
  });
  readonly session = this.api.sessions.get(SESSION.id)!;

  addPhone() {
    const phone = new TestPhone(this.api);
    this.phones.push(phone);
    return phone;
  }

  /** The labels of every image on the server, in order of arrival. */
  listStoredLabels() {
    return [...this.session.captures.values()].map(({ bytes }) => readImageLabel(bytes));
  }

  /** The student's active pages on the server, as "pageNo: label". */
  listActivePages({ studentId } = STUDENT) {
    return this.session
      .listPages(studentId)
      .filter(({ isActive }) => isActive)
      .map(
        ({ id, pageNo }) => `${pageNo}: ${readImageLabel(this.session.captures.get(id)!.bytes)}`,
      );
  }

  getStudent({ studentId } = STUDENT) {
    return this.session.buildRemoteSession().students.find(({ id }) => id === studentId)!;
  }
}

async function provideSignedInPhone({ school }, provide) {
  const phone = school.addPhone();
  await phone.signIn();
  await provide(phone);
}

export const test = baseTest.extend<{
  school: TestSchool;
  phone: TestPhone;
  otherPhone: TestPhone;
}>({
  async school({ onTestFinished }, provide) {
    const school = new TestSchool();
    onTestFinished(() => school.phones.forEach((phone) => phone.hardware.dispose()));
    await provide(school);
  },
  phone: provideSignedInPhone,
  otherPhone: provideSignedInPhone,
});
