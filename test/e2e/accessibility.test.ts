import axe from "axe-core";
import type { Page } from "playwright-core";
import { expect, inject, test } from "vitest";

import { runTour, TOUR_NAMES } from "@/dev/screenshots/runTour";

const MIN_TARGET_SIZE = 48;
const CONTROL_SELECTOR = "[role=button], [role=tab], [role=radio], [role=switch], input";

async function findAxeViolations(page: Page): Promise<string[]> {
  if (!(await page.evaluate(() => "axe" in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>(
    'axe.run({ resultTypes: ["violations"] })',
  );
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .map(({ id, nodes: [node] }) => `${id}: ${node.failureSummary} ${node.html}`);
}

function findSmallTargets(page: Page): Promise<string[]> {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls
          .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
          .map(
            (control) => `target under ${minSize} px: ${control.ariaLabel ?? control.innerText}`,
          ),
      MIN_TARGET_SIZE,
    );
}

// The contrast of the dark scheme is covered by the palette's unit test.
test.each(TOUR_NAMES)("every state of the %s tour is accessible", async (tourName) => {
  const problems: string[] = [];
  await runTour(tourName, {
    appUrl: inject("appUrl"),
    async onState(page, stateName) {
      const stateProblems = [...(await findAxeViolations(page)), ...(await findSmallTargets(page))];
      problems.push(...stateProblems.map((problem) => `${stateName}: ${problem}`));
    },
  });
  expect(problems).toEqual([]);
});
