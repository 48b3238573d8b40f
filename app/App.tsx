import MaterialIcons from "@expo/vector-icons/MaterialIcons";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { useStore } from "zustand";

import { ErrorBoundary } from "@/components/ErrorBoundary";
import { RecoveryScreen } from "@/components/RecoveryScreen";
import { AccountProvider } from "@/contexts/AccountContext";
import type { AppPorts } from "@/contexts/appPorts";
import { ModalProvider } from "@/contexts/ModalContext";
import { PortsProvider, useClientState, usePorts } from "@/contexts/PortsContext";
import { ThemeProvider } from "@/contexts/ThemeContext";
import { ToastProvider } from "@/contexts/ToastContext";

import { SignInScreen } from "./auth/SignInScreen";
import { RootNavigator } from "./RootNavigator";

const FONTS = {
  ...MaterialIcons.font,
  "GoogleSansFlex-Regular": require("@/assets/fonts/GoogleSansFlex-Regular.ttf"),
  "GoogleSansFlex-Medium": require("@/assets/fonts/GoogleSansFlex-Medium.ttf"),
  "GoogleSansFlex-SemiBold": require("@/assets/fonts/GoogleSansFlex-SemiBold.ttf"),
  "GoogleSansFlex-Bold": require("@/assets/fonts/GoogleSansFlex-Bold.ttf"),
  "JetBrainsMono-Medium": require("@/assets/fonts/JetBrainsMono-Medium.ttf"),
};

export function App({ ports }: { ports: AppPorts }) {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isAuthKnown = useStore(ports.client.store, (state) => state.auth.status !== "loading");
  // After a font error the app stays usable in the system font.
  const areFontsSettled = areFontsLoaded || fontError !== null;

  useEffect(() => {
    void ports.client.start();
  }, [ports]);

  useEffect(() => {
    if (areFontsSettled && isAuthKnown) SplashScreen.hide();
  }, [areFontsSettled, isAuthKnown]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <PortsProvider value={ports}>
          <ThemeProvider>
            <ErrorBoundary>{areFontsSettled && <AuthSwitch />}</ErrorBoundary>
          </ThemeProvider>
        </PortsProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function AuthSwitch() {
  const { client } = usePorts();
  const auth = useClientState((state) => state.auth);

  switch (auth.status) {
    case "loading":
      return null;
    case "storage_error":
      return (
        <RecoveryScreen
          title="Sheaf could not open its storage"
          message="Nothing has been removed. Check that this phone has some free space, then try again."
          onRetry={() => void client.start()}
        />
      );
    case "signed_out":
      return <SignInScreen isSigningIn={auth.isSigningIn} error={auth.error} />;
    case "signed_in":
      // Navigation, modals and toasts live under the account, so sign-out unmounts them in one
      // commit, with no exit animation that could still draw the previous user's data.
      return (
        <AccountProvider key={auth.account.user.id} value={auth.account}>
          <ModalProvider>
            <ToastProvider>
              <RootNavigator />
            </ToastProvider>
          </ModalProvider>
        </AccountProvider>
      );
  }
}
