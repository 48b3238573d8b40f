import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener("change", listener);
  return () => subscription.remove();
}

/** iOS is `inactive` under Control Centre or a system prompt, where the camera keeps running. */
export function useIsForeground(): boolean {
  return useSyncExternalStore(subscribeToAppState, () => AppState.currentState !== "background");
}
