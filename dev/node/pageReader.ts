import { createPageReader } from "@/vision/pageReader";
import type { PageReader } from "@/vision/types";

import { createSharpCodec } from "./sharpCodec";
import { loadHeadlessSkia } from "./skia";

export async function createNodePageReader(): Promise<PageReader> {
  const skia = await loadHeadlessSkia();
  return createPageReader(skia, createSharpCodec(skia));
}
