import { Card } from "@/components/ui/Card";
import { LoadingState } from "@/components/ui/LoadingState";
import { usePageImage } from "@/contexts/usePageImage";
import type { PageKey } from "@/offline/types";

import { LoadFailure } from "./LoadFailure";
import { ZoomableImage } from "./ZoomableImage";

export function PageViewer({ page, label }: { page: PageKey; label: string }) {
  const image = usePageImage(page, "full");
  return (
    <Card
      aria-busy={image.status === "loading"}
      className="mx-5 flex-1 overflow-hidden border border-rule"
    >
      {image.status === "loading" && <LoadingState message="Opening the page…" />}
      {image.status === "failed" && <LoadFailure error={image.error} onRetry={image.reload} />}
      {image.status === "loaded" && <ZoomableImage key={page.id} uri={image.value} label={label} />}
    </Card>
  );
}
