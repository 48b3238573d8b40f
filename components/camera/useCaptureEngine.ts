import { useState } from "react";

import type { RootStackParamList } from "@/app/routes";
import type { CaptureClock } from "@/capture/cameraTypes";
import { type CaptureEngine, createCaptureEngine } from "@/capture/captureEngine";
import { SheetHistory } from "@/capture/sheetHistory";
import { useAccount } from "@/contexts/AccountContext";
import { usePorts } from "@/contexts/PortsContext";
import { useHaptics } from "@/contexts/useHaptics";
import type { Account } from "@/offline/types";

const clock: CaptureClock = {
  getMonotonicTime: () => performance.now(),
  startTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};

/** Outlives the screen: the last sheet may still lie there when the camera reopens for the next student. */
const historyByAccount = new WeakMap<Account, SheetHistory>();

/** Creates one engine for the lifetime of the Camera screen. */
export function useCaptureEngine(params: RootStackParamList["Camera"]): CaptureEngine {
  const account = useAccount();
  const { pageReader } = usePorts();
  const playFeedback = useHaptics();

  const [engine] = useState(() => {
    const history = historyByAccount.get(account) ?? new SheetHistory();
    historyByAccount.set(account, history);
    const { sessionId, studentId, intent = { kind: "page" } } = params;
    return createCaptureEngine({
      account,
      sessionId,
      studentId,
      intent,
      history,
      pageReader,
      clock,
      playFeedback,
    });
  });
  return engine;
}
