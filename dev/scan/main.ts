import { createNodePageReader } from "@/dev/node/pageReader";

import { scanDirectory } from "./scanDirectory";

async function runScan(args: string[]): Promise<void> {
  if (args.length !== 2) throw new Error("Usage: npm run scan -- INPUT_DIRECTORY OUTPUT_DIRECTORY");
  const [inputDirectory, outputDirectory] = args;

  const records = await scanDirectory(
    await createNodePageReader(),
    inputDirectory,
    outputDirectory,
  );
  const failures = records.filter((record) => record.error);
  for (const { file, error } of failures) console.error(`${file}: ${error}`);
  console.log(
    `Wrote ${records.length - failures.length} of ${records.length} pages to ${outputDirectory}`,
  );
}

runScan(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
