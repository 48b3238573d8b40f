import axe from "axe-core";
import type { Page } from "playwright-core";
import { expect, test } from "vitest";

import { runOfficeTour, TOUR_VIEWPORTS } from "@/dev/office/officeTour";

const VARIANTS = [
  { viewport: TOUR_VIEWPORTS.narrow, colorScheme: "dark" },
  { viewport: TOUR_VIEWPORTS.laptop, colorScheme: "light" },
] as const;

async function findProblems(page: Page): Promise<string[]> {
  const { violations } = await page.evaluate<axe.AxeResults>(
    'axe.run({ resultTypes: ["violations"], preload: false })',
  );
  const problems = violations.map(
    ({ id, nodes: [node] }) => `${id}: ${node.failureSummary} ${node.html}`,
  );
  const overflows = await page.evaluate(() => document.documentElement.scrollWidth > innerWidth);
  return overflows ? [...problems, "the page scrolls sideways"] : problems;
}

test(
  "no office page has an axe finding, sideways scrolling, a script error or a CSP violation",
  { timeout: 300_000 },
  async () => {
    const problems: string[] = [];
    await runOfficeTour(
      async (page, stateName) => {
        await page.evaluate(axe.source);
        for (const { viewport, colorScheme } of VARIANTS) {
          await page.setViewportSize(viewport);
          await page.emulateMedia({ colorScheme });
          problems.push(
            ...(await findProblems(page)).map(
              (problem) => `${stateName}, ${colorScheme}: ${problem}`,
            ),
          );
        }
      },
      (page) => {
        page.on("pageerror", (error) => problems.push(error.message));
        page.on("console", (message) => {
          if (message.text().includes("Content Security Policy")) problems.push(message.text());
        });
      },
    );
    expect(problems).toEqual([]);
  },
);
