import type { Locator } from "playwright-core";
import { expect } from "vitest";

import { getButton, openStudent } from "@/dev/harness/teacherActions";
import { pressButtons } from "@/dev/screenshots/tour";
import { renderSamplePhoto } from "@/dev/start/samplePhoto";
import { type Classroom, classTest as test } from "@/test/screens/classTest";

async function openFirstStudent(classroom: Classroom) {
  await classroom.openClassList();
  await openStudent(classroom.page, 1);
}

async function openFirstPage(classroom: Classroom) {
  await openFirstStudent(classroom);
  await pressButtons(classroom.page, /^Page 1,/);
}

async function dragBy(handle: Locator, deltaX: number, deltaY: number) {
  const { x, y, width, height } = await handle.boundingBox();
  const { mouse } = handle.page();
  await handle.hover();
  await mouse.down();
  await mouse.move(x + width / 2 + deltaX, y + height / 2 + deltaY, { steps: 5 });
  await mouse.up();
}

test("a pinch zooms the page", async ({ classroom }) => {
  const { page } = classroom;
  await classroom.addPages(1, [1]);
  await openFirstPage(classroom);
  const image = page.getByAltText("Page 1 of Aarav Mehta");
  const initialWidth = (await image.boundingBox()).width;

  const devTools = await page.context().newCDPSession(page);
  for (const [index, spread] of [30, 50, 70, 100, 140].entries()) {
    const touchPoints = [-spread, spread].map((offset, id) => ({ id, x: 195 + offset, y: 300 }));
    await devTools.send("Input.dispatchTouchEvent", {
      type: index === 0 ? "touchStart" : "touchMove",
      touchPoints,
    });
  }
  await devTools.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });

  await expect
    .poll(async () => (await image.boundingBox()).width)
    .toBeGreaterThan(1.8 * initialWidth);
});

test("Retake supersedes the uploaded page and keeps it", async ({ classroom }) => {
  const [{ id }] = await classroom.addPages(1, [1]);
  await classroom.showSheet(1);
  await openFirstPage(classroom);
  await pressButtons(classroom.page, "Retake", "Take photo");

  await expect
    .poll(classroom.listServerCaptures)
    .toMatchObject([{ id }, { pageNo: 1, flags: [], supersedes: [id] }]);
});

test("Replace is not offered for an uploaded page", async ({ classroom }) => {
  await classroom.addPages(1, [1]);
  await openFirstPage(classroom);
  await getButton(classroom.page, "Retake").waitFor();

  expect(await getButton(classroom.page, "Replace").count()).toBe(0);
});

test("Replace discards the unsent image, so only the new one is uploaded", async ({
  classroom,
}) => {
  const { page } = classroom;
  await classroom.showSheet(1);
  await openFirstStudent(classroom);
  await page.context().setOffline(true);
  await pressButtons(page, "Capture", "Take photo", "Page 1, captured");
  await page.getByText("Waiting to upload", { exact: true }).waitFor();

  const replaceTime = Date.now();
  await classroom.showSheet(1, 2);
  await pressButtons(page, "Replace", "Take photo", "Page 1, captured");
  await page.getByText("Waiting to upload", { exact: true }).waitFor();
  await page.context().setOffline(false);
  await page.getByText("Safe with your school").waitFor();

  const captures = await classroom.listServerCaptures();
  expect(captures).toHaveLength(1);
  expect(captures[0].capturedAt.getTime()).toBeGreaterThan(replaceTime);
});

test("renumbering refiles the same image", async ({ classroom }) => {
  const [{ sha256 }] = await classroom.addPages(1, [1], ["manual_page"]);
  await openFirstPage(classroom);
  await pressButtons(classroom.page, "Edit page number 1", "Page 3");

  await expect.poll(() => classroom.listServerPages(1)).toMatchObject([{ pageNo: 3, sha256 }]);
});

test("a quarter turn stores a landscape page", async ({ classroom }) => {
  await classroom.addPages(1, [1]);
  await openFirstPage(classroom);
  await pressButtons(classroom.page, "More actions", "Rotate", "Turn right");

  await expect
    .poll(() => classroom.listServerPages(1))
    .toMatchObject([{ width: 2000, height: 1414 }]);
});

