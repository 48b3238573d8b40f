import { existsSync } from "node:fs";
import { cp, mkdir, readFile, symlink } from "node:fs/promises";
import path from "node:path";

import plist from "@expo/plist";
import { AndroidConfig, type InfoPlist } from "expo/config-plugins";

import { REPOSITORY_ROOT, runExpo } from "@/dev/start/expoCli";

import { RELEASE_ENVIRONMENT } from "./exportBundles";

export type AndroidManifest = AndroidConfig.Manifest.AndroidManifest;

export interface NativeProject {
  infoPlist: InfoPlist;
  appDelegate: string;
  appManifest: AndroidManifest;
  /** Gradle merges these into the app's manifest. */
  libraryManifests: AndroidManifest[];
}

const PREBUILD_INPUTS = ["package.json", "app.config.js", "assets", "plugins"];

/** Generates the iOS and Android projects in `directory`, which needs neither platform's SDK. */
export async function generateNativeProject(
  directory: string,
  packageLocations: string[],
): Promise<NativeProject> {
  // Prebuild rewrites package.json, so it runs on a copy.
  await mkdir(directory);
  for (const input of PREBUILD_INPUTS) {
    await cp(path.join(REPOSITORY_ROOT, input), path.join(directory, input), { recursive: true });
  }
  await symlink(
    path.join(REPOSITORY_ROOT, "node_modules"),
    path.join(directory, "node_modules"),
    "junction",
  );
  const templatePath = path.join(REPOSITORY_ROOT, "node_modules/expo/template.tgz");
  await runExpo(
    ["prebuild", directory, "--no-install", "--template", templatePath],
    RELEASE_ENVIRONMENT,
  );

  const { readAndroidManifestAsync } = AndroidConfig.Manifest;
  const libraryManifestPaths = packageLocations
    .map((location) => path.join(REPOSITORY_ROOT, location, "android/src/main/AndroidManifest.xml"))
    .filter((manifestPath) => existsSync(manifestPath));
  return {
    infoPlist: plist.parse(await readFile(path.join(directory, "ios/Sheaf/Info.plist"), "utf8")),
    appDelegate: await readFile(path.join(directory, "ios/Sheaf/AppDelegate.swift"), "utf8"),
    appManifest: await readAndroidManifestAsync(
      path.join(directory, "android/app/src/main/AndroidManifest.xml"),
    ),
    libraryManifests: await Promise.all(libraryManifestPaths.map(readAndroidManifestAsync)),
  };
}
