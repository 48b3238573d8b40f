import { afterAll, beforeAll, expect, test } from "vitest";

import { runSimulation } from "@/dev/bench/faults/simulation";
import { startTestServer, type TestServer } from "@/dev/services/testServer";

const SEEDS = Array.from({ length: 24 }, (_, index) => index + 1);
let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

test.for(SEEDS)("seed %d loses, doubles and leaks nothing", async (seed) => {
  expect((await runSimulation(server, seed)).violations).toEqual([]);
});

test("a seed replays event for event", async () => {
  const { trace, storedPageCount } = await runSimulation(server, 5);
  expect(storedPageCount).toBeGreaterThan(0);
  expect((await runSimulation(server, 5)).trace).toEqual(trace);
});

test.for([
  ["assume-receipt", "lost"],
  ["no-transactions", "lost"],
  ["no-backups", "lost"],
  ["set-aside-uploads", "lost"],
  ["new-id-on-retry", "doubled"],
  ["no-owner-filter", "leaked"],
  ["no-supersedes", "diverged"],
  ["parallel-repeats", "other"],
] as const)(
  "the sabotage %s is reported as %s",
  { timeout: 180_000 },
  async ([sabotage, expectedKind]) => {
    const kinds: string[] = [];
    for (let seed = 1; seed <= 100; seed++) {
      const { violations } = await runSimulation(server, seed, sabotage);
      kinds.push(...violations.map(({ kind }) => kind));
      if (kinds.includes(expectedKind)) break;
    }
    expect(kinds).toContain(expectedKind);
  },
);
