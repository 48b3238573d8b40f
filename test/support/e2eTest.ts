import { expect, inject, test } from "vitest";

import { seedDemoSchool } from "@/dev/demo/seedDemoSchool";
import { startServerForApp } from "@/dev/harness/appServer";
import { openPhone, type Phone } from "@/dev/harness/phone";
import type { TestServer } from "@/dev/services/testServer";

/** `test` with a server that holds the demo school, and a fresh install of the app. */
export const e2eTest = test.extend<{ server: TestServer; phone: Phone }>({
  // eslint-disable-next-line no-empty-pattern -- vitest reads a fixture's dependencies from this pattern.
  async server({}, runTest) {
    const server = await startServerForApp(inject("appUrl"));
    await seedDemoSchool(server.db);
    await runTest(server);
    await server.stop();
  },

  async phone({ server, task }, runTest) {
    const phone = await openPhone({ appUrl: inject("appUrl"), serverUrl: server.url });
    await runTest(phone);
    if (task.result?.state === "fail") {
      await phone.page.screenshot({ path: `out/failures/${task.name.replace(/\W+/g, "-")}.png` });
    }
    await phone.close();
    expect(phone.pageErrors).toEqual([]);
  },
});
