import { expect, inject, test } from "vitest";

import { createPageSeeder, type PageSeeder } from "@/dev/fixtures/pageSeeder";
import { startServerForApp } from "@/dev/harness/appServer";
import { openPhone, type Phone } from "@/dev/harness/phone";
import { getButton, openClass, openTab, signIn } from "@/dev/harness/teacherActions";
import { renderScene } from "@/dev/scenes/scene";
import { renderSheet } from "@/dev/scenes/sheet";
import type { TestSession } from "@/dev/services/factories";
import type { TestServer } from "@/dev/services/testServer";
import { listActivePages } from "@/server/pages/sessionCaptures";

const STUDENT_NAMES = ["Aarav Mehta", "Bella Okafor", "Daniel Kovač"];

interface SignedInApp {
  server: TestServer;
  phone: Phone;
  teacher: { id: string; schoolId: string };
  seeder: PageSeeder;
}

async function returnToSessions({ page }: Phone) {
  await page.keyboard.press("Escape");
  await page.getByRole("dialog").waitFor({ state: "detached" });
  while (await getButton(page, "Back").isVisible()) await getButton(page, "Back").click();
  await openTab(page, "Sessions");
}

function createClassroom({ server, phone, seeder }: SignedInApp, session: TestSession) {
  const { page } = phone;
  return {
    server,
    phone,
    page,
    session,
    addPages: seeder.addPages.bind(null, session),
    addSetAsidePage: seeder.addSetAsidePage.bind(null, session),
    /** Puts page `pageNo` of the exam before the camera. `seed` selects the handwriting. */
    async showSheet(pageNo: number, seed = 1) {
      const sheet = renderSheet({
        seed,
        marker: `${session.paperCode}|${pageNo}|${session.pageCount}`,
      });
      await phone.showPhoto((await renderScene({ seed: 7, page: sheet })).jpeg);
    },
    /** Syncs what the test has seeded, and opens Class list. */
    async openClassList() {
      await getButton(page, "Refresh").click();
      await page.getByRole("button", { name: "Refresh", disabled: false }).waitFor();
      await openClass(page, session.className);
    },
    /** Includes superseded captures. Oldest first. */
    listServerCaptures() {
      return server.db
        .selectFrom("captures")
        .selectAll()
        .where("sessionId", "=", session.id)
        .orderBy("capturedAt")
        .execute();
    },
    async listServerPages(rosterNo: number) {
      const pages = await listActivePages(server.db, session.id);
      return pages.filter(({ studentId }) => studentId === session.students[rosterNo - 1].id);
    },
  };
}

export type Classroom = ReturnType<typeof createClassroom>;

/**
 * `test` with a new class of three students and a 3-page exam. The tests of one file share a
 * signed-in phone, because starting one takes longer than most of them.
 */
export const classTest = test.extend<{ app: SignedInApp; classroom: Classroom }>({
  app: [
    // eslint-disable-next-line no-empty-pattern -- vitest reads a fixture's dependencies from this pattern.
    async ({}, runTests) => {
      const server = await startServerForApp(inject("appUrl"));
      const school = await server.createSchool();
      const teacher = await server.createUser({ schoolId: school.id });
      const phone = await openPhone({
        appUrl: inject("appUrl"),
        serverUrl: server.url,
        contextOptions: { hasTouch: true, reducedMotion: "reduce" },
      });
      await signIn(phone.page, server.mailbox, teacher.email);
      await runTests({ server, phone, teacher, seeder: createPageSeeder(server, teacher.id) });
      await phone.close();
      await server.stop();
    },
    { scope: "file" },
  ],

  async classroom({ app }, runTest) {
    const { server, phone, teacher } = app;
    await server.db.deleteFrom("sessionTeachers").execute();
    const session = await server.createSession({
      schoolId: teacher.schoolId,
      teacherIds: [teacher.id],
      studentNames: STUDENT_NAMES,
      pageCount: 3,
    });
    await runTest(createClassroom(app, session));
    await phone.page.context().setOffline(false);
    await returnToSessions(phone);
    // The tab's name has no count once the queue is empty, so no job leaks into the next test.
    await phone.page.getByRole("tab", { name: "Uploads", exact: true }).waitFor();
    expect(phone.pageErrors.splice(0)).toEqual([]);
  },
});
