import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";

/** Returns epoch milliseconds, refreshed every `intervalMs` while the screen has focus. */
export function useCurrentTime(intervalMs = 30_000): number {
  const [now, setNow] = useState(Date.now);
  useFocusEffect(
    useCallback(() => {
      // Keeps a recent value, so that gaining focus does not render the screen twice.
      setNow((previous) => (Math.abs(Date.now() - previous) < intervalMs ? previous : Date.now()));
      const timer = setInterval(() => setNow(Date.now()), intervalMs);
      return () => clearInterval(timer);
    }, [intervalMs]),
  );
  return now;
}
