import type { Page } from "playwright-core";

import type { Phone } from "@/dev/harness/phone";
import { getButton } from "@/dev/harness/teacherActions";
import type { TestServer } from "@/dev/services/testServer";
import type { AccountState } from "@/offline/views";

export interface TourContext {
  /** A fresh install, on the Sign-in screen. */
  phone: Phone;
  /** Empty: each tour seeds what it needs. */
  server: TestServer;
  /** Waits until `expectedText` is visible, then hands the state to the tour's observer. */
  recordState(stateName: string, expectedText: string | RegExp): Promise<void>;
}

/** Walks the app through a series of states, for the screenshots and the accessibility test. */
export type Tour = (context: TourContext) => Promise<void>;

export async function pressButtons(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await getButton(page, name).click();
}

/** Forces a state that no sequence of taps reaches, such as a full disk. */
export function overrideAccountState(
  page: Page,
  overrides: Partial<Record<keyof AccountState, unknown>>,
): Promise<void> {
  return page.evaluate((state) => {
    const { auth } = window.sheafPorts.app.client.store.getState();
    if (auth.status !== "signed_in") throw new Error(`Expected signed_in, got ${auth.status}`);
    auth.account.store.setState(state as Partial<AccountState>);
  }, overrides);
}
