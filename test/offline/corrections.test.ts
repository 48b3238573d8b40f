import { describe, expect, vi } from "vitest";

import { WHOLE_PHOTO } from "@/dev/standins/phone/labelledShot";
import { LOW_STORAGE_BYTES } from "@/rules/retention";
import type { Quad } from "@/vision/types";

import { flushMicrotasks, NETWORK_ERROR, OTHER_STUDENT, STUDENT, test } from "./phoneTest";

const DRAGGED_CORNERS = WHOLE_PHOTO.with(0, { x: 10, y: 20 }) as Quad;

describe("undo", () => {
  test("discards a shot that is still being rendered", async ({ phone, school }) => {
    await phone.account.corrections.undoShot(await phone.saveShot(1));
    await phone.advanceTime(100);
    expect(school.listStoredLabels()).toEqual([]);
    expect(phone.listFiles()).toEqual([]);
  });

  test("of an unsent retake reactivates the original", async ({ phone }) => {
    const { id } = await phone.capturePage(1);
    await phone.setOnline(false);
    const retake = await phone.capturePage(1, {
      label: "new",
      intent: { kind: "retake", pageId: id },
    });
    await phone.account.corrections.undoShot(retake);
    expect(phone.getStudent().pages).toMatchObject([{ id }]);
    expect(phone.selectRows("SELECT id, superseded FROM captures")).toEqual([
      { id, superseded: 0 },
    ]);
  });

  test("sets an uploaded page aside and keeps its bytes", async ({ phone, school }) => {
    await phone.account.corrections.undoShot(await phone.capturePage(1));
    await flushMicrotasks();
    expect(school.listActivePages()).toEqual([]);
    expect(school.listStoredLabels()).toEqual(["page 1"]);
  });

  test("of an uploaded retake restores only its direct predecessor", async ({ phone, school }) => {
    await phone.setOnline(false);
    const first = await phone.capturePage(1);
    const second = await phone.capturePage(1, {
      label: "second",
      intent: { kind: "retake", pageId: first.id },
    });
    const third = await phone.capturePage(1, {
      label: "third",
      intent: { kind: "retake", pageId: second.id },
    });
    await phone.setOnline(true);
    await phone.account.corrections.undoShot(third);
    await flushMicrotasks();
    expect(school.listActivePages()).toEqual(["1: second"]);
  });

  test("restores a page that another phone captured", async ({ phone, otherPhone, school }) => {
    const { id } = await otherPhone.capturePage(1);
    await phone.account.refreshSessions();
    const retake = await phone.capturePage(1, {
      label: "new",
      intent: { kind: "retake", pageId: id },
    });
    await phone.account.corrections.undoShot(retake);
    await flushMicrotasks();
    expect(school.listActivePages()).toEqual(["1: page 1"]);
  });
});

describe("renumbering", () => {
  test("files a copy under the new number, flagged as entered by hand", async ({
    phone,
    school,
  }) => {
    const id = await phone.account.corrections.renumberPage(await phone.capturePage(1), 5);
    await flushMicrotasks();
    expect(school.getStudent().pages).toMatchObject([{ id, pageNo: 5, flags: ["manual_page"] }]);
  });

  test("to a filled cell keeps both pages as duplicates", async ({ phone }) => {
    await phone.capturePage(1);
    await phone.account.corrections.renumberPage(await phone.capturePage(2), 1);
    const flags = phone.getStudent().pages.map((page) => page.flags);
    expect(flags).toEqual([["duplicate"], ["manual_page", "duplicate"]]);
  });

  test("leaves an extra sheet an extra sheet", async ({ phone }) => {
    const sheet = await phone.capturePage(1, {
      marker: null,
      intent: { kind: "extra", afterPageNo: 1 },
    });
    await phone.account.corrections.renumberPage(sheet, 3);
    expect(phone.getStudent().pages).toMatchObject([{ pageNo: 3, flags: ["extra"] }]);
  });

  test.for([0, 13, 1.5])("rejects page %d", async (pageNo, { phone }) => {
    const page = await phone.capturePage(1);
    await expect(phone.account.corrections.renumberPage(page, pageNo)).rejects.toThrow(RangeError);
  });
});

