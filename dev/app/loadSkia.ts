import { LoadSkiaWeb } from "@shopify/react-native-skia/lib/module/web";
import canvasKitUrl from "canvaskit-wasm/bin/full/canvaskit.wasm";

export function loadSkia(): Promise<void> {
  return LoadSkiaWeb({ locateFile: () => canvasKitUrl });
}
