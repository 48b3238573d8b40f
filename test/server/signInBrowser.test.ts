// What only a browser enforces: the CSP, the opener policy and accessibility.
import { once } from "node:events";
import { createServer } from "node:http";

import axe from "axe-core";
import type { Browser, Page } from "playwright-core";
import { afterAll, beforeAll, expect, it } from "vitest";

import { APP_REDIRECT_URI } from "@/contract/auth";
import { launchChromium } from "@/dev/harness/chromium";
import { startTestServer, type TestServer } from "@/dev/services/testServer";
import { openSignIn } from "@/test/support/signInForms";

const webApp = createServer((_request, response) => response.end("app"));
let webAppUrl: string;
let server: TestServer;
let browser: Browser;
let email: string;

beforeAll(async () => {
  await once(webApp.listen(0, "127.0.0.1"), "listening");
  webAppUrl = `http://127.0.0.1:${webApp.address().port}/`;
  server = await startTestServer({ redirectUris: [APP_REDIRECT_URI, webAppUrl] });
  ({ email } = await server.createUser({ schoolId: (await server.createSchool()).id }));
  browser = await launchChromium();
});
afterAll(async () => {
  await browser.close();
  await server.stop();
  webApp.close();
});

async function typeCode(page: Page): Promise<void> {
  await page.getByLabel("School e-mail address").fill(email);
  await page.getByRole("button", { name: "Send code" }).click();
  await page.getByLabel("6-digit code").fill(await server.mailbox.waitForCode(email));
  await page.waitForLoadState();
}

it("returns to a web app from a popup that still has its opener", async () => {
  const page = await browser.newPage();
  await page.goto(webAppUrl);
  const { pageUrl } = openSignIn(server, { redirectUri: webAppUrl });
  const [popup] = await Promise.all([
    page.waitForEvent("popup"),
    page.evaluate((url) => void window.open(url), pageUrl),
  ]);

  await typeCode(popup);
  await popup.getByRole("button", { name: "Sign in" }).click();
  await popup.waitForURL(/grant=/);
  expect(await popup.evaluate(() => window.opener.location.href)).toBe(webAppUrl);
});

it("allows its forms to redirect to the listed apps only", async () => {
  const { headers } = await fetch(openSignIn(server).pageUrl);
  expect(headers.get("content-security-policy")).toContain(
    `form-action 'self' sheaf: ${new URL(webAppUrl).origin};`,
  );
});

it("ignores a second tap while the code is on its way", async () => {
  const page = await browser.newPage();
  await page.goto(openSignIn(server).pageUrl);
  await typeCode(page);

  const acceptedSubmits = await page
    .locator("form")
    .first()
    .evaluate((form) =>
      [1, 2].map(() =>
        form.dispatchEvent(new Event("submit", { bubbles: true, cancelable: true })),
      ),
    );
  expect(acceptedSubmits).toEqual([true, false]);
});

it.each(["light", "dark"] as const)(
  "has no accessibility violation in %s mode",
  async (colorScheme) => {
    const page = await browser.newPage({ colorScheme, viewport: { width: 320, height: 568 } });
    const listViolations = () =>
      page.evaluate(
        `${axe.source}; axe.run().then(({ violations }) => violations.map(({ id }) => id))`,
      );

    await page.goto(openSignIn(server).pageUrl);
    expect(await listViolations()).toEqual([]);
    await typeCode(page);
    expect(await listViolations()).toEqual([]);
  },
);