test("dragging a corner stores a new image", async ({ classroom }) => {
  const { page } = classroom;
  const [{ sha256 }] = await classroom.addPages(1, [1]);
  await openFirstPage(classroom);
  await pressButtons(page, "More actions", "Adjust corners");
  await dragBy(getButton(page, "Top left corner"), 40, 40);
  await pressButtons(page, "Save");

  await expect
    .poll(() => classroom.listServerPages(1))
    .toMatchObject([{ pageNo: 1, sha256: expect.not.stringMatching(sha256) }]);
});

test("crossed corners cannot be saved", async ({ classroom }) => {
  const { page } = classroom;
  await classroom.addPages(1, [1]);
  await openFirstPage(classroom);
  await pressButtons(page, "More actions", "Adjust corners");
  await dragBy(getButton(page, "Top left corner"), 300, 420);
  await page.getByText("That is not a page outline.").waitFor();

  expect(await getButton(page, "Save").isDisabled()).toBe(true);
});

test("a page moves to another student", async ({ classroom }) => {
  await classroom.addPages(1, [1, 2]);
  await openFirstPage(classroom);
  await pressButtons(classroom.page, "More actions", "Move to another student", /Bella Okafor/);

  await expect.poll(() => classroom.listServerPages(2)).toMatchObject([{ pageNo: 1 }]);
  expect(await classroom.listServerPages(1)).toMatchObject([{ pageNo: 2 }]);
});

test("two booklets are swapped", async ({ classroom }) => {
  await classroom.addPages(1, [1, 2]);
  await classroom.addPages(2, [2]);
  await openFirstStudent(classroom);
  await pressButtons(
    classroom.page,
    "More actions",
    /^Move booklet/,
    /Bella Okafor/,
    "Swap booklets",
  );

  await expect
    .poll(() => Promise.all([1, 2].map(classroom.listServerPages)))
    .toMatchObject([[{ pageNo: 2 }], [{ pageNo: 1 }, { pageNo: 2 }]]);
});

test("a swap that cannot load the second booklet moves neither", async ({ classroom }) => {
  const { page } = classroom;
  await classroom.addPages(1, [1, 2]);
  const [unreachablePage] = await classroom.addPages(2, [2]);
  await page.route(new RegExp(unreachablePage.id), (route) => route.abort());
  await openFirstStudent(classroom);
  await pressButtons(page, "More actions", /^Move booklet/, /Bella Okafor/, "Swap booklets");
  await pressButtons(page, "OK", "Back");

  expect(await page.getByTestId(/^student-row-[12]$/).allInnerTexts()).toEqual([
    expect.stringContaining("2/3 pages"),
    expect.stringContaining("1/3 pages"),
  ]);
});

test("a page that is set aside leaves the booklet", async ({ classroom }) => {
  await classroom.addPages(1, [1, 2]);
  await openFirstPage(classroom);
  await pressButtons(classroom.page, "More actions", "Set aside", "Set aside");

  await expect.poll(() => classroom.listServerPages(1)).toMatchObject([{ pageNo: 2 }]);
});

test("a set-aside page is restored from its empty cell", async ({ classroom }) => {
  await classroom.addSetAsidePage(1, 1);
  await openFirstPage(classroom);
  await pressButtons(classroom.page, "Earlier versions", "Restore this version");

  await expect.poll(() => classroom.listServerPages(1)).toMatchObject([{ pageNo: 1 }]);
});

test("Keep this one resolves a duplicate pair", async ({ classroom }) => {
  const [firstCopy] = await classroom.addPages(1, [1, 1]);
  await openFirstPage(classroom);
  await classroom.page.getByRole("radio", { name: "Copy 1" }).click();
  await pressButtons(classroom.page, "Keep this one");

  await expect.poll(() => classroom.listServerPages(1)).toMatchObject([{ id: firstCopy.id }]);
});

test("an extra sheet is filed after the chosen page", async ({ classroom }) => {
  await classroom.phone.showPhoto(await renderSamplePhoto("no-number", 1));
  await openFirstStudent(classroom);
  await pressButtons(classroom.page, "More actions", /^Add an extra sheet/, "Page 2", "Take photo");

  await expect
    .poll(() => classroom.listServerPages(1))
    .toMatchObject([{ pageNo: 2, flags: ["extra"] }]);
});

test("correcting another phone's page while offline reports the cause", async ({ classroom }) => {
  const { page } = classroom;
  await classroom.addPages(1, [1]);
  await openFirstStudent(classroom);
  await page.context().setOffline(true);
  await pressButtons(page, "Page 1, captured", "More actions", "Rotate", "Turn left");

  await expect.poll(() => page.getByRole("dialog").innerText()).toContain("No connection");
});
