import { once } from "node:events";
import path from "node:path";
import { Worker } from "node:worker_threads";

// server/bundle.mjs copies the worker next to the bundle.
const WORKER_PATH = path.join(__dirname, "pdfRenderWorker.mjs");
const DEFAULT_TIMEOUT_MS = 60_000;

/** 8-bit luminance in row-major order. */
export interface RenderedPage {
  data: Uint8Array;
  width: number;
  height: number;
}

export interface RenderOptions {
  longSidePixels: number;
  maxPageCount?: number;
  timeoutMs?: number;
}

export class RenderTimeoutError extends Error {
  override readonly name = "RenderTimeoutError";
}

/**
 * Renders pages as a viewer shows them. A worker thread does the work, so that a complex PDF does
 * not stall uploads, can be stopped, and gives its memory back.
 */
export async function renderPdfPages(
  pdf: Uint8Array,
  { longSidePixels, maxPageCount = Infinity, timeoutMs = DEFAULT_TIMEOUT_MS }: RenderOptions,
): Promise<RenderedPage[]> {
  const worker = new Worker(WORKER_PATH, {
    workerData: { pdf, longSidePixels, maxPageCount },
    execArgv: [],
  });
  const signal = AbortSignal.timeout(timeoutMs);
  try {
    const [pages] = await once(worker, "message", { signal });
    return pages;
  } catch (error) {
    throw signal.aborted
      ? new RenderTimeoutError(`Rendering exceeded timeoutMs=${timeoutMs}`)
      : error;
  } finally {
    await worker.terminate();
  }
}
