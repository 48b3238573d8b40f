// Usage: npm run screenshots -- [--tour NAME]... [--variant NAME]... [--update-readme]
// Writes every state in every variant, and their contact sheets, to out/screenshots/.

import { rm } from "node:fs/promises";
import path from "node:path";
import { parseArgs } from "node:util";

import type { Page } from "playwright-core";

import { serveWebApp } from "@/dev/harness/webApp";
import { REPOSITORY_ROOT } from "@/dev/start/expoCli";

import { writeContactSheets } from "./contactSheet";
import { writeReadmeImages } from "./readmeImages";
import { runTour, TOUR_NAMES, type TourName } from "./runTour";
import { applyVariant, DEFAULT_VARIANT, type Variant, VARIANTS } from "./variants";

const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, "out/screenshots");
const SETTLE_DELAY_MS = 500;
const LAYOUT_DELAY_MS = 250;

function selectNames<Name extends string>(
  availableNames: Name[],
  requestedNames: string[] = availableNames,
): Name[] {
  const unknownName = requestedNames.find((name) => !availableNames.includes(name as Name));
  if (unknownName !== undefined)
    throw new RangeError(
      `Unknown name "${unknownName}". Expected one of: ${availableNames.join(", ")}`,
    );
  return availableNames.filter((name) => requestedNames.includes(name));
}

function getImagePath(variant: Variant, stateName: string): string {
  return path.join(OUTPUT_DIRECTORY, variant.name, `${stateName}.png`);
}

async function captureState(page: Page, stateName: string, variants: Variant[]): Promise<void> {
  await page.locator("[aria-busy=true]:visible").first().waitFor({ state: "hidden" });
  await page.waitForTimeout(SETTLE_DELAY_MS);
  for (const variant of variants) {
    await applyVariant(page, variant);
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await page.screenshot({ path: getImagePath(variant, stateName) });
  }
  await applyVariant(page, DEFAULT_VARIANT);
}

/** Resolves to the names of the tour's states, in order. */
async function captureTour(
  tourName: TourName,
  appUrl: string,
  variants: Variant[],
): Promise<string[]> {
  const stateNames: string[] = [];
  await runTour(tourName, {
    appUrl,
    contextOptions: { deviceScaleFactor: 2 },
    async onState(page, stateName) {
      await captureState(page, stateName, variants);
      stateNames.push(stateName);
      console.log(`${tourName}: ${stateName}`);
    },
  });
  return stateNames;
}

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: {
      tour: { type: "string", multiple: true },
      variant: { type: "string", multiple: true },
      "update-readme": { type: "boolean" },
    },
  });
  const tourNames = selectNames(TOUR_NAMES, values.tour);
  const variantNames = selectNames(
    VARIANTS.map(({ name }) => name),
    values.variant,
  );
  const variants = VARIANTS.filter(({ name }) => variantNames.includes(name));

  await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
  const webApp = await serveWebApp();
  // The tours run concurrently, because each spends most of its time waiting for a layout.
  const tours = tourNames.map((tourName) => captureTour(tourName, webApp.url, variants));
  await Promise.allSettled(tours);
  await webApp.stop();
  const stateNames = (await Promise.all(tours)).flat();

  for (const variant of variants) {
    const imagePaths = stateNames.map((stateName) => getImagePath(variant, stateName));
    await writeContactSheets(imagePaths, variant, OUTPUT_DIRECTORY);
  }
  if (values["update-readme"]) await writeReadmeImages(OUTPUT_DIRECTORY);
  console.log(
    `Wrote ${stateNames.length} states × ${variants.length} variants to ${OUTPUT_DIRECTORY}`,
  );
}

void main();
