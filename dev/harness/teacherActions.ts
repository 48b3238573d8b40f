import type { Locator, Page } from "playwright-core";

import type { Mailbox } from "@/dev/services/mailbox";

import type { Phone } from "./phone";

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole("button", { name, exact: true });
}

/** Presses `buttonName`, then enters `email` and its mailed code on the server's sign-in page. */
export async function signIn(
  page: Page,
  mailbox: Mailbox,
  email: string,
  buttonName = "Sign in with school account",
): Promise<void> {
  const [popup] = await Promise.all([
    page.waitForEvent("popup"),
    getButton(page, buttonName).click(),
  ]);
  await popup.getByLabel("School e-mail address").fill(email);
  await getButton(popup, "Send code").click();
  await popup.getByLabel("6-digit code").fill(await mailbox.waitForCode(email));
  await Promise.all([
    popup.waitForEvent("close"),
    getButton(popup, "Sign in").click({ noWaitAfter: true }),
  ]);
}

export function openTab(page: Page, name: "Sessions" | "Uploads" | "Account"): Promise<void> {
  return page.getByRole("tab", { name }).click();
}

/** From Sessions to Class list. */
export function openClass(page: Page, className: string): Promise<void> {
  return page.getByTestId("sessions-screen").getByRole("button", { name: className }).click();
}

/** From Class list to Student capture. */
export function openStudent(page: Page, rosterNo: number): Promise<void> {
  return page.getByTestId(`student-row-${rosterNo}`).click();
}

/** From Student capture: opens the camera on `photo` and presses the shutter. */
export async function capturePhoto(phone: Phone, photo: Uint8Array): Promise<void> {
  await phone.showPhoto(photo);
  await getButton(phone.page, "Capture").click();
  await getButton(phone.page, "Take photo").click();
}
