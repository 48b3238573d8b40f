import type { Route } from "playwright-core";
import { describe, expect } from "vitest";

import { getButton, openStudent, openTab } from "@/dev/harness/teacherActions";
import { overrideAccountState, pressButtons } from "@/dev/screenshots/tour";
import { classTest as test } from "@/test/screens/classTest";

const LONG_PRESS = { delay: 900 };

describe("Class list", () => {
  test("a long press marks a student absent on the server", async ({ classroom }) => {
    const { page, server, session } = classroom;
    await classroom.openClassList();
    await page.getByTestId("student-row-2").click(LONG_PRESS);

    const absenceQuery = server.db
      .selectFrom("absenceMarks")
      .select("studentId")
      .where("sessionId", "=", session.id);
    await expect
      .poll(() => absenceQuery.execute())
      .toEqual([{ studentId: session.students[1].id }]);
  });

  test("Undo withdraws an absence", async ({ classroom }) => {
    const row = classroom.page.getByTestId("student-row-2");
    await classroom.openClassList();
    await row.click(LONG_PRESS);
    await row.getByText("Absent").waitFor();
    await pressButtons(classroom.page, "Undo");

    await expect.poll(() => row.innerText()).toContain("Pending");
  });

  test("marking a student with pages absent asks first", async ({ classroom }) => {
    const { page } = classroom;
    await classroom.addPages(1, [1, 2]);
    await classroom.openClassList();
    await page.getByTestId("student-row-1").click(LONG_PRESS);

    expect(await page.getByRole("dialog").innerText()).toContain("already has 2 pages");
    expect(await page.getByTestId("student-row-1").innerText()).toContain("In progress");
  });

  test("the Pending filter includes students in progress", async ({ classroom }) => {
    const { page } = classroom;
    await classroom.addPages(1, [1, 2, 3]);
    await classroom.addPages(2, [1]);
    await classroom.openClassList();
    await page.getByRole("radio", { name: "Pending 2" }).click();

    expect(await page.getByTestId(/^student-row/).allInnerTexts()).toEqual([
      expect.stringContaining("Bella Okafor"),
      expect.stringContaining("Daniel Kovač"),
    ]);
  });

  test("search opens the only matching student on Enter", async ({ classroom }) => {
    const { page } = classroom;
    await classroom.openClassList();
    await pressButtons(page, "Find a student");
    await page.getByRole("searchbox").fill("kovac");
    await page.keyboard.press("Enter");

    expect(await page.getByTestId("student-capture-screen").innerText()).toContain("Daniel Kovač");
  });
});

describe("Student capture", () => {
  test("Next student skips a complete student", async ({ classroom }) => {
    const { page } = classroom;
    await classroom.addPages(1, [1, 2, 3]);
    await classroom.addPages(2, [1, 2, 3]);
    await classroom.openClassList();
    await openStudent(page, 1);
    await pressButtons(page, "Next student");

    await expect.poll(() => page.getByRole("heading").allInnerTexts()).toEqual(["Daniel Kovač"]);
  });

  test("Next student returns to Class list after the last student", async ({ classroom }) => {
    const { page } = classroom;
    await classroom.openClassList();
    await openStudent(page, 3);
    await pressButtons(page, "Next student", "Continue anyway");

    await expect.poll(() => page.getByTestId("class-list-screen").isVisible()).toBe(true);
  });

  test("low storage is reported before the camera opens", async ({ classroom }) => {
    const { page } = classroom;
    await classroom.openClassList();
    await openStudent(page, 1);
    await overrideAccountState(page, { isStorageLow: true });

    expect(await page.getByRole("alert").innerText()).toContain("This phone is nearly full");
    await overrideAccountState(page, { isStorageLow: false });
  });
});

