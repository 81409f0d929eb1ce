import { setTimeout as delay } from "node:timers/promises";

/** Settles when the batch that holds `items` has been processed. */
export type Batcher<Item> = (items: readonly Item[]) => Promise<void>;

/** Batches run one at a time and start at least `intervalMs` apart. An idle batcher adds no delay. */
export function createBatcher<Item>(intervalMs: number, processBatch: (items: Item[]) => Promise<void>): Batcher<Item> {
  let openBatch: { items: Item[]; result: Promise<void> } | undefined;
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
