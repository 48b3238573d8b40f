import { existsSync } from "node:fs";
import path from "node:path";

import { type Browser, chromium } from "playwright-core";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];

/** Headless Chromium emulates a GPU, which is much slower than its plain software paths. */
const SOFTWARE_RENDERING_ARGS = ["--disable-gpu", "--disable-accelerated-2d-canvas"];

export function findChromium(): string {
  const searchPath: string = process.env.PATH ?? "";
  const candidates: string[] = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : searchPath
        .split(path.delimiter)
        .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)));
  const executablePath = candidates.find((candidate) => existsSync(candidate));
  if (!executablePath) {
    throw new Error(
      "Chromium was not found. Put it on PATH, or set CHROMIUM_PATH to its executable.",
    );
  }
  return executablePath;
}

export function getLaunchOptions(extraArgs: string[] = []) {
  return {
    executablePath: findChromium(),
    args: ["--disable-quic", "--disable-sync", ...SOFTWARE_RENDERING_ARGS, ...extraArgs],
  };
}

export function launchChromium(): Promise<Browser> {
  return chromium.launch(getLaunchOptions());
}
