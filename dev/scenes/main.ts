import { mkdir, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { parseArgs } from "node:util";

import { z } from "zod";

import { encodePng } from "./image";
import { createRandom } from "./random";
import { renderSample, SAMPLE_KINDS, type SampleKind, type SampleTruth } from "./sample";

const USAGE =
  "Usage: npm run scenes -- OUTPUT_DIRECTORY [--seed N] [--count N] [--long-side PIXELS] [--kind KIND]...";

const argumentsSchema = z.object({
  outputDirectory: z.string(),
  seed: z.coerce.number().int().default(1),
  count: z.coerce.number().int().min(1).max(1000).default(SAMPLE_KINDS.length),
  "long-side": z.coerce.number().int().min(200).max(8192).default(3264),
  kind: z.array(z.enum(SAMPLE_KINDS)).default(SAMPLE_KINDS),
});

/** Width and height as fractions of the long side: mostly 3:4, with some 9:16 and 4:3. */
const FRAME_SHAPES = [...Array.from({ length: 8 }, () => [3 / 4, 1]), [9 / 16, 1], [1, 3 / 4]];

/** The stored page of these kinds cannot be compared with a whole, written, portrait A4 sheet. */
const OUTLINE_ONLY_KINDS: SampleKind[] = [
  "landscape",
  "letter",
  "nearly-blank",
  "side-out",
  "hand",
  "glare",
];

/**
 * A row of truth.json. A row without `readFrom` is scored on its outline alone, and the kind
 * "blurred" means that a blur warning is expected.
 */
function toTruthRow(file: string, truth: SampleTruth): object {
  return {
    file,
    ...truth,
    kind: truth.defect === "blur" ? "blurred" : truth.kind,
    corners:
      truth.corners?.map(({ x, y }) => [x, y].map((value) => Number(value.toFixed(1)))) ?? null,
    readFrom: OUTLINE_ONLY_KINDS.includes(truth.kind) ? undefined : truth.readFrom,
  };
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      seed: { type: "string" },
      count: { type: "string" },
      "long-side": { type: "string" },
      kind: { type: "string", multiple: true },
    },
  });
  const parsed = argumentsSchema.safeParse({ ...values, outputDirectory: positionals[0] });
  if (!parsed.success) throw new Error(`${z.prettifyError(parsed.error)}\n${USAGE}`);
  const { outputDirectory, seed, count, kind: kinds, "long-side": longSide } = parsed.data;

  await mkdir(join(outputDirectory, "flat"), { recursive: true });
  const random = createRandom(seed, "set");
  const rows: object[] = [];
  for (let index = 0; index < count; index++) {
    const kind = kinds[index % kinds.length];
    const [width, height] = random.pick(FRAME_SHAPES).map((side) => Math.round(side * longSide));
    const sample = await renderSample({ seed: random.integer(0, 2 ** 30), kind, width, height });
    const name = `${String(index).padStart(3, "0")}-${kind}`;
    await writeFile(join(outputDirectory, `${name}.jpg`), sample.jpeg);
    await writeFile(join(outputDirectory, "flat", `${name}.png`), await encodePng(sample.sheet));
    rows.push(toTruthRow(`${name}.jpg`, sample.truth));
  }
  await writeFile(join(outputDirectory, "truth.json"), JSON.stringify(rows, null, 2));
  console.log(`Wrote ${count} photos to ${outputDirectory}`);
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
