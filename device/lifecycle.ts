import { AppState } from "react-native";

import type { AppLifecycle } from "@/offline/ports";

export const appLifecycle: AppLifecycle = {
  subscribe(listener) {
    const subscription = AppState.addEventListener("change", (state) => {
      // iOS reports "inactive" under system dialogs, while the app is still on screen.
      if (state === "active" || state === "background") listener(state === "active");
    });
    return () => subscription.remove();
  },
};
