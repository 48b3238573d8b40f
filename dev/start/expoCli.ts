import { type ChildProcess, spawn, type StdioOptions } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { text } from "node:stream/consumers";

export const REPOSITORY_ROOT = path.resolve(__dirname, "../..");

const EXPO_CLI_PATH = path.join(REPOSITORY_ROOT, "node_modules/expo/bin/cli");
/** Stops the CLI from contacting Expo's services and from downloading DevTools. */
const OFFLINE_ENVIRONMENT = {
  EXPO_NO_TELEMETRY: "1",
  EXPO_OFFLINE: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
};

export function spawnExpo(
  args: string[],
  environment: Record<string, string>,
  stdio: StdioOptions,
): ChildProcess {
  return spawn(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd: REPOSITORY_ROOT,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...environment },
    stdio,
  });
}

/** Runs a production Expo command. Resolves to its standard output, or rejects with all output. */
export async function runExpo(
  args: string[],
  environment: Record<string, string> = {},
): Promise<string> {
  const child = spawnExpo(args, { NODE_ENV: "production", ...environment }, [
    "ignore",
    "pipe",
    "pipe",
  ]);
  const [stdout, stderr, [exitCode]] = await Promise.all([
    text(child.stdout!),
    text(child.stderr!),
    once(child, "close"),
  ]);
  if (exitCode !== 0) {
    throw new Error(`expo ${args.join(" ")} exited with code ${exitCode}\n${stdout}\n${stderr}`);
  }
  return stdout;
}
