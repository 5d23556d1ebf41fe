// Under 1 MB of typical words. That fits one 2 MB CursorWindow and one SQLite statement (999
// variables) on Android, and is parsed without a noticeable pause.
const BATCH_SIZE = 200;

export function splitIntoBatches<Item>(items: readonly Item[], batchSize = BATCH_SIZE): Item[][] {
  return Array.from({ length: Math.ceil(items.length / batchSize) }, (_, index) =>
    items.slice(index * batchSize, (index + 1) * batchSize),
  );
}

/** Like Array.map, but yields to the event loop between batches so that touches are handled. */
export async function mapInBatches<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item, index: number) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const batch of splitIntoBatches(items)) {
    if (results.length > 0) await new Promise((resolve) => setTimeout(resolve));
    for (const item of batch) results.push(mapItem(item, results.length));
  }
  return results;
}
