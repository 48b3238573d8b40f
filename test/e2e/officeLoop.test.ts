import { readFile } from "node:fs/promises";

import type { Page } from "playwright-core";
import { expect } from "vitest";

import { capturePhoto, openClass, openStudent, signIn } from "@/dev/harness/teacherActions";
import { pressControl, signInToOffice, TOUR_VIEWPORTS } from "@/dev/office/officeTour";
import { createSamplePaper } from "@/dev/office/samplePaper";
import { renderScene } from "@/dev/scenes/scene";
import { createSchool } from "@/server/office/school/schoolStore";
import { listMarkers, renderPages, toSharp } from "@/test/office/pdfInspection";
import { e2eTest } from "@/test/support/e2eTest";

const ADMIN_EMAIL = "grace.okoye@hillside.example";
const TEACHER_EMAIL = "tom.walsh@hillside.example";
const ROSTER =
  "\uFEFFClass list\r\nRoll No;First name;Last name\r\n1;Aarav;Mehta\r\n2;Daniel;Kovač\r\n";
const PAGE_COUNT = 3;

async function downloadPdf(page: Page): Promise<Buffer> {
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    page.getByText("Download PDF").click(),
  ]);
  return readFile(await download.path());
}

/** Follows the steps that an empty school shows, and returns the printed booklets. */
async function setUpExam(office: Page): Promise<Buffer> {
  async function startNextStep(buttonName: string) {
    await pressControl(office, "Sessions");
    await pressControl(office, buttonName);
  }

  await startNextStep("Add teachers");
  await pressControl(office, "Import list");
  await office.getByLabel("Or paste rows").fill(`Tom Walsh\t${TEACHER_EMAIL}`);
  await pressControl(office, "Preview");
  await pressControl(office, "Save list");

  await startNextStep("Add class");
  await office.getByLabel("Class name").fill("Class 8C");
  await pressControl(office, "Add class");
  await office
    .getByLabel("Choose a file")
    .setInputFiles({ name: "8C.csv", mimeType: "text/csv", buffer: Buffer.from(ROSTER) });
  await pressControl(office, "Preview");
  await pressControl(office, "Save list");

  await startNextStep("Add exam");
  await office.getByLabel("Title").fill("Mathematics");
  await office.getByLabel("PDF file").setInputFiles({
    name: "paper.pdf",
    mimeType: "application/pdf",
    buffer: await createSamplePaper(PAGE_COUNT),
  });
  await office.getByLabel("Paper code").fill("mth8c1");
  await pressControl(office, "Add exam");

  await startNextStep("Start session");
  await pressControl(office, "Start session");

  await startNextStep("Print booklets");
  return downloadPdf(office);
}

e2eTest(
  "a new school goes from an empty office to a student's script",
  async ({ server, phone }) => {
    await createSchool(server.db, {
      name: "Hillside",
      timeZone: "UTC",
      adminName: "Grace Okoye",
      adminEmail: ADMIN_EMAIL,
    });
    const office = await phone.page
      .context()
      .browser()!
      .newPage({ viewport: TOUR_VIEWPORTS.laptop });
    await office.goto(`${server.url}/office`);
    await signInToOffice(office, server.mailbox, ADMIN_EMAIL);

    const booklets = await setUpExam(office);
    // Each booklet ends with a blank side, for double-sided printing.
    const danielsPages = (await renderPages(booklets, 2000)).slice(PAGE_COUNT + 1);
    await pressControl(office, "Back");
    const danielsRow = office.getByRole("row", { name: "Daniel Kovač" });

    await signIn(phone.page, server.mailbox, TEACHER_EMAIL);
    await openClass(phone.page, "Class 8C");
    await openStudent(phone.page, 2);
    for (const pageNo of [3, 1, 2]) {
      const page = await toSharp(danielsPages[pageNo - 1])
        .png()
        .toBuffer();
      await capturePhoto(phone, (await renderScene({ page, seed: pageNo })).jpeg);
      // The board is never reloaded, so it has to update by itself.
      await danielsRow.getByRole("link", { name: `page ${pageNo}: received` }).waitFor();
    }
    expect(await danielsRow.innerText()).toContain("Complete");

    await pressControl(office, "02 Daniel Kovač");
    const { id: bookletId } = await server.db
      .selectFrom("booklets")
      .innerJoin("students", "students.id", "booklets.studentId")
      .innerJoin("classes", "classes.id", "students.classId")
      .select("booklets.id")
      .where("classes.name", "=", "Class 8C")
      .where("students.displayName", "=", "Daniel Kovač")
      .executeTakeFirstOrThrow();
    expect(await listMarkers(await downloadPdf(office), 2000)).toEqual(
      [1, 2, 3].map((pageNo) => `MTH8C1|${pageNo}|3|${bookletId}`),
    );
  },
);
