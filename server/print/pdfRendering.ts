import { setImmediate } from "node:timers/promises";

/** 8-bit luminance in row-major order. */
export interface RenderedPage {
  data: Uint8Array;
  width: number;
  height: number;
}

/** Renders each page as a viewer shows it, about `longSidePixels` on its long side. */
export async function* renderPdfPages(
  pdf: Uint8Array,
  longSidePixels: number,
): AsyncGenerator<RenderedPage> {
  // WebAssembly memory never shrinks, so each document gets an instance that can be collected.
  const { PDFiumLibrary } = await import("@hyzyla/pdfium");
  const library = await PDFiumLibrary.init();
  try {
    const document = await library.loadDocument(pdf);
    for (const page of document.pages()) {
      const { originalWidth, originalHeight } = page.getOriginalSize();
      const scale = longSidePixels / Math.max(originalWidth, originalHeight);
      const { data, width, height } = await page.render({ scale, colorSpace: "Gray" });
      yield { data, width, height };
      // Rendering is synchronous: let other requests run between pages.
      await setImmediate();
    }
  } finally {
    library.destroy();
  }
}
