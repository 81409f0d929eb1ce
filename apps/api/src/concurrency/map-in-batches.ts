import { setImmediate } from "node:timers/promises";
import { splitIntoBatches } from "@traslia/shared/domain/collections";

const BATCH_SIZE = 1000;

/** Concatenates the results of sequential batches. Other requests run between them, and their temporaries are freed. */
export async function mapInBatches<Item, Result>(
  items: readonly Item[],
  mapBatch: (batch: Item[]) => Result[] | Promise<Result[] | void>,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const batch of splitIntoBatches(items, BATCH_SIZE)) {
    results.push(...((await mapBatch(batch)) ?? []));
    await setImmediate();
  }
  return results;
}
