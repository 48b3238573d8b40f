/** Formats page numbers as "3, 5, 9–12". Only runs of three or more become a range. */
export function formatPageRanges(pageNos: readonly number[]): string {
  const runs: number[][] = [];
  for (const pageNo of [...new Set(pageNos)].sort((a, b) => a - b)) {
    const run = runs.at(-1);
    if (run?.at(-1) === pageNo - 1) run.push(pageNo);
    else runs.push([pageNo]);
  }
  return runs
    .map((run) => (run.length >= 3 ? `${run[0]}–${run.at(-1)}` : run.join(", ")))
    .join(", ");
}
