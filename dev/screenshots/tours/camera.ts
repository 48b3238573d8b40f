import {
  capturePhoto,
  getButton,
  openClass,
  openStudent,
  signIn,
} from "@/dev/harness/teacherActions";
import { toSharp } from "@/dev/scenes/image";
import { renderSheet } from "@/dev/scenes/sheet";
import { pressButtons, type Tour } from "@/dev/screenshots/tour";
import { seedTypicalTeacher } from "@/dev/screenshots/tourSchool";
import { renderSamplePhoto } from "@/dev/start/samplePhoto";

function renderFrameFillingPhoto(): Promise<Buffer> {
  const sheet = renderSheet({ seed: 1, marker: "MTH7B2|10|12" });
  return toSharp(sheet)
    .resize(1500, 2000, { fit: "fill" })
    .modulate({ brightness: 0.85 })
    .jpeg()
    .toBuffer();
}

const tourWarnings: Tour = async ({ phone, recordState }) => {
  const { page } = phone;
  await capturePhoto(phone, await renderSamplePhoto("wrong-paper", 2));
  await recordState("camera-wrong-paper", "This sheet looks like a different exam paper");
  await pressButtons(page, "Back");
  await recordState("student-pending-shot", "1 photo needs an answer");
  await pressButtons(page, /^1 photo needs an answer/, "Retake", "Back");

  await capturePhoto(phone, await renderSamplePhoto("plain", 1));
  await recordState("camera-new-booklet", "Page 1 is already captured");
  await pressButtons(page, "Discard new");

  await capturePhoto(phone, await renderSamplePhoto("no-number", 3));
  await recordState("camera-no-number", "Which page is this?");
  await pressButtons(page, "Retake", "Back");
};

export const tourCamera: Tour = async (context) => {
  const { phone, server, recordState } = context;
  const { page } = phone;
  const { teacher } = await seedTypicalTeacher(server);
  await signIn(page, server.mailbox, teacher.email);
  await openClass(page, "Class 7B");
  await openStudent(page, 3);

  await phone.showPhoto(await renderSamplePhoto("angled", 9));
  await pressButtons(page, "Capture");
  await recordState("camera-offer", "Try Hands-free");
  await pressButtons(page, "Not now");
  await recordState("camera", /\bready$/i);
  await page.getByRole("switch", { name: "Hands-free" }).click();
  await recordState("camera-hands-free", "8 of 12 pages");
  await page.getByRole("switch", { name: "Hands-free" }).click();
  await pressButtons(page, "Back", "Page 9, captured", "More actions", "Adjust corners");
  await recordState("adjust-corners", "Drag each dot");
  await getButton(page, "Top left corner").hover();
  await page.mouse.down();
  await recordState("adjust-corners-dragging", "Drag each dot");
  await page.mouse.up();
  await pressButtons(page, "Back", "Back");

  await tourWarnings(context);

  await capturePhoto(phone, await renderFrameFillingPhoto());
  await recordState("student-edges-not-found", "tap to set the corners");

  await page.context().clearPermissions();
  await pressButtons(page, "Capture");
  await recordState("camera-denied", /settings/i);
};
