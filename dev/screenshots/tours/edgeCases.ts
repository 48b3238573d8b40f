import { openClass, openStudent, openTab, signIn } from "@/dev/harness/teacherActions";
import { pressButtons, type Tour } from "@/dev/screenshots/tour";
import { seedEdgeCaseTeacher } from "@/dev/screenshots/tourSchool";

export const tourEdgeCases: Tour = async ({ phone: { page }, server, recordState }) => {
  const teacher = await seedEdgeCaseTeacher(server);
  await signIn(page, server.mailbox, teacher.email);
  await recordState("long-sessions", "Spelling quiz");
  await openClass(page, "Year 13");
  await recordState("long-class-list", "王小明");
  await pressButtons(page, /^Before you hand/);
  await recordState("long-hand-back", "Pages missing");
  await pressButtons(page, "Back");

  await openStudent(page, 1);
  await recordState("64-pages-student", "43 of 64 pages");
  await pressButtons(page, "Next student");
  await recordState("64-pages-missing", "continue anyway?");
  await pressButtons(page, "Keep capturing", "Capture", "Not now");
  await recordState("64-pages-camera", "Hands-free");
  await pressButtons(page, "Back", "Page 1, captured");
  await recordState("long-review", "Safe with your school");
  await pressButtons(page, "More actions", "Change page number");
  await recordState("64-pages-picker", "Which page is this?");
  await pressButtons(page, "Close", "Back", "Back", "Back");

  await openClass(page, "三年二班");
  await openStudent(page, 3);
  await recordState("1-page-student", "0 of 1 page");
  await pressButtons(page, "Back", "Back");
  await openTab(page, "Account");
  await recordState("long-account", "free.");
};
