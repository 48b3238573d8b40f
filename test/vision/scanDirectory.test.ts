import { mkdtemp, readdir, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { beforeAll, expect, test } from "vitest";

import { createNodePageReader } from "@/dev/node/pageReader";
import { scanDirectory } from "@/dev/scan/scanDirectory";
import { MARKER_TEXT, photographSheet } from "@/test/support/pageScenes";

let inputDirectory: string;
beforeAll(async () => {
  inputDirectory = await mkdtemp(path.join(tmpdir(), "sheaf-scan-"));
  await writeFile(path.join(inputDirectory, "empty.jpg"), "");
  await writeFile(path.join(inputDirectory, "notes.txt"), "Not a photo");
  await writeFile(path.join(inputDirectory, "page.jpg"), (await photographSheet()).jpeg);
  return () => rm(inputDirectory, { recursive: true });
});

test("writes a result for every photo, and a page for every readable one", async () => {
  const outputDirectory = path.join(inputDirectory, "output");
  await scanDirectory(await createNodePageReader(), inputDirectory, outputDirectory);

  const lines = (await readFile(path.join(outputDirectory, "results.jsonl"), "utf8"))
    .trim()
    .split("\n");
  expect(lines.map((line) => JSON.parse(line))).toMatchObject([
    { file: "empty.jpg", pageNo: null, error: "The image has 0 bytes" },
    { file: "page.jpg", marker: MARKER_TEXT, pageNo: 4, blurred: false },
  ]);
  expect((await readdir(outputDirectory)).sort()).toEqual(["page.jpg", "results.jsonl"]);
});

test("refuses to overwrite the photos", async () => {
  const scan = scanDirectory(await createNodePageReader(), inputDirectory, `${inputDirectory}/.`);
  await expect(scan).rejects.toThrow("would be overwritten");
});
