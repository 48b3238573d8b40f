import "@/global.css";

import { registerRootComponent } from "expo";
import * as SplashScreen from "expo-splash-screen";

import type { AppPorts } from "@/contexts/appPorts";

import { App } from "./App";

/** Registers the app with `ports`. An entry point calls this once. */
export function startApp(ports: AppPorts): void {
  void SplashScreen.preventAutoHideAsync();
  registerRootComponent(function Root() {
    return <App ports={ports} />;
  });
}
