import { expect, inject, test } from "vitest";

import { playPile } from "@/dev/bench/class/playPile";

// A two-student cut of `npm run bench:class`. Reaching the camera and turning Hands-free on is 4 taps.

test("two plain booklets of 12 pages cost one tap between them", async () => {
  const result = await playPile(inject("appUrl"), {
    kind: "plain",
    studentCount: 2,
    pageCount: 12,
    seed: 1,
  });

  expect(result).toMatchObject({ filed: 24, misfiled: 0, doubled: 0, tapCount: 5, anomalies: [] });
});

test("shuffled named booklets file themselves", async () => {
  const result = await playPile(inject("appUrl"), {
    kind: "named",
    studentCount: 2,
    pageCount: 2,
    seed: 1,
  });

  expect(result).toMatchObject({ filed: 4, misfiled: 0, doubled: 0, tapCount: 4, anomalies: [] });
});

test("a shuffled plain booklet shown without changing student is not misfiled", async () => {
  const result = await playPile(inject("appUrl"), {
    kind: "shuffled",
    studentCount: 2,
    pageCount: 2,
    seed: 1,
  });

  expect(result).toMatchObject({ filed: 4, misfiled: 0, doubled: 0, anomalies: [] });
});
