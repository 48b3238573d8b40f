import DataLoader from "dataloader";

import { UnavailableError } from "@/server/unavailableError";

const BATCH_WINDOW_MS = 2;
const MAX_BATCH_SIZE = 100;

/**
 * Merges the calls made within a short window into one query, which under load saves most of the
 * round trips and commits. Nothing is cached. `runQuery` returns one output per input, in order.
 */
export function batchQuery<Input, Output>(
  runQuery: (inputs: readonly Input[]) => Promise<Output[]>,
): (input: Input) => Promise<Output> {
  async function runBatch(inputs: readonly Input[]): Promise<(Output | Error)[]> {
    try {
      return await runQuery(inputs);
    } catch (error) {
      if (inputs.length === 1 || error instanceof UnavailableError)
        return inputs.map(() => error as Error);
      // One bad input must not fail the other requests of its batch.
      return (await Promise.all(inputs.map((input) => runBatch([input])))).flat();
    }
  }

  const loader = new DataLoader(runBatch, {
    cache: false,
    maxBatchSize: MAX_BATCH_SIZE,
    batchScheduleFn: (dispatch) => setTimeout(dispatch, BATCH_WINDOW_MS),
  });
  return (input) => loader.load(input);
}
