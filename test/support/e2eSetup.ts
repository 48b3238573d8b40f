import type { TestProject } from "vitest/node";

import { findChromium } from "@/dev/harness/chromium";
import { serveWebApp } from "@/dev/harness/webApp";

declare module "vitest" {
  interface ProvidedContext {
    appUrl: string;
  }
}

/** Builds the web app once for all end-to-end tests. */
export async function setup(project: TestProject) {
  // Fails before the slow build if Chromium is missing.
  findChromium();
  const webApp = await serveWebApp();
  project.provide("appUrl", webApp.url);
  return webApp.stop;
}
