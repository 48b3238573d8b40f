import { existsSync, mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import { renderTrainingScene, type TrainingScene } from "./trainingScene";

/** Reads the scene for `seed` from `cacheDirectory`, and renders it there first if it is missing. */
export async function loadTrainingScene(
  cacheDirectory: string,
  seed: number,
): Promise<TrainingScene> {
  const jpegPath = join(cacheDirectory, `${seed}.jpg`);
  const cornersPath = join(cacheDirectory, `${seed}.json`);
  if (existsSync(cornersPath)) {
    return { jpeg: readFileSync(jpegPath), corners: JSON.parse(readFileSync(cornersPath, "utf8")) };
  }
  const scene = await renderTrainingScene(seed);
  mkdirSync(cacheDirectory, { recursive: true });
  writeFileSync(jpegPath, scene.jpeg);
  writeFileSync(cornersPath, JSON.stringify(scene.corners));
  return scene;
}
