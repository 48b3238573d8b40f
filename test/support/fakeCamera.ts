import type { CaptureClock, LiveCode, StillQuality, StillSource } from "@/capture/cameraTypes";
import { sleep } from "@/capture/stills";

export const PLATFORMS = ["ios", "android"] as const;
export type Platform = (typeof PLATFORMS)[number];

const SCAN_INTERVAL_MS = 50;

/** What lies in front of the camera. */
export interface CameraView {
  jpeg: Uint8Array;
  /** The codes that the live scanner can read. */
  codes: LiveCode[];
}

/** A camera that differs between platforms as expo-camera's native code does. */
export class FakeCamera implements StillSource {
  readonly stillQualities: StillQuality[] = [];
  overlapCount = 0;
  stillDurationMs = 250;
  isBound = true;
  private runningStillCount = 0;

  constructor(
    private readonly platform: Platform,
    private readonly clock: CaptureClock,
    public view: CameraView,
  ) {}

  async takeStill(quality: StillQuality): Promise<Uint8Array> {
    if (!this.isBound && this.platform === "android") return new Promise(() => {});
    if (this.runningStillCount > 0) this.overlapCount++;
    if (this.platform === "ios" && (!this.isBound || this.runningStillCount > 0)) {
      throw new Error("CameraNotReadyException");
    }

    this.stillQualities.push(quality);
    this.runningStillCount++;
    await sleep(this.clock, this.stillDurationMs / 2);
    const { jpeg } = this.view;
    await sleep(this.clock, this.stillDurationMs / 2);
    this.runningStillCount--;
    return jpeg;
  }

  /** Android reports one code a frame. iOS reports all, with their corners counterclockwise. */
  startScanner(onCodeRead: (code: LiveCode) => void): void {
    const { codes } = this.view;
    if (this.platform === "android") codes.slice(0, 1).forEach(onCodeRead);
    else codes.forEach((code) => onCodeRead({ ...code, corners: code.corners.toReversed() }));
    this.clock.startTimer(() => this.startScanner(onCodeRead), SCAN_INTERVAL_MS);
  }
}
