import path from "node:path";

import { runCommand } from "@/server/commands/runCommand";

import { runOfficeTour, TOUR_VIEWPORTS } from "./officeTour";

const outputDirectory = process.argv[2] ?? "out/office";

runCommand(async () => {
  let stateCount = 0;
  await runOfficeTour(async (page, stateName) => {
    const fileName = `${String(++stateCount).padStart(2, "0")}-${stateName}.png`;
    for (const [viewportName, viewport] of Object.entries(TOUR_VIEWPORTS)) {
      await page.setViewportSize(viewport);
      for (const colorScheme of ["light", "dark"] as const) {
        await page.emulateMedia({ colorScheme });
        await page.screenshot({
          path: path.join(outputDirectory, `${viewportName}-${colorScheme}`, fileName),
          fullPage: true,
        });
      }
    }
  });
  console.log(
    `Saved ${stateCount} pages in two sizes and two colour schemes to ${outputDirectory}`,
  );
});
