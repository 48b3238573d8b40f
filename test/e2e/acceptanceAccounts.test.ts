import type { Page } from "playwright-core";
import { expect } from "vitest";

import { DEMO_SESSIONS, DEMO_USERS } from "@/dev/demo/demoSchool";
import { getButton, openClass, openStudent, openTab, signIn } from "@/dev/harness/teacherActions";

import { capturePages, listCaptures, openFirstStudent } from "../support/demoClass";
import { e2eTest } from "../support/e2eTest";

e2eTest(
  "check 1: a non-school account sees the error and no tabs",
  async ({ phone: { page }, server }) => {
    await signIn(page, server.mailbox, "stranger@elsewhere.example");

    await page.getByText("Account not recognised").waitFor();
    expect(await page.getByRole("tab", { includeHidden: true }).count()).toBe(0);
  },
);

e2eTest(
  "check 2: a teacher with no assignments sees the empty message",
  async ({ phone: { page }, server }) => {
    await signIn(page, server.mailbox, DEMO_USERS.unassignedTeacher.email);

    await expect
      .poll(() => page.getByTestId("sessions-screen").innerText())
      .toContain("No exams assigned to you yet.");
  },
);

/** Records the page's HTML, hidden screens included, after every DOM mutation. */
async function recordSnapshots(page: Page) {
  const snapshots = await page.evaluateHandle(() => {
    const recorded = [document.body.innerHTML];
    new MutationObserver((mutations) => {
      // A node that was added and removed within one task is no longer in the body.
      const addedHtml = mutations.flatMap(({ addedNodes }) =>
        [...addedNodes].map((node) => node.outerHTML ?? node.textContent),
      );
      recorded.push(document.body.innerHTML + addedHtml.join(""));
    }).observe(document.body, {
      subtree: true,
      childList: true,
      attributes: true,
      characterData: true,
    });
    return recorded;
  });

  /** For each snapshot, lists which of `texts` it contains. */
  return (texts: string[]) =>
    snapshots.evaluate(
      (recorded, searchTexts) =>
        recorded.map((html) => searchTexts.filter((text) => html.includes(text))),
      texts,
    );
}

e2eTest(
  "check 10: nothing of user A appears at any point after a switch to user B",
  async ({ phone, server }) => {
    const { page } = phone;
    const { teacher: userA, secondTeacher: userB } = DEMO_USERS;
    await openFirstStudent(phone, server);
    await capturePages(phone, [1]);
    const thumbnailUrl = await getButton(page, "Page 1, captured")
      .locator("img")
      .first()
      .getAttribute("src");
    await expect.poll(() => listCaptures(server)).toHaveLength(1);
    const findInSnapshots = await recordSnapshots(page);
    await getButton(page, "Back").click();
    await getButton(page, "Back").click();
    await openTab(page, "Uploads");
    await page.getByRole("heading", { name: "Done today 1" }).waitFor();
    await openTab(page, "Account");

    await signIn(page, server.mailbox, userB.email, "Switch account");
    await page.getByRole("button", { name: "Class 8D" }).waitFor();
    await openTab(page, "Uploads");
    await page.getByText("Nothing waiting to upload.").waitFor();
    await openTab(page, "Account");
    await page.getByText(userB.displayName).waitFor();
    await openTab(page, "Sessions");
    await openClass(page, "Class 8D");
    await openStudent(page, 1);
    await getButton(page, "Page 1, missing").waitFor();

    const textsOfA = [
      userA.displayName.split(" ")[0],
      thumbnailUrl!,
      ...DEMO_SESSIONS.filter(({ teacherIds }) => teacherIds.includes(userA.id)).flatMap(
        ({ classGroup, exam, students }) => [
          classGroup.name,
          exam.title,
          exam.paperCode,
          ...students.map(({ displayName }) => displayName),
        ],
      ),
    ];
    const matches = await findInSnapshots(textsOfA);
    const signInIndex = (await findInSnapshots(["sign-in-screen"])).findIndex(
      (found) => found.length > 0,
    );
    expect(matches.slice(0, signInIndex).flat()).toEqual(
      expect.arrayContaining(["Priya", "Class 7B", thumbnailUrl]),
    );
    expect(signInIndex).toBeGreaterThan(0);
    expect(matches.slice(signInIndex).flat()).toEqual([]);
  },
);
