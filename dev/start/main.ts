import { once } from "node:events";
import path from "node:path";
import { parseArgs } from "node:util";

import { APP_REDIRECT_URI } from "@/contract/auth";
import { DEMO_USERS } from "@/dev/demo/demoSchool";
import { seedDemoSchool } from "@/dev/demo/seedDemoSchool";
import { startLocalServer } from "@/dev/services/localServer";
import { type MailboxMessage, startMailbox } from "@/dev/services/mailbox";
import {
  createDatabaseIfMissing,
  getDatabaseUrl,
  PostgresSetupError,
} from "@/dev/services/postgres";

import { checkPortIsFree, findLanAddress, NetworkSetupError } from "./addresses";
import { REPOSITORY_ROOT, spawnExpo } from "./expoCli";
import { startToolsServer } from "./toolsServer";

const SERVER_PORT = 4000;
const APP_PORT = 8081;
const PHONE_BUNDLER_PORT = 8082;
const SERVER_URL = `http://localhost:${SERVER_PORT}`;
const APP_ORIGIN = `http://localhost:${APP_PORT}`;

const stopCallbacks: (() => unknown)[] = [];

async function stopAndExit(exitCode: number): Promise<never> {
  for (const stop of stopCallbacks.splice(0).reverse()) await stop();
  process.exit(exitCode);
}

/** Starts the mailbox and the server with the demo school. Returns the mailbox's live list. */
async function startBackend(lanAddress: string | null): Promise<MailboxMessage[]> {
  const databaseUrl = getDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  await checkPortIsFree(SERVER_PORT);

  const mailbox = await startMailbox();
  stopCallbacks.push(mailbox.stop);

  const expoGoRedirectUris = lanAddress
    ? [`exp://${lanAddress}:${PHONE_BUNDLER_PORT}/--/sign-in`]
    : [];
  const server = await startLocalServer({
    databaseUrl,
    mediaDirectory: path.join(REPOSITORY_ROOT, ".data/media"),
    smtpUrl: mailbox.smtpUrl,
    host: lanAddress ? "0.0.0.0" : "127.0.0.1",
    port: SERVER_PORT,
    redirectUris: [APP_REDIRECT_URI, `${APP_ORIGIN}/sign-in`, ...expoGoRedirectUris],
    corsOrigins: [APP_ORIGIN],
  });
  stopCallbacks.push(server.stop);

  await seedDemoSchool(server.ports.db);
  return mailbox.messages;
}

async function startBundler(
  args: string[],
  port: number,
  environment: Record<string, string>,
): Promise<void> {
  await checkPortIsFree(port);
  const bundler = spawnExpo(["start", ...args, "--port", String(port)], environment, [
    "ignore",
    "inherit",
    "inherit",
  ]);
  const exited = once(bundler, "exit");
  const handleUnexpectedExit = (exitCode: number | null) => void stopAndExit(exitCode ?? 1);
  bundler.once("exit", handleUnexpectedExit);
  stopCallbacks.push(() => {
    bundler.off("exit", handleUnexpectedExit).kill();
    return exited;
  });
}

function printInstructions(hasServer: boolean, lanAddress: string | null): void {
  const lines = [`App      ${APP_ORIGIN}  (the first load builds it, which takes about a minute)`];
  if (hasServer) {
    lines.push(
      `         Sign in as ${DEMO_USERS.teacher.email}. The code arrives beside the app.`,
      `Office   ${SERVER_URL}/office`,
      `         Sign in as ${DEMO_USERS.administrator.email}.`,
    );
  } else {
    lines.push(
      "         There is no server. Choose the user and the upload behaviour beside the app.",
    );
  }
  if (lanAddress) lines.push(`Phone    Open exp://${lanAddress}:${PHONE_BUNDLER_PORT} in Expo Go.`);
  console.log(
    `\nSheaf is running. Ctrl-C stops it.\n\n${lines.map((line) => `  ${line}`).join("\n")}\n`,
  );
}

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: { lan: { type: "boolean" }, "stand-ins": { type: "boolean" } },
  });
  const hasServer = !values["stand-ins"];
  if (values.lan && !hasServer)
    throw new NetworkSetupError("A phone needs the server. Run `npm run dev -- --lan`.");
  const lanAddress = values.lan ? findLanAddress() : null;
  for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, () => void stopAndExit(0));

  const messages = hasServer ? await startBackend(lanAddress) : [];
  const tools = await startToolsServer({ appOrigin: APP_ORIGIN, messages });
  stopCallbacks.push(tools.stop);

  await startBundler(["dev/app", "--localhost"], APP_PORT, {
    EXPO_PUBLIC_DEV_SERVER_URL: hasServer ? SERVER_URL : "",
    EXPO_PUBLIC_DEV_TOOLS_URL: tools.url,
  });
  if (lanAddress) {
    await startBundler(["dev/phone", "--lan"], PHONE_BUNDLER_PORT, {
      EXPO_PUBLIC_DEV_SERVER_URL: `http://${lanAddress}:${SERVER_PORT}`,
      REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress,
    });
  }
  printInstructions(hasServer, lanAddress);
}

main().catch((error: unknown) => {
  const isSetupError = error instanceof PostgresSetupError || error instanceof NetworkSetupError;
  console.error(isSetupError ? error.message : error);
  return stopAndExit(1);
});
