import { useEffect } from "react";

import { useAccount } from "./AccountContext";

/** Polls for other phones' work on `sessionId` while the calling component is mounted. */
export function useSessionPolling(sessionId: string): void {
  const account = useAccount();
  useEffect(() => account.watchSession(sessionId), [account, sessionId]);
}
