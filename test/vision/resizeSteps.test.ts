import { expect, test } from "vitest";

import { listResizeSteps } from "@/device/resizeSteps";

test.each([
  [900, [800]],
  [3264, [1600, 800]],
  [8192, [3200, 1600, 800]],
])("shrinks %i px to 800 px in steps of about a half", (width, expectedWidths) => {
  const steps = listResizeSteps({ width, height: 0.75 * width }, { width: 800, height: 600 });
  expect(steps.map((step) => step.width)).toEqual(expectedWidths);
});
