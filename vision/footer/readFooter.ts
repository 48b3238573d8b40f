import type { FooterResult, PageSampler } from "./types";

export function readFooter(_page: PageSampler): FooterResult {
  return { footer: null, topLeftIndex: null };
}
