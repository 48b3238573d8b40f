import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { describe, expect, onTestFinished, test } from "vitest";

import { DEMO_USERS } from "@/dev/demo/demoSchool";
import { findBundleProblems } from "@/dev/release/bundleChecks";
import { findCompilerProblems, IS_COMPILER_AVAILABLE } from "@/dev/release/hermesCompiler";
import { findAndroidProblems, findIosProblems } from "@/dev/release/nativeChecks";
import { findPinProblems } from "@/dev/release/versionPins";

// `npm run check:release` shows that the real build passes. These tests show that each check can fail.

test("reports a nested package from another SDK", () => {
  const packages = { "node_modules/a/node_modules/expo-font": { version: "58.0.1" } };

  expect(findPinProblems(packages, { "expo-font": "~57.0.4" })).toEqual([
    expect.stringContaining("58.0.1"),
  ]);
});

test.runIf(IS_COMPILER_AVAILABLE)("reports a bundle that Hermes cannot compile", async () => {
  const directory = await mkdtemp(path.join(tmpdir(), "sheaf-bundle-"));
  onTestFinished(() => rm(directory, { recursive: true }));
  const bundlePath = path.join(directory, "index.js");
  await writeFile(bundlePath, "var pattern = /(/;");

  expect(await findCompilerProblems(bundlePath)).toEqual([
    expect.stringContaining("Invalid regular expression"),
  ]);
});

describe("bundle", () => {
  test.each([
    ["dev/standins/standInApi.ts", "", "not part of the app"],
    ["app/App.tsx", `"${DEMO_USERS.teacher.email}"`, "test login"],
    ["node_modules/a/index.js", "pages.toSorted()", "Hermes lacks"],
    ["device/api.ts", 'fetch("http://sheaf.example")', "plain HTTP"],
    ["device/network.ts", "configure({})", "NetInfo"],
    ["app/App.tsx", 'className:"bg-page"', "styles are missing"],
  ])("%s containing %j is reported as %j", (path, code, expectedText) => {
    expect(findBundleProblems([{ path, code }])).toContainEqual(
      expect.stringContaining(expectedText),
    );
  });
});

describe("native project with library defaults", () => {
  const createPermission = (name: string) => ({
    $: { "android:name": `android.permission.${name}` },
  });
  const project = {
    infoPlist: {
      NSCameraUsageDescription: "Camera",
      NSMicrophoneUsageDescription: "Microphone",
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: true },
    },
    appDelegate: "",
    appManifest: {
      manifest: {
        "uses-permission": [createPermission("CAMERA")],
        application: [{ $: { "android:allowBackup": "true" } }],
      },
    },
    libraryManifests: [{ manifest: { "uses-permission": [createPermission("RECORD_AUDIO")] } }],
  };

  test.each([
    "NSMicrophoneUsageDescription",
    "NSAllowsArbitraryLoads",
    "iCloud",
    "UIBackgroundModes",
    "portrait",
    "URL scheme",
  ])("iOS reports %s", (expectedText) => {
    expect(findIosProblems(project)).toContainEqual(expect.stringContaining(expectedText));
  });

  test.each([
    "RECORD_AUDIO",
    "usesCleartextTraffic",
    "allowBackup",
    "dataExtractionRules",
    "supportsRtl",
    "portrait",
    "ML Kit",
    "URL scheme",
  ])("Android reports %s", (expectedText) => {
    expect(findAndroidProblems(project)).toContainEqual(expect.stringContaining(expectedText));
  });
});
