import { expect, it } from "vitest";

import { createFooterCase } from "@/dev/bench/footer/cases";
import { createNodePageReader } from "@/dev/node/pageReader";
import { renderScene } from "@/dev/scenes/scene";

it.each([
  { seed: 57, line: "Page 55 of 64" },
  { seed: 137, line: "Continued on page 7" },
])("does not take the end of a faint $line for the page number", async ({ seed }) => {
  const { scene, pageNo } = createFooterCase(seed);
  const reader = await createNodePageReader();
  const photo = await reader.openPhoto((await renderScene(scene)).jpeg);

  const { footer } = await photo.readPage().finally(() => photo.dispose());

  expect([null, pageNo]).toContain(footer?.pageNo ?? null);
});