test("the hand-back list clears two taps after a flagged page", async ({ classroom }) => {
  const { page } = classroom;
  await classroom.addPages(1, [1, 2, 3]);
  await classroom.addPages(2, [1, 2, 3]);
  await classroom.addPages(3, [1, 2]);
  await classroom.addPages(3, [3], ["blurred"]);
  await classroom.openClassList();
  await pressButtons(
    page,
    /^Before you hand/,
    "Daniel Kovač, Page 3 · Blurred",
    "Looks fine",
    "Back",
  );

  await expect
    .poll(() => page.getByTestId("hand-back-screen").innerText())
    .toContain("You can hand them back");
});

describe("Uploads", () => {
  test("the tab counts unsent work", async ({ classroom }) => {
    const { page } = classroom;
    await classroom.openClassList();
    await page.context().setOffline(true);
    await openStudent(page, 1);
    await pressButtons(page, "Mark absent", "Back", "Back");

    await expect
      .poll(() => page.getByRole("tab", { name: "Uploads" }).getAttribute("aria-label"))
      .toBe("Uploads, 1 not uploaded");
  });

  test("the display is kept on only until the queue is empty", async ({ classroom }) => {
    const { page, server, session } = classroom;
    const wakeLocks = await page.evaluateHandle(() => {
      const locks = { count: 0 };
      window.sheafPorts.app.acquireWakeLock = () => {
        locks.count++;
        return () => void locks.count--;
      };
      return locks;
    });
    const heldRoutes: Route[] = [];
    await page.route(`${server.url}/sessions/${session.id}/students/*/absences/*`, (route) =>
      heldRoutes.push(route),
    );
    await classroom.openClassList();
    await openStudent(page, 1);
    await pressButtons(page, "Mark absent", "Back", "Back");
    await openTab(page, "Uploads");
    await expect.poll(() => wakeLocks.jsonValue()).toEqual({ count: 1 });

    await expect.poll(() => heldRoutes.length).toBe(1);
    await heldRoutes[0].continue();
    await expect.poll(() => wakeLocks.jsonValue()).toEqual({ count: 0 });
  });

  test("Retry sends a failed job before its next automatic try", async ({ classroom }) => {
    const { page, server, session } = classroom;
    await page.route(
      `${server.url}/sessions/${session.id}/students/*/absences/*`,
      (route) => route.fulfill({ status: 503 }),
      { times: 1 },
    );
    await classroom.openClassList();
    await openStudent(page, 1);
    await pressButtons(page, "Mark absent", "Back", "Back");
    await openTab(page, "Uploads");
    await page.getByText(/Next try in \d+ s/).waitFor();
    await pressButtons(page, "Retry Aarav Mehta, Attendance");

    await expect
      .poll(() => page.getByTestId("uploads-screen").innerText(), { timeout: 10_000 })
      .toContain("You can leave now.");
  });
});

describe("Account", () => {
  test("Dark overrides the system's light scheme", async ({ classroom: { page } }) => {
    await openTab(page, "Account");
    await page.getByRole("radio", { name: "Dark" }).click();

    const getBackground = () =>
      page
        .getByTestId("account-screen")
        .evaluate((element) => getComputedStyle(element).backgroundColor);
    await expect.poll(getBackground).toBe("rgb(17, 17, 19)");
  });

  test("presses stop playing haptics once they are switched off", async ({
    classroom: { page },
  }) => {
    await openTab(page, "Account");
    const patterns = await page.evaluateHandle(() => {
      const playedPatterns: string[] = [];
      addEventListener("sheaf:haptic", (event) =>
        playedPatterns.push((event as CustomEvent).detail),
      );
      return playedPatterns;
    });
    await page.getByRole("switch", { name: "Haptics" }).click();
    await page.getByRole("switch", { name: "Haptics", checked: false }).waitFor();
    await openTab(page, "Sessions");

    expect(await patterns.jsonValue()).toEqual(["tap"]);
  });
});

test("the crash screen returns to the app, still signed in", async ({ classroom: { page } }) => {
  await overrideAccountState(page, { pendingShots: null });
  await page.getByText("Your pages are safe").waitFor();
  await overrideAccountState(page, { pendingShots: [] });
  await getButton(page, "Try again").click();

  await expect.poll(() => page.getByTestId("sessions-screen").isVisible()).toBe(true);
});
