import { useCallback, useEffect, useState } from "react";

type AsyncResult<Value> =
  { status: "loading" } | { status: "loaded"; value: Value } | { status: "failed"; error: unknown };

export type AsyncValue<Value> = AsyncResult<Value> & { reload(): void };

/**
 * Calls `load` whenever its identity changes, so it must be memoised. The result of an earlier
 * `load` is never returned for a later one. `reload` keeps the current result until the next.
 */
export function useAsyncValue<Value>(load: () => Promise<Value>): AsyncValue<Value> {
  const [settled, setSettled] = useState<{ source: typeof load; result: AsyncResult<Value> }>();
  const [reloadCount, setReloadCount] = useState(0);
  const reload = useCallback(() => setReloadCount((count) => count + 1), []);

  useEffect(() => {
    let isCurrent = true;
    function storeResult(result: AsyncResult<Value>) {
      if (isCurrent) setSettled({ source: load, result });
    }
    load().then(
      (value) => storeResult({ status: "loaded", value }),
      (error: unknown) => storeResult({ status: "failed", error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [load, reloadCount]);

  return settled?.source === load ? { ...settled.result, reload } : { status: "loading", reload };
}
