import { DEMO_SESSIONS } from "@/dev/demo/demoSchool";
import { renderScene } from "@/dev/scenes/scene";
import type { SceneSettings } from "@/dev/scenes/settings";
import { renderSheet } from "@/dev/scenes/sheet";
import { formatMarker } from "@/rules/marker";

import type { SampleKind } from "./sampleKinds";

const [{ exam: DEMO_EXAM }, { exam: OTHER_EXAM }] = DEMO_SESSIONS;
/** One seed for every scene, so the desk and the light stay the same while the sheets change. */
const SCENE_SEED = 7;

const SCENE_SETTINGS: Partial<Record<SampleKind, Partial<SceneSettings>>> = {
  angled: { tilt: 30, tiltDirection: 0, rotation: 9 },
  blurred: { defocusMm: 0.7 },
  "empty-desk": { framing: "no-page" },
};

/** Renders a JPEG photo of a sheet of the first demo exam. `bookletNo` selects the handwriting. */
export async function renderSamplePhoto(
  kind: SampleKind,
  pageNo: number,
  bookletNo = 1,
): Promise<Buffer> {
  const { title, paperCode, pageCount } = kind === "wrong-paper" ? OTHER_EXAM : DEMO_EXAM;
  const printedPageNo = kind === "wrong-paper" ? Math.min(pageNo, pageCount) : pageNo;
  const hasMarker = kind !== "no-code" && kind !== "no-number";

  const page = renderSheet({
    seed: bookletNo * 100 + pageNo,
    title,
    marker: hasMarker
      ? formatMarker({ paperCode, pageNo: printedPageNo, pageCount, bookletId: null })
      : null,
    footer: kind === "no-number" ? null : `Page ${printedPageNo} of ${pageCount}`,
  });
  const scene = await renderScene({
    page,
    seed: SCENE_SEED,
    desk: "wood",
    ...SCENE_SETTINGS[kind],
  });
  return scene.jpeg;
}
