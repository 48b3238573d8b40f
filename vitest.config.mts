import { availableParallelism } from "node:os";

import { defineConfig } from "vitest/config";

const coreCount = availableParallelism();

export default defineConfig({
  resolve: { alias: { "@": import.meta.dirname } },
  test: {
    testTimeout: 60_000,
    hookTimeout: 120_000,
    globalSetup: ["test/support/globalSetup.ts"],
    projects: [
      {
        extends: true,
        test: {
          name: "node",
          include: ["test/**/*.test.ts"],
          exclude: ["test/e2e/**"],
          // More workers would exceed PostgreSQL's default limit of 100 connections.
          maxWorkers: Math.min(coreCount, 6),
        },
      },
      {
        extends: true,
        test: {
          name: "e2e",
          include: ["test/e2e/**/*.test.ts"],
          globalSetup: ["test/support/e2eSetup.ts"],
          testTimeout: 240_000,
          expect: { poll: { timeout: 30_000, interval: 100 } },
          sequence: { groupOrder: 1 },
          // Each Chromium keeps more than one core busy while its camera is open.
          maxWorkers: coreCount >= 8 ? 4 : 2,
        },
      },
    ],
  },
});
