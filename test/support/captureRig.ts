import { setImmediate } from "node:timers/promises";

import { onTestFinished } from "vitest";

import { createCaptureEngine } from "@/capture/captureEngine";
import { SheetHistory } from "@/capture/sheetHistory";
import type { Feedback } from "@/capture/shotTypes";
import { DEMO_SESSIONS } from "@/dev/demo/demoSchool";
import { nodeCrypto } from "@/dev/standins/phone/nodeCrypto";
import { SimulatedPhone } from "@/dev/standins/phone/simulatedPhone";
import { createStandInApi } from "@/dev/standins/standInApi";
import { createStandInSignInBrowser } from "@/dev/standins/standInSignInBrowser";
import type { ShotIntent } from "@/rules/verdictTypes";
import type { PageReader, Photo } from "@/vision/types";

import { type CameraView, FakeCamera, type Platform } from "./fakeCamera";
import { EMPTY_DESK, scriptedPageReader } from "./scriptedViews";

interface RigOptions {
  platform?: Platform;
  isHandsFree?: boolean;
  pageCount?: number;
  pageReader?: PageReader;
  initialView?: CameraView;
}

/** Counts running operations, so that simulated time can stand still while they use real time. */
function trackPageReader(pageReader: PageReader) {
  const operations = new Set<Promise<unknown>>();
  const openPhotos = new Set<Photo>();

  function trackOperation<Result>(operation: Promise<Result>): Promise<Result> {
    operations.add(operation);
    return operation.finally(() => operations.delete(operation));
  }

  async function openPhoto(bytes: Uint8Array): Promise<Photo> {
    const photo = await trackOperation(pageReader.openPhoto(bytes));
    openPhotos.add(photo);
    return {
      ...photo,
      readPreview: () => trackOperation(photo.readPreview()),
      readPage: () => trackOperation(photo.readPage()),
      readOverview: (geometry) => trackOperation(photo.readOverview(geometry)),
      renderPage: (geometry) => trackOperation(photo.renderPage(geometry)),
      dispose() {
        openPhotos.delete(photo);
        photo.dispose();
      },
    };
  }
  return { pageReader: { ...pageReader, openPhoto }, operations, openPhotos };
}

/** The capture engine on the real offline client, for a class of "ann", "ben" and "cai". */
export async function startCaptureRig(options: RigOptions = {}) {
  const {
    platform = "ios",
    isHandsFree = true,
    pageCount = 12,
    initialView = EMPTY_DESK,
  } = options;
  const { pageReader, operations, openPhotos } = trackPageReader(
    options.pageReader ?? scriptedPageReader,
  );
  const phone = new SimulatedPhone();
  const { clock } = phone;
  onTestFinished(() => phone.dispose());

  async function advanceTime(durationMs: number): Promise<void> {
    const endTime = clock.getMonotonicTime() + durationMs;
    do {
      do {
        await Promise.allSettled(operations);
        await setImmediate();
      } while (operations.size > 0);
    } while (clock.fireNextTimer(endTime));
  }

  const [demoSession] = DEMO_SESSIONS;
  const students = ["ann", "ben", "cai"].map((id, index) => ({
    ...demoSession.students[index],
    id,
  }));
  const sessions = [{ ...demoSession, students, exam: { ...demoSession.exam, pageCount } }];
  const client = phone.launchApp({
    api: createStandInApi({ files: phone.files, crypto: nodeCrypto, sessions }),
    signInBrowser: createStandInSignInBrowser(),
    wrapPorts: (ports) => ({ ...ports, pageReader }),
  });
  await client.start();
  await Promise.all([client.signIn(), advanceTime(1000)]);
  const { auth } = client.store.getState();
  if (auth.status !== "signed_in") throw new Error(`Expected signed_in, got ${auth.status}`);
  const { account } = auth;
  await account.updateSettings({ isHandsFree });

  const camera = new FakeCamera(platform, clock, initialView);
  const history = new SheetHistory();
  const feedback: Feedback[] = [];

  function startEngine(studentId: string, intent: ShotIntent = { kind: "page" }) {
    const playFeedback = (pattern: Feedback) => feedback.push(pattern);
    const engine = createCaptureEngine({
      account,
      sessionId: demoSession.id,
      studentId,
      intent,
      history,
      pageReader,
      clock,
      playFeedback,
    });
    engine.loop.setSource(camera);
    return engine;
  }

  const rig = {
    ...startEngine("ann"),
    phone,
    account,
    camera,
    feedback,
    openPhotos,
    advanceTime,

    async showView(view: CameraView, durationMs = 1400) {
      camera.view = view;
      await advanceTime(durationMs);
    },
    async pressShutter(view: CameraView) {
      await rig.showView(view, 200);
      rig.loop.pressShutter();
      await advanceTime(1500);
    },
    reopenCamera(studentId: string, intent?: ShotIntent) {
      rig.loop.setSource(null);
      Object.assign(rig, startEngine(studentId, intent));
    },

    listPages: () => account.store.getState().sessions![0].students.flatMap(({ pages }) => pages),
    /** Returns entries such as "ann 4". */
    listSlots: () => rig.listPages().map(({ studentId, pageNo }) => `${studentId} ${pageNo}`),
    listPendingShots: () => account.store.getState().pendingShots,
    getHint: () => rig.viewfinder.store.getState().hint,
  };
  camera.startScanner((code) => rig.loop.reportCode(code));
  return rig;
}
