import { createStore, type StoreApi } from "zustand/vanilla";

import { DEMO_USERS } from "@/dev/demo/demoSchool";
import {
  createStandInApi,
  type StandInApiOptions,
  type UploadBehavior,
} from "@/dev/standins/standInApi";
import { createStandInSignInBrowser } from "@/dev/standins/standInSignInBrowser";
import type { OfflinePorts } from "@/offline/ports";

export type StandInControls = StoreApi<UploadBehavior & { email: string }>;

export function createStandInControls(): StandInControls {
  return createStore<UploadBehavior & { email: string }>(() => ({
    email: DEMO_USERS.teacher.email,
    outcome: "accept",
    delayMs: 0,
  }));
}

/** The stand-in API and sign-in page, kept in step with the tray's `controls`. */
export function createStandInBackend(
  options: StandInApiOptions,
  controls = createStandInControls(),
): Pick<OfflinePorts, "api" | "signInBrowser"> {
  const api = createStandInApi(options);
  const signInBrowser = createStandInSignInBrowser();

  function applyControls(): void {
    const { email, ...uploadBehavior } = controls.getState();
    signInBrowser.setEmail(email);
    api.setUploadBehavior(uploadBehavior);
  }
  applyControls();
  controls.subscribe(applyControls);

  return { api, signInBrowser };
}
