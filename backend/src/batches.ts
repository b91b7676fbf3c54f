export async function* readBatches<Item>(
  items: AsyncIterable<Item>,
  batchSize: number,
): AsyncGenerator<Item[]> {
  const batch: Item[] = [];
  for await (const item of items) {
    batch.push(item);
    if (batch.length === batchSize) yield batch.splice(0);
  }
  if (batch.length > 0) yield batch;
}
