import { describe, expect, vi } from "vitest";

import { createRefusal } from "@/dev/standins/standInApi";

import { flushMicrotasks, NETWORK_ERROR, OTHER_STUDENT, SESSION, STUDENT, test } from "./phoneTest";

describe("two phones on one class", () => {
  test("see each other's pages and absences within three seconds", async ({
    phone,
    otherPhone,
  }) => {
    phone.account.watchSession(SESSION.id);
    await otherPhone.capturePage(1);
    await otherPhone.account.corrections.setAbsence(OTHER_STUDENT, true);
    await phone.advanceTime(3_000);
    expect(phone.getStudent(STUDENT).progress.capturedCount).toBe(1);
    expect(phone.getStudent(OTHER_STUDENT).progress.status).toBe("absent");
  });

  test("keep both captures of one page, flagged as duplicates", async ({ phone, otherPhone }) => {
    await phone.capturePage(1);
    await otherPhone.capturePage(1, { label: "other" });
    await phone.account.refreshSessions();
    expect(phone.getStudent().pages.map(({ flags }) => flags)).toEqual([
      ["duplicate"],
      ["duplicate"],
    ]);
  });

  test("let a page win over an absence that did not know of it", async ({ phone, otherPhone }) => {
    await otherPhone.capturePage(1);
    await phone.account.corrections.setAbsence(STUDENT, true);
    await phone.account.refreshSessions();
    expect(phone.getStudent().progress.status).toBe("in_progress");
  });

  test("hide a page that the other phone superseded", async ({ phone, otherPhone }) => {
    const page = await phone.capturePage(1);
    await otherPhone.account.refreshSessions();
    const id = await otherPhone.account.corrections.renumberPage(page, 2);
    await phone.advanceTime(30_000);
    expect(phone.getStudent().pages).toMatchObject([{ id, pageNo: 2 }]);
  });
});

describe("polling", () => {
  test("is shared by watchers, and ends with the last of them", async ({ phone }) => {
    const getSession = vi.spyOn(phone.api, "getSession");
    const [unwatchFirst, unwatchSecond] = [1, 2].map(() => phone.account.watchSession(SESSION.id));
    unwatchFirst();
    await phone.advanceTime(3_000);
    unwatchSecond();
    await phone.advanceTime(9_000);
    expect(getSession).toHaveBeenCalledTimes(2);
  });

  test("pauses in the background", async ({ phone }) => {
    const getSession = vi.spyOn(phone.api, "getSession");
    phone.hardware.setForeground(false);
    phone.account.watchSession(SESSION.id);
    await phone.advanceTime(9_000);
    expect(getSession).not.toHaveBeenCalled();
  });

  test("removes a session that was unassigned", async ({ phone, school }) => {
    phone.account.watchSession(SESSION.id);
    school.session.updateOfficeState({ teacherIds: [] });
    await phone.advanceTime(3_000);
    expect(phone.session).toBeUndefined();
    expect(phone.state.syncError).toBeNull();
  });
});

describe("a refresh", () => {
  test("does not hide unsent work", async ({ phone, otherPhone }) => {
    phone.holdUploads();
    vi.spyOn(phone.api, "putAbsence").mockRejectedValue(NETWORK_ERROR);
    await phone.capturePage(1);
    await phone.account.corrections.setAbsence(OTHER_STUDENT, true);
    await otherPhone.capturePage(2);
    await phone.account.refreshSessions();
    expect(phone.getStudent().pages.map(({ pageNo }) => pageNo)).toEqual([1, 2]);
    expect(phone.getStudent(OTHER_STUDENT).progress.status).toBe("absent");
  });

  test("neither hides nor resends a page that its stale response lacks", async ({
    phone,
    school,
  }) => {
    const page = phone.createShot(1);
    vi.spyOn(phone.api, "listSessions").mockImplementationOnce(async (context) => {
      const staleResponse = await school.api.listSessions(context, []);
      await phone.account.shots.saveShot(page);
      await phone.advanceTime(100);
      return staleResponse;
    });
    await phone.account.refreshSessions();
    await flushMicrotasks();
    expect(phone.getStudent().pages).toMatchObject([{ uploadState: "done" }]);
    expect(phone.uploadPage).toHaveBeenCalledOnce();
  });

  test("downloads only the sessions that changed", async ({ phone, otherPhone }) => {
    const listSessions = vi.spyOn(phone.api, "listSessions");
    await otherPhone.capturePage(1);
    await phone.account.refreshSessions();
    expect(listSessions.mock.settledResults[0].value.sessions).toMatchObject([{ id: SESSION.id }]);
    expect(phone.state.sessions).toHaveLength(3);
  });

  test.for([
    [NETWORK_ERROR, "unreachable"],
    [createRefusal("internal_error"), "server_error"],
  ])("that fails with %s keeps the cached sessions", async ([error, syncError], { phone }) => {
    const { sessions, lastSyncedAt } = phone.state;
    vi.spyOn(phone.api, "listSessions").mockRejectedValue(error);
    await phone.account.refreshSessions();
    expect(phone.state).toMatchObject({ sessions, lastSyncedAt, syncError, isRefreshing: false });
  });

  test("sends a page again that a restored server no longer has", async ({ phone, school }) => {
    await phone.capturePage(1);
    await phone.account.refreshSessions();
    school.session.captures.clear();
    await phone.capturePage(2);
    await phone.advanceTime(30_000);
    expect(school.listActivePages()).toEqual(["1: page 1", "2: page 2"]);
  });
});

describe("object identity", () => {
  test("changes only for the page, student and session that a capture affects", async ({
    phone,
  }) => {
    await phone.capturePage(1);
    const before = phone.state.sessions!;
    await phone.capturePage(2);
    const after = phone.state.sessions!;
    expect(after[1]).toBe(before[1]);
    expect(after[0].students[1]).toBe(before[0].students[1]);
    expect(after[0].students[0].pages[0]).toBe(before[0].students[0].pages[0]);
  });

  test("is kept by a refresh that only confirms this phone's work", async ({ phone }) => {
    await phone.capturePage(1);
    const { sessions, queue } = phone.state;
    await phone.account.refreshSessions();
    expect(phone.state.sessions).toBe(sessions);
    expect(phone.state.queue).toBe(queue);
  });
});
