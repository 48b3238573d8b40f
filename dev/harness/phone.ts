import type { BrowserContext, BrowserContextOptions, Page } from "playwright-core";

import { launchChromium } from "./chromium";
import { createFakeVideoDevice } from "./fakeVideoDevice";

export interface PhoneOptions {
  appUrl: string;
  /** Null selects the stand-in API. */
  serverUrl: string | null;
  contextOptions?: BrowserContextOptions;
  chromiumArgs?: string[];
  /** Runs before the app loads, for example to add an init script. */
  prepareContext?(context: BrowserContext): Promise<unknown>;
}

export interface Phone {
  page: Page;
  /** Uncaught exceptions in the app. */
  pageErrors: Error[];
  /** Sets what the camera sees the next time it opens. */
  showPhoto(photo: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/** Opens a fresh install of the app in a Chromium of its own, at phone size. */
export async function openPhone(options: PhoneOptions): Promise<Phone> {
  const videoDevice = await createFakeVideoDevice();
  const browser = await launchChromium([
    ...videoDevice.chromiumArgs,
    ...(options.chromiumArgs ?? []),
  ]);

  async function close(): Promise<void> {
    await browser.close();
    await videoDevice.dispose();
  }

  try {
    const context = await browser.newContext({
      viewport: { width: 390, height: 844 },
      permissions: ["camera"],
      ...options.contextOptions,
    });
    await options.prepareContext?.(context);

    const page = await context.newPage();
    const pageErrors: Error[] = [];
    page.on("pageerror", (error) => pageErrors.push(error));
    const query = new URLSearchParams({ view: "app", server: options.serverUrl ?? "" });
    await page.goto(`${options.appUrl}/?${query}`);

    return { page, pageErrors, showPhoto: videoDevice.showPhoto, close };
  } catch (error) {
    await close();
    throw error;
  }
}
