const FRAME_WIDTH = 1500;
const FRAME_HEIGHT = 2000;
const FRAME_INTERVAL_MS = 100;

export interface TrayCamera {
  readonly canvas: HTMLCanvasElement;
  /** Rejects if `image` cannot be decoded. */
  showImage(image: Blob): Promise<void>;
  showWebcam(): Promise<void>;
  openStream(): MediaStream;
}

/** A portrait video source that shows a still image or the webcam. */
export function createTrayCamera(): TrayCamera {
  const canvas = document.createElement("canvas");
  canvas.width = FRAME_WIDTH;
  canvas.height = FRAME_HEIGHT;
  const context = canvas.getContext("2d", { alpha: false })!;
  let source:
    { image: CanvasImageSource; width: number; height: number; release(): void } | undefined;

  // A canvas stream emits a frame only after a draw, so a still image is drawn repeatedly.
  setInterval(() => {
    context.fillRect(0, 0, FRAME_WIDTH, FRAME_HEIGHT);
    if (!source) return;
    const scale = Math.min(FRAME_WIDTH / source.width, FRAME_HEIGHT / source.height);
    const [width, height] = [source.width * scale, source.height * scale];
    context.drawImage(
      source.image,
      (FRAME_WIDTH - width) / 2,
      (FRAME_HEIGHT - height) / 2,
      width,
      height,
    );
  }, FRAME_INTERVAL_MS);

  return {
    canvas,
    openStream: () => canvas.captureStream(),

    async showImage(blob) {
      const image = await createImageBitmap(blob);
      source?.release();
      source = { image, width: image.width, height: image.height, release: () => image.close() };
    },

    async showWebcam() {
      const stream = await navigator.mediaDevices.getUserMedia({
        video: { height: { ideal: FRAME_HEIGHT }, aspectRatio: FRAME_WIDTH / FRAME_HEIGHT },
      });
      const video = document.createElement("video");
      video.srcObject = stream;
      await video.play();
      source?.release();
      source = {
        image: video,
        width: video.videoWidth,
        height: video.videoHeight,
        release: () => stream.getTracks().forEach((track) => track.stop()),
      };
    },
  };
}
