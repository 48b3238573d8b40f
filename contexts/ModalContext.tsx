import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useCallback,
  useRef,
  useState,
} from "react";
import { Modal, View } from "react-native";

import { useTheme } from "./ThemeContext";
import { useRequiredContext } from "./useRequiredContext";

/** Resolves to the value passed to `close`, or to null if the modal is dismissed or replaced. */
export type OpenModal = <Result>(
  label: string,
  renderContent: (close: (result: Result | null) => void) => ReactNode,
) => Promise<Result | null>;

interface ModalEntry {
  id: number;
  label: string;
  content: ReactNode;
  dismiss(): void;
}

const ModalContext = createContext<OpenModal | null>(null);

/** Hosts the app's only Modal, because iOS cannot present a second one while the first is open. */
export function ModalProvider({ children }: PropsWithChildren) {
  const { variables } = useTheme();
  const [entry, setEntry] = useState<ModalEntry | null>(null);
  const latestEntry = useRef<ModalEntry | null>(null);

  const openModal = useCallback<OpenModal>(
    (label, renderContent) =>
      new Promise((resolve) => {
        const id = (latestEntry.current?.id ?? 0) + 1;
        const close: typeof resolve = (result) => {
          resolve(result);
          // Deferred, so a caller that opens another modal next reuses the presented native view.
          setTimeout(() => setEntry((current) => (current?.id === id ? null : current)));
        };
        latestEntry.current?.dismiss();
        latestEntry.current = {
          id,
          label,
          content: renderContent(close),
          dismiss: () => close(null),
        };
        setEntry(latestEntry.current);
      }),
    [],
  );

  return (
    <ModalContext.Provider value={openModal}>
      {children}
      {entry !== null && (
        <Modal
          transparent
          statusBarTranslucent
          navigationBarTranslucent
          aria-label={entry.label}
          onRequestClose={entry.dismiss}
        >
          <View
            key={entry.id}
            className="flex-1 bg-black/70"
            style={variables}
            onAccessibilityEscape={entry.dismiss}
          >
            {entry.content}
          </View>
        </Modal>
      )}
    </ModalContext.Provider>
  );
}

export function useModal(): OpenModal {
  return useRequiredContext(ModalContext, "ModalProvider");
}
