import { readFile } from "node:fs/promises";
import path from "node:path";

import type { Page } from "playwright-core";
import sharp from "sharp";
import { expect } from "vitest";

import { capturePhoto, getButton } from "@/dev/harness/teacherActions";
import { renderSamplePhoto } from "@/dev/start/samplePhoto";

import { computeSha256 } from "../support/apiClient";
import { capturePages, listCaptures, openFirstStudent } from "../support/demoClass";
import { e2eTest } from "../support/e2eTest";
import { measureLineAngle } from "../support/lineAngle";

e2eTest(
  "check 3: MTH7B2|4|12 fills cell 4 and shows In progress with 1/12",
  async ({ phone, server }) => {
    await openFirstStudent(phone, server);

    await capturePhoto(phone, await renderSamplePhoto("plain", 4));

    await getButton(phone.page, "Page 4, captured").locator("img").first().waitFor();
    await getButton(phone.page, "Back").click();
    const rowText = await phone.page.getByTestId("student-row-1").innerText();
    expect(rowText).toContain("In progress");
    expect(rowText).toContain("1/12");
  },
);

/** Presses the shutter, and returns the milliseconds until `text` is in the page. */
async function measureShutterDelay(page: Page, text: string): Promise<number> {
  const timing = await page.evaluateHandle((expectedText) => {
    let pressedAt = NaN;
    addEventListener("pointerup", (event) => (pressedAt = event.timeStamp), {
      once: true,
      capture: true,
    });
    const delay = new Promise<number>((resolve) => {
      new MutationObserver(() => {
        if (document.body.textContent.includes(expectedText))
          resolve(performance.now() - pressedAt);
      }).observe(document.body, { subtree: true, childList: true });
    });
    return { delay };
  }, text);
  await getButton(page, "Take photo").click();
  return timing.evaluate(({ delay }) => delay);
}

// Retried because other test files compete for the CPU while the delay is measured.
e2eTest(
  "check 4: ENG7A1|2|8 raises the wrong-paper banner within 1 s",
  { retry: 3 },
  async ({ phone, server }) => {
    const { page } = phone;
    await openFirstStudent(phone, server);
    await capturePages(phone, [4]);
    await phone.showPhoto(await renderSamplePhoto("wrong-paper", 2));
    await expect.poll(() => listCaptures(server)).toHaveLength(1);
    await getButton(page, "Capture").click();
    await page.waitForFunction(() => document.querySelector("video")?.currentTime > 1);

    const delayMs = await measureShutterDelay(page, "Keep anyway");

    const banner = page.getByRole("alert").filter({ hasText: "It says ENG7A1" });
    expect(await banner.innerText()).toContain("This sheet looks like a different exam paper");
    expect(delayMs).toBeLessThan(1000);
  },
);

e2eTest(
  "check 5: Replace leaves one active page 4 and supersedes the old capture",
  async ({ phone, server }) => {
    await openFirstStudent(phone, server);
    await capturePages(phone, [4]);

    await capturePhoto(phone, await renderSamplePhoto("angled", 4));
    await getButton(phone.page, "Replace").click();

    // With two active captures, the cell would be labelled as flagged.
    await getButton(phone.page, "Page 4, captured").waitFor();
    await expect.poll(() => listCaptures(server)).toHaveLength(2);
    const [oldCapture, newCapture] = await listCaptures(server);
    expect(newCapture).toMatchObject({ pageNo: 4, flags: [], supersedes: [oldCapture.id] });
  },
);

e2eTest(
  "check 9: a 30° shot is stored as a rectangular page, level within 2°",
  async ({ phone, server }) => {
    const photo = await renderSamplePhoto("angled", 4);
    expect(
      Math.abs(
        await measureLineAngle(
          await sharp(photo).extract({ left: 450, top: 600, width: 600, height: 800 }).toBuffer(),
          0,
          1,
        ),
      ),
    ).toBeGreaterThan(2);
    await openFirstStudent(phone, server);

    await capturePhoto(phone, photo);

    await expect.poll(() => listCaptures(server)).toHaveLength(1);
    const [capture] = await listCaptures(server);
    const jpeg = await readFile(path.join(server.mediaDirectory, capture.storageKey));
    expect(computeSha256(jpeg)).toBe(capture.sha256);
    expect(await sharp(jpeg).metadata()).toMatchObject({
      format: "jpeg",
      width: 1414,
      height: 2000,
    });
    for (const top of [0.05, 0.35, 0.65]) {
      expect(Math.abs(await measureLineAngle(jpeg, top, top + 0.3))).toBeLessThanOrEqual(2);
    }
  },
);

e2eTest(
  "check 11: with the camera denied, Capture shows the explanation and the settings button",
  async ({ phone, server }) => {
    const { page } = phone;
    await page.context().clearPermissions();
    await page.context().grantPermissions([]);
    await openFirstStudent(phone, server);

    await getButton(page, "Capture").click();

    await page.getByText("Sheaf needs the camera").waitFor();
    expect(await getButton(page, "Open settings").isVisible()).toBe(true);
  },
);
