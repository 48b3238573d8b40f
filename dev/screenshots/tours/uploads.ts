import { openClass, openStudent, openTab, signIn } from "@/dev/harness/teacherActions";
import { overrideAccountState, pressButtons, type Tour } from "@/dev/screenshots/tour";
import { seedTypicalTeacher } from "@/dev/screenshots/tourSchool";

const COMPLETED_UPLOAD_COUNT = 5;

export const tourUploads: Tour = async ({ phone: { page }, server, recordState }) => {
  const { teacher, mathsSessionId } = await seedTypicalTeacher(server);
  await signIn(page, server.mailbox, teacher.email);
  await openClass(page, "Class 7B");
  await openStudent(page, 5);
  await recordState("student-empty", "0 of 12 pages");
  await pressButtons(page, "Mark absent");
  await recordState("student-absent", "marked absent");
  await pressButtons(page, "Back");

  // Swapping the two booklets queues 19 pages. Requests after the first few are left pending.
  let uploadCount = 0;
  await page.route(`${server.url}/sessions/*/students/*/pages`, async (route) => {
    if (++uploadCount <= COMPLETED_UPLOAD_COUNT) await route.continue();
  });
  await openStudent(page, 3);
  await pressButtons(page, "More actions", /^Move booklet/);
  await page.getByRole("searchbox").fill("aarav");
  await page.keyboard.press("Enter");
  await recordState("swap-booklets", "already has");
  await pressButtons(page, "Swap booklets");
  await page.getByText("Swapped with").waitFor();
  await pressButtons(page, "Page 12, captured");
  await recordState("review-unsent", "Waiting to upload");
  await pressButtons(page, "Back", "Back", "Back");
  await openTab(page, "Uploads");
  await recordState("uploads-sending", "5 of 19 pages safe");

  await page.context().setOffline(true);
  await page.unrouteAll();
  await recordState("uploads-offline", "Connect to finish.");
  await openTab(page, "Account");
  await pressButtons(page, "Sign out");
  await recordState("sign-out-warning", "not uploaded");
  await pressButtons(page, "Finish uploads first");
  await openTab(page, "Sessions");
  await overrideAccountState(page, { isStorageLow: true });
  await recordState("sessions-offline-low-storage", "Offline — last updated");
  await overrideAccountState(page, { isStorageLow: false });

  const sessionUpdate = server.db.updateTable("sessions").where("id", "=", mathsSessionId);
  await sessionUpdate.set({ closedAt: new Date(), updatedAt: new Date() }).execute();
  await page.context().setOffline(false);
  await openClass(page, "Class 7B");
  await recordState("class-list-closed", "until the office reopens it");
  await pressButtons(page, "Back");
  await openTab(page, "Uploads");
  await recordState("uploads-refused", "Failed 14");

  await sessionUpdate.set({ closedAt: null, updatedAt: new Date() }).execute();
  await openTab(page, "Sessions");
  await pressButtons(page, "Refresh");
  await openTab(page, "Uploads");
  await recordState("uploads-done", "You can leave now.");

  await openTab(page, "Sessions");
  await openClass(page, "Class 7B");
  await server.db.deleteFrom("sessionTeachers").where("sessionId", "=", mathsSessionId).execute();
  await recordState("class-list-unassigned", "no longer assigned to you");
};