describe("moving", () => {
  test("gives a booklet to another student, rendered or not", async ({ phone, school }) => {
    const pages = [await phone.capturePage(1), await phone.saveShot(2)];
    const move = phone.account.corrections.movePages(pages, OTHER_STUDENT.studentId);
    await phone.advanceTime(100);
    expect(phone.getStudent(OTHER_STUDENT).pages.map(({ id }) => id)).toEqual(await move);
    expect(school.listActivePages(OTHER_STUDENT)).toEqual(["1: page 1", "2: page 2"]);
    expect(school.listActivePages(STUDENT)).toEqual([]);
  });

  test("moves nothing if one page cannot be downloaded", async ({ phone, otherPhone }) => {
    const pages = [await phone.capturePage(1), await otherPhone.capturePage(2)];
    await phone.account.refreshSessions();
    vi.spyOn(phone.api, "downloadImage").mockRejectedValue(NETWORK_ERROR);
    const move = phone.account.corrections.movePages(pages, OTHER_STUDENT.studentId);
    await expect(move).rejects.toMatchObject({ reason: "no_connection" });
    expect(phone.getStudent(OTHER_STUDENT).pages).toEqual([]);
  });

  test("reports a cache that is emptied just after the download", async ({ phone, otherPhone }) => {
    const page = await otherPhone.capturePage(1);
    await phone.account.refreshSessions();
    phone.hardware.interceptIo = ({ name, run }) => {
      if (name === "cacheFiles.readFile") phone.hardware.cacheFiles.contents.clear();
      return run();
    };
    const move = phone.account.corrections.movePages([page], OTHER_STUDENT.studentId);
    await expect(move).rejects.toMatchObject({ reason: "storage_failed" });
  });

  test("happens once if it is requested twice", async ({ phone }) => {
    const page = await phone.capturePage(1);
    const movePage = () => phone.account.corrections.movePages([page], OTHER_STUDENT.studentId);
    await Promise.allSettled([movePage(), movePage()]);
    expect(phone.getStudent(OTHER_STUDENT).pages).toHaveLength(1);
  });

  test("never lets a damaged file supersede the server's copy", async ({ phone, school }) => {
    const page = await phone.capturePage(1);
    phone.hardware.files.contents.set(`pages/${page.id}.jpg`, new Uint8Array());
    const move = phone.account.corrections.movePages([page], OTHER_STUDENT.studentId);
    await expect(move).rejects.toMatchObject({ reason: "storage_failed" });
    expect(school.listActivePages()).toEqual(["1: page 1"]);
  });
});

describe("swapping", () => {
  const otherShot = { label: "other", studentId: OTHER_STUDENT.studentId };

  test("exchanges two students' pages", async ({ phone, school }) => {
    await phone.account.corrections.swapPages(
      { ...STUDENT, pages: [await phone.capturePage(1)] },
      { ...OTHER_STUDENT, pages: [await phone.capturePage(1, otherShot)] },
    );
    await flushMicrotasks();
    expect(school.listActivePages(STUDENT)).toEqual(["1: other"]);
    expect(school.listActivePages(OTHER_STUDENT)).toEqual(["1: page 1"]);
  });

  test("moves nothing if the second booklet cannot be written", async ({ phone }) => {
    const first = { ...STUDENT, pages: [await phone.capturePage(1)] };
    const second = { ...OTHER_STUDENT, pages: [await phone.capturePage(1, otherShot)] };
    let writeCount = 0;
    phone.hardware.interceptIo = ({ name, run }) => {
      if (name === "files.writeFile" && ++writeCount === 3) phone.hardware.disk.freeBytes = 0;
      return run();
    };
    const swap = phone.account.corrections.swapPages(first, second);
    await expect(swap).rejects.toMatchObject({ reason: "storage_full" });
    expect(phone.getStudent().pages).toMatchObject([{ id: first.pages[0].id }]);
  });
});

describe("rotating", () => {
  test("supersedes the page with its rotated image", async ({ phone, school }) => {
    await phone.account.corrections.rotatePage(await phone.capturePage(1), 1);
    await flushMicrotasks();
    expect(school.listActivePages()).toEqual(["1: page 1 rotated by 1"]);
  });

  test("turns the outline that a later crop starts from", async ({ phone }) => {
    const page = await phone.capturePage(1);
    const id = await phone.account.corrections.rotatePage(page, 1);
    const { corners } = await phone.account.images.loadSourcePhoto({ ...page, id });
    const [topLeft, topRight, bottomRight, bottomLeft] = WHOLE_PHOTO;
    expect(corners).toEqual([bottomLeft, topLeft, topRight, bottomRight]);
  });

  test('keeps "Looks fine"', async ({ phone, school }) => {
    const page = await phone.capturePage(1);
    await phone.account.corrections.markPageChecked(page);
    const id = await phone.account.corrections.rotatePage(page, 2);
    await flushMicrotasks();
    expect(school.getStudent().pages).toMatchObject([{ id, isChecked: true }]);
  });
});

