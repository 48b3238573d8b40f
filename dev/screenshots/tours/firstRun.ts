import { openTab, signIn } from "@/dev/harness/teacherActions";
import { overrideAccountState, type Tour } from "@/dev/screenshots/tour";
import { seedUnassignedTeacher } from "@/dev/screenshots/tourSchool";

export const tourFirstRun: Tour = async ({ phone: { page }, server, recordState }) => {
  const teacher = await seedUnassignedTeacher(server);
  await recordState("sign-in", "Right first time.");
  await signIn(page, server.mailbox, "visitor@elsewhere.example");
  await recordState("sign-in-refused", "Account not recognised");

  // A handler that never responds leaves the request pending.
  await page.route(`${server.url}/sessions`, () => {});
  await signIn(page, server.mailbox, teacher.email);
  await recordState("sessions-loading", "Loading your classes…");
  await page.context().setOffline(true);
  await recordState("sessions-never-synced", "Connect once to load your classes.");
  await page.unrouteAll();
  await page.context().setOffline(false);
  await recordState("sessions-empty", "No exams assigned to you yet.");

  await openTab(page, "Uploads");
  await recordState("uploads-empty", "Nothing waiting to upload.");

  await overrideAccountState(page, { sessions: [null] });
  await recordState("crash", "Your pages are safe");
};
