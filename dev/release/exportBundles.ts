import { readFile } from "node:fs/promises";
import { SourceMap } from "node:module";
import path from "node:path";

import { runExpo } from "@/dev/start/expoCli";

import type { BundleModule } from "./bundleChecks";

export const PLATFORMS = ["ios", "android"] as const;
export const RELEASE_ENVIRONMENT = { EXPO_PUBLIC_SERVER_URL: "https://sheaf.example" };

/** Exports the release entry for both platforms, as JavaScript so that it can be inspected. */
export async function exportBundles(outputDirectory: string): Promise<void> {
  const platformArgs = PLATFORMS.flatMap((platform) => ["--platform", platform]);
  await runExpo(
    ["export", ...platformArgs, "--no-bytecode", "--output-dir", outputDirectory, "--source-maps"],
    RELEASE_ENVIRONMENT,
  );
}

/** Splits an exported bundle into its source modules, using its source map. */
export async function readBundleModules(
  outputDirectory: string,
  platform: string,
): Promise<BundleModule[]> {
  const metadata = JSON.parse(await readFile(path.join(outputDirectory, "metadata.json"), "utf8"));
  const bundlePath = path.join(outputDirectory, metadata.fileMetadata[platform].bundle);
  const sourceMap = new SourceMap(JSON.parse(await readFile(`${bundlePath}.map`, "utf8")));

  // Metro's minifier writes each module on a line of its own.
  const lines = (await readFile(bundlePath, "utf8")).split("\n");
  const codeBySource = new Map(sourceMap.payload.sources.map((source) => [source, ""]));
  lines.forEach((line, lineIndex) => {
    const entry = sourceMap.findEntry(lineIndex, line.length);
    const source = "originalSource" in entry ? entry.originalSource : "node_modules/metro/prelude";
    codeBySource.set(source, (codeBySource.get(source) ?? "") + line);
  });
  return [...codeBySource].map(([source, code]) => ({ path: source.replace(/^\//, ""), code }));
}
