// These two paths are the documented entry points of React Native Skia's headless mode.
import { getSkiaExports } from "@shopify/react-native-skia/lib/commonjs/headless";
import { LoadSkiaWeb } from "@shopify/react-native-skia/lib/commonjs/web/LoadSkiaWeb";

import type { SkiaApi } from "@/vision/skia/api";

export async function loadHeadlessSkia(): Promise<SkiaApi> {
  await LoadSkiaWeb();
  // The CommonJS build declares its own copy of the same types.
  return getSkiaExports().Skia as unknown as SkiaApi;
}
