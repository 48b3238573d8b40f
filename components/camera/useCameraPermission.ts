import { useEffect, useState } from "react";
import { AppState } from "react-native";

import { usePorts } from "@/contexts/PortsContext";

type PermissionStatus = "checking" | "granted" | "denied";

/** Prompts once, then notices a permission that is granted in the system settings. */
export function useCameraPermission(): PermissionStatus {
  const { camera } = usePorts();
  const [status, setStatus] = useState<PermissionStatus>("checking");

  useEffect(() => {
    camera
      .hasPermission()
      .then((isGranted) => isGranted || camera.requestPermission())
      .then((isGranted) => setStatus(isGranted ? "granted" : "denied"))
      .catch(() => setStatus("denied"));
  }, [camera]);

  useEffect(() => {
    if (status !== "denied") return;
    // Android's prompt itself backgrounds the app, so prompting here would never end.
    const subscription = AppState.addEventListener("change", async (appState) => {
      if (appState === "active" && (await camera.hasPermission())) setStatus("granted");
    });
    return () => subscription.remove();
  }, [camera, status]);

  return status;
}
