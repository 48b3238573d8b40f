import { useCallback, useEffect } from "react";

import type { ImageSize } from "@/contract/pages";
import type { PageKey } from "@/offline/types";

import { useAccount } from "./AccountContext";
import { type AsyncValue, useAsyncValue } from "./useAsyncValue";

/** Loads the URI of a page's image. A failed download is retried after the next successful sync. */
export function usePageImage({ id, sessionId }: PageKey, size: ImageSize): AsyncValue<string> {
  const { images, store } = useAccount();
  const image = useAsyncValue(
    useCallback(() => images.loadImageUri({ id, sessionId }, size), [images, id, sessionId, size]),
  );

  const { status, reload } = image;
  useEffect(() => {
    if (status !== "failed") return;
    return store.subscribe((state, previous) => {
      if (state.lastSyncedAt !== previous.lastSyncedAt) reload();
    });
  }, [store, status, reload]);

  return image;
}
