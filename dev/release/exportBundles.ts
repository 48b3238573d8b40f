import { readFile } from "node:fs/promises";
import { SourceMap, type SourceMapping } from "node:module";
import path from "node:path";

import { runExpo } from "@/dev/start/expoCli";

import type { BundleModule } from "./bundleChecks";

export const PLATFORMS = ["ios", "android"] as const;
const GENERATED_SOURCE = "(generated code)";
export const RELEASE_ENVIRONMENT = { EXPO_PUBLIC_SERVER_URL: "https://sheaf.example" };

/** Exports the release entry for both platforms, as JavaScript so that it can be inspected. */
export async function exportBundles(outputDirectory: string): Promise<void> {
  const platformArgs = PLATFORMS.flatMap((platform) => ["--platform", platform]);
  await runExpo(
    ["export", ...platformArgs, "--no-bytecode", "--output-dir", outputDirectory, "--source-maps"],
    RELEASE_ENVIRONMENT,
  );
}

export async function readBundlePath(outputDirectory: string, platform: string): Promise<string> {
  const metadata = JSON.parse(await readFile(path.join(outputDirectory, "metadata.json"), "utf8"));
  return path.join(outputDirectory, metadata.fileMetadata[platform].bundle);
}

/** Splits an exported bundle into its source modules, using its source map. */
export async function readBundleModules(bundlePath: string): Promise<BundleModule[]> {
  const sourceMap = new SourceMap(JSON.parse(await readFile(`${bundlePath}.map`, "utf8")));

  const codeBySource = new Map(sourceMap.payload.sources.map((source) => [source, ""]));
  const lines = (await readFile(bundlePath, "utf8")).split("\n");
  lines.forEach((line, lineIndex) => {
    // No line holds more than one module. Its start and end are Metro's unmapped wrapper.
    const entry: Partial<SourceMapping> = sourceMap.findEntry(lineIndex, line.length / 2);
    const source = entry.originalSource ?? GENERATED_SOURCE;
    codeBySource.set(source, (codeBySource.get(source) ?? "") + line);
  });
  return [...codeBySource].map(([source, code]) => ({ path: source.replace(/^\//, ""), code }));
}
