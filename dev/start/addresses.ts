import { once } from "node:events";
import { createServer } from "node:net";
import { networkInterfaces } from "node:os";

/** Its message names the fix, so print it without a stack trace. */
export class NetworkSetupError extends Error {
  override readonly name = "NetworkSetupError";
}

export function findLanAddress(): string {
  const address =
    process.env.SHEAF_LAN_ADDRESS ??
    Object.values(networkInterfaces())
      .flat()
      .find((entry) => entry?.family === "IPv4" && !entry.internal)?.address;
  if (!address) {
    throw new NetworkSetupError(
      "No network address found for --lan. Join a network, or set SHEAF_LAN_ADDRESS.",
    );
  }
  return address;
}

export async function checkPortIsFree(port: number): Promise<void> {
  const server = createServer().listen(port, "127.0.0.1");
  await once(server, "listening").catch(() => {
    throw new NetworkSetupError(
      `Port ${port} is in use. Stop the program that uses it, then try again.`,
    );
  });
  await once(server.close(), "close");
}
