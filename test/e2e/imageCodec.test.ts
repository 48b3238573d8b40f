import sharp from "sharp";
import { beforeAll, expect, inject, test } from "vitest";

import { openPhone, type Phone } from "@/dev/harness/phone";
import { photographSheet } from "@/test/support/pageScenes";

let phone: Phone;
beforeAll(async () => {
  phone = await openPhone({ appUrl: inject("appUrl"), serverUrl: null });
  await phone.page.waitForFunction("window.sheafPorts");
  return () => phone.close();
});

/** Runs the app's own page reader, whose codec is expo-image-manipulator. */
function scanInApp(jpeg: Buffer) {
  return phone.page.evaluate(async (base64) => {
    const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
    const photo = await window.sheafPorts.app.pageReader.openPhoto(bytes);
    const { marker, geometry } = await photo.readPage();
    const page = await photo.renderPage(geometry);
    photo.dispose();
    return { marker, storedBytes: Array.from(page.jpeg) };
  }, jpeg.toString("base64"));
}

test("shrinks, reads and stores a 5 MP still with an EXIF rotation", async () => {
  const { jpeg } = await photographSheet({}, { width: 1944, height: 2592, exifOrientation: 6 });
  const { marker, storedBytes } = await scanInApp(jpeg);
  expect(marker).toMatchObject({ pageNo: 4 });
  const metadata = await sharp(Buffer.from(storedBytes)).metadata();
  expect(metadata).toMatchObject({ format: "jpeg", width: 1414, height: 2000 });
});

test("rejects a file that is not an image", async () => {
  await expect(scanInApp(Buffer.from("<html></html>"))).rejects.toThrow("not a known image");
});
