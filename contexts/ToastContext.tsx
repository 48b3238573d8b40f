import { createContext, type PropsWithChildren, useContext, useEffect, useState } from "react";

import { useAnnouncement } from "./useAnnouncement";
import { useRequiredContext } from "./useRequiredContext";

const TOAST_DURATION_MS = 6000;

export interface Toast {
  message: string;
  onUndo?(): void;
}

const CurrentToastContext = createContext<Toast | null>(null);
const SetToastContext = createContext<((toast: Toast | null) => void) | null>(null);

export function ToastProvider({ children }: PropsWithChildren) {
  const [toast, setToast] = useState<Toast | null>(null);
  useAnnouncement(toast?.message ?? null);

  useEffect(() => {
    if (toast === null) return;
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <SetToastContext.Provider value={setToast}>
      <CurrentToastContext.Provider value={toast}>{children}</CurrentToastContext.Provider>
    </SetToastContext.Provider>
  );
}

/** Returns a stable function that replaces the toast, or hides it if given null. */
export function useSetToast(): (toast: Toast | null) => void {
  return useRequiredContext(SetToastContext, "ToastProvider");
}

export function useCurrentToast(): Toast | null {
  return useContext(CurrentToastContext);
}
