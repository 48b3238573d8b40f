import { mkdir, readFile, rm } from "node:fs/promises";
import path from "node:path";

import sdkPins from "expo/bundledNativeModules.json";

import { REPOSITORY_ROOT } from "@/dev/start/expoCli";

import { findBundleProblems } from "./bundleChecks";
import { exportBundles, PLATFORMS, readBundleModules, readBundlePath } from "./exportBundles";
import { findCompilerProblems, IS_COMPILER_AVAILABLE } from "./hermesCompiler";
import { findAndroidProblems, findIosProblems } from "./nativeChecks";
import { generateNativeProject } from "./nativeProject";
import { findPinProblems } from "./versionPins";

const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, "out/release");

function reportProblems(subject: string, problems: string[]): void {
  console.log(`${problems.length === 0 ? "ok  " : "FAIL"} ${subject}`);
  for (const problem of problems) console.log(`     ${problem}`);
  if (problems.length > 0) process.exitCode = 1;
}

async function main(): Promise<void> {
  await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });

  const { packages } = JSON.parse(
    await readFile(path.join(REPOSITORY_ROOT, "package-lock.json"), "utf8"),
  );
  reportProblems("Versions", findPinProblems(packages, sdkPins));

  const project = await generateNativeProject(
    path.join(OUTPUT_DIRECTORY, "native"),
    Object.keys(packages),
  );
  reportProblems("iOS project", findIosProblems(project));
  reportProblems("Android project", findAndroidProblems(project));

  const bundleDirectory = path.join(OUTPUT_DIRECTORY, "bundles");
  await exportBundles(bundleDirectory);
  for (const platform of PLATFORMS) {
    const bundlePath = await readBundlePath(bundleDirectory, platform);
    const modules = await readBundleModules(bundlePath);
    reportProblems(`${platform} bundle (${modules.length} modules)`, findBundleProblems(modules));
    if (IS_COMPILER_AVAILABLE) {
      reportProblems(`${platform} bytecode`, await findCompilerProblems(bundlePath));
    } else {
      console.log(`skip ${platform} bytecode: Hermes has no compiler for Linux on ${process.arch}`);
    }
  }
}

void main();
