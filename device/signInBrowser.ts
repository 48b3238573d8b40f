import * as Linking from "expo-linking";
import { openAuthSessionAsync } from "expo-web-browser";

import type { SignInBrowser } from "@/offline/ports";

export function createSignInBrowser(serverUrl: string): SignInBrowser {
  const redirectUri = Linking.createURL("sign-in");
  return {
    redirectUri,

    async openSignInPage(query) {
      const result = await openAuthSessionAsync(
        `${serverUrl}/auth/sign-in?${new URLSearchParams(query).toString()}`,
        redirectUri,
        { preferEphemeralSession: true },
      );
      return result.type === "success" ? result.url : null;
    },

    // Android can report "dismiss" before the redirect arrives, or kill the app while the teacher
    // reads the e-mailed code. The redirect then arrives only as a deep link.
    subscribeToRedirects(listener) {
      function handleUrl(url: string | null) {
        if (url?.startsWith(redirectUri)) listener(url);
      }
      void Linking.getInitialURL().then(handleUrl);
      const subscription = Linking.addEventListener("url", ({ url }) => handleUrl(url));
      return () => subscription.remove();
    },
  };
}
