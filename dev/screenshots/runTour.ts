import type { BrowserContextOptions, Page } from "playwright-core";

import { startServerForApp } from "@/dev/harness/appServer";
import { openPhone } from "@/dev/harness/phone";

import { tourCamera } from "./tours/camera";
import { tourClass } from "./tours/class";
import { tourEdgeCases } from "./tours/edgeCases";
import { tourFirstRun } from "./tours/firstRun";
import { tourUploads } from "./tours/uploads";

/** Twice Playwright's default, because a busy machine can take that long to process a photo. */
const STEP_TIMEOUT_MS = 60_000;

const TOURS = {
  "first-run": tourFirstRun,
  class: tourClass,
  uploads: tourUploads,
  camera: tourCamera,
  "edge-cases": tourEdgeCases,
};

export type TourName = keyof typeof TOURS;
export const TOUR_NAMES = Object.keys(TOURS) as TourName[];

interface TourOptions {
  appUrl: string;
  contextOptions?: BrowserContextOptions;
  onState(page: Page, stateName: string): Promise<void>;
}

/** Runs a tour against a server and a phone of its own. */
export async function runTour(
  name: TourName,
  { appUrl, contextOptions, onState }: TourOptions,
): Promise<void> {
  const server = await startServerForApp(appUrl);
  try {
    const phone = await openPhone({
      appUrl,
      serverUrl: server.url,
      contextOptions: { reducedMotion: "reduce", ...contextOptions },
    });
    phone.page.setDefaultTimeout(STEP_TIMEOUT_MS);
    const recordState = async (stateName: string, expectedText: string | RegExp) => {
      await phone.page.getByText(expectedText).filter({ visible: true }).first().waitFor();
      await onState(phone.page, stateName);
    };
    try {
      await TOURS[name]({ phone, server, recordState });
    } catch (error) {
      await phone.page.screenshot({ path: `out/failures/${name}-tour.png` });
      throw error;
    } finally {
      await phone.close();
    }
    if (phone.pageErrors.length > 0)
      throw new AggregateError(phone.pageErrors, `Uncaught errors in tour "${name}"`);
  } finally {
    await server.stop();
  }
}
