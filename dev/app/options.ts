export interface DevOptions {
  view: "tray" | "app";
  /** Null selects the stand-in API. */
  serverUrl: string | null;
  /** Serves the tray's sample sheets and mailbox. */
  toolsUrl: string;
}

/** `npm run dev` sets the environment variables. Tests use the query, as their ports vary. */
export function readDevOptions(): DevOptions {
  const query = new URLSearchParams(location.search);
  return {
    view: query.get("view") === "app" ? "app" : "tray",
    serverUrl: (query.get("server") ?? process.env.EXPO_PUBLIC_DEV_SERVER_URL) || null,
    toolsUrl: query.get("tools") ?? process.env.EXPO_PUBLIC_DEV_TOOLS_URL ?? "",
  };
}
