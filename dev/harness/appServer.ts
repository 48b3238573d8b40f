import { startTestServer, type TestServer } from "@/dev/services/testServer";

/** Starts an empty server that accepts sign-ins and API calls from the web app at `appUrl`. */
export function startServerForApp(appUrl: string): Promise<TestServer> {
  return startTestServer({ redirectUris: [`${appUrl}/sign-in`], corsOrigins: [appUrl] });
}
