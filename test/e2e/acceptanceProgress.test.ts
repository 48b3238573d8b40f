import { expect } from "vitest";

import { DEMO_USERS } from "@/dev/demo/demoSchool";
import { getButton, openTab } from "@/dev/harness/teacherActions";
import { listPageNos } from "@/rules/status";

import { buildUploadForm, createJpeg, sendRequest } from "../support/apiClient";
import { capturePages, DEMO_SESSION, listCaptures, openFirstStudent } from "../support/demoClass";
import { e2eTest } from "../support/e2eTest";

e2eTest(
  "check 6: with pages 1–10 captured, Next student lists pages 11 and 12",
  async ({ phone, server }) => {
    // Pages 1 to 9 come from another phone, so the prompt must merge them with this phone's page.
    const token = await server.createToken(DEMO_USERS.teacher.id);
    const pagesUrl = `${server.url}/sessions/${DEMO_SESSION.id}/students/${DEMO_SESSION.students[0].id}/pages`;
    for (const pageNo of listPageNos(9)) {
      await sendRequest(pagesUrl, {
        token,
        method: "POST",
        body: buildUploadForm(await createJpeg(), { pageNo }),
      });
    }
    await openFirstStudent(phone, server);
    await capturePages(phone, [10]);

    await getButton(phone.page, "Next student").click();

    await expect
      .poll(() => phone.page.getByText("Pages 11, 12 missing — continue anyway?").isVisible())
      .toBe(true);
  },
);

e2eTest(
  "check 7: 12 captured pages show Complete and advance the session by one",
  async ({ phone, server }) => {
    const { page } = phone;
    await openFirstStudent(phone, server);
    expect(await page.getByTestId("sessions-screen").textContent()).toContain("0 of 35 students");

    await capturePages(phone, listPageNos(12));

    await getButton(page, "Back").click();
    await expect.poll(() => page.getByTestId("student-row-1").innerText()).toContain("Complete");
    await getButton(page, "Back").click();
    await expect
      .poll(() => page.getByTestId("sessions-screen").innerText())
      .toContain("1 of 35 students");
  },
);

e2eTest(
  "check 8: 3 pages captured offline wait, then upload when the connection returns",
  async ({ phone, server }) => {
    const { page } = phone;
    await openFirstStudent(phone, server);
    await page.context().setOffline(true);

    await capturePages(phone, [1, 2, 3]);
    await getButton(page, "Back").click();
    await getButton(page, "Back").click();
    await page.getByTestId("sessions-screen").getByText("Offline — last updated").waitFor();
    await openTab(page, "Uploads");
    await page.getByRole("heading", { name: "Waiting 3" }).waitFor();
    expect(await listCaptures(server)).toEqual([]);

    await page.context().setOffline(false);

    await page.getByRole("heading", { name: "Done today 3" }).waitFor();
    expect((await listCaptures(server)).map(({ pageNo }) => pageNo)).toEqual([1, 2, 3]);
  },
);
