// Plain JavaScript, because Node loads this file as it is, from the source tree and the bundle alike.
import { parentPort, workerData } from "node:worker_threads";

import { PDFiumLibrary } from "@hyzyla/pdfium";

const { pdf, longSidePixels, maxPageCount } = workerData;
const library = await PDFiumLibrary.init();
const document = await library.loadDocument(pdf);
const renderedPages = [];

for (const page of document.pages()) {
  const { originalWidth, originalHeight } = page.getOriginalSize();
  const scale = longSidePixels / Math.max(originalWidth, originalHeight);
  const { data, width, height } = await page.render({ scale, colorSpace: "Gray" });
  renderedPages.push({ data, width, height });
  if (renderedPages.length === maxPageCount) break;
}
parentPort.postMessage(renderedPages);
