import { setTimeout as delay } from "node:timers/promises";

/** Settles when the batch that holds `items` has been processed. */
export type Batcher<Item, Result> = (items: readonly Item[]) => Promise<Result>;

/** Batches run one at a time and start at least `intervalMs` apart. An idle batcher adds no delay. */
export function createBatcher<Item, Result = void>(
  intervalMs: number,
  processBatch: (items: Item[]) => Promise<Result>,
): Batcher<Item, Result> {
  let openBatch: { items: Item[]; result: Promise<Result> } | undefined;
  let nextStart: Promise<unknown> = Promise.resolve();

  function createBatch(): NonNullable<typeof openBatch> {
    const items: Item[] = [];
    const result = nextStart.then(() => {
      openBatch = undefined;
      return processBatch(items);
    });
    nextStart = Promise.allSettled([result, nextStart.then(() => delay(intervalMs))]);
    return { items, result };
  }

  return (items) => {
    openBatch ??= createBatch();
    for (const item of items) openBatch.items.push(item);
    return openBatch.result;
  };
}
