import { LoadSkiaWeb } from "@shopify/react-native-skia/lib/module/web";
import { prepareZXingModule } from "barcode-detector";
import canvasKitUrl from "canvaskit-wasm/bin/full/canvaskit.wasm";
import zxingUrl from "zxing-wasm/reader/zxing_reader.wasm";

/** Loads Skia, and points expo-camera's web scanner at a local file instead of its default CDN. */
export async function loadWasmModules(): Promise<void> {
  prepareZXingModule({ overrides: { locateFile: () => zxingUrl } });
  await LoadSkiaWeb({ locateFile: () => canvasKitUrl });
}
