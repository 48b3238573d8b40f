import { execFile } from "node:child_process";
import path from "node:path";
import { promisify } from "node:util";

import { REPOSITORY_ROOT } from "@/dev/start/expoCli";

/** The executables that React Native's own build runs. The package declares no `bin`. */
const COMPILER_PATHS: Record<string, string> = {
  darwin: "osx-bin/hermesc",
  linux: "linux64-bin/hermesc",
  win32: "win64-bin/hermesc.exe",
};

/** The Linux executable is built for x64 only. */
export const IS_COMPILER_AVAILABLE = process.platform !== "linux" || process.arch === "x64";

/** Compiles a bundle to bytecode next to it, and returns the compiler's errors. */
export async function findCompilerProblems(bundlePath: string): Promise<string[]> {
  const compilerPath = path.join(
    REPOSITORY_ROOT,
    "node_modules/hermes-compiler/hermesc",
    COMPILER_PATHS[process.platform],
  );
  const options = ["-emit-binary", "-O0", "-w", "-max-diagnostic-width=100"];
  try {
    await promisify(execFile)(compilerPath, [...options, "-out", `${bundlePath}.hbc`, bundlePath]);
    return [];
  } catch (error) {
    return [String(error)];
  }
}