describe("cropping", () => {
  test("renders the original photo of an uncropped page again", async ({ phone, school }) => {
    const { shotId } = await phone.account.shots.saveShot({
      ...phone.createShot(1),
      corners: null,
    });
    await phone.advanceTime(100);
    const [page] = phone.getStudent().pages;
    expect(page.isUncropped).toBe(true);

    const { uri } = await phone.account.images.loadSourcePhoto(page);
    await phone.account.corrections.cropPage(page, DRAGGED_CORNERS);
    await flushMicrotasks();
    expect(uri).toContain(`photos/${shotId}`);
    expect(phone.getStudent().pages).toMatchObject([{ isUncropped: false }]);
    expect(school.listActivePages()).toEqual(["1: page 1 cropped at 10,20"]);
  });

  test("uses the stored page if the photo is not on this phone", async ({
    phone,
    otherPhone,
    school,
  }) => {
    const page = await otherPhone.capturePage(1);
    await phone.account.refreshSessions();
    expect(await phone.account.images.loadSourcePhoto(page)).toMatchObject({ corners: null });
    await phone.account.corrections.cropPage(page, DRAGGED_CORNERS);
    await flushMicrotasks();
    expect(school.listActivePages()).toEqual(["1: page 1 cropped at 10,20"]);
  });

  test("fails if the photo was evicted while its corners were dragged", async ({ phone }) => {
    const page = await phone.capturePage(1);
    await phone.account.images.loadSourcePhoto(page);
    phone.hardware.disk.freeBytes = LOW_STORAGE_BYTES;
    await phone.client.drainQueue();
    const crop = phone.account.corrections.cropPage(page, DRAGGED_CORNERS);
    await expect(crop).rejects.toMatchObject({ reason: "page_changed" });
  });
});

describe("earlier versions", () => {
  test("come from both phones, newest first", async ({ phone, otherPhone }) => {
    const first = await otherPhone.capturePage(1);
    await phone.advanceTime(30_000);
    const second = await phone.capturePage(1, {
      label: "second",
      intent: { kind: "retake", pageId: first.id },
    });
    await phone.capturePage(1, { label: "third", intent: { kind: "retake", pageId: second.id } });
    const versions = await phone.account.corrections.listEarlierVersions(STUDENT, 1);
    expect(versions.map(({ id }) => id)).toEqual([second.id, first.id]);
  });

  test("can be restored offline, in place of the current page", async ({ phone, school }) => {
    await phone.setOnline(false);
    const { id } = await phone.capturePage(1);
    await phone.capturePage(1, { label: "new", intent: { kind: "retake", pageId: id } });
    const [version] = await phone.account.corrections.listEarlierVersions(STUDENT, 1);
    await phone.account.corrections.restoreVersion(version);
    await phone.setOnline(true);
    expect(school.listActivePages()).toEqual(["1: page 1"]);
  });

  test("of an extra sheet do not displace the page that it follows", async ({ phone }) => {
    await phone.capturePage(1);
    const sheet = await phone.capturePage(1, {
      label: "extra",
      marker: null,
      intent: { kind: "extra", afterPageNo: 1 },
    });
    await phone.account.corrections.setPageAside(sheet);
    const [version] = await phone.account.corrections.listEarlierVersions(STUDENT, 1);
    await phone.account.corrections.restoreVersion(version);
    expect(phone.getStudent().pages.map(({ flags }) => flags)).toEqual([[], ["extra"]]);
  });
});

test('"Looks fine" clears the count to check and keeps the flag', async ({ phone }) => {
  const page = await phone.saveShot(1, { qualityFlags: ["glare"] });
  await phone.account.shots.answerShot(page.id, { kind: "keep_quality" });
  expect(phone.getStudent().progress.toCheckCount).toBe(1);
  await phone.account.corrections.markPageChecked(page);
  expect(phone.getStudent()).toMatchObject({
    pages: [{ flags: ["glare"] }],
    progress: { toCheckCount: 0 },
  });
});

describe("absence", () => {
  test("shows at once offline, and is sent later", async ({ phone, school }) => {
    await phone.setOnline(false);
    await phone.account.corrections.setAbsence(STUDENT, true);
    expect(phone.session.doneStudentCount).toBe(1);
    expect(phone.state.queue.unsentChangeCount).toBe(1);
    await phone.setOnline(true);
    expect(school.getStudent().status).toBe("absent");
  });

  test("can be undone on another phone", async ({ phone, otherPhone }) => {
    await phone.account.corrections.setAbsence(STUDENT, true);
    await otherPhone.advanceTime(30_000);
    await otherPhone.account.corrections.setAbsence(STUDENT, false);
    await phone.advanceTime(30_000);
    expect(phone.getStudent().progress.status).toBe("pending");
  });

  test("covers the pages that it knew, and ends with the next one", async ({ phone }) => {
    await phone.capturePage(1);
    await phone.account.corrections.setAbsence(STUDENT, true);
    expect(phone.getStudent().progress.status).toBe("absent");
    await phone.capturePage(2);
    expect(phone.getStudent().progress.status).toBe("in_progress");
  });
});
