import { useMemo } from "react";

import { useAccountState, usePendingShots } from "@/contexts/AccountContext";
import type { SessionView } from "@/offline/views";
import { type HandBackSection, listHandBackSections } from "@/utils/handBack";

export function useHandBackSections(session: SessionView): HandBackSection[] {
  const shots = usePendingShots(session.id);
  const jobs = useAccountState((state) => state.queue.jobs);
  return useMemo(() => listHandBackSections(session, shots, jobs), [session, shots, jobs]);
}
