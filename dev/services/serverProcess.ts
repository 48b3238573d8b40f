import { execSync, spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { createInterface } from "node:readline";

import packageJson from "@/package.json";

const ROOT_DIRECTORY = path.join(__dirname, "../..");
export const BUNDLE_DIRECTORY = path.join(ROOT_DIRECTORY, "server/dist");

/** The Node arguments of `npm start`, without the one that loads a developer's .env file. */
const START_ARGUMENTS = packageJson.scripts.start
  .replace("exec node ", "")
  .split(" ")
  .filter((argument) => !argument.startsWith("--env-file"));

/** What a TLS-terminating proxy adds. `buildEnvironment` declares loopback as that proxy. */
export const PROXY_HEADERS = { "x-forwarded-proto": "https" };

export function buildProductionBundle(): void {
  execSync("npm run build:server", { cwd: ROOT_DIRECTORY, stdio: "pipe" });
}

/**
 * Settings for the production server on a free loopback port. Nothing is inherited, so that a
 * developer's own S3_URL is never used.
 */
export function buildEnvironment(services: {
  databaseUrl: string;
  mediaDirectory: string;
  mailbox: { smtpUrl: string };
}): Record<string, string> {
  return {
    DATABASE_URL: services.databaseUrl,
    MEDIA_DIRECTORY: services.mediaDirectory,
    SMTP_URL: services.mailbox.smtpUrl,
    MAIL_FROM: "sign-in@sheaf.example",
    HOST: "127.0.0.1",
    PORT: "0",
    TRUSTED_PROXIES: "127.0.0.1",
  };
}

export interface ServerProcess {
  url: string;
  pid: number;
  logLines: string[];
  /** Resolves with the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Starts a bundled Fastify server in a child process and waits until it logs its address. */
export async function spawnServer(
  environment: Record<string, string>,
  nodeArguments = START_ARGUMENTS,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, nodeArguments, {
    cwd: ROOT_DIRECTORY,
    env: { NODE_ENV: "production", ...environment },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const exitCode = once(child, "close").then(([code]) => code as number | null);
  const logLines: string[] = [];

  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on("line", (line) => {
      logLines.push(line);
      const address = /Server listening at ([\w:/.]+)/.exec(line)?.[1];
      if (address) resolve(address);
    });
    exitCode.then(
      (code) => reject(new Error(`${nodeArguments.at(-1)} exited with code ${code}`)),
      reject,
    );
  });

  return {
    url,
    pid: child.pid!,
    logLines,
    stop(signal = "SIGTERM") {
      child.kill(signal);
      return exitCode;
    },
  };
}
