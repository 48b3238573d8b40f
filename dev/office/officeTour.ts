import type { Page } from "playwright-core";

import { launchChromium } from "@/dev/harness/chromium";
import { startTestServer, type TestServer } from "@/dev/services/testServer";
import * as paths from "@/server/office/paths";
import { createSchool } from "@/server/office/school/schoolStore";

import { createSamplePaper } from "./samplePaper";
import { seedTourSchool } from "./tourSchool";

export type OnTourState = (page: Page, stateName: string) => Promise<void>;

export const TOUR_VIEWPORTS = {
  laptop: { width: 1280, height: 800 },
  narrow: { width: 360, height: 740 },
};
const ADMIN_EMAIL = "grace.okoye@hillside.example";

/** Presses a button or a link, and waits for the page that it leads to. */
export async function pressControl(page: Page, name: string): Promise<void> {
  const options = { name, exact: true };
  const control = page.getByRole("button", options).or(page.getByRole("link", options));
  await Promise.all([page.waitForEvent("load"), control.click()]);
}

/** From the office's sign-in page to Sessions. */
export async function signInToOffice(
  page: Page,
  mailbox: TestServer["mailbox"],
  email: string,
): Promise<void> {
  await page.getByLabel("School e-mail address").fill(email);
  await pressControl(page, "Send code");
  await page.getByLabel("6-digit code").fill(await mailbox.waitForCode(email));
  await pressControl(page, "Sign in");
}

async function walkOffice(server: TestServer, page: Page, onState: OnTourState): Promise<void> {
  async function visitPage(stateName: string, path: string): Promise<void> {
    await page.goto(server.url + path);
    await onState(page, stateName);
  }
  async function submitForm(stateName: string, buttonName: string): Promise<void> {
    await pressControl(page, buttonName);
    await onState(page, stateName);
  }

  const { schoolId } = await createSchool(server.db, {
    name: "Hillside Secondary",
    timeZone: "Europe/London",
    adminName: "Grace Okoye",
    adminEmail: ADMIN_EMAIL,
  });
  await visitPage("sign-in", paths.HOME_PATH);
  await signInToOffice(page, server.mailbox, ADMIN_EMAIL);
  await onState(page, "empty-school");
  await visitPage("no-classes", paths.CLASSES_PATH);

  const { teacher, session, finishedSession, duplicate } = await seedTourSchool(server, schoolId);
  const sessionPath = paths.getSessionPath(session.id);
  await visitPage("sessions", paths.HOME_PATH);
  await visitPage("board", sessionPath);
  await visitPage("board-warnings", `${sessionPath}?view=warnings`);
  await visitPage("script", paths.getScriptPath(session.id, session.students[2].id));
  await page.getByRole("button", { name: "Mark absent" }).click();
  await onState(page, "absence-dialog");
  await visitPage("page-viewer", paths.getCapturePath(duplicate));
  await visitPage("print", `${sessionPath}/print`);
  await visitPage("export", `${sessionPath}/export`);
  await visitPage("new-session", `${paths.SESSIONS_PATH}/new`);
  await visitPage("edit-session", `${paths.getSessionPath(finishedSession.id)}/edit`);
  await submitForm("closed-session", "Close session");

  const classPath = paths.getClassPath(session.classId);
  await visitPage("classes", paths.CLASSES_PATH);
  await visitPage("class", classPath);
  await visitPage("edit-class", `${classPath}/edit`);
  await page.goto(server.url + paths.getStudentPath(session.students[0].id));
  await page.getByLabel("Name").fill("Aarav Mehta-Shah");
  await submitForm("rename-student", "Save");
  await page.goto(`${server.url}${classPath}/import`);
  await page.getByLabel("Or paste rows").fill("Roll No\tName\n1\tAarav Mehta\nx\tBella Okafor");
  await submitForm("import-problems", "Preview");
  const [firstName, ...otherNames] = session.students
    .slice(0, 8)
    .map(({ displayName }) => displayName);
  const names = ["Aaliyah Bello", firstName.split(" ").reverse().join(", "), ...otherNames];
  await page
    .getByLabel("Or paste rows")
    .fill(names.map((name, index) => `${index + 1}\t${name}`).join("\n"));
  await submitForm("import-preview", "Preview");

  await visitPage("new-exam", `${paths.EXAMS_PATH}/new`);
  await page.getByLabel("Title").fill("Mathematics, paper 2");
  await page.getByLabel("PDF file").setInputFiles({
    name: "Maths paper 2.pdf",
    mimeType: "application/pdf",
    buffer: await createSamplePaper(3),
  });
  await submitForm("exam", "Add exam");
  await submitForm("print-master", "Print master");
  await visitPage("exams", paths.EXAMS_PATH);
  await visitPage("edit-frozen-exam", `${paths.getExamPath(session.examId)}/edit`);

  await visitPage("people", paths.PEOPLE_PATH);
  await visitPage("person", paths.getPersonPath(teacher.id));
  await visitPage("school", paths.SCHOOL_PATH);
  await submitForm("edit-school", "Edit school");
  await visitPage("not-found", `${paths.HOME_PATH}/unknown`);
}

/** Opens every kind of office page in Chromium, on a new server, and calls `onState` on each. */
export async function runOfficeTour(
  onState: OnTourState,
  preparePage?: (page: Page) => void,
): Promise<void> {
  const server = await startTestServer();
  try {
    const browser = await launchChromium();
    try {
      const page = await browser.newPage({ viewport: TOUR_VIEWPORTS.laptop });
      preparePage?.(page);
      await walkOffice(server, page, onState);
    } finally {
      await browser.close();
    }
  } finally {
    await server.stop();
  }
}
