import { describe, expect, test } from "vitest";

import { DEMO_USERS } from "@/dev/demo/demoSchool";
import { findBundleProblems } from "@/dev/release/bundleChecks";
import { findAndroidProblems, findIosProblems } from "@/dev/release/nativeChecks";
import { findPinProblems } from "@/dev/release/versionPins";

// `npm run check:release` shows that the real build passes. These tests show that each check can fail.

test("reports a nested package from another SDK", () => {
  const packages = { "node_modules/a/node_modules/expo-font": { version: "58.0.1" } };

  expect(findPinProblems(packages, { "expo-font": "~57.0.4" })).toEqual([
    expect.stringContaining("58.0.1"),
  ]);
});

describe("bundle", () => {
  test.each([
    ["dev/standins/standInApi.ts", "", "not part of the app"],
    ["app/App.tsx", `"${DEMO_USERS.teacher.email}"`, "test login"],
    ["node_modules/a/index.js", "pages.toSorted()", "Hermes lacks"],
    ["device/api.ts", 'fetch("http://sheaf.example")', "plain HTTP"],
    ["device/network.ts", "configure({})", "NetInfo"],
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
    "URL scheme",
  ])("iOS reports %s", (expectedText) => {
    expect(findIosProblems(project)).toContainEqual(expect.stringContaining(expectedText));
  });

  test.each(["RECORD_AUDIO", "usesCleartextTraffic", "allowBackup", "ML Kit", "URL scheme"])(
    "Android reports %s",
    (expectedText) => {
      expect(findAndroidProblems(project)).toContainEqual(expect.stringContaining(expectedText));
    },
  );
});
