import type { Phone } from "@/dev/harness/phone";
import { getButton, openClass, openStudent, signIn } from "@/dev/harness/teacherActions";
import { toSharp } from "@/dev/scenes/image";
import { renderSheet } from "@/dev/scenes/sheet";
import { pressButtons, type Tour } from "@/dev/screenshots/tour";
import { renderSamplePhoto } from "@/dev/start/samplePhoto";

function renderFrameFillingPhoto(): Promise<Buffer> {
  const sheet = renderSheet({ seed: 1, marker: "MTH7B2|10|12" });
  return toSharp(sheet)
    .resize(1500, 2000, { fit: "fill" })
    .modulate({ brightness: 0.85 })
    .jpeg()
    .toBuffer();
}

/** Presses the shutter once the preview shows `photo`. The fake camera can start with black frames. */
async function captureVisiblePhoto({ page, showPhoto }: Phone, photo: Uint8Array): Promise<void> {
  await showPhoto(photo);
  await pressButtons(page, "Capture");
  await page.waitForFunction(
    () => {
      const video = document.querySelector("video");
      const context = new OffscreenCanvas(1, 1).getContext("2d");
      if (video === null || context === null) return false;
      context.drawImage(video, 0, 0, 1, 1);
      return context.getImageData(0, 0, 1, 1).data[0] > 0;
    },
    undefined,
    { polling: 100 },
  );
  await pressButtons(page, "Take photo");
}

const tourWarnings: Tour = async ({ phone, recordState }) => {
  const { page } = phone;
  await captureVisiblePhoto(phone, await renderSamplePhoto("wrong-paper", 2));
  await recordState("camera-wrong-paper", "This sheet looks like a different exam paper");
  await pressButtons(page, "Back");
  await recordState("student-pending-shot", "1 photo needs an answer");
  await pressButtons(page, /^1 photo needs an answer/, "Retake", "Back");

  await captureVisiblePhoto(phone, await renderSamplePhoto("plain", 1));
  await recordState("camera-new-booklet", "Page 1 is already captured");
  await pressButtons(page, "Discard new");

  await captureVisiblePhoto(phone, await renderSamplePhoto("no-number", 3));
  await recordState("camera-no-number", "Which page is this?");
  await pressButtons(page, "Retake", "Back");
};

export const tourCamera: Tour = async (context) => {
  const { phone, server, school, recordState } = context;
  const { page } = phone;
  await signIn(page, server.mailbox, school.teacher.email);
  await openClass(page, "Class 7B");
  await openStudent(page, 3);

  await phone.showPhoto(await renderSamplePhoto("angled", 9));
  await pressButtons(page, "Capture");
  await recordState("camera-offer", "Try Hands-free");
  await pressButtons(page, "Not now");
  await recordState("camera", "Next student");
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

  await captureVisiblePhoto(phone, await renderFrameFillingPhoto());
  await recordState("student-edges-not-found", "tap to set the corners");

  await page.context().clearPermissions();
  await pressButtons(page, "Capture");
  await recordState("camera-denied", /settings/i);
};
