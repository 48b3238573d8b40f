import { openClass, openStudent, openTab, signIn } from "@/dev/harness/teacherActions";
import { pressButtons, type Tour } from "@/dev/screenshots/tour";
import { seedTypicalTeacher } from "@/dev/screenshots/tourSchool";

const tourPageReview: Tour = async ({ phone: { page }, recordState }) => {
  await pressButtons(page, "Page 3, missing");
  await recordState("review-missing", "Page 3 is missing");
  await pressButtons(page, "Earlier versions");
  await recordState("versions-empty", "No earlier versions");
  await pressButtons(page, "Back", "Next page");
  await recordState("review", "Safe with your school");
  await pressButtons(page, "Next page");
  await recordState("review-flagged", "Entered by hand");
  await pressButtons(page, "Edit page number 5");
  await recordState("page-number-picker", "Which page is this?");
  await pressButtons(page, "Close", "More actions");
  await recordState("review-menu", "Set aside");
  await pressButtons(page, "Earlier versions");
  await recordState("versions", "Restore this version");
  await pressButtons(page, "Back", "Back");
};

export const tourClass: Tour = async (context) => {
  const { phone, server, recordState } = context;
  const { page } = phone;
  const { teacher } = await seedTypicalTeacher(server);
  await signIn(page, server.mailbox, teacher.email);
  await recordState("sessions", "22 of 35 students");
  await openClass(page, "Class 7B");
  await recordState("class-list", "Continue: Chloe");
  await pressButtons(page, "Find a student");
  await recordState("student-picker", "Find a student");
  await pressButtons(page, "Close", /^Before you hand/);
  await recordState("hand-back", "Pages missing");
  await pressButtons(page, "Back");

  await openStudent(page, 3);
  await recordState("student", "7 of 12 pages");
  await pressButtons(page, "Next student");
  await recordState("student-missing-pages", "continue anyway?");
  await pressButtons(page, "Keep capturing", "More actions");
  await recordState("student-menu", "Add an extra sheet");
  await pressButtons(page, "Close");
  await tourPageReview(context);
  await pressButtons(page, "Back");

  await openStudent(page, 2);
  await recordState("student-complete", "12 of 12 pages");
  await pressButtons(page, /^Page 2, flagged/);
  await recordState("review-duplicate", "Keep this one");
  await pressButtons(page, "Back", "Back", "Back");

  await openClass(page, "Class 9C");
  await page.getByRole("radio", { name: "Pending" }).click();
  await recordState("class-list-finished", "Nobody is pending");
  await pressButtons(page, /^Before you hand/);
  await recordState("hand-back-clear", "You can hand them back");
  await pressButtons(page, "Done");
  await openTab(page, "Account");
  await recordState("account", "free.");
};
