import { useShallow } from "zustand/react/shallow";

import { Notice } from "@/components/ui/Notice";
import { useAccountState } from "@/contexts/AccountContext";
import { useCurrentTime } from "@/contexts/useCurrentTime";
import { describeSyncProblem } from "@/utils/sessionText";

/** Says so when the roster on screen is the cached copy. */
export function SyncNotice() {
  const syncState = useAccountState(
    useShallow(({ isOnline, syncError, lastSyncedAt }) => ({ isOnline, syncError, lastSyncedAt })),
  );
  const title = describeSyncProblem(syncState, useCurrentTime());
  return title === null ? null : <Notice tone="neutral" icon="cloud-off" title={title} />;
}
