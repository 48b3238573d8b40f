import { BarcodeDetector, prepareZXingModule } from "barcode-detector/ponyfill";
import zxingUrl from "zxing-wasm/reader/zxing_reader.wasm";

// Without this override the decoder is fetched from a CDN.
prepareZXingModule({ overrides: { locateFile: () => new URL(zxingUrl, location.origin).href } });
const detector = new BarcodeDetector({ formats: ["qr_code"] });

addEventListener(
  "message",
  async ({ data: frame, ports: [replyPort] }: MessageEvent<ImageBitmap>) => {
    replyPort.postMessage(await detector.detect(frame).catch(() => []));
    frame.close();
  },
);
