import type { PageReader } from "@/vision/types";

import type { CaptureClock } from "./cameraTypes";
import { ShotWorkflow, type WorkflowOptions } from "./shotWorkflow";
import { StillLoop } from "./stillLoop";
import { Viewfinder } from "./viewfinder";

/** The Camera screen without its views. Stills flow from `loop` to `viewfinder` to `workflow`. */
export interface CaptureEngine {
  loop: StillLoop;
  viewfinder: Viewfinder;
  workflow: ShotWorkflow;
}

export function createCaptureEngine(
  options: WorkflowOptions & { pageReader: PageReader; clock: CaptureClock },
): CaptureEngine {
  const workflow = new ShotWorkflow(options);
  const viewfinder = new Viewfinder({
    ...options,
    getSession: () => workflow.getSession(),
    onWarning: () => options.playFeedback("problem"),
  });
  return { loop: new StillLoop(viewfinder, workflow, options.clock), viewfinder, workflow };
}
