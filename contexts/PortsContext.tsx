import { createContext } from "react";
import { useStore } from "zustand";

import type { ClientState } from "@/offline/types";

import type { AppPorts } from "./appPorts";
import { useRequiredContext } from "./useRequiredContext";

const PortsContext = createContext<AppPorts | null>(null);

export const PortsProvider = PortsContext.Provider;

export function usePorts(): AppPorts {
  return useRequiredContext(PortsContext, "PortsProvider");
}

export function useClientState<Slice>(selector: (state: ClientState) => Slice): Slice {
  return useStore(usePorts().client.store, selector);
}
