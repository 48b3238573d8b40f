import { once } from "node:events";
import { type AddressInfo, connect, createServer, type Socket } from "node:net";

/** `reset` drops every connection. `silent` keeps connections open and discards their data. */
export type ProxyMode = "forward" | "reset" | "silent";

/** Puts a loopback proxy before `targetUrl`, to simulate an outage without stopping the service. */
export async function startTcpProxy(targetUrl: string, defaultPort?: number) {
  const target = new URL(targetUrl);
  const sockets = new Set<Socket>();
  let mode: ProxyMode = "forward";
  let lostResponseTrigger: string | null = null;

  const server = createServer((client) => {
    if (mode === "reset") return void client.destroy();
    const upstream = connect(Number(target.port || defaultPort), target.hostname);
    let isResponseLost = false;

    client.on("data", (data) => {
      if (lostResponseTrigger !== null && data.includes(lostResponseTrigger)) {
        isResponseLost = true;
        lostResponseTrigger = null;
      }
      if (mode === "forward") upstream.write(data);
    });
    upstream.on("data", (data) => {
      if (isResponseLost) client.destroy();
      else if (mode === "forward") client.write(data);
    });
    for (const [socket, peer] of [
      [client, upstream],
      [upstream, client],
    ]) {
      sockets.add(socket.setNoDelay());
      socket.on("error", () => {});
      socket.on("close", () => {
        sockets.delete(socket);
        peer.destroy();
      });
    }
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  const url = new URL(targetUrl);
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;

  function setMode(newMode: ProxyMode) {
    mode = newMode;
    if (mode === "reset") sockets.forEach((socket) => socket.destroy());
  }

  return {
    url: url.href,
    setMode,
    /** Forwards the next request that contains `text`, and drops the connection at its response. */
    loseResponseTo(text: string) {
      lostResponseTrigger = text;
    },
    stop() {
      setMode("reset");
      server.close();
    },
  };
}

export type TcpProxy = Awaited<ReturnType<typeof startTcpProxy>>;
