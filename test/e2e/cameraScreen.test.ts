import type { Page } from "playwright-core";
import { expect } from "vitest";

import { getButton, openStudent } from "@/dev/harness/teacherActions";
import { renderScene } from "@/dev/scenes/scene";
import { renderSheet } from "@/dev/scenes/sheet";
import { pressButtons } from "@/dev/screenshots/tour";
import { type Classroom, classTest as test } from "@/test/screens/classTest";

/** Opens the first student, with `pageNo`, or a sheet without a number, before the camera. */
async function prepareSheet(classroom: Classroom, pageNo: number | null) {
  const marker = pageNo === null ? null : `${classroom.session.paperCode}|${pageNo}|3`;
  const { jpeg } = await renderScene({ seed: 7, page: renderSheet({ seed: 1, marker }) });
  await classroom.phone.showPhoto(jpeg);
  await classroom.openClassList();
  await openStudent(classroom.page, 1);
}

async function setVisibility(page: Page, visibilityState: DocumentVisibilityState) {
  await page.evaluate((value) => {
    Object.defineProperty(document, "visibilityState", { value, configurable: true });
    document.dispatchEvent(new Event("visibilitychange"));
  }, visibilityState);
}

test("a shot that waits for its number survives a restart", async ({ classroom }) => {
  const { page } = classroom;
  await prepareSheet(classroom, null);
  await pressButtons(page, "Capture", "Take photo");
  await page.getByText("Which page is this?").waitFor();

  await page.reload();
  await pressButtons(page, /^1 photo needs an answer/, "Enter page number", "Page 2");

  await expect
    .poll(() => classroom.listServerPages(1))
    .toMatchObject([{ pageNo: 2, flags: ["manual_page"] }]);
});

test("a permission granted in the system settings is noticed on return", async ({ classroom }) => {
  const { page } = classroom;
  await prepareSheet(classroom, 1);
  await page.context().clearPermissions();
  await page.context().grantPermissions([]);
  await pressButtons(page, "Capture");
  await getButton(page, "Open settings").waitFor();

  await setVisibility(page, "hidden");
  await page.context().grantPermissions(["camera"]);
  await setVisibility(page, "visible");
  await pressButtons(page, "Take photo");

  await expect.poll(() => classroom.listServerPages(1)).toHaveLength(1);
});

test("the camera closes in the background and works again afterwards", async ({ classroom }) => {
  const { page } = classroom;
  await prepareSheet(classroom, 1);
  await pressButtons(page, "Capture");
  await page.getByText("Page 1 · ready").waitFor();

  await setVisibility(page, "hidden");
  await page.locator("video").waitFor({ state: "detached" });
  await setVisibility(page, "visible");
  await pressButtons(page, "Take photo");

  await expect.poll(() => classroom.listServerPages(1)).toHaveLength(1);
});

test("a full phone is reported, and the shot can be taken again", async ({ classroom }) => {
  const { page } = classroom;
  const setFreeBytes = (byteCount: number) =>
    page.evaluate((freeBytes) => {
      window.sheafPorts.offline.files.getFreeBytes = async () => freeBytes;
    }, byteCount);
  await prepareSheet(classroom, 1);

  await setFreeBytes(0);
  await pressButtons(page, "Capture", "Take photo");
  await page.getByText("This phone is full").waitFor();
  await setFreeBytes(8e9);
  await pressButtons(page, "Try again", "Take photo");

  await expect.poll(() => classroom.listServerPages(1)).toHaveLength(1);
});

test("a booklet is given to another student, to whom Back then leads", async ({ classroom }) => {
  const { page } = classroom;
  await prepareSheet(classroom, 1);
  await pressButtons(page, "Capture", "Take photo", "Capture", "More", /^Give this booklet/);
  await page.getByRole("dialog").getByTestId("student-row-3").click();
  await pressButtons(page, "Give booklet");

  await expect.poll(() => classroom.listServerPages(3)).toHaveLength(1);
  await pressButtons(page, "Back");
  await page.getByTestId("student-capture-screen").getByText("Daniel Kovač").waitFor();
});
