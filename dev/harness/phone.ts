import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import {
  type BrowserContext,
  type BrowserContextOptions,
  chromium,
  type Page,
} from "playwright-core";

import { getLaunchOptions } from "./chromium";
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
  const directory = await mkdtemp(path.join(tmpdir(), "sheaf-phone-"));
  let context: BrowserContext | undefined;

  async function close(): Promise<void> {
    await context?.close();
    await rm(directory, { recursive: true, force: true, maxRetries: 3 });
  }

  try {
    const videoDevice = await createFakeVideoDevice(path.join(directory, "camera.y4m"));
    // A profile keeps files and SQLite on disk, as a phone does. Incognito keeps them in memory.
    context = await chromium.launchPersistentContext(path.join(directory, "profile"), {
      ...getLaunchOptions([...videoDevice.chromiumArgs, ...(options.chromiumArgs ?? [])]),
      viewport: { width: 390, height: 844 },
      permissions: ["camera"],
      ...options.contextOptions,
    });
    await options.prepareContext?.(context);

    const [page] = context.pages();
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
