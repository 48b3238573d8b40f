import { createContext } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import type { Account } from "@/offline/types";
import type { AccountState, PendingShot, SessionView, StudentView } from "@/offline/views";

import { useRequiredContext } from "./useRequiredContext";

const AccountContext = createContext<Account | null>(null);

export const AccountProvider = AccountContext.Provider;

export function useAccount(): Account {
  return useRequiredContext(AccountContext, "AccountProvider");
}

/** `selector` must return a stable reference. Wrap it in `useShallow` if it builds an object. */
export function useAccountState<Slice>(selector: (state: AccountState) => Slice): Slice {
  return useStore(useAccount().store, selector);
}

export function findSession(state: AccountState, sessionId: string): SessionView | undefined {
  return state.sessions?.find((session) => session.id === sessionId);
}

/** Returns undefined once the office has unassigned the session. */
export function useSession(sessionId: string): SessionView | undefined {
  return useAccountState((state) => findSession(state, sessionId));
}

/** Returns undefined once the office has removed the student or unassigned the session. */
export function useStudent(sessionId: string, studentId: string): StudentView | undefined {
  return useAccountState((state) =>
    findSession(state, sessionId)?.students.find((student) => student.id === studentId),
  );
}

/** Oldest first. */
export function usePendingShots(sessionId: string): PendingShot[] {
  return useAccountState(
    useShallow((state) => state.pendingShots.filter((shot) => shot.sessionId === sessionId)),
  );
}
